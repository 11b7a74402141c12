import { DAY } from '../../rules/time.js';
import { scriptedWorld } from '../server/gauges/gaugeStack.js';
import { expect, test } from '../support/browser.js';
import { entryWith } from '../support/entries.js';
import { floodWorld, MOUNT_VERNON } from '../support/replay.js';
import { needsShared } from '../support/shared.js';
import { choose, storedFavorites } from './detailSupport.js';

const POTOMAC = '01646500';

test('a favorite’s year, months and floods open offline', async ({ app, page, stack }) => {
  const range = { param: 'flow', low: 3000, high: 9000 };
  const saved = page.waitForResponse(
    (answer) => answer.url().endsWith('/history') && answer.status() === 200,
  );
  await fetch(`${stack.url}/gauges/${POTOMAC}/history`);
  await app.open({
    path: '/favorites',
    stored: { ...storedFavorites([stack.world.site(POTOMAC)]), 'user:ranges': { [POTOMAC]: range } },
  });
  await saved;
  await expect
    .poll(async () => Object.keys(await app.storage.all()).some((key) => key.includes('/history')))
    .toBe(true);
  await app.goOffline();
  await app.restart(`/gauge/${POTOMAC}`);

  await choose(page, 'Year');
  await expect(page.getByTestId('chart-caption')).toHaveText(
    /^Daily means.* half of years, and 8 in 10, \d{4} to \d{4}/,
  );
  await expect(page.getByTestId('chart-band')).toHaveCount(2);
  const months = page.getByRole('slider', { name: 'Month' });
  await months.click({ position: { x: ((await months.boundingBox()).width * 5.5) / 12, y: 60 } });
  await expect(page.getByTestId('when-it-runs')).toContainText(/In your range on \d+% of June days/);
  await expect(page.getByTestId('highest-floods')).toContainText(/\w{3} \d+, \d{4}[\d,]+ cfs · [\d.]+ ft/);
  await choose(page, 'All years');
  await expect(page.getByRole('img', { name: /daily mean flow, all years/ })).toBeVisible();
  await choose(page, 'Height');
  await expect(page.getByRole('img', { name: /Gage height chart, 30 days/ })).toBeVisible();
});

test('a warm, clearing creek in a dry spell has its notes, beside my last good visit', async ({
  app,
  page,
  ownStack,
}) => {
  const siteId = '02330000';
  const start = Date.now();
  const receding = (time) => 0.8 ** Math.max((time - start) / DAY, -9);
  const script = {
    lat: 33,
    lon: -84,
    flow: (time) => Math.round(500 + 600 * receding(time)),
    temperature: (time) => Math.round(190 + 25 * Math.sin((2 * Math.PI * time) / DAY)) / 10,
    turbidity: (time) => Math.round(4 * receding(time)),
  };
  const stack = await ownStack({
    world: { ...scriptedWorld({ [siteId]: script }), rainMm: () => 0, reaches: () => [], banks: () => [] },
  });
  stack.feeds.setForecast(siteId, { points: [], floodStages: null });
  await stack.refreshFloods();
  for (const part of ['series', 'outlook']) await fetch(`${stack.url}/gauges/${siteId}/${part}`);
  const visit = entryWith({
    siteId,
    rating: 5,
    cfs: 640,
    waterTempC: 12,
    turbidityFnu: 2,
    snapshotFinal: true,
  });
  await app.open({
    path: `/gauge/${siteId}`,
    stack,
    stored: { ...storedFavorites([stack.world.site(siteId)]), [`user:entry:${visit.id}`]: visit },
  });

  const notes = page.getByTestId('chart-notes');
  await expect(notes).toContainText(/With no rain or dam release: \d+ to [\d,]+ cfs by \w+day/);
  await expect(notes).toContainText('The water reached 71°F in the last day');
  await expect(notes).toContainText('Clearer than usual');
  await expect(page.getByTestId('chart-estimate')).toBeVisible();
  await expect(page.getByTestId('last-good-visit')).toContainText(
    /Flow640 cfs1,1\d\d cfs.*53\.6°F.*2\.0 FNU4\.0 FNU/,
  );
  await choose(page, 'Temp');
  await expect(page.getByTestId('chart-key')).toHaveText('Trout suffer from 68°F');
  await expect(page.getByTestId('chart-facts')).toContainText('62 to 71°F');

  await app.restart('/favorites');
  await page.getByRole('radio').nth(1).click();
  await expect(page.getByText(/If dry: \d+\sto\s[\d,]+\scfs/)).toBeVisible();
});

test('the Skagit’s crest is above the record in height, and not in flow', async ({ app, page, ownStack }) => {
  test.skip(Boolean(needsShared.skip), needsShared.skip);
  const world = await floodWorld({
    until: '2025-12-12T08:15Z',
    siteFilter: ({ siteId }) => siteId === MOUNT_VERNON,
  });
  await app.open({ path: `/gauge/${MOUNT_VERNON}`, stack: await ownStack({ world }) });
  const notes = page.getByTestId('chart-notes');
  await expect(notes).toContainText('Above the record of 37.37 ft in 1990');
  await expect(notes).toContainText('37.73 ft at');
  await expect(notes).not.toContainText(/record[^.]*cfs in/);
});
