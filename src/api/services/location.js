import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { MINUTE, SECOND } from '../../../rules/time.js';
import { onForegroundChange } from './foreground.js';

const LAST_KNOWN_MAX_AGE = 15 * MINUTE;
const RETRY_AFTER = 3 * SECOND;

// With a distance interval, someone standing still at the water would get no second fix.
const PRECISE = { accuracy: Location.Accuracy.Highest, distanceInterval: 0, timeInterval: SECOND };
// Android's balanced mode leaves GPS off, so it finds nothing where there is no signal.
const ORDINARY = { accuracy: Location.Accuracy.High, distanceInterval: 50, timeInterval: 10 * SECOND };

const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy,
  at: timestamp,
});

// Android can date a fix by the satellites' clock, so on a phone that is a minute off none would seem fresh.
// iOS uses its own clock, and begins a watch with an old fix.
const toWatchedFix = (position) =>
  toFix(Platform.OS === 'android' ? { ...position, timestamp: Date.now() } : position);

async function toPermission({ status, canAskAgain, ios, android }) {
  // Location switched off for the whole phone is, like a denial, mended in Settings.
  if (status === 'granted' && !(await Location.hasServicesEnabledAsync())) {
    return { status: 'denied', canAskAgain: false, precise: false };
  }
  return { status, canAskAgain, precise: ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse' };
}

export const deviceLocation = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermission),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermission),
  onPermissionChange: (listener) => onForegroundChange((foreground) => foreground && listener()),

  async lastKnown() {
    const position = await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE }).catch(
      () => null,
    );
    return position && toFix(position);
  },

  watch({ precise }, onFix) {
    const options = { ...(precise ? PRECISE : ORDINARY), mayShowUserSettingsDialog: false };
    let stopped = false;
    let subscription = null;

    const onPosition = (position) => onFix(toWatchedFix(position));

    // iOS ends a watch for good at its first error.
    function restartSoon() {
      subscription?.remove();
      subscription = null;
      setTimeout(start, RETRY_AFTER);
    }

    async function start() {
      if (stopped) return;
      try {
        subscription = await Location.watchPositionAsync(options, onPosition, restartSoon);
        if (stopped) subscription.remove();
      } catch {
        restartSoon();
      }
    }

    start();
    return () => {
      stopped = true;
      subscription?.remove();
    };
  },
};
