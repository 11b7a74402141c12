import { DAY, floorTo, HOUR } from '../time.js';
import { formatDate, formatHour, formatWeekday, wallClock } from '../timeText.js';

const NOON = 12 * HOUR;
// The width of a weekday alone, as a share of a date's.
const WEEKDAY_SHARE = 0.62;
const WEEKDAYS_UP_TO = 29 * DAY;

/** The time at which clocks show `wall`. A day with a clock change is not 24 hours long. */
function timeOnClock(wall, zone) {
  const offsetAt = (time) => wallClock(time, zone) - time;
  return wall - offsetAt(wall - offsetAt(wall));
}

function daysIn({ from, to, zone }) {
  const days = [];
  for (let day = floorTo(wallClock(from, zone), DAY); day <= wallClock(to, zone); day += DAY) {
    days.push({ midnight: timeOnClock(day, zone), noon: timeOnClock(day + NOON, zone) });
  }
  return days;
}

/** The midnights in `{from, to, zone}`. `zone` is as in timeText.js. */
export const midnightsIn = (span) =>
  daysIn(span)
    .map(({ midnight }) => midnight)
    .filter((t) => t >= span.from);

/** `[{t, label}]` where there is room for `most` dates. A day is named at its middle, unless noon has a label too. */
export function timeTicks(span, most) {
  const { from, to, zone } = span;
  const daysApart = (to - from) / DAY / most;
  const isInside = ({ t }) => t >= from && t <= to;
  if (daysApart <= 0.5) {
    return daysIn(span)
      .flatMap(({ midnight, noon }) => [
        { t: midnight, label: formatWeekday(midnight, zone) },
        { t: noon, label: formatHour(noon, zone) },
      ])
      .filter(isInside);
  }
  const noons = daysIn(span)
    .map(({ noon }) => ({ t: noon, label: formatWeekday(noon, zone) }))
    .filter(isInside);
  if (daysApart * WEEKDAY_SHARE <= 1) return noons;
  return noons
    .filter((_, at) => (noons.length - 1 - at) % Math.ceil(daysApart) === 0)
    .map(({ t, label }) => ({
      t,
      label:
        to - from <= WEEKDAYS_UP_TO ? `${label} ${wallClock(t, zone).getUTCDate()}` : formatDate(t, t, zone),
    }));
}
