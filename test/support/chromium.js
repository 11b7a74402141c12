import { existsSync } from 'node:fs';
import path from 'node:path';
import { projectEnvironment } from '../../dev/environment.js';
import { SetupProblem } from '../../dev/setupProblem.js';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MAC_APPLICATIONS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** CHROMIUM_PATH, else the installed Chromium or Chrome. No browser is ever downloaded. */
export function findChromium({ CHROMIUM_PATH, PATH = '' } = projectEnvironment()) {
  if (CHROMIUM_PATH) {
    if (existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new SetupProblem(`CHROMIUM_PATH is ${CHROMIUM_PATH}, and there is no such file.`);
  }
  const folders = PATH.split(path.delimiter);
  const onPath = PROGRAM_NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const found = [...onPath, ...MAC_APPLICATIONS].find((file) => existsSync(file));
  if (found) return found;
  throw new SetupProblem(
    'The browser tests need Chromium or Chrome. Install one, or set CHROMIUM_PATH to yours:',
    '  Debian:   sudo apt-get install chromium',
    '  Homebrew: brew install --cask google-chrome',
  );
}

// Chromium heeds only the last such list, so this one repeats what matters from Playwright's.
const UNWANTED_FEATURES = [
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  // The address bar's pop-ups, which cost every new window a second of processor time.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

/** Playwright's launch options for a browser that reaches nothing but this computer. */
export const chromiumLaunchOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--disable-gpu',
    `--disable-features=${UNWANTED_FEATURES}`,
    '--no-proxy-server',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
});
