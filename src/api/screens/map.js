import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { CLOSE_ZOOM, viewOf } from '../../../rules/map/camera.js';
import { REPORTS_FROM_ZOOM } from '../../../rules/map/reportCircles.js';
import { SECOND } from '../../../rules/time.js';
import { useSpots } from '../creeks.js';
import { useIsVisible } from '../device/hooks.js';
import { nextFix } from '../device/position.js';
import { useFavorites, useRanges } from '../favorites.js';
import { useGauges, useLocalGauges } from '../gauges.js';
import { useFrameAfter } from '../hooks.js';
import { useRiverTiles } from '../rivers.js';
import { useCore } from '../services/context.js';
import { useReportAreas } from './reports.js';

// Farther out, a box holds so much of the country that the national download is as quick.
const LOCAL_FROM_ZOOM = 8;
const FIX_TIMEOUT = 15 * SECOND;

/** All that the Map draws. */
export function useMapContent({ ready, camera, view: settledView }) {
  // The window stands in for the map's own size, so that loading does not wait for layout.
  const screen = useWindowDimensions();
  const local = useLocalGauges(ready && camera?.zoom >= LOCAL_FROM_ZOOM ? viewOf(camera, screen).box : null);
  const gaugeData = useGauges({ enabled: ready && !local.isLoading });

  // Rivers and reports wait for the gauges, and for any screen in front, which get a weak signal to themselves.
  const [view, setView] = useState(null);
  const gaugesAreDrawn = useFrameAfter(settledView !== null && gaugeData.status !== 'loading');
  if (useIsVisible() && gaugesAreDrawn && view !== settledView) setView(settledView);
  const tiles = useRiverTiles(view);
  const areas = useReportAreas(view?.zoom >= REPORTS_FROM_ZOOM ? view.box : null);

  const { favorites } = useFavorites();
  const favoriteIds = useMemo(() => new Set(favorites.map((favorite) => favorite.siteId)), [favorites]);
  return { gaugeData, tiles, areas, spots: useSpots().spots, favoriteIds, ranges: useRanges().ranges };
}

/** Props for `LocateButton`. `status` is 'idle', 'searching' or 'denied'. */
export function useLocateMe({ view, glideTo }) {
  const { locator, toasts } = useCore();
  const [status, setStatus] = useState('idle');
  const zoom = Math.max(view?.zoom ?? 0, CLOSE_ZOOM);

  const onLocate = useCallback(async () => {
    const held = locator.getState().permission;
    const permission = held?.status === 'granted' ? held : await locator.ask();
    if (permission.status !== 'granted') return setStatus('denied');
    setStatus('searching');
    const fix = await nextFix(locator, FIX_TIMEOUT);
    setStatus('idle');
    if (fix) glideTo({ lat: fix.lat, lon: fix.lon, zoom });
    else toasts.notice('Couldn’t find your location. Try again under open sky.');
  }, [locator, toasts, glideTo, zoom]);

  return useMemo(
    () => ({ status, onLocate, onOpenSettings: locator.openSettings, onDismiss: () => setStatus('idle') }),
    [status, onLocate, locator],
  );
}
