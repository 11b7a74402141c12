import { loadReplayWorld } from '../../dev/server/world/replay.js';
import { sharedPath } from './shared.js';

export const MOUNT_VERNON = '12200500';
/** The Skagit at Mount Vernon has just passed flood stage, a day before its record crest. */
export const SKAGIT_RISING = '2025-12-11T05:15Z';

/**
 * The December 2025 floods up to `until`, moved to end at `now`, as a `world` for a stack. All 604 gauges
 * are slow to load, so keep those that the test needs with `siteFilter`.
 */
export const floodWorld = ({ until = SKAGIT_RISING, now = Date.now(), siteFilter } = {}) =>
  loadReplayWorld(sharedPath('rivers', 'pnw-2025-12'), now, { until: Date.parse(until), siteFilter });
