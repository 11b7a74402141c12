import assert from 'node:assert/strict';
import { test } from 'node:test';
import { catalogSchema, joinColumns, latestSchema } from '../../../rules/gauges/columns.js';
import { gaugeDetailSchema, gaugeListSchema } from '../../../rules/gauges/schemas.js';
import { DAY, HOUR, QUARTER_HOUR, toIso } from '../../../rules/time.js';
import { pick, START, startGauges } from './gaugeStack.js';

const until = (end, value) => (t) => (t <= end ? value : undefined);

test('gauges show what their sensors say, and no more', async (t) => {
  const stack = await startGauges(t, {
    '01646500': { flow: 200, height: 4.61, stateCd: 'CA' },
    10000001: { flow: (time) => (time < START ? 100 : -999999) },
    10000002: { flow: 'ICE', height: 2 },
    // The stand-in gives the third and fourth site a second flow sensor that reads 0.
    10000003: { flow: 500, lon: 179.5 },
    10000004: { flow: 500, lon: -179.5 },
    10000005: { flow: (time) => (time < START ? 2670 : 938), median: 668 },
    10000006: { flow: until(START - QUARTER_HOUR, 500), height: 3.1 },
    10000007: { height: (time) => (time < START ? 3 : 3.2) },
    10000008: { flow: 0.1, median: 0 },
    10000009: { flow: until(START - 3 * DAY, 100) },
    10000010: { flow: until(START - 15 * DAY, 100) },
    10000011: { flow: until(START - 15 * DAY, 100), height: 2 },
    10000012: { flow: (time) => (time < START ? 100 : 900), years: 4 },
  });

  await t.test('class, trend and status', async () => {
    const { gauges } = await stack.get('/gauges?bbox=-180,-90,180,90');
    const shown = (gauge) => pick(gauge, 'latestCfs', 'latestHeightFt', 'flowClass', 'trend', 'status');
    assert.deepEqual(Object.fromEntries(gauges.map((gauge) => [gauge.siteId, shown(gauge)])), {
      '01646500': [200, 4.61, 'high', 'steady', null],
      10000001: [null, null, 'unknown', 'unknown', 'unavailable'],
      10000002: [null, 2, 'unknown', 'steady', 'ice'],
      10000003: [500, null, 'veryHigh', 'steady', null],
      10000004: [500, null, 'veryHigh', 'steady', null],
      10000005: [938, null, 'unknown', 'unknown', 'unconfirmed'],
      10000006: [500, 3.1, 'veryHigh', 'steady', null],
      10000007: [null, 3.2, 'unknown', 'rising', null],
      10000008: [0.1, null, 'normal', 'steady', null],
      10000009: [100, null, 'unknown', 'unknown', null],
      10000011: [null, 2, 'unknown', 'steady', null],
      10000012: [900, null, 'unknown', 'rising', null],
    });
    assert.deepEqual(
      gauges.filter((gauge) => gauge.risingFast).map((gauge) => gauge.siteId),
      ['10000012'],
    );
    assert.deepEqual(stack.warnings(), []);
  });

  await t.test('flow and height keep their own times, and ids their zeros', async () => {
    const uneven = await stack.gauge('10000006');
    assert.deepEqual(pick(uneven, 'latestAt', 'heightAt'), [START - QUARTER_HOUR, START].map(toIso));
    const potomac = await stack.gauge('01646500');
    assert.deepEqual(pick(potomac, 'siteId', 'stateCd', 'timeZone'), [
      '01646500',
      'CA',
      'America/Los_Angeles',
    ]);
  });

  await t.test('the columns hold the same gauges as a box', async () => {
    const catalog = catalogSchema.parse(await stack.get('/gauges/catalog'));
    const latest = latestSchema.parse(await stack.get('/gauges/latest'));
    const { gauges } = gaugeListSchema.parse(await stack.get('/gauges?bbox=-180,-90,180,90'));
    assert.deepEqual(joinColumns(catalog, latest), gauges);
  });

  await t.test('a box can cross 180°', async () => {
    const { gauges } = await stack.get('/gauges?bbox=179,40,-179,50');
    assert.deepEqual(
      gauges.map((gauge) => gauge.siteId),
      ['10000003', '10000004'],
    );
  });

  await t.test('bad input is refused by name', async () => {
    const refusals = [
      ['/gauges', 400, /bbox is required/],
      ['/gauges/1646500', 400, /siteId must be/],
      ['/gauges/10000010', 404, /no live gauge 10000010/],
      ['/gauges/99999999/series', 404, /no live gauge/],
      ['/gauges/99999999/series?end=2026-05-01', 404, /no live gauge/],
      ['/gauges/01646500/series?days=31', 400, /days must be/],
      ['/gauges/01646500/series?end=2026-02-30', 400, /end must be a date/],
      ['/gauges/01646500/series?end=0000-01-01', 400, /end must not/],
      ['/gauges/01646500/series?end=9999-01-01', 400, /future/],
      ['/playback', 400, /state is required/],
      ['/playback?state=53', 400, /state must be a postal code/],
    ];
    for (const [path, expectedStatus, message] of refusals) {
      const { status, body } = await stack.call(path);
      assert.equal(status, expectedStatus, path);
      assert.match(body.error.message, message);
    }
  });

  await t.test('the next reading confirms a drop', async () => {
    await stack.advance(QUARTER_HOUR);
    assert.deepEqual(pick(await stack.gauge('10000005'), 'status', 'flowClass', 'trend'), [
      null,
      'normal',
      'falling',
    ]);
  });
});

test('a drop that readings between two refreshes agree on is not doubted', async (t) => {
  const stack = await startGauges(t, { 10000001: { flow: (time) => (time <= START ? 3000 : 100) } });
  await stack.advance(HOUR);
  assert.deepEqual(pick(await stack.gauge('10000001'), 'latestCfs', 'status', 'trend'), [
    100,
    null,
    'falling',
  ]);
});

const byDate = (month, day) => month * 100 + day;

test("the median is for the gauge's local date, through a leap day and with USGS down", async (t) => {
  const scripts = {
    10000001: { flow: 100, median: byDate },
    10000002: { flow: 100, median: byDate, timeZone: { abbreviation: 'EST', daylightSaving: true } },
    10000003: { flow: 100, median: (month, day) => (day === 29 ? null : byDate(month, day)) },
  };
  const stack = await startGauges(t, scripts, { at: Date.parse('2028-03-01T07:50Z') });
  const medians = async () => (await stack.get('/gauges/latest')).medians;
  assert.deepEqual(await medians(), [229, 301, 228]);

  stack.feeds.setFault('usgs', { kind: 'html' });
  await stack.advance(QUARTER_HOUR);
  assert.deepEqual(await medians(), [301, 301, 301]);

  stack.feeds.setFault('usgs', null);
  stack.feeds.setFault('statistics', { kind: 'html' });
  await stack.advance(Date.parse('2028-12-31T20:00Z') - stack.clock.now());
  assert.deepEqual(pick(await stack.gauge('10000001'), 'medianCfsToday', 'flowClass'), [null, 'unknown']);

  stack.feeds.setFault('statistics', null);
  await stack.advance(HOUR);
  assert.deepEqual(await medians(), [1231, 1231, 1231]);
  const { normals } = gaugeDetailSchema.parse(await stack.get('/gauges/10000001'));
  assert.equal(normals[0].p50, 1201);
  assert.deepEqual(normals[31], { start: Date.parse('2029-01-01T08:00Z'), p25: 50.5, p50: 101, p75: 202 });
});
