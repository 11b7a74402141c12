import { fullName } from '../../rules/gauges/names/index.js';
import { NO_WORDS } from '../../rules/reports/words.js';
import { DAY, floorTo, HOUR, nearestInTime, toIso, utcDate } from '../../rules/time.js';
import { formatMeasure, US_UNITS } from '../../rules/units.js';
import { expect, test } from '../support/browser.js';
import { asStored, entryWith, POTOMAC, POTOMAC_FAVORITE } from '../support/entries.js';
import { button, COUNTRY, untilSaved } from '../support/screens.js';

const noteField = (page) => page.getByRole('textbox', { name: 'Note' });

const daysAgo = (days) => floorTo(Date.now() - days * DAY, DAY) + 16 * HOUR;

function setTime(page, time) {
  const local = new Date(time).toLocaleString('sv', { timeZone: 'America/New_York' });
  return page.getByLabel('Date and time').fill(local.replace(' ', 'T').slice(0, 16));
}

function flowAt({ world }, siteId, time) {
  const readings = world.readings(siteId, 'flow', time - 2 * HOUR, time + 2 * HOUR);
  return formatMeasure('flow', nearestInTime(readings, time, 2 * HOUR).value, US_UNITS);
}

test('an entry is added, edited and deleted, and the logbook is empty again', async ({ page, app }) => {
  await app.open({ path: '/logbook' });
  const entries = page.getByTestId('entry');
  await expect(page.getByText('No entries yet')).toBeVisible();

  await button(page, 'New entry').click();
  await noteField(page).fill('Knee deep');
  await page.getByRole('radio', { name: '4 stars' }).click();
  for (const name of ['Clear', 'Muddy', 'Debris']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Save').click();
  await expect(entries).toHaveAccessibleName(/M, 4 stars, muddy, debris, Knee deep$/);

  await entries.click();
  await noteField(page).fill('Waist deep');
  await button(page, 'Save').click();
  await expect(entries).toContainText('Waist deep');
  await app.restart('/logbook');
  await expect(entries).toHaveAccessibleName(/4 stars, muddy, debris, Waist deep$/);

  await entries.click();
  await button(page, 'Delete entry').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No entries yet')).toBeVisible();
  expect(Object.keys(await app.storage.all()).filter((key) => key.includes('entry'))).toEqual([]);
});

test('the form loses nothing to leaving, a long paste or a failed save, and saves once', async ({
  page,
  app,
}) => {
  await app.open({ path: '/logbook', offline: true });
  await button(page, 'New entry').click();
  await button(page, 'Back').click();
  await button(page, 'New entry').click();

  await noteField(page).focus();
  await page.keyboard.insertText('🐟'.repeat(1005));
  await expect(page.getByText('1,005 / 1,000')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('Not saved yet. Shorten your note by 5 characters.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(noteField(page)).toHaveValue('🐟'.repeat(1005));

  await noteField(page).fill('Short');
  await app.storage.failWrites(true);
  await button(page, 'Save').click();
  await expect(page.getByText('Couldn’t save.')).toBeVisible();
  await app.storage.failWrites(false);
  await button(page, 'Save').evaluate((save) => [save.click(), save.click()]);
  await expect(page.getByTestId('entry')).toHaveText([/Short$/]);

  await page.getByTestId('entry').click();
  await noteField(page).fill('Never mind');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(noteField(page)).toBeHidden();
  await expect(page.getByTestId('entry')).toHaveText([/Short$/]);
});

test('an entry that is open twice loses no edit, and does not come back once deleted', async ({
  page,
  app,
}) => {
  const visit = entryWith({ ...POTOMAC, note: 'First', cfs: 900, snapshotFinal: true });
  async function openTwice() {
    await page.getByTestId('entry').click();
    await button(page, 'Open this gauge').click();
    await page.getByTestId('visits').getByRole('button').click();
  }
  await app.open({ path: '/logbook', stored: asStored([visit]) });

  await openTwice();
  await noteField(page).fill('Second');
  await button(page, 'Save').click();
  await expect(page.getByTestId('visits')).toBeVisible();
  await button(page, 'Back').click();
  await expect(noteField(page)).toHaveValue('Second');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('entry')).toHaveAccessibleName(/4 stars, Second$/);

  await openTwice();
  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Add to logbook')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Go back').click();
  await expect(page.getByText('No entries yet')).toBeVisible();
});

test('a blank entry is refused, a half-written one outlives the app, and a saved one comes into view', async ({
  page,
  app,
}) => {
  const entries = Array.from({ length: 60 }, (_, days) =>
    entryWith({ at: toIso(daysAgo(days + 1)), note: `Trip ${days}` }),
  );
  await app.open({ path: '/logbook', stored: asStored(entries), offline: true });
  await button(page, 'New entry').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Add a gauge, a rating or a note first.')).toBeVisible();

  await setTime(page, daysAgo(45) + HOUR);
  await noteField(page).fill('Two steelhead, and then');
  await expect.poll(async () => JSON.stringify(await app.storage.read('user:drafts'))).toContain('and then');
  await app.restart('/logbook');
  await button(page, 'Finish your unsaved entry').click();
  await expect(noteField(page)).toHaveValue('Two steelhead, and then');
  await button(page, 'Save').click();
  await expect(page.getByTestId('entry').filter({ hasText: 'Two steelhead' })).toBeInViewport({ ratio: 1 });
  expect(await app.storage.read('user:drafts')).toEqual({});
});

test.describe('on a phone in Seattle', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a time at a Maryland gauge is typed and shown in Eastern time', async ({ page, app, stack }) => {
    await app.open({ path: `/entry/new?siteId=${POTOMAC.siteId}` });
    await expect(page.getByText(/^At the gauge \(E[SD]T\)$/)).toBeVisible();
    await setTime(page, daysAgo(5));
    await expect(page.getByTestId('snapshot')).toContainText(flowAt(stack, POTOMAC.siteId, daysAgo(5)));
    await button(page, 'Save').click();
    await expect(page.getByTestId('entry')).toContainText(/11:00 AM EST|12:00 PM EDT/);
  });
});

