/** The ids of a source's flow sites whose normals are missing or due, the live ones first. */
export async function readSitesDueNormals(db, source, now) {
  const { rows } = await db.query(
    `SELECT g.site_id
     FROM gauges g LEFT JOIN normals n USING (site_id)
     WHERE g.source = $1 AND json_array_length(g.sensor_ids -> 'flow') > 0 AND coalesce(n.due_at <= $2, true)
     ORDER BY EXISTS (SELECT FROM sensors s WHERE s.site_id = g.site_id) DESC, g.site_id`,
    [source, new Date(now)],
  );
  return rows.map((row) => row.site_id);
}

/** Stores `[{siteId, days, dueAt}]`. */
export async function saveNormals(db, sites) {
  await db.query(
    `INSERT INTO normals (site_id, days, due_at)
     SELECT "siteId", days, to_timestamp("dueAt" / 1000)
     FROM json_to_recordset($1) AS site ("siteId" text, days jsonb, "dueAt" float8)
     ON CONFLICT (site_id) DO UPDATE SET days = excluded.days, due_at = excluded.due_at`,
    [JSON.stringify(sites)],
  );
}

/** A Map from each site id to `{'MM-DD': {p25, p50, p75}}`, which may be empty. */
export async function readNormals(db, siteIds) {
  const { rows } = await db.query('SELECT site_id, days FROM normals WHERE site_id = ANY($1)', [siteIds]);
  return new Map([...siteIds.map((siteId) => [siteId, {}]), ...rows.map((row) => [row.site_id, row.days])]);
}
