import { scaleLinear } from 'd3-scale';
import { boxContains } from '../../../../rules/geo.js';
import { DAY } from '../../../../rules/time.js';

const YEAR = 365.2425 * DAY;

const runoffByLongitude = scaleLinear(
  [-150, -124, -121.5, -118, -113, -107, -103, -98, -93, -86, -78, -70],
  [0.9, 2.2, 1, 0.1, 0.12, 0.25, 0.03, 0.1, 0.45, 0.8, 0.75, 1.3],
).clamp(true);
const westernShareByLatitude = scaleLinear([32, 38, 47], [0.1, 0.6, 1.5]).clamp(true);

/** The usual flow, in cfs, from a square mile: a wet East and Northwest, dry plains and deserts. */
export function runoffAt({ lat, lon }) {
  const isWest = lon < -101 && lon > -126;
  return runoffByLongitude(lon) * (isWest ? westernShareByLatitude(lat) : 1);
}

/** 1 on that day of the year, and -1 half a year from it. */
const season = (time, peakDay) => Math.cos((2 * Math.PI * (time - peakDay * DAY)) / YEAR);

/** The season's flow over the year's. Rivers peak in spring, later in the north. */
export const seasonalFlow = (lat, time) => 1 + 0.4 * season(time, 4 * lat - 60);

/** Water temperature in °C. Below zero, a river that can freeze is frozen. */
export const seasonalWarmth = (lat, time) =>
  Math.max(4, 45 - 0.82 * lat) + Math.min(11, lat - 17) * season(time, 205);

const HIGH_SIERRA = [-120, 36.3, -118.2, 38.5];
const MELT_CREEKS_UP_TO_SQ_MI = 150;

/** Flow over the day's mean. The Sierra's creeks melt all year, to be there to try: highest at 7 PM, lowest at 7 AM. */
export function dailyMelt({ basin, drainageSqMi }, time) {
  if (drainageSqMi > MELT_CREEKS_UP_TO_SQ_MI || !boxContains(HIGH_SIERRA, basin)) return 1;
  return 1 + 0.2 * Math.cos(2 * Math.PI * (time / DAY + basin.lon / 360 - 19 / 24));
}
