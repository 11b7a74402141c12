import { useCallback, useMemo, useState } from 'react';
import { CLOSE_ZOOM } from '../../../rules/map/camera.js';
import { SECOND } from '../../../rules/time.js';
import { useCore } from '../services/context.js';
import { nextFix } from './nextFix.js';

const GIVE_UP_AFTER = 15 * SECOND;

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
    const fix = await nextFix(locator, GIVE_UP_AFTER);
    setStatus('idle');
    if (fix) glideTo({ lat: fix.lat, lon: fix.lon, zoom });
    else toasts.notice('Couldn’t find your location. Try again under open sky.');
  }, [locator, toasts, glideTo, zoom]);

  return useMemo(
    () => ({ status, onLocate, onOpenSettings: locator.openSettings, onDismiss: () => setStatus('idle') }),
    [status, onLocate, locator],
  );
}
