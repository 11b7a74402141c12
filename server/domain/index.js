import { createGauges } from './gauges/index.js';
import { createHealth } from './health.js';
import { createNoaa } from './noaa/index.js';
import { createOutlook } from './outlook/index.js';
import { createPlayback } from './playback/index.js';
import { createReports } from './reports/index.js';
import { createRivers } from './rivers/index.js';
import { createUsgs } from './usgs/index.js';
import { createWeather } from './weather/index.js';

const AREAS = {
  gauges: createGauges,
  usgs: createUsgs,
  noaa: createNoaa,
  playback: createPlayback,
  rivers: createRivers,
  weather: createWeather,
  reports: createReports,
  outlook: createOutlook,
  health: createHealth,
};

/** Each area is handed the context and the areas above it. */
export function createDomain(context) {
  const domain = {};
  for (const [name, create] of Object.entries(AREAS)) domain[name] = create({ ...context, ...domain });
  return domain;
}
