// The phone's side of expo-location, whose event emitter is its native module.
import { EventEmitter as ExpoLocation } from 'expo-location';

const GRANTED = { status: 'granted', canAskAgain: true };

export const gps = {
  native: ExpoLocation,

  /** Every watch is answered at once with `fix`, where there is one. */
  reset({ permission = GRANTED, switchedOn = true, fix = null } = {}) {
    ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue(permission);
    ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
    ExpoLocation.hasServicesEnabledAsync.mockResolvedValue(switchedOn);
    ExpoLocation.getLastKnownPositionAsync.mockResolvedValue(null);
    ExpoLocation.removeWatchAsync.mockClear();
    ExpoLocation.watchPositionImplAsync.mockReset().mockImplementation(async () => fix && gps.sendFix(fix));
  },

  /** The watches that are running, oldest first, as `{watchId, options}`. */
  watches() {
    const removed = ExpoLocation.removeWatchAsync.mock.calls.flat();
    return ExpoLocation.watchPositionImplAsync.mock.calls
      .map(([watchId, options]) => ({ watchId, options }))
      .filter(({ watchId }) => !removed.includes(watchId));
  },

  send(event, details) {
    for (const { watchId } of gps.watches()) ExpoLocation.emit(event, { watchId, ...details });
  },

  sendFix({ lat, lon, at = Date.now() }) {
    const coords = { latitude: lat, longitude: lon, accuracy: 8 };
    gps.send('Expo.locationChanged', { location: { coords, timestamp: at } });
  },
};
