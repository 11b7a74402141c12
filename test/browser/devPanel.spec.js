import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/browser.js';
import { COUNTRY, untilSaved } from '../support/screens.js';

const DENIED = 'Turn on location to see nearby gauges';
const POTOMAC_REPORT = { siteId: '01646500', areaLat: 38.95, areaLon: -77.15, clarity: 'clear' };

test('a wide window shows the app at phone size, steered by the panel beside it', async ({
  page,
  app,
  ownStack,
}) => {
  const stack = await ownStack({ withPanel: true });
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.open({ stack, path: '/nearby' });
  const phone = page.frameLocator('iframe');
  expect(await page.locator('iframe').boundingBox()).toMatchObject({ width: 390, height: 844 });

  await page.getByLabel('At the open gauge').check();
  await expect(phone.getByRole('button', { name: /Potomac River.*, 0 ft/ })).toBeVisible();
  await page.getByLabel('Denied').check();
  await expect(phone.getByText(DENIED)).toBeVisible();

  await untilSaved(app, ...COUNTRY);
  await page.getByLabel('Offline').check();
  await page.reload();
  await expect(phone.getByText(/Offline – showing data from/)).toBeVisible();
  await page.getByLabel('Offline').uncheck();
  await expect(phone.getByText(/Offline – showing data from/)).toBeHidden();

  await phone.getByRole('tab', { name: 'Logbook' }).click();
  await expect(page).toHaveURL(/\/logbook$/);
});

test('a narrow window keeps the panel behind a handle, with switches for the server', async ({
  page,
  app,
  ownStack,
}) => {
  const stack = await ownStack({ withPanel: true });
  const statusOf = async (path, options) => (await fetch(stack.siteUrl + path, options)).status;
  const weather = () => statusOf('/weather?lat=38.95&lon=-77.15');
  const post = () =>
    statusOf('/reports', {
      method: 'POST',
      headers: { 'X-Author-Key': randomUUID() },
      body: JSON.stringify(POTOMAC_REPORT),
    });
  const switchOn = (label) =>
    Promise.all([
      page.waitForResponse((response) => response.request().method() === 'PATCH'),
      page.getByLabel(label).check(),
    ]);

  await app.open({ stack, path: '/nearby', location: 'denied' });
  const handle = page.getByRole('button', { name: 'Open the dev panel' });
  await page.getByRole('button', { name: /Settings/ }).click();
  await page.getByLabel('At the open gauge').check();
  await page.getByRole('button', { name: 'Done' }).click();
  const row = await page
    .getByRole('button', { name: /Potomac River/ })
    .first()
    .boundingBox();
  expect((await handle.boundingBox()).x).toBeGreaterThanOrEqual(row.x + row.width);

  await handle.click();
  expect(await weather()).toBe(200);
  await switchOn('Weather fails');
  expect(await weather()).toBe(502);

  await switchOn('In-memory server');
  expect(await post()).toBe(201);
  expect((await stack.pool.query('SELECT FROM reports')).rowCount).toBe(0);
  await switchOn('Refuses posts with 429');
  expect(await post()).toBe(429);
  await switchOn('Answers too slowly');
  await expect(statusOf('/reports?siteId=01646500', { signal: AbortSignal.timeout(300) })).rejects.toThrow();
});
