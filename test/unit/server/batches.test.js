import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { fetchAndStore } from '../../../server/lib/batches.js';

test('in any order of events, two fetches run at most, none starts after a failure, and all fetched is stored', async () => {
  const items = [...Array(12).keys()];
  const property = fc.asyncProperty(fc.scheduler(), fc.nat(15), async (events, failing) => {
    const [fetching, fetched, stored] = [new Set(), new Set(), new Set()];
    const breaches = [];
    let hasFailed = false;
    const outcome = fetchAndStore(items, {
      async fetch(item) {
        if (fetching.add(item).size > 2 || hasFailed) breaches.push(item);
        await events.schedule(Promise.resolve());
        fetching.delete(item);
        hasFailed ||= item === failing;
        if (item === failing) throw new Error('Refused');
        fetched.add(`${item} of ${item}`);
        return item;
      },
      async store(item, answer) {
        await events.schedule(Promise.resolve());
        stored.add(`${answer} of ${item}`);
      },
    }).catch((error) => error.message);

    assert.equal(await events.waitFor(outcome), failing < items.length ? 'Refused' : undefined);
    assert.deepEqual(breaches, []);
    assert.deepEqual(stored, fetched);
    assert.ok(stored.size >= Math.min(failing, items.length));
  });
  await fc.assert(property, { seed: 5, numRuns: 100 });
});
