import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isUnconfirmedDrop } from '../../../rules/gauges/glitches.js';
import { chooseSeries, describeReadings } from '../../../rules/gauges/readings.js';
import { DAY, HOUR, MINUTE } from '../../../rules/time.js';

const NOW = Date.UTC(2027, 0, 7, 12);

const isDoubted = (values, minutesApart = 15) =>
  isUnconfirmedDrop(values.map((value, step) => ({ t: step * minutesApart * MINUTE, value })));

const summary = (value, { age = 0, earlier = value, status = null } = {}) => ({
  t: NOW - age,
  value,
  earlier,
  status,
});

test('a sudden drop is doubted until the next reading agrees', () => {
  assert.equal(isDoubted([2580, 2670, 938]), true);
  assert.equal(isDoubted([2670, null, 938]), true);
  assert.equal(isDoubted([2580, 2670, 938, 940]), false);
  assert.equal(isDoubted([2580, 2670, 938, 2700]), false);
  assert.equal(isDoubted([2670, 938, 400]), true);
});

test('a doubted drop is to under half, from 20 cfs, within 75 minutes', () => {
  assert.deepEqual([isDoubted([100, 49.9]), isDoubted([100, 50])], [true, false]);
  assert.deepEqual([isDoubted([20, 1]), isDoubted([19.9, 1])], [true, false]);
  assert.deepEqual([isDoubted([100, 1], 75), isDoubted([100, 1], 76)], [true, false]);
  assert.equal(isDoubted([20, 9000]), false);
});

test('the preferred sensor stands until it is over a day behind another', () => {
  const chosen = (times) => chooseSeries(['main', 'backup'], (sensor) => times[sensor]);
  assert.equal(chosen({ main: NOW - DAY, backup: NOW }), 'main');
  assert.equal(chosen({ main: NOW - DAY - 1, backup: NOW }), 'backup');
  assert.equal(chosen({ backup: NOW }), 'backup');
  assert.equal(chosen({}), null);
});

test('a reading loses its class and trend after 24 hours, and its gauge after 14 days', () => {
  const aged = (age) => describeReadings({ flow: summary(100, { age }) }, 100, NOW);
  assert.deepEqual([aged(DAY).flowClass, aged(DAY).trend], ['normal', 'steady']);
  assert.deepEqual([aged(DAY + 1).flowClass, aged(DAY + 1).trend], ['unknown', 'unknown']);
  assert.equal(aged(14 * DAY).latestCfs, 100);
  assert.equal(aged(14 * DAY + 1), null);
});

test('an old height does not borrow the time of an iced flow sensor', () => {
  const sensors = { flow: summary(null, { status: 'ice' }), height: summary(3.2, { age: 5 * DAY }) };
  const { latestAt, status } = describeReadings(sensors, 100, NOW);
  assert.deepEqual({ latestAt, status }, { latestAt: NOW - 5 * DAY, status: 'ice' });
});

test('a foot of height is a fast rise at a flow gauge too, unless it is old news', () => {
  const risingFast = (age) =>
    describeReadings(
      { flow: summary(1200, { earlier: 1000 }), height: summary(6, { earlier: 5, age }) },
      900,
      NOW,
    ).risingFast;
  assert.deepEqual([risingFast(0), risingFast(5 * HOUR)], [true, false]);
});
