import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { dayOf } from '../../../rules/history/days.js';
import { DAY, HOUR, MINUTE, QUARTER_HOUR } from '../../../rules/time.js';
import { US_UNITS } from '../../../rules/units.js';
import { pick, scriptedWorld, START, startGauges } from '../gauges/gaugeStack.js';
import { waitFor } from '../plumbing/waitFor.js';
import { createInstall, draftAt } from '../reports/install.js';

const [USGS, NOAA, STATE] = ['06714000', 'NWS-DNVC2', 'CODWR-PLADENCO'];
const HERE = { lat: 39.75, lon: -105, stateCd: 'CO' };
const ELSEWHERE = { 12000000: { flow: 100 } };

const shownIn = async (stack) => (await stack.get('/gauges?bbox=-106,39,-104,41')).gauges;

test("a gauge with only a stage shows its twin's flow, in color, and the creek beside it stays", async (t) => {
  const stack = await startGauges(t, {
    ...ELSEWHERE,
    [NOAA]: { ...HERE, name: 'South Platte River at Denver', height: 2.9 },
    [STATE]: { ...HERE, name: 'SOUTH PLATTE RIVER AT DENVER', flow: 138, height: 2.9, median: 70 },
    'CODWR-CHEDENCO': { ...HERE, lat: 39.7504, name: 'CHERRY CREEK AT DENVER', flow: 42 },
  });
  assert.deepEqual(
    (await shownIn(stack)).map((gauge) => pick(gauge, 'siteId', 'latestCfs', 'latestHeightFt', 'flowClass')),
    [
      ['CODWR-CHEDENCO', 42, null, 'low'],
      [NOAA, 138, 2.9, 'high'],
    ],
  );
  assert.equal((await stack.get(`/gauges/${NOAA}`)).flowSiteId, STATE);
  for (const query of ['days=14', 'days=7&end=2026-06-01']) {
    assert.deepEqual(new Set((await stack.series(NOAA, query)).flow), new Set([138]), query);
  }
  stack.feeds.setFault('colorado', { kind: 'serverError' });
  assert.equal((await stack.call(`/gauges/${NOAA}/history`)).status, 200, "NOAA's crests need no twin");
});

test("a gauge that borrows its flow has the twin's daily record, and keeps its own peaks", async (t) => {
  const name = 'SOUTH PLATTE RIVER AT DENVER';
  const scripts = { [USGS]: { ...HERE, name, height: 2.9 }, [STATE]: { ...HERE, name, flow: 138 } };
  const peaks = () => [{ date: '1965-06-17', cfs: 40_300, heightFt: 18.66, qualifiers: [] }];
  const record = (siteId) => ({
    firstDay: dayOf('2027-01-18'),
    meanOn: () => (siteId === STATE ? 140 : null),
    peaks,
    crests: () => [],
  });
  const stack = await startGauges(t, {}, { world: { ...scriptedWorld(scripts), record } });
  const history = await waitFor(() => stack.get(`/gauges/${USGS}/history`).then((body) => body.flow && body));
  assert.deepEqual([history.flow, history.peaks.map(({ height }) => height)], [[140, 140], [18.66]]);
});

test('of two NOAA stations at one gauge, the one that knows of floods speaks for it', async (t) => {
  const [PLAIN, FORECAST_POINT] = ['NWS-DENC2', NOAA];
  const station = { ...HERE, name: 'South Platte River at Denver', height: 11 };
  const stack = await startGauges(t, {
    ...ELSEWHERE,
    [PLAIN]: station,
    [FORECAST_POINT]: { ...station, lat: 39.7504 },
  });
  const floodStages = { action: 9, minor: 10, moderate: 12, major: 14 };
  stack.feeds.setForecast(PLAIN, { points: [], floodStages: null });
  stack.feeds.setForecast(FORECAST_POINT, {
    points: [{ t: START + DAY, flow: null, height: 15 }],
    floodStages,
  });
  await stack.refreshFloods();

  const shown = (await shownIn(stack)).map((gauge) => pick(gauge, 'siteId', 'floodCategory'));
  assert.deepEqual(shown, [[PLAIN, 'minor']]);
  const outlook = await stack.get(`/gauges/${PLAIN}/outlook`);
  assert.deepEqual([outlook.floodStages, outlook.forecast.points[0].height], [floodStages, 15]);
});

