import { useState } from 'react';
import { useLocationPermission } from '../device/useLocation.js';
import { useSettings } from './useSettings.js';

export function useOnboarding() {
  const { isFirstLaunch, change } = useSettings();
  const { ask } = useLocationPermission();
  // Its own state, so that a phone that cannot save still gets to the map.
  const [showing, setShowing] = useState(isFirstLaunch);

  async function finish({ askForLocation }) {
    if (askForLocation) await ask();
    await change({ onboarded: true });
    setShowing(false);
  }

  return { showing, finish };
}
