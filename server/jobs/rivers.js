import { DAY } from '../../rules/time.js';

export const riversJobs = ({ domain }) => [
  { name: 'purgeRiverTiles', everyMs: DAY, run: () => domain.rivers.purge() },
];
