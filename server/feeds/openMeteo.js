import PQueue from 'p-queue';
import { z } from 'zod';
import { rainTotals } from '../../rules/outlook/rain.js';
import { WEATHER_CONDITIONS, WEATHER_TIMEOUT, weatherSchema } from '../../rules/reports/weather.js';
import { floorTo, HOUR, SECOND } from '../../rules/time.js';
import { MEASURES, METERS_PER_MILE, US_UNITS } from '../../rules/units.js';

export const OPEN_METEO = 'Open-Meteo';
export const CURRENT_VARIABLES = 'temperature_2m,weather_code,wind_speed_10m,precipitation';

const PAST_HOURS = 24;
// Four days, and the hours for which an answer is kept.
const COMING_HOURS = 4 * 24 + 6;
// A free address may have one request running and a few waiting.
const REQUESTS_AT_ONCE = 2;
const PAUSE_FOR_CONCURRENCY = SECOND;

const CONDITION_BY_CODE = new Map(
  Object.entries(WEATHER_CONDITIONS).flatMap(([condition, codes]) => codes.map((code) => [code, condition])),
);

// Every answer names its units. We go by those, and refuse one that we do not know.
const asIs = (value) => value;
const TO_CELSIUS = { '°C': asIs, '°F': (degrees) => MEASURES.temperature.fromShown(degrees, US_UNITS) };
const TO_KPH = { 'km/h': asIs, 'mp/h': (mph) => (mph * METERS_PER_MILE) / 1000 };
const TO_METERS = { m: asIs, ft: (feet) => feet * 0.3048 };
const TO_MM = { mm: asIs, inch: (inches) => inches * 25.4 };

const converter = (byUnit) => z.enum(Object.keys(byUnit)).transform((unit) => byUnit[unit]);
const toTenths = (value) => Math.round(value * 10) / 10;

export const currentSchema = z
  .object({
    current_units: z.object({
      temperature_2m: converter(TO_CELSIUS),
      wind_speed_10m: converter(TO_KPH),
      precipitation: converter(TO_MM),
    }),
    current: z.object({
      temperature_2m: z.number(),
      weather_code: z.number(),
      wind_speed_10m: z.number(),
      precipitation: z.number(),
    }),
  })
  .transform(({ current, current_units: convert }) => ({
    tempC: toTenths(convert.temperature_2m(current.temperature_2m)),
    condition: CONDITION_BY_CODE.get(current.weather_code),
    windKph: toTenths(convert.wind_speed_10m(current.wind_speed_10m)),
    precipMm: toTenths(convert.precipitation(current.precipitation)),
  }))
  .pipe(weatherSchema);

const values = (schema) => z.array(schema.nullable().catch(null));
const unknown = () => null;

// Temperature and snow only help to tell a thaw, so a fault in them costs no rain.
const hourlySchema = z.object({
  utc_offset_seconds: z.number(),
  hourly_units: z.object({
    precipitation: converter(TO_MM),
    temperature_2m: converter(TO_CELSIUS).catch(() => unknown),
    snow_depth: converter(TO_METERS).catch(() => unknown),
  }),
  hourly: z.object({
    time: z.array(z.string()),
    precipitation: values(z.number().min(0)),
    temperature_2m: values(z.number()).catch([]),
    snow_depth: values(z.number().min(0)).catch([]),
  }),
});

/** The feed stamps an hour's rain with the hour's end. An hour that it leaves out is null, never dry. */
function toHours({ hourly, hourly_units: convert, utc_offset_seconds: offset }, start) {
  const rowByEnd = new Map(hourly.time.map((time, row) => [Date.parse(`${time}Z`) - offset * SECOND, row]));
  const hoursOf = (name, round) =>
    Array.from({ length: PAST_HOURS + COMING_HOURS }, (_, hour) => {
      const given = hourly[name][rowByEnd.get(start + (hour + 1) * HOUR)] ?? null;
      const value = given === null ? null : convert[name](given);
      return value && round(value);
    });
  const snow = hoursOf('snow_depth', (meters) => Math.round(meters * 100) / 100).filter((m) => m !== null);
  return {
    start,
    hourlyMm: hoursOf('precipitation', toTenths),
    hourlyTempC: hoursOf('temperature_2m', toTenths),
    snowDepthM: snow.length > 0 ? Math.max(...snow) : null,
  };
}

const rainSchema = (at) =>
  hourlySchema
    .transform((answer) => toHours(answer, floorTo(at, HOUR) - PAST_HOURS * HOUR))
    .refine((rain) => rainTotals(rain, at) !== null, { path: ['precipitation'] });

/** A 429 for too many requests at once names no wait, and is over as soon as one of them ends. */
const pausingBriefly = (allowance) => ({
  ...allowance,
  pause: (ms, { body }) => allowance.pause(/concurren/i.test(body) ? PAUSE_FOR_CONCURRENCY : ms),
});

export function createOpenMeteo({ settings, feedClient, now }) {
  const queue = new PQueue({ concurrency: REQUESTS_AT_ONCE });

  function forecast(area, params, { allowance, schema, priority }) {
    const query = new URLSearchParams({ latitude: area.lat, longitude: area.lon, ...params });
    if (settings.weatherApiKey) query.set('apikey', settings.weatherApiKey);
    const request = () =>
      feedClient.getJson(`${settings.weatherUrl}/v1/forecast?${query}`, {
        service: OPEN_METEO,
        allowance: allowance && pausingBriefly(allowance),
        timeoutMs: WEATHER_TIMEOUT,
        retries: 0,
        schema,
      });
    return queue.add(request, { priority });
  }

  return {
    /** `{tempC, condition, windKph, precipMm}`, with the precipitation of the last 15 minutes. */
    current: (area, allowance) =>
      forecast(area, { current: CURRENT_VARIABLES }, { allowance, schema: currentSchema, priority: 1 }),

    /** `{start, hourlyMm, hourlyTempC, snowDepthM}`, with a value or null for each hour from `start` on. */
    rain(area, allowance) {
      const params = {
        hourly: 'precipitation,temperature_2m,snow_depth',
        past_hours: PAST_HOURS,
        // The first of the forecast hours is the one that has just ended.
        forecast_hours: COMING_HOURS + 1,
      };
      return forecast(area, params, { allowance, schema: rainSchema(now()), priority: 0 });
    },
  };
}
