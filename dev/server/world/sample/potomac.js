// The one real gauge among the sample rivers.
import { DAY, HOUR } from '../../../../rules/time.js';
import { surge } from './storms.js';

export const POTOMAC = {
  siteId: '01646500',
  name: 'POTOMAC RIVER NEAR WASH, DC LITTLE FALLS PUMP STA',
  lat: 38.9495,
  lon: -77.1276,
  stateCd: 'MD',
};

export const POTOMAC_LATEST = { flow: 8120, height: 4.61 };
export const POTOMAC_MEDIAN_CFS = 7400;

/** From the North Branch past Cumberland, Harpers Ferry and Washington to the estuary. */
// prettier-ignore
export const POTOMAC_COURSE = [
  [-79.4, 39.22], [-79.05, 39.48], [-78.94, 39.45], [-78.77, 39.63], [-78.47, 39.52], [-78.18, 39.69],
  [-77.83, 39.6], [-77.73, 39.32], [-77.54, 39.27], [-77.47, 39.09], [-77.26, 39.02], [-77.1276, 38.9495],
  [-77.04, 38.87], [-77.04, 38.72], [-77.26, 38.53], [-77.27, 38.35], [-77.02, 38.39], [-76.85, 38.2],
];

const FORTNIGHT = 14 * DAY;
const RISES = [
  { start: 0, riseMs: 4 * DAY, size: 0.15 },
  { start: 1.5 * DAY, riseMs: 22 * HOUR, size: 0.45 },
  { start: 6 * DAY, riseMs: 34 * HOUR, size: 1.4 },
  { start: 10.5 * DAY, riseMs: 20 * HOUR, size: 0.18 },
];

/** The same rises each fortnight, the last of which has just eased to 8,120 cfs at `now`. It then stays there. */
export function potomacFlow(time, now) {
  const age = Math.max(0, now - HOUR - time);
  const intoFortnight = FORTNIGHT - (age % FORTNIGHT);
  const leftOver = (surge(RISES, FORTNIGHT) * intoFortnight) / FORTNIGHT;
  return POTOMAC_LATEST.flow * (1 + surge(RISES, intoFortnight) - leftOver);
}
