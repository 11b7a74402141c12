import { DAY, MINUTE, QUARTER_HOUR } from '../../rules/time.js';

export const gaugesJobs = ({ domain: { gauges }, settings }) => [
  { name: 'usgsCatalog', everyMs: DAY, run: gauges.usgs.refreshCatalog },
  {
    name: 'usgsLatest',
    everyMs: settings.usgsApiKey ? 5 * MINUTE : QUARTER_HOUR,
    atStart: true,
    after: 'usgsCatalog',
    run: gauges.usgs.refreshLatest,
  },
  // Each site's normals are due weekly. Looking more often takes in new sites and short answers.
  { name: 'usgsNormals', everyMs: 5 * MINUTE, after: 'usgsCatalog', run: gauges.usgs.refreshNormals },
  { name: 'usgsCharts', everyMs: QUARTER_HOUR, run: gauges.usgs.topUpCharts },
  { name: 'purgeCharts', everyMs: DAY, run: gauges.series.purge },
];
