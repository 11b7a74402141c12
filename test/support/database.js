import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { dropDatabase, ensureDatabase, listOwnDatabases } from '../../dev/server/databases.js';
import { HOUR } from '../../rules/time.js';

const ABANDONED_AFTER = 6 * HOUR;

export const testDatabaseName = () => `creekword_test_${Date.now()}_${randomBytes(4).toString('hex')}`;

/** Drops what an interrupted run left behind, and spares a run that is going on. */
export async function dropAbandonedTestDatabases() {
  for (const name of await listOwnDatabases()) {
    const madeAt = Number(name.match(/^creekword_test_(\d{13})_/)?.[1]);
    if (Date.now() - madeAt > ABANDONED_AFTER) await dropDatabase(name, { force: true });
  }
}

/** An empty database of its own, with a pool for looking inside. `close` drops it. */
export async function createTestDatabase() {
  const name = testDatabaseName();
  const url = await ensureDatabase(name);
  const pool = new pg.Pool({ connectionString: url, max: 4 });
  // Tests cut connections on purpose; the pool then makes new ones.
  pool.on('error', () => {});
  return {
    name,
    url,
    pool,
    async close() {
      await pool.end();
      await dropDatabase(name, { force: true });
    },
  };
}
