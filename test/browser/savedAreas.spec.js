import { DAY } from '../../rules/time.js';
import { expect, test } from '../support/browser.js';
import { POTOMAC } from '../support/potomac.js';
import { sheet } from '../support/reportScreens.js';
import { button, COUNTRY, untilSaved } from '../support/screens.js';

const savedRow = (page) => page.getByTestId('saved').getByRole('button', { name: /^Around Potomac River/ });

test('an area says its size first, says what a stopped save lacks, and opens two days later with no signal', async ({
  app,
  page,
}) => {
  await app.open({ camera: { lat: POTOMAC.lat + 0.00123, lon: POTOMAC.lon, zoom: 11 } });
  await untilSaved(app, ...COUNTRY);
  await page.route('**/series?*', () => {});
  await button(page, 'Save this area').click();
  await expect(sheet(page)).toContainText(/Around Potomac River.*About [\d.]+ [kM]B.* of \d+ gauges/);
  await button(page, 'Save').click();
  await expect(page.getByRole('progressbar', { name: 'Saving' })).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await button(page, 'Stop').click();
  await expect(sheet(page)).toContainText(/Not fully saved.*Stopped\..*Missing .*\d+ charts.*river map/);

  await page.unroute('**/series?*');
  await app.restart('/settings');
  await expect(savedRow(page)).toContainText(/Missing .*\d+ charts/);
  await savedRow(page).click();
  await button(page, 'Save the rest').click();
  await expect(button(page, 'Refresh')).toBeVisible({ timeout: 60_000 });

  const [{ siteIds, box }] = await app.storage.read('user:areas');
  expect(box.join()).toMatch(/^(-?\d+(\.\d5?)?,?){4}$/);
  await app.goOffline();
  await page.clock.setSystemTime(Date.now() + 2 * DAY + 60_000);
  await app.restart(`/gauge/${siteIds.find((siteId) => siteId !== POTOMAC.siteId)}`);
  await expect(page.getByTestId('chart')).toBeVisible();

  await app.restart('/settings');
  await expect(savedRow(page)).toContainText(/Saved 2 days ago · [\d.]+ [kM]B/);
  await savedRow(page).click();
  await button(page, 'Refresh').click();
  await expect(sheet(page)).toContainText(/Saved 2 days ago.*no signal.*Not refreshed: /);
  await button(page, 'Remove').click();
  await expect(savedRow(page)).toHaveCount(0);
});

test('an area too large for the cache is refused with the reason', async ({ app, page }) => {
  await app.open({ camera: { ...POTOMAC, zoom: 7 } });
  await button(page, 'Save this area').click();
  await expect(sheet(page)).toContainText(/too large.*there is room for [\d.]+ MB\. Zoom in/);
  await expect(button(page, 'Save')).toBeDisabled();
});

test('Settings lists a saved spot with its age and size, and removes it', async ({ app, page }) => {
  const creek = {
    lat: 38.97123,
    lon: -77.15432,
    levelPath: null,
    name: null,
    drainageSqMi: null,
    into: null,
  };
  const spot = {
    id: '0b9f6c1e-52d4-4c0a-9d57-3f1a2b7c8e90',
    label: 'Upper ford',
    addedAt: '2027-01-01T00:00:00.000Z',
    creek,
  };
  await app.open({ path: '/settings', stored: { 'user:spots': [spot] }, offline: true });
  await expect(button(page, 'Upper ford')).toContainText('Nothing is saved');
  await button(page, 'Upper ford').click();
  await app.goOnline();
  await button(page, /Save the rest|Refresh/).click();
  await expect(sheet(page)).toContainText(/Saved just now · \d+ kB/);
  await button(page, 'Remove').click();
  await expect(button(page, 'Upper ford')).toHaveCount(0);
  expect(await app.storage.read('user:spots')).toEqual([]);
});
