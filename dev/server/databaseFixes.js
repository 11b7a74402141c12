// What to do about each way in which PostgreSQL turns a newcomer away. A client gives `{user, host, port}`.
import { SetupProblem } from '../setupProblem.js';

const UNREACHABLE = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'EHOSTUNREACH', 'ETIMEDOUT', 'ENOENT'];

const addressLine = ({ user, host, port }) =>
  `  DATABASE_URL=postgres://${encodeURIComponent(user)}:PASSWORD@${host}:${port}`;

const createRoleLines = ({ user, port }) => [
  `  Debian:   sudo -u postgres createuser -p ${port} --createdb --pwprompt ${user}`,
  `  Homebrew: createuser -p ${port} --createdb ${user}`,
];

export const badAddress = () =>
  new SetupProblem(
    'DATABASE_URL is not a PostgreSQL address. Write it like this, with any # / ? in the password percent-encoded:',
    addressLine({ user: 'USER', host: 'localhost', port: 5432 }),
  );

const noServer = ({ host, port }) =>
  new SetupProblem(
    `No PostgreSQL server answers at ${host}:${port}. Start it:`,
    '  Debian:   sudo service postgresql start',
    '  Homebrew: brew services start postgresql@17',
    'If yours is somewhere else, set DATABASE_URL in .env.',
  );

const noRole = (client) =>
  new SetupProblem(
    `PostgreSQL has no role named "${client.user}". Make it:`,
    ...createRoleLines(client),
    'To use another role, set DATABASE_URL in .env.',
  );

// A server that asks for passwords does not tell whether the role exists, so these two cover both cases.
const noPassword = (client) =>
  new SetupProblem(
    `PostgreSQL wants a password for "${client.user}", and none is set. Put this line in .env:`,
    addressLine(client),
    'If that role does not exist yet, make it first:',
    ...createRoleLines(client),
  );

const wrongPassword = (client) =>
  new SetupProblem(
    `PostgreSQL refused "${client.user}": the password in DATABASE_URL is wrong, or there is no such role.`,
    'Correct the password, or make the role:',
    ...createRoleLines(client),
  );

export const cannotCreateDatabases = ({ user, port }) =>
  new SetupProblem(
    `The PostgreSQL role "${user}" may not create databases, and Creekword makes its own. Allow it:`,
    `  Debian:   sudo -u postgres psql -p ${port} -c 'ALTER ROLE "${user}" CREATEDB'`,
    `  Homebrew: psql -p ${port} -d postgres -c 'ALTER ROLE "${user}" CREATEDB'`,
  );

const inUse = (error) =>
  new SetupProblem(
    `PostgreSQL says that ${error.message}.`,
    'Stop the other `npm run dev`, or give this one its own databases with DATABASE_PREFIX=another_name.',
  );

/** The fix for a known failure, else the failure itself. pg gives its own errors no code, only words. */
export function explainDatabaseError(error, client) {
  if (UNREACHABLE.includes(error.code) || /timeout expired|terminated unexpectedly/.test(error.message)) {
    return noServer(client);
  }
  if (error.code === '28P01' || error.message.startsWith('SASL')) {
    return client.password ? wrongPassword(client) : noPassword(client);
  }
  if (error.code === '28000') {
    return /does not exist/.test(error.message)
      ? noRole(client)
      : new SetupProblem(
          `PostgreSQL refused the connection: ${error.message}.`,
          'Check DATABASE_URL in .env.',
        );
  }
  return error.code === '55006' ? inUse(error) : error;
}
