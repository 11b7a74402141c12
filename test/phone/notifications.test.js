import { Platform, Share } from 'react-native';
import { SECOND } from '../../rules/time.js';
import { createNotifications } from '../../src/api/services/phone/notifications.js';
import { sharing } from '../../src/api/services/phone/sharing.js';
import { pushDevice, REFUSED } from './support/pushDevice.js';
import { testOn } from './support/testOn.js';

const { channels, handler, permissions, registration, tokens } = pushDevice.native;
const settled = () => new Promise((resolve) => setTimeout(resolve));

let notifications;
beforeEach(() => {
  jest.useRealTimers();
  // The library remarks on being given its own address.
  jest.spyOn(console, 'debug').mockReturnValue();
  pushDevice.reset();
  notifications = createNotifications();
});

test('nothing is asked of the user, Apple, Google or Expo until it is wanted', async () => {
  const stops = [notifications.onTap(jest.fn()), notifications.onTokenChange(jest.fn())];
  expect(await notifications.permission()).toBe('undetermined');
  expect(permissions.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(await notifications.requestPermission()).toBe('granted');
  await settled();
  expect(tokens.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(pushDevice.expoRequests).toEqual([]);
  stops.forEach((stop) => stop());
});

test('a permission is denied only once the phone will not ask again', async () => {
  pushDevice.reset({ permission: { status: 'denied', canAskAgain: true }, answer: REFUSED });
  expect(await notifications.permission()).toBe('undetermined');
  expect(await notifications.requestPermission()).toBe('denied');
});

testOn('android', 'Android gets its channels before it asks', async () => {
  await notifications.requestPermission();
  const { calls, invocationCallOrder } = channels.setNotificationChannelAsync.mock;
  expect(calls.map(([id]) => id)).toEqual(['range', 'level', 'floods']);
  expect(invocationCallOrder.at(-1)).toBeLessThan(
    permissions.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

testOn('ios', 'iOS is asked for banners and sound, and no badge', async () => {
  await notifications.requestPermission();
  expect(permissions.requestPermissionsAsync).toHaveBeenCalledWith({ allowAlert: true, allowSound: true });
});

test('registering gives Expo’s token, and leaves the library unable to register by itself', async () => {
  expect(await notifications.register()).toBe('ExponentPushToken[device-1]');
  const type = Platform.OS === 'ios' ? 'apns' : 'fcm';
  expect(pushDevice.expoRequests).toMatchObject([{ type, deviceToken: 'device-1', projectId: 'project-1' }]);
  await notifications.unregister();
  expect(tokens.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(registration.setRegistrationInfoAsync).not.toHaveBeenCalled();
});

test('a new device token is told once, and only while registered', async () => {
  const listener = jest.fn();
  const stop = notifications.onTokenChange(listener);
  await notifications.register();
  pushDevice.announceToken('device-1');
  expect(listener).not.toHaveBeenCalled();

  pushDevice.announceToken('device-2');
  expect(await notifications.register()).toBe('ExponentPushToken[device-2]');
  await notifications.unregister();
  pushDevice.announceToken('device-3');
  expect(listener).toHaveBeenCalledTimes(1);
  stop();
});

test('a push shows while the app is in front, and the app hears of it', async () => {
  const listener = jest.fn();
  const stop = notifications.onReceive(listener);
  pushDevice.receive({ siteId: '01646500' });
  stop();
  expect(listener.mock.calls).toEqual([[{ siteId: '01646500' }]]);
  await settled();
  expect(handler.handleNotificationAsync.mock.calls).toMatchObject([
    ['push-1', { shouldShowBanner: true, shouldPlaySound: true }],
  ]);
});

test('the tap that launched the app is taken once, and later ones each time', () => {
  pushDevice.reset({ launchedBy: { siteId: '01646500' } });
  const listener = jest.fn();
  notifications.onTap(listener)();
  const stop = notifications.onTap(listener);
  pushDevice.tap({ siteId: '12200500' });
  pushDevice.tap({ siteId: '12200500' });
  stop();
  expect(listener.mock.calls.map(([{ siteId }]) => siteId)).toEqual(['01646500', '12200500', '12200500']);
});

test('a shared link is inside the message, where neither system drops it', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await sharing.share({
    title: 'Sauk River',
    text: '6,940 cfs',
    url: 'https://creekword.test/gauge/12189500',
  });
  expect(share).toHaveBeenCalledWith(
    { title: 'Sauk River', message: '6,940 cfs\nhttps://creekword.test/gauge/12189500' },
    { subject: 'Sauk River' },
  );
});

test('a token that never comes is given up on', async () => {
  jest.useFakeTimers();
  let answer;
  tokens.getDevicePushTokenAsync.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  const registering = notifications.register();
  jest.advanceTimersByTime(20 * SECOND);
  await expect(registering).rejects.toThrow('timed out');
  answer('device-1');
});
