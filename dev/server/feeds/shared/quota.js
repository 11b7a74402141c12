import { HOUR, SECOND } from '../../../../rules/time.js';
import { withHeaders } from './replies.js';

/**
 * Counts requests over a rolling window, and answers `rateLimited` past the limit. `allowanceOf(request)`
 * gives `{limit, caller?, announced?}`, or null for a free request; `announced` adds the rate-limit headers.
 */
export function rollingQuota({ now, allowanceOf, rateLimited, windowMs = HOUR }) {
  const timesByCaller = new Map();

  function quota(request, answer) {
    const allowance = allowanceOf(request);
    if (!allowance) return answer();

    const { caller, limit, announced } = allowance;
    const time = now();
    const times = (timesByCaller.get(caller) ?? []).filter((then) => time - windowMs < then && then <= time);
    timesByCaller.set(caller, times);

    const allowed = times.length < limit;
    if (allowed) times.push(time);
    const counts = { 'X-Ratelimit-Limit': limit, 'X-Ratelimit-Remaining': limit - times.length };
    if (allowed) return withHeaders(answer(), announced ? counts : {});

    const waitSeconds = Math.ceil((times[0] + windowMs - time) / SECOND);
    return withHeaders(rateLimited, { ...counts, 'Retry-After': waitSeconds });
  }

  return Object.assign(quota, { reset: () => timesByCaller.clear() });
}
