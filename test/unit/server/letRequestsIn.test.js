import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { letRequestsIn } from '../../../server/lib/letRequestsIn.js';

/** How many of `count` requests are served before the long work goes on. Each takes a turn, and 5 ms on a clock of ours. */
async function servedFirst(t, count) {
  let served = 0;
  t.mock.method(performance, 'now', () => 5 * served);
  async function serve() {
    while (served < count) await nextTurn().then(() => served++);
  }
  const [first] = await Promise.all([letRequestsIn().then(() => served), serve()]);
  return first;
}

test('long work goes on once the requests that were waiting have been served', async (t) => {
  assert.equal(await servedFirst(t, 6), 6);
});

test('and goes on all the same on a server that is never quiet', async (t) => {
  assert.equal(await servedFirst(t, 1000), 10);
});
