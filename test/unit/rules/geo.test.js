import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  areaOf,
  boxAround,
  boxContains,
  distanceMeters,
  latOfMercator,
  lonOfMercator,
  mercatorX,
  mercatorY,
  widenToWholeDegrees,
  wrapLon,
} from '../../../rules/geo.js';

const RUNS = { seed: 31, numRuns: 500 };

const degrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((whole) => whole / 1e5);
const point = fc.record({ lat: degrees(85), lon: degrees(180) });

const assertClose = (actual, expected, within) =>
  assert.ok(Math.abs(actual - expected) <= within, `${actual} is not within ${within} of ${expected}`);

test('distance is along the great circle, also across 180°', () => {
  assertClose(distanceMeters({ lat: 38, lon: -77 }, { lat: 39, lon: -77 }), 111_195, 1);
  assertClose(distanceMeters({ lat: 60, lon: 179.5 }, { lat: 60, lon: -179.5 }), 55_597, 1);
  assertClose(distanceMeters({ lat: 10, lon: 20 }, { lat: -10, lon: -160 }), 20_015_114, 1);
});

test('distance is the same both ways, and no detour shortens it', async () => {
  const isMetric = fc.property(point, point, point, (a, b, via) => {
    assert.equal(distanceMeters(a, a), 0);
    assertClose(distanceMeters(a, b), distanceMeters(b, a), 1e-6);
    assert.ok(distanceMeters(a, b) <= distanceMeters(a, via) + distanceMeters(via, b) + 1);
  });
  await fc.assert(isMetric, RUNS);
});

test('longitudes wrap', () => {
  assert.deepEqual([180, -180, 181, -181, 725].map(wrapLon), [180, -180, -179, 179, 5]);
});

test('a box holds its edges, and crosses 180° when west is above east', () => {
  const inside = (box, lons, lat) => lons.filter((lon) => boxContains(box, { lat, lon }));
  assert.deepEqual(inside([-78, 38, -77, 39], [-78.1, -78, -77, -76.9], 39), [-78, -77]);
  assert.deepEqual(inside([-78, 38, -77, 39], [-77.5], 39.1), []);
  assert.deepEqual(inside([170, 50, -170, 60], [169, 175, -175, -169, 0], 55), [175, -175]);
});

test('the box around a point holds everything in reach, and so does its widening', async () => {
  const nearby = fc
    .tuple(point, degrees(3), degrees(3))
    .map(([center, north, east]) => [center, { lat: center.lat + north, lon: wrapLon(center.lon + east) }]);
  const holds = fc.property(fc.oneof(nearby, fc.tuple(point, point)), ([center, other]) => {
    const box = boxAround(center, distanceMeters(center, other) + 0.01);
    assert.ok(boxContains(box, other));
    assert.ok(boxContains(widenToWholeDegrees(box), other));
    assert.ok(widenToWholeDegrees(box).every(Number.isInteger));
  });
  await fc.assert(holds, RUNS);
});

test('an area is the nearest point of the 0.05° grid', async () => {
  assert.deepEqual(areaOf({ lat: 38.9498, lon: -77.1276 }), { lat: 38.95, lon: -77.15 });
  assert.deepEqual(areaOf({ lat: -0.01, lon: -0.02 }), { lat: 0, lon: 0 });
  const isOnGrid = fc.property(point, (exact) => {
    const area = areaOf(exact);
    assert.deepEqual(areaOf(area), area);
    for (const axis of ['lat', 'lon']) {
      assert.match(String(area[axis]), /^-?\d+(\.\d5?)?$/);
      assertClose(area[axis], exact[axis], 0.025 + 1e-9);
    }
  });
  await fc.assert(isOnGrid, RUNS);
});

test('Mercator maps the world onto the unit square and back', async () => {
  assert.deepEqual([mercatorX(-180), mercatorX(0), mercatorY(0)], [0, 0.5, 0.5]);
  assertClose(mercatorY(90), 0, 1e-5);
  assertClose(mercatorY(-90), 1, 1e-5);
  const returns = fc.property(point, ({ lat, lon }) => {
    assertClose(latOfMercator(mercatorY(lat)), lat, 1e-9);
    assertClose(lonOfMercator(mercatorX(lon)), lon, 1e-9);
  });
  await fc.assert(returns, RUNS);
});
