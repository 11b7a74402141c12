import { METERS_PER_DEGREE, distanceMeters } from '../geo.js';
import { parseQuery } from './names/query.js';
import { buildWordIndex } from './names/wordIndex.js';

// What a match is worth. A name scores the sum of its best match for each typed word.
const WHOLE_SITE = 2e6;
const BEGUN_SITE = 1e6;
const IN_RIVER = 1000;
const WHOLE_WORD = 2;
const BEGUN_WORD = 1;

const indexes = new WeakMap();
let lastIndexed = null;

const haveSameNames = (a, b) =>
  a.length === b.length &&
  a.every(({ name, stateCd }, at) => name === b[at].name && stateCd === b[at].stateCd);

/** Indexes the names ahead of the first keystroke. New readings of the same gauges keep the index. */
export function prepareSearch(gauges) {
  if (indexes.has(gauges)) return;
  const isRefresh = lastIndexed && haveSameNames(gauges, lastIndexed);
  indexes.set(gauges, isRefresh ? indexes.get(lastIndexed) : buildWordIndex(gauges));
  lastIndexed = gauges;
}

/** Calls `found(positions, score)` for every way in which a term matches. */
function findTerm({ byInitial, byState }, { word, wholeWords, states, optional }, found) {
  for (const initial of new Set([word, ...wholeWords].map((each) => each[0]))) {
    byInitial.get(initial)?.forEach(({ spelling, entry }) => {
      const isWhole = wholeWords.includes(spelling);
      if (!isWhole && !spelling.startsWith(word)) return;
      const score = isWhole ? WHOLE_WORD : BEGUN_WORD;
      found(entry.inRivers, optional ? score : score + IN_RIVER);
      found(entry.inPlaces, score);
    });
  }
  for (const { code, isWhole } of states) found(byState.get(code) ?? [], isWhole ? WHOLE_WORD : BEGUN_WORD);
}

/** Each gauge's score, and how many of the required terms its name lacks. */
function scoreNames(gauges, terms) {
  const scores = new Int32Array(gauges.length);
  const missing = new Uint8Array(gauges.length).fill(terms.filter((term) => !term.optional).length);
  for (const term of terms) {
    const termScores = new Int32Array(gauges.length);
    findTerm(indexes.get(gauges), term, (positions, score) => {
      for (let index = 0; index < positions.length; index++) {
        const at = positions[index];
        const earlier = termScores[at];
        if (score <= earlier) continue;
        if (earlier === 0 && !term.optional) missing[at]--;
        scores[at] += score - earlier;
        termScores[at] = score;
      }
    });
  }
  return { scores, missing };
}

/** A gauge whose number matches needs no word of its name to. */
function scoreSites(gauges, { begun, whole }, { scores, missing }) {
  for (let at = 0; at < gauges.length; at++) {
    if (!begun.test(gauges[at].siteId)) continue;
    scores[at] = whole?.test(gauges[at].siteId) ? WHOLE_SITE : BEGUN_SITE;
    missing[at] = 0;
  }
}

const outranks = (score, meters, other) =>
  score > other.score || (score === other.score && meters < other.meters);

/**
 * The best `limit` gauges for a site number, or for the starts of words of a name or state in any order and
 * either spelling. A match on the river beats one on the place, and equal matches come nearest first.
 */
export function searchGauges(gauges, query, { near = null, limit = 30 } = {}) {
  const { terms, site } = parseQuery(query);
  if (terms.length === 0) return [];
  prepareSearch(gauges);
  const { scores, missing } = scoreNames(gauges, terms);
  if (site) scoreSites(gauges, site, { scores, missing });
  const best = [];
  for (let at = missing.indexOf(0); at !== -1; at = missing.indexOf(0, at + 1)) {
    const score = scores[at];
    const toBeat = best[limit - 1];
    if (toBeat !== undefined && score < toBeat.score) continue;
    const gauge = gauges[at];
    // The gap in latitude is a cheap lower bound on the distance.
    const leastMeters = near ? Math.abs(gauge.lat - near.lat) * METERS_PER_DEGREE : 0;
    if (toBeat !== undefined && !outranks(score, leastMeters, toBeat)) continue;
    const meters = near ? distanceMeters(near, gauge) : 0;
    let rank = best.length;
    while (rank > 0 && outranks(score, meters, best[rank - 1])) rank--;
    if (rank === limit) continue;
    best.splice(rank, 0, { gauge, score, meters });
    if (best.length > limit) best.pop();
  }
  return best.map(({ gauge }) => gauge);
}
