import { readFile } from 'node:fs/promises';
import { creekAt, creekParams, tilesForCreek } from '../../rules/creeks/creek.js';
import { gaugesFor } from '../../rules/creeks/gaugesFor.js';
import { creekTitle } from '../../rules/creeks/words.js';
import { gaugeListSchema } from '../../rules/gauges/schemas.js';
import { areaOf, boxAround, distanceMeters } from '../../rules/geo.js';
import { isFineTile } from '../../rules/rivers/tiles.js';
import { tileSchema } from '../../rules/rivers/wire.js';
import { DAY, HOUR } from '../../rules/time.js';
import { expect, test } from '../support/browser.js';
import { drawnMap } from '../support/drawnMap.js';
import { BESIDE_THE_GAUGE, post, reportCards, storedReports } from '../support/reportScreens.js';
import { button, COUNTRY, fillTiles, untilSaved } from '../support/screens.js';

const LABELS = ['First ford', 'Camp <crossing> & spring', 'Último vado'];
const A_PAST_TIME = String.raw`(Sun|Mon|Tue|Wed|Thu|Fri|Sat) \d+(:\d\d)?\s[AP]M`;

const sheetOf = (page, name) => page.getByRole('dialog', { name, exact: true });
const pathOf = (request) => request.url().replace(/^http:\/\/[^/]+/, '');

/** A place in the middle of each creek near `site` that has no gauge but has similar ones, the largest first. */
async function fordsNear(site, stack) {
  const read = async (path, schema) => schema.parse(await (await fetch(stack.url + path)).json());
  const { gauges } = await read(`/gauges?bbox=${boxAround(site, 100_000)}`, gaugeListSchema);
  const tiles = await Promise.all(tilesForCreek(site).map((key) => read(`/flowlines/${key}`, tileSchema)));
  const lines = tiles.filter(({ key }) => isFineTile(key)).flatMap((tile) => tile.lines);
  const fords = lines
    .filter(({ coords }) => coords.length >= 12)
    .map((line) => {
      const [lon, lat] = line.coords.slice(2 * Math.floor(line.coords.length / 4));
      return creekAt({ lat, lon }, line);
    })
    .filter((ford) => gauges.every((gauge) => distanceMeters(ford, gauge) > 500))
    .filter((ford) => {
      const { neighbors, similar } = gaugesFor(ford, gauges, tiles);
      return neighbors.length === 0 && similar.length > 1;
    });
  return [...new Map(fords.map((ford) => [ford.levelPath, ford])).values()].sort(
    (a, b) => b.drainageSqMi - a.drainageSqMi,
  );
}

async function tapOnMap({ app, page, stack }, ford) {
  const camera = { lat: ford.lat, lon: ford.lon, zoom: 14 };
  await app.open({ stack, camera, location: 'denied' });
  await expect(async () => {
    await drawnMap(page, 'live-map', camera).tap(ford);
    await expect(sheetOf(page, creekTitle(ford))).toBeVisible({ timeout: 3000 });
  }).toPass();
}

