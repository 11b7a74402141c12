import { router, useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useLocation, useNow } from '../../api/device/hooks.js';
import { useGauges } from '../../api/gauges.js';
import { useBanner } from '../../api/screens/banner.js';
import { openSettings, useOpenGauge } from '../../api/screens/navigation.js';
import { useNearbyLists, useRowJudgment } from '../../api/screens/nearby.js';
import { useSettings, useUnits } from '../../api/settings.js';
import { DataBanner } from '../../components/gauges/DataBanner.js';
import { GaugeRow } from '../../components/gauges/GaugeRow.js';
import { NearbyList } from '../../components/nearby/NearbyList.js';
import { NearbyScope } from '../../components/nearby/NearbyScope.js';
import { TabHeader } from '../../components/ui/headers.js';
import { Screen } from '../../components/ui/Screen.js';
import { PinnedText } from '../../components/ui/Text.js';
import { MARGIN } from '../../components/ui/theme.js';
import { usePullToRefresh } from '../../components/ui/usePullToRefresh.js';

export { Crash as ErrorBoundary } from '../../components/ui/Crash.js';

const styles = StyleSheet.create({ controls: { gap: 6, paddingHorizontal: MARGIN, paddingBottom: 8 } });

const JudgedRow = (row) => <GaugeRow {...row} judgment={useRowJudgment(row)} />;

export default function NearbyScreen() {
  const units = useUnits();
  const { settings, change } = useSettings();
  const country = useGauges({ wholeCountry: true });
  const location = useLocation();
  // The screen then has a "Settings" button of its own, for the phone's, and two would be confused.
  const isDenied = location.permission?.status === 'denied';

  return (
    <Screen
      scroll={false}
      header={<TabHeader title="Nearby" onOpenSettings={isDenied ? null : openSettings} />}
    >
      <View style={styles.controls}>
        {Boolean(location.fix) && country.status === 'ready' && (
          <PinnedText>
            <NearbyScope
              units={units}
              hideSmallCreeks={settings.hideSmallCreeks}
              onChange={(hideSmallCreeks) => change({ hideSmallCreeks })}
            />
          </PinnedText>
        )}
        <DataBanner {...useBanner(country)} />
      </View>
      <NearbyList
        {...usePullToRefresh(country.refresh)}
        lists={useNearbyLists(country, location.fix)}
        location={location}
        status={country.status}
        units={units}
        now={useNow()}
        isCovered={!useIsFocused()}
        onPress={useOpenGauge()}
        onOpenWaterHere={() => router.navigate('/creek')}
        onRetry={country.refresh}
        renderRow={(row) => <JudgedRow {...row} />}
      />
    </Screen>
  );
}
