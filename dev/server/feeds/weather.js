// Open-Meteo, in its default units and in UTC.
import { boxContains } from '../../../rules/geo.js';
import { DAY, floorTo, HOUR, QUARTER_HOUR, SECOND, toIso } from '../../../rules/time.js';
import { round } from './shared/format.js';
import { numberIn } from './shared/query.js';
import { rollingQuota } from './shared/quota.js';
import { json, notPlayed, Refusal } from './shared/replies.js';

const YEAR = 365.25 * DAY;
const MIDSUMMER = 200 * DAY;
const MILD_PACIFIC_COAST = [-137, 32, -121.5, 60];
const UNITS = {
  temperature_2m: '°C',
  weather_code: 'wmo code',
  wind_speed_10m: 'km/h',
  precipitation: 'mm',
  snow_depth: 'm',
};
const PLAYED_OPTIONS = {
  temperature_unit: ['celsius'],
  wind_speed_unit: ['kmh'],
  precipitation_unit: ['mm'],
  timezone: ['GMT', 'UTC'],
};
const TIME_FORMATS = { iso8601: (time) => toIso(time).slice(0, 16), unixtime: (time) => time / SECOND };

// WMO codes, by the least rain in mm an hour that earns them.
const FALLING = [
  { mm: 7.6, rain: 65, snow: 75 },
  { mm: 2.5, rain: 63, snow: 73 },
  { mm: 0.8, rain: 61, snow: 71 },
  { mm: 0.2, rain: 51, snow: 71 },
];
const OVERCAST = 3;

const invalid = (reason) => new Refusal(json({ error: true, reason }, 400));
const cycle = (turns) => Math.cos(2 * Math.PI * turns);

/** The weather at `time`. Precipitation is the total over the `intervalMs` before it. */
function weatherAt(world, point, time, intervalMs) {
  const mmPerHour = world.rainMm(point, floorTo(time - intervalMs, HOUR));
  const falling = FALLING.find(({ mm }) => mmPerHour >= mm);
  // Fronts drift east, one every five days. 0 is settled weather and 1 is the front overhead.
  const unsettled = falling ? 1 : (1 + cycle(time / (5 * DAY) - point.lon / 30 + point.lat / 50)) / 2;

  const degreesFromTropics = Math.max(0, Math.abs(point.lat) - 20);
  const inlandSeason = cycle((time - MIDSUMMER) / YEAR) * Math.min(15, 2 + degreesFromTropics * 0.55);
  const season = boxContains(MILD_PACIFIC_COAST, point) ? 2 + inlandSeason / 2.5 : inlandSeason;
  const afternoon = cycle((time - 15 * HOUR) / DAY + point.lon / 360) * (6 - 4 * unsettled);
  const celsius = 26 - degreesFromTropics * 0.66 + season + afternoon;

  return {
    temperature_2m: round(celsius, 1),
    weather_code: falling?.[celsius <= 0 ? 'snow' : 'rain'] ?? Math.round(unsettled * OVERCAST),
    wind_speed_10m: round(4 + 14 * unsettled + Math.min(20, 2 * mmPerHour), 1),
    snow_depth: round(Math.max(0, -(celsius - afternoon) / 25), 2),
    precipitation: round((mmPerHour * intervalMs) / HOUR, 1),
  };
}

function readNumber(query, name, least, most, usual) {
  const value = query.has(name) ? numberIn(query.get(name)) : usual;
  if (!(value >= least && value <= most)) throw invalid(`${name} must be in range of ${least} to ${most}.`);
  return value;
}

/** Hours count from the current hour and days from midnight. The end is left out. */
function readHours(query, now) {
  const edge = (side, direction, usualDays, maxDays) =>
    query.has(`${side}_hours`)
      ? floorTo(now, HOUR) + direction * HOUR * readNumber(query, `${side}_hours`, 0, maxDays * 24)
      : floorTo(now, DAY) + direction * DAY * readNumber(query, `${side}_days`, 0, maxDays, usualDays);

  const startsNow = query.has('forecast_hours') && !query.has('past_hours');
  const start = startsNow ? floorTo(now, HOUR) : edge('past', -1, 0, 92);
  const end = edge('forecast', 1, 7, 16);
  return Array.from({ length: (end - start) / HOUR }, (_, index) => start + index * HOUR);
}

/** `{variable: valueOf(variable)}` for each variable that the block asks for. */
function variablesOf(query, block, valueOf) {
  const names = query.getAll(block).flatMap((list) => list.split(','));
  const unknown = names.find((name) => !UNITS[name]);
  if (unknown !== undefined) throw notPlayed(`the variable "${unknown}"`);
  return Object.fromEntries(names.map((name) => [name, valueOf(name)]));
}

export function weatherService({ world, now }) {
  function currentBlock(query, point, format) {
    const time = floorTo(now(), QUARTER_HOUR);
    const weather = weatherAt(world, point, time, QUARTER_HOUR);
    return {
      current_units: {
        time: format,
        interval: 'seconds',
        ...variablesOf(query, 'current', (name) => UNITS[name]),
      },
      current: {
        time: TIME_FORMATS[format](time),
        interval: QUARTER_HOUR / SECOND,
        ...variablesOf(query, 'current', (name) => weather[name]),
      },
    };
  }

  function hourlyBlock(query, point, format) {
    const times = readHours(query, now());
    const hours = times.map((time) => weatherAt(world, point, time, HOUR));
    return {
      hourly_units: { time: format, ...variablesOf(query, 'hourly', (name) => UNITS[name]) },
      hourly: {
        time: times.map(TIME_FORMATS[format]),
        ...variablesOf(query, 'hourly', (name) => hours.map((weather) => weather[name])),
      },
    };
  }

  function forecast({ query }) {
    for (const [name, played] of Object.entries(PLAYED_OPTIONS)) {
      if (query.has(name) && !played.includes(query.get(name))) throw notPlayed(`${name}=${query.get(name)}`);
    }
    const format = query.get('timeformat') ?? 'iso8601';
    if (!TIME_FORMATS[format]) throw invalid('Invalid timeformat.');
    const point = {
      lat: readNumber(query, 'latitude', -90, 90),
      lon: readNumber(query, 'longitude', -180, 180),
    };

    return json({
      // The model's grid cell, not the point that was asked for.
      latitude: Math.round(point.lat * 32) / 32,
      longitude: Math.round(point.lon * 32) / 32,
      generationtime_ms: 0.25,
      utc_offset_seconds: 0,
      timezone: 'GMT',
      timezone_abbreviation: 'GMT',
      elevation: 120,
      ...(query.has('current') && currentBlock(query, point, format)),
      ...(query.has('hourly') && hourlyBlock(query, point, format)),
    });
  }

  const rateLimited = json({ error: true, reason: 'The hourly limit is used up.' }, 429);
  return {
    routes: { '/v1/forecast': forecast },
    quota: rollingQuota({
      now,
      allowanceOf: ({ query }) => (query.has('apikey') ? null : { limit: 5000 }),
      rateLimited,
    }),
    rateLimited,
    keyRefused: invalid('The supplied API key is invalid.').reply,
  };
}