test('three saved fords are read and reported from two days later with no signal, and no request gives one away', async ({
  app,
  page,
  ownStack,
}) => {
  const stack = await ownStack();
  const fords = (await fordsNear(BESIDE_THE_GAUGE, stack)).slice(0, 3);
  expect(fords).toHaveLength(3);
  await fillTiles(stack, fords.flatMap(tilesForCreek));
  stack.feeds.setAlerts(fords[0], [{ event: 'Flash Flood Warning', ends: Date.now() + 3 * HOUR }]);
  await stack.refreshFloods();

  const sentences = [];
  for (const [at, ford] of fords.entries()) {
    await tapOnMap({ app, page, stack }, ford);
    await expect(sheetOf(page, creekTitle(ford))).toContainText(
      /No gauge · drains [\d.]+\ssq\smi.*similar creeks (is|are) /,
    );
    sentences.push((await page.getByTestId('judgment').textContent()).split('.')[0]);
    await button(page, 'Save this spot').click();
    await expect(sheetOf(page, 'Save this spot')).toContainText('a backup that you make will hold it');
    await page.getByRole('textbox', { name: 'Name' }).fill(` ${LABELS[at]} `);
    await button(page, 'Save').click();
    await expect(button(sheetOf(page, LABELS[at]), 'Edit spot')).toBeVisible();
  }

  await test.step('the sync queue alone brings back all that they need', async () => {
    await app.restart('/settings');
    await button(page, 'Clear cache').click();
    await button(page.getByRole('dialog'), /^Clear/).click();
    await expect(page.getByText(/^Cache cleared/)).toBeVisible();
    const paths = fords.flatMap((ford) => {
      const { lat, lon } = areaOf(ford);
      return [
        `/outlook?lat=${lat}&lon=${lon}`,
        `/reports?bbox=${[lon, lat, lon, lat]}`,
        ...tilesForCreek(ford),
      ];
    });
    await untilSaved(app, ...COUNTRY, ...paths);
  });

  await app.goOffline();
  await page.clock.setSystemTime(Date.now() + 2 * DAY);
  await app.restart('/favorites');
  const rows = page.getByTestId('spot');
  await expect(rows).toContainText(LABELS);
  await expect(rows.first()).toContainText(new RegExp(`Flash Flood Warning as of ${A_PAST_TIME}`));

  for (const [at, label] of LABELS.entries()) {
    await rows.nth(at).click();
    const sheet = sheetOf(page, label);
    const inThePast = sentences[at].replaceAll(' is ', ' was ').replaceAll(' are ', ' were ');
    await expect(sheet).toContainText(/Offline – showing data from \w{3} \d+, /);
    await expect(sheet).toContainText(new RegExp(`When last checked, ${A_PAST_TIME}, ${inThePast}\\.`, 'i'));
    await expect(sheet).toContainText(new RegExp(`As of ${A_PAST_TIME}: .*rain.* was forecast`));
    await expect(sheet).toContainText(/Flood alerts were last checked/);
    await expect(sheet).toContainText('No reports when last checked');
    await expect(button(sheet.getByTestId('similar-gauges'), /./).first()).toContainText(/\w{3} \d+ · stale/);
    await button(sheet, 'Close').click();
  }

  await app.setLocation(fords[1]);
  await rows.nth(1).click();
  await button(page, 'Post report').click();
  await expect(page.getByText(/No gauge here/)).toBeVisible();
  await post(page, 'Muddy');
  await expect(reportCards(page)).toHaveText([/^Muddy.*Not shared yet/]);
  await stack.advance(2 * DAY);
  await app.goOnline();
  await expect.poll(() => storedReports(stack)).toMatchObject([{ clarity: 'muddy', site_id: null }]);

  const sent = app.requests
    .map((request) => [
      decodeURIComponent(pathOf(request)),
      JSON.stringify({ ...request.postDataJSON(), weather: null }),
    ])
    .join(' ');
  expect(sent.match(/\d+\.\d+/g).filter((decimal) => !/\.\d5?$/.test(decimal))).toEqual([]);
  for (const secret of [...LABELS, ...fords.flatMap((ford) => [creekTitle(ford), `${ford.levelPath}`])])
    expect(sent).not.toContain(secret);
  // Asking for the similar gauges would tell the size of the creek.
  expect(sent).not.toMatch(/\/gauges\/(\d|summaries)/);

  await app.restart('/settings');
  const downloading = page.waitForEvent('download');
  await button(page, /^Back up/).click();
  const backup = JSON.parse(await readFile(await (await downloading).path(), 'utf8'));
  expect(backup.spots.map(({ label }) => label)).toEqual(LABELS);
  backup.spots.forEach(({ creek }, at) => expect(distanceMeters(creek, fords[at])).toBeLessThan(20));
});

test('the water that the user stands at shows its gauges, or says why it cannot be found', async ({
  app,
  page,
}) => {
  await app.open({ path: '/creek', location: 'denied' });
  await expect(page.getByText('Turn on location to find it')).toBeVisible();
  await app.open({ path: '/creek', location: { lat: 61.2, lon: -149.9 } });
  await expect(page.getByText('No river map for this place')).toBeVisible();

  await app.open({ path: '/creek', location: BESIDE_THE_GAUGE });
  const sheet = sheetOf(page, 'Potomac River');
  await expect(sheet).toContainText(/Drains [\d,]+\ssq\smi.*The nearest mapped water, \d+ ft from you/);
  await button(sheet, /^(Up|Down)stream, .*8,120 cfs/).click();
  await expect(page).toHaveURL(/gauge\/01646500/);
});

test('a saved area holds the alerts and rain of a creek that was never opened', async ({
  app,
  page,
  ownStack,
}) => {
  const stack = await ownStack();
  const [ford] = await fordsNear(BESIDE_THE_GAUGE, stack);
  stack.feeds.setAlerts(ford, [{ event: 'Flash Flood Warning', ends: Date.now() + 3 * HOUR }]);
  await stack.refreshFloods();
  await app.open({ stack, camera: { lat: ford.lat, lon: ford.lon, zoom: 14 }, location: 'denied' });
  await untilSaved(app, ...COUNTRY);
  await button(page, 'Save this area').click();
  await expect(sheetOf(page, 'Save this area')).toContainText('Alerts and rain for every creek.');
  await button(page, 'Save').click();
  await expect(sheetOf(page, 'Area saved')).toBeVisible({ timeout: 60_000 });

  await app.goOffline();
  await app.restart(`/creek?${new URLSearchParams(creekParams(ford))}`);
  await expect(sheetOf(page, creekTitle(ford))).toContainText(
    /Flash Flood Warning.*rain (fell )?in the last day/i,
  );
});
