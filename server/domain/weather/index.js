export function createWeather(_context) {
  return {};
}
