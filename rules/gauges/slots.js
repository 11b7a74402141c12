// A chart is a row of quarter-hour slots. A frame, `{start, count}`, says which ones.
import { DAY, floorTo, QUARTER_HOUR } from '../time.js';

export const CHART_DAYS = 14;
export const MAX_CHART_DAYS = 30;

const REACH = QUARTER_HOUR / 2;

/** The slots from `start` through `last`. */
const frameBetween = (start, last) => ({
  start,
  count: Math.floor((last - start) / QUARTER_HOUR) + 1,
});

/** The `days` days up to now, or through the UTC day that begins at `lastDay`, less what is still to come. */
export function frameOf({ days = CHART_DAYS, lastDay = null }, now) {
  const end = lastDay === null ? floorTo(now, QUARTER_HOUR) + QUARTER_HOUR : lastDay + DAY;
  return frameBetween(end - days * DAY, Math.min(end - QUARTER_HOUR, now));
}

/** The times whose readings can fall in the frame's slots. */
export const spanOf = ({ start, count }) => ({
  from: start - REACH,
  to: start + count * QUARTER_HOUR - REACH,
});

/** Each slot takes the nearest reading within 7.5 minutes, the earlier on a tie. `readings` are in time order. */
export function toSlots(readings, { start, count }) {
  const values = new Array(count).fill(null);
  const gaps = new Array(count).fill(Infinity);
  for (const { t, value } of readings) {
    const position = (t - start) / QUARTER_HOUR;
    for (let slot = Math.max(0, Math.floor(position)); slot < position + 1; slot++) {
      const gap = Math.abs(t - start - slot * QUARTER_HOUR);
      if (gap <= REACH && gap < gaps[slot]) {
        gaps[slot] = gap;
        values[slot] = value;
      }
    }
  }
  return values;
}
