import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chartedParams, latestNormals } from '../../../rules/chart/content.js';
import { readingsOf } from '../../../rules/chart/readings.js';
import { layOutSparkline } from '../../../rules/chart/sparkline.js';
import { summarizeChart } from '../../../rules/chart/summary.js';
import { timeTicks } from '../../../rules/chart/timeAxis.js';
import { DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { US_UNITS } from '../../../rules/units.js';
import {
  contentOf,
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
    summarizeChart(contentOf([100, 1500, ...nulls(8), 400], { forecast }), US_UNITS),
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
  assert.deepEqual(valuesWith(NOW), [1, 2]);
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
  const layout = layoutOf([390, 400], { forecast, days: 2 });
  const [stroke] = strokesOf(layout.forecast.line);
  assert.equal(layout.last.value, 400);
  assert.equal(layoutOf([12, 13], { forecast, param: 'temperature' }).forecast, null);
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

test('each guide is drawn only on the chart that shares its measure', () => {
  const guides = {
    normals: normalsOf(4, 5, 6),
    range: { param: 'flow', low: 4, high: null },
    stages: [5, 5.01, 128].map((value) => ({ name: `${value}`, value })),
  };
  const flow = layoutOf([3, 4.6], guides);
  const height = layoutOf([3, 4.6], { ...guides, param: 'height' });
  assert.deepEqual(flow.stages, []);
  assert.ok(flow.range.top < 0 && flow.normals.median !== '');
  assert.deepEqual([height.range, height.normals.median], [null, '']);
  assert.deepEqual(
    height.stages.map(({ name, named }) => [name, named]),
    [
      ['5', true],
      ['5.01', false],
    ],
  );
});

test('dates stay on midnight across a clock change', () => {
  const to = Date.parse('2026-11-02T15:00:00-05:00');
  assert.deepEqual(labelsOf(timeTicks({ from: to - 2 * DAY, to }, 5)), ['Nov 1', '12 PM', 'Nov 2', '12 PM']);
  const fortnight = timeTicks({ from: to - 14 * DAY, to }, 5);
  assert.deepEqual(labelsOf(fortnight), ['Oct 21', 'Oct 24', 'Oct 27', 'Oct 30', 'Nov 2']);
  assert.ok(fortnight.every(({ t }) => new Date(t).getHours() === 0));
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
