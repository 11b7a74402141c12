import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FORECAST_FIELDS } from '../../../rules/gauges/schemas.js';
import { outlookSchema } from '../../../rules/outlook/schemas.js';
import { DAY, HOUR, QUARTER_HOUR, toIso } from '../../../rules/time.js';
import { pick } from '../gauges/gaugeStack.js';
import { waitFor } from '../plumbing/waitFor.js';
import { FORECAST, MAIN, OWN, STAGES, START, startOutlook } from './outlookStack.js';

const NOAA_PARTS = ['forecast', 'floodStages', 'floodCategory'];

test('an outlook', async (t) => {
  const stack = await startOutlook(t);
  const asked = () =>
    stack.feeds.requests
      .splice(0)
      .map(({ service }) => service)
      .sort();

  await t.test('has every part, for one request each however many people ask', async () => {
    asked();
    const [first] = await Promise.all(Array.from({ length: 20 }, () => stack.outlook()));
    const { upstream, rain, ...outlook } = outlookSchema.parse(first);
    assert.deepEqual(outlook, {
      checkedAt: START,
      forecast: { issuedAt: START - HOUR, observed: { t: START, flow: 400, height: 8 }, points: FORECAST },
      floodStages: STAGES,
      floodFlows: null,
      floodCategory: 'no_flooding',
      floodCategoryAt: START,
      lastFlood: null,
      lastAlerts: null,
      estimate: null,
      pending: [],
      failed: [],
    });
    assert.deepEqual(pick(rain, 'last24hMm', 'next48hMm', 'at', 'start'), [12, 24, START, START - DAY]);
    assert.deepEqual(rain.hourlyMm, Array(126).fill(0.5));
    const rows = upstream.map((gauge) => pick(gauge, 'siteId', 'trend', 'distanceM').join(' '));
    assert.deepEqual(rows, ['02000001 steady 11120', '02000002 steady 22239', '02000003 steady 33359']);
    assert.deepEqual(asked(), ['nldi', 'nwps', 'nwps', 'weather']);
  });

  await t.test('leaves the latest value what was observed', async () => {
    assert.equal((await stack.gauge(MAIN)).latestCfs, 400);
  });

  await t.test('is served from the database after a restart', async () => {
    const before = await stack.outlook();
    await stack.restart();
    asked();
    assert.deepEqual(await stack.outlook(), before);
    assert.deepEqual(asked(), []);
  });

  await t.test('is no failure where NOAA has no station and nothing lies upstream', async () => {
    const outlook = await stack.outlook('02000003');
    assert.deepEqual(pick(outlook, ...NOAA_PARTS, 'upstream', 'failed'), [null, null, null, [], []]);
  });

  await t.test('has no heights where NOAA counts from sea level', async () => {
    stack.feeds.setForecast('02000001', { points: FORECAST, floodStages: { minor: 8 }, datumFt: 120 });
    await stack.refreshFloods();
    const { forecast, floodStages, floodCategory } = outlookSchema.parse(await stack.outlook('02000001'));
    assert.deepEqual(
      forecast.points,
      FORECAST.map((point) => ({ ...point, height: null })),
    );
    assert.deepEqual([floodStages, floodCategory], [null, 'minor']);
  });

  await t.test('leaves out a lapsed forecast, and stages far from the river', async () => {
    const lapsed = { points: FORECAST, issuedAt: START - 3 * DAY, floodStages: { minor: 128 } };
    stack.feeds.setForecast('02000002', lapsed);
    await stack.refreshFloods();
    assert.deepEqual(pick(await stack.outlook('02000002'), 'forecast', 'floodStages'), [null, null]);
  });

  await t.test("works for NOAA's own gauges", async () => {
    stack.feeds.setForecast(OWN, { points: FORECAST, floodStages: STAGES });
    await stack.refreshFloods();
    const { forecast, floodStages, upstream, failed } = outlookSchema.parse(await stack.outlook(OWN));
    assert.deepEqual([forecast.points, floodStages, upstream, failed], [FORECAST, STAGES, null, []]);
  });

  await t.test('is refused for an unknown or malformed site', async () => {
    for (const route of ['outlook', 'alerts']) {
      assert.equal((await stack.call(`/gauges/99999999/${route}`)).status, 404);
      assert.equal((await stack.call(`/gauges/2000000/${route}`)).status, 400);
    }
  });

  await t.test('keeps its stages in a flood, when NOAA has a newer reading than we do', async () => {
    stack.scripts[MAIN].height = (time) => (time > START ? 12.5 : 8);
    stack.feeds.setFault('usgs', { kind: 'html' });
    await stack.advance(QUARTER_HOUR);
    assert.equal((await stack.gauge(MAIN)).latestHeightFt, 8);
    assert.deepEqual(pick(await stack.outlook(), 'floodStages', 'floodCategory'), [STAGES, 'moderate']);
  });

  await t.test('drops a forecast that NOAA has withdrawn', async () => {
    stack.feeds.setForecast(MAIN, { points: [] });
    await stack.advance(QUARTER_HOUR);
    assert.deepEqual(pick(await stack.outlook(), 'forecast', 'failed'), [null, []]);
  });
});

