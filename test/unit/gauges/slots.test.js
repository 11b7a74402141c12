import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { frameOf, toSlots } from '../../../rules/gauges/slots.js';
import { playWeek } from '../../../rules/playback.js';
import { HOUR, MINUTE, nearestInTime, QUARTER_HOUR, SECOND } from '../../../rules/time.js';

test('each slot holds the nearest reading within 7.5 minutes', () => {
  const halfMinutes = fc.uniqueArray(fc.integer({ min: -40, max: 200 }));
  const agreesWithSearch = fc.property(halfMinutes, (times) => {
    const readings = times.sort((a, b) => a - b).map((n) => ({ t: n * 30 * SECOND, value: n % 7 || null }));
    const nearest = (slot) => nearestInTime(readings, slot * QUARTER_HOUR, 7.5 * MINUTE)?.value ?? null;
    assert.deepEqual(toSlots(readings, { start: 0, count: 6 }), [0, 1, 2, 3, 4, 5].map(nearest));
  });
  fc.assert(agreesWithSearch, { seed: 1, numRuns: 1000 });
});

test('a frame ends at the last quarter-hour, or with its last day', () => {
  const now = Date.parse('2027-01-07T12:20Z');
  const frame = (days, date) => frameOf({ days, lastDay: date && Date.parse(date) }, now);
  assert.deepEqual(frame(1), { start: Date.parse('2027-01-06T12:30Z'), count: 96 });
  assert.deepEqual(frame(7, '2026-05-31'), { start: Date.parse('2026-05-25'), count: 672 });
  assert.deepEqual(frame(7, '2027-01-13'), { start: Date.parse('2027-01-07'), count: 50 });
});

test('a playback step takes the newest reading of the 2 hours up to it, and invents none', () => {
  const readings = [
    [0, 100],
    [3, 200],
    [4, null],
    [5.25, 10],
  ].map(([hour, value]) => ({ t: hour * HOUR, value }));
  const play = (param) =>
    playWeek({ readings: { [param]: readings }, medians: Array(168).fill(100), start: 0 });
  assert.equal(play('flow').classes, '22235500'.padEnd(168, '5'));
  assert.equal(play('flow').rising, '0001'.padEnd(168, '0'));
  assert.equal(play('height').classes, '5'.repeat(168));
  assert.equal(play('height').rising, play('flow').rising);
});
