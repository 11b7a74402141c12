import { SECOND } from '../../rules/time.js';
import { Problem, toProblem } from '../domain/problem.js';
import { sendJson } from './send.js';

export function unknownRoute(req) {
  throw new Problem('notFound', `There is no ${req.method} route at this path.`);
}

/** The one place where a failure becomes a status and `{error: {code, message}}`. */
export function handleErrors(error, _req, res, _next) {
  const { status, code, message, retryAfterMs } =
    error instanceof URIError ? new Problem('badInput', 'The path has a broken % escape.') : toProblem(error);
  Object.assign(res.locals, { error, problemCode: code });
  if (retryAfterMs !== null) res.set('Retry-After', String(Math.max(1, Math.ceil(retryAfterMs / SECOND))));
  sendJson(res.status(status), { error: { code, message } });
}
