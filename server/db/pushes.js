// The outbox of pushes. db/subscriptions.js fills it.
import { freshSpan } from '../lib/freshness.js';

/**
 * Up to `limit` unsent pushes that are under `lifetimeMs` old, the gravest first. After each failed try a push
 * rests twice as long: from 10 seconds to about 5 minutes.
 */
export async function readDuePushes(db, { limit, lifetimeMs, now }) {
  const { rows } = await db.query(
    `SELECT p.id, token, site_id AS "siteId", kind, title, body, queued_at AS "queuedAt",
       subscription_id AS "subscriptionId", time_zone AS "timeZone"
     FROM pushes p JOIN subscriptions s ON s.id = subscription_id
     WHERE ticket IS NULL AND queued_at BETWEEN $1 AND $2
       AND (tries = 0 OR tried_at NOT BETWEEN $3::timestamptz - 2 ^ least(tries, 6) * interval '5 s' AND $2)
     ORDER BY kind, p.id LIMIT $4`,
    [...freshSpan(lifetimeMs, now), new Date(now), limit],
  );
  return rows.map((row) => ({ ...row, queuedAt: row.queuedAt.getTime() }));
}

/** `tries` are `{id, token, ticket}`, with no ticket for one that failed. */
export async function recordTries(db, tries, at) {
  await db.query(
    `UPDATE pushes p SET tries = tries + 1, tried_at = $2, ticket = t.ticket, sent_to = t.token
     FROM json_to_recordset($1) AS t(id bigint, token text, ticket text) WHERE p.id = t.id`,
    [JSON.stringify(tries), new Date(at)],
  );
}

/** `{id, ticket, token}` of up to `limit` pushes that were sent or last asked about over `waitMs` ago. */
export async function readDueTickets(db, { limit, waitMs, now }) {
  const { rows } = await db.query(
    `SELECT id, ticket, sent_to AS token FROM pushes
     WHERE ticket IS NOT NULL AND tried_at NOT BETWEEN $1 AND $2 LIMIT $3`,
    [...freshSpan(waitMs, now), limit],
  );
  return rows;
}

export async function deletePushes(db, ids) {
  if (ids.length > 0) await db.query('DELETE FROM pushes WHERE id = ANY($1)', [ids]);
}

export const purgePushes = (db, { unsentBefore, sentBefore }) =>
  db.query('DELETE FROM pushes WHERE (ticket IS NULL AND queued_at < $1) OR queued_at < $2', [
    new Date(unsentBefore),
    new Date(sentBefore),
  ]);
