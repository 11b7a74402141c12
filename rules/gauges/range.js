// "My range" is `{param, low, high}` in cfs or feet. One end may be null, which leaves it open.
import { formatMeasure, measureParts } from '../units.js';

const GOOD_FROM_STARS = 4;
const FEWEST_GOOD_VISITS = 2;
const VISIT_FIELDS = { flow: 'cfs', height: 'heightFt' };

/** "800 to 1,200 cfs", "Up to 3.50 ft" or "800 cfs or more". */
export function formatRange({ param, low, high }, units) {
  if (high === null) return `${formatMeasure(param, low, units)} or more`;
  const highText = formatMeasure(param, high, units);
  if (low === null) return `Up to ${highText}`;
  return low === high ? highText : `${measureParts(param, low, units).number} to ${highText}`;
}

export const isGoodVisit = ({ rating }) => rating >= GOOD_FROM_STARS;

/** `{range, count}` of the user's 4- and 5-star visits, in flow where they have it, or null with too few. */
export function rangeOfGoodVisits(visits) {
  const good = visits.filter(isGoodVisit);
  for (const [param, field] of Object.entries(VISIT_FIELDS)) {
    const values = good.map((visit) => visit[field]).filter((value) => value !== null);
    if (values.length >= FEWEST_GOOD_VISITS) {
      return { range: { param, low: Math.min(...values), high: Math.max(...values) }, count: values.length };
    }
  }
  return null;
}
