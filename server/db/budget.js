import { CLOCK_SKEW, isFromFuture } from '../lib/freshness.js';
import { withLockedTransaction } from './locks.js';

async function pauseEnd(db, service, at) {
  const { rows } = await db.query('SELECT began_at, ends_at FROM budget_pauses WHERE service = $1', [
    service,
  ]);
  return rows.length === 0 || isFromFuture(rows[0].began_at.getTime(), at) ? 0 : rows[0].ends_at.getTime();
}

/** Requests that a fast clock stamped were really sent, so they still count, as of now. */
async function restampFutureRequests(db, service, at) {
  const sql = 'UPDATE budget_requests SET sent_at = $2 WHERE service = $1 AND sent_at > $3';
  await db.query(sql, [service, new Date(at), new Date(at + CLOCK_SKEW)]);
}

/** A window has room once its `limit`-th newest request has left it. */
async function roomAt(db, service, { ms, limit }) {
  const { rows } = await db.query(
    'SELECT sent_at FROM budget_requests WHERE service = $1 ORDER BY sent_at DESC OFFSET $2 LIMIT 1',
    [service, limit - 1],
  );
  return rows.length ? rows[0].sent_at.getTime() + ms : 0;
}

/** The requests that all servers have sent to each outside service. */
export const createBudgetStore = (pool) => ({
  /** Counts one request if every window has room. Gives 0 when it did, else the milliseconds to wait. */
  reserve: (service, { windows, at }) =>
    withLockedTransaction(pool, `budget:${service}`, async (client) => {
      await restampFutureRequests(client, service, at);
      let allowedAt = await pauseEnd(client, service, at);
      for (const window of windows) allowedAt = Math.max(allowedAt, await roomAt(client, service, window));
      if (allowedAt > at) return allowedAt - at;

      const longest = Math.max(0, ...windows.map(({ ms }) => ms));
      await client.query(
        `WITH forgotten AS (DELETE FROM budget_requests WHERE service = $1 AND sent_at < $3)
         INSERT INTO budget_requests (service, sent_at) VALUES ($1, $2)`,
        [service, new Date(at), new Date(at - longest)],
      );
      return 0;
    }),

  async record(service, { at, count }) {
    const sql = 'INSERT INTO budget_requests (service, sent_at) SELECT $1, $2 FROM generate_series(1, $3)';
    await pool.query(sql, [service, new Date(at), count]);
  },

  async countSince(service, since) {
    const sql = 'SELECT count(*)::int FROM budget_requests WHERE service = $1 AND sent_at > $2';
    return (await pool.query(sql, [service, new Date(since)])).rows[0].count;
  },

  /** Never shortens a pause that is in force. */
  pause: (service, { at, ms }) =>
    withLockedTransaction(pool, `budget:${service}`, async (client) => {
      const endsAt = Math.max(at + ms, await pauseEnd(client, service, at));
      await client.query(
        `INSERT INTO budget_pauses (service, began_at, ends_at) VALUES ($1, $2, $3)
         ON CONFLICT (service) DO UPDATE SET began_at = $2, ends_at = $3`,
        [service, new Date(at), new Date(endsAt)],
      );
    }),
});
