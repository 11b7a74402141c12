import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { CLOSE_ZOOM, countryCamera, isSameCamera, viewOf } from '../../../rules/map/camera.js';
import { MINUTE, SECOND } from '../../../rules/time.js';
import { useIsVisible } from '../device/hooks.js';
import { nextFix } from '../device/position.js';
import { useCore } from '../services/context.js';
import { useIsTabCovered } from './navigation.js';

const unlessSame = (next) => (current) => (current && isSameCamera(current, next) ? current : next);

/**
 * Where a `MapCanvas` last came to rest, starting at `opening` or else on the whole country. `view` is null
 * until there is a size.
 */
function useViewport(opening, { ready = true } = {}) {
  const [size, setSize] = useState(null);
  const [camera, setCamera] = useState(opening);
  const [command, setCommand] = useState(null);

  const actions = useMemo(() => {
    const onSettle = (at) => setCamera(unlessSame(at));
    return {
      onResize: setSize,
      onSettle,
      glideTo: (to) => setCommand({ name: 'glideTo', camera: to }),
      jumpTo(to) {
        setCommand({ name: 'jumpTo', camera: to });
        onSettle(to);
      },
    };
  }, []);

  const view = useMemo(
    () => (ready && size ? viewOf(camera ?? countryCamera(size.width), size) : null),
    [ready, camera, size],
  );
  return { ready, size, camera, view, command, covered: useIsTabCovered(), ...actions };
}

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
  const saveCamera = useCallback((camera) => stores.camera.update(() => camera).catch(() => {}), [stores]);

  const centerOn = useCallback(
    ({ lat, lon }, zoom = ONE_GAUGE_ZOOM) => {
      jumpTo({ lat, lon, zoom });
      saveCamera({ lat, lon, zoom });
    },
    [jumpTo, saveCamera],
  );

  function onSettle(camera) {
    settle(camera);
    // A phone's map settles once on opening, which is not the user choosing a view.
    if (!isSameCamera(camera, countryCamera(viewport.size.width))) saveCamera(camera);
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

/** Opens on the Map's view, and keeps its own until the Map is moved again. */
export function useWeekViewport() {
  const mapCamera = useCore().stores.camera;
  const [opening] = useState(() => mapCamera.getState().value);
  const followed = useRef(opening);
  const viewport = useViewport(opening);
  const { jumpTo } = viewport;
  const visible = useIsVisible();

  useEffect(() => {
    const camera = mapCamera.getState().value;
    if (!visible || !camera || camera === followed.current) return;
    followed.current = camera;
    jumpTo(camera);
  }, [visible, mapCamera, jumpTo]);

  return viewport;
}
