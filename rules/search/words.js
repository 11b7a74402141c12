import { describeRiver } from '../gauges/rivers.js';
import { formatNumber } from '../units.js';

/** What the search took the query to mean, or null where it matched as typed. */
export function guessText({ guess, results }) {
  if (!guess) return null;
  if (guess.ignored.length > 0)
    return `No exact match. Showing results without “${guess.ignored.join(' ')}”.`;
  return `No exact match. The closest is on ${describeRiver(results[0].river).name}.`;
}

export const NO_GAUGE_ADVICE = 'Most creeks have no gauge: tap one’s line on the Map to see what is known.';
export const NOT_ALL_HERE = 'Only the gauges near the Map’s view have downloaded so far.';

/** The line that ends the results. `complete` says that the whole country was searched. */
export function closingText({ unlisted }, complete) {
  if (unlisted === 0) return complete ? `That’s every match. ${NO_GAUGE_ADVICE}` : NOT_ALL_HERE;
  const more = unlisted === 1 ? '1 more gauge matches' : `${formatNumber(unlisted)} more gauges match`;
  return `${more}. Type more of the name, or add a state.`;
}