test('a flood that can no longer be checked is still said, with its time, until NOAA says otherwise', async (t) => {
  const stack = await startOutlook(t);
  stack.scripts[MAIN].height = 15;
  await stack.advance(QUARTER_HOUR);
  const seenAt = toIso(START + QUARTER_HOUR);
  async function after(ms) {
    await stack.advance(ms);
    return [
      ...pick(await stack.gauge(MAIN), 'floodCategory', 'floodSeenAt'),
      ...pick(await stack.outlook(), 'floodCategory', 'lastFlood', 'failed'),
    ];
  }
  assert.deepEqual(await after(0), ['major', null, 'major', null, []]);

  stack.feeds.setFault('nwps', { kind: 'serverError' });
  const failed = ['forecast', 'floodCategory'];
  assert.deepEqual(await after(HOUR), ['major', null, 'major', null, failed]);
  await stack.restart();
  assert.deepEqual(await after(29 * HOUR), [
    'major',
    seenAt,
    null,
    { category: 'major', at: seenAt },
    failed,
  ]);
  assert.equal((await stack.outlook()).forecast.points.length, 1);

  stack.feeds.setFault('nwps', null);
  stack.scripts[MAIN].height = 8;
  assert.deepEqual(await after(QUARTER_HOUR), [null, null, 'no_flooding', null, []]);
});

test('a forecast flood is on the gauge in every answer, and outlasts a failed check', async (t) => {
  const stack = await startOutlook(t, { loaded: false });
  const peak = { t: START + 5 * HOUR, flow: 9000, height: 15 };
  stack.feeds.setForecast(MAIN, { points: [peak] });
  await stack.app.schedule.idle();
  await stack.refreshFloods();
  async function expectEverywhere(...expected) {
    const { conditions } = await stack.get('/gauges/latest');
    const { summaries } = await stack.get(`/gauges/summaries?ids=${MAIN}`);
    for (const gauge of [
      await stack.gauge(MAIN),
      summaries[0].gauge,
      conditions.values[conditions.picks[0]],
    ]) {
      assert.deepEqual(pick(gauge, ...FORECAST_FIELDS.filter((field) => field in gauge)), expected);
    }
  }
  await expectEverywhere('major', toIso(peak.t));

  stack.feeds.setFault('nwps', { kind: 'serverError' });
  await stack.advance(6 * HOUR);
  await expectEverywhere('major', toIso(peak.t), toIso(START));

  stack.feeds.setFault('nwps', null);
  await stack.advance(QUARTER_HOUR);
  await expectEverywhere();
});

test('a gauge that a flood has silenced stays in the list upstream, and a broken one leaves it', async (t) => {
  const stack = await startOutlook(t);
  Object.assign(stack.scripts['02000001'], { flow: 'FLOOD', height: 'FLOOD' });
  Object.assign(stack.scripts['02000002'], { flow: 'EQUIP', height: 'EQUIP' });
  await stack.advance(3 * HOUR);
  const rows = (await stack.outlook()).upstream.map((gauge) => pick(gauge, 'siteId', 'status'));
  assert.deepEqual(rows, [
    ['02000001', 'flood'],
    ['02000003', null],
  ]);
});

