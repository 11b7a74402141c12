import { useCallback, useEffect, useState } from 'react';
import { CLOSE_ZOOM, countryCamera, isSameCamera } from '../../../rules/map/camera.js';
import { MINUTE, SECOND } from '../../../rules/time.js';
import { useCore } from '../services/context.js';
import { nextFix } from './nextFix.js';
import { useViewport } from './useViewport.js';

// Long enough for a last known position, so that a first launch does not flash the whole country.
const HOLD_FOR_FIX = SECOND;
const ONE_GAUGE_ZOOM = 10;

/** The Map tab's viewport: where it was left, else the user's position, else the whole country. */
export function useMapViewport() {
  const { stores, locator } = useCore();
  const [leftAt] = useState(() => stores.camera.getState().value);
  const [ready, setReady] = useState(leftAt !== null);
  const { jumpTo, onSettle: settle, ...viewport } = useViewport(leftAt, { ready });

  // A view that could not be saved is not worth a message.
  const remember = useCallback((camera) => stores.camera.update(() => camera).catch(() => {}), [stores]);

  const centerOn = useCallback(
    ({ lat, lon }, zoom = ONE_GAUGE_ZOOM) => {
      jumpTo({ lat, lon, zoom });
      remember({ lat, lon, zoom });
    },
    [jumpTo, remember],
  );

  function onSettle(camera) {
    settle(camera);
    // A phone's map settles once on opening, which is not the user choosing a view.
    if (!isSameCamera(camera, countryCamera(viewport.size.width))) remember(camera);
  }

  useEffect(() => {
    if (leftAt) return;
    nextFix(locator, MINUTE).then(
      (fix) => fix && !stores.camera.getState().value && centerOn(fix, CLOSE_ZOOM),
    );
    nextFix(locator, HOLD_FOR_FIX).then(() => setReady(true));
  }, [leftAt, locator, stores, centerOn]);

  return { ...viewport, centerOn, onSettle };
}
