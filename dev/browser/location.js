// Where the user is: the browser's own position, unless the dev panel denies it or names a spot.
// A source has the two permission calls, and `follow(onPosition)`, which reports null when it loses the position.
import { deviceLocation } from '../../src/api/services/location.js';
import { currentSwitches, onSwitch } from './switches.js';

const PRECISE_FIX_EVERY_MS = 1000;
const SPOT_ACCURACY_M = 5;

const alwaysAnswers = (permission) => ({
  getPermission: async () => permission,
  requestPermission: async () => permission,
});

// Chromium tells a second watch nothing until the position changes, so it starts from what the first has heard.
const positionByWatch = new Map();

const browser = {
  getPermission: deviceLocation.getPermission,
  requestPermission: deviceLocation.requestPermission,
  // expo-location's web watch confuses its own ids with the browser's.
  follow(onPosition) {
    function hear(position) {
      positionByWatch.set(id, position);
      onPosition(position);
    }
    const id = navigator.geolocation.watchPosition(
      ({ coords }) => hear({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy }),
      () => hear(null),
    );
    const timer = setTimeout(() => {
      const [known] = positionByWatch.values();
      if (known && !positionByWatch.has(id)) hear(known);
    });
    return () => {
      clearTimeout(timer);
      positionByWatch.delete(id);
      navigator.geolocation.clearWatch(id);
    };
  },
};

const denied = {
  ...alwaysAnswers({ status: 'denied', canAskAgain: false, precise: false }),
  follow: () => () => {},
};

const atSpot = {
  ...alwaysAnswers({ status: 'granted', canAskAgain: true, precise: true }),
  follow(onPosition) {
    const { lat, lon } = currentSwitches().spot;
    const timer = setTimeout(() => onPosition({ lat, lon, accuracyM: SPOT_ACCURACY_M }));
    return () => clearTimeout(timer);
  },
};

const source = () => ({ browser, denied })[currentSwitches().location] ?? atSpot;

const onLocationSwitch = (listener) =>
  onSwitch(({ location, spot }) => JSON.stringify([location, spot]), listener);

function onBrowserPermissionChange(listener) {
  const status = navigator.permissions.query({ name: 'geolocation' });
  status.then((permission) => permission.addEventListener('change', listener));
  return () => status.then((permission) => permission.removeEventListener('change', listener));
}

export const browserLocation = {
  getPermission: () => source().getPermission(),
  requestPermission: () => source().requestPermission(),
  lastKnown: async () => null,

  watch({ precise }, onFix) {
    let position = null;
    const report = () => position && onFix({ ...position, at: Date.now() });
    const follow = () =>
      source().follow((found) => {
        position = found;
        report();
      });

    let stopFollowing = follow();
    const stopSwitch = onLocationSwitch(() => {
      stopFollowing();
      position = null;
      stopFollowing = follow();
    });
    // A browser speaks only when the position changes, where a phone's receiver keeps confirming it.
    const repeats = precise && setInterval(report, PRECISE_FIX_EVERY_MS);

    return () => {
      clearInterval(repeats);
      stopSwitch();
      stopFollowing();
    };
  },

  onPermissionChange(listener) {
    const subscribers = [onLocationSwitch, onBrowserPermissionChange, deviceLocation.onPermissionChange];
    const stops = subscribers.map((subscribe) => subscribe(listener));
    return () => stops.forEach((stop) => stop());
  },
};
