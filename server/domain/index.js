import { createLookups } from '../db/lookups.js';
import { createAlerts } from './alerts/index.js';
import { createCharts } from './charts/index.js';
import { createForecasts } from './forecasts/index.js';
import { createGauges } from './gauges/index.js';
import { createHealth } from './health.js';
import { createHistory } from './history/index.js';
import { createNetworks } from './networks/index.js';
import { createNotifications } from './notifications/index.js';
import { createOutlook } from './outlook/index.js';
import { createUpstream } from './outlook/upstream.js';
import { createPlayback } from './playback/index.js';
import { createReadings } from './readings/index.js';
import { createReports } from './reports/index.js';
import { createRivers } from './rivers/index.js';
import { createSummaries } from './summaries/index.js';
import { createWeather } from './weather/index.js';

/** Builds each area from what it needs. */
export function createDomain({
  settings,
  pool,
  logger,
  now,
  signal,
  feedClient,
  budget,
  responseCache,
  outsideClock,
}) {
  const outside = { settings, feedClient, budget, logger, signal };
  const lookups = createLookups(pool);

  const networks = createNetworks({ settings, feedClient, budget, now });
  const { noaa } = networks;
  const readings = createReadings({ pool, now, responseCache, settings, logger, signal, networks });
  const gauges = createGauges({ pool, now, responseCache, settings, networks, readings });
  const charts = createCharts({ pool, now, responseCache, logger, signal, networks, readings, gauges });
  const playback = createPlayback({ pool, now, responseCache, settings, networks, readings, gauges });
  const rivers = createRivers({ ...outside, pool, now, responseCache, gauges });
  const weather = createWeather({ ...outside, lookups, now });
  const reports = createReports({ pool, now: outsideClock.correctedNow, responseCache, gauges });
  const alerts = createAlerts({ ...outside, lookups, now, responseCache });
  const forecasts = createForecasts({ ...outside, pool, lookups, now, responseCache, gauges, noaa });
  const upstream = createUpstream({ ...outside, lookups, now, gauges });
  const outlook = createOutlook({ now, readings, gauges, charts, alerts, forecasts, weather, upstream });
  const history = createHistory({
    pool,
    now,
    logger,
    signal,
    settings,
    responseCache,
    networks,
    gauges,
    forecasts,
  });
  const notifications = createNotifications({
    ...outside,
    pool,
    now,
    responseCache,
    gauges,
    alerts,
    forecasts,
  });
  const summaries = createSummaries({ readings, gauges, charts, outlook, alerts, reports, settings, now });
  const health = createHealth({
    pool,
    now,
    responseCache,
    outsideClock,
    gauges,
    notifications,
    feeds: [readings.fetchTimes, alerts.fetchTime],
    fills: { readings: readings.filled, rivers: rivers.filled, history: history.filled },
  });

  noaa.onList(forecasts.takeInList);
  gauges.addFields(forecasts.gaugeFields);
  gauges.addFields(alerts.gaugeFields);

  return {
    networks,
    readings,
    gauges,
    charts,
    playback,
    rivers,
    weather,
    reports,
    alerts,
    forecasts,
    upstream,
    outlook,
    history,
    notifications,
    summaries,
    health,
    now,
  };
}
