import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps Expo's command line off the internet. Without the last, it downloads React Native DevTools. */
export const EXPO_OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

// With Node's default, a tenth of an export goes on collecting garbage.
const ROOM_FOR_BABEL = '--max-semi-space-size=128';

/** Runs `expo export` in an Expo root: the project's for phones, dev/ for the browser. */
export const exportBundles = (root, args) =>
  promisify(execFile)(process.execPath, [ROOM_FOR_BABEL, EXPO_CLI, 'export', ...args], {
    cwd: root,
    env: { ...process.env, ...EXPO_OFFLINE },
  });
