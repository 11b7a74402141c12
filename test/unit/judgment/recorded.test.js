import assert from 'node:assert/strict';
import { test } from 'node:test';
import memoizeOne from 'memoize-one';
import { conditionOf } from '../../../rules/gauges/condition.js';
import { changesOf } from '../../../rules/gauges/pace.js';
import { describeReadings, summarizeSite } from '../../../rules/gauges/readings.js';
import { HOUR } from '../../../rules/time.js';
import { needsShared } from '../../support/shared.js';
import { readRecording } from './recorded.js';
import { forecastOf, judge, riverAt } from './support.js';

const recording = memoizeOne(readRecording);

function gaugeAsOf(siteId, time) {
  const { flow, height } = recording().get(siteId);
  const byThen = (readings) => readings.filter(({ t }) => t <= time);
  return describeReadings(summarizeSite({ flow: byThen(flow), height: byThen(height) }), 1000, time);
}

/** Each 72 hours of each gauge's flow, a day apart, as 13 flows 6 hours apart. */
function* recordedCourses() {
  for (const { flow } of recording().values()) {
    const flowAt = new Map(flow.map(({ t, value }) => [t, value]));
    for (const { t } of flow.filter((reading) => reading.t % (24 * HOUR) === 0)) {
      const flows = Array.from({ length: 13 }, (_, step) => flowAt.get(t + step * 6 * HOUR));
      if (flows.every((value) => value > 0)) yield flows;
    }
  }
}

test('no recorded 72 hours, taken as a forecast, has a rise of over 50% hidden', needsShared, (t) => {
  const courses = [...recordedCourses()];
  const rising = courses.filter((flows) =>
    flows.some((flow, at) => flow > 1.5 * Math.min(...flows.slice(0, at + 1))),
  );
  for (const flows of rising) {
    const [start] = flows;
    const given = { gauge: riverAt(start), outlook: { forecast: forecastOf(flows, 6) } };
    const ranges = [
      [0.5, 100],
      [0.9, 1.1],
      [0.1, 0.8],
      [1.2, 3],
    ].map(([low, high]) => ({ param: 'flow', low: low * start, high: high * start }));
    for (const more of [{}, { alerts: [], failed: true }, ...ranges.map((range) => ({ range }))]) {
      const { short, long } = judge({ ...given, ...more });
      assert.match(long, /\b(rise|crest)\b/, `${flows}`);
      assert.match(short, /rising|above (it|again)/i, `${flows}: ${short}`);
      const peak = Math.max(...flows);
      if (peak > 1.5 * start)
        assert.ok(long.includes(`${peak.toLocaleString('en-US')} cfs`), `${flows}: ${long}`);
    }
  }
  t.diagnostic(`${rising.length} of ${courses.length} have such a rise`);
  assert.ok(courses.length > 8000 && rising.length > 2000);
});

test('the Skagit is never “Steady” on its way from flood stage to its record', needsShared, () => {
  const crestAt = Date.parse('2025-12-12T08:15Z');
  const climb = recording()
    .get('12200500')
    .height.filter(({ t, value }) => value >= 28 && t <= crestAt);
  const wordAt = (time) => conditionOf(gaugeAsOf('12200500', time), time).trendWord;
  assert.equal(climb.length, 125);
  for (const { t } of climb) assert.match(wordAt(t), /rising/i);
  assert.equal(wordAt(Date.parse('2025-12-11T05:15Z')), 'Rising slowly');
});

test('a height that climbs leads once the flow sensor has died', needsShared, () => {
  const time = Date.parse('2025-12-09T09:05Z');
  const gauge = gaugeAsOf('14300350', time);
  const { freshness, flowClass, trendWord } = conditionOf(gauge, time);
  assert.deepEqual(
    [gauge.lead, freshness, flowClass, trendWord],
    ['height', 'fresh', 'unknown', 'Rising fast'],
  );
  assert.ok(time - gauge.latestAt > 35 * HOUR);
});

test('a change skips a lone dip, and takes the later of two readings equally near', needsShared, () => {
  assert.deepEqual(changesOf(recording().get('11504290')).flow[0], {
    hours: 3,
    change: -4.5,
    t: Date.parse('2025-12-15T20:50Z'),
  });
});
