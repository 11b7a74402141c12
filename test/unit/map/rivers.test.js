import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildRivers } from '../../../rules/map/rivers.js';
import { DAY } from '../../../rules/time.js';
import { CLOSE, gaugeAt, NO_FLOW, NOW, under } from './builders.js';

const coordsOf = (points) => points.map(([x, y]) => under(x, y)).flatMap(({ lat, lon }) => [lon, lat]);

/** A river that runs from right to left across the screen. */
const riverAt = (y, changes) => ({
  order: 5,
  levelPath: 1,
  coords: coordsOf([400, 300, 200, 100, 0].map((x) => [x, y])),
  ...changes,
});

function strokesOf(lines, gauges = []) {
  const tile = { lines, banks: [], gauges: gauges.map(({ siteId }) => ({ siteId, levelPath: 1 })) };
  return buildRivers({ tiles: [tile], gauges, view: CLOSE, now: NOW }).strokes;
}

test('lines keep their downstream order, larger streams are wider, and far ones are left out', () => {
  const [creek, river, ...others] = strokesOf([
    riverAt(100, { order: 3 }),
    riverAt(200, { order: 7 }),
    riverAt(-900),
  ]);
  assert.equal(creek.path, 'M400 100L300 100L200 100L100 100L0 100');
  assert.ok(river.width > creek.width);
  assert.deepEqual(others, []);
});

test('a river takes its pace from its gauge', () => {
  const paceWith = (changes) => strokesOf([riverAt(100)], [gaugeAt(under(200, 100), changes)])[0].pace;
  assert.equal(paceWith({ flowClass: 'low' }), 'slow');
  assert.equal(paceWith({}), 'usual');
  assert.equal(paceWith({ flowClass: 'veryHigh' }), 'fast');
  assert.equal(paceWith({ flowClass: 'veryHigh', latestAt: NOW - 2 * DAY }), 'usual');
  assert.equal(paceWith({ ...NO_FLOW, status: 'flood' }), 'fast');
  assert.equal(paceWith(NO_FLOW), 'usual');
  assert.equal(paceWith({ ...NO_FLOW, status: 'ice' }), 'still');
  assert.equal(paceWith({ ...NO_FLOW, status: 'dry' }), 'still');
  assert.equal(paceWith({ latestCfs: 0 }), 'still');
});

test('each stretch follows the nearest gauge on its own river, and no other river does', () => {
  const gauges = [
    gaugeAt(under(380, 100), { ...NO_FLOW, status: 'ice' }),
    gaugeAt(under(50, 100), { flowClass: 'high' }),
  ];
  const strokes = strokesOf([riverAt(100), riverAt(105, { levelPath: 2 })], gauges);
  assert.deepEqual(
    strokes.map((stroke) => stroke.dashedPath),
    ['', strokes[1].path, strokes[2].path],
  );
  assert.deepEqual(
    strokes.map(({ pace, path }) => [pace, path]),
    [
      ['still', 'M400 100L300 100L200 100'],
      ['fast', 'M200 100L100 100L0 100'],
      ['usual', 'M400 105L300 105L200 105L100 105L0 105'],
    ],
  );
});
