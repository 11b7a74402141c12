import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { verdictOf } from '../../../rules/gauges/verdict.js';
import { useGoBack } from '../../api/device/useGoBack.js';
import { useNow } from '../../api/device/useNow.js';
import { useBanner } from '../../api/gauges/useBanner.js';
import { useGauge } from '../../api/gauges/useGauge.js';
import { useSeries } from '../../api/gauges/useSeries.js';
import { useFavorites } from '../../api/preferences/useFavorites.js';
import { useRanges } from '../../api/preferences/useRanges.js';
import { useUnits } from '../../api/preferences/useSettings.js';
import { useSaveRiversAround } from '../../api/rivers/useSaveRiversAround.js';
import { AfterFirstDraw } from '../../components/detail/AfterFirstDraw.js';
import { ChartCard } from '../../components/detail/ChartCard.js';
import { FavoriteStar } from '../../components/detail/FavoriteStar.js';
import { FinePrint } from '../../components/detail/FinePrint.js';
import { GaugeName } from '../../components/detail/GaugeName.js';
import { MyRange } from '../../components/detail/MyRange.js';
import { NoGauge } from '../../components/detail/NoGauge.js';
import { Reading } from '../../components/detail/Reading.js';
import { DataBanner } from '../../components/gauges/DataBanner.js';
import { VERDICT_TAGS } from '../../components/gauges/verdictTags.js';
import { Button } from '../../components/ui/Button.js';
import { BackHeader } from '../../components/ui/headers.js';
import { Screen } from '../../components/ui/Screen.js';

export { Crash as ErrorBoundary } from '../../components/ui/Crash.js';

export default function GaugeScreen() {
  const { siteId } = useLocalSearchParams();
  const router = useRouter();
  const series = useSeries(siteId);
  const detail = useGauge(siteId);
  const { gauge, normals } = detail;
  const { favorites, toggle } = useFavorites();
  const { ranges, setRange } = useRanges();
  const [scrubbing, setScrubbing] = useState(false);
  useSaveRiversAround(gauge);

  const favorite = favorites.find((each) => each.siteId === siteId);
  const named = gauge ?? favorite;
  const view = { gauge, range: ranges[siteId], units: useUnits(), now: useNow() };
  const verdict = gauge && verdictOf(gauge, view.range, view.now);

  const header = (
    <BackHeader onBack={useGoBack()}>
      {named && <FavoriteStar isFavorite={Boolean(favorite)} onPress={() => toggle(named)} />}
    </BackHeader>
  );
  const footer = gauge && (
    <Button
      title="Add to logbook"
      variant="soft"
      onPress={() => router.push(`/entry/new?siteId=${siteId}`)}
      style={{ flex: 1 }}
    />
  );

  return (
    <Screen header={header} footer={footer} scrollEnabled={!scrubbing}>
      <DataBanner {...useBanner(detail)} />
      {named && <GaugeName name={named.name} siteId={siteId} />}
      {gauge ? (
        <>
          <Reading {...view} tags={verdict ? [VERDICT_TAGS[verdict]] : []} />
          <AfterFirstDraw>
            <ChartCard {...view} series={series} normals={normals} onScrub={setScrubbing} />
            <MyRange {...view} visits={[]} onSave={(range) => setRange(siteId, range)} />
            <FinePrint />
          </AfterFirstDraw>
        </>
      ) : (
        <NoGauge
          status={detail.status}
          wasKnown={Boolean(named)}
          onRetry={detail.refresh}
          onOpenMap={() => router.dismissTo('/')}
        />
      )}
    </Screen>
  );
}
