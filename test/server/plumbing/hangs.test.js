// A service that never answers is given up on, and asked again, with nobody restarting anything.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, QUARTER_HOUR, SECOND } from '../../../rules/time.js';
import { pick } from '../gauges/gaugeStack.js';
import { MAIN, OWN, startOutlook } from '../outlook/outlookStack.js';
import { POTOMAC_TILE, startRiverStack } from '../rivers/riverStack.js';
import { waitFor } from './waitFor.js';

const isFeedDeadline = (ms) => ms >= 15 * SECOND && ms <= 90 * SECOND;

/** Runs `work` while `service` hangs, and gives its result. The feeds' long deadlines are cut short meanwhile. */
async function whileHanging(t, { feeds, logs }, service, work) {
  const { setTimeout } = globalThis;
  const hurried = t.mock.method(globalThis, 'setTimeout', (callback, ms, ...rest) =>
    setTimeout(callback, isFeedDeadline(ms) && callback.name === 'abort' ? 200 : ms, ...rest),
  );
  logs.length = 0;
  feeds.setFault(service, { kind: 'hang' });
  const result = await work();
  feeds.setFault(service, null);
  hurried.mock.restore();
  assert.match(JSON.stringify(logs), /took too long/);
  return result;
}

test('a hang at USGS, Statistics, NOAA or NLDI loses nothing, and passes', async (t) => {
  const stack = await startOutlook(t);
  const { scripts } = stack;

  for (const [service, parts] of [
    ['nwps', ['forecast', 'floodStages']],
    ['nldi', ['upstream']],
  ]) {
    await t.test(`${service}, for an outlook`, async () => {
      await stack.pool.query('DELETE FROM lookups');
      const settled = async () => {
        await stack.advance(3 * SECOND);
        const outlook = await stack.outlook();
        return outlook.pending.length === 0 && outlook;
      };
      const { failed } = await whileHanging(t, stack, service, () => waitFor(settled));
      assert.deepEqual(
        failed.filter((part) => parts.includes(part)),
        parts,
      );

      await stack.advance(MINUTE);
      const outlook = await waitFor(settled);
      assert.deepEqual([outlook.failed, parts.filter((part) => outlook[part] === null)], [[], []]);
    });
  }

  for (const [service, siteId, wait, change, field, value] of [
    ['usgs', MAIN, QUARTER_HOUR, { flow: 450 }, 'latestCfs', 450],
    ['nwps', OWN, QUARTER_HOUR, { height: 5 }, 'latestHeightFt', 5],
    ['statistics', MAIN, 7 * DAY, { median: 50 }, 'medianCfsToday', 50],
  ]) {
    await t.test(`${service}, for the map`, async () => {
      const before = pick(await stack.gauge(siteId), field);
      Object.assign(scripts[siteId], change);
      await whileHanging(t, stack, service, () => stack.advance(wait));
      assert.deepEqual(pick(await stack.gauge(siteId), field), before);

      await stack.advance(HOUR);
      assert.equal((await stack.gauge(siteId))[field], value);
    });
  }
});

test('a hang at the river map is a 502 that says so, and passes', async (t) => {
  const stack = await startRiverStack();
  t.after(stack.close);
  const { status, body } = await whileHanging(t, stack, 'fabric', () => stack.tile(POTOMAC_TILE));
  assert.equal(status, 502);
  assert.match(body.error.message, /took too long/);

  await stack.advance(MINUTE);
  assert.ok((await stack.tile(POTOMAC_TILE)).body.lines.length > 0);
});
