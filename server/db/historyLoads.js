/** A Map from each loaded day of a state to `{loadedAt, dueAt}`. */
export async function readHistoryLoads(db, stateCd) {
  const { rows } = await db.query('SELECT * FROM history_loads WHERE state_cd = $1 ORDER BY day', [stateCd]);
  return new Map(
    rows.map((row) => [row.day, { loadedAt: row.loaded_at.getTime(), dueAt: row.due_at.getTime() }]),
  );
}

export async function recordHistoryLoad(db, stateCd, day, { loadedAt, dueAt }) {
  await db.query(
    `INSERT INTO history_loads (state_cd, day, loaded_at, due_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (state_cd, day) DO UPDATE SET loaded_at = $3, due_at = $4`,
    [stateCd, day, new Date(loadedAt), new Date(dueAt)],
  );
}

export async function deleteHistoryLoadsBefore(db, day) {
  await db.query('DELETE FROM history_loads WHERE day < $1', [day]);
}
