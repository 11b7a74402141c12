import configPlugins from 'expo/config-plugins.js';
import { DARK, LIGHT } from './src/components/ui/colors.js';

const { AndroidConfig } = configPlugins;

const APP_ID = 'app.creekword';

const LOCATION_TEXT =
  'Creekword uses your location to show gauges near you, and to check that you are at the water when you post a report. Your exact position stays on this phone.';
// Apple rejects an upload without this text, because the location library could ask.
const MOTION_TEXT = 'Creekword does not use motion data. Only its location library is able to ask for it.';

// Android merges every library's permissions into the app's.
const UNUSED_PERMISSIONS = [
  // Expo's template, its file system, NetInfo and Play's install referrer
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.ACCESS_WIFI_STATE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // WorkManager, which the map links for tiles of its own, and scheduled notifications
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  // Counts on the app's icon, for each maker's launcher
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// Android's default of 6 MB would not hold the 16 MB cache and a logbook.
const withLargerStorage = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '64' }],
  'withLargerStorage',
);

const setting = (name) => process.env[name]?.trim() || undefined;

function checkReleaseSettings() {
  const problems = ['GOOGLE_MAPS_IOS_KEY', 'GOOGLE_MAPS_ANDROID_KEY']
    .filter((name) => !setting(name))
    .map((name) => `${name} is not set.`);
  if (URL.parse(setting('EXPO_PUBLIC_API_URL'))?.protocol !== 'https:') {
    problems.push('EXPO_PUBLIC_API_URL must be the https address of your server.');
  }
  if (problems.length > 0) throw new Error(['Cannot build a release:', ...problems].join('\n  '));
}

export default function appConfig() {
  const isRelease = process.env.EAS_BUILD_PROFILE === 'production';
  if (isRelease) checkReleaseSettings();
  const mapKeys = { ios: setting('GOOGLE_MAPS_IOS_KEY'), android: setting('GOOGLE_MAPS_ANDROID_KEY') };

  return {
    name: 'Creekword',
    slug: 'creekword',
    scheme: 'creekword',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: LIGHT.accent,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        RCTAsyncStorageExcludeFromBackup: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isRelease },
      },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/icon-foreground.png',
        monochromeImage: './assets/icon-monochrome.png',
        backgroundColor: LIGHT.accent,
      },
      blockedPermissions: UNUSED_PERMISSIONS,
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-dev-client', { addGeneratedScheme: !isRelease }],
      // Without a scene manifest, a build from Xcode 27 crashes at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-light.png',
          imageWidth: 200,
          backgroundColor: LIGHT.background,
          dark: { image: './assets/splash-dark.png', backgroundColor: DARK.background },
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_TEXT,
          motionUsagePermission: MOTION_TEXT,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
        },
      ],
      [
        'react-native-maps',
        // With no key at all Android crashes. With a wrong one, its base map is only blank.
        { iosGoogleMapsApiKey: mapKeys.ios, androidGoogleMapsApiKey: mapKeys.android ?? 'unset' },
      ],
      withLargerStorage,
    ],
    extra: { hasGoogleMapsKey: { ios: Boolean(mapKeys.ios), android: Boolean(mapKeys.android) } },
  };
}
