/** What is known of a stored tile without reading its shapes, or null. */
export async function readTileState(db, key) {
  const { rows } = await db.query('SELECT fetched_at, due_at, line_count FROM river_tiles WHERE key = $1', [
    key,
  ]);
  if (rows.length === 0) return null;
  const [row] = rows;
  return { fetchedAt: row.fetched_at.getTime(), dueAt: row.due_at.getTime(), isEmpty: row.line_count === 0 };
}

export async function readTile(db, key) {
  const { rows } = await db.query(
    'SELECT fetched_at AS "fetchedAt", partial, lines, banks, reaches FROM river_tiles WHERE key = $1',
    [key],
  );
  return rows.length === 0 ? null : { ...rows[0], key, fetchedAt: rows[0].fetchedAt.getTime() };
}

export async function saveTile(db, { key, fetchedAt, partial, lines, banks, reaches }, dueAt) {
  const shapes = [lines, banks, reaches].map((list) => JSON.stringify(list));
  await db.query(
    `INSERT INTO river_tiles (key, fetched_at, due_at, partial, line_count, lines, banks, reaches)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (key) DO UPDATE
     SET fetched_at = $2, due_at = $3, partial = $4, line_count = $5, lines = $6, banks = $7, reaches = $8`,
    [key, new Date(fetchedAt), new Date(dueAt), partial, lines.length, ...shapes],
  );
}

/** Puts off a due tile until `retryAt`. Of all the servers that try at once, one is told true. */
export async function claimRefresh(db, key, { at, retryAt }) {
  const { rowCount } = await db.query('UPDATE river_tiles SET due_at = $3 WHERE key = $1 AND due_at <= $2', [
    key,
    new Date(at),
    new Date(retryAt),
  ]);
  return rowCount === 1;
}

export async function deleteTilesDueBefore(db, time) {
  await db.query('DELETE FROM river_tiles WHERE due_at < $1', [new Date(time)]);
}
