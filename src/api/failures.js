import { MINUTE, SECOND } from '../../rules/time.js';
import { BackendError } from './services/backend.js';
import { SaveError } from './storage/userData.js';

const FIRST_WAIT = 20 * SECOND;
const LONGEST_WAIT = 5 * MINUTE;

/** Whether the same request may succeed later. A refusal will not, and neither will a fault in our code. */
export const isRetryable = (error) => error instanceof BackendError && error.kind !== 'rejected';

/** Whether the server has said no to a write. */
export const isRefusal = ({ kind }) => kind === 'rejected' || kind === 'rateLimited';

/** Anything but a failure of the network, the server or storage is a fault in our own code. */
const isFault = (error) => !(error instanceof BackendError || error instanceof SaveError);

export function logFault(error) {
  if (isFault(error)) console.error(error);
}

/** What to tell the user of a save that failed. A fault is logged, and its own message is not shown. */
export function messageOf(error) {
  logFault(error);
  return error instanceof SaveError ? error.message : 'That didn’t work. Please try again.';
}

/** The app's one backoff: the wait doubles with each failure in a row. */
export const backoffMs = (failures, longestMs = LONGEST_WAIT) =>
  Math.min(FIRST_WAIT * 2 ** (failures - 1), longestMs);

/** Counts failures by name, so that screens and the sync queue wait out the same ones. */
export function createBackoff(clock) {
  const failures = new Map();

  /** Runs `task`, and records how it went. */
  async function track(name, task) {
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
  }

  function isWaiting(name) {
    const failure = failures.get(name);
    return Boolean(failure) && Math.abs(clock.now() - failure.at) < failure.waitMs;
  }

  return {
    track,
    isWaiting,
    waitMs: (name) => failures.get(name)?.waitMs ?? FIRST_WAIT,
    /** For work that is too urgent to back off. Only a fault stops it, until the next launch. Never rejects. */
    async unlessFaulty(name, task) {
      const faultsOnly = () => task().catch((error) => isFault(error) && Promise.reject(error));
      if (!isWaiting(name)) await track(name, faultsOnly).catch(() => {});
    },
    /** Forgets the failures that came of having no connection. */
    onReconnect: () => failures.forEach(({ kind }, name) => kind === 'unreachable' && failures.delete(name)),
  };
}
