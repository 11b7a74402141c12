/**
 * Enters a job as a server starts. A new or failing job is due at once, and so is an `atStart` one,
 * unless another server has done it since this one started.
 */
export async function registerJob(db, { name, everyMs, atStart = false }, startedAt) {
  await db.query(
    `INSERT INTO jobs (name, due_at) VALUES ($1, $2)
     ON CONFLICT (name) DO UPDATE SET due_at = CASE
       WHEN jobs.failures > 0 OR ($3 AND jobs.succeeded_at <= $2) THEN $2
       ELSE least(jobs.due_at, $4)
     END`,
    [name, new Date(startedAt), atStart, new Date(startedAt + everyMs)],
  );
}

/** A Map from each job's name to `{dueAt, hasSucceeded, failures}`. */
export async function readJobs(db) {
  const { rows } = await db.query('SELECT name, due_at, succeeded_at, failures FROM jobs');
  return new Map(
    rows.map((row) => [
      row.name,
      { dueAt: row.due_at.getTime(), hasSucceeded: row.succeeded_at !== null, failures: row.failures },
    ]),
  );
}

export async function recordSuccess(db, name, { at, dueAt }) {
  const sql = 'UPDATE jobs SET succeeded_at = $2, due_at = $3, failures = 0 WHERE name = $1';
  await db.query(sql, [name, new Date(at), new Date(dueAt)]);
}

export async function recordFailure(db, name, { dueAt }) {
  const sql = 'UPDATE jobs SET due_at = $2, failures = failures + 1 WHERE name = $1';
  await db.query(sql, [name, new Date(dueAt)]);
}
