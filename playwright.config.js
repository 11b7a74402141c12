import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './test/support/chromium.js';
import { PHONE_CONTEXT } from './test/support/phoneContext.js';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // These need no compiling, and there are hundreds.
  build: { external: ['**/{server,rules,dev,src,bench}/**'] },
  workers: 2,
  fullyParallel: true,
  // Generous, because other checks share the processor. A passing test never waits these out.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_CONTEXT,
    // Moving rivers keep a processor busy. The tests about them turn this off.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: chromiumLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
