import assert from 'node:assert/strict';
import { test } from 'node:test';
import { QueryClient } from '@tanstack/react-query';
import { DAY, MINUTE } from '../../../rules/time.js';
import { createOwnReadings, withOwnReadings } from '../../../src/api/gauges/ownReadings.js';
import { catalogFor, LATEST } from '../../../src/api/gauges/resources.js';
import { BackendError } from '../../../src/api/services/backend.js';

const gauge = (siteId, latestCfs, fetchedAt) => ({ siteId, latestCfs, fetchedAt });

function startReadings() {
  const queryClient = new QueryClient();
  const store = createOwnReadings(queryClient);
  const answer = (siteId, queryFn) => queryClient.prefetchQuery({ queryKey: [siteId], queryFn });
  return {
    receive: (own) => answer(own.siteId, () => ({ value: { gauge: own } })),
    fail: (siteId, kind) => answer(siteId, () => Promise.reject(new BackendError(kind))),
    merge: (gauges) => withOwnReadings(gauges, store.getState()),
  };
}

test('of a list’s reading and a gauge’s own, the later fetch wins', async () => {
  const { receive, merge } = startReadings();
  const listAt = (fetchedAt) => [gauge('a', 100, fetchedAt), gauge('b', 5, fetchedAt)];
  await receive(gauge('a', 900, 20));
  assert.deepEqual(merge(listAt(10)), [gauge('a', 900, 20), gauge('b', 5, 10)]);
  assert.deepEqual(merge(listAt(30)), listAt(30));
});

test('a list stays the same array until a reading really differs', async () => {
  const { receive, merge } = startReadings();
  const list = [gauge('a', 100, 10)];
  await receive(gauge('a', 100, 20));
  assert.equal(merge(list), list);
  await receive(gauge('a', 101, 30));
  assert.equal(merge(list), merge(list));
});

test('a gauge that the list lacks joins it, until the server says that it is gone', async () => {
  const { receive, fail, merge } = startReadings();
  await receive(gauge('a', 100, 20));
  await fail('a', 'unreachable');
  assert.deepEqual(merge([]), [gauge('a', 100, 20)]);
  await fail('a', 'rejected');
  assert.deepEqual(merge([]), []);
});

test('readings are renewed every 15 minutes, and sooner when they came old', () => {
  const minutesFresh = (age) => LATEST.freshMs({ fetchedAt: 0 }, age) / MINUTE;
  assert.deepEqual([0, 15 * MINUTE, 22 * MINUTE, DAY].map(minutesFresh), [15, 15, 8, 3]);
});

test('the catalog is kept for a day, unless it lacks many of the gauges that have readings', () => {
  const listing = (count) => ({ siteIds: Array(count) });
  const freshFor = (latest) => catalogFor(latest).freshMs(listing(12_000));
  assert.deepEqual([null, listing(12_010), listing(14_200)].map(freshFor), [DAY, DAY, 15 * MINUTE]);
});
