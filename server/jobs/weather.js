import { HOUR } from '../../rules/time.js';

export const weatherJobs = ({ domain }) => [
  { name: 'purgeWeather', everyMs: HOUR, run: domain.weather.purge },
];
