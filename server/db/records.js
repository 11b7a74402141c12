import { batchedByKey } from './batched.js';
import { rowsOfSite, WANTED_SITES } from './sql.js';

// Dates go in and out as days from 1970-01-01.
const EPOCH = "date '1970-01-01'";

const STATE = `site_id, series_ids, series_start - ${EPOCH} AS series_start_day, start - ${EPOCH} AS start_day,
  approved_days, described_at, fetched_at, fetched_whole_at, tried_at, short_answers`;

const toState = (row) => ({
  siteId: row.site_id,
  seriesIds: row.series_ids,
  seriesStartDay: row.series_start_day,
  startDay: row.start_day,
  approvedDays: row.approved_days,
  describedAt: row.described_at.getTime(),
  fetchedAt: row.fetched_at?.getTime() ?? null,
  fetchedWholeAt: row.fetched_whole_at?.getTime() ?? null,
  triedAt: row.tried_at?.getTime() ?? null,
  shortAnswers: row.short_answers,
});

/** How far some records, or all, have been read, without their days. */
export async function readRecordStates(pool, siteIds = null) {
  const { rows } = await pool.query(
    `SELECT ${STATE} FROM records WHERE $1::text[] IS NULL OR site_id = ANY($1)`,
    [siteIds],
  );
  return rows.map(toState);
}

/** One of those, or null. */
export const readRecordState = batchedByKey(
  'recordStates',
  `SELECT site_id AS key, ${STATE} FROM ${WANTED_SITES}, ${rowsOfSite('records')} AS found`,
  toState,
);

export const countFetched = async (pool) =>
  (await pool.query('SELECT count(fetched_at)::int FROM records')).rows[0].count;

/** The sites whose records have been read. */
export async function readFetchedIds(pool) {
  const { rows } = await pool.query(
    'SELECT json_agg(site_id) AS ids FROM records WHERE fetched_at IS NOT NULL',
  );
  return rows[0].ids ?? [];
}

/** With its `peaks`, and its days as JSON in `flowText`. */
export async function readRecord(pool, siteId) {
  const { rows } = await pool.query(
    `SELECT ${STATE}, peaks, to_json(approved || provisional)::text AS flow FROM records WHERE site_id = $1`,
    [siteId],
  );
  return rows.map((row) => ({ ...toState(row), peaks: row.peaks, flowText: row.flow }))[0] ?? null;
}

/** How many of a record's days, or of its provisional ones alone, have a value. */
export async function countValues(pool, siteId, { isWhole }) {
  const days = isWhole ? 'approved || provisional' : 'provisional';
  const sql = `SELECT cardinality(array_remove(${days}, NULL)) AS count FROM records WHERE site_id = $1`;
  return (await pool.query(sql, [siteId])).rows[0].count;
}

/** A record whose series have changed is due to be read whole. An answer with no series or no peaks erases neither. */
export async function saveDescription(pool, { siteId, seriesIds, startDay, peaks }, time) {
  await pool.query(
    `INSERT INTO records (site_id, series_ids, peaks, described_at) VALUES ($1, '{}', $2, $3)
     ON CONFLICT (site_id) DO UPDATE SET described_at = $3,
       peaks = CASE WHEN 2 * jsonb_array_length($2) < jsonb_array_length(records.peaks) THEN records.peaks ELSE $2 END`,
    [siteId, JSON.stringify(peaks), new Date(time)],
  );
  if (seriesIds.length === 0) return;
  await pool.query(
    `UPDATE records SET series_ids = $2, series_start = ${EPOCH} + $3::integer, fetched_whole_at = NULL, tried_at = NULL
     WHERE site_id = $1 AND (series_ids, series_start) IS DISTINCT FROM ($2, ${EPOCH} + $3::integer)`,
    [siteId, seriesIds, startDay],
  );
}

export async function markTried(pool, siteIds, { at, wasShort = false }) {
  const sql = 'UPDATE records SET tried_at = $2, short_answers = short_answers + $3 WHERE site_id = ANY($1)';
  await pool.query(sql, [siteIds, new Date(at), Number(wasShort)]);
}

const REPLACE_APPROVED = `approved = $4, approved_days = cardinality($4::real[]), start = series_start,
  fetched_whole_at = $6`;
const ADD_APPROVED = `approved = CASE WHEN cardinality($4::real[]) = 0 THEN approved ELSE approved || $4::real[] END,
  approved_days = approved_days + cardinality($4::real[])`;

/** Stores a whole record, or its days from the first unapproved one, unless another server has moved `state` on. */
export const saveDays = (pool, state, { approved, provisional, isWhole }, time) =>
  pool.query(
    `UPDATE records SET ${isWhole ? REPLACE_APPROVED : ADD_APPROVED},
       provisional = $5, fetched_at = $6, tried_at = $6, short_answers = 0
     WHERE site_id = $1 AND series_ids = $2 AND approved_days = $3`,
    [state.siteId, state.seriesIds, state.approvedDays, approved, provisional, new Date(time)],
  );
