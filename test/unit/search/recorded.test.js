import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { createDice, pick, rollsFor } from '../../../dev/server/world/sample/random.js';
import { fullName, riverName } from '../../../rules/gauges/names/index.js';
import { riverKey } from '../../../rules/gauges/names/riverKey.js';
import { describeRiver } from '../../../rules/gauges/rivers.js';
import { searchRivers } from '../../../rules/search/index.js';
import { realGauges } from '../../support/realGauges.js';
import { needsShared } from '../../support/shared.js';
import { withSlip } from '../../support/slips.js';

const GUESSES = {
  'one slip': {
    puyalup: 'Puyallup River',
    skagitt: 'Skagit River',
    skaigt: 'Skagit River',
    snoqualmee: 'Snoqualmie River',
    potomic: 'Potomac River',
    chatahoochee: 'Chattahoochee River',
  },
  'a missing or extra space': {
    'big horn river': 'Bighorn River',
    beaverkill: 'Beaver Kill',
    'frying pan': 'Fryingpan River',
    'mc kenzie': 'McKenzie River',
    'northfork stillaguamish': 'North Fork Stillaguamish River',
  },
  'a word too many': {
    'skagit river flow': 'Skagit River',
    'skagit gauge': 'Skagit River',
    'lower deschutes': 'Deschutes River',
    'upper gauley': 'Gauley River',
    'deschutes river steelhead': 'Deschutes River',
  },
};

describe('search on the real names of the whole country', needsShared, () => {
  let gauges;
  before(async () => (gauges = await realGauges()));

  const search = (query, options) => searchRivers(gauges, query, options);
  const rowsOf = ({ results }) => results.flatMap(({ shown }) => shown);
  const firstRiver = (query) => describeRiver(search(query).results[0].river).name;

  for (const [kind, cases] of Object.entries(GUESSES)) {
    test(`${kind} finds the river first, as a guess`, () => {
      for (const [typed, river] of Object.entries(cases)) {
        assert.equal(firstRiver(typed), river, typed);
        assert.notEqual(search(typed).guess, null, typed);
      }
    });
  }

  test('a state that is also a name puts that state’s gauges first', () => {
    for (const [typed, river, state] of [
      ['colorado river co', 'Colorado River', 'CO'],
      ['colorado river texas', 'Colorado River', 'TX'],
      ['arkansas river arkansas', 'Arkansas River', 'AR'],
      ['missouri missouri', 'Missouri River', 'MO'],
    ]) {
      assert.equal(firstRiver(typed), river, typed);
      const [first, second] = rowsOf(search(typed));
      assert.deepEqual([first.stateCd, second.stateCd], [state, state], typed);
    }
  });

  test('a whole name comes before places that have its words', () => {
    const names = search('new river').results.map(({ river }) => describeRiver(river).name);
    assert.deepEqual([...new Set(names.slice(0, 9))], ['New River']);
  });

  test('two long rivers of one name both show among the first rows, wherever the user is', () => {
    for (const near of [null, { lat: 32.8, lon: -96.8 }, { lat: 40.7, lon: -122.9 }]) {
      const states = rowsOf(search('trinity river', { near })).map(({ stateCd }) => stateCd);
      assert.deepEqual(states.slice(0, 4).sort(), ['CA', 'CA', 'TX', 'TX']);
    }
  });

  test('95% of single slips find the river among the first five rows', (t) => {
    const roll = rollsFor(createDice(1, 'slips'), 0);
    const outcomes = Array.from({ length: 1000 }, () => {
      const { name } = pick(gauges, roll());
      const rows = rowsOf(search(withSlip(riverName(name).toLowerCase(), roll)));
      return rows.slice(0, 5).some((row) => riverKey(row.name) === riverKey(name));
    });
    const found = outcomes.filter(Boolean).length;
    t.diagnostic(`${found} of ${outcomes.length}`);
    assert.ok(found >= 0.95 * outcomes.length);
  });

  test('gauges are found by their published name, their shown name and their number', () => {
    const matches = (query) => search(query).results.flatMap((result) => result.matches);
    for (const gauge of gauges.filter(({ stateCd }, index) => stateCd && index % 30 === 0)) {
      assert.ok(matches(gauge.name).includes(gauge), gauge.name);
      assert.ok(matches(fullName(gauge.name)).includes(gauge), fullName(gauge.name));
      assert.equal(matches(gauge.siteId)[0], gauge);
    }
    for (const query of ['skagit mount vernon', 'skagit mt vernon', 'USGS 12200500'])
      assert.equal(matches(query)[0].siteId, '12200500', query);
  });
});
