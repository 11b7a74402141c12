import { STATUS_CODES } from 'node:http';
import { SECOND } from '../../rules/time.js';
import { Problem, toProblem } from '../lib/errors.js';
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
  sendJson(res.status(status), code === 'pending' ? { pending: true } : { error: { code, message } });
}

/** For the HTTP server's 'clientError': a request that Node cannot read never reaches Express. */
export function refuseUnreadableRequest(error, socket) {
  if (!socket.writable || !error.code?.startsWith('HPE_')) {
    socket.destroy();
    return;
  }
  const { status, code, message } =
    error.code === 'HPE_HEADER_OVERFLOW'
      ? new Problem('headersTooLarge', 'The address and headers are over 16 kB.')
      : new Problem('badInput', 'The request is not valid HTTP.');
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nContent-Type: application/json\r\nConnection: close`;
  socket.end(`${head}\r\n\r\n${JSON.stringify({ error: { code, message } })}`, () => socket.destroy());
}
