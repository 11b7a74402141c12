import { useLocalSearchParams, useRouter } from 'expo-router';
import { memo, useRef, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useGauges } from '../../api/gauges.js';
import { useSaveRiversAround } from '../../api/rivers.js';
import { useChartChoice, useDetail, useIsAtWater, useStages, useVisits } from '../../api/screens/detail.js';
import { openRiver, useGoBack, useOpenGauge } from '../../api/screens/navigation.js';
import { useBells } from '../../api/screens/notifications.js';
import { useGaugeReports } from '../../api/screens/reports.js';
import { showOnMap, useShareGauge } from '../../api/screens/sharing.js';
import { useShownId } from '../../api/twins.js';
import { Alerts } from '../../components/detail/Alerts.js';
import { ChartCard } from '../../components/detail/ChartCard.js';
import { ChartNotes } from '../../components/detail/ChartNotes.js';
import { DetailHeader } from '../../components/detail/DetailHeader.js';
import { FinePrint } from '../../components/detail/FinePrint.js';
import { GaugeLinks } from '../../components/detail/GaugeLinks.js';
import { GaugeName } from '../../components/detail/GaugeName.js';
import { Judgment } from '../../components/detail/Judgment.js';
import { MyRange } from '../../components/detail/MyRange.js';
import { NoGauge } from '../../components/detail/NoGauge.js';
import { Outlook } from '../../components/detail/Outlook.js';
import { Reading } from '../../components/detail/Reading.js';
import { Visits } from '../../components/detail/Visits.js';
import { DataBanner } from '../../components/gauges/DataBanner.js';
import { Past, PastRow } from '../../components/history/Past.js';
import { Bell } from '../../components/notifications/Bell.js';
import { GaugeReports } from '../../components/reports/GaugeReports.js';
import { RiverLink } from '../../components/river/RiverLink.js';
import { Button } from '../../components/ui/Button.js';
import { Crash } from '../../components/ui/Crash.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Screen } from '../../components/ui/Screen.js';
import { Section } from '../../components/ui/Section.js';
import { usePullToRefresh } from '../../components/ui/usePullToRefresh.js';

export const ErrorBoundary = ({ retry }) => <Crash retry={retry} onBack={useGoBack()} />;

const NAME_GONE_AT = 72;
const ROOM_ABOVE_REPORTS = 240;

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });

const Actions = memo(function Actions({ gauge, mayLocate }) {
  const router = useRouter();
  const addEntry = () => router.navigate(`/entry/new?siteId=${gauge.siteId}`);
  const post = () => router.navigate(`/post?siteId=${gauge.siteId}`);
  const postLook = useIsAtWater(gauge, { enabled: mayLocate }) ? 'primary' : 'muted';
  useSaveRiversAround(gauge);
  return (
    <>
      <Button title="Add to logbook" variant="soft" onPress={addEntry} style={styles.action} />
      <Button title="Post report" variant={postLook} onPress={post} style={styles.action} />
    </>
  );
});

function HeaderButtons({ view, check, banner }) {
  const { siteId } = view.gauge;
  const bells = useBells();
  const share = useShareGauge({ ...view, alerts: check, notice: banner.notice });
  return (
    <>
      <IconButton icon="share-outline" label="Share" color="accent" onPress={share} />
      {bells && <Bell state={bells.stateOf(siteId)} onPress={() => bells.open(siteId)} />}
    </>
  );
}

function PastVisits({ view, visits, series }) {
  const router = useRouter();
  return (
    <Visits {...view} visits={visits} series={series} onPress={({ id }) => router.navigate(`/entry/${id}`)} />
  );
}

function Reports({ view, onPosted }) {
  return <GaugeReports {...view} list={useGaugeReports(view.gauge.siteId)} onPosted={onPosted} />;
}

function Sections({ view, series, month, past, check, flowSiteId, saveRange, onPosted }) {
  const { gauge } = view;
  const visits = useVisits(gauge.siteId);
  return (
    <>
      <Section>
        <ChartNotes {...view} series={series} month={month} history={past.record.data} floods={past.floods} />
        <PastRow {...past} />
        <MyRange {...view} visits={visits} onSave={saveRange} />
      </Section>
      <Past {...view} {...past} />
      <Reports view={view} onPosted={onPosted} />
      <Outlook {...view} onOpenGauge={useOpenGauge()} />
      <PastVisits view={view} visits={visits} series={series} />
      <GaugeLinks gauge={gauge} onShowOnMap={() => showOnMap(gauge)}>
        <RiverLink siteId={gauge.siteId} gauges={useGauges().gauges} onPress={openRiver} />
      </GaugeLinks>
      <FinePrint {...view} check={check} flowSiteId={flowSiteId} />
    </>
  );
}

function WithoutReading({ siteId, name, status, view, refresh }) {
  const router = useRouter();
  const visits = useVisits(siteId);
  const knownAs = name ?? visits[0]?.gaugeName;
  const wasKnown = Boolean(knownAs);
  return (
    <>
      {wasKnown && <GaugeName name={knownAs} siteId={siteId} />}
      <NoGauge
        status={status}
        wasKnown={wasKnown}
        onRetry={refresh}
        onAddEntry={() => router.navigate(`/entry/new?siteId=${siteId}`)}
        onOpenMap={() => router.dismissTo('/')}
      />
      {status !== 'loading' && <PastVisits view={view} visits={visits} />}
    </>
  );
}

function GaugeScreen({ siteId }) {
  const chart = useChartChoice(siteId);
  const { showsChart, showsRest } = useStages(chart.series.status === 'loading');
  const detail = useDetail(siteId, { enabled: showsChart, span: chart.choice.span });
  const { name, view, normals, check, judgment, past } = detail;
  const [isScrolled, setIsScrolled] = useState(false);
  const scroller = useRef(null);
  const showReports = (top) => scroller.current?.scrollTo({ y: top - ROOM_ABOVE_REPORTS });

  return (
    <Screen
      ref={scroller}
      header={
        <DetailHeader {...detail} isScrolled={isScrolled} onBack={useGoBack()}>
          {view.gauge && <HeaderButtons {...detail} />}
        </DetailHeader>
      }
      footer={showsChart && view.gauge && <Actions gauge={view.gauge} mayLocate={showsRest} />}
      refreshControl={<RefreshControl {...usePullToRefresh(detail.refresh)} />}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > NAME_GONE_AT)}
    >
      <Alerts {...check} now={view.now} timeZone={view.gauge?.timeZone} />
      <DataBanner {...detail.banner} />
      {view.gauge ? (
        <>
          <GaugeName name={name} siteId={siteId} />
          <Reading gauge={view.gauge} units={view.units} now={view.now} />
          <Judgment {...judgment} />
          {showsChart && <ChartCard {...view} {...chart} record={past.record} normals={normals} />}
          {showsRest && (
            <Sections {...detail} series={chart.series.data} month={chart.month} onPosted={showReports} />
          )}
        </>
      ) : (
        <WithoutReading {...detail} siteId={siteId} />
      )}
    </Screen>
  );
}

export default function GaugeRoute() {
  // USGS's own pages, and the logbook's CSV, put the agency before the number.
  const siteId = useShownId(useLocalSearchParams().siteId.replace(/^USGS-/i, ''));
  return <GaugeScreen key={siteId} siteId={siteId} />;
}
