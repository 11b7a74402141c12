import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { layOutSparkline } from '../../../rules/chart/sparkline.js';
import { daylightOn, nextDays } from '../../../rules/favorites/days.js';
import { withFavoriteAt, withNickname, withoutFavorite } from '../../../rules/favorites/list.js';
import { favoriteRows, waterFact } from '../../../rules/favorites/rows.js';
import { largerRiversNear } from '../../../rules/favorites/suggestions.js';
import { batchesOf, mergeSummaries } from '../../../rules/favorites/summaries.js';
import { DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { US_UNITS } from '../../../rules/units.js';
import { gaugeWith, NOW } from '../chart/support.js';

const PLACE = { lat: 45.76, lon: -121.2 };
const RANGE = { param: 'flow', low: 800, high: 1500 };
const NO_PARTS = { forecast: null, floodStages: null, floodCategory: null, rain: null, upstream: null };
const [, IN_TWO_DAYS] = nextDays(NOW).map(({ date }) => date);

const outlookWith = (parts) => ({ ...NO_PARTS, checkedAt: NOW, pending: [], failed: [], ...parts });
const forecastOf = (flow, from) => ({
  issuedAt: NOW,
  observed: { t: NOW, flow: from, height: null },
  points: [6, 48, 120].map((hours) => ({ t: NOW + hours * HOUR, flow, height: null })),
});
const estimateOf = (low, high) => ({
  from: NOW,
  days: [0.5, 1.5, 2.5].map((days) => ({ at: NOW + days * DAY, low, flow: low, high })),
});

/** Rows for rivers given as `{name: {cfs, gauge, ...parts of its outlook}}`, all with one range. */
function rowsOf(rivers, known) {
  const summaries = new Map(
    Object.entries(rivers).map(([siteId, { cfs, gauge, ...parts }]) => [
      siteId,
      {
        gauge: gaugeWith({
          siteId,
          ...PLACE,
          latestCfs: cfs,
          trend: 'falling',
          latestAt: NOW,
          fetchedAt: NOW,
          ...gauge,
        }),
        outlook: outlookWith(parts),
        alerts: { alerts: [], checkedAt: NOW },
      },
    ]),
  );
  const favorites = [...summaries.keys()].map((siteId) => ({ siteId }));
  const ranges = Object.fromEntries(favorites.map(({ siteId }) => [siteId, RANGE]));
  const findGauge = (siteId) => summaries.get(siteId).gauge;
  const rows = favoriteRows(favorites, { summaries, ranges, findGauge, units: US_UNITS, now: NOW, ...known });
  return rows.map(({ favorite, judgment }) => `${favorite.siteId}: ${judgment.short}`);
}

const RIVERS = {
  unforecast: { cfs: 1000 },
  unsure: { cfs: 1800, estimate: estimateOf(1200, 1700) },
  estimated: { cfs: 1600, estimate: estimateOf(900, 1300) },
  dropping: { cfs: 3000, forecast: forecastOf(1200, 3000) },
  flooding: { cfs: 1400, gauge: { floodCategory: 'minor' }, estimate: estimateOf(900, 1300) },
};

test('now, a flood comes first, then rivers in range, then the user’s order', () => {
  assert.deepEqual(
    rowsOf(RIVERS, { date: null }).map((row) => row.split(':')[0]),
    ['flooding', 'unforecast', 'unsure', 'estimated', 'dropping'],
  );
});

test('on a day ahead no reading is carried forward, and an estimate keeps its "if" and hides no flood', () => {
  assert.deepEqual(
    rowsOf(RIVERS, { date: IN_TWO_DAYS }).map((row) => row.replace(/\s/g, ' ')),
    [
      'dropping: In range; steady that day',
      'estimated: If dry: 900 to 1,300 cfs, in range',
      'unforecast: No forecast',
      'unsure: If dry: 1,200 to 1,700 cfs',
      'flooding: Minor flooding now; no forecast',
    ],
  );
});

test('an estimate of a fall is dropped once the river, or one above it, rises', () => {
  const risingAbove = gaugeWith({
    siteId: 'a',
    latestAt: NOW + MINUTE,
    trend: 'rising',
    risingFast: true,
    distanceM: 9000,
  });
  for (const news of [{ gauge: { trend: 'rising' } }, { upstream: [risingAbove] }]) {
    assert.doesNotMatch(rowsOf({ a: { ...RIVERS.estimated, ...news } }, { date: IN_TWO_DAYS })[0], /If dry/);
  }
});

test('the days follow the phone’s calendar, and daylight the sun at the gauge', () => {
  const lateThursday = Date.parse('2027-01-08T07:30Z');
  assert.deepEqual(
    nextDays(lateThursday, () => -8 * HOUR).map(({ weekday }) => weekday),
    ['Fri', 'Sat', 'Sun'],
  );
  const hoursOn = (date, lat) => {
    const { from, to } = daylightOn(Date.parse(date), { lat, lon: -120 });
    assert.equal((from + to) / 2, Date.parse(`${date}T20:00Z`));
    return Math.round((to - from) / HOUR);
  };
  assert.deepEqual(
    ['2027-03-20', '2027-06-21', '2027-12-21'].map((date) => hoursOn(date, 47.6)),
    [12, 16, 8],
  );
  assert.deepEqual(
    ['2027-06-21', '2027-12-21'].map((date) => hoursOn(date, 70)),
    [24, 4],
  );
});

test('a row gives a fresh report, else the temperature, and neither once it is old or flagged', () => {
  const factAt = (reportAge, temperatureAge, hiddenReportIds) =>
    waterFact(
      {
        clarity: { t: NOW - reportAge, word: 'muddy', reportId: 'r' },
        temperature: { t: NOW - temperatureAge, value: 8 },
      },
      { units: US_UNITS, now: NOW, hiddenReportIds },
    );
  assert.deepEqual(
    [factAt(0, 0), factAt(2 * DAY, 0), factAt(0, 0, ['r']), factAt(4 * DAY, DAY)],
    ['Muddy', '46°F', '46°F', null],
  );
  assert.match(factAt(2 * DAY, DAY), /^Muddy \w{3}$/);
});

test('undoing a removal restores the list exactly', () => {
  const lists = fc.uniqueArray(fc.string(), { minLength: 1 }).map((ids) => ids.map((siteId) => ({ siteId })));
  fc.assert(
    fc.property(lists, fc.nat(), fc.string(), (plain, pick, nickname) => {
      const index = pick % plain.length;
      const { siteId } = plain[index];
      const list = withNickname(plain, siteId, nickname);
      assert.deepEqual(withFavoriteAt(withoutFavorite(list, siteId), list[index], index), list);
      assert.deepEqual(withNickname(list, siteId, ' '), plain);
    }),
    { seed: 15 },
  );
});

test('any number of favorites go in requests of at most 50', () => {
  const favorites = Array.from({ length: 120 }, (_, n) => ({ siteId: String(10_000_000 + n) }));
  assert.deepEqual(
    batchesOf(favorites).map((ids) => ids.length),
    [50, 50, 20],
  );
  assert.deepEqual(batchesOf(favorites.toReversed()), batchesOf(favorites));
});

test('an answer that lacks a forecast or an alert check keeps the saved ones', () => {
  const answerWith = (outlook, alerts) => ({
    summaries: [{ siteId: 'a', recent: {}, outlook: outlookWith(outlook), alerts }],
  });
  const saved = mergeSummaries(answerWith({ forecast: 'crest' }, 'warning'), null);
  const { summaries, unfinished } = mergeSummaries(answerWith({ pending: ['forecast'] }, null), saved);
  assert.deepEqual([summaries[0].outlook.forecast, summaries[0].alerts, unfinished], ['crest', 'warning', 1]);
});

test('suggestions are one gauge for each river, by its usual size and not by a flood', () => {
  const at = (name, north, medianCfsToday, latestCfs = 1) => ({
    name,
    siteId: name,
    ...PLACE,
    lat: PLACE.lat + north,
    medianCfsToday,
    latestCfs,
  });
  const gauges = [
    at('MILL CREEK AT A', 0, 20, 90_000),
    at('BIG RIVER AT B', 0.3, 9000),
    at('BIG RIVER AT C', 0.1, 8000),
    at('FAR RIVER AT D', 3, 99_000),
  ];
  assert.deepEqual(
    largerRiversNear(gauges, PLACE).map(({ name }) => name),
    ['BIG RIVER AT C', 'MILL CREEK AT A'],
  );
});

test('a range far from the river does not flatten its line', () => {
  const readings = [100, 300].map((value, hours) => ({ t: NOW + (hours - 1) * HOUR, value }));
  const range = { param: 'flow', low: 50_000, high: null };
  const { last, band } = layOutSparkline(
    { readings, range, param: 'flow', now: NOW },
    { width: 72, height: 24 },
  );
  assert.deepEqual([last.y, band], [3, { y: 0, height: 3 }]);
});
