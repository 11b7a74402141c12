// The jobs behind outlooks and river tiles.
import { HOUR, MINUTE, QUARTER_HOUR } from '../../rules/time.js';
import { CHECK_ALERTS_EVERY } from '../domain/alerts/index.js';
import { FILL_UPSTREAM_EVERY } from '../domain/outlook/upstream.js';
import { FILL_TILES_EVERY } from '../domain/rivers/tileStore.js';

// They need the gauges, and go on with the regions that answered even if NOAA's sweep has never been whole.
const AFTER_NOAA = { after: 'usgsLatest', follows: ['noaaLatest'] };

const countryJobs = ({ forecasts, upstream, rivers }) => [
  { name: 'noaaForecasts', everyMs: QUARTER_HOUR, ...AFTER_NOAA, run: forecasts.fillForecasts },
  { name: 'noaaFloodLevels', everyMs: HOUR, ...AFTER_NOAA, run: forecasts.fillLevels },
  { name: 'upstreamLists', everyMs: FILL_UPSTREAM_EVERY, after: 'usgsLatest', run: upstream.fill },
  { name: 'riverTiles', everyMs: FILL_TILES_EVERY, after: 'usgsLatest', run: rivers.fill },
];

export const outlookJobs = (domain, settings) =>
  [
    { name: 'floodAlerts', everyMs: CHECK_ALERTS_EVERY, atStart: true, run: domain.alerts.refresh },
    { name: 'noaaDatums', everyMs: 10 * MINUTE, ...AFTER_NOAA, run: domain.forecasts.compareDatums },
    { name: 'purgeWeather', everyMs: HOUR, purges: true, run: domain.weather.purge },
    ...(settings.fill === 'country' ? countryJobs(domain) : []),
  ].map((job) => ({ ...job, optional: true }));
