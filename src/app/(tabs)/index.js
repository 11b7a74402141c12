import { router } from 'expo-router';
import { useIsVisible } from '../../api/device/useIsVisible.js';
import { useLocation } from '../../api/device/useLocation.js';
import { useNow } from '../../api/device/useNow.js';
import { useBanner } from '../../api/gauges/useBanner.js';
import { useOpenGauge } from '../../api/gauges/useOpenGauge.js';
import { useLocateMe } from '../../api/map/useLocateMe.js';
import { useMapContent } from '../../api/map/useMapContent.js';
import { useMapViewport } from '../../api/map/useMapViewport.js';
import { useUnits } from '../../api/preferences/useSettings.js';
import { useServices } from '../../api/services/context.js';
import { LiveMap } from '../../components/map/LiveMap.js';
import { Rehearsal } from '../../components/ui/Rehearsal.js';

export { Crash as ErrorBoundary } from '../../components/ui/Crash.js';

const openPostSheet = () => router.navigate('/post');

// Nearly every first tap opens a gauge, so that screen's code is loaded and run once the map is up.
function renderGaugeScreen({ siteId }) {
  const { FirstStages } = require('../gauge/[siteId].js');
  return <FirstStages siteId={siteId} />;
}

export default function MapRoute() {
  const viewport = useMapViewport();
  const content = useMapContent(viewport);
  const [anyGauge] = content.gaugeData.gauges;

  return (
    <>
      <LiveMap
        BaseMap={useServices().BaseMap}
        viewport={viewport}
        content={content}
        banner={useBanner(content.gaugeData)}
        locate={useLocateMe(viewport)}
        fix={useLocation().fix}
        now={useNow()}
        units={useUnits()}
        visible={useIsVisible()}
        onOpenGauge={useOpenGauge()}
        onOpenArea={({ lat, lon }) => router.navigate({ pathname: '/area', params: { lat, lon } })}
        onReport={openPostSheet}
      />
      {anyGauge && <Rehearsal render={() => renderGaugeScreen(anyGauge)} />}
    </>
  );
}
