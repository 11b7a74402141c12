import { DAY, floorTo, HOUR } from '../time.js';
import { formatDayName, formatWeekday, wallClock } from '../timeText.js';

const DAYS_AHEAD = [1, 2, 3];
const RADIANS = Math.PI / 180;
const TILT = 23.44 * RADIANS;
const YEAR = 365.2422 * DAY;
const AN_EQUINOX = Date.UTC(2000, 2, 20, 8);
// People go out in an Arctic winter's twilight too.
const SHORTEST_DAYLIGHT = 4 * HOUR;
const utc = () => 0;

/** The next three days of the phone's calendar. A `date` is that date's midnight in UTC. */
export function nextDays(now, zone) {
  const today = floorTo(wallClock(now, zone).getTime(), DAY);
  return DAYS_AHEAD.map((days) => today + days * DAY).map((date) => ({
    date,
    weekday: formatWeekday(date, utc),
    name: formatDayName(date, utc),
  }));
}

/** Sunrise to sunset at a place, as `{from, to}`, to within about half an hour. */
export function daylightOn(date, { lat, lon }) {
  const noon = date + DAY / 2 - (lon / 360) * DAY;
  const declination = TILT * Math.sin((2 * Math.PI * (noon - AN_EQUINOX)) / YEAR);
  const cosine = Math.max(-1, Math.min(1, -Math.tan(lat * RADIANS) * Math.tan(declination)));
  const length = Math.max((Math.acos(cosine) / Math.PI) * DAY, SHORTEST_DAYLIGHT);
  return { from: Math.round(noon - length / 2), to: Math.round(noon + length / 2) };
}
