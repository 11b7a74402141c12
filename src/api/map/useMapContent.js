import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { viewOf } from '../../../rules/map/camera.js';
import { REPORTS_FROM_ZOOM } from '../../../rules/map/reportCircles.js';
import { useIsVisible } from '../device/useIsVisible.js';
import { useFirstBox } from '../gauges/useFirstBox.js';
import { useGauges } from '../gauges/useGauges.js';
import { useFavorites } from '../preferences/useFavorites.js';
import { useReportAreas } from '../reports/useReportAreas.js';
import { useRiverTiles } from '../rivers/useRiverTiles.js';
import { useFrameAfter } from '../useFrameAfter.js';

// Farther out, a box holds so much of the country that the national download is as quick.
const FIRST_BOX_FROM_ZOOM = 8;

/** All that the Map draws. */
export function useMapContent({ ready, camera, view: settledView }) {
  // The window stands in for the map's own size, so that loading does not wait for layout.
  const screen = useWindowDimensions();
  const firstBox = useFirstBox(
    ready && camera?.zoom >= FIRST_BOX_FROM_ZOOM ? viewOf(camera, screen).box : null,
  );
  const gaugeData = useGauges({ enabled: ready && !firstBox.isLoading });

  // Rivers and reports wait for the gauges, and for any screen in front, which get a weak signal to themselves.
  const [view, setView] = useState(null);
  const gaugesAreDrawn = useFrameAfter(settledView !== null && gaugeData.status !== 'loading');
  if (useIsVisible() && gaugesAreDrawn && view !== settledView) setView(settledView);
  const tiles = useRiverTiles(view);
  const areas = useReportAreas(view?.zoom >= REPORTS_FROM_ZOOM ? view.box : null);

  const { favorites } = useFavorites();
  const favoriteIds = useMemo(() => new Set(favorites.map((favorite) => favorite.siteId)), [favorites]);
  return { gaugeData, tiles, areas, favoriteIds };
}
