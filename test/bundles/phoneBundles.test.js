// Exports both phone bundles, and reads from their source maps what went into them.
import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { exportBundles } from '../../dev/expo.js';
import { PROJECT_ROOT, projectPath } from '../../dev/paths.js';

const PLATFORMS = ['ios', 'android'];
const NOT_FOR_PHONES = /^\/(dev|test|bench|server)\//;

const { devDependencies } = JSON.parse(readFileSync(projectPath('package.json'), 'utf8'));
const folder = mkdtempSync(path.join(os.tmpdir(), 'creekword-bundles-'));

function sourcesOf(platform) {
  const bundles = path.join(folder, '_expo/static/js', platform);
  return readdirSync(bundles)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(path.join(bundles, file), 'utf8')).sources);
}

before(async () => {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Hermes' compiler does not run on Arm Linux, and minifying changes nothing that is checked here.
  const options = ['--source-maps', '--no-bytecode', '--no-minify', '--output-dir', folder];
  await exportBundles(PROJECT_ROOT, [...platforms, ...options]);
});

after(() => rmSync(folder, { recursive: true, force: true }));

for (const platform of PLATFORMS) {
  test(`the ${platform} bundle holds every screen and the phone's own map`, () => {
    const sources = sourcesOf(platform);
    const screens = readdirSync(projectPath('src/app'), { recursive: true }).filter((file) =>
      file.endsWith('.js'),
    );
    assert.deepEqual(
      screens.filter((screen) => !sources.includes(`/src/app/${screen}`)),
      [],
    );
    assert.ok(sources.some((source) => source.startsWith('/node_modules/react-native-maps/')));
  });

  test(`the ${platform} bundle holds no stand-in, server code or development package`, () => {
    const isDevPackage = (source) =>
      Object.keys(devDependencies).some((name) => source.startsWith(`/node_modules/${name}/`));
    assert.deepEqual(
      sourcesOf(platform).filter((source) => NOT_FOR_PHONES.test(source) || isDevPackage(source)),
      [],
    );
  });
}
