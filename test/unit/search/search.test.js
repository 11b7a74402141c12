import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { fullName } from '../../../rules/gauges/names/index.js';
import { distanceMeters } from '../../../rules/geo.js';
import { prepareSearch, searchRivers } from '../../../rules/search/index.js';
import { closingText, guessText } from '../../../rules/search/words.js';

const RUNS = { seed: 22, numRuns: 300 };

const gauge = (siteId, name, stateCd, lat = 40, lon = -100) => ({ siteId, name, stateCd, lat, lon });

const skagit = {
  ...gauge('12200500', 'SKAGIT RIVER NEAR MOUNT VERNON, WA', 'WA', 48.4, -122.3),
  drainageSqMi: 3100,
};
const upperSkagit = gauge('12178000', 'SKAGIT RIVER AT NEWHALEM, WA', 'WA', 48.7, -121.2);
const fisher = gauge('12200701', 'FISHER CR NR SKAGIT CITY, WA', 'WA', 48.3, -122.3);
const potomac = gauge('01646500', 'POTOMAC RIVER NEAR WASH, DC LITTLE FALLS PUMP STA', 'MD');
const heeia = gauge('16465000', 'Heeia Str at Kaneohe, Oahu, HI', 'HI', 21.4, -157.8);
const solomon = gauge('06871000', 'NF SOLOMON R AT GLADE, KS', 'KS');
const shenandoah = gauge('01632000', 'N F SHENANDOAH RIVER AT COOTES STORE, VA', 'VA');
const catawba = gauge('02145000', 'SOUTH FORK CATAWBA RIVER AT LOWELL, NC', 'NC');
const mary = gauge('05017500', 'St. Mary River near Babb MT', 'MT');
const fox = gauge('05549500', "FOX RIVER AT MOORE'S L&D ON US12 NR MC HENRY, IL", 'IL', 42.3, -88.3);
const foxtail = gauge('03378635', 'FOXTAIL C NR EFFINGHAM, IL', 'IL', 39.1, -88.6);
const darbonne = gauge('07365000', "Byu D'Arbonne nr Mt. Union, LA", 'LA');
const arkansas = gauge('NWS-CNCC2', 'Arkansas River at Cañon City', 'CO');

const GAUGES = [
  fisher,
  upperSkagit,
  skagit,
  heeia,
  potomac,
  solomon,
  shenandoah,
  catawba,
  mary,
  foxtail,
  fox,
  darbonne,
  arkansas,
];

const searchGauges = (...search) => searchRivers(...search).results.flatMap(({ matches }) => matches);
const guessOf = (query) => guessText(searchRivers(GAUGES, query));

function assertFinds(expected, ...queries) {
  for (const query of queries) assert.deepEqual(searchGauges(GAUGES, query), expected, query);
}

test('words match in any order, case and punctuation, while they are being typed', () => {
  assertFinds([skagit], 'skagit mount vernon', '  Vernon,  SKAGIT ', 'ska mou v', 'skagit (mount-vernon)');
});

test('either spelling finds the other', () => {
  assertFinds([skagit], 'skagit mt vernon', 'Skagit Rv nr Mt. Vernon');
  assertFinds([solomon, shenandoah], 'north fork', 'nf', 'north fk');
  assertFinds([catawba], 'sf catawba', 's. fk. catawba');
  assertFinds([mary], 'saint mary', 'st mary babb');
  assertFinds([fisher], 'fisher creek', 'fisher ck');
  assertFinds([foxtail], 'foxtail cr', 'ef');
  assertFinds([fox], 'lock and dam', 'L & D');
});

test('accents, apostrophes and joined words make no difference', () => {
  assertFinds([arkansas], 'canon city', 'CAÑON', 'can\u0303on');
  assertFinds([heeia], 'Heʻeia', "he'eia", 'Kāneʻohe');
  assertFinds([darbonne], 'D’Arbonne', 'darbonne', 'arbonne', 'd arbonne');
  assertFinds([fox], 'moores', 'moore’s', 'mchenry', 'mc henry', 'us 12', 'U.S. 12', 'fox us12');
});

test('a state is found by its name or code', () => {
  assertFinds([solomon], 'north fork kansas', 'north fork KS', 'kans');
  assertFinds([catawba], 'fork north carolina');
  assertFinds([arkansas], 'arkansas colorado');
  assertFinds([skagit, darbonne], 'mount');
});

test('a linking word never prevents a match, and settles a tie', () => {
  assertFinds([skagit], 'the skagit at mount vernon in washington');
  assertFinds([skagit, upperSkagit, fisher], 'skagit near');
});

test('a site number is found as people type and paste it', () => {
  assertFinds([potomac], '01646500', '0164', 'USGS 01646500', 'usgs-01646500', 'USGS 0164', '#01646500 ');
  assertFinds([potomac], 'Potomac River Near Wash, DC - USGS-01646500');
  assertFinds([arkansas], 'NWS-CNCC2', 'cncc2', 'nws-cn');
  assert.deepEqual(searchGauges(GAUGES, '1646500', { near: heeia }), [potomac, heeia]);
});

