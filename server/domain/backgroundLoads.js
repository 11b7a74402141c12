import { LRUCache } from 'lru-cache';
import { SECOND } from '../../rules/time.js';

const RETRY_AFTER = 10 * SECOND;

/** Loads that a request starts and may not wait for: one at a time for each key, with a rest after a failure. */
export function createBackgroundLoads({ logger, now, signal }, failureMessage) {
  const running = new Map();
  const failures = new LRUCache({ max: 10_000 });

  async function run(key, load) {
    try {
      await load();
      failures.delete(key);
    } catch (err) {
      failures.set(key, { err, at: now() });
      if (!signal.aborted) logger.warn({ err }, failureMessage);
    }
  }

  const canStart = (key) => !running.has(key) && !(now() - failures.get(key)?.at < RETRY_AFTER);

  return {
    canStart,

    start(key, load) {
      if (!canStart(key)) return;
      const ended = run(key, load).finally(() => running.delete(key));
      running.set(key, ended);
    },

    /** Resolves when the key's load has ended, in success or failure. */
    ended: async (key) => running.get(key),

    /** The error of the key's last load to end, if that was at `since` or later, else null. */
    failureOf: (key, since = 0) => (failures.get(key)?.at >= since ? failures.get(key).err : null),
  };
}
