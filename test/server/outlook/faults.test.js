import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listen } from '../../../dev/server/listen.js';
import { OUTLOOK_PARTS } from '../../../rules/outlook/schemas.js';
import { MINUTE, SECOND } from '../../../rules/time.js';
import { waitFor } from '../plumbing/waitFor.js';
import { FORECAST, MAIN, OUTRIGHT_FAULTS, OWN, STAGES, startOutlook } from './outlookStack.js';

const PARTS_FROM = {
  nwps: ['forecast', 'floodStages', 'floodCategory'],
  nldi: ['upstream'],
  weather: ['rain'],
};

const WHOLE = { missing: [], pending: [], failed: [] };

function gapsIn({ pending, failed, ...parts }) {
  return { missing: OUTLOOK_PARTS.filter((part) => parts[part] === null), pending, failed };
}

async function forgetAll(stack) {
  await stack.pool.query('DELETE FROM gauge_lookups; DELETE FROM area_weather');
  await stack.advance(3 * SECOND);
}

test('outside services in trouble', async (t) => {
  const stack = await startOutlook(t);
  t.beforeEach(() => {
    for (const service of ['nws', ...Object.keys(PARTS_FROM)]) stack.feeds.setFault(service, null);
    return forgetAll(stack);
  });

  await t.test('a hanging alert check is a 502', async () => {
    stack.feeds.setFault('nws', { kind: 'hang' });
    assert.equal((await stack.alerts(OWN)).status, 502);
    assert.deepEqual(gapsIn(await stack.outlook()), WHOLE);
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
    assert.deepEqual((await stack.outlook()).failed, PARTS_FROM.nwps);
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

  await t.test('a slow forecast is fetched behind the answer, and is in the next one', async () => {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    const slowNoaa = await listen(async (req, res) => {
      await released;
      res.end(await (await fetch(stack.env.NWPS_URL + req.url)).text());
    });
    t.after(slowNoaa.close);
    const server = await stack.addServer({ env: { NWPS_URL: slowNoaa.url } });
    const first = await (await fetch(`${server.url}/gauges/${MAIN}/outlook`)).json();
    assert.deepEqual(first.pending, PARTS_FROM.nwps);

    stack.takeRequests();
    release();
    const storedForecasts = () => stack.pool.query("SELECT FROM gauge_lookups WHERE kind = 'forecast'");
    await waitFor(async () => (await storedForecasts()).rowCount);
    assert.deepEqual(gapsIn(await stack.outlook()), WHOLE);
    assert.equal(stack.takeRequests('nwps').length, 2);
  });

  await t.test('a failed alert check is a 502, and never the last check passed off as new', async () => {
    for (const kind of [...OUTRIGHT_FAULTS, 'malformedRow']) {
      assert.deepEqual((await stack.alerts()).body.alerts, [], `before ${kind}`);
      await stack.advance(2 * MINUTE);
      stack.feeds.setFault('nws', { kind });
      const { status, body } = await stack.alerts();
      assert.deepEqual([status, body.error.code], [502, 'feedDown'], kind);
      assert.match(body.error.message, /^The National Weather Service/);
      stack.feeds.setFault('nws', null);
      await stack.advance(MINUTE);
    }
    assert.deepEqual(stack.takeRequests('foreign'), []);
  });

  // Each at a gauge of its own, because a hang outlasts its test.
  for (const [index, [service, parts]] of Object.entries(PARTS_FROM).entries()) {
    await t.test(`${service} hangs alone`, async () => {
      const siteId = ['02000001', '02000002', '02000003'][index];
      stack.feeds.setForecast(siteId, { points: FORECAST, floodStages: STAGES });
      stack.feeds.setFault(service, { kind: 'hang' });
      assert.deepEqual(gapsIn(await stack.outlook(siteId)), { missing: parts, pending: parts, failed: [] });
    });
  }

  await t.test('a warning gets through beside a bad row, while every other service hangs', async () => {
    stack.feeds.setAlerts(stack.world.site(MAIN), [{ event: 'Flood Warning' }]);
    stack.feeds.setFault('nws', { kind: 'malformedRow' });
    for (const service of Object.keys(PARTS_FROM)) stack.feeds.setFault(service, { kind: 'hang' });
    const outlook = stack.outlook();
    const first = await Promise.race([outlook, stack.alerts()]);
    assert.equal(first.body.alerts[0].event, 'Flood Warning');
    assert.deepEqual((await outlook).pending, OUTLOOK_PARTS);
  });

  await t.test('a hanging alert check is given up for a new one', async () => {
    await waitFor(async () => {
      await stack.advance(10 * SECOND);
      return (await stack.alerts(OWN)).status === 200;
    });
    assert.ok(stack.warnings().some(({ err }) => /Weather Service took too long/.test(err.message)));
  });
});

test('a phone that keeps asking while one service fails does not use up its limit', async (t) => {
  const stack = await startOutlook(t, { env: { REQUESTS_PER_MINUTE: '10' } });
  stack.feeds.setFault('weather', { kind: 'html' });
  for (let tries = 0; tries < 8; tries++) {
    assert.deepEqual((await stack.outlook()).failed, ['rain']);
    stack.clock.advance(3 * SECOND);
  }
});
