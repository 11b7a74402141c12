import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { locateWater } from '../../../rules/rivers/proximity.js';
import { tileAt, tileBox } from '../../../rules/rivers/tiles.js';
import { tileSchema } from '../../../rules/rivers/wire.js';
import { metersToWater } from './bruteForce.js';
import { fineTilesOf, flowline, moved, outline, positionsFrom, tileOf } from './water.js';

const whole = (min, max) => fc.integer({ min, max });

const tileCorner = fc.tuple(whole(320, 640), whole(690, 878)).map(([x, y]) => {
  const [lon, lat] = tileBox(`11/${x}/${y}`);
  return { lat, lon };
});

const star = (center, radii) =>
  positionsFrom(
    center,
    radii.map((radius, i) =>
      [Math.cos, Math.sin].map((part) => radius * part((2 * Math.PI * i) / radii.length)),
    ),
  );

test('where four tiles meet, distances agree with brute force to half a meter', async () => {
  const offset = fc.tuple(whole(-700, 700), whole(-700, 700));
  const drawing = fc.record({
    corner: tileCorner,
    line: fc.uniqueArray(offset, { minLength: 2, maxLength: 4, selector: String }),
    center: offset,
    shore: fc.array(whole(220, 900), { minLength: 8, maxLength: 20 }),
    island: fc.array(whole(20, 190), { minLength: 4, maxLength: 8 }),
    points: fc.array(offset, { minLength: 6, maxLength: 6 }),
  });
  const agrees = fc.asyncProperty(drawing, async ({ corner, line, center, shore, island, points }) => {
    const path = positionsFrom(corner, line);
    const lake = outline([shore, island].map((radii) => star(moved(corner, ...center), radii)));
    const tiles = await fineTilesOf(corner, 100, { lines: [flowline(path)], areas: [lake] });
    const nearSeams = points.flatMap(([east, north]) => [
      [east, north],
      [east % 9, north],
      [east, north % 9],
    ]);
    for (const point of nearSeams.map(([east, north]) => moved(corner, east, north))) {
      const truth = metersToWater(point, { paths: [path], polygons: lake.geometry.coordinates });
      const { kind, meters } = locateWater({ point, gauges: [], tiles });
      assert.ok(
        kind === 'atWater' ? truth < 31 : Math.abs(meters - truth) < 0.5,
        `${kind} ${meters}: ${truth}`,
      );
    }
  });
  await fc.assert(agrees, { seed: 11, numRuns: 150, unbiased: true });
});

test('reaches in any order join into one line that runs downstream, and a loop is not lost', async () => {
  const origin = { lat: 38.9, lon: -77.1 };
  const key = tileAt(origin, 11);
  const zigzag = positionsFrom(
    origin,
    Array.from({ length: 7 }, (_, i) => [i * 100, (i % 2) * 100]),
  );
  const reaches = zigzag.slice(1).map((end, i) => flowline([zigzag[i], end]));
  const joins = fc.asyncProperty(fc.shuffledSubarray(reaches, { minLength: 6 }), async (lines) => {
    const tile = await tileOf(key, { lines });
    assert.deepEqual(
      tile.lines.map(({ coords }) => coords.length),
      [14],
    );
    assert.ok(zigzag.flat().every((degrees, i) => Math.abs(tile.lines[0].coords[i] - degrees) < 2e-6));
  });
  await fc.assert(joins, { seed: 5, numRuns: 30 });

  const loop = await tileOf(key, { lines: [...reaches, flowline([zigzag[6], zigzag[0]])] });
  assert.deepEqual(
    loop.lines.map(({ coords }) => coords.length),
    [16],
  );
});

test('a damaged tile is refused', () => {
  const line = { order: 1, levelPath: 1, name: null, path: '??AA' };
  const tile = {
    key: '9/1/1',
    fetchedAt: '2027-01-01T00:00:00Z',
    partial: false,
    lines: [line],
    banks: [],
    gauges: [],
  };
  assert.equal(tileSchema.parse(tile).lines[0].coords.length, 4);
  for (const damage of [{ key: '8/1/1' }, { banks: null }, { lines: [{ ...line, path: '<html>' }] }]) {
    assert.equal(tileSchema.safeParse({ ...tile, ...damage }).success, false);
  }
});
