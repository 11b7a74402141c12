// Times in words, written by hand because Hermes' locale formatters are very slow. Each is in the phone's zone
// unless it is given a `zone`: a function from a time to how far clocks there are ahead of UTC, in milliseconds.
import { DAY, HOUR, MINUTE } from './time.js';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

const phoneZone = (time) => -new Date(time).getTimezoneOffset() * MINUTE;

/** A Date whose UTC fields are what a clock in the zone shows. */
export const wallClock = (time, zone = phoneZone) => new Date(time + zone(time));

const hourOf = (clock) => clock.getUTCHours() % 12 || 12;
const halfOf = (clock) => (clock.getUTCHours() < 12 ? 'AM' : 'PM');
const dayNumber = (time, zone) => Math.floor(wallClock(time, zone) / DAY);

export const startOfDay = (time) => new Date(time).setHours(0, 0, 0, 0);

/** By the calendar: 0 for a time today, 1 tomorrow and -1 yesterday. */
export const daysFromToday = (time, now, zone) => dayNumber(time, zone) - dayNumber(now, zone);

export const isToday = (time, now, zone) => daysFromToday(time, now, zone) === 0;

/** "Monday" */
export const formatDayName = (time, zone) => WEEKDAYS[wallClock(time, zone).getUTCDay()];

/** "Mon" */
export const formatWeekday = (time, zone) => formatDayName(time, zone).slice(0, 3);

/** "6 PM" */
export function formatHour(time, zone) {
  const clock = wallClock(time, zone);
  return `${hourOf(clock)} ${halfOf(clock)}`;
}

/** "1:45 PM" */
export function formatClock(time, zone) {
  const clock = wallClock(time, zone);
  return `${hourOf(clock)}:${String(clock.getUTCMinutes()).padStart(2, '0')} ${halfOf(clock)}`;
}

/** "Dec 11", with the year when it is not `now`'s. */
export function formatDate(time, now = time, zone) {
  const clock = wallClock(time, zone);
  const day = `${MONTHS[clock.getUTCMonth()]} ${clock.getUTCDate()}`;
  const year = clock.getUTCFullYear();
  return year === wallClock(now, zone).getUTCFullYear() ? day : `${day}, ${year}`;
}

/** "1:45 PM" today, else "Dec 11, 1:45 PM". */
export function formatMoment(time, now, zone) {
  const clock = formatClock(time, zone);
  return isToday(time, now, zone) ? clock : `${formatDate(time, now, zone)}, ${clock}`;
}

/** "Today, 11:40 AM" or "Sat, Nov 29, 8:15 AM". */
export function formatDayAndTime(time, now, zone) {
  const day = isToday(time, now, zone) ? 'Today' : formatWeekday(time, zone);
  return `${day}, ${formatMoment(time, now, zone)}`;
}

/** "just now", "15 min ago", "2 h ago" or "3 days ago". */
export function formatAge(time, now) {
  const age = now - time;
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < 2 * DAY) return `${Math.floor(age / HOUR)} h ago`;
  return `${Math.floor(age / DAY)} days ago`;
}
