import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, QUARTER_HOUR, toIso } from '../../../rules/time.js';
import { waitFor } from '../plumbing/waitFor.js';
import { copiesOf, pick, START, startGauges } from './gaugeStack.js';

const FAULTS = [
  'rateLimit',
  'serverError',
  'html',
  'cutShort',
  'empty',
  'failPage2',
  'refusedKey',
  'foreignNext',
  'endless',
];
const SITE = '12000007';

const mapOf = async (stack) => pick(await stack.get('/gauges/latest'), 'fetchedAt', 'flows', 'medians');

function setAll(scripts, fields) {
  for (const script of Object.values(scripts)) Object.assign(script, fields);
}

test('a fault at USGS and Statistics erases nothing, is logged, and passes', async (suite) => {
  async function survives(t, kind) {
    const scripts = copiesOf({ flow: 100, height: 2 }, 8);
    const stack = await startGauges(t, scripts);
    const before = await mapOf(stack);
    await stack.series(SITE);

    setAll(scripts, { flow: 130, median: 50 });
    for (const service of ['usgs', 'statistics']) stack.feeds.setFault(service, { kind });
    await stack.advance(7 * DAY);
    assert.deepEqual(await mapOf(stack), before);
    const chart = await stack.series(SITE);
    assert.deepEqual([chart.fetchedAt, chart.flow[0], chart.flow.at(-1)], [toIso(START), 100, null]);
    const logged = JSON.stringify(stack.warnings());
    for (const name of [/usgsCatalog/, /usgsLatest/, /normals/i]) assert.match(logged, name);
    assert.deepEqual(stack.takeRequests('foreign'), []);

    for (const service of ['usgs', 'statistics']) stack.feeds.setFault(service, null);
    await stack.advance(HOUR);
    assert.deepEqual(await mapOf(stack), [toIso(stack.clock.now()), Array(8).fill(130), Array(8).fill(50)]);
    assert.equal((await stack.series(SITE)).flow.at(-1), 130);
  }
  for (const kind of FAULTS) await suite.test(kind, (t) => survives(t, kind));
});

test('one server through a run of bad luck', async (t) => {
  const scripts = copiesOf({ flow: 100, height: 2 }, 8);
  const faults = { usgs: { kind: 'empty' }, statistics: { kind: 'malformedRow' } };
  const stack = await startGauges(t, scripts, { faults });

  await t.test('an empty first answer is "not loaded", never a country without rivers', async () => {
    const { status, body } = await stack.call('/gauges/latest');
    assert.deepEqual([status, body.error.code], [503, 'notLoaded']);
  });

  await t.test('a malformed row costs no good one', async () => {
    stack.feeds.setFault('usgs', { kind: 'malformedRow' });
    await stack.advance(MINUTE);
    assert.deepEqual(await mapOf(stack), [toIso(stack.clock.now()), Array(8).fill(100), Array(8).fill(100)]);
    assert.deepEqual((await stack.series(SITE)).flow, Array(1344).fill(100));
    assert.deepEqual((await stack.playback()).classes, Array(8).fill('2'.repeat(168)));
  });

  await t.test('flows without heights are not stored as a refresh', async () => {
    const before = await mapOf(stack);
    setAll(scripts, { flow: (time) => (time > START ? 110 : 100) });
    stack.feeds.setFault('usgs', { kind: 'empty', match: 'parameter_code=00065' });
    await stack.advance(QUARTER_HOUR);
    assert.deepEqual(await mapOf(stack), before);
  });

  await t.test('a 429 stops every request for as long as it asks', async () => {
    stack.feeds.setFault('usgs', { kind: 'rateLimit', times: 1, retryAfterSeconds: 1200 });
    await stack.advance(MINUTE);
    stack.takeRequests();
    await stack.advance(19 * MINUTE);
    assert.equal((await stack.series('12000001')).partial, true);
    assert.deepEqual(stack.takeRequests(), []);
    await stack.advance(MINUTE);
    assert.equal((await stack.gauge(SITE)).latestCfs, 110);
  });

  await t.test('a hang holds up neither stored answers nor a restart', async () => {
    const before = await mapOf(stack);
    stack.feeds.setFault('usgs', { kind: 'hang' });
    stack.takeRequests();
    await stack.advance(MINUTE);
    await stack.restart({ loaded: false });
    await waitFor(() => stack.takeRequests().length > 0);
    assert.deepEqual(await mapOf(stack), before);
    assert.equal((await stack.series(SITE)).partial, false);
    assert.equal((await stack.series('12000002')).partial, true);

    stack.feeds.setFault('usgs', null);
    await stack.restart();
    assert.equal((await stack.get('/health')).fetchedAt, toIso(stack.clock.now()));
  });

  await t.test('a hang at Statistics does not hold up latest values', async () => {
    stack.feeds.setFault('statistics', { kind: 'hang' });
    stack.takeRequests();
    stack.clock.advance(7 * DAY);
    await stack.restart({ loaded: false });
    await waitFor(() => stack.takeRequests('statistics').length > 0);
    await stack.app.schedule.runNow('usgsLatest');
    assert.deepEqual(pick(await stack.gauge(SITE), 'fetchedAt', 'flowClass'), [
      toIso(stack.clock.now()),
      'normal',
    ]);
  });
});
