import { GAUGE_REACH_M } from '../../rules/rivers/proximity.js';
import { tilesAround } from '../../rules/rivers/wantedTiles.js';
import { expect, test } from '../support/browser.js';
import { POTOMAC } from '../support/potomac.js';
import { untilSaved } from '../support/screens.js';

test('opening a gauge saves the rivers around it, and starring it saves 10 miles', async ({ app, page }) => {
  await app.open({ path: `/gauge/${POTOMAC.siteId}` });
  await untilSaved(app, ...tilesAround(POTOMAC));
  await page.getByRole('button', { name: 'Add to favorites' }).click();
  await untilSaved(app, ...tilesAround(POTOMAC, GAUGE_REACH_M));
});

test('failing tiles leave the map working, with no offline banner, and load later', async ({ app, page }) => {
  await page.route('**/flowlines/**', (route) => route.abort());
  const failure = page.waitForEvent('requestfailed', (request) => request.url().includes('/flowlines/'));
  await app.open({ camera: { ...POTOMAC, zoom: 11 } });
  await failure;
  await expect(page.getByText('8,120').first()).toBeVisible();
  expect(await page.getByText(/^Offline/).count()).toBe(0);

  await page.unroute('**/flowlines/**');
  await app.toBackground();
  await app.toForeground();
  await untilSaved(app, ...tilesAround(POTOMAC));
});
