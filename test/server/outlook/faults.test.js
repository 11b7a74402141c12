import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OUTLOOK_PARTS } from '../../../rules/outlook/schemas.js';
import { DAY, MINUTE, QUARTER_HOUR, SECOND, toIso } from '../../../rules/time.js';
import { FORECAST, OUTRIGHT_FAULTS, STAGES, START, startOutlook } from './outlookStack.js';

const PARTS_FROM = {
  nwps: ['forecast', 'floodStages'],
  nldi: ['upstream'],
  weather: ['rain'],
};

const WHOLE = { missing: [], pending: [], failed: [] };

function gapsIn({ pending, failed, ...parts }) {
  return { missing: OUTLOOK_PARTS.filter((part) => parts[part] === null), pending, failed };
}

async function forgetAll(stack) {
  await stack.pool.query("DELETE FROM lookups WHERE kind <> 'alerts'");
  await stack.advance(10 * SECOND);
}

test('outside services in trouble', async (t) => {
  const stack = await startOutlook(t);
  t.beforeEach(() => {
    for (const service of ['nws', ...Object.keys(PARTS_FROM)]) stack.feeds.setFault(service, null);
    return forgetAll(stack);
  });

  for (const [service, parts] of Object.entries(PARTS_FROM)) {
    await t.test(`${service} fails alone, and recovers`, async () => {
      for (const kind of [...OUTRIGHT_FAULTS, 'empty']) {
        stack.feeds.setFault(service, { kind, retryAfterSeconds: 10 });
        assert.deepEqual(gapsIn(await stack.outlook()), { missing: parts, pending: [], failed: parts }, kind);
        stack.feeds.setFault(service, null);
        await stack.advance(10 * SECOND);
        assert.deepEqual(gapsIn(await stack.outlook()), WHOLE, `after ${kind}`);
        await forgetAll(stack);
      }
      assert.deepEqual(stack.takeRequests('foreign'), []);
    });
  }

  await t.test('a bad row costs only itself, and a bad forecast leaves the flood stages', async () => {
    stack.feeds.setFault('nldi', { kind: 'malformedRow' });
    stack.feeds.setFault('nwps', { kind: 'malformedRow', match: '/forecast' });
    const { forecast, upstream } = await stack.outlook();
    assert.deepEqual([forecast.points.length, upstream.length], [3, 3]);

    await forgetAll(stack);
    stack.feeds.setFault('nwps', { kind: 'empty', match: '/forecast' });
    assert.deepEqual(gapsIn(await stack.outlook()), {
      ...WHOLE,
      missing: ['forecast'],
      failed: ['forecast'],
    });

    await forgetAll(stack);
    stack.feeds.setFault('nwps', { kind: 'malformedRow' });
    assert.deepEqual((await stack.outlook()).failed, ['floodStages']);
  });

  await t.test('NOAA is left alone for as long as its 429 asks', async () => {
    stack.feeds.setFault('nwps', { kind: 'rateLimit', retryAfterSeconds: 120, times: 1 });
    await stack.outlook('02000001');
    stack.takeRequests();
    await stack.advance(MINUTE);
    assert.deepEqual((await stack.outlook()).failed, PARTS_FROM.nwps);
    assert.deepEqual(stack.takeRequests('nwps'), []);
    await stack.advance(MINUTE);
    assert.deepEqual(gapsIn(await stack.outlook()), WHOLE);
  });

  // Each at a gauge of its own, because a hang outlasts its test.
  for (const [index, [service, parts]] of Object.entries(PARTS_FROM).entries()) {
    await t.test(`${service} hangs alone`, async () => {
      const siteId = ['02000001', '02000002', '02000003'][index];
      stack.feeds.setForecast(siteId, { points: FORECAST, floodStages: STAGES });
      await stack.refreshFloods();
      stack.feeds.setFault(service, { kind: 'hang' });
      assert.deepEqual(gapsIn(await stack.outlook(siteId)), { missing: parts, pending: parts, failed: [] });
    });
  }
});

test('a flood that the list foresees shows while its first forecast cannot be had', async (t) => {
  const stack = await startOutlook(t);
  const peak = { t: START + DAY, flow: 9000, height: 13 };
  stack.feeds.setForecast('02000001', { points: [peak], floodStages: STAGES });
  stack.feeds.setFault('nwps', { kind: 'html', match: '/forecast' });
  await stack.advance(QUARTER_HOUR);
  const { forecast, failed } = await stack.outlook('02000001');
  assert.deepEqual([forecast?.points, failed], [[{ ...peak, t: toIso(peak.t) }], ['forecast']]);
});
