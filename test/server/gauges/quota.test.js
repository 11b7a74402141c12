import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, SECOND, toIso } from '../../../rules/time.js';
import { copiesOf, isForReadings, START, startGauges } from './gaugeStack.js';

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

test("200 gauges within USGS's quota", async (t) => {
  const stack = await startGauges(t, copiesOf(YOUNG, 200), { env: { REQUESTS_PER_MINUTE: '100' } });
  const { gauges, charts } = stack.app.domain;
  stack.takeRequests();

  await t.test('1,000 views of the map cost nothing, and of one chart, one request', async () => {
    await askMany(1000, () => {
      stack.clock.advance(SECOND / 10);
      const chart = charts.answer({ siteId: '12000199', days: 14 });
      return Promise.all([gauges.answers.latest(), gauges.answers.inBox([-123, 46, -121, 48]), chart]);
    });
    assert.deepEqual(stack.takeRequests().map(isForReadings), [true]);
  });

  await t.test(
    'once half the quota is spent, a client gets its share of new charts, and what is stored',
    async () => {
      await stack.pool.query(`INSERT INTO budget_requests SELECT 'USGS', $1 FROM generate_series(1, 500)`, [
        new Date(START),
      ]);
      const chartFor = async (address, n) =>
        (await stack.call(`/gauges/${12_000_000 + n}/series`, { 'X-Forwarded-For': address })).body;
      const answers = await askMany(50, (n) => chartFor('203.0.113.1', n));
      assert.ok(answers.every((chart) => chart.flow.at(-1) === 100));
      assert.equal(answers.filter((chart) => !chart.partial).length, 20);
      assert.equal(stack.takeRequests().length, 20);
      assert.equal((await chartFor('203.0.113.2', 150)).partial, false);
    },
  );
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
