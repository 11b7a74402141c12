import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { summariesSchema } from '../../../rules/favorites/summaries.js';
import { HOUR, MINUTE } from '../../../rules/time.js';
import { POTOMAC, POTOMAC_ID } from '../../support/potomac.js';
import { startStack } from '../../support/stack.js';
import { waitFor } from '../plumbing/waitFor.js';
import { createInstall, draftAt } from '../reports/install.js';

let stack;
before(async () => (stack = await startStack()));
after(() => stack.close());

const get = (path) => fetch(stack.url + path).then((response) => response.json());
const summariesOf = async (...ids) => summariesSchema.parse(await get(`/gauges/summaries?ids=${ids}`));

test('one answer holds each row’s reading, line, forecast, alerts, temperature and clarity', async () => {
  const now = stack.clock.now();
  stack.feeds.setForecast(POTOMAC_ID, { points: [{ t: now + 6 * HOUR, height: 6, flow: 30_000 }] });
  stack.feeds.setAlerts(POTOMAC, [{ event: 'Flood Warning', ends: now + 9 * HOUR, instruction: 'Move.' }]);
  await stack.refreshFloods();
  for (const clarity of ['clear', 'muddy', null]) {
    await createInstall(stack.url).post({ ...draftAt(POTOMAC), clarity, debris: true });
    stack.clock.advance(1000);
  }
  await waitFor(async () => {
    const [{ recent, outlook }] = (await summariesOf(POTOMAC_ID)).summaries;
    return !recent.partial && outlook.pending.length === 0;
  });

  const { summaries, unknown } = await summariesOf('09999999', POTOMAC_ID, POTOMAC_ID);
  const [{ gauge, recent, outlook, alerts, temperature, clarity }] = summaries;
  assert.deepEqual([summaries.length, unknown], [1, ['09999999']]);
  assert.equal(gauge.latestCfs, 8120);
  assert.equal(outlook.forecast.points[0].flow, 30_000);
  assert.deepEqual(
    alerts.alerts.map(({ event, instruction }) => [event, instruction]),
    [['Flood Warning', null]],
  );
  assert.equal(clarity.word, 'muddy');

  const chart = await get(`/gauges/${POTOMAC_ID}/series?days=3`);
  const slotAt = (hour) => (recent.start + hour * HOUR - Date.parse(chart.start)) / (15 * MINUTE);
  const highs = recent.flow.map((_, hour) =>
    Math.max(...chart.flow.slice(slotAt(hour) - 3, slotAt(hour) + 1)),
  );
  assert.ok(highs.length >= 46);
  assert.deepEqual(recent.flow.slice(1), highs.slice(1));
  assert.equal(
    temperature.value,
    chart.temperature.findLast((value) => value !== null),
  );
});

test('outside services that hang hold up no row, and what they owe is marked', async (t) => {
  for (const service of ['usgs', 'nwps', 'nldi', 'weather']) stack.feeds.setFault(service, { kind: 'hang' });
  t.after(() => stack.feeds.reset());
  const [{ gauge, recent, outlook }] = (await summariesOf(stack.world.examples.high.siteId)).summaries;
  assert.equal(gauge.flowClass, 'high');
  assert.equal(recent.partial, true);
  assert.ok(outlook.pending.includes('upstream'));
});

test('bad ids get a 400 that names the field', async () => {
  const tooMany = Array.from({ length: 51 }, (_, n) => 10_000_000 + n);
  const messageFor = async (query) => (await get(`/gauges/summaries${query}`)).error.message;
  assert.equal(await messageFor(''), 'ids is required.');
  assert.equal(await messageFor('?ids=,'), 'ids must name a gauge.');
  assert.equal(await messageFor(`?ids=${tooMany}`), 'ids must name at most 50 gauges.');
  assert.match(await messageFor(`?ids=${POTOMAC_ID},x`), /^ids\.1 must be a site number/);
});
