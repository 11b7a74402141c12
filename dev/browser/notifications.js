// A phone's notifications, played by the page. Pushes come from the stand-in for Expo, through the dev server.
import { randomUUID } from 'expo-crypto';
import { currentSwitches, onSwitch, setSwitches } from './switches.js';

/** A zone where it is about noon. The sign in these names is the reverse of the usual one. */
function noonZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export const browserNotifications = {
  isAvailable: true,
  permission: async () => currentSwitches().pushPermission,

  async requestPermission() {
    if (currentSwitches().pushPermission === 'undetermined') setSwitches({ pushPermission: 'granted' });
    return currentSwitches().pushPermission;
  },

  async register() {
    setSwitches({ pushToken: currentSwitches().pushToken ?? `ExponentPushToken[${randomUUID()}]` });
    return currentSwitches().pushToken;
  },

  unregister: async () => setSwitches({ pushToken: null, dismissedPushes: [] }),

  timeZone: () => (currentSwitches().isNoon ? noonZone() : Intl.DateTimeFormat().resolvedOptions().timeZone),

  // A new zone has to reach the server at once, as a new token does.
  onTokenChange: (listener) => onSwitch((switches) => switches.isNoon, listener),

  onReceive: (listener) =>
    onSwitch(
      (switches) => switches.news?.at,
      () => listener(currentSwitches().news),
    ),

  onTap(listener) {
    function take() {
      const { tappedPush } = currentSwitches();
      if (!tappedPush) return;
      setSwitches({ tappedPush: null });
      listener(tappedPush);
    }
    take();
    return onSwitch((switches) => switches.tappedPush, take);
  },
};

/** The share sheet, as a banner. */
export const browserSharing = { share: async (shared) => setSwitches({ shared }) };
