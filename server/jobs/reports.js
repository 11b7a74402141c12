import { HOUR } from '../../rules/time.js';

export const reportsJobs = ({ domain }) => [
  { name: 'purgeReports', everyMs: HOUR, run: domain.reports.purge },
];
