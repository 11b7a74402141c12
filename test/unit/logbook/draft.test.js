import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { draftsSchema, editOf, placeOf, problemsOf, withChanges } from '../../../rules/logbook/draft.js';
import { NO_SNAPSHOT } from '../../../rules/logbook/snapshot.js';
import { formatEntryTime, sameClockTime, withZone, zoneOf } from '../../../rules/logbook/zones.js';
import { HOUR, toIso } from '../../../rules/time.js';
import { ZONES } from '../../../rules/zoneText.js';
import { zoneNamed } from '../../../server/lib/zones.js';
import { entryWith } from '../../support/entries.js';
import { NOW } from './install.js';

process.env.TZ = 'America/New_York';

const SKAGIT = { siteId: '12200500', gaugeName: 'SKAGIT RIVER', timeZone: 'America/Los_Angeles' };
const EIGHT_IN_NEW_YORK = '2027-01-02T13:00:00.000Z';
const EIGHT_IN_WASHINGTON = '2027-01-02T16:00:00.000Z';

test('each zone agrees with the time zone database since 1976, around every change of the clocks too', () => {
  const anyHour = fc.integer({ min: Date.UTC(1976) / HOUR, max: Date.UTC(2037) / HOUR });
  // Alaska had other zones until 1983, and Guam had daylight time until 1977.
  const property = fc.property(fc.constantFrom(...Object.keys(ZONES)), anyHour, (timeZone, hour) => {
    fc.pre(hour * HOUR > Date.UTC(1984) || !/Anchorage|Guam/.test(timeZone));
    assert.equal(zoneOf({ timeZone })(hour * HOUR), zoneNamed(timeZone)(hour * HOUR));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });

  const [ours, theirs] = [zoneOf(SKAGIT), zoneNamed(SKAGIT.timeZone)];
  for (const year of [1985, 2006, 2027]) {
    for (let time = Date.UTC(year, 2); time < Date.UTC(year, 11); time += HOUR)
      assert.equal(ours(time), theirs(time));
  }
});

test('8 AM at a Washington gauge, typed in New York, is 8 AM there, whichever is chosen first', () => {
  const typed = toIso(sameClockTime(Date.parse(EIGHT_IN_NEW_YORK), { to: zoneOf(SKAGIT) }));
  assert.equal(typed, EIGHT_IN_WASHINGTON);
  assert.equal(formatEntryTime(entryWith({ ...SKAGIT, at: typed }), NOW), 'Sat, Jan 2, 8:00 AM PST');

  const blank = entryWith({ at: toIso(NOW) });
  assert.equal(
    withChanges(blank, { at: EIGHT_IN_NEW_YORK }, SKAGIT, { isNew: true }).at,
    EIGHT_IN_WASHINGTON,
  );
  assert.deepEqual(withChanges(blank, {}, SKAGIT, { isNew: true }), SKAGIT, '"now" stays now');
});

test('an older entry takes its gauge’s zone, and a favorite that is off for the season its neighbor’s', () => {
  const neighbor = { siteId: '12194000', lat: 48.5, lon: -121.8, timeZone: SKAGIT.timeZone };
  assert.equal(withZone(entryWith({ siteId: neighbor.siteId }), () => neighbor).timeZone, SKAGIT.timeZone);
  const favorite = { siteId: SKAGIT.siteId, name: SKAGIT.gaugeName, lat: 48.4, lon: -122.3 };
  assert.deepEqual(placeOf(favorite, [neighbor]), SKAGIT);
});

test('saving a draft sets only what it changed, and an untouched one is no edit', () => {
  const entry = entryWith({ note: 'edited elsewhere', rating: 2 });
  const saved = (changes) => ({ ...entry, ...editOf(entry, changes, NO_SNAPSHOT, NOW) });
  assert.deepEqual(saved({ rating: 5 }), { ...entry, rating: 5, updatedAt: toIso(NOW) });
  assert.deepEqual(saved({}), entry);
  const drafts = { [entry.id]: { start: null, changes: { note: 'x'.repeat(1500) } } };
  assert.deepEqual(draftsSchema.parse(drafts), drafts);
});

test('an entry needs something besides its time', () => {
  const blankOf = (fields) => problemsOf(entryWith(), entryWith(fields), NOW).blank;
  assert.match(blankOf({ note: ' \n' }), /Add a gauge/);
  assert.deepEqual([SKAGIT, { rating: 1 }, { note: 'Cold' }].map(blankOf), [null, null, null]);
});
