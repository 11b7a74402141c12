export async function saveStations(db, stations, listedAt) {
  await db.query(
    `INSERT INTO noaa_stations (lid, name, lat, lon, state_cd, time_zone, usgs_number, listed_at)
     SELECT station.*, $2 FROM json_to_recordset($1) AS station (
       lid text, name text, lat float8, lon float8, "stateCd" text, "timeZone" text, "usgsNumber" text
     )
     ON CONFLICT (lid) DO UPDATE SET
       name = excluded.name, lat = excluded.lat, lon = excluded.lon, state_cd = excluded.state_cd,
       time_zone = excluded.time_zone, usgs_number = excluded.usgs_number, listed_at = excluded.listed_at`,
    [JSON.stringify(stations), new Date(listedAt)],
  );
}

export async function deleteStationsListedBefore(db, before) {
  await db.query('DELETE FROM noaa_stations WHERE listed_at < $1', [new Date(before)]);
}

export async function countStations(db) {
  return (await db.query('SELECT count(*)::int FROM noaa_stations')).rows[0].count;
}

/** Every station, or those between two latitudes. */
export async function readStations(db, { south = -90, north = 90 } = {}) {
  const { rows } = await db.query(
    `SELECT lid, name, lat, lon, state_cd AS "stateCd", time_zone AS "timeZone", usgs_number AS "usgsNumber"
     FROM noaa_stations WHERE lat BETWEEN $1 AND $2 ORDER BY lid`,
    [south, north],
  );
  return rows;
}

/** `{siteId, name, lat, lon}` for the gauges of every other source that were live when it last answered. */
export async function readGaugesNotFrom(db, source) {
  const { rows } = await db.query(
    `SELECT site_id AS "siteId", name, lat, lon FROM gauges
     WHERE source <> $1 AND site_id IN (SELECT site_id FROM sensors)`,
    [source],
  );
  return rows;
}
