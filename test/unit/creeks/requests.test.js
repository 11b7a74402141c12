import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { spotResources } from '../../../src/api/creeks.js';
import { creek } from './builders.js';

test('every spot in a 0.05° area asks for exactly the same things', async () => {
  const cell = fc.record({
    row: fc.integer({ min: 500, max: 980 }),
    column: fc.integer({ min: -2480, max: -1340 }),
  });
  const offset = fc.integer({ min: -2499, max: 2499 }).map((steps) => steps / 1e5);
  const pathsAt = (lat, lon, drainageSqMi) =>
    spotResources({ creek: { ...creek, lat, lon, drainageSqMi } }).map(({ path }) => path);
  const holds = fc.property(cell, offset, offset, fc.nat(500), ({ row, column }, north, east, sqMi) => {
    assert.deepEqual(pathsAt(row / 20 + north, column / 20 + east, sqMi), pathsAt(row / 20, column / 20, 1));
  });
  await fc.assert(holds, { seed: 16, numRuns: 300 });
});
