import pLimit from 'p-limit';
import { MINUTE } from '../../rules/time.js';
import { pauseService, reserveRequest } from '../db/budget.js';
import { FeedError } from '../feeds/client.js';

/** Keeps all servers together inside each outside service's quota. */
export function createBudget({ pool, now }) {
  // Reservations take turns in PostgreSQL anyway. Queuing them here leaves connections free for reads.
  const inTurn = pLimit(2);

  /**
   * Permission to call `service`, for the feed client. `windows` is its quota, as `[{ms, limit}]`.
   * `share` sets priority: with 0.6, requests stop once 60% of a window is spent, by anyone, which
   * saves the rest for allowances with a larger share. `pauseMs` follows a 429 that names no wait.
   */
  function allowance({ service, windows, share = 1, pauseMs = MINUTE }) {
    const shares = windows.map(({ ms, limit }) => ({ ms, limit: Math.max(1, Math.round(limit * share)) }));
    return {
      async take() {
        const waitMs = await inTurn(() => reserveRequest(pool, { service, windows: shares, at: now() }));
        if (waitMs > 0) throw new FeedError(service, 'overBudget', { retryAfterMs: waitMs });
      },
      pause: (ms) => pauseService(pool, service, now() + (ms ?? pauseMs)),
    };
  }

  return { allowance };
}
