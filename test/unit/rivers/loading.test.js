import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tilesToShow } from '../../../rules/rivers/shownTiles.js';
import { seriesResource } from '../../../src/api/gauges.js';
import { prefetch } from '../../../src/api/resource.js';
import { queuedTile } from '../../../src/api/rivers.js';
import { startHeldCore } from '../app/heldCore.js';

function startLoading(t) {
  const { core, fail, askedAfter } = startHeldCore(t);
  return {
    fail,
    loadTile: (key, { urgent } = {}) => prefetch(core, queuedTile(core, key, urgent)),
    loadChart: (siteId) => prefetch(core, seriesResource(siteId)),
    tilesAfter: async (ms) => (await askedAfter(ms)).map((path) => path.split('/flowlines/')[1]).join(''),
  };
}

test('tiles go three at a time, urgent ones first, and a failure frees its place', async (t) => {
  const { loadTile, fail, tilesAfter } = startLoading(t);
  for (const key of 'abcd') loadTile(key);
  loadTile('e', { urgent: true });
  assert.equal(await tilesAfter(1), 'abc');
  fail('/flowlines/a', 'unreachable');
  assert.equal(await tilesAfter(1), 'abce');
  fail('/flowlines/b', 'server');
  assert.equal(await tilesAfter(1), 'abced');
});

test('tiles yield to a chart, unless urgent, and not for ever', async (t) => {
  const { loadTile, loadChart, fail, tilesAfter } = startLoading(t);
  loadChart('1');
  loadTile('a');
  loadTile('b', { urgent: true });
  assert.equal(await tilesAfter(1000), 'b');
  fail(seriesResource('1').path, 'server');
  assert.equal(await tilesAfter(1), 'ba');

  loadChart('2');
  loadTile('c');
  assert.equal(await tilesAfter(2900), 'ba');
  assert.equal(await tilesAfter(200), 'bac');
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
