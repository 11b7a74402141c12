import { batchedByKey, readInPages } from './batched.js';
import { freshSpan } from '../lib/freshness.js';
import { inMs, intArray, rowsOfSite, WANTED_SITES } from './sql.js';

/**
 * @typedef {object} Series One parameter's readings at one site. Migration 008 explains the fields.
 * @property {number} key
 * @property {string} siteId
 * @property {string} param
 * @property {string} source
 * @property {string} seriesId
 * @property {object | null} listed
 * @property {number} latestAt
 * @property {number} wholeFrom
 * @property {number} wholeTo
 * @property {boolean} doubted
 * @property {number | null} sweptAt
 * @property {number} checkedAt
 * @property {number | null} failedAt
 * @property {number} version
 */

const IDS = 'key, site_id AS "siteId", param, series_id AS "seriesId"';
const TIMES = {
  latest_at: 'latestAt',
  whole_from: 'wholeFrom',
  whole_to: 'wholeTo',
  swept_at: 'sweptAt',
  checked_at: 'checkedAt',
  failed_at: 'failedAt',
};

const eachTime = (toSql) =>
  Object.entries(TIMES)
    .map(([column, field]) => toSql(column, `"${field}"`))
    .join(', ');

const SERIES = `${IDS}, series.source, listed, doubted, version,
  ${eachTime((column, field) => `${inMs(column)} AS ${field}`)}`;

/** As `isWhole` in domain/readings/spans.js, given the placeholders of a time and of the longest usual gap. */
const wholeSince = (since, gapMs) =>
  `(NOT doubted AND whole_from <= ${since} AND latest_at - whole_to <= ${gapMs} * interval '1 ms')`;

const readOneSeries = batchedByKey(
  'series',
  `SELECT ${SERIES} FROM unnest($1::int[]) AS wanted, LATERAL (SELECT * FROM series WHERE key = wanted OFFSET 0) AS series`,
  (row) => ({ ...row }),
);

export async function readSeries(db, keys) {
  return (await Promise.all(keys.map((key) => readOneSeries(db, key)))).filter(Boolean);
}

/** `[version, latestAt]` for each of the keys in order, or null where there is no such series. */
export async function readVersions(db, keys) {
  const { rows } = await db.query(
    `SELECT json_agg((SELECT json_build_array(version, ${inMs('latest_at')}) FROM series WHERE key = wanted) ORDER BY n)
     FROM unnest($1::int[]) WITH ORDINALITY AS keys (wanted, n)`,
    [intArray(keys)],
  );
  return rows[0].json_agg;
}

export async function readSeriesOfSites(db, siteIds) {
  const sql = `SELECT ${SERIES} FROM ${WANTED_SITES}, ${rowsOfSite('series')} AS series`;
  return (await db.query(sql, [[...new Set(siteIds)]])).rows;
}

/** The ids, `listed` and `latestAt` of each of a network's series. */
export function readListed(db, source) {
  const text = `SELECT ${IDS}, listed, ${inMs('latest_at')} AS "latestAt" FROM series WHERE source = $1 AND key > $2 ORDER BY key`;
  return readInPages(db, { text, values: [source], field: 'key', first: 0 });
}

