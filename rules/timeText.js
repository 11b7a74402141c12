// Times in the phone's zone. Written by hand because Hermes' locale formatters are very slow.
import { DAY, HOUR, MINUTE } from './time.js';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const hourOf = (date) => date.getHours() % 12 || 12;
const halfOf = (date) => (date.getHours() < 12 ? 'AM' : 'PM');

export const startOfDay = (time) => new Date(time).setHours(0, 0, 0, 0);

export const isToday = (time, now) => startOfDay(time) === startOfDay(now);

/** "Mon" */
export const formatWeekday = (time) => WEEKDAYS[new Date(time).getDay()];

/** "6 PM" */
export function formatHour(time) {
  const date = new Date(time);
  return `${hourOf(date)} ${halfOf(date)}`;
}

/** "1:45 PM" */
export function formatClock(time) {
  const date = new Date(time);
  return `${hourOf(date)}:${String(date.getMinutes()).padStart(2, '0')} ${halfOf(date)}`;
}

/** "Dec 11", with the year when it is not `now`'s. */
export function formatDate(time, now = time) {
  const date = new Date(time);
  const day = `${MONTHS[date.getMonth()]} ${date.getDate()}`;
  return date.getFullYear() === new Date(now).getFullYear() ? day : `${day}, ${date.getFullYear()}`;
}

/** "1:45 PM" today, else "Dec 11, 1:45 PM". */
export const formatMoment = (time, now) =>
  isToday(time, now) ? formatClock(time) : `${formatDate(time, now)}, ${formatClock(time)}`;

/** "Today, 11:40 AM" or "Sat, Nov 29, 8:15 AM". */
export const formatDayAndTime = (time, now) =>
  `${isToday(time, now) ? 'Today' : formatWeekday(time)}, ${formatMoment(time, now)}`;

/** "just now", "15 min ago", "2 h ago" or "3 days ago". */
export function formatAge(time, now) {
  const age = now - time;
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < 2 * DAY) return `${Math.floor(age / HOUR)} h ago`;
  return `${Math.floor(age / DAY)} days ago`;
}
