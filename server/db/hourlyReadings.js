// One reading per sensor and hour. An hour or a day holds its last instant and not its first, so that
// hour `n` has the newest reading up to the time `n * HOUR`.
import { DAY, HOUR } from '../../rules/time.js';

export const dayNumberOf = (time) => Math.ceil(time / DAY) - 1;

function toRows(sensorId, readings) {
  const days = new Map();
  for (const { t, value } of readings) {
    const day = dayNumberOf(t);
    if (!days.has(day)) days.set(day, { sensorId, day, hours: {} });
    days.get(day).hours[Math.ceil(t / HOUR)] = [t, value];
  }
  return [...days.values()];
}

/**
 * Stores `[sensorId, readings]` pairs, in time order, over what their hours held.
 * With `wholeDays`, the other hours of those days are emptied too.
 */
export async function saveHourlyReadings(db, readingsBySensor, { wholeDays = false } = {}) {
  const rows = [...readingsBySensor].flatMap(([sensorId, readings]) => toRows(sensorId, readings));
  await db.query(
    `INSERT INTO hourly_readings AS stored (sensor_id, day, hours)
     SELECT * FROM json_to_recordset($1) AS fetched ("sensorId" text, day int, hours jsonb)
     ON CONFLICT (sensor_id, day) DO UPDATE
       SET hours = CASE WHEN $2 THEN excluded.hours ELSE stored.hours || excluded.hours END`,
    [JSON.stringify(rows), wholeDays],
  );
}

/** A Map from each sensor id to its readings, in time order. */
export async function readHourlyReadings(db, sensorIds) {
  const sql = 'SELECT sensor_id, hours FROM hourly_readings WHERE sensor_id = ANY($1) ORDER BY day';
  const readings = new Map(sensorIds.map((sensorId) => [sensorId, []]));
  for (const row of (await db.query(sql, [sensorIds])).rows) {
    for (const [t, value] of Object.values(row.hours)) readings.get(row.sensor_id).push({ t, value });
  }
  return readings;
}

export async function countSensorsWithValues(db, sensorIds, day) {
  const sql = `SELECT count(DISTINCT sensor_id)::int FROM hourly_readings, jsonb_each(hours) AS reading
     WHERE sensor_id = ANY($1) AND day = $2 AND reading.value ->> 1 IS NOT NULL`;
  return (await db.query(sql, [sensorIds, day])).rows[0].count;
}

export async function deleteHourlyReadingsBefore(db, day) {
  await db.query('DELETE FROM hourly_readings WHERE day < $1', [day]);
}
