// NOW is 2 PM on a Thursday, and forecast points are 12 hours apart.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { judgeDay, rangeAhead } from '../../../rules/judgment/index.js';
import { DAY, HOUR } from '../../../rules/time.js';
import { alertOf, forecastOf, inputOf, judge, levels, NOW, riverAt } from './support.js';

const range = { param: 'flow', low: 800, high: 1200 };

const along = (flows, rest) => ({
  gauge: riverAt(flows[0]),
  outlook: { forecast: forecastOf(flows) },
  range,
  ...rest,
});
const lineOf = ({ tone, short }) => `${tone}: ${short}`;

const daylight = (days) => ({ from: NOW + days * DAY - 7 * HOUR, to: NOW + days * DAY + 4 * HOUR });
const [FRIDAY, SATURDAY, SUNDAY] = [1, 2, 3].map(daylight);

test('good news never stands alone beside a forecast that ends it', () => {
  const cases = [
    [[1000, 2000, 1500], 'notice: In range now; above it today'],
    [[1000, 900, 700], 'notice: In range now; below it Friday'],
    [[1000, 700, 700, 2000], 'notice: In range now; above it Friday'],
    [[1000, 950, 900], 'plain: In range through Friday'],
    [[820, 900, 1150], 'plain: In range; rising by Friday'],
    [[2000, 1600, 1300, 1100], 'notice: Above range; back in Friday'],
    [[2000, 1000, 1000, 1000, 3000], 'notice: Above range; back in tonight, above again Saturday'],
    [[700, 750, 1000], 'plain: Below range; rising into it tonight'],
    [[700, 650, 600], 'plain: Below range through Friday'],
  ];
  assert.deepEqual(
    cases.map(([flows]) => [flows, lineOf(judge(along(flows)))]),
    cases,
  );
  assert.equal(lineOf(judge({ gauge: riverAt(700), outlook: {}, range })), 'plain: Below range; no forecast');
  assert.equal(
    judge(along([1000, 1300, 1250])).long,
    'In your range now; above it tonight. Forecast to crest at 1,300 cfs tonight.',
  );
});

test('danger and what was not checked come before my range', () => {
  const warned = judge({ gauge: riverAt(1000), range, alerts: [alertOf()] });
  assert.doesNotMatch(Object.values(warned).join(' '), /range/);
  assert.equal(
    lineOf(judge({ gauge: riverAt(1000), range, alerts: [], failed: true })),
    'notice: Flood alerts not checked; in range',
  );
});

test('a range with no verdict says why', () => {
  const why = (fields) => judge({ gauge: riverAt(1000, fields), range }).short;
  assert.equal(why({ latestAt: NOW - 3 * HOUR }), 'Range unknown: the flow is stale');
  assert.equal(why({ caveat: 'ice' }), 'Range unknown: ice at the gauge');
  assert.equal(why({ caveat: 'over' }), 'Range unknown: the reading is off the scale');
  assert.equal(why({ caveat: 'over', latestCfs: 1400 }), 'Above range');
  assert.equal(why({ caveat: 'estimated' }), 'In range');
  assert.equal(why({ latestCfs: null, latestHeightFt: 3, lead: 'height' }), 'Range unknown: no flow reading');
  assert.match(
    judge({ gauge: riverAt(1000, { status: 'unconfirmed' }), range }).long,
    /the drop is unconfirmed/,
  );
});

test('NOAA’s flows are put in the gauge’s terms before they meet my range', () => {
  const ahead = (flows) => rangeAhead(inputOf(along(flows, { gauge: riverAt(960) })));
  assert.deepEqual(ahead([650, 650, 640]), { verdict: 'within', changes: [], through: NOW + DAY });
  assert.deepEqual(ahead([650, 900, 900]).changes, [{ t: NOW + 8 * HOUR, verdict: 'above' }]);
});

test('each day is judged by its own daylight', () => {
  const input = inputOf(along([2400, 2000, 1700, 1400, 1100, 1000, 900, 850]));
  assert.deepEqual(
    [FRIDAY, SATURDAY, SUNDAY].map((day) => judgeDay(input, day)).map((day) => [day.verdict, day.short]),
    [
      ['above', 'Above range; back in Saturday'],
      ['partly', 'In range from 10 AM'],
      ['within', 'In range; falling from 958 cfs'],
    ],
  );
  assert.equal(
    lineOf(judgeDay(inputOf(along([900, 900, 1300, 2000])), FRIDAY)),
    'notice: In range until 11 AM, then above',
  );
});

test('a day past the forecast has none, and still tells of high water today', () => {
  assert.deepEqual(judgeDay(inputOf(along([1000, 1000, 1000])), SUNDAY), {
    tone: 'plain',
    kind: 'info',
    short: 'No forecast',
    verdict: null,
    forecast: null,
  });
  const flooding = inputOf({ gauge: riverAt(1000, { floodCategory: 'major' }), outlook: {}, range });
  assert.equal(lineOf(judgeDay(flooding, SUNDAY)), 'danger: Major flooding now; no forecast');
  const sunday = (fields, outlook = {}) =>
    lineOf(judgeDay(inputOf({ gauge: riverAt(1000, fields), outlook }), SUNDAY));
  assert.equal(sunday({ flowClass: 'veryHigh' }), 'notice: Very high now; no forecast');
  assert.equal(sunday({ risingFast: true, trend: 'rising' }), 'notice: Rising fast now; no forecast');
  assert.equal(
    sunday({}, { upstream: [riverAt(9000, { floodCategory: 'major', distanceM: 9000 })] }),
    'notice: Major flooding upstream now; no forecast',
  );
});

test('a day’s flood, or a warning that lasts into it, comes before my range', () => {
  const flows = [1000, 1000, 1000, 1000, 8000, 9000];
  const input = inputOf({
    ...along(flows, { alerts: [alertOf({ ends: NOW + DAY })] }),
    outlook: { forecast: forecastOf(flows), floodFlows: levels(null, 7000) },
  });
  assert.equal(lineOf(judgeDay(input, FRIDAY)), 'danger: Flood Warning; up to 1,000 cfs');
  assert.equal(lineOf(judgeDay(input, SATURDAY)), 'danger: Minor flood forecast; up to 8,330 cfs');
});
