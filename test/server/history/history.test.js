import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { dateOf, dayOf } from '../../../rules/history/days.js';
import { historySchema } from '../../../rules/history/schemas.js';
import { DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { floodWorld, MOUNT_VERNON } from '../../support/replay.js';
import { needsShared, sharedPath } from '../../support/shared.js';
import { copiesOf, pick, scriptedWorld, START, startGauges } from '../gauges/gaugeStack.js';
import { waitFor } from '../plumbing/waitFor.js';

const SITE = '12000000';
const FIRST_DAY = dayOf('2025-01-01');
const YESTERDAY = Math.floor(START / DAY) - 1;

/** Gauges whose record is `source`, which a test may change. Each day's mean is its own number. */
async function startRecords(t, { count = 1, script = { flow: 100 }, ...options } = {}) {
  const source = {
    firstDay: FIRST_DAY,
    meanOn: (day) => day,
    peaks: () => [{ date: '1926-12', cfs: 18_500, heightFt: 12.5, qualifiers: ['ESTIMATED'] }],
    crests: () => [],
  };
  const world = { ...scriptedWorld(copiesOf(script, count)), record: () => source };
  const stack = await startGauges(t, {}, { world, ...options });
  return Object.assign(stack, { source, history: (siteId = SITE) => historyOf(stack, siteId) });
}

const historyOf = (stack, siteId) =>
  waitFor(async () => {
    const { status, body } = await stack.call(`/gauges/${siteId}/history`);
    return status !== 202 && body;
  });

const dailyRequests = (stack) => stack.takeRequests().filter((url) => url.includes('/daily/'));

test('a record is fetched once, keeps its gaps and zeros, and is extended and revised by the day', async (t) => {
  const stack = await startRecords(t);
  const odd = {
    [FIRST_DAY + 1]: 0,
    [FIRST_DAY + 2]: null,
    [FIRST_DAY + 3]: undefined,
    [FIRST_DAY + 4]: 0.07,
  };
  stack.source.meanOn = (day) => (day in odd ? odd[day] : day);
  const first = historySchema.parse(await stack.history());
  assert.deepEqual(
    [first.start, ...first.flow.slice(0, 5), first.flow.at(-1)],
    ['2025-01-01', FIRST_DAY, 0, null, null, 0.07, YESTERDAY],
  );
  assert.deepEqual(first.peaks, [
    { date: '1926-12', flow: 18_500, height: 12.5, caveat: 'estimated', otherDatum: false },
  ]);
  await stack.restart();
  await stack.history();
  assert.equal(dailyRequests(stack).length, 1);

  stack.source.meanOn = (day) => 2 * day;
  await stack.advance(DAY + HOUR);
  const { flow } = await stack.history();
  assert.deepEqual(
    [flow[0], flow.at(-100), flow.at(-1)],
    [FIRST_DAY, 2 * (YESTERDAY - 98), 2 * (YESTERDAY + 1)],
  );
  const [extension, ...others] = dailyRequests(stack);
  assert.ok(extension.includes(dateOf(YESTERDAY - 178)), extension);
  assert.deepEqual(others, []);
});

test('an empty or failed answer erases nothing, and a background request does not wait', async (t) => {
  const stack = await startRecords(t);
  assert.equal((await stack.call(`/gauges/${SITE}/history`, { 'X-Background': '1' })).status, 202);
  const before = await stack.history();
  stack.source.meanOn = () => undefined;
  await stack.advance(DAY + HOUR);
  assert.equal(dailyRequests(stack).length, 2);
  assert.deepEqual(await stack.history(), before);
  assert.equal((await stack.call('/gauges/99999999/history')).status, 404);
});

test('a revision of approved days is found, and an answer that has lost most of them is not taken for one', async (t) => {
  const stack = await startRecords(t);
  const before = await stack.history();
  stack.source.meanOn = (day) => (day % 5 === 0 ? day : undefined);
  await stack.advance(91 * DAY);
  await stack.app.schedule.runNow('dailyRecords');
  dailyRequests(stack);
  for (let views = 0; views < 3; views++) assert.deepEqual((await stack.history()).flow, before.flow);

  stack.source.meanOn = (day) => 2 * day;
  await stack.advance(4 * HOUR);
  const { flow } = await stack.history();
  assert.deepEqual([flow[0], flow.at(-1)], [2 * FIRST_DAY, 2 * (YESTERDAY + 91)]);
  assert.equal(dailyRequests(stack).length, 1, 'the views asked for nothing');
});

test('a record whose series change is kept until the new one has been read', async (t) => {
  const stack = await startRecords(t);
  const before = await stack.history();
  Object.assign(stack.source, { firstDay: FIRST_DAY - 10, meanOn: () => undefined });
  await stack.advance(31 * DAY);
  for (let runs = 0; runs < 3; runs++) await stack.app.schedule.runNow('dailyRecords');
  assert.deepEqual((await stack.history()).flow, before.flow);

  stack.source.meanOn = (day) => day;
  await stack.advance(4 * HOUR);
  const { start, flow } = await stack.history();
  assert.deepEqual([start, flow[0], flow.at(-1)], [dateOf(FIRST_DAY - 10), FIRST_DAY - 10, YESTERDAY + 31]);
});

test('a flow gauge that is said to have no record is asked about again the next day', async (t) => {
  const stack = await startRecords(t);
  stack.source.firstDay = null;
  assert.equal((await stack.history()).start, null);
  stack.source.firstDay = FIRST_DAY;
  await stack.advance(DAY);
  for (let runs = 0; runs < 3; runs++) await stack.app.schedule.runNow('dailyRecords');
  assert.equal((await stack.history()).start, '2025-01-01');
});

test('peak stages are left out where the gauge’s height is an elevation', async (t) => {
  const stack = await startRecords(t, { script: { flow: 100, height: 7512.4, heightCode: '63160' } });
  assert.deepEqual(pick((await stack.history()).peaks[0], 'flow', 'height'), [18_500, null]);
});

test('the country fills in batches, after which views cost nothing', async (t) => {
  const stack = await startRecords(t, { count: 3, env: { FILL: 'country' } });
  await stack.advance(MINUTE);
  assert.equal(await stack.app.domain.history.filled(), 1);
  assert.equal(dailyRequests(stack).length, 1);
  assert.equal((await stack.history('12000002')).flow.at(-1), YESTERDAY);
  assert.deepEqual(stack.takeRequests(), []);
});

test('a falling river gets an estimate in dry weather, and none before rain or below a rise', async (t) => {
  const flow = (time) => Math.round(500 + 600 * 0.8 ** ((time - START) / DAY));
  const scripts = {
    [SITE]: { flow, lat: 33, lon: -84 },
    12000001: { flow, lat: 31, lon: -84 },
    12000002: { flow, lat: 34, lon: -84 },
    12000003: { flow: (time) => (time > START - 2 * HOUR ? 600 : 500), lat: 34.1, lon: -84 },
  };
  const world = {
    ...scriptedWorld(scripts),
    rainMm: ({ lat }) => (lat < 32 ? 0.1 : 0),
    upstream: (siteId) => (siteId === '12000002' ? ['12000003'] : []),
  };
  const stack = await startGauges(t, {}, { world });
  for (const siteId of Object.keys(scripts))
    stack.feeds.setForecast(siteId, { points: [], floodStages: null });
  await stack.refreshFloods();
  await stack.series(SITE);
  const outlookAt = (siteId) =>
    waitFor(async () => {
      const outlook = await stack.get(`/gauges/${siteId}/outlook`);
      return outlook.pending.length === 0 && outlook;
    });
  const { estimate } = await outlookAt(SITE);
  assert.equal(estimate.days.length, 3);
  for (const { at, low, high } of estimate.days)
    assert.ok(low < flow(Date.parse(at)) && flow(Date.parse(at)) < high);
  assert.equal((await outlookAt('12000001')).estimate, null);
  await stack.series('12000002');
  const belowRise = await outlookAt('12000002');
  assert.deepEqual([belowRise.upstream[0].trend, belowRise.estimate], ['rising', null]);
});

test(
  'the Skagit’s 85 years are those of the raw file, with NOAA’s crests on their local dates',
  needsShared,
  async (t) => {
    const at = Date.parse('2025-12-15T22:00Z');
    const world = await floodWorld({
      until: '2025-12-15T22:00Z',
      now: at,
      siteFilter: ({ siteId }) => siteId === MOUNT_VERNON,
    });
    const stack = await startGauges(t, {}, { world, at });
    const { start, flow, crests } = await historyOf(stack, MOUNT_VERNON);
    const raw = String(gunzipSync(readFileSync(sharedPath('rivers', 'pnw-2025-12', 'daily.csv.gz'))));
    const rows = raw.match(/^12200500,.*/gm).map((line) => line.split(','));
    assert.equal(flow.length, rows.length);
    assert.ok(
      rows.every(([, date, value]) => flow[(Date.parse(date) - Date.parse(start)) / DAY] === Number(value)),
    );
    assert.equal(crests.find(({ height }) => height === 37.37).date, '1990-11-25');
    assert.equal(crests.find(({ height }) => height === 36.61).date, '1990-11-10');
    assert.equal(crests.find(({ flow: cfs }) => cfs === 180_000).date, '1906-11-11');
  },
);
