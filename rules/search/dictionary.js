// Spellings, each with a list of values, found whole, by their start, or despite a slip.
import { distance } from 'fastest-levenshtein';

const ONE_SLIP_FROM_LETTERS = 4;
const TWO_SLIPS_FROM_LETTERS = 8;
const SLIPPED_START_FROM_LETTERS = 5;
const NONE = [];

export function append(lists, key, value) {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/** A bit for each letter in the word. Comparing these rules out nearly every word before `distance` must. */
function letterBits(word) {
  let bits = 0;
  for (let at = 0; at < word.length; at++) bits |= 1 << (word.charCodeAt(at) % 26);
  return bits;
}

function hasAtMostBits(bits, count) {
  for (let cleared = 0; cleared < count; cleared++) bits &= bits - 1;
  return bits === 0;
}

const sorted = (word) => [...word].sort().join('');

/** Edit distance, in which two swapped letters are one slip. */
function slipsBetween(typed, spelling) {
  const edits = distance(typed, spelling);
  return edits === 2 && sorted(typed) === sorted(spelling) ? 1 : edits;
}

/** Every lookup gives entries, `{spelling, values}`. */
export function createDictionary() {
  const entries = new Map();
  const byInitial = new Map();
  const byLength = new Map();

  function add(spelling, value) {
    if (entries.has(spelling)) return void entries.get(spelling).values.push(value);
    const entry = { spelling, bits: letterBits(spelling), values: [value] };
    entries.set(spelling, entry);
    append(byInitial, spelling[0], entry);
    append(byLength, spelling.length, entry);
  }

  function within(slips, word) {
    const bits = letterBits(word);
    const found = [];
    for (let length = word.length - slips; length <= word.length + slips; length++) {
      const candidates = byLength.get(length) ?? NONE;
      for (let at = 0; at < candidates.length; at++) {
        const entry = candidates[at];
        if (!hasAtMostBits(bits & ~entry.bits, slips) || !hasAtMostBits(entry.bits & ~bits, slips)) continue;
        if (slipsBetween(word, entry.spelling) <= slips) found.push(entry);
      }
    }
    return found;
  }

  const sameInitial = (word) => byInitial.get(word[0]) ?? NONE;

  function slippedStart(word) {
    const bits = letterBits(word);
    const beginsLike = (spelling) =>
      [-1, 0, 1].some((extra) => slipsBetween(word, spelling.slice(0, word.length + extra)) <= 1);
    return sameInitial(word).filter(
      (entry) => hasAtMostBits(bits & ~entry.bits, 1) && beginsLike(entry.spelling),
    );
  }

  return {
    add,
    whole: (word) => (entries.has(word) ? [entries.get(word)] : NONE),
    begun: (word) => sameInitial(word).filter(({ spelling }) => spelling.startsWith(word)),
    oneSlip: (word) => (word.length < ONE_SLIP_FROM_LETTERS ? NONE : within(1, word)),
    twoSlips: (word) => (word.length < TWO_SLIPS_FROM_LETTERS ? NONE : within(2, word)),
    slippedStart: (word) => (word.length < SLIPPED_START_FROM_LETTERS ? NONE : slippedStart(word)),
  };
}
