import { SECOND } from '../../rules/time.js';

const STATUS_BY_CODE = {
  // No failure: a background request has queued what it asked for.
  pending: 202,
  badInput: 400,
  forbidden: 403,
  notFound: 404,
  tooLarge: 413,
  tooManyRequests: 429,
  reportLimit: 429,
  headersTooLarge: 431,
  internal: 500,
  feedDown: 502,
  notLoaded: 503,
  databaseDown: 503,
};

/** A failure that the caller is told about. `code` is a key of STATUS_BY_CODE; `message` names the cause. */
export class Problem extends Error {
  name = 'Problem';

  constructor(code, message, { retryAfterMs = null } = {}) {
    super(message);
    Object.assign(this, { code, status: STATUS_BY_CODE[code], retryAfterMs });
  }
}

const FEED_FAILURES = {
  timeout: 'took too long to answer',
  unreachable: 'could not be reached, or broke off its answer',
  serverError: 'is failing',
  rateLimited: 'asked us to slow down',
  overBudget: 'has had all the requests that we may send for now',
  refused: 'refused our key or our request',
  notFound: 'has no such record',
  rejected: 'rejected our request',
  redirected: 'has moved',
  malformed: 'sent an answer that we cannot read',
  aborted: 'was not waited for',
};

/** An outside service failed. Branch on `kind`, a key of FEED_FAILURES. The message never holds a URL. */
export class FeedError extends Error {
  name = 'FeedError';

  constructor(service, kind, { detail, status = null, body = '', retryAfterMs = null } = {}) {
    super(`${service} ${FEED_FAILURES[kind]}${detail ? ` (${detail})` : ''}.`);
    Object.assign(this, { service, kind, status, body, retryAfterMs });
  }
}

/** The quota is spent, which is no fault of what was asked for. */
export const isOutOfQuota = ({ kind }) => kind === 'overBudget' || kind === 'rateLimited';

/** A feed in trouble can answer 200 with little or nothing. Under half of what is expected is a failure. */
export function refuseShortAnswer(service, what, { got, expected }) {
  if (got >= expected / 2) return;
  throw new FeedError(service, 'malformed', { detail: `${got} ${what}, where ${expected} were expected` });
}

const DATABASE_FAILURES = {
  down: 'The database is unavailable.',
  readOnly: 'The database refuses writes.',
};

/** PostgreSQL itself is in trouble, rather than one query. `kind` is a key of DATABASE_FAILURES. */
export class DatabaseError extends Error {
  name = 'DatabaseError';

  constructor(kind, options) {
    super(DATABASE_FAILURES[kind], options);
    this.kind = kind;
  }
}

/** What to tell the caller about any error. */
export function toProblem(error) {
  if (error instanceof Problem) return error;
  if (error instanceof FeedError) return new Problem('feedDown', error.message, error);
  if (error instanceof DatabaseError) {
    return new Problem('databaseDown', error.message, { retryAfterMs: 5 * SECOND });
  }
  return new Problem('internal', 'Something went wrong on the server.');
}
