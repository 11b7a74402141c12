import { HOUR } from '../../rules/time.js';

export const playbackJobs = ({ domain }) => [
  { name: 'purgeHistory', everyMs: 6 * HOUR, run: domain.playback.purge },
];
