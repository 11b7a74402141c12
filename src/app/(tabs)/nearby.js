import { StyleSheet, View } from 'react-native';
import { nearbyReach } from '../../../rules/gauges/nearby.js';
import { verdictOf } from '../../../rules/gauges/verdict.js';
import { useLocation } from '../../api/device/useLocation.js';
import { useNow } from '../../api/device/useNow.js';
import { useBanner } from '../../api/gauges/useBanner.js';
import { useFlowingNear } from '../../api/gauges/useFlowingNear.js';
import { useGauges } from '../../api/gauges/useGauges.js';
import { useOpenGauge } from '../../api/gauges/useOpenGauge.js';
import { useFavorites } from '../../api/preferences/useFavorites.js';
import { useRanges } from '../../api/preferences/useRanges.js';
import { useSettings, useUnits } from '../../api/preferences/useSettings.js';
import { DataBanner } from '../../components/gauges/DataBanner.js';
import { GaugeRow } from '../../components/gauges/GaugeRow.js';
import { VERDICT_TAGS } from '../../components/gauges/verdictTags.js';
import { FavoritesList } from '../../components/nearby/FavoritesList.js';
import { NearbyList } from '../../components/nearby/NearbyList.js';
import { TabHeader } from '../../components/ui/headers.js';
import { Screen } from '../../components/ui/Screen.js';
import { Segmented } from '../../components/ui/Segmented.js';
import { MARGIN } from '../../components/ui/theme.js';
import { usePullToRefresh } from '../../components/ui/usePullToRefresh.js';

export { Crash as ErrorBoundary } from '../../components/ui/Crash.js';

const styles = StyleSheet.create({ controls: { gap: 6, paddingHorizontal: MARGIN, paddingBottom: 8 } });

function RowWithRange({ tags = [], ...row }) {
  const verdict = verdictOf(row.gauge, useRanges().ranges[row.gauge.siteId], row.now);
  return <GaugeRow {...row} tags={verdict ? [...tags, VERDICT_TAGS[verdict]] : tags} />;
}

function Flowing({ country, ...list }) {
  const location = useLocation();
  const gauges = useFlowingNear(country, location.fix);
  return (
    <NearbyList
      {...list}
      gauges={gauges}
      location={location}
      onRetry={country.refresh}
      renderRow={(row) => <RowWithRange {...row} />}
    />
  );
}

function Favorites({ country, ...list }) {
  const { favorites, unreadable, toggle } = useFavorites();
  return (
    <FavoritesList
      {...list}
      favorites={favorites}
      unreadable={unreadable}
      find={country.find}
      onRemove={toggle}
      renderRow={(row) => <RowWithRange {...row} />}
    />
  );
}

export default function NearbyScreen() {
  const { settings, change } = useSettings();
  const units = useUnits();
  const country = useGauges({ wholeCountry: true });
  const list = {
    country,
    units,
    status: country.status,
    now: useNow(),
    onPress: useOpenGauge(),
    ...usePullToRefresh(country.refresh),
  };
  const lists = [
    { value: 'nearby', title: `Flowing within ${nearbyReach(units)}` },
    { value: 'favorites', title: 'Favorites' },
  ];

  return (
    <Screen scroll={false} header={<TabHeader title="Nearby" />}>
      <View style={styles.controls}>
        <Segmented
          label="List"
          options={lists}
          value={settings.nearbyList}
          onChange={(nearbyList) => change({ nearbyList })}
        />
        <DataBanner {...useBanner(country)} />
      </View>
      {settings.nearbyList === 'nearby' ? <Flowing {...list} /> : <Favorites {...list} />}
    </Screen>
  );
}
