import { utcDate } from '../../rules/time.js';
import { withLockedTransaction } from './locks.js';

const COLUMNS = 'id, time_zone AS "timeZone", units, gauges, state, is_waiting AS "isWaiting", version';

/**
 * Replaces an install's subscription. `stateAfter(before)` gives its state, and `wanted` lists `siteId kind`
 * for the queued pushes that may still go out.
 */
export async function replaceSubscription(pool, { keyHash, subscription, stateAfter, wanted, at }) {
  const { token, timeZone, units, gauges } = subscription;
  await withLockedTransaction(pool, `push token:${token}`, async (client) => {
    const found = await client.query(`SELECT ${COLUMNS} FROM subscriptions WHERE key_hash = $1 FOR UPDATE`, [
      keyHash,
    ]);
    const state = await stateAfter(found.rows[0] ?? null);
    // An iPhone keeps its token through a reinstall, which loses the key that could turn the old ones off.
    await client.query('DELETE FROM subscriptions WHERE token = $1 AND key_hash <> $2', [token, keyHash]);
    const { rows } = await client.query(
      `INSERT INTO subscriptions AS s (key_hash, token, time_zone, site_ids, launched_on, units, gauges, state, is_waiting)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, true)
       ON CONFLICT (key_hash) DO UPDATE SET
         (token, time_zone, site_ids, launched_on, units, gauges, state, is_waiting, version) =
         ($2, $3, $4, $5, $6, $7, $8, true, s.version + 1)
       RETURNING id`,
      [
        keyHash,
        token,
        timeZone,
        gauges.map(({ siteId }) => siteId),
        utcDate(at),
        ...[units, gauges, state].map((value) => JSON.stringify(value)),
      ],
    );
    await client.query(
      `DELETE FROM pushes WHERE subscription_id = $1 AND site_id || ' ' || kind <> ALL($2)`,
      [rows[0].id, wanted],
    );
  });
}

export const deleteByKey = (db, keyHash) =>
  db.query('DELETE FROM subscriptions WHERE key_hash = $1', [keyHash]);

export async function deleteByTokens(db, tokens) {
  if (tokens.length > 0) await db.query('DELETE FROM subscriptions WHERE token = ANY($1)', [tokens]);
}

export const deleteNotLaunchedSince = (db, time) =>
  db.query('DELETE FROM subscriptions WHERE launched_on < $1', [utcDate(time)]);

export async function hasSubscriptions(db) {
  return (await db.query('SELECT FROM subscriptions LIMIT 1')).rowCount > 0;
}

/** The ids of those that are waiting, or that watch one of `siteIds`. */
export async function readIdsToJudge(db, siteIds) {
  const { rows } = await db.query(
    `SELECT coalesce(json_agg(id ORDER BY id), '[]') AS ids FROM subscriptions
     WHERE is_waiting OR EXISTS (SELECT FROM unnest(site_ids) AS site_id WHERE site_id = ANY($1))`,
    [siteIds],
  );
  return rows[0].ids;
}

export async function readSubscriptions(db, ids) {
  return (await db.query(`SELECT ${COLUMNS} FROM subscriptions WHERE id = ANY($1)`, [ids])).rows;
}

/**
 * Writes each `{id, version, state, isWaiting, pushes}` in one statement, so that a push is queued if and only if
 * its state is saved. One whose row has changed meanwhile is dropped.
 */
export async function saveJudgments(db, judgments, at) {
  await db.query(
    `WITH saved AS (
       UPDATE subscriptions s SET state = j.state, is_waiting = j."isWaiting", version = s.version + 1
       FROM json_to_recordset($1) AS j(id integer, version integer, state json, "isWaiting" boolean, pushes json)
       WHERE s.id = j.id AND s.version = j.version
       RETURNING s.id, j.pushes
     )
     INSERT INTO pushes (subscription_id, site_id, kind, title, body, queued_at)
     SELECT saved.id, p."siteId", p.kind, p.title, p.body, $2
     FROM saved, json_to_recordset(saved.pushes) AS p("siteId" text, kind push_kind, title text, body text)`,
    [JSON.stringify(judgments), new Date(at)],
  );
}

/** Undoes judgments: writes each `{id, version, state, pushIds}` and deletes those pushes, both or neither. */
export async function withdrawPushes(db, withdrawals) {
  await db.query(
    `WITH saved AS (
       UPDATE subscriptions s SET state = w.state, is_waiting = true, version = s.version + 1
       FROM json_to_recordset($1) AS w(id integer, version integer, state json, "pushIds" bigint[])
       WHERE s.id = w.id AND s.version = w.version
       RETURNING w."pushIds"
     )
     DELETE FROM pushes WHERE id IN (SELECT unnest("pushIds") FROM saved)`,
    [JSON.stringify(withdrawals)],
  );
}
