import { fullName, riverName } from '../../rules/gauges/names/index.js';
import { HOUR } from '../../rules/time.js';
import { expect, test } from '../support/browser.js';
import { POTOMAC_ID, POTOMAC_POINT } from '../support/potomac.js';
import { button, COUNTRY, untilSaved } from '../support/screens.js';
import { storedFavorites } from './detailSupport.js';

const RETIRED = { siteId: '09999999', name: 'LOST CR NR RHYOLITE, NV', lat: 36.46, lon: -116.87 };

const rows = (page) => page.getByTestId('favorites').getByRole('button', { name: /, / });
const tab = (page, name) => page.getByRole('tab', { name });
const dayAhead = (page, days) => page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(days);

/** Gauges of different rivers with nothing to warn of, the Potomac's aside. */
async function quietGauges(stack, count) {
  const { gauges } = await (await fetch(`${stack.url}/gauges?bbox=-81,36,-74,42`)).json();
  const quiet = gauges.filter(
    ({ siteId, flowClass, trend }) =>
      siteId !== POTOMAC_ID && /^(low|normal|high)$/.test(flowClass) && /steady|falling/.test(trend),
  );
  return [...new Map(quiet.map((gauge) => [riverName(gauge.name), gauge])).values()].slice(0, count);
}

test('eight rivers with ranges take at most 35 taps, and seven rows fit the screen', async ({
  page,
  app,
  stack,
}) => {
  const gauges = await quietGauges(stack, 8);
  await app.open();
  let taps = 0;
  async function tap(control) {
    taps += 1;
    await control.click();
  }

  await tap(tab(page, 'Favorites'));
  await tap(button(page, 'Add a favorite'));
  for (const gauge of gauges) {
    if (gauge !== gauges[0]) await tap(button(page, 'Clear search'));
    await expect(page.getByRole('dialog').getByRole('searchbox')).toBeFocused();
    await page.keyboard.insertText(gauge.siteId);
    await tap(button(page, `Add ${fullName(gauge.name)} to favorites`));
  }
  await tap(button(page, 'Close'));
  await tap(button(page, 'Set my ranges'));
  for (const [index] of gauges.entries()) {
    await expect(page.getByText(`${index + 1} of 8`)).toBeVisible();
    await expect(page.getByLabel('Low (cfs)')).toBeFocused();
    await page.keyboard.insertText(`0.${index}`);
    await tap(page.getByLabel('High (cfs)'));
    await page.keyboard.insertText('900k');
    await tap(button(page, /^Save/));
  }
  expect(taps).toBeLessThanOrEqual(35);

  await expect(rows(page)).toHaveCount(8);
  await expect
    .poll(() => app.storage.read('user:ranges'))
    .toEqual(
      Object.fromEntries(
        gauges.map(({ siteId }, at) => [siteId, { param: 'flow', low: at / 10, high: 900_000 }]),
      ),
    );
  await expect(page.getByTestId('sparkline-range')).toHaveCount(8);
  await expect(rows(page).nth(6)).toBeInViewport({ ratio: 1 });
});

