import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { withOwnReadings } from '../../../rules/gauges/newer.js';
import { DAY, MINUTE } from '../../../rules/time.js';
import {
  catalogFor,
  createOwnReadings,
  gaugeResource,
  LATEST,
  seriesResource,
} from '../../../src/api/gauges.js';
import { resourceQuery } from '../../../src/api/resource.js';
import { BackendError } from '../../../src/api/services/backend.js';
import { gaugeWith, NOW, seriesOf } from '../chart/support.js';

const gauge = (siteId, latestCfs, fetchedAt, latestAt = 1) => ({ siteId, latestCfs, fetchedAt, latestAt });

function startReadings() {
  const queryClient = new QueryClient();
  const store = createOwnReadings(
    queryClient,
    createStore(() => ({})),
  );
  const answer = (resource, queryFn) =>
    queryClient.prefetchQuery({ queryKey: resource.key, meta: { resource }, queryFn }).then(() => sleep());
  return {
    receive: (own) => answer(gaugeResource(own.siteId), () => ({ value: { gauge: own } })),
    receiveChart: (value, window) => answer(seriesResource(value.siteId, window), () => ({ value })),
    fail: (siteId, kind) => answer(gaugeResource(siteId), () => Promise.reject(new BackendError(kind))),
    merge: (gauges) => withOwnReadings(gauges, store.getState()),
  };
}

test('of two copies of a gauge, the newer reading wins, even if it was fetched earlier', async () => {
  const { receive, merge } = startReadings();
  await receive(gauge('a', 900, 20, 15));
  assert.deepEqual(merge([gauge('a', 100, 30, 10)]), [gauge('a', 900, 20, 15)]);
  assert.deepEqual(merge([gauge('a', 100, 19, 18)]), [gauge('a', 100, 19, 18)]);
});

test('of two copies of one reading, the later fetch wins', async () => {
  const { receive, merge } = startReadings();
  const listAt = (fetchedAt) => [gauge('a', 100, fetchedAt), gauge('b', 5, fetchedAt)];
  await receive(gauge('a', 900, 20));
  assert.deepEqual(merge(listAt(10)), [gauge('a', 900, 20), gauge('b', 5, 10)]);
  assert.deepEqual(merge(listAt(30)), listAt(30));
});

test('a list takes a newer reading from the gauge’s chart, and a past week does not undo that', async () => {
  const { receiveChart, merge } = startReadings();
  const earlier = NOW - 15 * MINUTE;
  const list = [gaugeWith({ latestCfs: 100, latestAt: earlier, fetchedAt: earlier })];
  const chartTo = (end) => ({ ...seriesOf([100, 120], { end }), siteId: list[0].siteId, fetchedAt: NOW });
  await receiveChart(chartTo(NOW));
  await receiveChart(chartTo(NOW - 30 * DAY), { days: 7, end: '2026-12-08' });
  assert.equal(merge(list)[0].latestCfs, 120);
  assert.equal(merge(list), merge(list));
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

test('a screen that opens late in an answer’s life waits only the rest of it', () => {
  const { refetchInterval } = resourceQuery({ clock: { now: () => NOW } }, LATEST);
  function waitAt(age) {
    const data = { value: { fetchedAt: NOW - age }, savedAt: NOW - age };
    return refetchInterval({ state: { data } });
  }
  assert.equal(waitAt(14 * MINUTE), MINUTE);
  assert.ok(waitAt(DAY) > 0);
});

test('the catalog is kept for a day, unless it lacks many of the gauges that have readings', () => {
  const listing = (count) => ({ siteIds: Array(count) });
  const freshFor = (latest) => catalogFor(latest).freshMs(listing(12_000));
  assert.deepEqual([null, listing(12_010), listing(14_200)].map(freshFor), [DAY, DAY, 15 * MINUTE]);
});
