import { freshnessOf, headlineOf, readAtOf } from '../gauges/condition.js';
import { isFlood } from './course.js';

/** Whether a gauge upstream has anything to tell. One that a flood has silenced tells the most. */
export const isWorthWatching = (gauge, now) =>
  gauge.status === 'flood' ||
  isFlood(gauge.floodCategory) ||
  (headlineOf(gauge) !== null && freshnessOf(readAtOf(gauge), now) === 'fresh');
