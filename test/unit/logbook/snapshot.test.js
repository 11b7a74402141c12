import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { frameOf } from '../../../rules/gauges/slots.js';
import { editOf, problemsOf } from '../../../rules/logbook/draft.js';
import { NO_SNAPSHOT, snapshotAt, windowsAround } from '../../../rules/logbook/snapshot.js';
import { DAY, HOUR, MINUTE, QUARTER_HOUR, toIso } from '../../../rules/time.js';
import { entryWith, POTOMAC } from '../../support/entries.js';
import { SEEDED } from './arbitraries.js';
import { NOW } from './install.js';

const { siteId } = POTOMAC;
const NOON = Date.parse('2026-04-11T12:00:00Z');

/** A chart from 6 hours before noon. `flows` are by minutes from noon, and each height is a hundredth. */
function chartOf(flows, { untilMinutes = 360, ...fields } = {}) {
  const flow = Array.from({ length: 25 + untilMinutes / 15 }, (_, slot) => flows[slot * 15 - 360] ?? null);
  const height = flow.map((cfs) => cfs && cfs / 100);
  return {
    siteId,
    start: NOON - 6 * HOUR,
    stepMinutes: 15,
    flow,
    height,
    temperature: flow.map((cfs) => (cfs === 0 ? 12.5 : null)),
    turbidity: [],
    partial: false,
    fetchedAt: NOW,
    ...fields,
  };
}

const at = (minutes, ...rest) => snapshotAt({ siteId, at: toIso(NOON + minutes * MINUTE) }, ...rest);

test('the snapshot is the nearest reading within 2 hours', () => {
  const charts = [chartOf({ 0: 0, 60: 500 })];
  assert.deepEqual(at(29, charts), {
    ...NO_SNAPSHOT,
    cfs: 0,
    heightFt: 0,
    waterTempC: 12.5,
    snapshotFinal: true,
  });
  assert.equal(at(31, charts).cfs, 500);
  assert.equal(at(-120, charts).cfs, 0);
  assert.equal(at(180, charts).cfs, 500);
  assert.deepEqual(at(-121, charts), { ...NO_SNAPSHOT, snapshotFinal: true });
  assert.deepEqual(at(181, charts), { ...NO_SNAPSHOT, snapshotFinal: true });
});

test('it is not final while a nearer reading can still come', () => {
  const savedAtNoon = chartOf({ 0: 500 }, { untilMinutes: 0, fetchedAt: NOON });
  const awaitingReadings = chartOf({ 0: 500 }, { fetchedAt: NOON + 6 * HOUR });
  const hourlyHistory = chartOf({ 0: 500 }, { partial: true });
  for (const chart of [savedAtNoon, awaitingReadings, hourlyHistory]) {
    assert.deepEqual(at(90, [chart]), { ...NO_SNAPSHOT, cfs: 500, heightFt: 5, snapshotFinal: false });
    assert.deepEqual(at(200, [chart]), NO_SNAPSHOT);
  }
});

test('a sudden drop does not count while it is the last reading', () => {
  const flood = { 0: 2580, 15: 2670, 30: 938 };
  const fresh = { untilMinutes: 45, fetchedAt: NOON + HOUR };
  const doubted = at(30, [chartOf(flood, fresh)]);
  assert.deepEqual([doubted.cfs, doubted.snapshotFinal], [2670, false]);
  const agreed = at(30, [chartOf({ ...flood, 45: 930 }, fresh)]);
  assert.deepEqual([agreed.cfs, agreed.snapshotFinal], [938, true]);
});

test('a later chart overrules an earlier one, and another gauge’s numbers never count', () => {
  const withdrawn = chartOf({ 0: 9000 }, { fetchedAt: NOON });
  assert.equal(at(0, [withdrawn, chartOf({ 30: 510 })]).cfs, 510);
  assert.deepEqual(at(0, [chartOf({ 0: 500 }, { siteId: '12096500' })]), NO_SNAPSHOT);

  const lagging = [chartOf({ 0: 500 }, { untilMinutes: 60, fetchedAt: NOON + HOUR })];
  const gauge = { siteId, latestAt: NOON + HOUR, latestCfs: 640, heightAt: null, latestHeightFt: null };
  assert.deepEqual(at(70, lagging, gauge), { ...NO_SNAPSHOT, cfs: 640, heightFt: 5, snapshotFinal: false });
  assert.equal(at(70, lagging, { ...gauge, siteId: '12096500' }).cfs, 500);
});

test('the windows asked for hold every reading in reach, and name no day but a week’s last', () => {
  const nearWeekEnd = fc
    .integer({ min: -150, max: 150 })
    .map((minutes) => Date.parse('2026-04-09') + minutes * MINUTE);
  const daysBack = (days) => fc.nat(days * 24 * 60).map((minutes) => NOW - minutes * MINUTE);
  const property = fc.property(fc.oneof(nearWeekEnd, daysBack(20), daysBack(9000)), (time) => {
    const windows = windowsAround(toIso(time), NOW);
    const frames = windows.map(({ days, end }) =>
      frameOf({ days, lastDay: end ? Date.parse(end) : null }, NOW),
    );
    for (const edge of [time - 2 * HOUR, Math.min(time + 2 * HOUR, NOW)]) {
      assert.ok(frames.some(({ start, count }) => start <= edge && edge < start + count * QUARTER_HOUR));
    }
    assert.ok(windows.every(({ end }) => !end || new Date(end).getUTCDay() === 3));
  });
  fc.assert(property, SEEDED);
});

test('an edit keeps the snapshot and weather only while the entry stays where and when it was', () => {
  const weather = { tempC: 5, condition: 'fog', windKph: 0, precipMm: 0 };
  const entry = entryWith({ ...POTOMAC, cfs: 500, heightFt: 5, snapshotFinal: true, weather });
  const edited = (changes, now = NOW) => ({
    ...entry,
    ...editOf(entry, changes, NO_SNAPSHOT, now),
  });

  assert.deepEqual(edited({ note: 'More' }), { ...entry, note: 'More', updatedAt: toIso(NOW) });
  for (const move of [{ at: toIso(NOON) }, { siteId: '12096500' }]) {
    assert.deepEqual(edited(move), {
      ...entry,
      ...move,
      ...NO_SNAPSHOT,
      weather: null,
      updatedAt: toIso(NOW),
    });
  }
  assert.ok(edited({ rating: 1 }, NOON).updatedAt > entry.updatedAt, 'later, even by a clock that went back');
});

test('a draft in the future or with too long a note says so', () => {
  const entry = entryWith();
  assert.deepEqual(problemsOf(entry, { at: toIso(NOW), note: '🐟'.repeat(1000) }, NOW), {
    at: null,
    note: null,
    blank: null,
  });
  assert.deepEqual(problemsOf(entry, { at: toIso(NOW + DAY), note: 'a'.repeat(1001) }, NOW), {
    at: 'Choose a time that isn’t in the future.',
    note: 'Shorten your note by 1 character.',
    blank: null,
  });
});

test('a visit at a lone dip or spike gets the flow and height beside it', () => {
  for (const lone of [900, 9000]) {
    const { cfs, heightFt, snapshotFinal } = at(15, [chartOf({ 0: 2600, 15: lone, 30: 2600 })]);
    assert.deepEqual([cfs, heightFt, snapshotFinal], [2600, 26, true]);
  }
});
