import { AxeBuilder } from '@axe-core/playwright';
import { HOUR } from '../../rules/time.js';
import { createInstall, draftAt } from '../server/reports/install.js';
import { expect, test } from '../support/browser.js';
import { POTOMAC } from '../support/potomac.js';
import { BESIDE_THE_GAUGE, chip, sheet } from '../support/reportScreens.js';
import { button } from '../support/screens.js';

const SERIOUS = ['serious', 'critical'];

/** Runs in the page. Text that is still fading in has too little contrast. */
async function settle() {
  await new Promise(requestAnimationFrame);
  const ending = document.getAnimations().filter(({ effect }) => effect.getTiming().iterations !== Infinity);
  await Promise.allSettled(ending.map(({ finished }) => finished));
}

/** Runs in the page. Only colors differ in the dark, and an open sheet hides all else. */
function runAxe(isDark) {
  const scope = document.querySelector('[role=dialog]') ?? document;
  const options = { resultTypes: ['violations'], ...(isDark && { runOnly: ['color-contrast'] }) };
  return window.axe.run(scope, options).then(({ violations }) => violations);
}

async function faultsIn(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(settle);
  // The builder loads all of axe for every run, so it is used only to put axe in the page.
  if (await page.evaluate(() => !window.axe)) {
    await new AxeBuilder({ page }).setLegacyMode().withRules('document-title').analyze();
  }
  const violations = await page.evaluate(runAxe, colorScheme === 'dark');
  return violations
    .filter(({ impact }) => SERIOUS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme}, ${id}: ${html}`));
}

test('axe finds nothing serious on any screen or sheet, light or dark', async ({ page, app, stack }) => {
  test.slow();
  const tap = (name) => button(page, name).filter({ visible: true }).first().click();
  const openTab = (name) => page.getByRole('tab', { name }).click();

  async function check(text) {
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    const faults = [...(await faultsIn(page, 'dark')), ...(await faultsIn(page, 'light'))];
    expect.soft(faults, `Where it says ${text}`).toEqual([]);
  }

  async function checkSheet(opener, text, closer = 'Close') {
    await tap(opener);
    await sheet(page).getByText(text).first().waitFor();
    await check(text);
    await tap(closer);
  }

  await createInstall(stack.url).post(draftAt(POTOMAC));
  stack.feeds.setAlerts(POTOMAC, [{ event: 'Flood Warning', ends: Date.now() + HOUR }]);
  await stack.refreshFloods();
  await app.open({ fresh: true, location: BESIDE_THE_GAUGE });
  await tap('Next');
  await tap('Next');
  await check('Look before you step in');
  await tap('Continue');

  await page.getByTestId('report-badge').waitFor({ state: 'attached' });
  await check('Very high');
  await checkSheet(/^Legend/, 'What the colors mean');
  await checkSheet('List the gauges in view', /gauges in view/);
  await page.getByRole('searchbox').fill(POTOMAC.siteId);
  await check('Potomac River');

  await tap(/^Potomac River/);
  await tap('Add to favorites');
  await check('What’s coming');
  await checkSheet(/^Flood Warning/, 'Flood alerts');
  await checkSheet('Set my range', 'My range');
  await checkSheet('Flag this report', 'Flag this report?');
  await tap('Post report');
  await chip(page, 'Muddy').click();
  await check('You’re at the Potomac River');
  await tap('Keep private');

  await tap('Add to logbook');
  await check('Flow at that time');
  await checkSheet(/^Change gauge/, 'Choose a gauge');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await checkSheet('Back', 'Discard this entry?', 'Keep editing');
  await tap('Save');
  await expect(page).toHaveURL(/gauge/);
  await tap('Back');

  await openTab('Nearby');
  await check(/ mi · /);
  await openTab('Favorites');
  await check(/Flood Warning/);
  await checkSheet('Set my range', 'Nickname');
  await tap('Edit favorites');
  await check(/^Tap a river/);
  await openTab('Week');
  await check(/ · \d+\s[AP]M/);
  await openTab('Logbook');
  await check('private report');
  await tap('Settings');
  await check('Clear cache');

  await app.restart('/area?lat=38.95&lon=-77.15');
  await check(/^Clear$/);
  await app.restart('/creek');
  await check(/^Gauge upstream/);
  await tap('Save this spot');
  await check(/^It goes in Favorites/);
  await app.restart(`/river/${POTOMAC.siteId}`);
  await check(/^Each gauge has its own scale/);
  await app.restart('/nowhere');
  await check('That link leads nowhere');
});
