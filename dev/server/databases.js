// Development, tests and benchmarks each make their own databases on the server that DATABASE_URL names.
import os from 'node:os';
import pg from 'pg';
import { projectEnvironment } from '../environment.js';
import { badAddress, cannotCreateDatabases, explainDatabaseError } from './databaseFixes.js';

const CONNECT_TIMEOUT_MS = 15_000;

/** The address of the database `name` on that server. */
export function databaseUrl(name) {
  const address = projectEnvironment().DATABASE_URL?.trim() || 'postgres://localhost';
  if (!/^postgres(ql)?:\/\//.test(address) || !URL.canParse(address)) throw badAddress();
  const url = new URL(address);
  url.hostname ||= 'localhost';
  url.username ||= os.userInfo().username;
  url.pathname = `/${name}`;
  return url.href;
}

async function onServer(work) {
  const client = new pg.Client({
    connectionString: databaseUrl('postgres'),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await work(client);
  } catch (error) {
    throw explainDatabaseError(error, client);
  } finally {
    await client.end();
  }
}

/** Throws the fix unless the server answers and lets our role create databases. */
export const checkDatabaseServer = () =>
  onServer(async (client) => {
    const { rows } = await client.query(
      'SELECT rolcreatedb OR rolsuper AS allowed FROM pg_roles WHERE rolname = current_user',
    );
    if (!rows[0].allowed) throw cannotCreateDatabases(client);
  });

export const listOwnDatabases = () =>
  onServer(async (client) => {
    const { rows } = await client.query(
      'SELECT datname FROM pg_database WHERE pg_get_userbyid(datdba) = current_user',
    );
    return rows.map((row) => row.datname);
  });

/** Creates the database unless it exists, and gives its address. */
export const ensureDatabase = (name) =>
  onServer(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);
    }
    return databaseUrl(name);
  });

/** Refuses a database that is in use, unless `force` is set. */
export const dropDatabase = (name, { force = false } = {}) =>
  onServer(async (client) => {
    // Not WITH (FORCE), which fails for an ordinary role while autovacuum is at work in the database.
    if (force) {
      await client.query(
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
        [name],
      );
    }
    await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
  });
