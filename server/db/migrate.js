import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import { Client } from 'pg';

const ignore = () => {};

/** Applies the .sql files that the database lacks. A second server waits for the first to finish. */
export async function migrate(databaseUrl) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  // A lost connection also fails the query in progress, which is how the caller learns of it.
  client.on('error', ignore);
  try {
    await client.connect();
    await runner({
      dbClient: client,
      dir: join(import.meta.dirname, 'migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: ignore,
    });
  } finally {
    await client.end();
  }
}
