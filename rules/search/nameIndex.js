// Names are indexed as published, with each abbreviation filed under all its meanings.
import { possibleMeanings } from '../gauges/names/abbreviations.js';
import { keyWord, plainTokens, riverLength } from '../gauges/names/riverKey.js';
import { FORKS, SIDES, WATERS, wordSet } from '../gauges/names/words.js';
import { STATE_BY_CODE } from '../states.js';
import { append, createDictionary } from './dictionary.js';

// Few enough for a phone to index between two frames.
const SLICE = 300;

// Names disagree about the space after these: McHenry and MC HENRY, DuPage and DU PAGE.
const PREFIXES = wordSet('MC D O DE DU LA LE');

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

/**
 * Where things occur, as positions in `gauges`. The values of `words` are `{inRivers, inPlaces}`, and those of
 * `riverNames` are namesakes: all the gauges whose rivers have one name. `namesakesAt` has each gauge's.
 * It starts empty, and `addSlice` indexes some more and says whether that was the last.
 */
export function createNameIndex(gauges) {
  const words = createDictionary();
  const riverNames = createDictionary();
  const byState = new Map();
  const namesakesAt = [];
  const byToken = new Map();
  const byRiverKey = new Map();

  function addToken(token) {
    const spellings = spellingsOf(token);
    const mayJoin = PREFIXES.has(token) || SIDES.has(spellings.at(-1));
    const word = { inRivers: [], inPlaces: [], mayJoin, key: spellings.length > 1 ? keyWord(token) : token };
    byToken.set(token, word);
    spellings.forEach((spelling) => words.add(spelling, word));
    return word;
  }

  const wordOf = (token) => byToken.get(token) ?? addToken(token);

  function addRiverName(key, lastWord) {
    const namesakes = [];
    byRiverKey.set(key, namesakes);
    riverNames.add(key, namesakes);
    // People leave out "River".
    if (WATERS.has(lastWord) && key !== lastWord) riverNames.add(key.slice(0, -lastWord.length), namesakes);
    return namesakes;
  }

  function addName(tokens, position) {
    const own = tokens.map(wordOf);
    const keys = own.map((word) => word.key);
    keys.length = riverLength(keys);
    for (let at = 0; at < tokens.length; at++) {
      const part = at < keys.length ? 'inRivers' : 'inPlaces';
      own[at][part].push(position);
      const joined = own[at].mayJoin && at + 1 < tokens.length && asOneWord(tokens[at], tokens[at + 1]);
      if (joined) wordOf(joined)[part].push(position);
    }
    const key = keys.join('');
    namesakesAt[position] = byRiverKey.get(key) ?? addRiverName(key, keys.at(-1));
    namesakesAt[position].push(position);
  }

  function addSlice() {
    const first = namesakesAt.length;
    const slice = gauges.slice(first, first + SLICE);
    // One pass over many names, a line each, is much faster than a pass for every name.
    const tokens = plainTokens(slice.map(({ name }) => `${name.replaceAll('\n', ' ')}\n`).join(''));
    let start = 0;
    slice.forEach(({ stateCd }, offset) => {
      const end = tokens.indexOf('\n', start);
      // A closing MT is Montana, never Mount. On a border it can differ from the gauge's own state.
      const closing = tokens[end - 1];
      const namesState = STATE_BY_CODE.has(closing);
      append(byState, stateCd, first + offset);
      if (namesState && closing !== stateCd) append(byState, closing, first + offset);
      addName(tokens.slice(start, namesState ? end - 1 : end), first + offset);
      start = end + 1;
    });
    return namesakesAt.length === gauges.length;
  }

  return { words, riverNames, byState, namesakesAt, addSlice };
}
