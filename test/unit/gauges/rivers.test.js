import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { namesakeTest, riverKey } from '../../../rules/gauges/names/riverKey.js';
import { describeRiver, riverOf, splitIntoRivers } from '../../../rules/gauges/rivers.js';
import { realGauges } from '../../support/realGauges.js';
import { needsShared } from '../../support/shared.js';

const idsOf = (river) => river.map(({ siteId }) => siteId);
const at = (siteId, lon, drainageSqMi = null) => ({
  siteId,
  name: 'ELK R AT ADA',
  lat: 40,
  lon,
  drainageSqMi,
});

test('every way of writing a river has one key', () => {
  for (const names of [
    ['BIG HORN R A BASIN, WY', 'Bighorn River near Hardin', 'Bighorn Rv 0.3 mi bl Dam', 'Bighorn River'],
    ['NF ST. JOE CR NR AVERY', 'N F Saint Joe Creek, Avery', 'North Fork St Joe Ck north of Avery'],
  ]) {
    assert.equal(new Set(names.map(riverKey)).size, 1, names[0]);
  }
  assert.notEqual(riverKey('SF SKYKOMISH R AT INDEX'), riverKey('SKYKOMISH R AT INDEX'));
});

test('a gauge with no downstream number takes its place by position', () => {
  const gauges = [
    at('03000100', -100, 200),
    at('03000900', -99.5, 900),
    at('400000099450001', -99.75),
    at('NWS-FARA1', -90),
    at('NWS-LOWA1', -99.3),
    at('NWS-TOPA1', -100.2),
  ];
  const expected = ['NWS-TOPA1', '03000100', '400000099450001', '03000900', 'NWS-LOWA1'];
  assert.deepEqual(idsOf(riverOf(gauges, 'NWS-LOWA1')), expected);
  assert.deepEqual(idsOf(riverOf(gauges, 'NWS-FARA1')), ['NWS-FARA1']);
  assert.deepEqual(riverOf(gauges, '01646500'), []);
});

test('every gauge is on exactly one river, with USGS’s numbers in order', async () => {
  const site = fc.record({
    isNumbered: fc.boolean(),
    lon: fc.integer({ min: -1030, max: -1000 }),
    sqMi: fc.option(fc.integer({ min: 1, max: 5000 })),
  });
  const holds = fc.property(fc.array(site, { maxLength: 20 }), (sites) => {
    const gauges = sites.map(({ isNumbered, lon, sqMi }, n) =>
      at(isNumbered ? `${1e7 + n}` : `NWS-${n}`, lon / 10, sqMi),
    );
    const rivers = splitIntoRivers(gauges, [...gauges.keys()]).map(idsOf);
    assert.deepEqual(rivers.flat().sort(), idsOf(gauges).sort());
    for (const numbers of rivers.map((ids) => ids.filter(Number)))
      assert.deepEqual(numbers, numbers.toSorted());
  });
  await fc.assert(holds, { seed: 16, numRuns: 300 });
});

test('real rivers are whole, and namesakes are kept apart', needsShared, async () => {
  const gauges = await realGauges();
  const statesOf = (siteId) => describeRiver(riverOf(gauges, siteId)).states;
  assert.deepEqual(['12079000', '14103000'].map(statesOf), ['WA', 'OR'], 'the two Deschutes');
  assert.deepEqual(['08158000', '09380000'].map(statesOf), ['TX', 'CO, UT, AZ, NV, CA'], 'the two Colorados');
  assert.match(statesOf('07032000'), /^MN, .*, LA$/, 'the Mississippi');
  assert.deepEqual(idsOf(riverOf(gauges, '01420500')), ['01420500'], 'two Beaver Kills, 37 miles apart');
  assert.deepEqual(
    idsOf(riverOf(gauges, '15453500')),
    ['15356000', '15453500', '15564860', '15565447'],
    'the Yukon',
  );
});

test('the quick test for namesakes misses none among the real names', needsShared, async () => {
  const firstByKey = new Map();
  for (const { name } of await realGauges()) {
    const first = firstByKey.get(riverKey(name)) ?? name;
    firstByKey.set(riverKey(name), first);
    assert.ok(namesakeTest(first)(name) && namesakeTest(name)(first), `${first}; ${name}`);
  }
});
