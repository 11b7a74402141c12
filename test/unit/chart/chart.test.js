import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chartedParams, firstParam, latestNormals } from '../../../rules/chart/content.js';
import { readingsOf } from '../../../rules/chart/readings.js';
import { layOutSparkline } from '../../../rules/chart/sparkline.js';
import { summarizeChart } from '../../../rules/chart/summary.js';
import { timeTicks } from '../../../rules/chart/timeAxis.js';
import { DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { US_UNITS } from '../../../rules/units.js';
import { zoneNamed } from '../../../server/lib/zones.js';
import {
  contentOf,
  forecasting,
  gaugeWith,
  labelsOf,
  layoutOf,
  METRIC,
  NOW,
  nulls,
  seriesOf,
  strokesOf,
} from './support.js';

const normalsOf = (p25, p50, p75) =>
  Array.from({ length: 20 }, (_, day) => ({ start: NOW + (day - 15.5) * DAY, p25, p50, p75 }));

test('six hours of ice break the line, and the axis fits what was measured', () => {
  const { measured, valueTicks } = layoutOf([120, 120, ...nulls(24), 118, 118]);
  assert.equal(strokesOf(measured.line).length, 2);
  assert.deepEqual([valueTicks[0].value, valueTicks.at(-1).value], [118, 120]);
});

test('an outage leaves two short lines and a lone dot', () => {
  const { measured } = layoutOf([5, 6, ...nulls(22), 7, ...nulls(23), 8, 9], { days: 2 });
  assert.deepEqual(
    strokesOf(measured.line).map((stroke) => stroke.length),
    [2, 2],
  );
  assert.equal(strokesOf(measured.dots).length, 1);
});

test('readings are joined 75 minutes apart, and not 90', () => {
  assert.equal(strokesOf(layoutOf([1, ...nulls(4), 2]).measured.line).length, 1);
  assert.equal(layoutOf([1, ...nulls(5), 2]).measured.line, '');
});

test('a flat line gets an axis, which stays above zero unless the river does not', () => {
  assert.deepEqual(labelsOf(layoutOf([0, 0, 0]).valueTicks), ['0', '0.2', '0.4', '0.6', '0.8', '1.0']);
  assert.deepEqual(labelsOf(layoutOf([-300, 0, 400]).valueTicks), ['-400', '-200', '0', '200', '400']);
  const { valueTicks } = layoutOf([1.58, 1.59, 1.6], { param: 'height' });
  assert.ok(valueTicks.at(-1).value - valueTicks[0].value >= 0.3, 'a hundredth of a foot stays small');
});

test('thinning keeps a spike that is narrower than a dp', () => {
  const layout = layoutOf([2, 3, 9000, 4]);
  const top = Math.min(...strokesOf(layout.measured.line)[0].map(([, y]) => y));
  assert.equal(layout.valueTicks.at(-1).label, '10k');
  assert.ok(Math.abs(top - layout.plot.height / 10) < 0.1);
});

test('the axis and the summary change units together', () => {
  const tenCubicMeters = 10 / 0.0283168;
  const values = [0, tenCubicMeters];
  assert.equal(layoutOf(values, { units: METRIC }).valueTicks.at(-1).label, '10');
  assert.equal(layoutOf(values).valueTicks.at(-1).label, '400');
  assert.match(summarizeChart(contentOf(values), METRIC), /Latest 10 m³\/s/);
  assert.match(summarizeChart(contentOf(values), US_UNITS), /Latest 353 cfs/);
  assert.match(summarizeChart(contentOf([12.5], { param: 'temperature' }), US_UNITS), /Latest 54\.5°F/);
});

test('the summary gives the latest, highest and lowest readings, the gaps and the forecast', () => {
  const forecast = [900, 2000, 700].map((value, step) => ({ t: NOW + (step + 1) * 6 * HOUR, value }));
  assert.equal(
    summarizeChart(contentOf([100, 1500, ...nulls(8), 400], { outlook: forecasting(forecast) }), US_UNITS),
    'Flow chart, 14 days. Latest 400 cfs at 2:00 PM. Highest 1,500 cfs at 11:45 AM. ' +
      'Lowest 100 cfs at 11:30 AM. 1 gap in the readings. Highest forecast 2,000 cfs at Jan 8, 2:00 AM.',
  );
});

test('a gauge is charted in what it measures', () => {
  const gauge = gaugeWith({ latestHeightFt: 3.2 });
  assert.deepEqual(chartedParams(gauge, null), ['height']);
  assert.deepEqual(chartedParams(gauge, seriesOf([3.1, 3.2], { param: 'height' })), ['height']);
  assert.deepEqual(chartedParams(gauge, seriesOf([120, null])), ['flow', 'height']);
});

test('the line ends at a newer latest reading, and never has it twice', () => {
  const valuesWith = (latestAt) =>
    readingsOf(seriesOf([1, 2]), 'flow', gaugeWith({ latestCfs: 3, latestAt })).map(({ value }) => value);
  assert.deepEqual(valuesWith(NOW + 15 * MINUTE), [1, 2, 3]);
  assert.deepEqual(valuesWith(NOW + 5 * MINUTE), [1, 2, 3]);
  assert.deepEqual(valuesWith(NOW), [1, 3]);
  assert.deepEqual(valuesWith(NOW - HOUR), [1, 2]);
});

test('a reading that a later chart has withdrawn is not put back', () => {
  const gauge = gaugeWith({ latestCfs: 9000, latestAt: NOW, fetchedAt: NOW + 5 * MINUTE });
  const withdrawn = { ...seriesOf([400, null]), fetchedAt: NOW + 10 * MINUTE };
  assert.equal(readingsOf(withdrawn, 'flow', gauge).at(-1).value, 400);
});

test('a chart saved weeks ago is still whole', () => {
  const content = contentOf([1, 2, 3], { end: NOW - 30 * DAY, days: 2 });
  assert.equal(content.readings.length, 3);
  assert.equal(content.to, NOW - 30 * DAY);
});

test('a forecast lies beyond now, on the axis, and is never taken for a reading', () => {
  const forecast = [-1, 1, 2, 5].map((days) => ({ t: NOW + days * DAY, value: 2000 }));
  const layout = layoutOf([390, 400], { outlook: forecasting(forecast), days: 2 });
  const [stroke] = strokesOf(layout.forecast.line);
  assert.equal(layout.last.value, 400);
  assert.equal(layoutOf([12, 13], { outlook: forecasting(forecast), param: 'temperature' }).forecast, null);
  assert.equal(stroke.length, 2);
  assert.ok(stroke.every(([x, y]) => x > layout.forecast.nowX && y >= 0));
  assert.equal(layout.readingAt(layout.plot.width).isForecast, true);
  assert.equal(layout.readingAt(layout.forecast.nowX).value, 400);
});

test('near guides widen the axis, and far ones do not flatten the line', () => {
  assert.ok(layoutOf([118, 120], { normals: normalsOf(70, 100, 150) }).valueTicks[0].value <= 100);
  const far = { normals: normalsOf(4000, 5000, 6000), range: { param: 'flow', low: 800, high: 1200 } };
  assert.equal(layoutOf([118, 120], far).valueTicks.at(-1).value, 120);
  assert.equal(layoutOf([118, 120], far).range, null);
  assert.deepEqual(latestNormals(contentOf([118, 120], far)).usual, { param: 'flow', low: 4000, high: 6000 });
});

const floodStages = { action: 4, minor: 5, moderate: 6, major: 128 };

test('one thing is shaded: flood zones, else my range, else the usual band, each on its own quantity', () => {
  const normals = normalsOf(4, 5, 6);
  const range = { param: 'flow', low: 4, high: null };
  const shadedWith = (guides) => layoutOf([3, 4.6], { normals, ...guides }).shaded;
  assert.equal(shadedWith({ range, outlook: { floodFlows: floodStages } }), 'flood');
  assert.equal(shadedWith({ range, outlook: { floodStages } }), 'range');
  assert.equal(shadedWith({ range: { ...range, param: 'height' } }), 'usual');
  assert.equal(shadedWith({ range, param: 'height' }), null);
  const { zones } = layoutOf([3, 4.6], { outlook: { floodStages }, param: 'height' });
  assert.deepEqual(
    zones.map(({ name }) => name),
    ['Flood stage', 'Moderate flood'],
  );
});

test('a chart that is in flood all through is shaded all over', () => {
  const { zones, plot, labels } = layoutOf([20, 20.4], { outlook: { floodStages }, param: 'height' });
  assert.deepEqual(
    zones.map(({ bottom }) => bottom),
    [plot.height],
  );
  assert.equal(labels[0].words, 'Moderate flood 6.00 ft');
});

test('a flood, now or forecast, opens on the height', () => {
  const range = { param: 'flow', low: 1, high: 2 };
  const paramAt = (latestHeightFt, height) =>
    firstParam({
      gauge: gaugeWith({ latestCfs: 9, latestHeightFt }),
      range,
      outlook: { floodStages, forecast: { points: [{ height }] } },
    });
  assert.deepEqual([paramAt(3, 4.5), paramAt(5, 3), paramAt(3, 5)], ['flow', 'height', 'height']);
});

test('a peak and a forecast crest are labeled, but not a lone spike or a line that still climbs', () => {
  const wordsOn = (...chart) => layoutOf(...chart).labels.map(({ words }) => words);
  const outlook = forecasting([900, 2000, 700].map((value, day) => ({ t: NOW + (day + 1) * DAY, value })));
  assert.deepEqual(wordsOn([500, 800, 1000, 700, 400], { outlook }), ['Peak 1,000 cfs', 'Crest 2,000 cfs']);
  assert.deepEqual(wordsOn([400, 400, 9000, 400]), []);
  assert.deepEqual(wordsOn([400, 600, 900]), []);
});

test('a forecast’s line sets out from NOAA’s own reading', () => {
  const outlook = forecasting([{ t: NOW + DAY, value: 900 }], { t: NOW, flow: 650, height: 3 });
  assert.deepEqual(
    contentOf([960, 960], { outlook }).forecastLine.map(({ value }) => value),
    [650, 900],
  );
});

test('days are named by weekday where there is room, across a clock change and in any zone', () => {
  const to = Date.parse('2026-11-02T15:00:00-05:00');
  const ticksFor = (days, zone) => timeTicks({ from: to - days * DAY, to, zone }, 5);
  assert.deepEqual(labelsOf(ticksFor(2)), ['Sun', '12 PM', 'Mon', '12 PM']);
  assert.deepEqual(
    ticksFor(2).map(({ t }) => new Date(t).getHours()),
    [0, 12, 0, 12],
  );
  assert.deepEqual(labelsOf(ticksFor(7)), ['Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun', 'Mon']);
  assert.deepEqual(labelsOf(ticksFor(14)), ['Wed 21', 'Sat 24', 'Tue 27', 'Fri 30', 'Mon 2']);
  assert.equal(ticksFor(30).at(-1).label, 'Nov 2');
  assert.deepEqual(ticksFor(2, zoneNamed('Pacific/Guam')).at(-1), {
    t: Date.parse('2026-11-03T00:00+10:00'),
    label: 'Tue',
  });
});

test('the small line shows two days, and is level for a river that hardly moved', () => {
  const lineOf = (values, end) => {
    const readings = readingsOf(seriesOf(values, { end }), 'flow', gaugeWith({}));
    return layOutSparkline({ readings, param: 'flow', now: NOW }, { width: 132, height: 28 });
  };
  assert.equal(lineOf([100, 900]).last.y, 3);
  assert.ok(Math.abs(lineOf([1000, 1001]).last.y - 14) < 0.1);
  assert.equal(lineOf([100, 900], NOW - 3 * DAY), null);
});