test('a gauge that becomes a twin, on another datum', async (t) => {
  const opensAt = START + HOUR;
  const scripts = {
    ...ELSEWHERE,
    [NOAA]: { ...HERE, name: 'South Platte River at Denver', height: 128 },
    [USGS]: {
      ...HERE,
      name: 'SOUTH PLATTE RIVER AT DENVER, CO',
      height: (time) => (time >= opensAt ? 8 : undefined),
    },
  };
  const stack = await startGauges(t, scripts);
  const install = createInstall(stack.url);
  const post = (siteId) => install.post(draftAt({ ...HERE, siteId }));
  const shownIds = async () => (await shownIn(stack)).map(({ siteId }) => siteId);

  assert.equal((await post(NOAA)).status, 201);
  const watch = { siteId: NOAA, above: { param: 'height', value: 130 } };
  const subscription = {
    token: `ExponentPushToken[${randomUUID()}]`,
    timeZone: 'America/Denver',
    units: US_UNITS,
    gauges: [watch],
  };
  const request = {
    method: 'PUT',
    headers: { 'X-Push-Key': randomUUID() },
    body: JSON.stringify(subscription),
  };
  assert.ok((await fetch(`${stack.url}/subscriptions`, request)).ok);

  await t.test('leaves the map as soon as the two can be compared, and still answers to its id', async () => {
    await stack.advance(HOUR - 5 * MINUTE);
    assert.deepEqual(await shownIds(), [NOAA]);
    await stack.advance(5 * MINUTE);
    await stack.advance(10 * MINUTE);
    assert.deepEqual(await shownIds(), [USGS]);
    const { gauge, twins } = await stack.get(`/gauges/${NOAA}`);
    assert.deepEqual([gauge.siteId, twins[NOAA]], [NOAA, { siteId: USGS, heightOffset: -120 }]);
    const heights = [gauge.latestHeightFt, (await stack.series(NOAA)).height.at(-1)];
    assert.deepEqual(heights, [128, 128], 'a range that was set under that id still means the same');
    for (const path of ['history', 'outlook', 'alerts'].map((part) => `/gauges/${NOAA}/${part}`)) {
      assert.equal((await stack.call(path)).status, 200, path);
    }
    assert.match(await (await fetch(`${stack.url}/gauge/${NOAA}`)).text(), /South Platte River/);
  });

  await t.test('shares its reports, with heights that can show a rise, and their limit', async () => {
    const lists = { [`siteId=${NOAA}`]: NOAA, [`siteId=${USGS}`]: USGS, 'bbox=-106,39,-104,41': USGS };
    for (const [query, siteId] of Object.entries(lists)) {
      const { reports } = await stack.get(`/reports?${query}`);
      assert.deepEqual(
        reports.map((report) => pick(report, 'siteId', 'clarity', 'heightFt')),
        [[siteId, 'clear', siteId === NOAA ? 128 : 8]],
      );
    }
    assert.deepEqual([(await post(NOAA)).status, (await post(USGS)).status], [201, 429]);
  });

  await t.test('notifies at the level that was asked for', async () => {
    const risesAt = opensAt + QUARTER_HOUR;
    scripts[USGS].height = (time) => (time > risesAt ? undefined : time === risesAt ? 10.5 : 8);
    scripts[NOAA].height = (time) => (time >= risesAt ? 130.5 : 128);
    await stack.advance(QUARTER_HOUR);
    assert.deepEqual(
      stack.feeds.push.delivered.map(({ body }) => /130\.50? ft/.test(body)),
      [true],
    );
  });

  await t.test('comes back when the other falls silent, and takes over its id', async () => {
    await stack.advance(15 * DAY);
    await stack.advance(QUARTER_HOUR);
    assert.deepEqual(await shownIds(), [NOAA]);
    const { gauge, twins } = await stack.get(`/gauges/${USGS}`);
    assert.deepEqual([gauge.latestHeightFt, twins[USGS]], [10.5, { siteId: NOAA, heightOffset: 120 }]);
  });
});

test('readings settle what names cannot', async (t) => {
  const [PINOS, PINE, FORK, FORK_TWIN] = ['NWS-LPVC2', 'CODWR-PINBVACO', 'NWS-ELKC2', 'CODWR-ELKOAKCO'];
  const opensAt = START + HOUR;
  const rising = (feet) => (time) => feet + (time - START) / HOUR;
  const scripts = {
    ...ELSEWHERE,
    [PINOS]: { ...HERE, lat: 40, name: 'Los Pinos River near Bayfield', height: rising(2) },
    [PINE]: { ...HERE, lat: 40, name: 'PINE RIVER NEAR BAYFIELD', flow: 600, height: rising(2) },
    [FORK]: { ...HERE, lat: 40.5, name: 'Elk Creek at Oak', flow: 900 },
    [FORK_TWIN]: { ...HERE, lat: 40.503, name: 'ELK CREEK AT OAK', flow: 90 },
    [NOAA]: { ...HERE, name: 'South Platte River at Denver', height: rising(8) },
    [STATE]: { ...HERE, name: 'SOUTH PLATTE RIVER AT DENVER', flow: 138, height: rising(9) },
    [USGS]: { ...HERE, lat: 39.7504, name: 'SOUTH PLATTE R AT DENVER, CO', height: () => undefined },
  };
  const stack = await startGauges(t, scripts);
  const flows = async () =>
    Object.fromEntries((await shownIn(stack)).map((gauge) => pick(gauge, 'siteId', 'latestCfs')));

  await t.test('a gauge stays on the map until the two have a height of one moment', async () => {
    scripts[USGS].height = (time) => (time >= opensAt ? rising(5)(time) : undefined);
    scripts[NOAA].height = (time) => (time > stack.clock.now() - HOUR / 2 ? undefined : rising(8)(time));
    await stack.advance(HOUR);
    assert.deepEqual(pick(await flows(), USGS, NOAA), [null, 138]);
    await stack.advance(HOUR / 2);
    await stack.app.schedule.runNow('coloradoLatest');
    assert.deepEqual(pick(await flows(), USGS, NOAA), [138, undefined]);
    const { twins } = await stack.get(`/gauges/${NOAA}`);
    assert.deepEqual([twins[NOAA].heightOffset, twins[STATE].heightOffset], [-3, -4]);
  });

  await t.test('sites that read alike are joined, and those whose flows differ are parted', async () => {
    for (let turn = 0; turn < 3; turn++) await stack.advance(6 * HOUR);
    assert.deepEqual(await flows(), { [USGS]: 138, [PINOS]: 600, [FORK]: 900, [FORK_TWIN]: 90 });
  });
});