test('a day ahead puts rivers in range first, carries no river forward, and outlasts the signal', async ({
  page,
  app,
  stack,
}) => {
  const [creek] = await quietGauges(stack, 1);
  const flows = [8000, 5000, 5000, 5000, 5000, 5000, 5000, 5000];
  const points = flows.map((flow, at) => ({ t: Date.now() + (1 + at * 18) * HOUR, flow, height: 4 }));
  stack.feeds.setForecast(POTOMAC_ID, { points });
  stack.feeds.setForecast(creek.siteId, { points: [] });
  await stack.refreshFloods();
  const ranges = {
    [creek.siteId]: { param: 'flow', low: 0, high: null },
    [POTOMAC_ID]: { param: 'flow', low: 3000, high: 6000 },
  };
  await app.open({
    path: '/favorites',
    stored: { ...storedFavorites([stack.world.site(POTOMAC_ID), creek]), 'user:ranges': ranges },
  });

  await expect(rows(page)).toHaveText([/In range; no forecast/, /8,120 cfs.*Above range; back in/]);
  const paths = app.requests.map((request) => new URL(request.url()).pathname);
  expect(paths.find((path) => path.startsWith('/gauges'))).toBe('/gauges/summaries');

  await dayAhead(page, 2).click();
  await expect(rows(page)).toHaveText([/^Potomac River5,000 cfs.*In range/, /No forecast|If dry: /]);
  await expect(rows(page).last()).not.toHaveText(/In range/);

  await untilSaved(app, ...COUNTRY, 'favorites 0');
  await app.goOffline();
  await app.restart();
  await expect(page.getByText(/^Offline – showing data from/)).toBeVisible();
  await dayAhead(page, 2).click();
  await expect(rows(page).first()).toHaveText(/^Potomac River5,000 cfs.*In range/);
});

test('an empty tab suggests the larger rivers nearby, and keeps them in place while they are starred', async ({
  page,
  app,
}) => {
  await app.open({ path: '/favorites', location: POTOMAC_POINT });
  const stars = page.getByTestId('suggestions').getByRole('button', { name: /favorites$/ });
  await expect(stars.first()).toHaveAccessibleName(/^Add Potomac River/);
  await stars.nth(0).click();
  await stars.nth(2).click();
  await button(page, 'Done').click();
  await expect(rows(page)).toHaveCount(2);
});

test('favorites of version 1 can be reordered, nicknamed and removed with an undo, and outlive their gauge', async ({
  page,
  app,
  stack,
}) => {
  await app.open({
    path: '/favorites',
    location: 'denied',
    stored: storedFavorites([RETIRED, stack.world.site(POTOMAC_ID)]),
  });
  await expect(rows(page)).toHaveText([/^Lost Creek.*No longer reporting/, /^Potomac River.*8,120 cfs/]);

  await button(page, 'Edit favorites').click();
  await button(page, /^Move Potomac River.* up$/).click();
  await button(page, /^Edit Potomac River/).click();
  await page.getByLabel('Nickname').fill('  Home   <run> ');
  await page.getByLabel('Low (cfs)').fill('lots');
  await button(page, 'Save').click();
  await expect(page.getByText(/^Type a number/)).toBeVisible();
  await page.getByLabel('Low (cfs)').fill('');
  await button(page, 'Save').click();
  await button(page, 'Remove Home <run> from favorites').click();
  await button(page, /^Remove Lost Creek/).click();
  await expect(page.getByText('Removed Lost Creek')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByText('Removed Home <run>')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Done').click();

  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'm³/s' }).click();
  await expect(page.getByRole('radio', { name: 'm³/s' })).toBeChecked();
  await app.restart('/favorites');
  await expect(rows(page)).toHaveText([/^Home <run>.*230 m³\/s/, /^Lost Creek/]);
  await rows(page).last().click();
  await expect(page).toHaveURL(/gauge\/09999999$/);
});

test('unreadable favorites are neither shown as empty nor overwritten', async ({ page, app }) => {
  const damaged = '{"version":1,"value":[{"siteId":"016';
  await app.open({ path: `/gauge/${POTOMAC_ID}`, stored: { 'user:favorites': damaged } });
  await button(page, 'Add to favorites').click();
  await expect(page.getByText(/Couldn’t save/)).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Favorites').click();
  await expect(page.getByText('Your favorites can’t be read')).toBeVisible();
  expect((await app.storage.all())['user:favorites']).toBe(damaged);

  await button(page, 'Settings').click();
  await button(page, 'Start over').click();
  await button(page, 'Set aside').click();
  await button(page, 'Back').click();
  await expect(page.getByText('No favorites yet')).toBeVisible();
  expect(Object.values(await app.storage.all())).toContain(damaged);
});
