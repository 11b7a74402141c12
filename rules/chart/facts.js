// The numbers under a chart, as `{title, value}`.
import { freshnessOf } from '../gauges/condition.js';
import { currentOf, isDoubted } from '../gauges/latest.js';
import { changesOf, formatChange } from '../gauges/pace.js';
import { dailySwings } from '../gauges/water.js';
import { MAIN_PARAMS, PARAMETERS, perParam } from '../parameters.js';
import { QUARTER_HOUR } from '../time.js';
import { formatAge } from '../timeText.js';
import { formatMeasure } from '../units.js';
import { JOIN_WITHIN, readingsOf } from './readings.js';

const MOST_SWINGS = 8;

/** A doubted drop has no pace. The river is more likely to be where it was just before. */
function beforeDropFacts({ gauge, series, param, units }) {
  const before = readingsOf(series, param, gauge).findLast(({ t }) => t < gauge.latestAt - QUARTER_HOUR / 2);
  if (!before || gauge.latestAt - before.t > JOIN_WITHIN) return [];
  return [{ title: 'Before the drop', value: formatMeasure(param, before.value, units) }];
}

/**
 * The server works changes out from the true readings. For a reading that is newer than those, slots will do
 * only if it lies on one, since a slot can hold a reading from 7 minutes away.
 */
function changesUpTo(latest, { gauge, series, param }) {
  const endsThere = ({ t }) => t === latest.t;
  const sent = series.changes[param]?.filter(endsThere) ?? [];
  if (sent.length > 0 || latest.t % QUARTER_HOUR !== 0) return sent;
  return changesOf(perParam((each) => readingsOf(series, each, gauge), MAIN_PARAMS))[param].filter(endsThere);
}

const changeFacts = (changes, { param, units }) =>
  changes.map(({ hours, change }) => ({
    title: `Last ${hours} h`,
    value: formatChange(param, change, units),
  }));

function mainFacts(chart) {
  const { gauge, param, now } = chart;
  if (isDoubted(gauge, param)) return beforeDropFacts(chart);
  const current = currentOf(gauge, param, now);
  // A sensor at its limit shows no change, whatever the river does.
  if (!current || current.caveat === 'over' || current.caveat === 'under') return [];
  return changeFacts(changesUpTo(current, chart), chart);
}

function latestFacts(title, param, { gauge, series, units, now }) {
  const latest = readingsOf(series, param, gauge).at(-1);
  const freshness = latest && freshnessOf(latest.t, now);
  if (!latest || freshness === 'old') return [];
  const age = freshness === 'fresh' ? '' : `, ${formatAge(latest.t, now)}`;
  return [{ title: title + age, value: formatMeasure(param, latest.value, units) }];
}

/** How fast `param` is changing, or for temperature each day's low and high, with the water's latest reading. */
export function chartFacts(chart) {
  const { series, param, now } = chart;
  if (PARAMETERS[param].main) return [...mainFacts(chart), ...latestFacts('Water', 'temperature', chart)];
  if (param === 'temperature') {
    const days = Math.min(chart.days, MOST_SWINGS);
    return [
      ...latestFacts('Latest', param, chart),
      ...dailySwings(readingsOf(series, param, chart.gauge), { ...chart, days }),
    ];
  }
  const changes = series.changes[param]?.filter(({ t }) => freshnessOf(t, now) === 'fresh') ?? [];
  return [...changeFacts(changes, chart), ...latestFacts('Latest', param, chart)];
}
