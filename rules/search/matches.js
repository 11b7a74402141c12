// Which gauges a query matches, and how well. Sets of terms are bits, with the first term as the lowest.

// What a typed word is worth to a gauge. It counts once, by its best match.
const GUESSED = 1;
const BEGUN = 2;
const WHOLE = 3;
const IN_RIVER = 100;
const STATE_AFTER_NAME = IN_RIVER + WHOLE + 1;

// What outranks any sum of those, in rising order.
const WHOLE_NAME = 2e3;
const COMMON_WORD = 1e5;
const DISTINCTIVE_WORD = 4e5;
const BEGUN_SITE = 1e8;
const WHOLE_SITE = 2e8;

const SHORTEST_BEGUN_RUN = 4;

const bitsOf = (terms, test) => terms.reduce((bits, term, at) => (test(term) ? bits | (1 << at) : bits), 0);

const valuesOf = (entries) => entries.flatMap((entry) => entry.values);

/** For each gauge: its `scores`, the terms that it `matched`, and those of them that it has `asTyped`. */
function createTally(terms, count) {
  const scores = new Int32Array(count);
  const matched = new Uint16Array(count);
  const asTyped = new Uint16Array(count);
  const nameRanks = new Uint8Array(count);
  const termScores = terms.map(() => new Uint8Array(count));

  function addPositions(term, positions, score, isAsTyped) {
    const best = termScores[term];
    const bit = 1 << term;
    for (let index = 0; index < positions.length; index++) {
      const at = positions[index];
      if (score <= best[at]) continue;
      scores[at] += score - best[at];
      best[at] = score;
      matched[at] |= bit;
      if (isAsTyped) asTyped[at] |= bit;
    }
  }

  function addWords({ from, to }, words, score, isAsTyped = false) {
    for (let term = from; term < to; term++) {
      const riverScore = terms[term].optional ? score : score + IN_RIVER;
      for (const { inRivers, inPlaces } of words) {
        if (inRivers.length > 0) addPositions(term, inRivers, riverScore, isAsTyped);
        if (inPlaces.length > 0) addPositions(term, inPlaces, score, isAsTyped);
      }
    }
  }

  function addNames(run, entries, score) {
    const words = valuesOf(entries).map((inRivers) => ({ inRivers, inPlaces: [] }));
    addWords(run, words, score);
  }

  /** The longer the run that is a river's whole name, the better; a slip costs less than a word. */
  function addWholeNames(run, entries, score) {
    addNames(run, entries, score);
    const rank = 2 * (run.to - run.from) - (score === WHOLE ? 0 : 1);
    for (const at of valuesOf(entries).flat()) {
      if (rank <= nameRanks[at]) continue;
      scores[at] += (rank - nameRanks[at]) * WHOLE_NAME;
      nameRanks[at] = rank;
    }
  }

  return { scores, matched, asTyped, nameRanks, addPositions, addWords, addNames, addWholeNames };
}

function matchAsTyped({ words, byState }, terms, tally) {
  terms.forEach(({ word, wholeWords, states, followsName }, at) => {
    const run = { from: at, to: at + 1 };
    tally.addWords(run, valuesOf(wholeWords.flatMap(words.whole)), WHOLE, true);
    tally.addWords(run, valuesOf(words.begun(word)), BEGUN, true);
    for (const { code, isWhole } of states) {
      const wholeScore = followsName ? STATE_AFTER_NAME : WHOLE;
      tally.addPositions(at, byState.get(code) ?? [], isWhole ? wholeScore : BEGUN, true);
    }
  });
}

/** A river's name, however it is spaced. */
function matchRiverNames({ riverNames }, runs, tally) {
  for (const run of runs) {
    tally.addWholeNames(run, run.spellings.flatMap(riverNames.whole), WHOLE);
    const [typed] = run.spellings;
    if (typed.length >= SHORTEST_BEGUN_RUN) tally.addNames(run, riverNames.begun(typed), GUESSED);
  }
}

/** The gauges that have two words which `typed` runs together. */
function findRunTogether(words, typed) {
  const positionsOf = (entries) => valuesOf(entries).flatMap((word) => word.inRivers.concat(word.inPlaces));
  for (let cut = 2; cut <= typed.length - 2; cut++) {
    const halves = [typed.slice(0, cut), typed.slice(cut)].map(words.whole);
    if (halves.some((entries) => entries.length === 0)) continue;
    const [fewer, more] = halves.map(positionsOf).sort((a, b) => a.length - b.length);
    const lookup = new Set(fewer);
    const both = more.filter((at) => lookup.has(at));
    if (both.length > 0) return both;
  }
  return [];
}

