import { CLOCK_SKEW, isFromFuture } from '../lib/freshness.js';
import { withLockedTransaction } from './locks.js';

async function pauseEnd(db, service, at) {
  const { rows } = await db.query('SELECT began_at, ends_at FROM budget_pauses WHERE service = $1', [
    service,
  ]);
  return rows.length === 0 || isFromFuture(rows[0].began_at.getTime(), at) ? 0 : rows[0].ends_at.getTime();
}

/**
 * One statement, since all who want the service wait for the lock meanwhile. A window has room once its `most`-th newest
 * request has left it. Requests that a fast clock stamped were really sent, so they still count, as of now.
 */
const RESERVE = `
  WITH windows AS (SELECT ms * interval '1 ms' AS span, most FROM unnest($4::float8[], $5::int[]) AS given (ms, most)),
  allowed AS (
    SELECT greatest(
      $2::timestamptz,
      (SELECT ends_at FROM budget_pauses WHERE service = $1 AND began_at <= $3),
      (SELECT max(span + CASE WHEN sent_at > $3 THEN $2 ELSE sent_at END) FROM windows, LATERAL (
         SELECT sent_at FROM budget_requests WHERE service = $1 ORDER BY sent_at DESC OFFSET most - 1 LIMIT 1
       ) AS nth)
    ) AS at
  ),
  restamped AS (UPDATE budget_requests SET sent_at = $2 WHERE service = $1 AND sent_at > $3),
  forgotten AS (
    DELETE FROM budget_requests WHERE service = $1 AND sent_at < $2 - (SELECT coalesce(max(span), '0') FROM windows)
  ),
  counted AS (INSERT INTO budget_requests (service, sent_at) SELECT $1, at FROM allowed WHERE at = $2)
  SELECT at FROM allowed`;

/** The requests that all servers have sent to each outside service. */
export const createBudgetStore = (pool) => ({
  /** Counts one request if every window has room. Gives 0 when it did, else the milliseconds to wait. */
  reserve: (service, { windows, at }) =>
    withLockedTransaction(pool, `budget:${service}`, async (client) => {
      const { rows } = await client.query(RESERVE, [
        service,
        new Date(at),
        new Date(at + CLOCK_SKEW),
        windows.map(({ ms }) => ms),
        windows.map(({ limit }) => limit),
      ]);
      return rows[0].at - new Date(at);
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
