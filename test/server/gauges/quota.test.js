import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, QUARTER_HOUR, SECOND, toIso } from '../../../rules/time.js';
import { copiesOf, isForReadings, START, startGauges, valueAt } from './gaugeStack.js';

/** A young gauge, whose chart is quick to make. */
const YOUNG = { flow: (time) => (time >= START ? 100 : undefined), median: null };

/** Calls `ask(n)` for each n below `count`, 50 at once. */
async function askMany(count, ask) {
  const answers = [];
  while (answers.length < count) {
    answers.push(...(await Promise.all(Array.from({ length: 50 }, (_, n) => ask(answers.length + n)))));
  }
  return answers;
}

test("2,000 gauges within USGS's quota", async (t) => {
  const stack = await startGauges(t, copiesOf(YOUNG, 2000), { env: { REQUESTS_PER_MINUTE: '100' } });
  const { gauges } = stack.app.domain;
  stack.takeRequests();

  await t.test('1,000 views of the map cost nothing, and of one chart, one request', async () => {
    await askMany(1000, () => {
      stack.clock.advance(SECOND / 10);
      const chart = gauges.series.answer({ siteId: '12001999', days: 14, lastDay: null }, () => {});
      return Promise.all([gauges.answers.latest(), gauges.answers.inBox([-123, 46, -121, 48]), chart]);
    });
    assert.deepEqual(stack.takeRequests().map(isForReadings), [true]);
  });

  await t.test('a client that asks for every chart gets its share, and others get theirs', async () => {
    const chartFor = (address, n) =>
      stack.call(`/gauges/${12_000_000 + n}/series`, { 'X-Forwarded-For': address });
    const statuses = (await askMany(2000, (n) => chartFor('203.0.113.1', n))).map(({ status }) => status);
    assert.deepEqual(
      [200, 429].map((code) => statuses.filter((status) => status === code).length),
      [20, 1980],
    );
    assert.equal(stack.takeRequests().length, 20);
    assert.equal((await chartFor('203.0.113.2', 1500)).body.partial, false);
  });

  await t.test('2,000 charts are kept fresh for an hour by 40 requests', async () => {
    await stack.pool.query(`
      INSERT INTO charts
      SELECT sensors.site_id, period, json_build_object('flow', sensor_id), '{"start":0,"flow":[]}',
        fetched_at, due_at, viewed_at
      FROM sensors, charts WHERE charts.site_id = '12001999' ON CONFLICT DO NOTHING`);
    stack.takeRequests();
    for (let quarter = 0; quarter < 4; quarter++) await stack.advance(QUARTER_HOUR);
    assert.equal(valueAt(await stack.series('12001234'), 'flow', START + HOUR), 100);
    assert.equal(stack.takeRequests().filter(isForReadings).length, 40);
    assert.equal((await stack.get('/health')).fetchedAt, toIso(stack.clock.now()));
  });
});

test('without a key, charts stop short of what latest values need', async (t) => {
  const stack = await startGauges(t, copiesOf(YOUNG, 50), { env: { USGS_API_KEY: '' } });
  const charts = await askMany(50, (n) => stack.series(12_000_000 + n));
  const whole = charts.filter((chart) => !chart.partial).length;
  assert.ok(whole >= 25 && whole < 50, `${whole} whole charts`);
  assert.ok(charts.every((chart) => chart.flow.at(-1) === 100));

  for (let minutes = 5; minutes < 60; minutes += 5) await stack.advance(5 * MINUTE);
  assert.equal((await stack.get('/health')).fetchedAt, toIso(START + 45 * MINUTE));
  assert.ok(stack.takeRequests().length <= 50);
});
