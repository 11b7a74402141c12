import { chartContent } from '../../../rules/chart/content.js';
import { layOutChart } from '../../../rules/chart/layout.js';
import { GAUGE_DEFAULTS } from '../../../rules/gauges/schemas.js';
import { QUARTER_HOUR } from '../../../rules/time.js';
import { US_UNITS } from '../../../rules/units.js';

process.env.TZ = 'America/New_York';

/** 2:00 PM on a Thursday in New York. */
export const NOW = Date.parse('2027-01-07T19:00:00Z');
export const METRIC = { flowUnit: 'cms', heightUnit: 'm' };
export const SEEDED = { seed: 6, numRuns: 150 };

export const gaugeWith = (fields) => ({
  ...GAUGE_DEFAULTS,
  siteId: '01646500',
  timeZone: 'America/New_York',
  latestCfs: null,
  latestHeightFt: null,
  latestAt: NOW,
  heightAt: NOW,
  medianCfsToday: null,
  flowClass: 'unknown',
  trend: 'unknown',
  risingFast: false,
  status: null,
  ...fields,
});

export const nulls = (count) => new Array(count).fill(null);

/** A series of one param, whose last slot is at `end`. */
export const seriesOf = (values, { param = 'flow', end = NOW } = {}) => ({
  start: end - (values.length - 1) * QUARTER_HOUR,
  stepMinutes: 15,
  flow: nulls(values.length),
  height: nulls(values.length),
  temperature: [],
  turbidity: [],
  changes: {},
  [param]: values,
});

/** An outlook whose forecast has these readings of flow. */
export const forecasting = (readings, start = null) => ({
  forecast: { start, points: readings.map(({ t, value }) => ({ t, flow: value, height: null })) },
});

export const contentOf = (values, { param = 'flow', end, ...options } = {}) =>
  chartContent({
    gauge: gaugeWith({}),
    series: seriesOf(values, { param, end }),
    param,
    days: 14,
    now: NOW,
    ...options,
  });

export const layoutOf = (values, { units = US_UNITS, width = 330, ...options } = {}) =>
  layOutChart(contentOf(values, options), { width, height: 190, units });

export const labelsOf = (ticks) => ticks.map(({ label }) => label);

/** The separate strokes of an SVG path, each as its `[x, y]` points. */
export const strokesOf = (path) =>
  path
    .split('M')
    .slice(1)
    .map((stroke) => stroke.split('L').map((point) => point.split(/[ ,]/).map(parseFloat)));
