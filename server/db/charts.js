export const LIVE = 'live';

const toChart = (row) => ({
  siteId: row.site_id,
  sensorIds: row.sensor_ids,
  slots: row.slots,
  fetchedAt: row.fetched_at.getTime(),
  dueAt: row.due_at.getTime(),
  viewedAt: row.viewed_at.getTime(),
});

/** A chart without its `slots`, or null. */
export async function readChartState(db, siteId, period) {
  const { rows } = await db.query(
    'SELECT site_id, sensor_ids, fetched_at, due_at, viewed_at FROM charts WHERE site_id = $1 AND period = $2',
    [siteId, period],
  );
  return rows.map(toChart)[0] ?? null;
}

export async function readCharts(db, siteIds, period) {
  const sql = 'SELECT * FROM charts WHERE site_id = ANY($1) AND period = $2';
  return (await db.query(sql, [siteIds, period])).rows.map(toChart);
}

export async function saveChart(db, { siteId, period, sensorIds, slots, fetchedAt, dueAt }) {
  await db.query(
    `INSERT INTO charts (site_id, period, sensor_ids, slots, fetched_at, due_at, viewed_at)
     VALUES ($1, $2, $3, $4, $5, $6, $5)
     ON CONFLICT (site_id, period) DO UPDATE SET sensor_ids = $3, slots = $4, fetched_at = $5, due_at = $6`,
    [siteId, period, sensorIds, slots, new Date(fetchedAt), new Date(dueAt)],
  );
}

/** Replaces a live chart's slots, unless it has been fetched again since it was read. */
export async function saveTopUp(db, chart, { slots, fetchedAt }) {
  await db.query(
    'UPDATE charts SET slots = $4, fetched_at = $5 WHERE site_id = $1 AND period = $2 AND fetched_at = $3',
    [chart.siteId, LIVE, new Date(chart.fetchedAt), slots, new Date(fetchedAt)],
  );
}

export async function markChartViewed(db, siteId, period, at) {
  const sql = 'UPDATE charts SET viewed_at = $3 WHERE site_id = $1 AND period = $2';
  await db.query(sql, [siteId, period, new Date(at)]);
}

/** The sites whose live charts were both viewed and fetched after `since`, the longest unfetched first. */
export async function readWatchedSiteIds(db, source, since) {
  const { rows } = await db.query(
    `SELECT site_id FROM charts JOIN gauges USING (site_id)
     WHERE source = $1 AND period = $2 AND viewed_at > $3 AND fetched_at > $3
     ORDER BY fetched_at, site_id`,
    [source, LIVE, new Date(since)],
  );
  return rows.map((row) => row.site_id);
}

/** Deletes the past windows that are due, and the charts that nobody has viewed since `unviewedSince`. */
export async function deleteUnusedCharts(db, { now, unviewedSince }) {
  const sql = 'DELETE FROM charts WHERE (period <> $1 AND due_at < $2) OR viewed_at < $3';
  await db.query(sql, [LIVE, new Date(now), new Date(unviewedSince)]);
}
