import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readCases, score } from '../../../dev/estimate/cases.js';
import {
  allowsEstimate,
  currentEstimate,
  estimateFromReadings,
  formatBand,
} from '../../../rules/outlook/dryWeather.js';
import { estimateFall } from '../../../rules/outlook/estimate.js';
import { DAY, HOUR, QUARTER_HOUR } from '../../../rules/time.js';
import { US_UNITS } from '../../../rules/units.js';
import { floodWorld } from '../../support/replay.js';
import { needsShared, sharedPath } from '../../support/shared.js';
import { SEEDED } from './support.js';

const NOW = Date.parse('2026-06-10T18:00Z');
const WEEK = [3000, 2400, 2000, 1700, 1450, 1250, 1100];

const readingsOf = (flowAt) =>
  Array.from({ length: 7 * 96 + 1 }, (_, i) => ({
    t: NOW - 7 * DAY + i * QUARTER_HOUR,
    value: flowAt(i / 96),
  }));
const receding = (day) => 500 + 3000 * 0.8 ** day;

test('only a whole week that ends in a fall of over 5% has an estimate', () => {
  assert.equal(estimateFall(WEEK, null).length, 3);
  const weeks = [
    WEEK.slice(1),
    WEEK.with(2, null),
    WEEK.with(2, NaN),
    WEEK.with(2, -5),
    WEEK.with(6, 1190),
    WEEK.with(6, 0),
  ];
  for (const week of weeks) assert.equal(estimateFall(week, 300), null, String(week));
});

test('any falling week gives an ordered band that scales with the river', () => {
  const week = fc.array(fc.integer({ min: 2, max: 500_000 }), { minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(week, fc.integer({ min: 1, max: 94 }), fc.option(fc.nat(9000)), (earlier, percent, area) => {
      const flows = [...earlier, (earlier[5] * percent) / 100];
      const tenfold = estimateFall(
        flows.map((flow) => flow * 10),
        area,
      );
      estimateFall(flows, area).forEach(({ low, flow, high }, day) => {
        assert.ok(low > 0 && low <= flow && flow <= high && high < 2 * flows[6]);
        assert.ok(Math.abs(tenfold[day].flow / flow - 10) < 1e-6);
      });
    }),
    SEEDED,
  );
});

test('a dam’s step or a long outage withholds the estimate', () => {
  assert.deepEqual(
    estimateFromReadings(readingsOf(receding), 300).days.map(({ at }) => (at - NOW) / HOUR),
    [12, 36, 60],
  );
  assert.equal(
    estimateFromReadings(
      readingsOf((day) => (day < 6.1 ? 4000 : 2700)),
      300,
    ),
    null,
  );
  assert.equal(
    estimateFromReadings(
      readingsOf((day) => (day > 3 && day < 3.4 ? null : receding(day))),
      300,
    ),
    null,
  );
});

const gauge = {
  lead: 'flow',
  latestCfs: 1100,
  latestAt: NOW,
  trend: 'falling',
  flowClass: 'normal',
  status: null,
};
const hours = (value, changes = {}) => Object.assign(new Array(120).fill(value), changes);
const rain = {
  start: NOW - DAY,
  hourlyMm: hours(0, { 3: 20, 40: 2.5 }),
  hourlyTempC: hours(12),
  snowDepthM: 0,
};
const outlook = { forecast: null, rain, upstream: [gauge], pending: [], failed: [] };

test('anything that could raise the river, or that is unknown, withholds the estimate', () => {
  const quiet = { gauge, outlook, alerts: [], now: NOW };
  assert.equal(allowsEstimate(quiet), true);
  const ofGauge = (change) => ({ gauge: { ...gauge, ...change } });
  const ofOutlook = (change) => ({ outlook: { ...outlook, ...change } });
  const ofRain = (change) => ofOutlook({ rain: { ...rain, ...change } });
  const causes = {
    'a tenth of an inch of rain': ofRain({ hourlyMm: hours(0, { 30: 1.3, 95: 1.3 }) }),
    'an hour of unknown rain': ofRain({ hourlyMm: hours(0, { 50: null }) }),
    'a short rain forecast': ofRain({ hourlyMm: hours(0).slice(0, 80) }),
    'no rain forecast': ofOutlook({ rain: null }),
    'melting snow': ofRain({ snowDepthM: 0.3 }),
    'a warm spell': ofRain({ hourlyTempC: hours(-4, { 70: 6 }) }),
    'an alert': { alerts: [{ level: 'watch' }] },
    'unchecked alerts': { alerts: null },
    'NOAA’s forecast': ofOutlook({ forecast: { points: [] } }),
    'a rise upstream': ofOutlook({ upstream: [{ ...gauge, trend: 'steady', risingSlowly: true }] }),
    'an unknown upstream': ofOutlook({ upstream: null, failed: ['upstream'] }),
    'a caveat': ofGauge({ caveat: 'estimated' }),
    'a doubted drop': ofGauge({ status: 'unconfirmed' }),
    'a rise': ofGauge({ trend: 'rising' }),
    'a dam': ofGauge({ belowDam: true }),
    'a stale reading': ofGauge({ latestAt: NOW - 3 * HOUR }),
  };
  for (const [cause, change] of Object.entries(causes))
    assert.equal(allowsEstimate({ ...quiet, ...change }), false, cause);
});

test('a saved estimate lapses with age, a rise or an alert', () => {
  const estimate = { from: NOW, days: [] };
  const view = { gauge, outlook: { estimate }, alerts: { alerts: [] }, now: NOW };
  assert.equal(currentEstimate(view), estimate);
  assert.equal(
    currentEstimate({ ...view, gauge: { ...gauge, latestAt: NOW + 4 * HOUR }, now: NOW + 4 * HOUR }),
    null,
  );
  assert.equal(currentEstimate({ ...view, gauge: { ...gauge, trend: 'rising' } }), null);
  assert.equal(currentEstimate({ ...view, alerts: { alerts: [{ level: 'watch' }] } }), null);
});

test('a band is rounded outward, in the user’s units', () => {
  assert.equal(formatBand({ low: 907, high: 1212 }, US_UNITS), '900 to 1,300 cfs');
  assert.equal(formatBand({ low: 907, high: 1212 }, { flowUnit: 'cms' }), '25 to 35 m³/s');
});

test(
  'on recorded falls it beats no change by a third, with 75 to 85% inside the band',
  needsShared,
  async () => {
    const scores = score(await readCases(sharedPath('rivers', 'recession', 'cases.csv.gz')));
    [0.064, 0.139, 0.209].forEach((most, day) => {
      assert.ok(
        scores[day].error <= most && scores[day].inside > 0.75 && scores[day].inside < 0.85,
        JSON.stringify(scores),
      );
    });
  },
);

test('the Skagit at Newhalem, whose name hides its dam, never gets an estimate', needsShared, async () => {
  const end = Date.parse('2025-12-15T22:00Z');
  const world = await floodWorld({
    until: '2025-12-15T22:00Z',
    now: end,
    siteFilter: ({ siteId }) => ['12178000', '12189500'].includes(siteId),
  });
  const times = Array.from({ length: 16 * 8 }, (_, step) => end - step * 3 * HOUR);
  const countAt = (siteId) =>
    times.filter((t) => estimateFromReadings(world.readings(siteId, 'flow', t - 7 * DAY, t), 1000)).length;
  assert.equal(countAt('12178000'), 0);
  assert.ok(countAt('12189500') > 10);
});
