/** `{slots, fetchedAt}`, or null. */
export async function readPastChart(db, siteId, { start, count }) {
  const { rows } = await db.query(
    'SELECT slots, fetched_at FROM past_charts WHERE site_id = $1 AND starts_at = $2 AND slot_count = $3',
    [siteId, new Date(start), count],
  );
  return rows.map((row) => ({ slots: row.slots, fetchedAt: row.fetched_at.getTime() }))[0] ?? null;
}

export async function savePastChart(db, siteId, { start, count }, { slots, fetchedAt }) {
  await db.query(
    `INSERT INTO past_charts (site_id, starts_at, slot_count, slots, fetched_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (site_id, starts_at, slot_count) DO UPDATE SET slots = $4, fetched_at = $5`,
    [siteId, new Date(start), count, slots, new Date(fetchedAt)],
  );
}

export async function deletePastChartsBefore(db, time) {
  await db.query('DELETE FROM past_charts WHERE fetched_at < $1', [new Date(time)]);
}
