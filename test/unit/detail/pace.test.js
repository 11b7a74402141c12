import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { chartFacts } from '../../../rules/chart/facts.js';
import { formatChange, paceOf } from '../../../rules/gauges/pace.js';
import { DAY, HOUR, MINUTE, QUARTER_HOUR } from '../../../rules/time.js';
import { US_UNITS } from '../../../rules/units.js';
import { gaugeWith, METRIC, NOW, nulls, SEEDED, seriesOf } from '../chart/support.js';

const factsOf = (gauge, series, now = NOW, param = 'flow') =>
  chartFacts({ gauge: gaugeWith(gauge), series, param, units: US_UNITS, now }).map(
    ({ title, value }) => `${title}: ${value}`,
  );

const A_DAY_OF_FLOW = seriesOf([2000, ...nulls(83), 400, ...nulls(11), 1600]);

test('pace is the change over 3 and 24 hours', () => {
  assert.deepEqual(factsOf({ latestCfs: 1600 }, A_DAY_OF_FLOW), [
    'Last 3 h: +1,200 cfs',
    'Last 24 h: −400 cfs',
  ]);
});

test('a doubted drop gives the flow just before it, in place of a pace', () => {
  const doubted = { latestCfs: 938, status: 'unconfirmed' };
  assert.deepEqual(factsOf(doubted, seriesOf([2580, 2670, 938])), ['Before the drop: 2,670 cfs']);
  assert.deepEqual(factsOf(doubted, seriesOf([2670, ...nulls(11), 938])), []);
});

test('a stale or missing reading has no pace', () => {
  assert.equal(factsOf({ latestCfs: 1600 }, A_DAY_OF_FLOW, NOW + 2 * HOUR).length, 2);
  assert.deepEqual(factsOf({ latestCfs: 1600 }, A_DAY_OF_FLOW, NOW + 2 * HOUR + 1), []);
  assert.deepEqual(factsOf({ status: 'ice' }, A_DAY_OF_FLOW), []);
});

test('a span needs a reading within 30 minutes of its start', () => {
  const paceFrom = (early) => paceOf([{ t: NOW - 3 * HOUR - early, value: 1 }], { t: NOW, value: 5 });
  assert.deepEqual(paceFrom(30 * MINUTE), [{ hours: 3, change: 4, t: NOW }]);
  assert.deepEqual(paceFrom(31 * MINUTE), []);
});

test('a steady rise or fall gives its rate times each span', () => {
  fc.assert(
    fc.property(fc.integer({ min: -500, max: 500 }), fc.nat(100_000), (perStep, first) => {
      const readings = nulls(120).map((_, step) => ({
        t: NOW + (step - 119) * QUARTER_HOUR,
        value: first + perStep * step,
      }));
      const changes = paceOf(readings, readings.at(-1)).map(({ change }) => change);
      assert.deepEqual(changes, [perStep * 12, perStep * 96]);
    }),
    SEEDED,
  );
});

test('a change is signed and in the user’s units, and one too small to show is none', () => {
  assert.equal(formatChange('flow', 353.147, METRIC), '+10 m³/s');
  assert.equal(formatChange('flow', 0.1 - 0.3, US_UNITS), '−0.2 cfs');
  assert.equal(formatChange('height', -1, METRIC), '−0.30 m');
  assert.equal(formatChange('height', 0.01, METRIC), 'No change');
});

test('water temperature gives its age once stale, and a dead sensor shows nothing', () => {
  const readAt = (end) => factsOf({}, seriesOf([12.5], { param: 'temperature', end }));
  assert.deepEqual(readAt(NOW), ['Water: 54.5°F']);
  assert.deepEqual(readAt(NOW - 5 * HOUR), ['Water, 5 h ago: 54.5°F']);
  assert.deepEqual(readAt(NOW - 2 * DAY), []);
});

test('off the quarter-hour, changes come from the true readings or not at all', () => {
  const gauge = { latestCfs: 33.4, latestAt: NOW + 5 * MINUTE };
  const changes = { flow: [{ hours: 3, change: -4.5, t: gauge.latestAt }] };
  assert.deepEqual(factsOf(gauge, { ...A_DAY_OF_FLOW, changes }), ['Last 3 h: −4.5 cfs']);
  assert.deepEqual(factsOf(gauge, A_DAY_OF_FLOW), []);
});

test('the changes belong to the quantity shown, and a capped one has none', () => {
  const series = {
    ...seriesOf([12.5], { param: 'turbidity' }),
    changes: { turbidity: [{ hours: 3, change: -1, t: NOW }] },
  };
  assert.deepEqual(factsOf({ latestCfs: 9 }, series, NOW, 'turbidity'), [
    'Last 3 h: −1.0 FNU',
    'Latest: 13 FNU',
  ]);
  assert.deepEqual(factsOf({ latestCfs: 1600, caveat: 'over' }, A_DAY_OF_FLOW), []);
});
