import { displayName } from '../../rules/gauges/names/index.js';
import { DAY, QUARTER_HOUR } from '../../rules/time.js';
import { expect, test } from '../support/browser.js';
import { POTOMAC_ID } from '../support/potomac.js';
import { button } from '../support/screens.js';
import { choose, storedFavorites } from './detailSupport.js';

const inNewYork = (time, options) =>
  new Date(time).toLocaleString('en-US', { timeZone: 'America/New_York', ...options }).replace(/\s/g, ' ');
const clockOf = (time) => inNewYork(time, { timeStyle: 'short' });
const bubbleOf = ({ t, value }) =>
  `${value.toLocaleString('en-US')} cfs${inNewYork(t, { month: 'short', day: 'numeric' })}, ${clockOf(t)}`;

async function drag(page, from, by) {
  const touch = await page.context().newCDPSession(page);
  const at = (share) => [{ x: from.x + by.x * share, y: from.y + by.y * share }];
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (const share of [0.25, 0.5, 0.75, 1]) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(share) });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a link opens the feed’s latest reading and its 14 days, 15 minutes apart', async ({
  page,
  app,
  stack,
}) => {
  await app.open({ path: `/gauge/${POTOMAC_ID}` });
  const reading = page.getByTestId('reading');
  await expect(page.getByRole('heading', { name: 'Potomac River' })).toBeVisible();
  await expect(page.getByText(/USGS\s01646500/)).toBeVisible();
  await expect(reading).toContainText(/8,120 cfs4\.61 ftNormal1\.1× today’s median.*Steady/);
  const { fetchedAt } = await stack.app.domain.gauges.find(POTOMAC_ID);
  await expect(reading).toContainText(`${clockOf(stack.world.latest(POTOMAC_ID, 'flow', fetchedAt).t)} · `);

  const feed = stack.world.readings(POTOMAC_ID, 'flow', Date.now() - 15 * DAY, Date.now());
  const bubbles = feed.map(bubbleOf);
  const chart = page.getByRole('img', { name: /^Flow chart/ });
  const crosshair = page.getByTestId('crosshair');
  // The forecast takes part of the time axis when it comes.
  await expect(page.getByTestId('chart-key')).toContainText('Forecast');
  async function readingAt(x) {
    await reading.hover();
    await expect(crosshair).toBeHidden();
    await chart.hover({ position: { x, y: 80 } });
    const bubble = await crosshair.textContent();
    expect(bubbles).toContain(bubble);
    return feed[bubbles.indexOf(bubble)];
  }
  expect(Math.abs(Date.now() - 14 * DAY - (await readingAt(2)).t)).toBeLessThan(2 * QUARTER_HOUR);

  await choose(page, '2 days');
  await expect(chart).toHaveAccessibleName(/^Flow chart, 2 days\. Latest .* Highest .* Lowest /);
  const times = [];
  for (let x = 100; x < 105; x += 1) times.push((await readingAt(x)).t);
  // There are a few more readings than pixels, so some steps pass over one.
  const steps = times.slice(1).map((time, index) => time - times[index]);
  expect(steps).toContain(QUARTER_HOUR);
  expect(Math.max(...steps)).toBeLessThanOrEqual(2 * QUARTER_HOUR);

  await button(page, 'Gage height, 4.61 ft').click();
  const explanation = page.getByRole('dialog', { name: 'What the numbers mean' });
  await expect(explanation).toContainText(/is not depth.*cubic feet per second.*Normal does not mean safe/);
  await button(explanation, 'Close').click();

  await expect(page.getByText('Gauge data is provisional. Verify conditions at the water.')).toBeVisible();
  await button(page, 'Add to favorites').click();
  await expect(button(page, 'Remove from favorites')).toBeVisible();
  expect(await app.storage.read('user:favorites')).toMatchObject([{ siteId: POTOMAC_ID }]);
  await button(page, 'Add to logbook').click();
  await expect(page).toHaveURL(/\/entry\/new\?siteId=01646500$/);
});

