import { CLOCK_SKEW } from '../lib/freshness.js';
import { batchedByKey } from './batched.js';
import { rowsOfSite, WANTED_SITES } from './sql.js';

/** `{siteId, shortAnswers, isNew}` for live flows whose normals are missing or due, the longest due first. */
export async function readSitesDueNormals(db, source, { now, longestWaitMs }) {
  // A time further ahead than any wait was set by a wrong clock.
  const { rows } = await db.query(
    `SELECT site_id AS "siteId", coalesce(short_answers, 0) AS "shortAnswers", due_at IS NULL AS "isNew"
     FROM series LEFT JOIN normals USING (site_id)
     WHERE source = $1 AND param = 'flow' AND coalesce(due_at <= $2 OR due_at > $3, true)
     ORDER BY due_at NULLS FIRST, site_id`,
    [source, new Date(now), new Date(now + longestWaitMs + CLOCK_SKEW)],
  );
  return rows;
}

/** Stores `[{siteId, days, shortAnswers, dueAt}]`. */
export async function saveNormals(db, sites) {
  await db.query(
    `INSERT INTO normals (site_id, days, short_answers, due_at)
     SELECT "siteId", days, "shortAnswers", to_timestamp("dueAt" / 1000)
     FROM json_to_recordset($1) AS site ("siteId" text, days jsonb, "shortAnswers" int, "dueAt" float8)
     ON CONFLICT (site_id) DO UPDATE
       SET days = excluded.days, short_answers = excluded.short_answers, due_at = excluded.due_at`,
    [JSON.stringify(sites)],
  );
}

/** Leaves the sites due, but behind all that were due before `at`. */
export async function putOffNormals(db, siteIds, at) {
  await db.query(
    `INSERT INTO normals (site_id, days, short_answers, due_at) SELECT unnest($1::text[]), '{}', 0, $2
     ON CONFLICT (site_id) DO UPDATE SET due_at = $2`,
    [siteIds, new Date(at)],
  );
}

const readDays = batchedByKey(
  'normals',
  `SELECT site_id AS key, days FROM ${WANTED_SITES}, ${rowsOfSite('normals')} AS found`,
  (row) => row.days,
);

/** A Map from each site id to `{'MM-DD': {p25, p50, p75}}`, which may be empty. */
export async function readNormals(db, siteIds) {
  const found = await Promise.all(siteIds.map((siteId) => readDays(db, siteId)));
  return new Map(siteIds.map((siteId, at) => [siteId, found[at] ?? {}]));
}

/** A Map from each site id that has normals to `{'MM-DD': median}` on `monthDays`, as JSON text. */
export async function readMedians(db, siteIds, monthDays) {
  const { rows } = await db.query(
    `SELECT site_id, (SELECT json_object_agg(day, days -> day -> 'p50')::text FROM unnest($2::text[]) AS day) AS medians
     FROM ${WANTED_SITES}, ${rowsOfSite('normals')} AS found`,
    [siteIds, monthDays],
  );
  return new Map(rows.map((row) => [row.site_id, row.medians]));
}
