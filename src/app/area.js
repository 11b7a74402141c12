import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import { areaOf } from '../../rules/geo.js';
import { useNow } from '../api/device/hooks.js';
import { useGauges } from '../api/gauges.js';
import { useGoBack } from '../api/screens/navigation.js';
import { useAreaReports } from '../api/screens/reports.js';
import { useUnits } from '../api/settings.js';
import { AreaSheet } from '../components/reports/AreaSheet.js';
import { Crash } from '../components/ui/Crash.js';

export const ErrorBoundary = ({ retry }) => <Crash retry={retry} onBack={useGoBack()} />;

function Area({ area }) {
  const router = useRouter();
  return (
    <AreaSheet
      list={useAreaReports(area)}
      findGauge={useGauges().find}
      units={useUnits()}
      now={useNow()}
      onOpenGauge={({ siteId }) => router.replace(`/gauge/${siteId}`)}
      onClose={useGoBack()}
    />
  );
}

export default function AreaRoute() {
  const { lat, lon } = useLocalSearchParams();
  const area = areaOf({ lat: Number(lat), lon: Number(lon) });
  const isOnEarth = Math.abs(area.lat) <= 90 && Math.abs(area.lon) <= 180;
  return isOnEarth ? <Area area={area} /> : <Redirect href="/" />;
}
