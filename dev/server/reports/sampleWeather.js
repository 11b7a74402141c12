import { CURRENT_VARIABLES, currentSchema } from '../../../server/feeds/openMeteo.js';
import { weatherService } from '../feeds/weather.js';

/** What `/weather` would have answered at `time`. */
export function sampleWeather(world, { lat, lon }, time) {
  const forecast = weatherService({ world, now: () => time }).routes['/v1/forecast'];
  const query = new URLSearchParams({ latitude: lat, longitude: lon, current: CURRENT_VARIABLES });
  return currentSchema.parse(forecast({ query }).body);
}
