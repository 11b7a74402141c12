import { z } from 'zod';
import { WEATHER_CONDITIONS, WEATHER_TIMEOUT, weatherSchema } from '../../rules/reports/weather.js';
import { floorTo, HOUR, SECOND } from '../../rules/time.js';
import { MEASURES, METERS_PER_MILE, US_UNITS } from '../../rules/units.js';

export const OPEN_METEO = 'Open-Meteo';
export const CURRENT_VARIABLES = 'temperature_2m,weather_code,wind_speed_10m,precipitation';

const PAST_HOURS = 24;
const COMING_HOURS = 48;

const CONDITION_BY_CODE = new Map(
  Object.entries(WEATHER_CONDITIONS).flatMap(([condition, codes]) => codes.map((code) => [code, condition])),
);

// Every answer names its units. We go by those, and refuse one that we do not know.
const asIs = (value) => value;
const TO_CELSIUS = { '°C': asIs, '°F': (degrees) => MEASURES.temperature.fromShown(degrees, US_UNITS) };
const TO_KPH = { 'km/h': asIs, 'mp/h': (mph) => (mph * METERS_PER_MILE) / 1000 };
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

const hourlySchema = z.object({
  utc_offset_seconds: z.number(),
  hourly_units: z.object({ precipitation: converter(TO_MM) }),
  hourly: z.object({ time: z.array(z.string()), precipitation: z.array(z.number().min(0).nullable()) }),
});

/** Each value is the total of the hour that ends at its time. One missing hour makes a sum NaN, never too low. */
function sumRain({ hourly, hourly_units: convert, utc_offset_seconds: offset }, thisHour) {
  const byEnd = new Map(
    hourly.time.map((time, i) => [Date.parse(`${time}Z`) - offset * SECOND, hourly.precipitation[i]]),
  );
  function total(start, hours) {
    let sum = 0;
    for (let hour = 1; hour <= hours; hour++) sum += byEnd.get(start + hour * HOUR) ?? NaN;
    return toTenths(convert.precipitation(sum));
  }
  return {
    last24hMm: total(thisHour - PAST_HOURS * HOUR, PAST_HOURS),
    next48hMm: total(thisHour, COMING_HOURS),
  };
}

const rainSchema = (at) =>
  hourlySchema
    .transform((answer) => sumRain(answer, floorTo(at, HOUR)))
    .pipe(z.object({ last24hMm: z.number(), next48hMm: z.number() }));

export function createOpenMeteo({ settings, feedClient, now }) {
  function forecast(area, params, options) {
    const query = new URLSearchParams({ latitude: area.lat, longitude: area.lon, ...params });
    if (settings.weatherApiKey) query.set('apikey', settings.weatherApiKey);
    const url = `${settings.weatherUrl}/v1/forecast?${query}`;
    return feedClient.getJson(url, {
      service: OPEN_METEO,
      timeoutMs: WEATHER_TIMEOUT,
      retries: 0,
      ...options,
    });
  }

  return {
    /** `{tempC, condition, windKph, precipMm}`, with the precipitation of the last 15 minutes. */
    current(area, allowance) {
      return forecast(area, { current: CURRENT_VARIABLES }, { allowance, schema: currentSchema });
    },

    /** `{last24hMm, next48hMm}`, on either side of the last whole hour. */
    rain(area, allowance) {
      // The first of the forecast hours is the one that has just ended.
      const params = { hourly: 'precipitation', past_hours: PAST_HOURS, forecast_hours: COMING_HOURS + 1 };
      return forecast(area, params, { allowance, schema: rainSchema(now()) });
    },
  };
}
