import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  STATUS_WORDS,
  ageWords,
  conditionOf,
  freshnessOf,
  headlineOf,
} from '../../../rules/gauges/condition.js';
import { classifyFlow } from '../../../rules/gauges/flowClass.js';
import { TRENDS } from '../../../rules/gauges/trend.js';
import { DAY, HOUR } from '../../../rules/time.js';

const NOW = new Date(2027, 0, 7, 12).getTime();

function gauge({ latestCfs = 100, medianCfsToday = 100, age = 0, ...rest } = {}) {
  return {
    latestCfs,
    medianCfsToday,
    latestHeightFt: 3.2,
    latestAt: NOW - age,
    flowClass: classifyFlow(latestCfs, medianCfsToday),
    trend: 'steady',
    risingFast: false,
    status: null,
    ...rest,
  };
}

const condition = (fields) => conditionOf(gauge(fields), NOW);

test('a reading is stale past 2 hours and old past 24', () => {
  assert.deepEqual(
    [-HOUR, 2 * HOUR, 2 * HOUR + 1, DAY, DAY + 1].map((age) => freshnessOf(NOW - age, NOW)),
    ['fresh', 'fresh', 'stale', 'stale', 'old'],
  );
});

test('a stale reading keeps its class and loses its trend', () => {
  const flood = { latestCfs: 900, trend: 'rising', risingFast: true };
  const ranked = { flowClass: 'veryHigh', word: 'Very high', risingSlowly: false };
  assert.deepEqual(condition(flood), {
    ...ranked,
    freshness: 'fresh',
    trend: 'rising',
    risingFast: true,
    trendWord: 'Rising fast',
  });
  assert.deepEqual(condition({ ...flood, age: 3 * HOUR }), {
    ...ranked,
    freshness: 'stale',
    trend: 'unknown',
    risingFast: false,
    trendWord: null,
  });
});

test('a normal reading that is three days old is gray, with its date', () => {
  const { freshness, flowClass, word } = condition({ age: 3 * DAY });
  assert.deepEqual([freshness, flowClass, word], ['old', 'unknown', 'Old reading']);
  assert.equal(ageWords(NOW - 3 * DAY, NOW), 'Jan 4 · stale');
});

test('age and trend are put into words', () => {
  assert.equal(ageWords(NOW - 2 * HOUR, NOW), '2 h ago');
  assert.equal(ageWords(NOW - 3 * HOUR, NOW), '3 h ago · stale');
  assert.equal(condition({ trend: 'falling' }).trendWord, 'Falling');
  assert.equal(condition({ trend: 'rising', risingFast: true }).trendWord, 'Rising fast');
  assert.equal(condition({ age: 3 * HOUR }).trendWord, null);
});

test('a usually dry creek with no flow or a trickle is neither missing nor high', () => {
  for (const latestCfs of [0, 0.1]) {
    const { flowClass, word } = condition({ latestCfs, medianCfsToday: 0 });
    assert.deepEqual([flowClass, word], ['normal', 'Usually dry']);
    assert.deepEqual(headlineOf(gauge({ latestCfs })), { param: 'flow', value: latestCfs, caveat: null });
  }
  assert.equal(condition({ latestCfs: 400, medianCfsToday: 0 }).word, 'Very high');
});

test('a gauge with height alone shows its height and keeps its trend', () => {
  const heightOnly = { latestCfs: null, trend: 'rising' };
  assert.deepEqual(headlineOf(gauge(heightOnly)), { param: 'height', value: 3.2, caveat: null });
  const { flowClass, trend, word } = condition(heightOnly);
  assert.deepEqual([flowClass, trend, word], ['unknown', 'rising', 'Height only']);
});

test('a gauge with no class says why', () => {
  assert.equal(condition({ latestCfs: null, status: 'ice' }).word, 'Ice at the gauge');
  assert.equal(condition({ latestCfs: -40 }).word, 'Reverse flow');
  assert.equal(condition({ medianCfsToday: null }).word, 'Not ranked');
  const silent = { latestCfs: null, latestHeightFt: null };
  assert.equal(condition(silent).word, 'No reading');
  assert.equal(headlineOf(gauge(silent)), null);
});

test('no gauge claims more than its age allows, and every gauge has a word', async () => {
  const anyFields = fc.record({
    latestCfs: fc.option(fc.integer({ min: -5, max: 500 })),
    medianCfsToday: fc.option(fc.nat(200)),
    age: fc.nat(3 * DAY),
    trend: fc.constantFrom(...TRENDS),
    risingFast: fc.boolean(),
    status: fc.option(fc.constantFrom(...Object.keys(STATUS_WORDS)), { freq: 2 }),
  });
  const isModest = fc.property(anyFields, (fields) => {
    const { flowClass, trend, risingFast, word } = condition(fields);
    assert.match(word, /^[A-Z][a-z ]+$/);
    if (fields.age > 2 * HOUR) assert.deepEqual([trend, risingFast], ['unknown', false]);
    if (fields.age > DAY) assert.equal(flowClass, 'unknown');
  });
  await fc.assert(isModest, { seed: 35, numRuns: 500 });
});
