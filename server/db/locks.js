// Advisory locks, shared by every server on the database. PostgreSQL frees those of a server that dies.

/** Runs `work(client)` in a transaction that first waits for the named lock. Inside, query only through `client`. */
export async function withLockedTransaction(pool, name, work) {
  const client = await pool.connect();
  let broken = false;
  try {
    await client.query('BEGIN');
    await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

/** Runs `work()` unless another session holds the named lock, and says whether it ran. */
export async function withLockIfFree(session, name, work) {
  const { rows } = await session.query('SELECT pg_try_advisory_lock(hashtextextended($1, 0)) AS won', [name]);
  if (!rows[0].won) return false;
  try {
    await work();
    return true;
  } finally {
    // A failed query ends the session, which frees the lock as well.
    await session.query('SELECT pg_advisory_unlock(hashtextextended($1, 0))', [name]).catch(() => {});
  }
}
