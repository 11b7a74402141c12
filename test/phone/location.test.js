import { Accuracy } from 'expo-location';
import { Platform } from 'react-native';
import { judgeFix } from '../../rules/rivers/proximity.js';
import { MINUTE } from '../../rules/time.js';
import { deviceLocation } from '../../src/api/services/location.js';
import { gps } from './support/gps.js';

const HERE = { lat: 38.95, lon: -77.13 };

const settle = () => jest.advanceTimersByTimeAsync(MINUTE);

beforeEach(() => {
  jest.useFakeTimers();
  gps.reset();
});

test('a precise watch asks for the best fixes even when standing still, and shows no dialog', async () => {
  const onFix = jest.fn();
  const stop = deviceLocation.watch({ precise: true }, onFix);
  await settle();
  expect(gps.watches()).toMatchObject([
    { options: { accuracy: Accuracy.Highest, distanceInterval: 0, mayShowUserSettingsDialog: false } },
  ]);
  gps.sendFix(HERE);
  expect(onFix).toHaveBeenCalledWith({ ...HERE, accuracyM: 8, at: Date.now() });
  stop();
  expect(gps.watches()).toEqual([]);
});

test('a watch that is stopped before it has started leaves GPS off', async () => {
  deviceLocation.watch({ precise: false }, jest.fn())();
  await settle();
  expect(gps.watches()).toEqual([]);
});

test('a watch that fails to start, or breaks off, starts again', async () => {
  gps.native.watchPositionImplAsync.mockRejectedValueOnce(new Error('Location is unavailable'));
  const stop = deviceLocation.watch({ precise: false }, jest.fn());
  await settle();
  expect(gps.native.watchPositionImplAsync).toHaveBeenCalledTimes(2);
  gps.native.emit('Expo.locationError', { watchId: gps.watches().at(-1).watchId, reason: 'No network' });
  await settle();
  expect(gps.native.watchPositionImplAsync).toHaveBeenCalledTimes(3);
  stop();
});

test('a fix dated minutes ago is an old one on iOS, and a clock that is off on Android', async () => {
  const onFix = jest.fn();
  const stop = deviceLocation.watch({ precise: true }, onFix);
  await settle();
  gps.sendFix({ ...HERE, at: Date.now() - 3 * MINUTE });
  const [[fix]] = onFix.mock.calls;
  expect(judgeFix(fix, Date.now())).toBe(Platform.select({ ios: 'searching', android: 'good' }));
  stop();
});

test('an approximate permission is granted but not precise', async () => {
  const accuracy = Platform.select({ ios: 'reduced', android: 'coarse' });
  gps.reset({ permission: { status: 'granted', canAskAgain: true, [Platform.OS]: { accuracy } } });
  expect(await deviceLocation.getPermission()).toMatchObject({ status: 'granted', precise: false });
});

test('location that is off for the whole phone counts as denied', async () => {
  gps.reset({ switchedOn: false });
  expect(await deviceLocation.getPermission()).toMatchObject({ status: 'denied', canAskAgain: false });
});