test('the snapshot follows the entry’s time and gauge', async ({ page, app, stack }) => {
  const other = stack.world.examples.high;
  const [saturday, spring] = [daysAgo(5), floorTo(daysAgo(250), 7 * DAY) + 2 * DAY + 16 * HOUR];
  const snapshot = page.getByTestId('snapshot');
  await app.open({
    path: `/gauge/${POTOMAC.siteId}`,
    location: other,
    stored: { 'user:favorites': [POTOMAC_FAVORITE] },
  });
  await button(page, 'Add to logbook').click();
  await expect(snapshot).toHaveText(/8,120 cfs.*4\.61 ft/);

  for (const time of [saturday, spring]) {
    await setTime(page, time);
    await expect(snapshot).toContainText(flowAt(stack, POTOMAC.siteId, time));
  }
  const datesSent = app.requests.flatMap((request) => request.url().match(/\d{4}-\d\d-\d\d.*/) ?? []);
  expect(datesSent).toEqual([utcDate(spring + 4 * DAY)]);

  await page.getByRole('button', { name: 'Change gauge' }).click();
  const offered = page.getByRole('dialog').getByRole('group').getByRole('button');
  await expect(offered.nth(0)).toHaveAccessibleName(fullName(POTOMAC.gaugeName));
  await expect(offered.nth(1)).toHaveAccessibleName(fullName(other.name));
  await page.getByRole('searchbox').fill(other.siteId);
  await expect(offered).toHaveCount(1);

  const held = new Promise((resolve) => page.route(`**/${other.siteId}/series*`, resolve, { times: 1 }));
  await button(page, fullName(other.name)).click();
  await expect(snapshot).toHaveText('Looking up the flow at that time…');
  await button(page, 'Save').click();
  await expect(page.getByTestId('snapshot')).toBeHidden();
  await (await held).continue();
  await app.restart('/logbook');
  await expect(page.getByTestId('entry')).toContainText(flowAt(stack, other.siteId, spring));
});

