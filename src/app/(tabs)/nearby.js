import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { nearbyReach } from '../../../rules/gauges/nearby.js';
import { useLocation, useNow } from '../../api/device/hooks.js';
import { useFavorites, useRanges } from '../../api/favorites.js';
import { useGauges, useRefreshGauges, useSeries } from '../../api/gauges.js';
import { useAlerts } from '../../api/outlook.js';
import { useBanner } from '../../api/screens/banner.js';
import { useOpenGauge } from '../../api/screens/navigation.js';
import { useFlowingNear } from '../../api/screens/nearby.js';
import { useSettings, useUnits } from '../../api/settings.js';
import { Sparkline } from '../../components/chart/Sparkline.js';
import { DataBanner } from '../../components/gauges/DataBanner.js';
import { GaugeRow } from '../../components/gauges/GaugeRow.js';
import { alertTags, rangeTags } from '../../components/gauges/tags.js';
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
  const range = useRanges().ranges[row.gauge.siteId];
  return <GaugeRow {...row} tags={[...tags, ...rangeTags({ ...row, range })]} />;
}

function FavoriteRow(row) {
  const series = useSeries(row.gauge.siteId).data;
  return (
    <RowWithRange {...row} tags={alertTags(useAlerts(row.gauge.siteId, row))}>
      {series && <Sparkline gauge={row.gauge} series={series} now={row.now} />}
    </RowWithRange>
  );
}

function Flowing({ country, ...list }) {
  const location = useLocation();
  const gauges = useFlowingNear(country, location.fix);
  return (
    <NearbyList
      {...list}
      {...usePullToRefresh(country.refresh)}
      gauges={gauges}
      location={location}
      onRetry={country.refresh}
      renderRow={(row) => <RowWithRange {...row} />}
    />
  );
}

function Favorites({ country, ...list }) {
  const { favorites, unreadable, toggle } = useFavorites();
  const refreshRows = useRefreshGauges(favorites.map(({ siteId }) => siteId));
  return (
    <FavoritesList
      {...list}
      {...usePullToRefresh(() => Promise.all([country.refresh(), refreshRows()]))}
      favorites={favorites}
      unreadable={unreadable}
      find={country.find}
      onRemove={toggle}
      renderRow={(row) => <FavoriteRow {...row} />}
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
    isCovered: !useIsFocused(),
    onPress: useOpenGauge(),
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
