// A record's dates are the gauge's own, and have no time. A `day` counts them from 1970-01-01.
import { DAY, utcDate } from '../time.js';
import { wallClock } from '../timeText.js';

export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(' ');

/** A date cut to its month or year gives the first day of that. */
export const dayOf = (date) => Date.parse(date) / DAY;

export const dateOf = (day) => utcDate(day * DAY);

export const dayAt = (time, zone) => Math.floor(wallClock(time, zone) / DAY);

export const yearOf = (day) => new Date(day * DAY).getUTCFullYear();

/** `month` counts from 0, and may run past the year's end. */
export const firstDayOf = (year, month = 0) => Date.UTC(year, month) / DAY;

/** USGS's years run from October, and are named for the year in which they end. */
export const waterYearOf = (date) => Number(date.slice(0, 4)) + (date.slice(5, 7) >= '10' ? 1 : 0);

/** "November 2021", or "1906" where the month is not known. */
export function formatMonth(date) {
  const [year, month] = date.split('-');
  return month ? `${MONTH_NAMES[month - 1]} ${year}` : year;
}

/** "Oct 21, 2003", or as much of it as is known. */
export function formatRecordDate(date) {
  const [year, month, day] = date.split('-');
  return day ? `${MONTH_NAMES[month - 1].slice(0, 3)} ${Number(day)}, ${year}` : formatMonth(date);
}

export const formatYears = (first, last) => (first === last ? `${first}` : `${first} to ${last}`);

/** A day's mean flow in a History, or null. */
export const meanOn = (history, day) =>
  history.start === null ? null : (history.flow[day - dayOf(history.start)] ?? null);
