import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { screenPoint, viewOf } from '../../../rules/map/camera.js';
import { buildRivers } from '../../../rules/map/rivers.js';
import { DAY } from '../../../rules/time.js';
import { CLOSE, coordsOf, gaugeAt, NO_FLOW, NOW, SIZE, under } from './builders.js';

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
  assert.equal(creek.path, 'M4000 1000l-1000 0 -1000 0 -1000 0 -1000 0');
  assert.ok(river.width > creek.width);
  assert.deepEqual(others, []);
});

/** Where a path of one line ends, in dp. */
function endOf(path) {
  const numbers = path.match(/-?[\d.]+/g).map(Number);
  const sumOf = (parity) => numbers.reduce((sum, each, at) => (at % 2 === parity ? sum + each : sum), 0);
  return { x: sumOf(0) / 10, y: sumOf(1) / 10 };
}

test('after any pans and zooms, a long river still ends where it should', () => {
  const spots = fc.tuple(fc.integer({ min: 170, max: 220 }), fc.integer({ min: 360, max: 420 }));
  const moves = fc.tuple(spots, fc.constantFrom(8.6, 9, 9.003, 9.7));
  const property = fc.property(fc.array(spots, { minLength: 300 }), fc.array(moves), (bends, cameras) => {
    const tiles = [{ lines: [riverAt(0, { coords: coordsOf(bends) })], banks: [], gauges: [] }];
    for (const [center, zoom] of cameras) {
      const view = viewOf({ ...under(...center), zoom }, SIZE);
      const drawn = endOf(buildRivers({ tiles, view }).strokes[0].path);
      const { x, y } = screenPoint(view, under(...bends.at(-1)));
      assert.ok(Math.hypot(drawn.x - x, drawn.y - y) < 0.15);
    }
  });
  fc.assert(property, { seed: 12, numRuns: 30 });
});

test('a river that was drawn whole is split once its gauges disagree, and joined again', () => {
  const [upper, lower] = [380, 50].map((x) => gaugeAt(under(x, 100)));
  const onRiver = [upper, lower].map(({ siteId }) => ({ siteId, levelPath: 1 }));
  const tiles = [{ lines: [riverAt(100)], banks: [], gauges: onRiver }];
  const endsWith = (flowClass) =>
    buildRivers({ tiles, gauges: [upper, { ...lower, flowClass }], view: CLOSE, now: NOW }).strokes.map(
      ({ pace, path }) => `${pace} to ${endOf(path).x}`,
    );
  assert.deepEqual(['normal', 'high', 'normal'].map(endsWith), [
    ['usual to 0'],
    ['usual to 200', 'fast to 0'],
    ['usual to 0'],
  ]);
});

test('a river takes its pace from its gauge', () => {
  const paceWith = (changes) => strokesOf([riverAt(100)], [gaugeAt(under(200, 100), changes)])[0].pace;
  assert.equal(paceWith({ flowClass: 'low' }), 'slow');
  assert.equal(paceWith({}), 'usual');
  assert.equal(paceWith({ flowClass: 'veryHigh' }), 'fast');
  assert.equal(paceWith({ flowClass: 'veryHigh', latestAt: NOW - 2 * DAY }), 'usual');
  assert.equal(paceWith({ ...NO_FLOW, status: 'flood' }), 'fast');
  assert.equal(paceWith({ ...NO_FLOW, floodCategory: 'minor' }), 'fast');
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
      ['still', 'M4000 1000l-1000 0 -1000 0'],
      ['fast', 'M2000 1000l-1000 0 -1000 0'],
      ['usual', 'M4000 1050l-1000 0 -1000 0 -1000 0 -1000 0'],
    ],
  );
});

test('a straight reach is drawn across the screen though both its ends are far outside', () => {
  const coords = coordsOf([
    [-900, 300],
    [1200, 400],
  ]);
  assert.equal(strokesOf([riverAt(0, { coords })])[0].dashedPath, 'M-9000 3000l21000 1000');
});
