// A report can wait on its phone for a signal. It describes the river as it was before that wait.
import { MINUTE, SECOND } from '../time.js';

export const QUEUE_LIFETIME = 30 * MINUTE;
export const LONGEST_DELAY_SECONDS = QUEUE_LIFETIME / SECOND;

/** A post's `delaySeconds`, kept to what the server takes even if the clock has just been corrected. */
export const delaySince = (tappedAt, now) =>
  Math.max(0, Math.min(LONGEST_DELAY_SECONDS, Math.floor((now - tappedAt) / SECOND)));

/** When its author saw the water. */
export const seenAt = ({ createdAt, delaySeconds = 0 }) => createdAt - delaySeconds * SECOND;