/** Enters `[{siteId, param, seriesId, latestAt}]` with no readings. */
export async function startSeries(db, source, list, checkedAt) {
  const started =
    'json_to_recordset($1) AS started ("siteId" text, param text, "seriesId" text, "latestAt" float8)';
  await db.query(
    `INSERT INTO series (site_id, param, series_id, source, checked_at, latest_at, whole_from, whole_to)
     SELECT "siteId", param, "seriesId", $2, $3, at, at, at FROM ${started}, to_timestamp("latestAt" / 1000) AS at
     WHERE EXISTS (SELECT FROM gauges WHERE site_id = "siteId" OFFSET 0)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(list), source, new Date(checkedAt)],
  );
}

/** Takes a list of Series as JSON text. */
export async function saveSeries(db, text) {
  await db.query(
    `INSERT INTO series (key, site_id, param, series_id, source, listed, doubted, version, ${eachTime((column) => column)})
     SELECT key, "siteId", param, "seriesId", source, listed, doubted, version,
       ${eachTime((_column, field) => `to_timestamp(${field} / 1000)`)}
     FROM json_to_recordset($1) AS changed (
       key int, "siteId" text, param text, "seriesId" text, source text, listed json, doubted boolean, version int,
       ${eachTime((_column, field) => `${field} float8`)}
     )
     ON CONFLICT (key) DO UPDATE SET listed = excluded.listed, doubted = excluded.doubted,
       version = excluded.version, ${eachTime((column) => `${column} = excluded.${column}`)}`,
    [text],
  );
}

export async function deleteSeries(db, keys) {
  await db.query('DELETE FROM series WHERE key = ANY($1)', [keys]);
}

export async function markFailed(db, keys, { at, doubted }) {
  const sql = 'UPDATE series SET failed_at = $2, doubted = doubted OR $3 WHERE key = ANY($1)';
  await db.query(sql, [keys, new Date(at), doubted]);
}

/** Records that nothing before `time` is kept. */
export async function forgetBefore(db, source, time) {
  const sql = 'UPDATE series SET whole_from = $2 WHERE source = $1 AND whole_from < $2';
  await db.query(sql, [source, new Date(time)]);
}

/** The ids and `failedAt` of the `params` at each site where one of them asks to be swept, or was not swept within `everyMs`. */
export async function readSeriesToSweep(db, source, { params, everyMs, now }) {
  const { rows } = await db.query(
    `SELECT ${IDS}, ${inMs('failed_at')} AS "failedAt" FROM (
       SELECT *, bool_or(swept_at IS NULL OR swept_at NOT BETWEEN $3 AND $4) OVER site AS due,
         max(failed_at) OVER site AS site_failed_at
       FROM series WHERE source = $1 AND param = ANY($2) WINDOW site AS (PARTITION BY site_id)
     ) AS series
     WHERE due ORDER BY site_failed_at NULLS FIRST, site_id`,
    [source, params, ...freshSpan(everyMs, now)],
  );
  return rows;
}

/**
 * The series that are most in need of a request, each with its `need`: 'doubted', 'unswept', 'recent' or 'older'
 * (not whole since that time), or 'unchecked' (not within `checkWithinMs`). A need whose option is null is skipped.
 */
export async function readSeriesToFill(db, source, { unswept, recent, older, checkWithinMs, now, limit }) {
  const { rows } = await db.query(
    `SELECT ${SERIES}, (ARRAY['doubted', 'unswept', 'recent', 'older', 'unchecked'])[rank] AS need
     FROM series, LATERAL (SELECT CASE
       WHEN doubted THEN 1
       WHEN $2 AND swept_at IS NULL THEN 2
       WHEN $3::timestamptz IS NOT NULL AND NOT ${wholeSince('$3', '$4')} THEN 3
       WHEN whole_from > $5 THEN 4
       WHEN checked_at NOT BETWEEN $6 AND $7 THEN 5
     END AS rank) AS ranked
     WHERE source = $1 AND rank IS NOT NULL
     ORDER BY failed_at NULLS FIRST, rank, CASE WHEN rank = 5 THEN checked_at END,
       date_trunc('day', whole_from) DESC, site_id
     LIMIT $8`,
    [
      source,
      unswept,
      recent && new Date(recent.since),
      recent?.gapMs,
      older && new Date(older),
      ...(checkWithinMs ? freshSpan(checkWithinMs, now) : [null, null]),
      limit,
    ],
  );
  return rows;
}

/** The series nearest to a site that are not whole since a time. */
export async function readSeriesNear(db, { siteId, source }, { since, gapMs, limit }) {
  const { rows } = await db.query(
    `SELECT ${SERIES} FROM series JOIN gauges USING (site_id),
       (SELECT point(lon, lat) AS here FROM gauges WHERE site_id = $1) AS asked
     WHERE series.source = $2 AND site_id <> $1 AND failed_at IS NULL AND NOT ${wholeSince('$3', '$4')}
     ORDER BY point(lon, lat) <-> here, site_id LIMIT $5`,
    [siteId, source, new Date(since), gapMs, limit],
  );
  return rows;
}

export async function countSeries(db, source) {
  return (await db.query('SELECT count(*)::int FROM series WHERE source = $1', [source])).rows[0].count;
}

/** The `share` of these series that are whole since a time, and the oldest `sweptAt`, which is 0 for none. */
export async function readProgress(db, keys, { since, gapMs }) {
  const { rows } = await db.query(
    `SELECT coalesce(avg(${wholeSince('$2', '$3')}::int), 1)::float8 AS share, min(coalesce(${inMs('swept_at')}, 0)) AS "sweptAt"
     FROM series WHERE key = ANY($1)`,
    [intArray(keys), new Date(since), gapMs],
  );
  return rows[0];
}

export async function readShareWhole(db, { since, gapMs }) {
  const sql = `SELECT coalesce(avg(${wholeSince('$1', '$2')}::int), 0)::float8 AS share FROM series`;
  return (await db.query(sql, [new Date(since), gapMs])).rows[0].share;
}
