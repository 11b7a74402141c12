import pLimit from 'p-limit';
import { MINUTE, SECOND } from '../../rules/time.js';
import { FeedError } from './errors.js';
import { isFresh } from './freshness.js';

// So that a crowd which finds a quota spent does not ask the store each time.
const REFUSAL_KEPT = 5 * SECOND;

/** Keeps all servers together inside each outside service's quota. `store` counts the requests of them all. */
export function createBudget({ store, now }) {
  // Reservations take turns in the store anyway. Queuing them here leaves connections free for reads.
  const inTurn = pLimit(2);

  /**
   * Permission to call `service`, for the feed client. `windows` is its quota, as `[{ms, limit}]`.
   * `share` sets priority: with 0.6, requests stop once 60% of a window is spent, by anyone, which
   * saves the rest for allowances with a larger share. `pauseMs` follows a 429 that names no wait.
   */
  function allowance({ service, windows, share = 1, pauseMs = MINUTE }) {
    const shares = windows.map(({ ms, limit }) => ({ ms, limit: Math.max(1, Math.round(limit * share)) }));
    const spentIn = async ({ ms, limit }) => (await store.countSince(service, now() - ms)) / limit;
    const overBudget = (retryAfterMs) => new FeedError(service, 'overBudget', { retryAfterMs });
    let refusal = null;
    let counting = null;

    function throwIfRefused() {
      if (!refusal || !isFresh(refusal.at, Math.min(refusal.waitMs, REFUSAL_KEPT), now())) return;
      throw refusal.error;
    }

    async function reserve(at) {
      const waitMs = await store.reserve(service, { windows: shares, at });
      if (waitMs === 0) return;
      refusal = { at, waitMs, error: overBudget(waitMs) };
      throw refusal.error;
    }

    return {
      service,
      throwIfRefused,
      async take() {
        throwIfRefused();
        await inTurn(() => reserve(now()));
      },

      /** Counts more against the quota, for one that is measured by what an answer turned out to hold. */
      spend: (count) => store.record(service, { at: now(), count }),

      pause: (ms) => store.pause(service, { at: now(), ms: ms ?? pauseMs }),

      /** How much of the whole quota is spent, from 0 to 1, in its fullest window. A crowd shares one count. */
      async spent() {
        counting ??= Promise.all(windows.map(spentIn)).finally(() => (counting = null));
        return Math.max(...(await counting));
      },
    };
  }

  return { allowance };
}
