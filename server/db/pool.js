import { Pool } from 'pg';
import { SECOND } from '../../rules/time.js';

// SQLSTATE classes for a lost connection, a refused login, a missing database, exhausted resources and a shutdown.
const OUTAGE_STATE = /^(08|28|3D|53|55000|57)/;
// pg gives these no code.
const OUTAGE_MESSAGE =
  /^Connection terminated|^timeout exceeded when|is not queryable|^Query read timeout|^Cannot use a pool/;

/** Whether an error means that PostgreSQL is out of reach, rather than that our SQL is wrong. */
export const isDatabaseOutage = (error) =>
  error.syscall !== undefined ||
  error.code === 'ECONNREFUSED' ||
  OUTAGE_STATE.test(error.code) ||
  OUTAGE_MESSAGE.test(error.message);

export function createPool(databaseUrl, logger) {
  const pool = new Pool({
    connectionString: databaseUrl,
    application_name: 'creekword',
    max: 16,
    connectionTimeoutMillis: 5 * SECOND,
    query_timeout: 120 * SECOND,
    keepAlive: true,
    // By default PostgreSQL takes two hours to free the locks of a host that has vanished.
    onConnect: (client) => client.query('SET tcp_keepalives_idle = 30; SET tcp_keepalives_interval = 5'),
  });
  // An unheard 'error' event ends the process. The pool only listens to idle connections, and repeats theirs.
  pool.on('connect', (client) =>
    client.on('error', (err) => logger.warn({ err }, 'Lost a database connection')),
  );
  pool.on('error', () => {});
  return pool;
}

export const ping = (pool) => pool.query({ text: 'SELECT 1', query_timeout: 2 * SECOND });
