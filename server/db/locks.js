// Advisory locks, shared by every server on the database. PostgreSQL frees those of a server that dies.

/** Waits for the named lock, and holds it until the client's transaction ends. */
export async function lockForTransaction(client, name) {
  await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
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
