import { z } from 'zod';
import { SECOND } from '../time.js';
import { formatAirTemperature, formatWind } from '../units.js';

export const WEATHER_TIMEOUT = 4 * SECOND;

/** The only conditions that a report can carry, each with its WMO weather codes. */
export const WEATHER_CONDITIONS = {
  clear: [0],
  'mostly clear': [1],
  'partly cloudy': [2],
  overcast: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  'freezing drizzle': [56, 57],
  'light rain': [61],
  rain: [63],
  'heavy rain': [65],
  'freezing rain': [66, 67],
  'light snow': [71, 77],
  snow: [73],
  'heavy snow': [75],
  showers: [80, 81],
  'heavy showers': [82],
  'snow showers': [85, 86],
  thunderstorm: [95, 96, 99],
};

const between = (min, max) => z.number(`must be a number from ${min} to ${max}`).min(min).max(max);

export const weatherSchema = z.object({
  tempC: between(-90, 60),
  condition: z.enum(Object.keys(WEATHER_CONDITIONS)),
  windKph: between(0, 500),
  precipMm: between(0, 500),
});

/** "52°F, light rain, wind 9 mph" */
export function formatWeather(weather, units) {
  if (!weather) return 'Weather unavailable';
  const { tempC, condition, windKph } = weather;
  return `${formatAirTemperature(tempC, units)}, ${condition}, wind ${formatWind(windKph, units)}`;
}
