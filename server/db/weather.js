/** The answer of this kind that is stored for an area, or null if it has expired by `at`. */
export async function readWeather(db, { kind, area, at }) {
  const { rows } = await db.query(
    'SELECT answer FROM area_weather WHERE kind = $1 AND area_lat = $2 AND area_lon = $3 AND expires_at > $4',
    [kind, area.lat, area.lon, new Date(at)],
  );
  return rows[0]?.answer ?? null;
}

export async function saveWeather(db, { kind, area, answer, expiresAt }) {
  await db.query(
    `INSERT INTO area_weather (kind, area_lat, area_lon, answer, expires_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (kind, area_lat, area_lon) DO UPDATE SET answer = $4, expires_at = $5`,
    [kind, area.lat, area.lon, answer, new Date(expiresAt)],
  );
}

export async function purgeWeather(db, at) {
  await db.query('DELETE FROM area_weather WHERE expires_at <= $1', [new Date(at)]);
}
