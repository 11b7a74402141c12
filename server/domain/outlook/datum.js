// NOAA's stages may count from another zero than the gauge's height, such as sea level. Nothing says so,
// except that the two then read differently at the same moment.
import { DAY, MINUTE, nearestInTime } from '../../../rules/time.js';
import { readLookup, saveLookup } from '../../db/lookups.js';
import { readSensors } from '../../db/sensors.js';
import { NOAA } from '../../feeds/noaa/nwps.js';

const KIND = 'datum';
// USGS corrects its readings by a little, and NOAA does not.
const AGREE_WITHIN_FT = 0.25;
const SAME_MOMENT = 5 * MINUTE;
const NEAR_IN_TIME = 75 * MINUTE;
const NO_RIVER_MOVES_FT = 30;
const VERDICT_KEPT = 7 * DAY;

/** Whether NOAA's point fits the gauge's height readings. Null if the river's own movement could explain it. */
export function heightsAgree(observed, readings) {
  if (!observed || observed.height === null) return null;
  const near = readings.filter(({ t, value }) => value !== null && Math.abs(t - observed.t) <= NEAR_IN_TIME);
  if (near.length === 0) return null;
  const isWithin = (feet) => (reading) => Math.abs(reading.value - observed.height) <= feet;

  const simultaneous = nearestInTime(near, observed.t, SAME_MOMENT);
  if (simultaneous) return isWithin(AGREE_WITHIN_FT)(simultaneous);
  if (near.every(isWithin(AGREE_WITHIN_FT))) return true;
  return near.some(isWithin(NO_RIVER_MOVES_FT)) ? null : false;
}

/** A flood is when the two are hardest to compare, so the last clear verdict stands in for an unclear one. */
export async function sharesDatum({ pool, now }, { siteId, source }, observed) {
  if (source === NOAA) return true;
  const sensors = await readSensors(pool, [siteId]);
  const verdict = heightsAgree(observed, sensors.find(({ param }) => param === 'height')?.recent ?? []);
  const last = await readLookup(pool, siteId, KIND);
  const age = last ? now() - last.fetchedAt : Infinity;
  if (verdict === null) return age < VERDICT_KEPT && last.answer;
  if (age > DAY || verdict !== last.answer) {
    await saveLookup(pool, siteId, KIND, { answer: verdict, fetchedAt: now() });
  }
  return verdict;
}
