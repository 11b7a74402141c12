/** `{siteId, shortAnswers}` for a source's flow sites whose normals are missing or due, the live ones first. */
export async function readSitesDueNormals(db, source, now) {
  const { rows } = await db.query(
    `SELECT g.site_id AS "siteId", coalesce(n.short_answers, 0) AS "shortAnswers"
     FROM gauges g LEFT JOIN normals n USING (site_id)
     WHERE g.source = $1 AND json_array_length(g.sensor_ids -> 'flow') > 0 AND coalesce(n.due_at <= $2, true)
     ORDER BY EXISTS (SELECT FROM sensors s WHERE s.site_id = g.site_id) DESC, g.site_id`,
    [source, new Date(now)],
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

/** A Map from each site id to `{'MM-DD': {p25, p50, p75}}`, which may be empty. */
export async function readNormals(db, siteIds) {
  const { rows } = await db.query('SELECT site_id, days FROM normals WHERE site_id = ANY($1)', [siteIds]);
  return new Map([...siteIds.map((siteId) => [siteId, {}]), ...rows.map((row) => [row.site_id, row.days])]);
}
