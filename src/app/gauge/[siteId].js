import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useDetail } from '../../api/detail/useDetail.js';
import { useGoBack } from '../../api/device/useGoBack.js';
import { useOpenGauge } from '../../api/gauges/useOpenGauge.js';
import { useVisits } from '../../api/logbook/useVisits.js';
import { useGaugeReports } from '../../api/reports/useGaugeReports.js';
import { useIsAtWater } from '../../api/reports/useIsAtWater.js';
import { AfterFirstDraw } from '../../components/detail/AfterFirstDraw.js';
import { Alerts } from '../../components/detail/Alerts.js';
import { ChartCard } from '../../components/detail/ChartCard.js';
import { DetailHeader } from '../../components/detail/DetailHeader.js';
import { FinePrint } from '../../components/detail/FinePrint.js';
import { GaugeName } from '../../components/detail/GaugeName.js';
import { MyRange } from '../../components/detail/MyRange.js';
import { NoGauge } from '../../components/detail/NoGauge.js';
import { Outlook } from '../../components/detail/Outlook.js';
import { Reading } from '../../components/detail/Reading.js';
import { Visits } from '../../components/detail/Visits.js';
import { DataBanner } from '../../components/gauges/DataBanner.js';
import { GaugeReports } from '../../components/reports/GaugeReports.js';
import { Button } from '../../components/ui/Button.js';
import { Screen } from '../../components/ui/Screen.js';
import { usePullToRefresh } from '../../components/ui/usePullToRefresh.js';

export { Crash as ErrorBoundary } from '../../components/ui/Crash.js';

const styles = StyleSheet.create({ action: { flex: 1 } });

function Actions({ gauge }) {
  const router = useRouter();
  const addEntry = () => router.push(`/entry/new?siteId=${gauge.siteId}`);
  const post = () => router.navigate(`/post?siteId=${gauge.siteId}`);
  const postLook = useIsAtWater(gauge) ? 'primary' : 'muted';
  return (
    <>
      <Button title="Add to logbook" variant="soft" onPress={addEntry} style={styles.action} />
      <Button title="Post report" variant={postLook} onPress={post} style={styles.action} />
    </>
  );
}

function Sections({ detail: { view, series, normals, check, saveRange }, onScrub }) {
  const router = useRouter();
  const visits = useVisits(view.gauge.siteId);
  return (
    <>
      <ChartCard {...view} series={series} normals={normals} onScrub={onScrub} />
      <GaugeReports {...view} list={useGaugeReports(view.gauge.siteId)} />
      <Outlook {...view} onOpenGauge={useOpenGauge()} />
      <MyRange {...view} visits={visits} onSave={saveRange} />
      <Visits {...view} visits={visits} onPress={({ id }) => router.push(`/entry/${id}`)} />
      <FinePrint {...view} check={check} />
    </>
  );
}

export default function GaugeScreen() {
  const { siteId } = useLocalSearchParams();
  const router = useRouter();
  const detail = useDetail(siteId);
  const { named, view, check } = detail;
  const [scrubbing, setScrubbing] = useState(false);

  return (
    <Screen
      key={siteId}
      header={<DetailHeader {...detail} onBack={useGoBack()} />}
      footer={view.gauge && <Actions gauge={view.gauge} />}
      refreshControl={<RefreshControl {...usePullToRefresh(detail.refresh)} enabled={!scrubbing} />}
      scrollEnabled={!scrubbing}
    >
      <Alerts alerts={check.alerts} now={view.now} timeZone={view.gauge?.timeZone} />
      <DataBanner {...detail.banner} />
      {named && <GaugeName name={named.name} siteId={siteId} />}
      {view.gauge ? (
        <>
          <Reading {...view} />
          <AfterFirstDraw>
            <Sections detail={detail} onScrub={setScrubbing} />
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
