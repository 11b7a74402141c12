import { Pool } from 'pg';
import { MINUTE, SECOND } from '../../rules/time.js';
import { DatabaseError } from '../lib/errors.js';

// SQLSTATEs for a lost connection, a refused login, a missing or closed database, too many clients and a shutdown.
const DOWN_STATE = /^(08|28|3D|53300|55000|57P)/;
// pg gives these no code.
const DOWN_MESSAGE =
  /^Connection terminated|^timeout exceeded when|is not queryable|^Query read timeout|^Cannot use a pool/;
// A standby or read-only database, and a full disk.
const READ_ONLY_STATE = /^(25006|53100)$/;

const isNetworkError = (error) => error.syscall !== undefined || error instanceof AggregateError;

/** Only errors from pg pass through here, so nothing else can be mistaken for an outage. */
function classify(cause) {
  if (READ_ONLY_STATE.test(cause.code)) throw new DatabaseError('readOnly', { cause });
  const isDown = isNetworkError(cause) || DOWN_STATE.test(cause.code) || DOWN_MESSAGE.test(cause.message);
  throw isDown ? new DatabaseError('down', { cause }) : cause;
}

const queryOn = (target) => (query, values) => target.query(query, values).catch(classify);

/** A pg pool's `query`, `connect` and `end`, which throw a DatabaseError when PostgreSQL itself is in trouble. */
export function createPool(databaseUrl, logger, options) {
  const pool = new Pool({
    connectionString: databaseUrl,
    application_name: 'creekword',
    max: 16,
    // The request that needs a new connection waits for it, and for its statements to be prepared again.
    idleTimeoutMillis: 10 * MINUTE,
    connectionTimeoutMillis: 5 * SECOND,
    query_timeout: 120 * SECOND,
    keepAlive: true,
    // By default PostgreSQL takes two hours to free the locks of a host that has vanished.
    onConnect: (client) => client.query('SET tcp_keepalives_idle = 30; SET tcp_keepalives_interval = 5'),
    ...options,
  });
  // An unheard 'error' event ends the process. The pool only listens to idle connections, and repeats theirs.
  pool.on('connect', (client) =>
    client.on('error', (err) => logger.warn({ err }, 'Lost a database connection')),
  );
  pool.on('error', () => {});

  return {
    query: queryOn(pool),
    async connect() {
      const client = await pool.connect().catch(classify);
      return { query: queryOn(client), release: client.release };
    },
    end: () => pool.end(),
  };
}

/** One connection that stays open, and is made anew when it is lost. */
export const createSession = (databaseUrl, logger) =>
  createPool(databaseUrl, logger, { max: 1, idleTimeoutMillis: 0 });

/** Tries a write that changes no row. Fails if the database is down. */
export const acceptsWrites = (pool) =>
  pool.query({ text: 'DELETE FROM jobs WHERE false', query_timeout: 2 * SECOND }).then(
    () => true,
    (error) => (error.kind === 'down' ? Promise.reject(error) : false),
  );
