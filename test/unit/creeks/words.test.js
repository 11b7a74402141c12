import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { dailyLowHour } from '../../../rules/creeks/dailyLow.js';
import { creekNews } from '../../../rules/creeks/news.js';
import { similarNews } from '../../../rules/creeks/similarNews.js';
import { creekFacts, dailyLowText, rainText } from '../../../rules/creeks/words.js';
import { FLOW_CLASSES } from '../../../rules/gauges/flowClass.js';
import { TRENDS } from '../../../rules/gauges/trend.js';
import { TONES } from '../../../rules/judgment/index.js';
import { DAY, HOUR, QUARTER_HOUR } from '../../../rules/time.js';
import { creek, gauge, now, timeZone, units } from './builders.js';

process.env.TZ = timeZone;

const RUNS = { seed: 16, numRuns: 300 };
const HIGH_AND_RISING = { flowClass: 'high', trend: 'rising' };

const creeks = (...states) => states.map((state) => gauge('ALDER CR', 6, 14, state));

test('the facts under a creek’s name leave out what is unknown', () => {
  const ungauged = { creek, isGauged: false, isMapped: true, neighbors: [] };
  const gauged = { creek: { ...creek, into: 'Elk Creek' }, isGauged: true };
  assert.equal(creekFacts(ungauged, units), 'No gauge · drains 11\u00a0sq\u00a0mi · into the Sauk River');
  assert.match(creekFacts({ ...ungauged, isMapped: false }, units), /^Drains/);
  assert.match(creekFacts(ungauged, units, { label: 'Upper ford' }), /^Texas Creek · no gauge · /);
  assert.equal(creekFacts(gauged, { heightUnit: 'm' }), 'Drains 28\u00a0km² · into Elk Creek');
  assert.equal(creekFacts({ creek: { drainageSqMi: null, into: null }, isGauged: null }, units), '');
});

test('one sentence says what similar creeks are doing, the worst first', () => {
  for (const [tone, text, ...states] of [
    ['notice', '2 of 3 similar creeks are high and rising.', HIGH_AND_RISING, HIGH_AND_RISING, {}],
    [
      'notice',
      'Both similar creeks are high; 1 is very high and rising fast.',
      { flowClass: 'high' },
      { flowClass: 'veryHigh', risingFast: true },
    ],
    [
      'danger',
      '1 of 2 similar creeks is flooding; 1 is rising.',
      { risingSlowly: true },
      { floodCategory: 'minor' },
    ],
    ['danger', '1 of 2 similar creeks is forecast to flood.', {}, { forecastCategory: 'minor' }],
    [
      'plain',
      'All 3 similar creeks are normal or low for the date and steady or falling.',
      {},
      { flowClass: 'veryLow' },
      { trend: 'falling' },
    ],
    [
      'plain',
      '1 of 2 similar creeks is normal for the date and steady.',
      {},
      { flowClass: 'unknown', trend: 'unknown' },
    ],
    ['plain', '1 of 2 similar creeks is normal for the date and steady.', {}, { latestAt: now - 5 * HOUR }],
    [
      'notice',
      'No similar creek has a reading to go by.',
      { flowClass: 'unknown', trend: 'unknown', status: 'ice' },
    ],
  ]) {
    const news = similarNews(creeks(...states), now);
    assert.deepEqual([news.tone, news.text], [tone, text]);
  }
});

test('two days later the same news is in the past tense, with its time', () => {
  const { text } = similarNews(creeks(HIGH_AND_RISING, HIGH_AND_RISING, {}), now + 2 * DAY);
  assert.equal(text, 'When last checked, Thu 7 PM, 2 of 3 similar creeks were high and rising.');
});

test('no sentence hides a high or rising creek, grows calmer with age, or gives a flow or a verdict', async () => {
  const state = fc.record({
    flowClass: fc.constantFrom(...FLOW_CLASSES),
    trend: fc.constantFrom(...TRENDS),
    risingFast: fc.boolean(),
    floodCategory: fc.constantFrom(null, null, 'action', 'major'),
  });
  const holds = fc.property(fc.array(state, { minLength: 1, maxLength: 3 }), fc.nat(100), (states, hours) => {
    const [fresh, aged] = [now, now + hours * HOUR].map((time) => similarNews(creeks(...states), time));
    const some = (test) => states.some(test);
    assert.equal(
      /high/.test(aged.text),
      some(({ flowClass }) => /high/i.test(flowClass)),
    );
    assert.equal(
      /rising/.test(aged.text),
      some(({ trend, risingFast }) => risingFast || trend === 'rising'),
    );
    assert.equal(
      /rising fast/.test(aged.text),
      some(({ risingFast }) => risingFast),
    );
    assert.equal(
      aged.tone === 'danger',
      some(({ floodCategory }) => floodCategory === 'major'),
    );
    assert.ok(TONES.indexOf(aged.tone) <= TONES.indexOf(fresh.tone));
    assert.doesNotMatch(aged.text, /cfs|safe|cross|null|undefined/i);
  });
  await fc.assert(holds, RUNS);
});

