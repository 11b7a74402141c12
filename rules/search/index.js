import { splitIntoRivers } from '../gauges/rivers.js';
import { METERS_PER_DEGREE, distanceMeters } from '../geo.js';
import { floodOf } from '../judgment/flood.js';
import { findMatches } from './matches.js';
import { createNameIndex } from './nameIndex.js';
import { parseQuery } from './query.js';

const SHOWN_OF_EACH = 2;
const NOTHING = { results: [], guess: null, unlisted: 0 };

const indexes = new WeakMap();
let lastIndexed = null;

const haveSameNames = (a, b) =>
  a.length === b.length && a.every(({ siteId, name }, at) => name === b[at].name && siteId === b[at].siteId);

/** New readings of the same gauges keep the index. */
function indexOf(gauges) {
  if (!indexes.has(gauges)) {
    const isRefresh = lastIndexed && haveSameNames(gauges, lastIndexed);
    indexes.set(gauges, isRefresh ? indexes.get(lastIndexed) : createNameIndex(gauges));
    lastIndexed = gauges;
  }
  return indexes.get(gauges);
}

/** Does one short step of indexing ahead of the first keystroke, and says whether search is now ready. */
export const prepareSearch = (gauges) => indexOf(gauges).addSlice();

/** What settles equal scores, the lower the better: the distance, or with no position the river's size. */
const tieBreak = (gauge, near) => (near ? distanceMeters(near, gauge) : -(gauge.drainageSqMi ?? 0));

const byRank = (a, b) => b.score - a.score || a.tie - b.tie;

/** The namesakes of the `limit` best river names, found without sorting every match. */
function bestNames(gauges, { positions, scores }, near, limit) {
  const { namesakesAt } = indexOf(gauges);
  const best = [];
  for (let index = 0; index < positions.length; index++) {
    const at = positions[index];
    const toBeat = best[limit - 1];
    if (toBeat !== undefined && scores[at] < toBeat.score) continue;
    const isTied = toBeat !== undefined && scores[at] === toBeat.score;
    // The gap in latitude is a cheap lower bound on the distance.
    if (isTied && near && Math.abs(gauges[at].lat - near.lat) * METERS_PER_DEGREE >= toBeat.tie) continue;
    const tie = tieBreak(gauges[at], near);
    if (isTied && tie >= toBeat.tie) continue;

    const match = { namesakes: namesakesAt[at], score: scores[at], tie };
    let rank = best.findIndex(({ namesakes }) => namesakes === match.namesakes);
    if (rank >= 0 && byRank(best[rank], match) <= 0) continue;
    if (rank < 0) rank = Math.min(best.length, limit - 1);
    for (; rank > 0 && byRank(match, best[rank - 1]) < 0; rank--) best[rank] = best[rank - 1];
    best[rank] = match;
  }
  return best.map(({ namesakes }) => namesakes);
}

/** A result for each of the namesakes' rivers that has a match. */
function resultsFor(namesakes, gauges, scoreAt, near) {
  const scores = new Map(namesakes.map((at) => [gauges[at], scoreAt[at]]));
  return splitIntoRivers(gauges, namesakes).flatMap((river) => {
    const matches = river
      .filter((gauge) => scores.get(gauge) > 0)
      .map((gauge) => ({ gauge, score: scores.get(gauge), tie: tieBreak(gauge, near) }));
    const best = [...matches].sort(byRank).slice(0, SHOWN_OF_EACH);
    if (best.length === 0) return [];
    return { ...best[0], river, best, matches: matches.sort((a, b) => b.score - a.score) };
  });
}

const floodRank = ({ gauge }) => floodOf(gauge, gauge.fetchedAt)?.rank ?? 0;

/** A river with rivals shows only its best gauges and its worst flood at first, so that the next is in view too. */
function present({ river, matches, best, score }, rank, all) {
  const isWhole = matches.length <= SHOWN_OF_EACH + 1 || (rank === 0 && all[1]?.score !== score);
  const worst = matches.reduce((a, b) => (floodRank(b) > floodRank(a) ? b : a), best[0]);
  const gaugesOf = (some) => some.map(({ gauge }) => gauge);
  return {
    river,
    matches: gaugesOf(matches),
    shown: gaugesOf(matches.filter((match) => isWhole || best.includes(match) || match === worst)),
  };
}

/**
 * The best `limit` rivers for a site number, or for the starts of words of a name or state in any order and
 * either spelling, as `{results, guess, unlisted}`.
 *
 * A result is `{river, matches, shown}`: all the river's gauges from source to mouth, those that match (in the same
 * order where they match equally well), and those to show at first. `guess` is null when the first is a match as
 * typed, else `{ignored}`, the words that it lacks. `unlisted` counts the matching gauges on further rivers.
 */
export function searchRivers(gauges, text, { near = null, limit = 15 } = {}) {
  const query = parseQuery(text);
  if (query.terms.length === 0) return NOTHING;
  while (!prepareSearch(gauges));
  const found = findMatches(gauges, indexOf(gauges), query);
  const { positions, scores, guessFor } = found;
  if (positions.length === 0) return NOTHING;

  const scoreAt = new Int32Array(gauges.length);
  for (let index = 0; index < positions.length; index++) scoreAt[positions[index]] = scores[positions[index]];
  const results = bestNames(gauges, found, near, limit)
    .flatMap((namesakes) => resultsFor(namesakes, gauges, scoreAt, near))
    .sort(byRank)
    .slice(0, limit)
    .map(present);
  return {
    results,
    guess: guessFor(gauges.indexOf(results[0].matches[0])),
    unlisted: results.reduce((left, { matches }) => left - matches.length, positions.length),
  };
}
