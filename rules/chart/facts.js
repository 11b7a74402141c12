// The numbers under a chart, as `{title, value}`.
import { freshnessOf } from '../gauges/condition.js';
import { currentOf } from '../gauges/latest.js';
import { formatChange, paceOf } from '../gauges/pace.js';
import { QUARTER_HOUR } from '../time.js';
import { formatAge } from '../timeText.js';
import { formatMeasure } from '../units.js';
import { JOIN_WITHIN, readingsOf } from './readings.js';

/** A doubted drop has no pace. The river is more likely to be where it was just before. */
function beforeDropFacts({ gauge, series, units }) {
  const before = readingsOf(series, 'flow', gauge).findLast(({ t }) => t < gauge.latestAt - QUARTER_HOUR / 2);
  if (!before || gauge.latestAt - before.t > JOIN_WITHIN) return [];
  return [{ title: 'Before the drop', value: formatMeasure('flow', before.value, units) }];
}

function paceFacts({ gauge, series, param, units, now }) {
  if (gauge.status === 'unconfirmed') return beforeDropFacts({ gauge, series, units });
  const current = currentOf(gauge, param, now);
  if (!current) return [];
  return paceOf(readingsOf(series, param, gauge), current).map(({ hours, change }) => ({
    title: `Last ${hours} h`,
    value: formatChange(param, change, units),
  }));
}

function temperatureFacts({ gauge, series, units, now }) {
  const latest = readingsOf(series, 'temperature', gauge).at(-1);
  const freshness = latest && freshnessOf(latest.t, now);
  if (!latest || freshness === 'old') return [];
  const title = freshness === 'fresh' ? 'Water' : `Water, ${formatAge(latest.t, now)}`;
  return [{ title, value: formatMeasure('temperature', latest.value, units) }];
}

/** How fast `param`, flow or height, is changing, and the water's temperature. */
export const chartFacts = (chart) => [...paceFacts(chart), ...temperatureFacts(chart)];
