// Renders the app's icons and splash pictures into assets/: node dev/icons/render.js
import { chromium } from '@playwright/test';
import { chromiumLaunchOptions } from '../../test/support/chromium.js';
import { projectPath } from '../paths.js';
import { ARTWORK } from './artwork.js';

const browser = await chromium.launch(chromiumLaunchOptions());
const page = await browser.newPage();
for (const [name, { size, drawing }] of Object.entries(ARTWORK)) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<svg viewBox="0 0 1024 1024" style="position: fixed; inset: 0">${drawing}</svg>`);
  await page.screenshot({ path: projectPath('assets', `${name}.png`), omitBackground: true });
}
await browser.close();
