const toEntry = ({ lid, status, fetched_at }) => [
  lid,
  Object.assign(status, { fetchedAt: fetched_at.getTime() }),
];

/** Grows with every save. */
export async function readStatusRevision(db) {
  return Number((await db.query('SELECT max(revision) FROM noaa_statuses')).rows[0].max);
}

/** `[lid, status]` for each station that was saved after `revision`. */
export async function readStatusesAfter(db, revision) {
  return (await db.query('SELECT * FROM noaa_statuses WHERE revision > $1', [revision])).rows.map(toEntry);
}

/** `rows` are `{lid, status}`. */
export async function saveStatuses(db, rows, fetchedAt) {
  await db.query(
    `INSERT INTO noaa_statuses (lid, status, fetched_at)
     SELECT given.*, $2 FROM json_to_recordset($1) AS given (lid text, status json)
     ON CONFLICT (lid) DO UPDATE SET status = excluded.status, fetched_at = $2, revision = excluded.revision`,
    [JSON.stringify(rows), new Date(fetchedAt)],
  );
}
