import { remember } from '../../../rules/remember.js';
import { isDoubtful, tileSchema } from '../../../rules/rivers/wire.js';
import { DAY, MINUTE, SECOND } from '../../../rules/time.js';
import { resourceQuery } from '../resource.js';
import { createTileLane } from './tileLane.js';

const FIRST_RETRY = 20 * SECOND;
const SLOWEST_RETRY = 5 * MINUTE;
// The server may have to ask the river feed first.
const DEADLINE = 45 * SECOND;

export const laneOf = remember(createTileLane);

export const tilePath = (key) => `/flowlines/${key}`;

/** Rivers hardly move, but a tile also names its gauges, and those come and go. */
export const tileFreshMs = (tile) => (isDoubtful(tile) ? 10 * MINUTE : 7 * DAY);

/** Slower each time, or an outage would use up the hour's allowance of new tiles. */
export const retryDelay = ({ error, errorUpdateCount }) =>
  Math.max(error.retryAfterMs ?? 0, Math.min(FIRST_RETRY * 2 ** (errorUpdateCount - 1), SLOWEST_RETRY));

export function tileQuery(core, key) {
  const options = resourceQuery(
    { ...core, connection: laneOf(core) },
    { path: tilePath(key), schema: tileSchema, freshMs: tileFreshMs, deadlineMs: DEADLINE, quiet: true },
  );
  return {
    ...options,
    refetchInterval: (query) =>
      query.state.error ? retryDelay(query.state) : options.refetchInterval(query),
  };
}
