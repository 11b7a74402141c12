import { existsSync } from 'node:fs';
import { DAY, floorTo, HOUR } from '../../../../rules/time.js';
import { append } from '../lists.js';
import { STANDARD_OFFSET_HOURS } from '../timeZones.js';
import { number, numberFrom, orBlank } from './fields.js';
import { readTable } from './table.js';

/** A Map from site to its recorded days, `[{month, day, normals}]`. */
export async function loadMedians(path, listedSite) {
  const daysBySite = new Map();
  if (!existsSync(path)) return daysBySite;
  const optional = ['p10', 'p25', 'p75', 'p90'];
  const fields = {
    site_no: listedSite,
    month: numberFrom(1, 12),
    day: numberFrom(1, 31),
    ...Object.fromEntries(['p50', 'n_years', ...optional].map((name) => [name, orBlank(number)])),
  };
  await readTable(path, { fields, optional }, ({ site_no: siteId, month, day, n_years: years, ...flows }) => {
    append(daysBySite, siteId, { month, day, normals: { ...flows, years } });
  });
  return daysBySite;
}

export const localDate = (time, timeZone) =>
  floorTo(time + STANDARD_OFFSET_HOURS[timeZone.abbreviation] * HOUR, DAY);

const closestTo = (time, items, timeOf) =>
  items.reduce((best, item) => (Math.abs(timeOf(item) - time) < Math.abs(timeOf(best) - time) ? item : best));

/** That day of whichever year brings it closest to `time`. */
function dateNear({ month, day }, time) {
  const year = new Date(time).getUTCFullYear();
  const dates = [year - 1, year, year + 1].map((candidate) => Date.UTC(candidate, month - 1, day));
  return closestTo(time, dates, (date) => date);
}

/**
 * The normals of the recorded day nearest to the one that replays on `monthAndDay`. Days are counted back
 * from the gauge's local date at the end, so the last readings meet their own day's median at any hour.
 */
export function replayedNormals(days, monthAndDay, { timeZone, recordedEnd, shiftMs }) {
  const today = localDate(recordedEnd + shiftMs, timeZone);
  const wanted = localDate(recordedEnd, timeZone) + dateNear(monthAndDay, today) - today;
  return closestTo(wanted, days, (recorded) => dateNear(recorded, wanted)).normals;
}
