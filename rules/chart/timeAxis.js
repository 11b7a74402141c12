import { DAY } from '../time.js';
import { formatDate, formatHour } from '../timeText.js';

const NOON = 12;

/** By the calendar, since a day with a clock change is not 24 hours long. */
function localTime(time, daysBefore, hour) {
  const date = new Date(time);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() - daysBefore, hour).getTime();
}

/** `[{t, label}]` at evenly spaced midnights of the phone's zone, and at noons when `most` leaves room. */
export function timeTicks({ from, to }, most) {
  const daysApart = (to - from) / DAY / most;
  const ticks = [];
  for (let daysBefore = 0; localTime(to, daysBefore, NOON) >= from; daysBefore += Math.ceil(daysApart)) {
    const noon = localTime(to, daysBefore, NOON);
    const midnight = localTime(to, daysBefore, 0);
    if (daysApart <= 0.5) ticks.unshift({ t: noon, label: formatHour(noon) });
    ticks.unshift({ t: midnight, label: formatDate(midnight) });
  }
  return ticks.filter(({ t }) => t >= from && t <= to);
}
