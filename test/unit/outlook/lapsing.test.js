import assert from 'node:assert/strict';
import { test } from 'node:test';
import { activeAlerts, isCheckCurrent } from '../../../rules/outlook/alerts.js';
import { currentFloodCategory, forecastAhead } from '../../../rules/outlook/forecast.js';
import { DAY, HOUR, MINUTE } from '../../../rules/time.js';

/** A point a day, the first a day after the forecast is issued at time 0. */
const forecastOf = (...values) => ({
  issuedAt: 0,
  points: values.map(([flow, height], day) => ({ t: (day + 1) * DAY, flow, height })),
});

test('a forecast lapses with its last point, or two days after it was issued', () => {
  assert.equal(forecastAhead(forecastOf([1, 1]), DAY), null);
  const long = forecastOf([1, 1], [2, 2], [3, 3]);
  assert.equal(forecastAhead(long, 2 * DAY).points.length, 1);
  assert.equal(forecastAhead(long, 2 * DAY + 1), null);
  assert.equal(forecastAhead(null, 0), null);
});

test('a flood category lapses with its reading', () => {
  const outlook = { floodCategory: 'no_flooding', floodCategoryAt: 0 };
  assert.equal(currentFloodCategory(outlook, 2 * HOUR), 'no_flooding');
  assert.equal(currentFloodCategory(outlook, 2 * HOUR + 1), null);
});

test('an alert lasts until it ends, else until it expires', () => {
  const [outlasting, endless, brief] = [30, null, 10].map((ends) => ({ ends, expires: 20 }));
  const activeAt = (now) => activeAlerts([outlasting, endless, brief], now);
  assert.deepEqual(activeAt(9), [outlasting, endless, brief]);
  assert.deepEqual(activeAt(10), [outlasting, endless]);
  assert.deepEqual(activeAt(20), [outlasting]);
  assert.deepEqual(activeAt(30), []);
});

test('a check is too old after 15 minutes', () => {
  assert.deepEqual([isCheckCurrent(0, 15 * MINUTE), isCheckCurrent(0, 15 * MINUTE + 1)], [true, false]);
});
