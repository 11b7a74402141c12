// Advisory locks, shared by every server on the database. PostgreSQL frees those of a server that dies.

/** Waits for the named lock, and holds it until the client's transaction ends. */
export async function lockForTransaction(client, name) {
  await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
}

/** Runs `work()` unless the named lock is taken, and says whether it ran. It holds a connection meanwhile. */
export async function withLockIfFree(pool, name, work) {
  const client = await pool.connect();
  let broken = false;
  try {
    const { rows } = await client.query('SELECT pg_try_advisory_lock(hashtextextended($1, 0)) AS won', [
      name,
    ]);
    if (rows[0].won) await work();
    return rows[0].won;
  } finally {
    await client.query('SELECT pg_advisory_unlock_all()').catch(() => (broken = true));
    client.release(broken);
  }
}
