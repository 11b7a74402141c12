import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { classifyFlow } from '../../../rules/gauges/flowClass.js';
import { isFastRise, trendBetween, valueBefore } from '../../../rules/gauges/trend.js';
import { HOUR, MINUTE } from '../../../rules/time.js';

const forAll = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 500 });

// Flows are drawn as whole hundredths, so that each threshold can be worked out exactly.
const hundredths = fc.integer({ min: 1, max: 10_000_000 });

test('each class boundary falls on its own side, whatever the median', () => {
  const boundaries = [
    [25, ['veryLow', 'low', 'low']],
    [75, ['low', 'normal', 'normal']],
    [150, ['normal', 'high', 'high']],
    [300, ['high', 'high', 'veryHigh']],
  ];
  forAll(hundredths, fc.constantFrom(...boundaries), (median, [percent, expected]) => {
    const classes = [-10, 0, 10].map((nudge) =>
      classifyFlow((median * percent + nudge) / 10_000, median / 100),
    );
    assert.deepEqual(classes, expected);
  });
});

test('a usually dry creek is normal up to 1.5 cfs, and its flood has a color', () => {
  const classes = [0, 0.1, 1.49, 1.5, 3, 3.01].map((cfs) => classifyFlow(cfs, 0));
  assert.deepEqual(classes, ['normal', 'normal', 'normal', 'high', 'high', 'veryHigh']);
});

test('no flow, no median and reverse flow have no class', () => {
  assert.equal(classifyFlow(null, 100), 'unknown');
  assert.equal(classifyFlow(100, null), 'unknown');
  assert.equal(classifyFlow(-210, 100), 'unknown');
});

test('flow trends only past 5% of its size, in reverse flow too', () => {
  forAll(hundredths, fc.constantFrom(1, -1), (size, sign) => {
    const trendAfter = (change) =>
      trendBetween('flow', (sign * size) / 100, (sign * size * 100 + change) / 10_000);
    const changes = [-5 * size - 10, -5 * size, 5 * size, 5 * size + 10];
    assert.deepEqual(changes.map(trendAfter), ['falling', 'steady', 'steady', 'rising']);
  });
});

test('height trends only past 0.1 ft, and rises fast from 1 ft', () => {
  forAll(fc.integer({ min: -2000, max: 1_000_000 }), (from) => {
    const after = (rule) => (change) => rule('height', from / 100, (from + change) / 100);
    assert.deepEqual([-11, -10, 10, 11].map(after(trendBetween)), ['falling', 'steady', 'steady', 'rising']);
    assert.deepEqual([99, 100].map(after(isFastRise)), [false, true]);
  });
});

test('from 0 any flow is rising, and without both values there is no trend', () => {
  assert.equal(trendBetween('flow', 0, 0.01), 'rising');
  assert.equal(trendBetween('flow', 0, 0), 'steady');
  assert.equal(trendBetween('flow', null, 5), 'unknown');
  assert.equal(trendBetween('flow', 5, null), 'unknown');
});

test('a fast rise in flow is both 50% and 20 cfs', () => {
  assert.equal(isFastRise('flow', 100, 150), true);
  assert.equal(isFastRise('flow', 100, 149.9), false);
  assert.equal(isFastRise('flow', 10, 30), true);
  assert.equal(isFastRise('flow', 10, 29.9), false);
});

test('the earlier value is the nearest to 3 hours before, within 30 minutes', () => {
  const at = (minutes, value) => ({ t: minutes * MINUTE, value });
  const earlierOf = (...readings) => valueBefore(readings, 3 * HOUR);
  assert.equal(earlierOf(at(-20, 1), at(0, null), at(10, 2)), 2);
  assert.equal(earlierOf(at(30, 1)), 1);
  assert.equal(earlierOf(at(-31, 1), at(31, 2)), null);
});
