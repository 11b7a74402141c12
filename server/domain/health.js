import { toIso } from '../../rules/time.js';
import { ping } from '../db/pool.js';

export function createHealth({ pool, gauges, notifications }) {
  return {
    /** Fails without the database. A feed's outage is no fault of this server, and shows in `fetchedAt`. */
    async check() {
      await ping(pool);
      const { count, fetchedAt } = await gauges.summary();
      return {
        status: fetchedAt === null ? 'loading' : 'ok',
        gauges: count,
        fetchedAt: toIso(fetchedAt),
        notifications: notifications.isOffered,
      };
    },
  };
}
