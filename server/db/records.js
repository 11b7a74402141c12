// Dates go in and out as days from 1970-01-01.
const EPOCH = "date '1970-01-01'";

const STATE = `site_id, series_ids, start - ${EPOCH} AS start_day, approved_days,
  cardinality(provisional) AS provisional_days, described_at, fetched_at, tried_at`;

const toState = (row) => ({
  siteId: row.site_id,
  seriesIds: row.series_ids,
  startDay: row.start_day,
  approvedDays: row.approved_days,
  provisionalDays: row.provisional_days,
  describedAt: row.described_at.getTime(),
  fetchedAt: row.fetched_at?.getTime() ?? null,
  triedAt: row.tried_at?.getTime() ?? null,
});

/** How far some records, or all, have been read, without their days. */
export async function readRecordStates(pool, siteIds = null) {
  const { rows } = await pool.query(
    `SELECT ${STATE} FROM records WHERE $1::text[] IS NULL OR site_id = ANY($1)`,
    [siteIds],
  );
  return rows.map(toState);
}

export async function readRecord(pool, siteId) {
  const { rows } = await pool.query(
    `SELECT ${STATE}, peaks, to_json(approved || provisional) AS flow FROM records WHERE site_id = $1`,
    [siteId],
  );
  return rows.map((row) => ({ ...toState(row), peaks: row.peaks, flow: row.flow }))[0] ?? null;
}

/** A record whose series have changed is read anew. An answer with no series or no peaks erases neither. */
export async function saveDescription(pool, { siteId, seriesIds, startDay, peaks }, time) {
  await pool.query(
    `INSERT INTO records (site_id, series_ids, peaks, described_at) VALUES ($1, '{}', $2, $3)
     ON CONFLICT (site_id) DO UPDATE SET described_at = $3,
       peaks = CASE WHEN 2 * jsonb_array_length($2) < jsonb_array_length(records.peaks) THEN records.peaks ELSE $2 END`,
    [siteId, JSON.stringify(peaks), new Date(time)],
  );
  if (seriesIds.length === 0) return;
  await pool.query(
    `UPDATE records SET series_ids = $2, start = ${EPOCH} + $3::integer, approved = '{}', approved_days = 0,
       provisional = '{}', fetched_at = NULL, tried_at = NULL
     WHERE site_id = $1 AND (series_ids, start) IS DISTINCT FROM ($2, ${EPOCH} + $3::integer)`,
    [siteId, seriesIds, startDay],
  );
}

export const markTried = (pool, siteIds, time) =>
  pool.query('UPDATE records SET tried_at = $2 WHERE site_id = ANY($1)', [siteIds, new Date(time)]);

/** Adds newly `approved` days and replaces the `provisional` ones, unless another server has moved `state` on. */
export const saveDays = (pool, state, { approved, provisional }, time) =>
  pool.query(
    `UPDATE records SET provisional = $5, fetched_at = $6, tried_at = $6,
       approved = CASE WHEN cardinality($4::real[]) = 0 THEN approved ELSE approved || $4::real[] END,
       approved_days = approved_days + cardinality($4::real[])
     WHERE site_id = $1 AND series_ids = $2 AND approved_days = $3`,
    [state.siteId, state.seriesIds, state.approvedDays, approved, provisional, new Date(time)],
  );
