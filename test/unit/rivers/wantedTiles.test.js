import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { boxAround, distanceMeters } from '../../../rules/geo.js';
import { GAUGE_REACH_M } from '../../../rules/rivers/proximity.js';
import { parseTileKey, tileAt, tilesInBox } from '../../../rules/rivers/tiles.js';
import { tilesAround, tilesForFix, tilesForView } from '../../../rules/rivers/wantedTiles.js';
import { moved } from './water.js';

const RUNS = { seed: 7, numRuns: 500 };
const whole = (min, max) => fc.integer({ min, max });

const inCell = fc.tuple(whole(-2499, 2499), whole(-2499, 2499));
const twoPointsOfOneCell = fc
  .tuple(whole(510, 970), whole(-2470, -1360), inCell, inCell)
  .map(([row, column, ...offsets]) =>
    offsets.map(([north, east]) => ({ lat: row / 20 + north / 1e5, lon: column / 20 + east / 1e5 })),
  );
const gaugeOffsets = fc.array(fc.tuple(whole(-25000, 25000), whole(-25000, 25000)));

function viewAt({ lat, lon }, zoom) {
  const halfWidth = (180 * 390) / (256 * 2 ** zoom);
  const halfHeight = halfWidth * 1.7;
  return { zoom, box: [lon - halfWidth, lat - halfHeight, lon + halfWidth, lat + halfHeight] };
}

const assertHolds = (keys, needed) =>
  assert.deepEqual(
    needed.filter((key) => !keys.includes(key)),
    [],
  );

test('fixes in one 0.05° cell ask for the same tiles in the same order, and get all that they need', () => {
  const holds = fc.property(twoPointsOfOneCell, gaugeOffsets, ([fix, other], offsets) => {
    const gauges = offsets.map(([east, north]) => moved(fix, east, north));
    const keys = tilesForFix(fix, gauges);
    assert.deepEqual(tilesForFix(other, gauges), keys);
    const reachable = gauges.filter((gauge) => distanceMeters(fix, gauge) <= GAUGE_REACH_M);
    assertHolds(keys, [
      ...tilesInBox(boxAround(fix, 1000), 11),
      ...reachable.map((gauge) => tileAt(gauge, 11)),
    ]);
    assertHolds(tilesAround(fix, GAUGE_REACH_M), tilesInBox(boxAround(fix, GAUGE_REACH_M), 11));
  });
  fc.assert(holds, RUNS);
});

test('views centered in one 0.05° cell ask for the same tiles, however close, and are filled', () => {
  const holds = fc.property(twoPointsOfOneCell, whole(70, 200), ([center, other], tenths) => {
    const view = viewAt(center, tenths / 10);
    const keys = tilesForView(view);
    assert.deepEqual(tilesForView(viewAt(other, view.zoom)), keys);
    assertHolds(keys, tilesInBox(view.box, parseTileKey(keys[0]).z));
  });
  fc.assert(holds, RUNS);
});

test('each map zoom has its level, and places without river data ask for nothing', () => {
  const levelAt = (zoom) => tilesForView(viewAt({ lat: 39, lon: -77 }, zoom)).map(parseTileKey)[0]?.z;
  assert.deepEqual([6.9, 7, 8.9, 9, 10.9, 11, 19].map(levelAt), [undefined, 7, 7, 9, 9, 11, 11]);
  assert.deepEqual(tilesForView({ box: [179, 51, -179, 53], zoom: 8 }), []);
  const hilo = { lat: 19.7, lon: -155.1 };
  assert.deepEqual(tilesForFix(hilo, [hilo]), []);
});
