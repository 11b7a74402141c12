import { rowsOfSite, WANTED_SITES } from './siteBySite.js';

const SENSOR = 'site_id AS "siteId", param, sensor_id AS "sensorId"';

/** The sites' sensors, as `{siteId, param, sensorId, recent, hasGap}`. `lastOnly` cuts `recent` to one reading. */
export async function readSensors(db, siteIds, { lastOnly = false } = {}) {
  const recent = lastOnly ? 'json_build_array(recent -> -1) AS recent' : 'recent';
  const { rows } = await db.query(
    `SELECT ${SENSOR}, ${recent}, has_gap AS "hasGap" FROM ${WANTED_SITES}, ${rowsOfSite('sensors')} found`,
    [[...new Set(siteIds)]],
  );
  return rows.map((row) => ({
    ...row,
    recent: row.recent.map(([t, value, status]) => ({ t, value, status })),
  }));
}

export async function saveSensors(db, sensors) {
  const rows = sensors.map((sensor) => ({
    ...sensor,
    recent: sensor.recent.map(({ t, value, status }) => [t, value, status]),
  }));
  await db.query(
    `INSERT INTO sensors (site_id, param, sensor_id, recent, summary, has_gap)
     SELECT * FROM json_to_recordset($1)
       AS sensor ("siteId" text, param text, "sensorId" text, recent json, summary json, "hasGap" boolean)
     ON CONFLICT (site_id, param) DO UPDATE SET
       sensor_id = excluded.sensor_id, recent = excluded.recent,
       summary = excluded.summary, has_gap = excluded.has_gap`,
    [JSON.stringify(rows)],
  );
}

/** For each site, its sensors that have a gap and have reported since `since`. */
export async function readSensorsWithGaps(db, source, since) {
  const { rows } = await db.query(
    `SELECT json_agg(sensor) AS sensors FROM (
       SELECT ${SENSOR} FROM sensors JOIN gauges USING (site_id)
       WHERE source = $1 AND has_gap AND (summary ->> 't')::bigint >= $2
     ) AS sensor
     GROUP BY "siteId" ORDER BY "siteId"`,
    [source, since],
  );
  return rows.map((row) => row.sensors);
}

export async function readSensorIds(db, source, param) {
  const sql = 'SELECT sensor_id FROM sensors JOIN gauges USING (site_id) WHERE source = $1 AND param = $2';
  return (await db.query(sql, [source, param])).rows.map((row) => row.sensor_id);
}

export async function deleteSensorsSilentSince(db, source, since) {
  await db.query(
    `DELETE FROM sensors s USING gauges g
     WHERE g.site_id = s.site_id AND g.source = $1 AND (s.summary ->> 't')::bigint < $2`,
    [source, since],
  );
}

export async function readSiteIdsWithSensors(db) {
  const { rows } = await db.query('SELECT DISTINCT site_id FROM sensors ORDER BY site_id');
  return rows.map((row) => row.site_id);
}
