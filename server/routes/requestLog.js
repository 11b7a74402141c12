import { isRead } from './limits.js';

/** Logs writes and failures by route pattern. A URL, address, key or position is never logged. */
export function logWhenAnswered(logger, req, res) {
  res.on('finish', () => {
    const status = res.statusCode;
    if (isRead(req) && status < 400) return;
    const line = { method: req.method, route: req.route?.path ?? null, status, code: res.locals.problemCode };
    if (status < 500) logger.info(line, 'Request');
    else logger[status === 500 ? 'error' : 'warn']({ ...line, err: res.locals.error }, 'Request failed');
  });
}
