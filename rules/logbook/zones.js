// An entry's time is typed and shown by the clocks at its gauge, or by the phone's where it has no `timeZone`.
import { DAY, HOUR, toIso } from '../time.js';
import { formatDayAndTime, wallClock } from '../timeText.js';
import { ZONES } from '../zoneText.js';

// Daylight time starts and ends on the first Sunday from these days, as `[month from 0, day]`.
const DAYLIGHT_RULES = [
  { since: 2007, starts: [2, 8], ends: [10, 1] },
  { since: 1987, starts: [3, 1], ends: [9, 25] },
  { since: -Infinity, starts: [3, 24], ends: [9, 25] },
];

function isDaylightTime(time, { january, july }) {
  const year = new Date(time).getUTCFullYear();
  const { starts, ends } = DAYLIGHT_RULES.find(({ since }) => year >= since);
  function twoOnSunday([month, day], hoursFromUtc) {
    const from = new Date(Date.UTC(year, month, day));
    return from.getTime() + ((7 - from.getUTCDay()) % 7) * DAY + (2 - hoursFromUtc) * HOUR;
  }
  return january !== july && time >= twoOnSunday(starts, january) && time < twoOnSunday(ends, july);
}

/** The `zone` that rules/timeText.js takes, or undefined for the phone's. */
export function zoneOf({ timeZone }) {
  if (!Object.hasOwn(ZONES, timeZone)) return undefined;
  const zone = ZONES[timeZone];
  return (time) => (isDaylightTime(time, zone) ? zone.july : zone.january) * HOUR;
}

/** The moment when clocks in the zone `to` show what those in `from` show at `time`. */
export function sameClockTime(time, { from, to }) {
  const shown = wallClock(time, from).getTime();
  const correct = (guess) => guess + shown - wallClock(guess, to).getTime();
  // Twice, in case the clocks change between the two moments.
  return correct(correct(time));
}

/** The entry's `at` once it has moved to another zone, so that it still reads as it was typed. */
export const atAfterMove = (entry, moved) =>
  toIso(sameClockTime(Date.parse(entry.at), { from: zoneOf(entry), to: zoneOf(moved) }));

/** "PST" where the entry's clocks differ from the phone's, else null. */
export function zoneLabelOf(entry) {
  const time = Date.parse(entry.at);
  if (wallClock(time, zoneOf(entry)).getTime() === wallClock(time).getTime()) return null;
  const zone = ZONES[entry.timeZone];
  return isDaylightTime(time, zone) ? zone.daylight : zone.standard;
}

/** "Today, 11:40 AM" or "Sat, Nov 29, 8:15 AM PST". */
export const formatEntryTime = (entry, now) =>
  [formatDayAndTime(Date.parse(entry.at), now, zoneOf(entry)), zoneLabelOf(entry)].filter(Boolean).join(' ');

/** Entries from before zones were stored take their gauge's. */
export function withZone(entry, findGauge) {
  const timeZone = entry.siteId && !entry.timeZone && findGauge(entry.siteId)?.timeZone;
  return timeZone ? { ...entry, timeZone } : entry;
}
