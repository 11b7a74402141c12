// Everything that the server does unasked. lib/schedule.js says what a job's fields mean.
import { HOUR } from '../../rules/time.js';
import { notificationJobs } from './notifications.js';
import { outlookJobs } from './outlook.js';
import { readingsJobs } from './readings.js';

export const allJobs = ({ domain, settings }) => [
  ...readingsJobs(domain, settings),
  ...outlookJobs(domain, settings),
  ...notificationJobs(domain),
  { name: 'dailyRecords', everyMs: HOUR, after: 'usgsLatest', optional: true, run: domain.history.upkeep },
  { name: 'purgeReports', everyMs: HOUR, purges: true, run: domain.reports.purge },
];
