import { MemoryStore } from 'express-rate-limit';
import { HOUR, MINUTE } from '../../rules/time.js';
import { Problem } from '../lib/errors.js';
import { clientOf } from './address.js';

const USUAL_REQUESTS_PER_MINUTE = 600;
const READS_PER_REQUEST = 10;

export const isRead = (req) => req.method === 'GET' || req.method === 'HEAD';
const isBackground = (req) => req.headers['x-background'] === '1';

/** Gives `count(key, times)`, which throws a 429 once the key is past its limit. */
function counter(what, limit, windowMs) {
  const counts = new MemoryStore();
  counts.init({ windowMs });
  return async (key, times = 1) => {
    for (let n = 1; n < times; n++) await counts.increment(key);
    const { totalHits, resetTime } = await counts.increment(key);
    if (totalHits <= limit) return;
    const retryAfterMs = resetTime - Date.now();
    // The count began while the clock ran ahead.
    if (retryAfterMs > windowMs) return counts.resetKey(key);
    throw new Problem('tooManyRequests', `Too many ${what} from this address.`, { retryAfterMs });
  };
}

/** Limits per client address, counted in this server's memory so that no address is ever stored. */
export function createLimits({ requestsPerMinute }) {
  const hourly = (what, usualLimit) =>
    counter(what, Math.ceil((usualLimit * requestsPerMinute) / USUAL_REQUESTS_PER_MINUTE), HOUR);

  const requests = counter('requests', requestsPerMinute * READS_PER_REQUEST, MINUTE);
  const posts = hourly('reports', 120);
  const flags = hourly('flags', 20);
  const subscriptions = hourly('new subscriptions', 120);
  const outsideWork = {
    chart: hourly('new charts', 120),
    history: hourly('new histories', 120),
    tile: hourly('new river tiles', 600),
    outlook: hourly('new outlooks', 600),
    weather: hourly('weather lookups', 120),
  };

  return {
    request: (req) => requests(clientOf(req), isRead(req) ? 1 : READS_PER_REQUEST),
    post: (req) => posts(clientOf(req)),
    flag: (req) => flags(clientOf(req)),
    subscribe: (req) => subscriptions(clientOf(req)),

    /**
     * Who is asking, for a read-through. `kind` is a key of `outsideWork`. Background requests are counted
     * apart, so that they cannot use up what the people at an address need.
     */
    caller: (req, kind) => ({
      background: isBackground(req),
      charge: () => outsideWork[kind](`${clientOf(req)} ${isBackground(req)}`),
    }),
  };
}
