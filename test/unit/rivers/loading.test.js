import assert from 'node:assert/strict';
import { test } from 'node:test';
import { QueryClient } from '@tanstack/react-query';
import { tilesToShow } from '../../../rules/rivers/shownTiles.js';
import { createTileLane } from '../../../src/api/rivers/tileLane.js';

function openLane(t) {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  const sent = new Map();
  const request = (path) => new Promise((resolve, reject) => sent.set(path, { resolve, reject }));
  const queryClient = new QueryClient();
  async function sentAfter(ms) {
    await new Promise(setImmediate);
    t.mock.timers.tick(ms);
    await new Promise(setImmediate);
    return [...sent.keys()].join('');
  }
  function loadChart() {
    let finish;
    queryClient.prefetchQuery({
      queryKey: ['/gauges/1/series'],
      queryFn: () => new Promise((done) => (finish = done)),
    });
    return () => finish(true);
  }
  return { lane: createTileLane({ connection: { request }, queryClient }), sent, sentAfter, loadChart };
}

test('tiles go three at a time, hurried ones first, and a failure frees its place', async (t) => {
  const { lane, sent, sentAfter } = openLane(t);
  const [first] = [...'abcde'].map((path) => lane.request(path));
  assert.equal(await sentAfter(1), 'abc');
  lane.hurry(['e']);
  sent.get('a').reject(new Error('No connection'));
  await assert.rejects(first);
  assert.equal(await sentAfter(1), 'abce');
  sent.get('b').resolve();
  assert.equal(await sentAfter(1), 'abced');
});

test('tiles yield to a chart, unless hurried, and not for ever', async (t) => {
  const { lane, sentAfter, loadChart } = openLane(t);
  lane.hurry(['b']);
  for (const path of 'ab') lane.request(path);
  const finishChart = loadChart();
  assert.equal(await sentAfter(1000), 'b');
  finishChart();
  assert.equal(await sentAfter(100), 'ba');

  loadChart();
  lane.request('c');
  assert.equal(await sentAfter(2900), 'ba');
  assert.equal(await sentAfter(200), 'bac');
});

test('after a zoom the old level stays until the new one has loaded', () => {
  const shown = [{ key: '9/146/195' }];
  const keys = ['11/585/783', '11/586/783'];
  const tiles = keys.map((key) => ({ key }));
  const [first] = tiles;
  const show = (state) => tilesToShow({ keys, shown, ...state });
  assert.equal(show({ tiles: [first], awaitedKeys: [keys[1]] }), shown);
  assert.equal(show({ tiles: [], awaitedKeys: [] }), shown, 'offline, coarse rivers beat none');
  assert.equal(show({ tiles, awaitedKeys: [] }), tiles);
  assert.deepEqual(show({ tiles: [first], awaitedKeys: [keys[1]], shown: [{ key: '9/80/180' }] }), [first]);
  assert.equal(tilesToShow({ keys: [shown[0].key], tiles: [], awaitedKeys: [], shown: tiles }), tiles);
  assert.deepEqual(tilesToShow({ keys: [], tiles: [], awaitedKeys: [], shown }), []);
});
