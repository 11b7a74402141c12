import configPlugins from 'expo/config-plugins.js';
import { APP_ID, APP_SCHEME, GAUGE_PATH } from './rules/links.js';
import { DARK, LIGHT } from './src/components/ui/colors.js';

const { AndroidConfig, withAndroidManifest } = configPlugins;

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

// Firebase would otherwise register every install with Google at launch, notifications or not.
const FIREBASE_SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_data_collection_default_enabled',
  'firebase_messaging_notification_delegation_enabled',
  'firebase_analytics_collection_enabled',
  'delivery_metrics_exported_to_big_query_enabled',
];

const withQuietFirebase = (config) =>
  withAndroidManifest(config, (manifest) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(manifest.modResults);
    for (const name of FIREBASE_SWITCHES) addMetaDataItemToMainApplication(application, name, 'false');
    return manifest;
  });

const gaugeLinkFilter = (host) => ({
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: [{ scheme: 'https', host, pathPrefix: GAUGE_PATH }],
});

const setting = (name) => process.env[name]?.trim() || undefined;

/** The server's host, where its address is https. Shared links point there. */
function httpsHost() {
  const url = URL.parse(setting('EXPO_PUBLIC_API_URL'));
  return url?.protocol === 'https:' ? url.hostname : undefined;
}

function checkReleaseSettings() {
  const problems = ['GOOGLE_MAPS_IOS_KEY', 'GOOGLE_MAPS_ANDROID_KEY']
    .filter((name) => !setting(name))
    .map((name) => `${name} is not set.`);
  if (!httpsHost()) problems.push('EXPO_PUBLIC_API_URL must be the https address of your server.');
  if (problems.length > 0) throw new Error(['Cannot build a release:', ...problems].join('\n  '));
}

export default function appConfig() {
  const isRelease = process.env.EAS_BUILD_PROFILE === 'production';
  if (isRelease) checkReleaseSettings();
  const mapKeys = { ios: setting('GOOGLE_MAPS_IOS_KEY'), android: setting('GOOGLE_MAPS_ANDROID_KEY') };
  const googleServicesFile = setting('GOOGLE_SERVICES_JSON');
  const host = httpsHost();

  return {
    name: 'Creekword',
    slug: 'creekword',
    scheme: APP_SCHEME,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: LIGHT.accent,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APP_ID,
      associatedDomains: host && [`applinks:${host}`],
      // Lets a flood get through Focus.
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        RCTAsyncStorageExcludeFromBackup: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isRelease },
      },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      googleServicesFile,
      intentFilters: host && [gaugeLinkFilter(host)],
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
      ['expo-notifications', { icon: './assets/icon-monochrome.png', color: LIGHT.accent }],
      withQuietFirebase,
      withLargerStorage,
    ],
    extra: {
      hasGoogleMapsKey: { ios: Boolean(mapKeys.ios), android: Boolean(mapKeys.android) },
      hasGoogleServices: Boolean(googleServicesFile),
    },
  };
}
