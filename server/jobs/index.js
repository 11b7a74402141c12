// Everything that the server does unasked. lib/schedule.js says what a job's fields mean.
import { DAY, HOUR, MINUTE, QUARTER_HOUR } from '../../rules/time.js';
import { outlookJobs } from './outlook.js';

const usgsJobs = (usgs, settings) => [
  { name: 'usgsCatalog', everyMs: DAY, run: usgs.refreshCatalog },
  {
    name: 'usgsLatest',
    everyMs: settings.usgsApiKey ? 5 * MINUTE : QUARTER_HOUR,
    atStart: true,
    after: 'usgsCatalog',
    run: usgs.refreshLatest,
  },
  // Each site's normals are due weekly. Looking more often takes in new sites and short answers.
  // It follows the first trends, so that a sensor's dip is recognized before any gauge gets a class.
  { name: 'usgsNormals', everyMs: 5 * MINUTE, after: 'usgsLatest', run: usgs.refreshNormals },
  { name: 'usgsCharts', everyMs: QUARTER_HOUR, run: usgs.topUpCharts },
];

const noaaJobs = (noaa) =>
  [
    // USGS comes first: until its gauges are in, there is no telling which stations are NOAA's own.
    { name: 'noaaStations', everyMs: DAY, after: 'usgsLatest', run: noaa.refreshStations },
    { name: 'noaaLatest', everyMs: QUARTER_HOUR, after: 'noaaStations', run: noaa.refreshLatest },
    { name: 'noaaHistory', everyMs: 5 * MINUTE, after: 'noaaLatest', run: noaa.fillHistory },
  ].map((job) => ({ ...job, optional: true }));

const purgeJobs = ({ gauges, playback, reports }) => [
  { name: 'purgeCharts', everyMs: DAY, run: gauges.series.purge },
  { name: 'purgeHistory', everyMs: 6 * HOUR, run: playback.purge },
  { name: 'purgeReports', everyMs: HOUR, purges: true, run: reports.purge },
];

export const allJobs = ({ domain, settings }) => [
  ...usgsJobs(domain.usgs, settings),
  ...noaaJobs(domain.noaa),
  ...outlookJobs(domain, settings),
  ...purgeJobs(domain),
];
