import { useIsVisible, useNow } from '../../api/device/hooks.js';
import { useGauges } from '../../api/gauges.js';
import { useWeek } from '../../api/playback.js';
import { useRiverTiles } from '../../api/rivers.js';
import { useBanner } from '../../api/screens/banner.js';
import { useOpenGauge } from '../../api/screens/navigation.js';
import { useWeekViewport } from '../../api/screens/viewport.js';
import { useServices } from '../../api/services/context.js';
import { useUnits } from '../../api/settings.js';
import { WeekMap } from '../../components/playback/WeekMap.js';

export { Crash as ErrorBoundary } from '../../components/ui/Crash.js';

export default function WeekRoute() {
  const viewport = useWeekViewport();
  const gaugeData = useGauges();
  const visible = useIsVisible();
  const playback = useWeek(gaugeData, viewport.view, { enabled: visible });

  return (
    <WeekMap
      BaseMap={useServices().BaseMap}
      viewport={viewport}
      gaugeData={gaugeData}
      playback={playback}
      tiles={useRiverTiles(viewport.view)}
      banner={useBanner(playback.freshness)}
      rows={{ units: useUnits(), now: useNow() }}
      visible={visible}
      onOpenGauge={useOpenGauge()}
    />
  );
}
