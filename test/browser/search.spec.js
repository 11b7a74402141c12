import { DAY } from '../../rules/time.js';
import { expect, test } from '../support/browser.js';
import { floodWorld } from '../support/replay.js';
import { button, COUNTRY, untilSaved } from '../support/screens.js';
import { needsShared } from '../support/shared.js';

const SKAGIT = ['Newhalem', 'Marblemount', 'Rockport', 'Concrete', 'Sedro Woolley', 'Mount Vernon'];
const IN_ORDER = SKAGIT.map((place) => new RegExp(place));

test.use({ timezoneId: 'America/Los_Angeles' });

test('a slip finds the river and says so, a star saves it, and Back keeps the query', async ({
  page,
  app,
  stack,
}) => {
  stack.feeds.setForecast('01646500', {
    points: [{ t: Date.now() + DAY, flow: 150_000, height: 13 }],
    floodStages: { action: 8, minor: 10, moderate: 12, major: 14 },
  });
  await stack.refreshFloods();
  await app.open({ location: 'denied' });
  await page.getByRole('searchbox').fill('potomic little falls');
  await expect(page.getByText('No exact match. The closest is on Potomac River.')).toBeVisible();
  await expect(page.getByText(/^That’s every match/)).toBeVisible();
  await expect(button(page, /^Potomac River, .*8,120 cfs/)).toContainText('Moderate flood forecast');
  await button(page, /^Add Potomac River .* to favorites$/).click();
  await expect.poll(() => app.storage.read('user:favorites')).toMatchObject([{ siteId: '01646500' }]);

  await button(page, /^Potomac River, .*8,120 cfs/).click();
  await expect(page).toHaveURL(/gauge\/01646500/);
  await button(page, 'Back').click();
  await expect(page.getByRole('searchbox')).toHaveValue('potomic little falls');
  await expect(button(page, /^Remove Potomac River .* from favorites$/)).toBeVisible();
});

test('the Skagit reads from source to mouth with its crest moving down it, with no signal too', async ({
  page,
  app,
  ownStack,
}) => {
  test.skip(Boolean(needsShared.skip), `${needsShared.skip}`);
  const siteFilter = ({ name }) => /SKAGIT|DESCHUTES/.test(name);
  const stack = await ownStack({ world: await floodWorld({ until: '2025-12-13T00:00Z', siteFilter }) });
  await app.open({ stack, location: 'denied' });
  await page.getByRole('searchbox').fill('lower deschutes');
  await expect(button(page, /^Whole river: Deschutes River, (OR|WA)$/)).toHaveCount(2);

  await page.getByRole('searchbox').fill('skaigt');
  await button(page, 'Whole river: Skagit River, WA').click();
  const rows = button(page.getByTestId('river-gauges'), /^Skagit River, /);

  async function expectTheCrest() {
    await expect(rows).toHaveText(IN_ORDER);
    await expect(rows.last()).toContainText(/flooding/i);
    await expect(page.getByTestId('lane')).toHaveText(IN_ORDER);
    await expect(page.getByTestId('lane-line')).toHaveCount(6);
    await expect(page.getByTestId('lane').nth(3)).toHaveText(/^ConcreteCrest .* 152,000 cfs$/);
    await expect(page.getByTestId('lane').last()).toHaveText(/^Mount VernonCrest .* 133,000 cfs$/);
    const crests = await page
      .getByTestId('crest')
      .evaluateAll((rings) => rings.map((ring) => ring.cx.baseVal.value));
    const [, marblemount, , concrete, , mountVernon] = crests;
    expect(concrete - marblemount).toBeGreaterThan(4);
    expect(mountVernon - concrete).toBeGreaterThan(25);
  }

  await expectTheCrest();
  await untilSaved(app, ...COUNTRY, '/12178000/series', '/12200500/series');
  await app.goOffline();
  await app.restart('/gauge/12194000');
  await button(page, /^Whole river/).click();
  await expectTheCrest();
  await expect(page.getByText(/^Offline/).filter({ visible: true })).toBeVisible();
});
