import { createGauges } from './gauges/index.js';
import { createHealth } from './health.js';
import { createNoaa } from './noaa/index.js';
import { createOutlook } from './outlook/index.js';
import { createPlayback } from './playback/index.js';
import { createReports } from './reports/index.js';
import { createRivers } from './rivers/index.js';
import { createUsgs } from './usgs/index.js';
import { createWeather } from './weather/index.js';

/** Builds each area from what it needs. */
export function createDomain({ settings, pool, logger, now, signal, feedClient, budget, responseCache }) {
  const outside = { settings, feedClient, budget, logger, signal };

  const gauges = createGauges({ pool, now, responseCache, settings, logger, signal });
  const usgs = createUsgs({ ...outside, pool, now, responseCache, gauges });
  const noaa = createNoaa({ ...outside, pool, now, gauges });
  const playback = createPlayback({ pool, now, responseCache, settings, logger, signal, gauges, usgs });
  const rivers = createRivers({ ...outside, pool, now, responseCache, gauges });
  const weather = createWeather({ ...outside, pool, now });
  const reports = createReports({ pool, now, responseCache, gauges });
  const outlook = createOutlook({ ...outside, pool, now, responseCache, gauges, noaa, weather });
  const health = createHealth({ pool, gauges });

  return { gauges, usgs, noaa, playback, rivers, weather, reports, outlook, health };
}
