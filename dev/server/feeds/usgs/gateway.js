import { rollingQuota } from '../shared/quota.js';
import { json } from '../shared/replies.js';

const rateLimited = json(
  { error: { code: 'OVER_RATE_LIMIT', message: 'The hourly limit is used up.' } },
  429,
);
const keyRefused = json({ error: { code: 'API_KEY_INVALID', message: 'The key is not valid.' } }, 403);

/** What USGS's gateway adds to each service behind it. Any key is accepted, and has a quota of its own. */
export function gateway({ now, hourlyWithKey, hourlyWithoutKey }) {
  function allowanceOf({ headers, query }) {
    const key = headers['x-api-key'] || query.get('api_key');
    return { caller: key, limit: key ? hourlyWithKey : hourlyWithoutKey, announced: Boolean(key) };
  }
  return { quota: rollingQuota({ now, allowanceOf, rateLimited }), rateLimited, keyRefused };
}
