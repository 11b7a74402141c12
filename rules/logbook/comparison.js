import { readingsOf } from '../chart/readings.js';
import { freshnessOf } from '../gauges/condition.js';
import { currentOf } from '../gauges/latest.js';
import { isGoodVisit } from '../gauges/range.js';
import { formatReading } from '../gauges/readingWords.js';
import { PARAMETERS } from '../parameters.js';
import { isToday } from '../timeText.js';
import { formatMeasure } from '../units.js';
import { formatSnapshot } from './text.js';

const FIELDS = { flow: 'cfs', height: 'heightFt', temperature: 'waterTempC', turbidity: 'turbidityFnu' };

function readingNow(param, { gauge, series, now }) {
  if (PARAMETERS[param].main) return currentOf(gauge, param, now);
  const latest = series && readingsOf(series, param, gauge).at(-1);
  return latest && freshnessOf(latest.t, now) === 'fresh' ? latest : null;
}

/** `{visit, rows: [{title, before, now}]}`: the river now beside the last good one of `visits`, or null. */
export function besideLastGoodVisit(visits, view) {
  const visit = visits.find((each) => isGoodVisit(each) && !isToday(Date.parse(each.at), view.now));
  if (!visit) return null;
  const rows = Object.entries(FIELDS).flatMap(([param, field]) => {
    const reading = visit[field] === null ? null : readingNow(param, view);
    if (!reading) return [];
    return {
      title: PARAMETERS[param].shortName ?? PARAMETERS[param].name,
      before:
        param === 'flow' ? formatSnapshot(visit, view.units) : formatMeasure(param, visit[field], view.units),
      now: formatReading({ ...reading, param }, view.units),
    };
  });
  return rows.length > 0 ? { visit, rows } : null;
}
