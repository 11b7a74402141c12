import { router } from 'expo-router';
import { useAreaOffer } from '../../api/areas.js';
import { useState } from 'react';
import { useIsVisible, useLocation, useNow } from '../../api/device/hooks.js';
import { useFavorites } from '../../api/favorites.js';
import { useBanner } from '../../api/screens/banner.js';
import { useLocateMe, useMapContent } from '../../api/screens/map.js';
import { openCreek, openRiver, useOpenGauge } from '../../api/screens/navigation.js';
import { useGaugeToShow } from '../../api/screens/sharing.js';
import { useMapViewport } from '../../api/screens/viewport.js';
import { useServices } from '../../api/services/context.js';
import { useUnits } from '../../api/settings.js';
import { LiveMap } from '../../components/map/LiveMap.js';
import { SaveAreaSheet } from '../../components/saved/SavedSheet.js';

export { Crash as ErrorBoundary } from '../../components/ui/Crash.js';

const openPostSheet = () => router.navigate('/post');

const SaveArea = ({ view, onClose }) => (
  <SaveAreaSheet offer={useAreaOffer(view)} now={useNow()} onClose={onClose} />
);

export default function MapRoute() {
  const viewport = useMapViewport();
  const content = useMapContent(viewport);
  const [viewToSave, setViewToSave] = useState(null);

  return (
    <>
      <LiveMap
        BaseMap={useServices().BaseMap}
        viewport={viewport}
        content={content}
        banner={useBanner(content.gaugeData)}
        search={{ favorites: useFavorites(), onOpenRiver: openRiver }}
        gaugeToShow={useGaugeToShow(viewport, content.gaugeData.find)}
        locate={useLocateMe(viewport)}
        fix={useLocation().fix}
        now={useNow()}
        units={useUnits()}
        visible={useIsVisible()}
        onOpenGauge={useOpenGauge()}
        onOpenArea={({ lat, lon }) => router.navigate({ pathname: '/area', params: { lat, lon } })}
        onOpenCreek={openCreek}
        onOpenWaterHere={() => router.navigate('/creek')}
        onSaveArea={setViewToSave}
        onReport={openPostSheet}
      />
      {viewToSave && <SaveArea view={viewToSave} onClose={() => setViewToSave(null)} />}
    </>
  );
}
