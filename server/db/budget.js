import { lockForTransaction } from './locks.js';
import { withTransaction } from './transaction.js';

async function pauseEnd(db, service) {
  const { rows } = await db.query('SELECT ends_at FROM budget_pauses WHERE service = $1', [service]);
  return rows[0]?.ends_at.getTime() ?? 0;
}

/** A window has room once its `limit`-th newest request has left it. */
async function roomAt(db, service, { ms, limit }) {
  const { rows } = await db.query(
    'SELECT sent_at FROM budget_requests WHERE service = $1 ORDER BY sent_at DESC OFFSET $2 LIMIT 1',
    [service, limit - 1],
  );
  return rows.length ? rows[0].sent_at.getTime() + ms : 0;
}

/** Counts one request if every window has room. Gives 0 when it did, else the milliseconds to wait. */
export const reserveRequest = (pool, { service, windows, at }) =>
  withTransaction(pool, async (client) => {
    await lockForTransaction(client, `budget:${service}`);
    let allowedAt = await pauseEnd(client, service);
    for (const window of windows) allowedAt = Math.max(allowedAt, await roomAt(client, service, window));
    if (allowedAt > at) return allowedAt - at;

    const longest = Math.max(0, ...windows.map(({ ms }) => ms));
    await client.query(
      `WITH forgotten AS (DELETE FROM budget_requests WHERE service = $1 AND sent_at < $3)
       INSERT INTO budget_requests (service, sent_at) VALUES ($1, $2)`,
      [service, new Date(at), new Date(at - longest)],
    );
    return 0;
  });

export async function pauseService(db, service, endsAt) {
  await db.query(
    `INSERT INTO budget_pauses (service, ends_at) VALUES ($1, $2)
     ON CONFLICT (service) DO UPDATE SET ends_at = greatest(budget_pauses.ends_at, $2)`,
    [service, new Date(endsAt)],
  );
}
