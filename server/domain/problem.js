import { SECOND } from '../../rules/time.js';
import { isDatabaseOutage } from '../db/pool.js';
import { FeedError } from '../feeds/client.js';

const STATUS_BY_CODE = {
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

/** What to tell the caller about any error. */
export function toProblem(error) {
  if (error instanceof Problem) return error;
  if (error instanceof FeedError) return new Problem('feedDown', error.message, error);
  if (isDatabaseOutage(error)) {
    return new Problem('databaseDown', 'The database is unavailable.', { retryAfterMs: 5 * SECOND });
  }
  return new Problem('internal', 'Something went wrong on the server.');
}
