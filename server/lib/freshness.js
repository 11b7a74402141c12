// The one rule for the age of anything that a server has stamped with its own clock.
import { MINUTE } from '../../rules/time.js';

/** How far the clocks of two healthy servers may differ. */
export const CLOCK_SKEW = MINUTE;

export const isFromFuture = (stamp, now) => stamp > now + CLOCK_SKEW;

/** A stamp from the future has expired: the clock that wrote it was wrong, so its true age is unknown. */
export const isFresh = (stamp, maxAgeMs, now) =>
  Number.isFinite(stamp) && !isFromFuture(stamp, now) && Math.max(0, now - stamp) < maxAgeMs;

/** The same rule for SQL, as the two ends of `stamp BETWEEN $1 AND $2`. */
export const freshSpan = (maxAgeMs, now) => [
  new Date(Math.max(0, now - maxAgeMs + 1)),
  new Date(now + CLOCK_SKEW),
];
