import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { formatRange, rangeOfGoodVisits } from '../../../rules/gauges/range.js';
import { readNumber, readRangeForm, toRangeForm } from '../../../rules/gauges/rangeForm.js';
import { verdictOf } from '../../../rules/gauges/verdict.js';
import { rangesSchema } from '../../../rules/preferences.js';
import { formatNumber, US_UNITS } from '../../../rules/units.js';
import { gaugeWith, METRIC, NOW, SEEDED } from '../chart/support.js';

const UNSET = { param: 'flow', low: null, high: null };

const readFlows = (low, high, units = US_UNITS) => readRangeForm({ param: 'flow', low, high }, UNSET, units);

test('a number is read as people type it', () => {
  const spellings = [
    '1200',
    '1,200',
    ' 1 200 ',
    '1\u202f200',
    '1,200.0',
    '1200.',
    '+1200',
    '01200',
    '１２００',
  ];
  for (const typed of [
    ...spellings,
    '1.2k',
    '1.2 K',
    '1,2k',
    '1200cfs',
    '1,200 CFS',
    '1.2 kcfs',
    '1200 ft³/s',
  ]) {
    assert.deepEqual(readNumber(typed, 'cfs'), { value: 1200 }, typed);
  }
  const heights = {
    '.5': 0.5,
    ',5': 0.5,
    '0,500': 0.5,
    '3,25': 3.25,
    '−0.4': -0.4,
    '- 2': -2,
    '3’': 3,
    '3 feet': 3,
    '-0': 0,
  };
  for (const [typed, value] of Object.entries(heights))
    assert.deepEqual(readNumber(typed, 'ft'), { value }, typed);
  assert.deepEqual(readNumber('30 m³/s', 'm³/s'), { value: 30 });
  assert.deepEqual(readNumber('  ', 'cfs'), { value: null });
});

test('what could be misread is refused, with the cause', () => {
  for (const typed of ['high', '-', '.', '1.2.3', '1,2,3', '12,0000', '1200,500', '800 1200', 'Infinity']) {
    assert.match(readNumber(typed, 'cfs').error, /Type a number, such as/, typed);
  }
  for (const typed of ['30 m³/s', '3 ft', '800-1200', '1e3', '0x10', '12o0']) {
    assert.equal(readNumber(typed, 'cfs').error, 'Type one number, in cfs.', typed);
  }
  assert.match(readNumber('9'.repeat(400), 'cfs').error, /under 10,000,000/);
});

test('any number survives being written with or without commas and its unit', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -9999, max: 999_999_999 }),
      fc.boolean(),
      fc.constantFrom('', ' ft', 'FT'),
      (hundredths, grouped, unit) => {
        const value = hundredths / 100;
        assert.deepEqual(readNumber((grouped ? formatNumber(value, 2) : value) + unit, 'ft'), { value });
      },
    ),
    SEEDED,
  );
});

test('any typing gives a range that can be stored, or a message', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0011223456789,,..- ke🐟'), maxLength: 6 });
  fc.assert(
    fc.property(typed, typed, fc.constantFrom(US_UNITS, METRIC), (low, high, units) => {
      const { range, errors } = readFlows(low, high, units);
      if (errors) return assert.ok(errors.low || errors.high);
      rangesSchema.parse({ '01646500': range });
      assert.ok((range.low ?? -Infinity) <= (range.high ?? Infinity));
    }),
    { ...SEEDED, numRuns: 1000 },
  );
});

test('a range needs one end, and its ends in order', () => {
  assert.deepEqual(readFlows('', '1,200'), { range: { param: 'flow', low: null, high: 1200 } });
  assert.deepEqual(readFlows('0', ''), { range: { param: 'flow', low: 0, high: null } });
  assert.match(readFlows('', '').errors.low, /a low, a high or both/);
  assert.match(readFlows('1,200', '800').errors.high, /can’t be below the low/);
});

test('a range is stored in cfs, and an end that is not retyped does not drift in other units', () => {
  assert.equal(Math.round(readFlows('10', '', METRIC).range.low), 353);
  const range = { param: 'flow', low: 800, high: 1200 };
  const form = toRangeForm(range, METRIC);
  assert.deepEqual(form, { param: 'flow', low: '22.7', high: '34' });
  assert.deepEqual(readRangeForm(form, range, METRIC), { range });
});

test('a reading that is shown as one of the ends is in the range', () => {
  const verdictFrom = (low) =>
    verdictOf(gaugeWith({ latestCfs: 8120 }), readFlows(low, '', METRIC).range, NOW, METRIC);
  assert.deepEqual(['230', '231'].map(verdictFrom), ['within', 'below']);
});

test('a range reads naturally with either end open', () => {
  assert.equal(formatRange({ param: 'flow', low: 800, high: 1200 }, US_UNITS), '800 to 1,200 cfs');
  assert.equal(formatRange({ param: 'flow', low: 800, high: null }, METRIC), '22.7 m³/s or more');
  assert.equal(formatRange({ param: 'height', low: null, high: 3.5 }, US_UNITS), 'Up to 3.50 ft');
});

test('two or more 4- or 5-star visits offer their range, in height where they have no flow', () => {
  const visit = (rating, cfs, heightFt = null) => ({ rating, cfs, heightFt });
  const others = [visit(3, 50), visit(null, 9000), visit(5, null)];
  assert.equal(rangeOfGoodVisits([visit(5, 400), ...others]), null);
  assert.deepEqual(rangeOfGoodVisits([visit(5, 400), visit(4, 250), ...others]), {
    range: { param: 'flow', low: 250, high: 400 },
    count: 2,
  });
  assert.deepEqual(rangeOfGoodVisits([visit(4, null, 3), visit(4, 90, 2)]).range, {
    param: 'height',
    low: 2,
    high: 3,
  });
});
