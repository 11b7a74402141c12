import { HOUR, SECOND } from '../../../../rules/time.js';
import { withHeaders } from './replies.js';

/**
 * Counts requests over a rolling hour, and answers `rateLimited` past the limit.
 * `allowanceOf(request)` gives `{caller, limit, announced}`; `announced` adds the rate-limit headers.
 */
export function hourlyQuota({ now, allowanceOf, rateLimited }) {
  const timesByCaller = new Map();

  return (request, answer) => {
    const { caller, limit, announced } = allowanceOf(request);
    const time = now();
    const times = (timesByCaller.get(caller) ?? []).filter((earlier) => earlier > time - HOUR);
    timesByCaller.set(caller, times);

    const allowed = times.length < limit;
    if (allowed) times.push(time);
    const counts = { 'X-Ratelimit-Limit': limit, 'X-Ratelimit-Remaining': limit - times.length };
    if (allowed) return withHeaders(answer(), announced ? counts : {});
    return withHeaders(rateLimited, {
      ...counts,
      'Retry-After': Math.ceil((times[0] + HOUR - time) / SECOND),
    });
  };
}
