import { FeedError } from '../feeds/client.js';

/** A feed in trouble can answer 200 with little or nothing. Under half of what is expected is a failure. */
export function refuseShortAnswer(service, what, { got, expected }) {
  if (got >= expected / 2) return;
  throw new FeedError(service, 'malformed', { detail: `${got} ${what}, where ${expected} were expected` });
}
