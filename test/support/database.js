import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { dropDatabase, ensureDatabase } from '../../dev/server/databases.js';

export const testDatabaseName = () => `creekword_test_${randomBytes(6).toString('hex')}`;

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
