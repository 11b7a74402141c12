import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  MEASURES,
  US_UNITS,
  formatAirTemperature,
  formatDistance,
  formatMeasure,
  formatNumber,
  formatRain,
  formatWind,
  measureParts,
} from '../../../rules/units.js';

const RUNS = { seed: 32, numRuns: 500 };
const METRIC = { flowUnit: 'cms', heightUnit: 'm' };

const anyUnits = fc.constantFrom(US_UNITS, METRIC);
const hundredths = fc.integer({ min: -1e6, max: 3e8 }).map((whole) => whole / 100);
const readBack = (text) => Number(text.replaceAll(',', ''));

test('numbers get thousands separators and never a negative zero', () => {
  assert.equal(formatNumber(1234567.891, 2), '1,234,567.89');
  assert.equal(formatNumber(-1430), '-1,430');
  assert.equal(formatNumber(999.6), '1,000');
  assert.equal(formatNumber(-0.004, 2), '0.00');
});

test('10 m³/s switched to cfs changes number and label together', () => {
  const cfs = MEASURES.flow.fromShown(10, METRIC);
  assert.deepEqual(measureParts('flow', cfs, METRIC), { number: '10', unit: 'm³/s' });
  assert.deepEqual(measureParts('flow', cfs, US_UNITS), { number: '353', unit: 'cfs' });
});

test('flow keeps three figures below 100', () => {
  const shown = [0, 0.01, 12.34, 99.96, 1430, -250].map((cfs) => measureParts('flow', cfs, US_UNITS).number);
  assert.deepEqual(shown, ['0', '0.01', '12.3', '100', '1,430', '-250']);
  assert.equal(formatMeasure('flow', 0.01, METRIC), '0.000283 m³/s');
});

test('everything but flow follows the height unit', () => {
  const everything = (units) =>
    [
      formatMeasure('flow', 8120, units),
      formatMeasure('height', 4.61, units),
      formatMeasure('temperature', 12.5, units),
      formatAirTemperature(-0.2, units),
      formatWind(16, units),
      formatRain(2.54, units),
      formatDistance(5950, units),
    ].join('; ');
  assert.equal(
    everything({ flowUnit: 'cms', heightUnit: 'ft' }),
    '230 m³/s; 4.61 ft; 54.5°F; 32°F; 10 mph; 0.10 in; 3.7 mi',
  );
  assert.equal(
    everything({ flowUnit: 'cfs', heightUnit: 'm' }),
    '8,120 cfs; 1.41 m; 12.5°C; 0°C; 16 km/h; 2.5 mm; 6.0 km',
  );
});

test('distances get coarser as they grow', () => {
  const shown = (units) => [0, 304, 305, 999, 1000, 193_000].map((meters) => formatDistance(meters, units));
  assert.deepEqual(shown(US_UNITS), ['0 ft', '997 ft', '0.2 mi', '0.6 mi', '0.6 mi', '120 mi']);
  assert.deepEqual(shown(METRIC), ['0 m', '304 m', '305 m', '999 m', '1.0 km', '193 km']);
});

test('a conversion can be undone', async () => {
  const returns = fc.property(
    fc.constantFrom(...Object.values(MEASURES)),
    hundredths,
    anyUnits,
    (measure, value, units) =>
      Math.abs(measure.fromShown(measure.toShown(value, units), units) - value) < 1e-6,
  );
  await fc.assert(returns, RUNS);
});

test('a flow as shown is a plain number within 0.5% of the reading', async () => {
  const isFaithful = fc.property(hundredths, anyUnits, (cfs, units) => {
    const { number } = measureParts('flow', cfs, units);
    const exact = units === METRIC ? cfs * 0.3048 ** 3 : cfs;
    assert.match(number, /^-?\d{1,3}(,\d{3})*(\.\d+)?$/);
    assert.ok(Math.abs(readBack(number) - exact) <= Math.abs(exact) * 0.005);
  });
  await fc.assert(isFaithful, RUNS);
});
