// Times as people say them. `zone` is as in timeText.js.
import {
  daysFromToday,
  formatClock,
  formatDate,
  formatDayName,
  formatHour,
  formatWeekday,
  wallClock,
} from '../timeText.js';
import { zoneSuffix } from '../zoneText.js';

// Past this, a weekday's name could mean two days.
const NAMED_DAYS = 6;

function partOfDay(time, zone) {
  const hour = wallClock(time, zone).getUTCHours();
  return ['early', 'morning', 'afternoon', 'evening'][Math.floor(hour / 6)];
}

function isTonight(time, now, zone) {
  const [days, part] = [daysFromToday(time, now, zone), partOfDay(time, zone)];
  if (days === 0) return part === 'evening';
  return days === 1 && part === 'early' && partOfDay(now, zone) !== 'early';
}

/** "today", "tonight", "Friday" or "Jan 15". */
export function dayWords(time, { now, zone }) {
  if (time > now && isTonight(time, now, zone)) return 'tonight';
  const days = Math.abs(daysFromToday(time, now, zone));
  if (days === 0) return 'today';
  return days <= NAMED_DAYS ? formatDayName(time, zone) : formatDate(time, now, zone);
}

/** As `dayWords`, with the part of the day: "this afternoon", "early Friday" or "Friday evening". */
export function dayPartWords(time, { now, zone }) {
  const day = dayWords(time, { now, zone });
  if (day === 'tonight' || daysFromToday(time, now, zone) > NAMED_DAYS) return day;
  const part = partOfDay(time, zone);
  if (part === 'early') return `early ${day}`;
  return day === 'today' ? `this ${part}` : `${day} ${part}`;
}

/** "7:05 PM" today, "Thu 7 PM" within a week, else "Dec 11, 7 PM". The phone's zone is named if the gauge has another. */
export function momentWords(time, { gauge, now, zone }) {
  const days = Math.abs(daysFromToday(time, now, zone));
  const format = wallClock(time, zone).getUTCMinutes() === 0 ? formatHour : formatClock;
  const clock = format(time, zone) + (gauge && !zone ? zoneSuffix(time, gauge.timeZone) : '');
  if (days === 0) return clock;
  return days <= NAMED_DAYS
    ? `${formatWeekday(time, zone)} ${clock}`
    : `${formatDate(time, now, zone)}, ${clock}`;
}
