import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { logAxis, scaleOf } from '../../../rules/chart/valueAxis.js';
import { clarityLine, dailySwings, warmWaterLine } from '../../../rules/gauges/water.js';
import { layOutRecord, recordCaption } from '../../../rules/history/chart.js';
import { dayOf } from '../../../rules/history/days.js';
import { floodsOf } from '../../../rules/history/floods.js';
import { crestLines, impactLines } from '../../../rules/history/highWater.js';
import { DAY, HOUR, QUARTER_HOUR } from '../../../rules/time.js';
import { US_UNITS } from '../../../rules/units.js';
import { flood, historyOf, SEEDED } from './support.js';

const NOW = new Date(2026, 0, 1, 12).getTime();
const VIEW = { units: US_UNITS, now: NOW };

const layoutOf = (history, span, latest = null) =>
  layOutRecord(
    { history, span, today: dayOf('2026-01-01'), latest },
    { width: 330, height: 190, units: US_UNITS },
  );

const hourly = (days, valueAt) =>
  Array.from({ length: days * 24 + 1 }, (_, hour) => NOW - days * DAY + hour * HOUR).map((t) => ({
    t,
    value: valueAt(t),
  }));

test('85 years keep their one highest day, their one dry day and their gap', () => {
  const means = { '1951-02-11': 144_000, '1977-09-01': 0, '1990-01-01': null };
  const layout = layoutOf(historyOf({ start: '1941-01-01', means }), 'all');
  assert.match(layout.summary, /Highest 144,000 cfs on Feb 11, 1951\. Lowest 0 cfs on Sep 1, 1977/);
  assert.equal(layout.means.line.match(/M/g).length, 2);
  assert.deepEqual(
    layout.valueTicks.map(({ label }) => label),
    ['0', '100', '1k', '10k', '100k'],
  );
  assert.equal(layout.valueTicks[0].y, layout.plot.height);
});

test('a year names the years of its bands, and makes room for a flood that no daily mean holds yet', () => {
  const layout = layoutOf(historyOf({}), 'year', 900);
  assert.equal(
    recordCaption(layout, 'year'),
    'Daily means. Shaded: half of years, and 8 in 10, 2000 to 2024. Ring: the latest single reading.',
  );
  assert.ok(layout.latest.y >= 0);
  assert.deepEqual(
    layout.labels.map(({ words }) => words),
    ['Latest 900 cfs'],
  );
  assert.equal(layoutOf(historyOf({ start: '2016-01-01' }), 'year').outerBand, '');
});

test('a log axis starts at a span of 30 times, and covers every value with few ticks', () => {
  assert.equal(logAxis([10, 300]), null);
  assert.equal(logAxis([-1, 10, 9000]), null);
  const value = fc
    .tuple(fc.nat(999), fc.integer({ min: -4, max: 3 }))
    .map(([digits, power]) => Number(`${digits}e${power}`));
  fc.assert(
    fc.property(fc.array(value), (some) => {
      const values = [10, 301, ...some];
      const axis = logAxis(values);
      const y = scaleOf(axis, 150);
      assert.ok(values.every((each) => y(each) > -0.01 && y(each) < 150.01));
      assert.ok(axis.ticks.length >= 2 && axis.ticks.length <= 6);
      assert.ok(axis.ticks.slice(1).every((tick, at) => y(axis.ticks[at].value) - y(tick.value) >= 9));
    }),
    SEEDED,
  );
});

test('a crest is ranked while it stands, and after it has passed only if it was rare', () => {
  const history = historyOf({
    means: { '2021-11-16': 950 },
    peaks: [flood('2001-03-01', 150), flood('2021-11-16', 1200)],
  });
  const linesFor = (flow, flowClass) => {
    const series = { start: NOW - (flow.length - 1) * QUARTER_HOUR, stepMinutes: 15, flow, height: [] };
    const gauge = { lead: 'flow', latestCfs: flow.at(-1), latestHeightFt: null, latestAt: NOW, flowClass };
    return crestLines({ ...VIEW, gauge, series, history, floods: floodsOf(history) });
  };
  const level = (cfs) => new Array(96).fill(cfs);
  assert.deepEqual(linesFor([...level(900), 5000, ...level(900), 1000], 'veryHigh')[0], {
    title: 'Highest since November 2021',
    detail: '1,000 cfs at 12:00 PM. 200 cfs below the record of 1,200 cfs in 2021.',
  });
  assert.deepEqual(linesFor([...level(900), 1000, ...level(600)], 'normal')[0], {
    title: 'Reached 1,000 cfs on Dec 31, 2025',
    detail: 'Highest since November 2021. 200 cfs below the record of 1,200 cfs in 2021.',
  });
  assert.deepEqual(linesFor(level(100), 'normal'), []);
});

test('NOAA’s words are those of the level reached and of a higher one forecast, in feet or in cfs', () => {
  const impacts = [9000, 10_000, 14_000].map((flow) => ({
    flow,
    height: null,
    statement: `farms...roads at ${flow}.`,
  }));
  const linesFor = (latestCfs, flow) =>
    impactLines({
      ...VIEW,
      impacts,
      gauge: { latestCfs, latestHeightFt: 65, latestAt: NOW },
      forecast: { points: [{ t: NOW + DAY, flow, height: 68 }] },
    });
  assert.deepEqual(linesFor(9500, 12_000), [
    { title: 'Forecast to pass 10,000 cfs', detail: 'NOAA: Farms, roads at 10000.' },
    { title: 'Now past 9,000 cfs', detail: 'NOAA: Farms, roads at 9000.' },
  ]);
  assert.equal(linesFor(10_500, 9100).length, 1);
  assert.deepEqual(linesFor(4000, 5000), []);
});

test('each day has its low and high, and 68°F gets a note', () => {
  const readings = (warmest) => hourly(3, (t) => (new Date(t).getHours() === 16 ? warmest : 15));
  assert.deepEqual(dailySwings(readings(20), { ...VIEW, days: 2 }), [
    { title: 'Today so far', value: '59°F' },
    { title: 'Wed', value: '59 to 68°F' },
  ]);
  assert.equal(warmWaterLine(readings(20), VIEW).title, 'The water reached 68°F in the last day');
  assert.equal(warmWaterLine(readings(19.5), VIEW), null);
});

test('turbidity is worded against the river’s own month', () => {
  const titleOf = (usual, latest, days = 30) =>
    clarityLine(
      hourly(days, (t) => (t === NOW ? latest : usual)),
      VIEW,
    ).title;
  assert.equal(titleOf(4, 40), 'Much muddier than usual');
  assert.equal(titleOf(300, 40), 'Clearer than usual');
  assert.equal(titleOf(0.3, 1.2), 'Its usual clarity');
  assert.equal(titleOf(4, 40, 3), 'Turbidity 40 FNU');
  assert.equal(
    clarityLine(
      hourly(30, () => 4),
      { ...VIEW, now: NOW + 2 * DAY },
    ),
    null,
  );
});