test('a favorite that is off for the season can be logged, and a source that keeps no old readings says so', async ({
  page,
  app,
  stack,
}) => {
  const seasonal = { ...POTOMAC_FAVORITE, siteId: '01999990', name: 'SNOW CREEK NEAR ALPINE, MD' };
  await app.open({ path: '/favorites', stored: { 'user:favorites': [seasonal] } });
  await page.getByRole('button', { name: /^Snow Creek/ }).click();
  await button(page, 'Add to logbook').click();
  await button(page, 'Remove gauge').click();
  await button(page, 'Choose a gauge').click();
  await page.getByRole('searchbox').fill('snow creek');
  await button(page, fullName(seasonal.name)).click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('visits')).toContainText('No reading');

  await app.restart(`/entry/new?siteId=${stack.world.noaaOnlySites[0].siteId}`);
  await setTime(page, daysAgo(90));
  await expect(page.getByTestId('snapshot')).toHaveText(
    'This gauge’s source keeps readings for only 30 days.',
  );
});

test('offline, a saved chart gives the snapshot, and any other is filled in later', async ({
  page,
  app,
  stack,
}) => {
  await app.open({ path: `/gauge/${POTOMAC.siteId}` });
  await untilSaved(app, ...COUNTRY, '/series');
  await app.goOffline();
  await app.restart(`/entry/new?siteId=${POTOMAC.siteId}`);

  await setTime(page, daysAgo(5));
  await expect(page.getByTestId('snapshot')).toContainText(flowAt(stack, POTOMAC.siteId, daysAgo(5)));
  await setTime(page, daysAgo(40));
  await expect(page.getByTestId('snapshot')).toHaveText(/^You’re offline\..*later\.$/);
  await button(page, 'Save').click();
  await expect(page.getByTestId('entry')).toContainText('Potomac River');
  await expect(page.getByTestId('entry')).toContainText('Flow to come');

  await app.goOnline();
  await expect(page.getByTestId('entry')).toContainText(flowAt(stack, POTOMAC.siteId, daysAgo(40)));
});

test('a long logbook shows its newest entries, a posted report, and that one is damaged', async ({
  page,
  app,
}) => {
  const entries = Array.from({ length: 2000 }, (_, days) =>
    entryWith({ at: toIso(daysAgo(days + 2)), note: `Trip ${days}` }),
  );
  const report = entryWith({
    ...POTOMAC,
    at: toIso(daysAgo(1)),
    kind: 'report',
    sharing: 'shared',
    reportId: '6f1c3a52-8e7b-4d19-b0a4-92c5d7e8f301',
    cfs: 353,
    snapshotFinal: true,
    words: { ...NO_WORDS, level: 'rising' },
    weather: { tempC: 11, condition: 'fog', windKph: 4, precipMm: 0 },
  });
  const stored = { ...asStored([...entries, report]), 'user:entry:cut': '{"version":1,"val' };
  await app.open({ path: '/logbook', stored, units: { flowUnit: 'cms', heightUnit: 'm' } });
  const cards = page.getByTestId('entry');
  await expect(page.getByText('1 entry can’t be read.')).toBeVisible();
  await expect(cards.nth(0)).toHaveText(/^Potomac River10 m³\/s.*shared reportRising$/);
  await expect(cards.nth(1)).toHaveText(/Trip 0$/);
  expect(await cards.count()).toBeLessThan(40);

  await cards.first().click();
  await expect(page.getByText('11°C, fog, wind 4 km/h')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open-Meteo' })).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await button(page, 'Delete entry').click();
  await expect(page.getByText('another install, so it may stay public until')).toBeVisible();
  expect(await cards.count()).toBeLessThan(40);
  await button(page, 'Delete').click();
  await expect(cards.first()).toHaveText(/Trip 0$/);
  const deletions = () => app.requests.filter((request) => request.method() === 'DELETE');
  await expect.poll(() => deletions()[0]?.url() ?? '').toContain(report.reportId);

  await button(page, 'Settings').click();
  await button(page, 'Start over').click();
  await button(page, 'Set aside').click();
  await button(page, 'Back').click();
  await expect(page.getByText('can’t be read')).toHaveCount(0);
  await expect(cards.first()).toHaveText(/Trip 0$/);
});