test('the river outranks the place, a whole word its start, and then the nearest comes first', () => {
  assert.deepEqual(searchGauges(GAUGES, 'skagit', { near: fisher }), [upperSkagit, skagit, fisher]);
  assert.deepEqual(searchGauges(GAUGES, 'fox', { near: foxtail }), [fox, foxtail]);
});

test('a slip, a wrong space or a word too many is forgiven in a river or a place, and is said', () => {
  assertFinds(
    [potomac],
    'otomac',
    'potomca',
    'potomac rivr',
    'pot omac',
    'potomacriver',
    'potomac cfs today',
  );
  assertFinds([skagit], 'skagit mount vernun', 'skagit mountvernon', 'skagit ver non');
  assertFinds([shenandoah], 'shenend', 'shanandoa');
  assert.equal(guessOf('potomic'), 'No exact match. The closest is on Potomac River.');
  assert.equal(guessOf('Lower Potomac flow'), 'No exact match. Showing results without “lower flow”.');
  assert.equal(guessOf('potomac r'), null);
});

test('nothing is guessed beside an exact match', () => {
  const [deer, deep] = ['DEER', 'DEEP'].map((word, at) =>
    gauge(`0100000${at}`, `${word} CREEK AT ADA`, 'OK'),
  );
  assert.deepEqual(searchGauges([deer, deep], 'deep creek'), [deep]);
  assert.deepEqual(searchGauges([deer, deep], 'deeq creek'), [deer, deep]);
});

test('two rivers in one query are both listed', () => {
  const found = searchGauges(GAUGES, 'skagit potomac');
  assert.ok(found.includes(skagit) && found.includes(potomac));
});

test('a river that is cut short still shows its worst flood', () => {
  const elk = (part, floodCategories) =>
    floodCategories.map((floodCategory, at) => ({
      ...gauge(`${part}00000${at}`, 'ELK R AT ADA', 'OK'),
      floodCategory,
    }));
  const [calm, flooded] = [elk('01', [null, null, null, null]), elk('02', [null, null, 'minor', 'major'])];
  const shown = searchRivers([...calm, ...flooded], 'elk').results.map((result) => result.shown);
  assert.deepEqual(shown, [calm.slice(0, 2), flooded.toSpliced(2, 1)]);
});

test('a list ends by saying what it left out', () => {
  const closing = (limit, complete) => closingText(searchRivers(GAUGES, 'skagit', { limit }), complete);
  assert.match(closing(1, true), /^1 more gauge matches/);
  assert.match(closing(2, true), /^That’s every match/);
  assert.match(closing(2, false), /have downloaded so far/);
});

test('a query with nothing to match finds nothing', () => {
  assertFinds([], '', '   ', '.*', '([\\', '🐟', 'xyzzy river', '01646501', '9'.repeat(100_000));
  assert.deepEqual(searchGauges([], 'skagit'), []);
});

test('a refreshed list gives its own gauges, also after a renaming or in a new order', () => {
  prepareSearch(GAUGES);
  const refreshed = GAUGES.map((each) => ({ ...each, latestCfs: 7 }));
  assert.deepEqual(searchGauges(refreshed, 'potomac'), [{ ...potomac, latestCfs: 7 }]);
  const renamed = GAUGES.map((each) => (each === potomac ? { ...each, name: 'PATOWMACK R' } : each));
  assert.equal(searchGauges(renamed, 'patowmack')[0].siteId, potomac.siteId);
  assert.deepEqual(searchGauges(GAUGES.toReversed(), 'potomac'), [potomac]);
});

test('the starts of any of the words shown find the gauge', async () => {
  const typed = fc.constantFrom(...GAUGES).chain((wanted) =>
    fc.record({
      wanted: fc.constant(wanted),
      words: fc.shuffledSubarray(fullName(wanted.name).split(' '), { minLength: 1 }),
      length: fc.integer({ min: 1, max: 10 }),
    }),
  );
  const isFound = fc.property(typed, ({ wanted, words, length }) =>
    searchGauges(GAUGES, words.map((word) => word.slice(0, length)).join(' ')).includes(wanted),
  );
  await fc.assert(isFound, RUNS);
});

test('equal matches come in the order of a full sort by distance', async () => {
  const point = fc.record({
    lat: fc.integer({ min: -80, max: 80 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  const points = fc.uniqueArray(point, { maxLength: 60, size: 'max', selector: ({ lat }) => lat });
  const agrees = fc.property(points, point, fc.integer({ min: 1, max: 20 }), (places, near, limit) => {
    const gauges = places.map(({ lat, lon }, at) =>
      gauge(String(1e7 + at), `MILL ${at % 7}X C NR ADA`, 'OK', lat, lon),
    );
    const sorted = gauges.toSorted((a, b) => distanceMeters(near, a) - distanceMeters(near, b));
    const meters = (list) => list.map((each) => Math.round(distanceMeters(near, each)));
    assert.deepEqual(
      meters(searchGauges(gauges, 'mill creek', { near, limit })),
      meters(sorted.slice(0, limit)),
    );
  });
  await fc.assert(agrees, RUNS);
});
