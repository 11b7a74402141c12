import { MemoryStore } from 'express-rate-limit';
import { LRUCache } from 'lru-cache';
import { HOUR, MINUTE } from '../../rules/time.js';
import { Problem } from '../lib/errors.js';
import { clientOf } from './address.js';

const USUAL_REQUESTS_PER_MINUTE = 600;

function limiter(what, limit, windowMs) {
  const counts = new MemoryStore();
  counts.init({ windowMs });
  return async (req) => {
    const { totalHits, resetTime } = await counts.increment(clientOf(req));
    if (totalHits <= limit) return;
    const retryAfterMs = resetTime - Date.now();
    throw new Problem('tooManyRequests', `Too many ${what} from this address.`, { retryAfterMs });
  };
}

/** Counts a gauge once in `ms`, so that a phone which keeps trying one failing service is not shut out of the rest. */
function oncePerGauge(ms, limit) {
  const counted = new LRUCache({ max: 50_000, ttl: ms });
  return async (req) => {
    const key = `${clientOf(req)} ${req.params.siteId}`;
    if (counted.has(key)) return;
    await limit(req);
    counted.set(key, true);
  };
}

/**
 * Limits per client address, counted in this server's memory so that no address is ever stored. Each is
 * called as `await limits.chart(req)` just before the costly thing is done, and throws a 429 past its limit.
 */
export function createLimits({ requestsPerMinute }) {
  const hourly = (what, usualLimit) =>
    limiter(what, Math.ceil((usualLimit * requestsPerMinute) / USUAL_REQUESTS_PER_MINUTE), HOUR);

  const limits = {
    request: limiter('requests', requestsPerMinute, MINUTE),
    chart: hourly('new charts', 120),
    tile: hourly('new river tiles', 600),
    outlook: oncePerGauge(10 * MINUTE, hourly('new outlooks', 240)),
    alerts: oncePerGauge(2 * MINUTE, hourly('alert checks', 1200)),
    weather: hourly('weather lookups', 120),
    post: hourly('reports', 60),
    flag: hourly('flags', 20),
    history: hourly('new histories', 120),
  };

  /** Who is asking, for a read-through. `kind` names the limit that their outside work counts against. */
  const caller = (req, kind) => ({
    background: req.headers['x-background'] === '1',
    charge: () => limits[kind](req),
  });
  return { ...limits, caller };
}
