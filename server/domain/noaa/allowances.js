import { MINUTE } from '../../../rules/time.js';
import { NOAA } from '../../feeds/noaa/nwps.js';

const WINDOW = 5 * MINUTE;
const LISTS_LIMIT = 10;
// NOAA states no limit for requests about one gauge. This one is our own: a request a second.
const GAUGES_LIMIT = 300;

/** Each kind of request about one gauge stops once its share of the window is spent, by anyone. */
export function createAllowances({ budget }) {
  const allowance = (service, limit, share) =>
    budget.allowance({ service, windows: [{ ms: WINDOW, limit }], share, pauseMs: WINDOW });

  return {
    lists: allowance("NOAA's list of gauges", LISTS_LIMIT, 1),
    outlooks: allowance(NOAA, GAUGES_LIMIT, 1),
    charts: allowance(NOAA, GAUGES_LIMIT, 0.8),
    history: allowance(NOAA, GAUGES_LIMIT, 0.3),
  };
}
