import { readFile } from 'node:fs/promises';
import { DAY, HOUR } from '../../rules/time.js';
import { expect, test } from '../support/browser.js';
import { POTOMAC, POTOMAC_ID } from '../support/potomac.js';
import { button } from '../support/screens.js';

const DETAIL = `/gauge/${POTOMAC_ID}`;
const FLOODS_ON = { name: POTOMAC.name, inRange: false, above: null, floods: true, on: true };

/** A clock that runs from the last noon at the Potomac, because a range would wait out the night. */
function fromNoon() {
  const sinceNoon = (Date.now() - 17 * HOUR) % DAY;
  return () => Date.now() - sinceNoon;
}

const held = async (stack) => (await stack.pool.query('SELECT gauges, units FROM subscriptions')).rows;
const sent = (app) => app.requests.filter((request) => request.url().includes('/subscriptions'));
const toggle = (page, name) => page.getByRole('switch', { name });

test('a river that comes into my range sends one push, which opens its gauge', async ({
  page,
  app,
  ownStack,
}) => {
  const stack = await ownStack({ withPanel: true, now: fromNoon() });
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.open({ stack, path: DETAIL });
  const phone = page.frameLocator('iframe');
  const pushes = page.getByRole('log').getByRole('button', { name: /Potomac River/ });

  await button(phone, 'Notify me').click();
  await button(phone.getByRole('dialog'), 'Set my range').click();
  await phone.getByLabel('Low (cfs)').fill('9,000');
  await phone.getByLabel('High (cfs)').fill('14k');
  await button(phone, 'Save').click();
  await button(phone, 'Continue').click();
  await expect(button(phone, 'Notifications on')).toBeVisible();

  for (const flow of ['10,150', '12,688']) {
    await button(page, 'Move up').click();
    await expect(page.getByText(`It now reads ${flow} cfs.`)).toBeVisible();
  }
  await expect(pushes).toContainText(/Potomac River is in your range: 10,150 cfs and rising at \d+:\d\d PM$/);
  await app.restart('/');
  // The app has not heard of this reading, and its saved copy is still fresh.
  stack.feeds.addReading(POTOMAC_ID, { flow: 13_000 });
  await stack.app.schedule.runNow('usgsLatest');
  await expect(phone.getByRole('tab', { name: 'Map' })).toBeVisible();
  await pushes.click();
  await expect(phone.getByText('13,000').first()).toBeVisible();
  await expect(page).toHaveURL(stack.siteUrl + DETAIL);
  expect(stack.feeds.push.delivered).toHaveLength(1);

  await button(page, 'Issue a warning').click();
  await expect(pushes).toContainText(/Flash Flood Warning until .* near Potomac River/);
  await pushes.click();
  await expect(phone.getByRole('button', { name: /Flash Flood Warning/ }).first()).toBeVisible();
});

test('nothing about notifications leaves the phone before the bell, or stays on the server after', async ({
  page,
  app,
  stack,
}) => {
  await app.open({
    path: DETAIL,
    stored: { 'user:ranges': { [POTOMAC_ID]: { param: 'flow', low: 6001, high: 9002 } } },
  });
  await button(page, 'Add to favorites').click();
  await app.restart('/settings');
  await expect(page.getByText('Tap the bell on a gauge to add one.')).toBeVisible();
  await app.restart(DETAIL);
  await button(page, 'Notify me').click();
  await expect(page.getByText('It’s in your range now.')).toBeVisible();
  await expect(
    page.getByText(/our server holds these choices.* Expo, then by Apple or Google/),
  ).toBeVisible();
  await toggle(page, 'When it rises past a level').click();
  await button(page, 'Continue').click();
  await expect(page.getByText('Type a level.')).toBeVisible();
  await page.getByLabel('Level (cfs)').fill('20k');
  // Writes go first in the sync queue, so one would have been sent by the time of its first read.
  await expect.poll(() => app.requests.some((request) => request.headers()['x-background'])).toBe(true);

  const traffic = app.requests.map((request) => [request.method(), request.url(), request.headers()]);
  expect(JSON.stringify(traffic)).not.toMatch(/subscriptions|push|"(PUT|POST|DELETE)"|\b(6001|9002)\b/i);
  expect(await app.switches()).toEqual(expect.not.objectContaining({ pushPermission: 'granted' }));
  expect([(await app.switches()).pushToken ?? null, await held(stack)]).toEqual([null, []]);

  await button(page, 'Continue').click();
  await button(page, 'Notifications on').click();
  const range = { param: 'flow', low: 6001, high: 9002 };
  const above = { param: 'flow', value: 20_000 };
  expect(await held(stack)).toMatchObject([{ gauges: [{ siteId: POTOMAC_ID, range, above, floods: true }] }]);
  const [put] = sent(app);
  expect(Object.keys(put.postDataJSON())).toEqual(['token', 'timeZone', 'units', 'gauges']);
  expect(JSON.stringify(put.headers())).not.toContain(await app.storage.read('user:authorKey'));

  await button(page, 'Turn off').click();
  await expect(page.getByText('Turned off, and erased from the server')).toBeVisible();
  expect([(await app.switches()).pushToken, await held(stack)]).toEqual([null, []]);
  expect(sent(app).map((request) => request.method())).toEqual(['PUT', 'DELETE']);
});

test('a refused permission and a missing signal each say that it is not active', async ({
  page,
  app,
  stack,
}) => {
  await app.open({ path: DETAIL });
  await app.switches({ pushPermission: 'denied' });
  await button(page, 'Notify me').click();
  await page.getByRole('button', { name: /^(Continue|Turn on)$/ }).click();
  await expect(page.getByText(/turned off for Creekword in this phone’s Settings/)).toBeVisible();
  await button(page, 'Open Settings').click();
  expect([await app.openedSettings(), sent(app)]).toEqual([true, []]);

  await app.switches({ pushPermission: 'granted' });
  await app.goOffline();
  await button(page, 'Turn on').click();
  await expect(button(page, 'Notifications not active')).toBeVisible();
  await app.restart('/settings');
  await expect(page.getByText(/^Not active yet/)).toBeVisible();
  await app.goOnline();
  await expect(page.getByText(/Not active/)).toHaveCount(0);
  expect(await held(stack)).toMatchObject([{ gauges: [{ floods: true }], units: { heightUnit: 'ft' } }]);

  await page.getByRole('radio', { name: 'm', exact: true }).click();
  await expect.poll(() => held(stack)).toMatchObject([{ units: { heightUnit: 'm' } }]);

  await app.goOffline();
  await toggle(page, 'Send notifications').click();
  await expect(page.getByText(/can still arrive/)).toBeVisible();
  await app.goOnline();
  await expect(page.getByText(/can still arrive/)).toBeHidden();
  expect(await held(stack)).toEqual([]);
});

test('a restore brings notifications back switched off', async ({ page, app, stack }) => {
  await app.open({ path: '/settings', stored: { 'user:notifications': { [POTOMAC_ID]: FLOODS_ON } } });
  await expect.poll(() => held(stack)).toHaveLength(1);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Back up').click()]);
  const buffer = await readFile(await download.path());
  expect(String(buffer)).not.toContain((await app.storage.read('user:subscription')).key);

  await page
    .getByTestId('notifications')
    .getByRole('button', { name: /^Potomac River/ })
    .click();
  await button(page, 'Turn off').click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Restore').click()]);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  await button(page, 'OK').click();
  await expect(page.getByText('Off · Floods')).toBeVisible();
  expect(await held(stack)).toEqual([]);

  await toggle(page, 'Send notifications').click();
  await expect.poll(() => held(stack)).toHaveLength(1);
});
