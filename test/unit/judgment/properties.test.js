import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { CAVEAT_WORDS, STATUS_WORDS } from '../../../rules/gauges/condition.js';
import { ALERT_LEVELS, FLOOD_STAGES } from '../../../rules/gauges/schemas.js';
import { judgeDay, TONES } from '../../../rules/judgment/index.js';
import { DAY, HOUR } from '../../../rules/time.js';
import { alertOf, forecastOf, inputOf, judge, levels, NOW, riverAt } from './support.js';

const SEEDED = { seed: 14, numRuns: 800 };
const CATEGORIES = [null, ...FLOOD_STAGES];
const LEVELS = [null, ...ALERT_LEVELS.toReversed()];

const seldom = (values) =>
  fc.oneof({ weight: 8, arbitrary: fc.constant(values[0]) }, fc.constantFrom(...values));
const between = (min, max) => fc.noBias(fc.integer({ min, max }));

/** Mostly calm, so that each way of making it worse has something to change. */
const anyScene = fc.record({
  cfs: between(200, 2000),
  ahead: fc.option(fc.array(between(50, 160), { minLength: 1, maxLength: 8 }), { freq: 4 }),
  hasHeights: fc.boolean(),
  range: fc.option(fc.tuple(between(100, 1500), between(0, 1500)), { freq: 3 }),
  category: seldom(CATEGORIES),
  alert: seldom(LEVELS),
  status: seldom([null, ...Object.keys(STATUS_WORDS)]),
  caveat: seldom([null, ...Object.keys(CAVEAT_WORDS)]),
  risingFast: seldom([false, true]),
  flowClass: seldom(['normal', 'veryHigh']),
  floodUpstream: seldom(CATEGORIES),
  risingUpstream: seldom([false, true]),
  failed: seldom([false, true]),
  age: seldom([0, HOUR, 3 * HOUR, DAY, 5 * DAY]),
});

function givenBy(scene) {
  const { cfs, ahead, hasHeights, range, category, alert, status, caveat, risingFast, failed, age } = scene;
  const levelOf = (flow) => [flow, hasHeights ? flow / 400 : null];
  const hasFlow = status === null || status === 'unconfirmed';
  return {
    gauge: riverAt(hasFlow ? cfs : null, {
      latestHeightFt: cfs / 400,
      lead: hasFlow ? 'flow' : 'height',
      floodCategory: category,
      floodAlert: alert,
      status,
      caveat,
      risingFast,
      flowClass: scene.flowClass,
    }),
    outlook: {
      forecast: ahead && forecastOf([cfs, ...ahead.map((percent) => (cfs * percent) / 100)].map(levelOf)),
      floodFlows: levels(2600, 3000, 4000, 5000),
      floodCategory: category,
      upstream: [
        riverAt(cfs, {
          risingFast: scene.risingUpstream,
          floodCategory: scene.floodUpstream,
          distanceM: 9000,
        }),
      ],
    },
    alerts: alert ? [alertOf({ level: alert })] : [],
    range: range && { param: 'flow', low: range[0], high: range[0] + range[1] },
    failed,
    now: NOW + age,
  };
}

const next = (values, value) => values[values.indexOf(value) + 1] ?? value;
const higherPeak = (ahead) =>
  ahead?.map((each) => (each === Math.max(...ahead) && each >= 100 ? each * 2 : each));

const WAYS_TO_WORSEN = {
  'a higher flood category': ({ category }) => ({ category: next(CATEGORIES, category) }),
  'a more serious alert': ({ alert }) => ({ alert: next(LEVELS, alert) }),
  'a higher crest': ({ ahead }) => ({ ahead: higherPeak(ahead) ?? null }),
  'a rise after the forecast’s end': ({ ahead }) => ({ ahead: [...(ahead ?? []), 250] }),
  'twenty times the flow': ({ cfs }) => ({ cfs: cfs * 20 }),
  'a very high flow': () => ({ flowClass: 'veryHigh' }),
  'a flood upstream': () => ({ floodUpstream: 'major' }),
  'a fast rise': () => ({ risingFast: true }),
  'a fast rise upstream': () => ({ risingUpstream: true }),
  'a gauge silenced by a flood': () => ({ status: 'flood' }),
  'a failed check': () => ({ failed: true }),
  'three more hours with no news': ({ age }) => ({ age: age + 3 * HOUR }),
  'three more days with no news': ({ age }) => ({ age: age + 3 * DAY }),
};

test('worse input never gives a calmer tone', () => {
  const worsenedBy = new Set();
  const neverCalms = fc.property(anyScene, (scene) => {
    const before = judge(givenBy(scene));
    for (const [way, worsen] of Object.entries(WAYS_TO_WORSEN)) {
      const after = judge(givenBy({ ...scene, ...worsen(scene) }));
      assert.ok(
        TONES.indexOf(after.tone) <= TONES.indexOf(before.tone),
        `${way}: ${before.long} became ${after.long}`,
      );
      if (after.tone !== before.tone) worsenedBy.add(way);
    }
  });
  fc.assert(neverCalms, SEEDED);
  assert.deepEqual([...worsenedBy].sort(), Object.keys(WAYS_TO_WORSEN).sort());
});

test('every judgment is whole words, and none calls a river safe', () => {
  const isWorded = fc.property(anyScene, fc.nat(3), (scene, days) => {
    const given = givenBy(scene);
    const { tone, short, long, note } = judge(given);
    const from = given.now + days * DAY + HOUR;
    const day = judgeDay(inputOf(given), { from, to: from + 11 * HOUR });
    assert.match(long, /^[A-Z].*\.$/);
    assert.match(day.short, /^[A-Z\d]/);
    if (tone === 'danger') assert.match(short, /flood/i);
    assert.doesNotMatch([short, long, note, day.short].join(' '), /safe|null|undefined|NaN|false|\.\./i);
  });
  fc.assert(isWorded, SEEDED);
});
