// The phone's side of expo-notifications, and the one request that the library makes to Expo.
const { NativeModule } = globalThis.expo;

const EXPO_TOKEN_URL = 'https://exp.host/--/api/v2/push/getExpoPushToken';

export const GRANTED = { status: 'granted', canAskAgain: true };
export const REFUSED = { status: 'denied', canAskAgain: false };

function nativeModule(name, functions) {
  const members = Object.fromEntries(functions.map((member) => [member, jest.fn()]));
  return Object.assign(new NativeModule(), { __expo_module_name__: name }, members);
}

const native = {
  permissions: nativeModule('ExpoNotificationPermissionsModule', [
    'getPermissionsAsync',
    'requestPermissionsAsync',
  ]),
  channels: nativeModule('ExpoNotificationChannelManager', ['setNotificationChannelAsync']),
  groups: nativeModule('ExpoNotificationChannelGroupManager', []),
  tokens: nativeModule('ExpoPushTokenManager', [
    'getDevicePushTokenAsync',
    'unregisterForNotificationsAsync',
  ]),
  taps: nativeModule('ExpoNotificationsEmitter', [
    'getLastNotificationResponse',
    'clearLastNotificationResponse',
  ]),
  handler: nativeModule('ExpoNotificationsHandlerModule', ['handleNotificationAsync']),
  registration: nativeModule('NotificationsServerRegistrationModule', [
    'getInstallationIdAsync',
    'getRegistrationInfoAsync',
    'setRegistrationInfoAsync',
  ]),
};

const realFetch = globalThis.fetch;
const responseTo = (data) => ({ notification: { request: { identifier: 'push-1', content: { data } } } });

export const pushDevice = {
  native,
  moduleNamed: (name) => Object.values(native).find((module) => module.__expo_module_name__ === name),

  /** The bodies that were posted to Expo. */
  expoRequests: [],

  /** `answer` is what the user says to the system's prompt, and `launchedBy` the data of a tapped push. */
  reset({ permission = { status: 'undetermined', canAskAgain: true }, answer = GRANTED, launchedBy } = {}) {
    for (const member of Object.values(native).flatMap(Object.values)) member.mockReset?.();
    let current = permission;
    let lastResponse = launchedBy ? responseTo(launchedBy) : null;
    native.permissions.getPermissionsAsync.mockImplementation(async () => current);
    native.permissions.requestPermissionsAsync.mockImplementation(async () => (current = answer));
    native.tokens.getDevicePushTokenAsync.mockImplementation(async () =>
      pushDevice.announceToken('device-1'),
    );
    native.taps.getLastNotificationResponse.mockImplementation(() => lastResponse);
    native.taps.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
    native.registration.getInstallationIdAsync.mockResolvedValue('install-1');
    native.registration.getRegistrationInfoAsync.mockResolvedValue(null);

    pushDevice.expoRequests = [];
    globalThis.fetch = async (url, options) => {
      if (new URL(url).hostname !== 'exp.host') return realFetch(url, options);
      const body = JSON.parse(options.body);
      pushDevice.expoRequests.push(body);
      const data = { expoPushToken: `ExponentPushToken[${body.deviceToken}]` };
      return Response.json({ data }, { status: url === EXPO_TOKEN_URL ? 200 : 404 });
    };
  },

  announceToken(devicePushToken) {
    native.tokens.emit('onDevicePushToken', { devicePushToken });
    return devicePushToken;
  },

  receive(data) {
    const { notification } = responseTo(data);
    native.handler.emit('onHandleNotification', { id: 'push-1', notification });
    native.taps.emit('onDidReceiveNotification', notification);
  },

  tap: (data) => native.taps.emit('onDidReceiveNotificationResponse', responseTo(data)),
};

pushDevice.reset();
