import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo } from 'react';
import { creekFromParams } from '../../rules/creeks/creek.js';
import { areaOf } from '../../rules/geo.js';
import { useCreek, useSpots } from '../api/creeks.js';
import { useNow } from '../api/device/hooks.js';
import { useBanner } from '../api/screens/banner.js';
import { openRiver, useGoBack, useOpenGauge } from '../api/screens/navigation.js';
import { useAreaReports } from '../api/screens/reports.js';
import { useWaterHere } from '../api/screens/water.js';
import { useUnits } from '../api/settings.js';
import { CreekSheet } from '../components/creek/CreekSheet.js';
import { NoWaterHere } from '../components/creek/NoWaterHere.js';
import { Crash } from '../components/ui/Crash.js';

export const ErrorBoundary = ({ retry }) => <Crash retry={retry} onBack={useGoBack()} />;

function Creek({ creek, area = areaOf(creek), here }) {
  const router = useRouter();
  const [units, now] = [useUnits(), useNow()];
  const water = useCreek(creek, { area, units, now });
  return (
    <CreekSheet
      water={water}
      here={here}
      spots={useSpots()}
      reports={useAreaReports(area)}
      banner={useBanner(water.gaugeData)}
      units={units}
      now={now}
      onOpenGauge={useOpenGauge()}
      onOpenRiver={openRiver}
      onLog={(name) => router.replace({ pathname: '/entry/new', params: { name } })}
      onPost={() => router.navigate('/post')}
      onClose={useGoBack()}
    />
  );
}

function CreekHere() {
  const { nearest, area, ...search } = useWaterHere();
  const goBack = useGoBack();
  if (!nearest) return <NoWaterHere {...search} onClose={goBack} />;
  return (
    <Creek creek={nearest.creek} area={area} here={{ ...search.location.fix, meters: nearest.meters }} />
  );
}

/** With no params, it is the water that the user stands at. */
export default function CreekRoute() {
  const { lat, lon, levelPath, name, drainageSqMi, into } = useLocalSearchParams();
  const creek = useMemo(
    () => creekFromParams({ lat, lon, levelPath, name, drainageSqMi, into }),
    [lat, lon, levelPath, name, drainageSqMi, into],
  );
  if (lat === undefined) return <CreekHere />;
  return creek ? <Creek creek={creek} /> : <Redirect href="/" />;
}
