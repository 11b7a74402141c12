import { withLockIfFree } from './locks.js';

/** A Map from each job's name to `{scheduledAt, dueAt, succeededAt, failures, woken}`. */
export async function readJobs(db) {
  const { rows } = await db.query('SELECT * FROM jobs');
  const toState = (row) => ({
    scheduledAt: row.scheduled_at.getTime(),
    dueAt: row.due_at.getTime(),
    succeededAt: row.succeeded_at?.getTime() ?? null,
    failures: row.failures,
    woken: row.woken,
  });
  return new Map(rows.map((row) => [row.name, toState(row)]));
}

/** The schedule's state, shared by all servers. `lockSession` is the connection that holds this one's locks. */
export const createJobStore = ({ pool, lockSession }) => ({
  readAll: () => readJobs(pool),

  withLockIfFree: (name, work) => withLockIfFree(lockSession, `job:${name}`, work),

  /**
   * Enters a job as a server starts. A new or failing job is due at once, and so is an `atStart` one,
   * unless another server has done it since this one started.
   */
  async register({ name, everyMs, atStart = false }, startedAt) {
    await pool.query(
      `INSERT INTO jobs (name, scheduled_at, due_at) VALUES ($1, $2, $2)
       ON CONFLICT (name) DO UPDATE SET due_at = CASE
         WHEN jobs.failures > 0 OR ($3 AND jobs.succeeded_at <= $2) THEN $2
         ELSE least(jobs.due_at, $4)
       END`,
      [name, new Date(startedAt), atStart, new Date(startedAt + everyMs)],
    );
  },

  async setWoken(names, woken) {
    await pool.query('UPDATE jobs SET woken = $2 WHERE name = ANY($1)', [names, woken]);
  },

  async recordSuccess(name, { at, scheduledAt, dueAt }) {
    await pool.query(
      'UPDATE jobs SET succeeded_at = $2, scheduled_at = $3, due_at = $4, failures = 0 WHERE name = $1',
      [name, new Date(at), new Date(scheduledAt), new Date(dueAt)],
    );
  },

  async recordFailure(name, { scheduledAt, dueAt }) {
    const sql = 'UPDATE jobs SET scheduled_at = $2, due_at = $3, failures = failures + 1 WHERE name = $1';
    await pool.query(sql, [name, new Date(scheduledAt), new Date(dueAt)]);
  },
});
