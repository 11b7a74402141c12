import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { distanceMeters } from '../../../rules/geo.js';
import { locateWater } from '../../../rules/rivers/proximity.js';
import { tilesAround } from '../../../rules/rivers/wantedTiles.js';
import { needsShared, sharedPath } from '../../support/shared.js';
import { between, metersToWater } from './bruteForce.js';
import { flowline, moved, positionsFrom, readWater, tileOf } from './water.js';

const recorded = (name) =>
  JSON.parse(readFileSync(sharedPath('recordings', 'rivers', `fabric-${name}.json`))).features;

const shapesOf = ({ lines = [], areas = [], lakes = [] }) => ({
  paths: lines.flatMap(({ geometry }) => geometry.coordinates),
  polygons: [...areas, ...lakes].flatMap(({ geometry }) => geometry.coordinates),
});

async function locatorFor(features) {
  // The outlines were recorded without lines, and a map with no line at all counts as no map.
  const distantLine = flowline(
    positionsFrom({ lat: 38.9, lon: -77.1 }, [
      [0, 0],
      [100, 0],
    ]),
  );
  const distantTile = await tileOf('11/585/783', { lines: [distantLine] });
  const built = new Map();
  return async (point) => {
    const keys = tilesAround(point);
    for (const key of keys) if (!built.has(key)) built.set(key, await tileOf(key, features));
    return locateWater({ point, gauges: [], tiles: [distantTile, ...keys.map((key) => built.get(key))] });
  };
}

/** The point `meters` to the left of a segment's middle. */
function beside([a, b], meters) {
  const middle = between(a, b, 0.5);
  const heading = Math.atan2(b[1] - a[1], (b[0] - a[0]) * Math.cos((middle.lat * Math.PI) / 180));
  return moved(middle, -Math.sin(heading) * meters, Math.cos(heading) * meters);
}

/** Walks away from the longest segment of `path` that has 200 m of dry land beside it. */
function walkInland(path, shapes) {
  const lengthOf = ([a, b]) => distanceMeters(between(a, b, 0), between(a, b, 1));
  return path
    .slice(1)
    .map((end, i) => [path[i], end])
    .sort((a, b) => lengthOf(b) - lengthOf(a))
    .flatMap((segment) => [1, -1].map((side) => (meters) => beside(segment, side * meters)))
    .find((walk) => metersToWater(walk(200), shapes) > 199.9);
}

const WATERS = {
  'the tidal Patapsco': () => ({ areas: recorded('nhdarea-baltimore').filter(({ id }) => id === 22336557) }),
  'Prettyboy Reservoir, with its island': () => ({
    lakes: recorded('nhdwaterbody-baltimore').filter(({ id }) => id === 11686926),
  }),
  'the Tobacco River': () => ({ lines: recorded('flowlines-bbox') }),
};

for (const [name, load] of Object.entries(WATERS)) {
  test(`${name}: the edge and 30 m pass; 31 m and 200 m fail`, needsShared, async () => {
    const features = load();
    const shapes = shapesOf(features);
    const locate = await locatorFor(features);
    const walk = walkInland(shapes.paths[0] ?? shapes.polygons[0][0], shapes);
    for (const meters of [0, 30]) assert.equal((await locate(walk(meters))).kind, 'atWater');
    for (const meters of [31, 200]) assert.equal(Math.round((await locate(walk(meters))).meters), meters);
  });

  test(`${name}: tiles agree with the unclipped shapes to half a meter`, needsShared, async () => {
    const features = load();
    const shapes = shapesOf(features);
    const locate = await locatorFor(features);
    const vertex = fc.constantFrom(...shapes.paths.flat(), ...shapes.polygons.flat(2));
    const offset = fc.integer({ min: -150, max: 150 });
    const agrees = fc.asyncProperty(vertex, offset, offset, async ([lon, lat], east, north) => {
      const point = moved({ lat, lon }, east, north);
      const truth = metersToWater(point, shapes);
      const place = await locate(point);
      return place.kind === 'atWater' ? truth < 31 : Math.abs(place.meters - truth) < 0.5;
    });
    await fc.assert(agrees, { seed: 4, numRuns: 150, unbiased: true });
  });
}

test('the adapter reads every recorded row, and keeps only rivers', needsShared, async () => {
  const { reaches, outlines, lostRows } = await readWater({
    lines: [...recorded('flowlines-post-2'), ...recorded('flowlines-post-5'), ...recorded('flowlines-empty')],
    areas: [...recorded('nhdarea-baltimore'), ...recorded('nhdarea-submerged-stream')],
    lakes: recorded('nhdwaterbody-bbox'),
  });
  assert.deepEqual([reaches.length, outlines.length, lostRows], [7, 4, 0]);
  assert.deepEqual(
    reaches
      .slice(0, 2)
      .map((reach) => [reach.name, reach.order, reach.levelPath, Math.round(reach.drainageSqMi)]),
    [
      [null, 3, 630004361, 61],
      ['Yahara River', 3, 510014902, 74],
    ],
  );
});
