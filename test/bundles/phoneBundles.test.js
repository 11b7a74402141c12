// Compiles both phone bundles to Hermes bytecode, and reads from their source maps what went into them.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { exportBundles } from '../../dev/expo.js';
import { PROJECT_ROOT, projectPath } from '../../dev/paths.js';

const PLATFORMS = ['ios', 'android'];
const NOT_FOR_PHONES = /^\/(dev|test|bench|server)\//;
const HERMES_MAGIC = 'c61fbc03c103191f';
const NO_COMPILER =
  process.platform === 'linux' && process.arch !== 'x64' && "Hermes' compiler for Linux runs only on x64";

const COMPILERS = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
const HERMESC = createRequire(import.meta.url).resolve(
  `hermes-compiler/hermesc/${COMPILERS[process.platform]}`,
);

const { devDependencies } = JSON.parse(readFileSync(projectPath('package.json'), 'utf8'));
const folder = mkdtempSync(path.join(os.tmpdir(), 'creekword-bundles-'));

function filesOf(platform, extension) {
  const bundles = path.join(folder, '_expo/static/js', platform);
  return readdirSync(bundles)
    .filter((file) => file.endsWith(extension))
    .map((file) => path.join(bundles, file));
}

const sourcesOf = (platform) =>
  filesOf(platform, '.map').flatMap((map) => JSON.parse(readFileSync(map)).sources);

before(async () => {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const options = ['--source-maps', '--output-dir', folder, '--no-bytecode', '--no-minify'];
  await exportBundles(PROJECT_ROOT, [...platforms, ...options]);
});

after(() => rmSync(folder, { recursive: true, force: true }));

for (const platform of PLATFORMS) {
  test(`the ${platform} bundle compiles to Hermes bytecode`, { skip: NO_COMPILER }, () => {
    const bytecode = path.join(folder, `${platform}.hbc`);
    // The export's own call also optimizes, which takes ten times as long.
    execFileSync(HERMESC, ['-emit-binary', '-O0', '-w', '-out', bytecode, ...filesOf(platform, '.js')]);
    assert.equal(readFileSync(bytecode).toString('hex', 0, 8), HERMES_MAGIC);
  });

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
