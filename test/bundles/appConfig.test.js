// Reads the native projects that Expo would make from app.config.js.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { EXPO_CLI, EXPO_OFFLINE } from '../../dev/expo.js';
import { PROJECT_ROOT, projectPath } from '../../dev/paths.js';

const UNSET = {
  EAS_BUILD_PROFILE: '',
  EXPO_PUBLIC_API_URL: '',
  GOOGLE_MAPS_IOS_KEY: '',
  GOOGLE_MAPS_ANDROID_KEY: '',
  GOOGLE_SERVICES_JSON: '',
};
const RELEASE = {
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.creekword.test',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  GOOGLE_SERVICES_JSON: 'google-services.json',
};

async function introspect(settings) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI, 'config', '--type', 'introspect', '--json'],
    { cwd: PROJECT_ROOT, env: { ...process.env, ...EXPO_OFFLINE, EXPO_NO_DOTENV: '1', ...settings } },
  );
  const { _internal, ...config } = JSON.parse(stdout);
  const { ios, android } = _internal.modResults;
  const { manifest } = android.manifest;
  return { config, ios, android, manifest, application: manifest.application[0] };
}

const nameOf = ({ $ }) => $['android:name'];
const metaData = ({ application }, name) =>
  application['meta-data'].find((item) => nameOf(item) === name).$['android:value'];
const androidMapKey = (build) => metaData(build, 'com.google.android.geo.API_KEY');

const release = await introspect(RELEASE);

test('iOS may ask for location while in use, and says why', () => {
  const { infoPlist, entitlements } = release.ios;
  assert.deepEqual(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    // The first belongs to the development launcher, whose Xcode step takes it out of a release.
    ['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription'],
  );
  assert.match(infoPlist.NSLocationWhenInUseUsageDescription, /gauges near you.*stays on this phone/);
  assert.match(infoPlist.NSMotionUsageDescription, /does not use motion/);
  assert.equal(infoPlist.UIBackgroundModes, undefined);
  assert.deepEqual(Object.keys(entitlements).sort(), [
    'aps-environment',
    'com.apple.developer.associated-domains',
    'com.apple.developer.usernotifications.time-sensitive',
  ]);
});

test('Android can take pushes, and does not register with Google at launch', () => {
  assert.equal(release.config.android.googleServicesFile, 'google-services.json');
  assert.equal(release.config.extra.hasGoogleServices, true);
  assert.equal(metaData(release, 'firebase_messaging_auto_init_enabled'), 'false');
  assert.equal(metaData(release, 'firebase_data_collection_default_enabled'), 'false');
});

test('iOS has a scene manifest', () => {
  const { UISceneConfigurations } = release.ios.infoPlist.UIApplicationSceneManifest;
  assert.equal(UISceneConfigurations.UIWindowSceneSessionRoleApplication.length, 1);
});

/** What the installed packages' own manifests ask for. Those that Gradle downloads are not here to read. */
function permissionsOfPackages() {
  const { packages } = JSON.parse(readFileSync(projectPath('package-lock.json'), 'utf8'));
  return Object.keys(packages)
    .map((folder) => projectPath(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g)])
    .map(([, name]) => name);
}

test('Android, with its libraries, asks for the network, location and notifications, and nothing else', () => {
  const own = release.manifest['uses-permission'];
  const blocked = own.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  const merged = new Set([...own.map(nameOf), ...permissionsOfPackages()]);
  assert.deepEqual([...merged].filter((name) => !blocked.includes(name)).sort(), [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
  ]);
});

test('saved data stays out of cloud backups, and has room on Android', () => {
  assert.equal(release.application.$['android:allowBackup'], 'false');
  assert.equal(release.ios.infoPlist.RCTAsyncStorageExcludeFromBackup, true);
  const room = release.android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  assert.equal(room.value, '64');
});

test('a release has its map keys and its links, and allows no plain http', () => {
  const { infoPlist } = release.ios;
  assert.equal(infoPlist.GMSApiKey, 'ios-key');
  assert.equal(androidMapKey(release), 'android-key');
  assert.deepEqual(release.config.extra.hasGoogleMapsKey, { ios: true, android: true });

  const links = release.application.activity[0]['intent-filter'].flatMap((filter) => filter.data ?? []);
  assert.deepEqual(links, [
    { $: { 'android:scheme': 'creekword' } },
    {
      $: { 'android:scheme': 'https', 'android:host': 'api.creekword.test', 'android:pathPrefix': '/gauge/' },
    },
  ]);
  assert.deepEqual(release.ios.entitlements['com.apple.developer.associated-domains'], [
    'applinks:api.creekword.test',
  ]);
  assert.deepEqual(infoPlist.CFBundleURLTypes, [{ CFBundleURLSchemes: ['creekword', 'app.creekword'] }]);

  assert.ok(Object.values(infoPlist.NSAppTransportSecurity).every((exception) => exception === false));
  assert.equal(release.application.$['android:usesCleartextTraffic'], undefined);
});

test('every icon and splash picture exists', () => {
  const pictures = new Set(JSON.stringify(release.config).match(/assets\/[\w-]+\.png/g));
  assert.equal(pictures.size, 5);
  for (const picture of pictures) assert.ok(existsSync(projectPath(picture)), picture);
});

test('a release is refused without map keys and an https address, each by name', async () => {
  await assert.rejects(introspect({ ...UNSET, EAS_BUILD_PROFILE: 'production' }), {
    stderr: /GOOGLE_MAPS_IOS_KEY.*GOOGLE_MAPS_ANDROID_KEY.*EXPO_PUBLIC_API_URL/s,
  });
  await assert.rejects(introspect({ ...RELEASE, EXPO_PUBLIC_API_URL: 'http://api.creekword.test' }), {
    stderr: /EXPO_PUBLIC_API_URL must be the https address/,
  });
});

test('any other build needs no settings, and Android still gets the key entry that it crashes without', async () => {
  const development = await introspect(UNSET);
  assert.deepEqual(development.config.extra.hasGoogleMapsKey, { ios: false, android: false });
  assert.equal(development.ios.infoPlist.GMSApiKey, undefined);
  assert.equal(androidMapKey(development), 'unset');
  assert.equal(development.config.extra.hasGoogleServices, false);
});
