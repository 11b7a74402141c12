import { DAY, MINUTE, QUARTER_HOUR } from '../../rules/time.js';

export function outlookJobs({ domain }) {
  const { refreshStations, refreshLatest, fillHistory } = domain.outlook.noaaGauges;
  return [
    // USGS comes first: until its gauges are in, there is no telling which stations are NOAA's own.
    { name: 'noaaStations', everyMs: DAY, after: 'usgsLatest', run: refreshStations },
    { name: 'noaaLatest', everyMs: QUARTER_HOUR, after: 'noaaStations', run: refreshLatest },
    { name: 'noaaHistory', everyMs: 5 * MINUTE, after: 'noaaLatest', run: fillHistory },
  ].map((job) => ({ ...job, optional: true }));
}
