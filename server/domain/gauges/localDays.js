import { LRUCache } from 'lru-cache';
import { floorTo, HOUR } from '../../../rules/time.js';

const formats = new LRUCache({
  max: 100,
  memoMethod: (timeZone) => new Intl.DateTimeFormat('en-US', { timeZone, month: '2-digit', day: '2-digit' }),
});

// Etc zones count hours west as positive.
const zoneOfLongitude = (lon) => `Etc/GMT${lon < 0 ? '+' : '-'}${Math.round(Math.abs(lon) / 15)}`;

export const zoneOf = ({ timeZone, lon }) => timeZone ?? zoneOfLongitude(lon);

// Formatting is slow, and every gauge in a zone asks about the same few hundred hours.
const monthDays = new LRUCache({
  max: 20_000,
  memoMethod: (_key, _stale, { context: { zone, hour } }) =>
    formats.memo(zone).format(hour).replace('/', '-'),
});

/** "01-07". Every US zone is whole hours from UTC. */
export function monthDayIn(zone, time) {
  const hour = floorTo(time, HOUR);
  return monthDays.memo(`${zone} ${hour / HOUR}`, { context: { zone, hour } });
}

/** Gives `gauge => compute(its zone)`, which computes once for each zone. */
export function oncePerZone(compute) {
  const results = new LRUCache({ max: 100, memoMethod: (zone) => compute(zone) });
  return (gauge) => results.memo(zoneOf(gauge));
}

/** `{start, monthDay}` for each local day that begins in the span. */
export function localDaysIn(zone, { from, to }) {
  const days = [];
  let previous = monthDayIn(zone, from);
  for (let start = floorTo(from, HOUR) + HOUR; start <= to; start += HOUR) {
    const monthDay = monthDayIn(zone, start);
    if (monthDay !== previous) days.push({ start, monthDay });
    previous = monthDay;
  }
  return days;
}

/** What `byMonthDay` holds for a day, or null. February 29 has a quarter of the record, so often has nothing. */
export const onDay = (byMonthDay, monthDay) =>
  byMonthDay[monthDay] ?? (monthDay === '02-29' ? byMonthDay['02-28'] : null) ?? null;