/** The first of the ways that finds anything, from the likeliest. */
function matchSlippedWord({ words, riverNames }, run, tally) {
  const [typed] = run.spellings;
  const ways = words.begun(typed).length > 0 ? ['oneSlip'] : ['oneSlip', 'slippedStart', 'twoSlips'];
  for (const way of ways) {
    const entries = words[way](typed);
    tally.addWords(run, valuesOf(entries), GUESSED);
    const names = entries.flatMap(({ spelling }) => riverNames.whole(spelling));
    tally.addWholeNames(run, names, GUESSED);
    if (entries.length > 0) return;
  }
}

function matchGuesses(index, runs, tally) {
  for (const run of runs) {
    const [typed] = run.spellings;
    tally.addWholeNames(run, run.spellings.flatMap(index.riverNames.oneSlip), GUESSED);
    if (run.to - run.from > 1) {
      tally.addWords(run, valuesOf(index.words.whole(typed)), GUESSED);
    } else {
      matchSlippedWord(index, run, tally);
      tally.addPositions(run.from, findRunTogether(index.words, typed), GUESSED);
    }
  }
}

/** A gauge whose number matches needs no word of its name to. */
function matchSites(gauges, { begun, whole }, { scores, matched, asTyped }) {
  for (let at = 0; at < gauges.length; at++) {
    if (!begun.test(gauges[at].siteId)) continue;
    scores[at] = whole?.test(gauges[at].siteId) ? WHOLE_SITE : BEGUN_SITE;
    matched[at] = asTyped[at] = ~0;
  }
}

function positionsWithAll(matched, bits) {
  const positions = [];
  for (let at = 0; at < matched.length; at++) if ((matched[at] & bits) === bits) positions.push(at);
  return positions;
}

/** With no gauge that has every word: those that have the best one's, and any river named in full. */
function keepBestPartial(terms, required, { scores, matched, asTyped, nameRanks }) {
  const distinctive = bitsOf(terms, (term) => term.distinctive);
  const candidates = [];
  let best = -1;
  for (let at = 0; at < matched.length; at++) {
    if ((matched[at] & distinctive) === 0) continue;
    for (let bits = matched[at] & required; bits !== 0; bits &= bits - 1)
      scores[at] += bits & -bits & distinctive ? DISTINCTIVE_WORD : COMMON_WORD;
    if (best < 0 || scores[at] > scores[best]) best = at;
    candidates.push(at);
  }
  const kept = matched[best] & required;
  const isNamed = (at) => nameRanks[at] > 0 && (asTyped[at] & distinctive) !== 0;
  return candidates.filter((at) => (matched[at] & kept) === kept || isNamed(at));
}

/**
 * `{positions, scores, guessFor}`. Slips are tried only when nothing matches without them, and words are left
 * out only when nothing has them all. `guessFor(position)` is null for a match as typed, else `{ignored: [word]}`.
 */
export function findMatches(gauges, index, { terms, runs, site }) {
  const tally = createTally(terms, gauges.length);
  const required = bitsOf(terms, (term) => !term.optional);
  matchAsTyped(index, terms, tally);
  matchRiverNames(index, runs, tally);
  if (site) matchSites(gauges, site, tally);
  let positions = positionsWithAll(tally.matched, required);
  if (positions.length === 0) {
    // A wrong digit makes another site or highway, not a slip.
    const wordRuns = runs.filter(({ spellings }) => !/^\d+$/.test(spellings[0]));
    matchGuesses(index, wordRuns, tally);
    positions = positionsWithAll(tally.matched, required);
  }
  if (positions.length === 0) positions = keepBestPartial(terms, required, tally);

  function guessFor(at) {
    if ((tally.asTyped[at] & required) === required) return null;
    const missing = required & ~tally.matched[at];
    return {
      ignored: terms.filter((_, term) => missing & (1 << term)).map(({ word }) => word.toLowerCase()),
    };
  }

  return { positions, scores: tally.scores, guessFor };
}
