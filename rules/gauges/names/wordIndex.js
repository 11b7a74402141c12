// Names are indexed as published, with each abbreviation filed under all its meanings. That costs a small
// fraction of working out every display name.
import { STATE_BY_CODE } from '../../states.js';
import { possibleMeanings } from './abbreviations.js';
import { FORKS, LOCATORS, LOCK_AND_DAM, SIDES, wordSet } from './words.js';

// Names disagree about the space after these: McHenry and MC HENRY, DuPage and DU PAGE.
const PREFIXES = wordSet('MC D O DE DU LA LE');

/** Words and numbers in capitals without accents, and the marks that end a river or a line. */
export const plainTokens = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f`‘’ʻ]/g, '')
    .toUpperCase()
    .replaceAll('U.S', 'US')
    .replace(LOCK_AND_DAM, 'LOCK AND DAM ')
    .match(/[A-Z][A-Z']*|\d[A-Z\d]*|[,@\n]/g) ?? [];

/** D'ARBONNE is also DARBONNE and ARBONNE, and NF is also NORTH and FORK. */
function spellingsOf(token) {
  const spellings = token.includes("'")
    ? [token.replaceAll("'", ''), token.replace(/^.'(?=.)/, '')]
    : [token];
  possibleMeanings(token).forEach((meaning) => spellings.push(...meaning.split(' ')));
  return spellings;
}

/** Two words as the one that people also type, or null: MCHENRY, and NF for NORTH FORK. */
function asOneWord(first, second) {
  if (PREFIXES.has(first)) return first + second;
  return FORKS.has(second) ? first[0] + second[0] : null;
}

function append(lists, key, value) {
  if (lists.has(key)) lists.get(key).push(value);
  else lists.set(key, [value]);
}

/**
 * Where each word occurs, as positions in `gauges`. `byInitial` maps a first letter to
 * `[{spelling, entry: {inRivers, inPlaces}}]`, and `byState` maps a state's code to positions.
 */
export function buildWordIndex(gauges) {
  const entries = new Map();
  const byInitial = new Map();
  const byState = new Map();

  function addEntry(token) {
    const spellings = spellingsOf(token);
    const endsRiver = token === ',' || token === '@' || LOCATORS.has(spellings.at(-1));
    const mayJoin = PREFIXES.has(token) || SIDES.has(spellings.at(-1));
    const entry = { inRivers: [], inPlaces: [], endsRiver, mayJoin };
    entries.set(token, entry);
    spellings.forEach((spelling) => append(byInitial, spelling[0], { spelling, entry }));
    return entry;
  }

  function addWords(tokens, start, end, position) {
    let inRiver = true;
    for (let at = start; at < end; at++) {
      const entry = entries.get(tokens[at]) ?? addEntry(tokens[at]);
      if (entry.endsRiver && at > start) inRiver = false;
      (inRiver ? entry.inRivers : entry.inPlaces).push(position);
      const joined = entry.mayJoin && asOneWord(tokens[at], tokens[at + 1]);
      if (!joined) continue;
      const pair = entries.get(joined) ?? addEntry(joined);
      (inRiver ? pair.inRivers : pair.inPlaces).push(position);
    }
  }

  // One pass over all the names, a line each, is much faster than a pass for every name.
  const tokens = plainTokens(gauges.map(({ name }) => `${name.replaceAll('\n', ' ')}\n`).join(''));
  let start = 0;
  gauges.forEach(({ stateCd }, position) => {
    const end = tokens.indexOf('\n', start);
    // A closing MT is Montana, never Mount. On a border it can differ from the gauge's own state.
    const closing = tokens[end - 1];
    const namesState = STATE_BY_CODE.has(closing);
    append(byState, stateCd, position);
    if (namesState && closing !== stateCd) append(byState, closing, position);
    addWords(tokens, start, namesState ? end - 1 : end, position);
    start = end + 1;
  });
  return { byInitial, byState };
}
