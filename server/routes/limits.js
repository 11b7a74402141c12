import { promisify } from 'node:util';
import { rateLimit } from 'express-rate-limit';
import { HOUR, MINUTE } from '../../rules/time.js';
import { Problem } from '../domain/problem.js';

const USUAL_REQUESTS_PER_MINUTE = 600;

const limiter = (what, limit, windowMs) =>
  rateLimit({
    limit,
    windowMs,
    legacyHeaders: false,
    // Its checks print to the console, with the client's address.
    validate: false,
    handler(req, _res, next) {
      const retryAfterMs = req.rateLimit.resetTime - Date.now();
      next(new Problem('tooManyRequests', `Too many ${what} from this address.`, { retryAfterMs }));
    },
  });

/**
 * Limits per client address, counted in this server's memory so that no address is ever stored.
 * `everyRequest` is middleware. The others are called as `await limits.chart(req)` just before the
 * costly thing is done, and throw a 429 Problem past the limit.
 */
export function createLimits({ requestsPerMinute }) {
  function hourly(what, usualLimit) {
    const limit = Math.ceil((usualLimit * requestsPerMinute) / USUAL_REQUESTS_PER_MINUTE);
    const count = promisify(limiter(what, limit, HOUR));
    return (req) => count(req, req.res);
  }

  return {
    everyRequest: limiter('requests', requestsPerMinute, MINUTE),
    chart: hourly('new charts', 120),
    tile: hourly('new river tiles', 600),
    weather: hourly('weather lookups', 120),
    post: hourly('reports', 60),
    flag: hourly('flags', 20),
  };
}
