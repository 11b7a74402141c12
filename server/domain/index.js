import { createLookups } from '../db/storedLookups.js';
import { createAlerts } from './alerts/index.js';
import { createForecasts } from './forecasts/index.js';
import { createGauges } from './gauges/index.js';
import { createHealth } from './health.js';
import { createNoaa } from './noaa/index.js';
import { createOutlook } from './outlook/index.js';
import { createUpstream } from './outlook/upstream.js';
import { createPlayback } from './playback/index.js';
import { createReports } from './reports/index.js';
import { createRivers } from './rivers/index.js';
import { createUsgs } from './usgs/index.js';
import { createWeather } from './weather/index.js';

/** Builds each area from what it needs. */
export function createDomain({ settings, pool, logger, now, signal, feedClient, budget, responseCache }) {
  const outside = { settings, feedClient, budget, logger, signal };
  const lookups = createLookups(pool);

  const gauges = createGauges({ pool, now, responseCache, settings, logger, signal });
  const usgs = createUsgs({ ...outside, pool, now, responseCache, gauges });
  const noaa = createNoaa({ ...outside, pool, now, gauges });
  const playback = createPlayback({ pool, now, responseCache, settings, logger, signal, gauges, usgs });
  const rivers = createRivers({ ...outside, pool, now, responseCache, gauges });
  const weather = createWeather({ ...outside, lookups, now });
  const reports = createReports({ pool, now, responseCache, gauges });
  const alerts = createAlerts({ ...outside, lookups, now, responseCache });
  const forecasts = createForecasts({ ...outside, pool, lookups, now, responseCache, gauges, noaa });
  const upstream = createUpstream({ ...outside, lookups, now, gauges });
  const outlook = createOutlook({ now, gauges, alerts, forecasts, weather, upstream });
  const health = createHealth({ pool, gauges });

  noaa.onList(forecasts.takeInList);
  gauges.addFields(forecasts.gaugeFields);
  gauges.addFields(alerts.gaugeFields);

  return {
    gauges,
    usgs,
    noaa,
    playback,
    rivers,
    weather,
    reports,
    alerts,
    forecasts,
    upstream,
    outlook,
    health,
  };
}
