import { floorTo, HOUR } from '../time.js';

/** The rain of `hours` hours from the whole hour `from` on, or null if any of them is unknown. */
function rainBetween({ start, hourlyMm }, from, hours) {
  const first = (from - start) / HOUR;
  const known = first < 0 ? [] : hourlyMm.slice(first, first + hours).filter((mm) => mm !== null);
  return known.length < hours ? null : Math.round(known.reduce((sum, mm) => sum + mm, 0) * 10) / 10;
}

/** `{last24hMm, next48hMm, at}` on either side of the last whole hour, or null if any hour is unknown. */
export function rainTotals(rain, now) {
  const at = floorTo(now, HOUR);
  const last24hMm = rainBetween(rain, at - 24 * HOUR, 24);
  const next48hMm = rainBetween(rain, at, 48);
  return last24hMm === null || next48hMm === null ? null : { last24hMm, next48hMm, at };
}
