import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { fullName } from '../../../rules/gauges/names/index.js';
import { DAY, HOUR } from '../../../rules/time.js';
import { ALERTS, NOW, openFeeds, potomac, REPORT, world } from './support.js';

const CREST_TIME = NOW + 5 * HOUR;
const GAUGES = '/nwps/v1/gauges';

async function readReport(get) {
  return Papa.parse(await (await get(REPORT)).text(), { header: true, skipEmptyLines: true }).data;
}

test('the Potomac is BRKM2, in kcfs, with flood stages and the world’s future as its forecast', async (t) => {
  const { json, status } = await openFeeds(t);
  const gauge = await json(`${GAUGES}/01646500`);
  assert.deepEqual(gauge, await json(`${GAUGES}/BRKM2`));
  assert.deepEqual([gauge.status.observed.primary, gauge.status.observed.secondary], [4.61, 8.12]);
  assert.deepEqual(gauge.flood.categories.minor, { stage: 10, flow: -9999 });

  const { observed, forecast } = await json(`${GAUGES}/BRKM2/stageflow`);
  assert.equal(observed.data.at(-1).validTime, gauge.status.observed.validTime);
  const last = forecast.data.at(-1);
  const time = Date.parse(last.validTime);
  assert.ok(time > NOW + 2 * DAY);
  assert.equal(last.primary, world.readings('01646500', 'height', time, time)[0].value);
  assert.equal(await status(`${GAUGES}/ZZZZ9`), 404);
});

test('the report links three in five USGS sites, and hides NOAA’s own among rows that are no river', async (t) => {
  const report = await readReport((await openFeeds(t)).get);
  assert.equal((report.filter((row) => row['usgs id']).length / world.sites.length).toFixed(1), '0.6');
  assert.equal(report.find((row) => row['nws shef id'] === 'BRKM2')['usgs id'], '1646500');

  const unlinked = report.filter((row) => !row['usgs id']);
  const rivers = unlinked.filter((row) => row['in service'] === 'TRUE' && /^(HG|QR)/.test(row.pedts));
  assert.equal(unlinked.length - rivers.length, 3);
  assert.deepEqual(
    rivers.map((row) => `NWS-${row['nws shef id']}`),
    world.noaaOnlySites.map(({ siteId }) => siteId),
  );
});

test('the list holds every trap, ignores a wrong box, and allows ten requests in five minutes', async (t) => {
  const { json, status } = await openFeeds(t);
  const box = 'bbox.xmin=-77.13&bbox.ymin=38.94&bbox.xmax=-77.12&bbox.ymax=38.96';
  const inBox = await json(`${GAUGES}?${box}&srid=EPSG_4326`);
  assert.deepEqual(
    inBox.gauges.map(({ lid }) => lid),
    ['BRKM2'],
  );

  const { gauges } = await json(`${GAUGES}?${box}`);
  const observed = gauges.map((gauge) => gauge.status.observed);
  assert.ok(
    observed.some(({ primaryUnit, secondaryUnit }) => primaryUnit === 'kcfs' && secondaryUnit === 'ft'),
  );
  assert.ok(observed.some(({ primary, secondary }) => primary > 0 && secondary === -999));
  assert.ok(observed.some(({ primary, floodCategory }) => primary > 120 && floodCategory === 'no_flooding'));
  assert.ok(observed.some(({ validTime }) => validTime.startsWith('0001')));

  const { lid } = gauges.find(({ pedts }) => pedts.forecast === '');
  const none = await json(`${GAUGES}/${lid}/stageflow/forecast`);
  assert.deepEqual([none.issuedTime, none.data], ['0001-01-01T00:00:00Z', []]);

  for (let sent = 2; sent < 10; sent++) assert.equal(await status(GAUGES), 200);
  assert.equal(await status(GAUGES), 429);
});

test('a river in flood has a warning, a calm one has none, and the caller must name itself', async (t) => {
  const { rows, status, clock } = await openFeeds(t);
  clock.time = CREST_TIME;
  const flooded = fullName(world.examples.risingFast.name);
  assert.match((await rows(ALERTS)).find(({ areaDesc }) => areaDesc === flooded).event, /Flood Warning$/);
  assert.ok((await rows(ALERTS)).every(({ areaDesc }) => areaDesc !== fullName(potomac.name)));

  assert.equal(await status(ALERTS, { headers: {} }), 403);
  assert.equal(await status(`${ALERTS}&bbox=1,2,3,4`), 400);
});

test('a test can place a forecast and alerts, and take them away', async (t) => {
  const { feeds, json, rows, status } = await openFeeds(t);
  const unlisted = world.sites[4];
  assert.equal(await status(`${GAUGES}/${unlisted.siteId}`), 404);

  feeds.setForecast(unlisted.siteId, {
    points: [{ t: NOW + DAY, height: 31, flow: 1430 }],
    floodStages: { minor: 30 },
  });
  const { forecast } = (await json(`${GAUGES}/${unlisted.siteId}`)).status;
  assert.deepEqual([forecast.primary, forecast.secondary, forecast.floodCategory], [31, 1.43, 'minor']);
  const watches = await rows(`${ALERTS}&event=Flood Watch`);
  assert.ok(watches.some(({ areaDesc }) => areaDesc === fullName(unlisted.name)));

  const advisories = `${ALERTS}&event=Flood Advisory`;
  feeds.setAlerts(potomac, [{ event: 'Flood Advisory', ends: null, expires: NOW + HOUR }]);
  const [alert] = await rows(advisories);
  assert.deepEqual(
    [alert.event, alert.ends, alert.expires],
    ['Flood Advisory', null, '2027-01-07T20:05:00+00:00'],
  );

  feeds.reset();
  assert.deepEqual(await rows(advisories), []);
  assert.equal(await status(`${GAUGES}/${unlisted.siteId}`), 404);
});

test('a world with no future gets no forecast, flood stage or alert', async (t) => {
  const readings = (siteId, param, from, to) => world.readings(siteId, param, from, Math.min(to, CREST_TIME));
  const { get, json, rows, clock } = await openFeeds(t, { world: { ...world, noaaOnlySites: [], readings } });
  clock.time = CREST_TIME;

  assert.deepEqual(new Set((await readReport(get)).map((row) => row['flood stage'])), new Set(['-9999']));
  assert.deepEqual(new Set((await json(GAUGES)).gauges.map(({ pedts }) => pedts.forecast)), new Set(['']));
  assert.ok((await rows(ALERTS)).every(({ event }) => !event.includes('Flood')));
});
