import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { dateOf, dayOf } from '../../../rules/history/days.js';
import { historySchema } from '../../../rules/history/schemas.js';
import { DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { floodWorld, MOUNT_VERNON } from '../../support/replay.js';
import { needsShared, sharedPath } from '../../support/shared.js';
import { copiesOf, scriptedWorld, START, startGauges } from '../gauges/gaugeStack.js';
import { waitFor } from '../plumbing/waitFor.js';

const SITE = '12000000';
const FIRST_DAY = dayOf('2025-01-01');
const YESTERDAY = Math.floor(START / DAY) - 1;

/** Gauges whose record is `source`, which a test may change. Each day's mean is its own number. */
async function startRecords(t, { count = 1, ...options } = {}) {
  const source = {
    firstDay: FIRST_DAY,
    meanOn: (day) => day,
    peaks: () => [{ date: '1926-12', cfs: 18_500, heightFt: 12.5, qualifiers: ['ESTIMATED'] }],
    crests: () => [],
  };
  const world = { ...scriptedWorld(copiesOf({ flow: 100 }, count)), record: () => source };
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

test('the country fills in batches, after which views cost nothing', async (t) => {
  const stack = await startRecords(t, { count: 3, env: { FILL: 'country' } });
  await stack.advance(MINUTE);
  assert.equal(await stack.app.domain.history.filled(), 1);
  assert.equal(dailyRequests(stack).length, 1);
  assert.equal((await stack.history('12000002')).flow.at(-1), YESTERDAY);
  assert.deepEqual(stack.takeRequests(), []);
});

test('a falling river gets an estimate in dry weather, and none before rain', async (t) => {
  const flow = (time) => Math.round(500 + 600 * 0.8 ** ((time - START) / DAY));
  const scripts = { [SITE]: { flow, lat: 33, lon: -84 }, 12000001: { flow, lat: 31, lon: -84 } };
  const world = { ...scriptedWorld(scripts), rainMm: ({ lat }) => (lat < 32 ? 0.1 : 0) };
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
