import { MINUTE, SECOND } from '../../rules/time.js';
import { BackendError } from './services/backend.js';
import { SaveError } from './storage/userData.js';

const FIRST_WAIT = 20 * SECOND;
const LONGEST_WAIT = 5 * MINUTE;

/** Whether the same request may succeed later. A refusal will not, and neither will a fault in our code. */
export const isRetryable = (error) => error instanceof BackendError && error.kind !== 'rejected';

/** Logs anything but a failure of the network, the server or storage: that is a fault in our own code. */
export function logFault(error) {
  if (!(error instanceof BackendError || error instanceof SaveError)) console.error(error);
}

/** The app's one backoff: the wait doubles with each failure in a row. */
export const backoffMs = (failures, longestMs = LONGEST_WAIT) =>
  Math.min(FIRST_WAIT * 2 ** (failures - 1), longestMs);

/** Counts failures by name, so that screens and the sync queue wait out the same ones. */
export function createBackoff(clock) {
  const failures = new Map();
  return {
    /** Runs `task`, and records how it went. */
    async track(name, task) {
      try {
        const result = await task();
        failures.delete(name);
        return result;
      } catch (error) {
        logFault(error);
        const count = (failures.get(name)?.count ?? 0) + 1;
        const mayPass = isRetryable(error) || error instanceof SaveError;
        const waitMs = mayPass ? Math.max(error.retryAfterMs ?? 0, backoffMs(count)) : Infinity;
        failures.set(name, { count, waitMs, at: clock.now(), kind: error.kind });
        throw error;
      }
    },
    waitMs: (name) => failures.get(name)?.waitMs ?? FIRST_WAIT,
    isWaiting(name) {
      const failure = failures.get(name);
      return Boolean(failure) && Math.abs(clock.now() - failure.at) < failure.waitMs;
    },
    /** Forgets the failures that came of having no connection. */
    onReconnect: () => failures.forEach(({ kind }, name) => kind === 'unreachable' && failures.delete(name)),
  };
}
