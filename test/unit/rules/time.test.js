import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { QUARTER_HOUR, floorTo, nearestInTime, toIso, utcDate } from '../../../rules/time.js';

test('a time is floored to its step', () => {
  const floored = (iso) => toIso(floorTo(Date.parse(iso), QUARTER_HOUR));
  assert.equal(floored('2027-01-07T12:29:59.999Z'), '2027-01-07T12:15:00.000Z');
  assert.equal(floored('2027-01-07T12:30:00.000Z'), '2027-01-07T12:30:00.000Z');
});

test('times are written in UTC, so the hour that repeats in the fall stays two hours', () => {
  assert.equal(toIso(Date.parse('2026-11-01T01:00:00-04:00')), '2026-11-01T05:00:00.000Z');
  assert.equal(toIso(Date.parse('2026-11-01T01:00:00-05:00')), '2026-11-01T06:00:00.000Z');
  assert.equal(utcDate(Date.parse('2028-02-28T20:00:00-05:00')), '2028-02-29');
  assert.equal(toIso(null), null);
});

test('the nearest reading may be on the limit, and is the earlier on a tie', () => {
  assert.deepEqual(nearestInTime([{ t: 110 }, { t: 90 }], 100, 10), { t: 90 });
  assert.equal(nearestInTime([{ t: 111 }, { t: 89 }], 100, 10), null);
  assert.equal(nearestInTime([], 100, 10), null);
});

test('the nearest reading agrees with a full sort', async () => {
  const agrees = fc.property(fc.uniqueArray(fc.nat(40)), fc.nat(40), fc.nat(10), (times, time, within) => {
    const gap = (t) => Math.abs(t - time);
    const [nearest] = times.filter((t) => gap(t) <= within).sort((a, b) => gap(a) - gap(b) || a - b);
    const readings = times.map((t) => ({ t }));
    assert.equal(nearestInTime(readings, time, within)?.t, nearest);
  });
  await fc.assert(agrees, { seed: 33, numRuns: 500 });
});
