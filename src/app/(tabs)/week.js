import { useIsVisible } from '../../api/device/useIsVisible.js';
import { useNow } from '../../api/device/useNow.js';
import { useBanner } from '../../api/gauges/useBanner.js';
import { useGauges } from '../../api/gauges/useGauges.js';
import { useOpenGauge } from '../../api/gauges/useOpenGauge.js';
import { useWeek } from '../../api/playback/useWeek.js';
import { useWeekViewport } from '../../api/playback/useWeekViewport.js';
import { useUnits } from '../../api/preferences/useSettings.js';
import { useRiverTiles } from '../../api/rivers/useRiverTiles.js';
import { useServices } from '../../api/services/context.js';
import { WeekMap } from '../../components/playback/WeekMap.js';

export { Crash as ErrorBoundary } from '../../components/ui/Crash.js';

export default function WeekRoute() {
  const viewport = useWeekViewport();
  const gaugeData = useGauges();
  const playback = useWeek(gaugeData.gauges, viewport.view);

  return (
    <WeekMap
      BaseMap={useServices().BaseMap}
      viewport={viewport}
      gaugeData={gaugeData}
      playback={playback}
      tiles={useRiverTiles(viewport.view)}
      banner={useBanner({ ...gaugeData, ...playback.freshness })}
      rows={{ units: useUnits(), now: useNow() }}
      visible={useIsVisible()}
      onOpenGauge={useOpenGauge()}
    />
  );
}