test('a gauged river speaks of both its gauges, the worse first', () => {
  const cardOf = (...states) => {
    const neighbors = creeks(...states).map((each, at) => ({
      gauge: each,
      side: ['upstream', 'downstream'][at],
    }));
    return creekNews({ creek, isGauged: true, neighbors, alerts: { state: 'checking' }, units, now }).card;
  };
  assert.equal(
    cardOf({}, { flowClass: 'veryHigh' }).long,
    'Gauge downstream: Very high, steady. Gauge upstream: Normal, steady.',
  );
  const flood = cardOf({}, { floodCategory: 'major' });
  assert.deepEqual(
    [flood.tone, flood.long],
    ['danger', 'Gauge downstream: Major flooding. Gauge upstream: Normal, steady.'],
  );
});

test('a spot’s row leads with a warning, and says when alerts were not checked', () => {
  const warning = { event: 'Flash Flood Warning', level: 'warning', ends: now + HOUR, expires: now + HOUR };
  const lineOf = (alerts, state, time = now) =>
    creekNews({
      creek,
      isGauged: false,
      similar: creeks({}),
      outlook: null,
      alerts: { alerts, state, checkedAt: now },
      units,
      now: time,
      timeZone,
    }).line;
  assert.equal(lineOf([], 'checked').tone, 'plain');
  assert.equal(lineOf([], 'notChecked').short, 'Flood alerts not checked');
  assert.equal(lineOf([warning], 'checked').short, 'Flash Flood Warning');
  const later = lineOf([warning], 'notChecked', now + 2 * DAY);
  assert.equal(later.tone, 'danger');
  assert.match(later.short, /^Flash Flood Warning .* Thu 7 PM$/);
});

test('rain behind and ahead; an old forecast never becomes rain that fell, nor a gap a dry day', () => {
  const rainOf = (mmAt) => ({
    fetchedAt: now,
    start: now - DAY,
    hourlyMm: Array.from({ length: 120 }, (_, hour) => mmAt(hour - 24)),
  });
  const words = (rain, time = now) => rainText(rain, { units, now: time, timeZone });
  const storm = rainOf((hour) => ({ '-3': 22.86, 15: 35.56 })[hour] ?? 0);
  assert.equal(words(storm), '0.90 in of rain fell in the last day; 1.40 in more forecast by Friday.');
  assert.equal(
    words(storm, now + 2 * DAY),
    'As of Thu 7 PM: 0.90 in of rain fell in the last day; 1.40 in more was forecast by Friday.',
  );
  assert.equal(
    words(rainOf((hour) => (hour === 15 ? 35.56 : 0))),
    'No rain in the last day; 1.40 in of rain forecast by Friday.',
  );
  assert.equal(words(rainOf(() => 0)), 'No rain in the last day; none forecast through Sunday.');
  assert.equal(words(rainOf((hour) => (hour < -5 ? 0 : null))), 'Recent rain unknown; no forecast.');
  assert.equal(words(null), 'Rain couldn’t be checked.');
});

const fourDaysOf = (flowAt, end = now) =>
  Array.from({ length: 4 * 96 + 1 }, (_, step) => end - 4 * DAY + step * QUARTER_HOUR).map((t) => ({
    t,
    value: flowAt(t),
  }));

test('the hour of a daily low is found at any hour, from any hour', async () => {
  const holds = fc.property(
    fc.nat(23),
    fc.nat(95),
    fc.integer({ min: 10, max: 60 }),
    (hour, quarters, percent) => {
      const end = now + quarters * QUARTER_HOUR;
      const melt = (t) => 100 - percent * Math.cos((2 * Math.PI * (t - hour * HOUR)) / DAY);
      assert.equal(dailyLowHour(fourDaysOf(melt, end), end), hour);
    },
  );
  await fc.assert(holds, RUNS);
});

test('a steady creek, a recession, a storm, ice and two days of record have no daily low', () => {
  const swing = (size) => (t) => 100 + size * Math.sin((2 * Math.PI * t) / DAY);
  for (const readings of [
    [],
    fourDaysOf(swing(2)),
    fourDaysOf((t) => 100 * 1.3 ** ((now - t) / DAY)),
    fourDaysOf((t) => 100 + 900 * Math.exp(-(((t - now + 2 * DAY) / (6 * HOUR)) ** 2))),
    fourDaysOf(swing(30)).map((reading) => ({ ...reading, caveat: 'ice' })),
    fourDaysOf(swing(30)).slice(2 * 96),
  ]) {
    assert.equal(dailyLowHour(readings, now), null);
  }
});

test('the daily low is said for the creeks that have one, and dated once it is old', () => {
  const gauges = creeks({}, {});
  const words = (hours, time = now) =>
    dailyLowText(
      gauges,
      { checkedAt: now, dailyLows: hours.map((hourUtc, at) => ({ siteId: gauges[at].siteId, hourUtc })) },
      time,
    );
  assert.equal(words([]), null);
  assert.equal(words([15]), 'Alder Creek rises and falls each day. Lately the low has come around 8 AM.');
  assert.match(words([1, 22]), /^They rise .* between 3 PM and 6 PM\.$/);
  assert.match(words([15, 15], now + 2 * DAY), /In the days to Jun 4 the low came around 8 AM\.$/);
});
