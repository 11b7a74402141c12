import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { areasOf, reportsToShow, withCountedAreas } from '../../../rules/reports/lists.js';
import { retryWords, eligibilityWords, stampWords } from '../../../rules/reports/messages.js';
import { EMPTY_OUTBOX, withAction, withShared } from '../../../rules/reports/outbox.js';
import { newReportSchema, reportSchema } from '../../../rules/reports/schemas.js';
import { addressOf, eligibilityOf, subjectOf } from '../../../rules/reports/eligibility.js';
import { HOUR, toIso } from '../../../rules/time.js';
import { US_UNITS } from '../../../rules/units.js';

const NOW = new Date(2027, 4, 1, 14).getTime();
const METRIC = { flowUnit: 'cms', heightUnit: 'm' };
const GAUGE = { siteId: '12096500', name: 'PUYALLUP RIVER AT ALDERTON, WA', lat: 47.1851, lon: -122.2296 };
const ALLOWED = { status: 'granted', canAskAgain: true, precise: true };
const FIX = { lat: 47.1012, lon: -122.2134, accuracyM: 50, at: NOW - 30_000 };
const AT_GAUGE = { kind: 'atWater', gauge: GAUGE, riverName: null };

const wireReport = (changes) => ({
  id: randomUUID(),
  areaLat: 47.2,
  areaLon: -122.25,
  areaLabel: 'Washington',
  clarity: 'clear',
  cfs: null,
  heightFt: null,
  flagCount: 0,
  createdAt: toIso(NOW - 2 * HOUR),
  expiresAt: toIso(NOW + 70 * HOUR),
  ...changes,
});
const report = (changes) => reportSchema.parse(wireReport(changes));

test('each thing in the way of posting has its own words', () => {
  const titleOf = (changes) =>
    eligibilityWords(
      eligibilityOf({ permission: ALLOWED, fix: FIX, place: AT_GAUGE, ...changes }, NOW),
      US_UNITS,
    ).title;
  const cases = [
    [{}, 'You’re at the Puyallup River'],
    [{ place: { kind: 'atWater', gauge: null, riverName: 'Rock Creek' } }, 'You’re at Rock Creek'],
    [{ place: { kind: 'atWater', gauge: null, riverName: null } }, 'You’re at the water'],
    [{ permission: { ...ALLOWED, status: 'denied' } }, 'Turn on location to post'],
    [{ permission: { ...ALLOWED, precise: false } }, 'Turn on precise location to post'],
    [{ fix: { ...FIX, at: NOW - 30_001 } }, 'Finding your location'],
    [{ fix: { ...FIX, accuracyM: 51 } }, 'Your location is too rough to post'],
    [{ place: { kind: 'loading' } }, 'Checking the river map'],
    [{ place: { kind: 'noRiverMap' } }, 'No river map is saved for this spot'],
    [{ place: { kind: 'tooFar', meters: 200 } }, 'Move within about 100 ft of the river or gauge to post'],
  ];
  for (const [changes, title] of cases) assert.equal(titleOf(changes), title);
});

test('a post names its gauge’s area, or else the fix’s, and never anything finer', () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const property = fc.property(degrees(90), degrees(180), (lat, lon) => {
    const addressAt = (place) => addressOf(subjectOf(place, { lat, lon }, GAUGE));
    assert.deepEqual(addressAt(AT_GAUGE), { siteId: GAUGE.siteId, areaLat: 47.2, areaLon: -122.25 });
    const ungauged = addressAt({ ...AT_GAUGE, gauge: null });
    assert.equal(newReportSchema.parse({ ...ungauged, debris: true }).siteId, null);
  });
  fc.assert(property, { seed: 1 });
});

test('a saved list loses what has expired or been flagged, and gains only later posts', () => {
  const [oldest, expired] = [0, 1].map((past) => report({ createdAt: toIso(NOW - 72 * HOUR - past) }));
  const flagged = report();
  const own = wireReport();
  const outbox = withShared(
    withAction(EMPTY_OUTBOX, { kind: 'flag', id: flagged.id }, NOW),
    own,
    NOW - 2 * HOUR,
  );
  const shownAfter = (listedAt) =>
    reportsToShow({ reports: [flagged, oldest, expired], listedAt }, outbox, NOW).map(({ id, isOwn }) => [
      id,
      isOwn,
    ]);

  assert.deepEqual(shownAfter(NOW - 3 * HOUR), [
    [own.id, true],
    [oldest.id, false],
  ]);
  // A newer list without it means that others have flagged it away.
  assert.deepEqual(shownAfter(NOW - HOUR), [[oldest.id, false]]);
});

test('an area counts its reports and prefers a gauge’s name to the state’s', () => {
  const gauged = report({ siteId: GAUGE.siteId, areaLabel: 'near Puyallup River' });
  assert.deepEqual(areasOf([report(), gauged, report({ areaLat: 47.25 })]), [
    { lat: 47.2, lon: -122.25, label: 'near Puyallup River', count: 2 },
    { lat: 47.25, lon: -122.25, label: 'Washington', count: 1 },
  ]);
});

test('areas that a cut-off list leaves out come from the server’s counts, until they expire', () => {
  const counted = [1, 73].map((hours) => ({
    areaLat: hours,
    areaLon: -122,
    count: 3,
    newestAt: NOW - hours * HOUR,
  }));
  const areas = withCountedAreas(areasOf([report()]), counted, NOW);
  assert.deepEqual(
    areas.map(({ lat, count }) => `${lat}: ${count}`),
    ['47.2: 1', '1: 3'],
  );
});

test('a stamp gives the reading at posting in the user’s units, and a wait is rounded up', () => {
  const stampOf = (changes, units) => stampWords(report(changes), units, NOW);
  assert.equal(stampOf({ cfs: 5120 }, METRIC), '2 h ago at 145 m³/s · Weather unavailable');
  assert.equal(stampOf({ cfs: 0, heightFt: 1 }, US_UNITS), '2 h ago at 0 cfs · Weather unavailable');
  assert.equal(stampOf({ heightFt: 3.2 }, US_UNITS), '2 h ago at 3.20 ft · Weather unavailable');
  assert.equal(retryWords(NOW + 1, NOW), 'Try again at 2:01 PM.');
});
