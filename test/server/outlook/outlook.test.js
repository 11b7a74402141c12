import assert from 'node:assert/strict';
import { test } from 'node:test';
import { alertsSchema, outlookSchema } from '../../../rules/outlook/schemas.js';
import { DAY, HOUR, MINUTE, QUARTER_HOUR, SECOND, toIso } from '../../../rules/time.js';
import { pick } from '../gauges/gaugeStack.js';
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
    const { upstream, ...outlook } = outlookSchema.parse(first);
    assert.deepEqual(outlook, {
      checkedAt: START,
      forecast: { issuedAt: START - HOUR, points: FORECAST },
      floodStages: STAGES,
      floodCategory: 'no_flooding',
      floodCategoryAt: START,
      rain: { last24hMm: 12, next48hMm: 24, at: START },
      pending: [],
      failed: [],
    });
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
    assert.deepEqual(pick(await stack.outlook('02000002'), 'forecast', 'floodStages'), [null, null]);
  });

  await t.test("works for NOAA's own gauges", async () => {
    stack.feeds.setForecast(OWN, { points: FORECAST, floodStages: STAGES });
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
    await stack.advance(10 * MINUTE);
    assert.deepEqual(pick(await stack.outlook(), 'forecast', 'failed'), [null, []]);
  });
});

test('in a long NOAA outage the flood category lapses first, then the forecast', async (t) => {
  const stack = await startOutlook(t);
  const before = await stack.outlook();
  stack.feeds.setFault('nwps', { kind: 'html' });
  async function after(ms) {
    await stack.advance(ms);
    return pick(await stack.outlook(), ...NOAA_PARTS, 'failed');
  }
  assert.deepEqual(await after(HOUR), [before.forecast, STAGES, 'no_flooding', NOAA_PARTS]);
  assert.deepEqual(await after(2 * HOUR), [before.forecast, STAGES, null, NOAA_PARTS]);
  assert.deepEqual(await after(3 * HOUR), [null, null, null, NOAA_PARTS]);
});

test('alerts are kept for 2 minutes, and end on time', async (t) => {
  const stack = await startOutlook(t, { env: { CONTACT: 'ops@example.org' } });
  const events = async () => alertsSchema.parse((await stack.alerts()).body).alerts.map(({ event }) => event);
  assert.deepEqual((await stack.alerts()).body, { alerts: [], checkedAt: toIso(START) });
  assert.equal(stack.feeds.requests.at(-1).headers['user-agent'], 'Creekword/1.0 (ops@example.org)');

  stack.feeds.setAlerts(stack.world.site(MAIN), [
    { event: 'Flood Watch', ends: START + DAY, expires: START + MINUTE },
    { event: 'Wind Advisory' },
    { event: 'Flash Flood Warning', ends: null, expires: START + 3 * MINUTE },
  ]);
  await stack.advance(110 * SECOND);
  assert.deepEqual((await stack.alerts()).body, { alerts: [], checkedAt: toIso(START) });
  await stack.advance(10 * SECOND);
  assert.deepEqual(await events(), ['Flash Flood Warning', 'Flood Watch']);
  await stack.advance(MINUTE);
  assert.deepEqual(await events(), ['Flood Watch']);
  assert.equal(stack.takeRequests('nws').length, 2);
});

test('an address over its limits gets what is stored, and others get the rest', async (t) => {
  // That is 2 new outlooks an hour.
  const stack = await startOutlook(t, { env: { REQUESTS_PER_MINUTE: '5' } });
  const statusFor = async (address, siteId) =>
    (await stack.call(`/gauges/${siteId}/outlook`, { 'X-Forwarded-For': address })).status;
  for (const siteId of [MAIN, '02000001']) assert.equal(await statusFor('203.0.113.1', siteId), 200);

  stack.takeRequests();
  await stack.advance(3 * SECOND);
  assert.equal(await statusFor('203.0.113.1', '02000002'), 429);
  assert.equal(await statusFor('203.0.113.1', MAIN), 200);
  assert.deepEqual(stack.feeds.requests, []);
  assert.equal(await statusFor('203.0.113.2', '02000002'), 200);
});

test('no service is asked past its quota', async (t) => {
  const stack = await startOutlook(t);
  const quotas = { NOAA: 300, 'The USGS river network': 1000, 'The National Weather Service': 900 };
  for (const [service, count] of Object.entries(quotas)) {
    const sql = 'INSERT INTO budget_requests (service, sent_at) SELECT $1, $2 FROM generate_series(1, $3)';
    await stack.pool.query(sql, [service, new Date(START), count]);
  }
  stack.takeRequests();
  assert.deepEqual((await stack.outlook()).failed, [...NOAA_PARTS, 'upstream']);
  const { status, headers } = await stack.alerts();
  assert.deepEqual([status, headers.get('retry-after')], [502, '60']);
  assert.deepEqual(
    stack.feeds.requests.map(({ service }) => service),
    ['weather'],
  );
});