test('a gauge’s chart is remembered, and another gauge’s still opens on 14 days', async ({
  page,
  app,
  stack,
}) => {
  await app.open({ path: `/gauge/${POTOMAC_ID}` });
  const chart = page.getByTestId('chart');
  await choose(page, 'Height');
  await choose(page, '30 days');
  const monthAgo = inNewYork(Date.now() - 30 * DAY, { month: 'short', day: 'numeric' });
  const dayAfter = inNewYork(Date.now() - 29 * DAY, { month: 'short', day: 'numeric' });
  await chart.hover({ position: { x: 2, y: 80 } });
  await expect(page.getByTestId('crosshair')).toContainText(new RegExp(`ft(${monthAgo}|${dayAfter}),`));

  await expect
    .poll(() => app.storage.read('user:charts'))
    .toEqual([{ siteId: POTOMAC_ID, param: 'height', span: 30 }]);
  await app.restart();
  await expect(chart).toHaveAccessibleName(/^Gage height chart, 30 days/);
  await app.restart(`/gauge/${stack.world.examples.dry.siteId}`);
  await expect(chart).toHaveAccessibleName(/^Flow chart, 14 days/);
});

test.describe('on a small phone in Denver', () => {
  test.use({ timezoneId: 'America/Denver', viewport: { width: 320, height: 640 } });

  test('times name the zone, a sideways drag moves the crosshair and an upward one scrolls', async ({
    page,
    app,
  }) => {
    await app.open({ path: `/gauge/${POTOMAC_ID}` });
    await expect(page.getByTestId('reading')).toContainText(/Updated .*[AP]M M[SD]T · /);
    await expect(page.getByTestId('upstream')).toBeVisible();
    const chart = page.getByTestId('chart');
    const crosshair = page.getByTestId('crosshair');
    const { y } = await chart.boundingBox();

    await page.touchscreen.tap(80, y + 60);
    const tapped = await crosshair.textContent();
    expect(tapped).toMatch(/ M[SD]T$/);
    await drag(page, { x: 80, y: y + 60 }, { x: 160, y: -30 });
    await expect(crosshair).not.toHaveText(tapped);
    expect((await chart.boundingBox()).y).toBe(y);

    await drag(page, { x: 160, y: y + 60 }, { x: 4, y: -160 });
    await expect(crosshair).toBeHidden();
    await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(y - 50);
  });
});

test('a gauge with no ordinary reading says why', async ({ page, app, stack }) => {
  const { stale, silent, iced, dry, heightOnly, risingFast } = stack.world.examples;
  const cases = [
    [stale, /today’s medianUpdated .* · \d h ago · stale/],
    [silent, /Old readingUpdated \w{3} \d+, .* · 3 days ago · stale/],
    [iced, /^[\d.]+ ftIce at the gauge/],
    [dry, /^0 cfs.*Usually dry/],
    [heightOnly, /^[\d.]+ ftHeight only/],
    [risingFast, /Rising fast/],
  ];
  await app.open({ path: '/favorites', stored: storedFavorites(cases.map(([site]) => site)) });
  for (const [site, words] of cases) {
    const { river, place } = displayName(site.name);
    await button(page, new RegExp(`^${river}, ${place}`)).click();
    await expect(page).toHaveURL(new RegExp(site.siteId));
    await expect(page.getByTestId('reading')).toContainText(words);
    const charted = [iced, heightOnly].includes(site) ? /^Gage height chart/ : /^Flow chart/;
    await expect(page.getByTestId('chart')).toHaveAccessibleName(charted);
    await button(page, 'Back').click();
  }
});

test('a favorite outlives its gauge, and any other missing gauge is not found', async ({ page, app }) => {
  const gone = { siteId: '09999999', name: 'LOST CR NR NOWHERE, CO', lat: 39, lon: -105 };
  await app.open({ path: `/gauge/${gone.siteId}`, stored: storedFavorites([gone]), offline: true });
  await expect(page.getByText('Gauge data unavailable, retry')).toBeVisible();
  await app.goOnline();
  await expect(page.getByText('This gauge no longer reports')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Lost Creek' })).toBeVisible();
  await button(page, 'Remove from favorites').click();
  await expect(page.getByText('Gauge not found')).toBeVisible();
  await button(page, 'Open the map').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
});
