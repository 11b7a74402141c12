import { rowsOfSite, WANTED_SITES } from './siteBySite.js';

const SITE = 'site_id AS "siteId", source, sensor_ids AS "sensorIds"';

export async function saveSites(db, source, sites, listedAt) {
  await db.query(
    `INSERT INTO gauges (site_id, name, lat, lon, state_cd, time_zone, drainage_sq_mi, sensor_ids, source, listed_at)
     SELECT site.*, $2, $3 FROM json_to_recordset($1) AS site (
       "siteId" text, name text, lat float8, lon float8, "stateCd" text, "timeZone" text,
       "drainageSqMi" float8, "sensorIds" json
     )
     ON CONFLICT (site_id) DO UPDATE SET
       name = excluded.name, lat = excluded.lat, lon = excluded.lon, state_cd = excluded.state_cd,
       time_zone = excluded.time_zone, drainage_sq_mi = excluded.drainage_sq_mi,
       sensor_ids = excluded.sensor_ids, listed_at = excluded.listed_at`,
    [JSON.stringify(sites), source, new Date(listedAt)],
  );
}

export async function countSitesListedSince(db, source, since) {
  const sql = 'SELECT count(*)::int FROM gauges WHERE source = $1 AND listed_at >= $2';
  return (await db.query(sql, [source, new Date(since)])).rows[0].count;
}

export async function deleteSitesListedBefore(db, source, before) {
  await db.query('DELETE FROM gauges WHERE source = $1 AND listed_at < $2', [source, new Date(before)]);
}

/** `{siteId, source, sensorIds}`, or null. */
export async function readSite(db, siteId) {
  return (await db.query(`SELECT ${SITE} FROM gauges WHERE site_id = $1`, [siteId])).rows[0] ?? null;
}

export async function readSites(db, source) {
  return (await db.query(`SELECT ${SITE} FROM gauges WHERE source = $1 ORDER BY site_id`, [source])).rows;
}

/** Each site's place, its sensors' summaries, and its `medians` on each of `monthDays`. */
export async function readGauges(db, siteIds, monthDays) {
  const { rows } = await db.query(
    `SELECT g.site_id AS "siteId", g.source, g.name, g.lat, g.lon, g.state_cd AS "stateCd",
       g.time_zone AS "timeZone", g.drainage_sq_mi AS "drainageSqMi",
       round(extract(epoch FROM s.latest_fetched_at) * 1000)::float8 AS "fetchedAt",
       flow.summary AS flow, flow.sensor_id AS "flowSensorId",
       height.summary AS height, height.sensor_id AS "heightSensorId",
       (SELECT json_object_agg(day, n.days -> day -> 'p50') FROM unnest($2::text[]) AS day) AS medians
     FROM ${WANTED_SITES}
     JOIN ${rowsOfSite('gauges')} g ON true
     JOIN gauge_sources s USING (source)
     LEFT JOIN ${rowsOfSite('sensors', "param = 'flow'")} flow ON true
     LEFT JOIN ${rowsOfSite('sensors', "param = 'height'")} height ON true
     LEFT JOIN ${rowsOfSite('normals')} n ON true
     ORDER BY g.site_id`,
    [siteIds, monthDays],
  );
  return rows;
}
