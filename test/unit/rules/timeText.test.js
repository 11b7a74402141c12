import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '../../../rules/time.js';
import {
  formatAge,
  formatClock,
  formatDate,
  formatDayAndTime,
  formatHour,
  formatMoment,
  isToday,
  startOfDay,
} from '../../../rules/timeText.js';

process.env.TZ = 'America/New_York';

const at = Date.parse;
const NOW = at('2026-12-12T14:00:00-05:00');

test('midnight and noon are 12 AM and 12 PM', () => {
  assert.equal(formatClock(at('2026-12-12T00:05:00-05:00')), '12:05 AM');
  assert.equal(formatClock(at('2026-12-12T12:00:00-05:00')), '12:00 PM');
  assert.equal(formatHour(at('2026-12-12T18:59:00-05:00')), '6 PM');
});

test("a time that is not today in the phone's zone shows its date, and another year's its year", () => {
  assert.equal(formatMoment(at('2026-12-12T00:00:00-05:00'), NOW), '12:00 AM');
  assert.equal(formatMoment(at('2026-12-11T23:59:00-05:00'), NOW), 'Dec 11, 11:59 PM');
  assert.equal(formatMoment(at('2025-12-12T14:00:00-05:00'), NOW), 'Dec 12, 2025, 2:00 PM');
  assert.equal(formatDate(at('2028-02-29T23:00:00-05:00')), 'Feb 29');
  assert.equal(formatDayAndTime(NOW, NOW), 'Today, 2:00 PM');
  assert.equal(formatDayAndTime(NOW - DAY, NOW), 'Fri, Dec 11, 2:00 PM');
});

test('when clocks go back, 1 AM comes twice, an hour apart, in a day of 25 hours', () => {
  const [first, second] = [at('2026-11-01T01:00:00-04:00'), at('2026-11-01T01:00:00-05:00')];
  assert.deepEqual(
    [first, second].map((time) => formatClock(time)),
    ['1:00 AM', '1:00 AM'],
  );
  assert.equal(formatAge(first, second), '1 h ago');
  const midnight = startOfDay(second);
  assert.equal(midnight, at('2026-11-01T00:00:00-04:00'));
  assert.ok(isToday(midnight + 25 * HOUR - 1, first));
  assert.ok(!isToday(midnight + 25 * HOUR, first));
});

test('an age is rounded down to its unit, and is never negative', () => {
  const ages = [-HOUR, MINUTE - 1, MINUTE, HOUR - 1, HOUR, 2 * DAY - 1, 2 * DAY];
  assert.deepEqual(
    ages.map((age) => formatAge(NOW - age, NOW)),
    ['just now', 'just now', '1 min ago', '59 min ago', '1 h ago', '47 h ago', '2 days ago'],
  );
});

test('days and times agree with Intl', async () => {
  const day = new Intl.DateTimeFormat('en-US', {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    year: 'numeric',
  });
  const clock = new Intl.DateTimeFormat('en-US', { timeStyle: 'short' });
  const agrees = fc.property(fc.integer({ min: at('2000-01-01'), max: at('2025-12-31') }), (time) => {
    assert.equal(
      formatDayAndTime(time, NOW),
      `${day.format(time)}, ${clock.format(time)}`.replace(/\s/g, ' '),
    );
  });
  await fc.assert(agrees, { seed: 34, numRuns: 500, unbiased: true });
});