test('a server that holds the country', async (t) => {
  const stack = await startOutlook(t, { env: { FILL: 'country' } });
  const forecastsAsked = () => stack.takeRequests('nwps').filter((url) => url.endsWith('/forecast'));

  await t.test('asks only for rain when people look, once for each quarter of a degree', async () => {
    stack.takeRequests();
    for (const siteId of await stack.siteIds()) {
      assert.deepEqual(pick(await stack.outlook(siteId), 'pending', 'failed'), [[], []]);
      assert.equal((await stack.alerts(siteId)).status, 200);
    }
    const { forecast, floodStages, upstream } = await stack.outlook();
    assert.deepEqual([forecast.points.length, floodStages, upstream.length], [3, STAGES, 3]);
    assert.deepEqual(
      stack.feeds.requests.map(({ service }) => service),
      Array(4).fill('weather'),
    );
  });

  await t.test('fetches a forecast again only when its peak in the list changes', async () => {
    await stack.advance(QUARTER_HOUR);
    assert.deepEqual(forecastsAsked(), []);
    stack.feeds.setForecast(MAIN, { points: [{ t: START + DAY, flow: 9000, height: 13 }] });
    await stack.advance(QUARTER_HOUR);
    assert.equal(forecastsAsked().length, 1);
    assert.equal((await stack.outlook()).forecast.points[0].flow, 9000);
  });

  await t.test(
    "shows the list's higher peak while the new forecast cannot be had, and then says so",
    async () => {
      const points = [
        { t: START + DAY, flow: 9000, height: 13 },
        { t: START + 2 * DAY, flow: 30_000, height: 18 },
      ];
      stack.feeds.setForecast(MAIN, { points });
      stack.feeds.setFault('nwps', { kind: 'html', match: '/forecast' });
      await stack.advance(QUARTER_HOUR);
      assert.deepEqual(outlookSchema.parse(await stack.outlook()).forecast.points, points);
      await stack.advance(2 * HOUR);
      assert.deepEqual((await stack.outlook()).failed, ['forecast']);
      stack.feeds.setFault('nwps', null);
      await stack.advance(QUARTER_HOUR);
      assert.deepEqual((await stack.outlook()).failed, []);
      stack.takeRequests();
    },
  );

  await t.test('gives the last of its quota to the forecast of a flood', async () => {
    const peak = (height) => ({
      points: [{ t: START + DAY, flow: 100 * height, height }],
      floodStages: STAGES,
    });
    for (const siteId of [MAIN, '02000001', OWN]) stack.feeds.setForecast(siteId, peak(8));
    stack.feeds.setForecast('02000002', peak(14));
    await stack.spendQuota('NOAA', 298, stack.clock.now() + QUARTER_HOUR);
    await stack.advance(QUARTER_HOUR);
    assert.equal(forecastsAsked().length, 2);
    assert.equal((await stack.outlook('02000002')).forecast.points[0].height, 14);
  });
});

test('a background request waits for nothing, and has it fetched', async (t) => {
  const stack = await startOutlook(t);
  const inBackground = async () =>
    (await stack.call(`/gauges/${MAIN}/outlook`, { 'X-Background': '1' })).body;
  assert.deepEqual((await inBackground()).pending, ['forecast', 'floodStages', 'rain', 'upstream']);
  await waitFor(async () => (await inBackground()).pending.length === 0);
  assert.deepEqual(pick(await inBackground(), 'floodStages', 'failed'), [STAGES, []]);
});

test('an address is limited only once half a quota is spent, and still gets all that is stored', async (t) => {
  // That is 2 loads for outlooks an hour.
  const stack = await startOutlook(t, { env: { REQUESTS_PER_MINUTE: '2' } });
  const failedFor = async (address, siteId) =>
    (await stack.call(`/gauges/${siteId}/outlook`, { 'X-Forwarded-For': address })).body.failed;
  assert.deepEqual(await failedFor('203.0.113.1', MAIN), []);

  await stack.spendQuota('The USGS river network', 500);
  const failed = [];
  for (const siteId of ['02000001', '02000002', '02000003', MAIN])
    failed.push(await failedFor('203.0.113.1', siteId));
  assert.deepEqual(failed, [[], [], ['upstream'], []]);
  assert.deepEqual(await failedFor('203.0.113.2', '02000003'), []);
});

test('no service is asked past its quota', async (t) => {
  const stack = await startOutlook(t);
  const quotas = { NOAA: 300, 'The USGS river network': 1000, 'Open-Meteo': 133 };
  for (const [service, count] of Object.entries(quotas)) await stack.spendQuota(service, count);
  stack.takeRequests();
  assert.deepEqual((await stack.outlook()).failed, ['forecast', 'floodStages', 'rain', 'upstream']);
  assert.deepEqual(stack.feeds.requests, []);
});
