import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import { CHANNELS } from '../../../../rules/notifications/subscription.js';
import { SECOND } from '../../../../rules/time.js';

// This is the default address. Naming it stops the library from registering again at every later launch,
// which it would go on doing after the last notification was turned off.
const EXPO_URL = 'https://exp.host/--/api/v2/';
// iOS never answers while it cannot reach Apple.
const TOKEN_TIMEOUT = 20 * SECOND;

// Android shows no banner without a sound.
const WHILE_IN_FRONT = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// Android says "denied" before it has ever asked.
function permissionOf({ status, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createChannels() {
  for (const [id, name] of Object.entries(CHANNELS)) {
    const importance = Notifications.AndroidImportance[id === 'range' ? 'DEFAULT' : 'HIGH'];
    await Notifications.setNotificationChannelAsync(id, { name, importance });
  }
}

/** Only `register` reaches Apple, Google or Expo. A permission is 'granted', 'undetermined' or 'denied'. */
export function createNotifications() {
  let deviceToken = null;
  Notifications.setNotificationHandler({ handleNotification: async () => WHILE_IN_FRONT });

  async function fetchToken() {
    deviceToken ??= await Notifications.getDevicePushTokenAsync();
    const options = { baseUrl: EXPO_URL, devicePushToken: deviceToken };
    return (await Notifications.getExpoPushTokenAsync(options)).data;
  }

  return {
    isAvailable: Platform.OS === 'ios' || Constants.expoConfig.extra.hasGoogleServices,

    permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android asks only once the app has a channel.
      if (Platform.OS === 'android') await createChannels();
      const wanted = { ios: { allowAlert: true, allowSound: true } };
      return permissionOf(await Notifications.requestPermissionsAsync(wanted));
    },

    /** Gives this install's Expo push token. */
    register: () => pTimeout(fetchToken(), { milliseconds: TOKEN_TIMEOUT }),

    async unregister() {
      deviceToken = null;
      await Notifications.unregisterForNotificationsAsync();
    },

    // eslint-disable-next-line no-restricted-properties -- Only Intl knows the zone's name, and no screen waits for it.
    timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,

    /** Calls `listener` when `register` would give another token. Gives a function that stops it. */
    onTokenChange(listener) {
      const subscription = Notifications.addPushTokenListener((token) => {
        // Fetching a token sends this event too.
        if (deviceToken === null || deviceToken.data === token.data) return;
        deviceToken = token;
        listener();
      });
      return () => subscription.remove();
    },

    /** Calls `listener(data)` for each push that arrives while the app is in front. */
    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
        listener(request.content.data),
      );
      return () => subscription.remove();
    },

    /** Calls `listener(data)` for each tapped push, the one that launched the app included. */
    onTap(listener) {
      function take(response) {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(take);
      const launching = Notifications.getLastNotificationResponse();
      if (launching) take(launching);
      return () => subscription.remove();
    },
  };
}
