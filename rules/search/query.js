import { possibleMeanings } from '../gauges/names/abbreviations.js';
import { keyWord, plainTokens } from '../gauges/names/riverKey.js';
import { SIDES, WATERS, wordSet } from '../gauges/names/words.js';
import { STATES } from '../states.js';

// Both are more than any gauge's name has.
const MAX_QUERY_LENGTH = 200;
const MAX_WORDS = 16;

const LONGEST_RIVER_NAME = 6;

// NOAA's have five characters.
const SHORTEST_SITE_NUMBER = 5;

// People say "at" where the name says "near", so these help a match but never prevent one.
const LINKS = wordSet('AT NEAR NR IN ON OF AND THE');

/** Words that do not tell one river from another, so that no guess rests on them alone. */
const COMMON = new Set([
  ...WATERS,
  ...SIDES,
  ...LINKS,
  ...wordSet(`UPPER LOWER ABOVE BELOW FLOW FLOWS LEVEL LEVELS HEIGHT STAGE GAUGE GAUGES GAGE GAGES CFS USGS WATER
    FISHING REPORT REPORTS CONDITIONS FORECAST FLOOD FLOODING TODAY`),
]);

const STATE_WORDS = STATES.map(({ code, name }) => ({ code, words: name.toUpperCase().split(' ') }));

/** The states that `word` may mean. "North" means North Dakota only beside the start of "Dakota". */
function statesFor(word, typed) {
  const beginsName = (words) =>
    words.some((each) => each.startsWith(word)) && typed.some((each) => words.at(-1).startsWith(each));
  return STATE_WORDS.filter(({ code, words }) => code.startsWith(word) || beginsName(words)).map(
    ({ code, words }) => ({ code, isWhole: code === word || words.includes(word) }),
  );
}

const isDistinctive = (word) => word.length > 2 && !COMMON.has(keyWord(word));

function parseTerm(word, at, typed) {
  return {
    word,
    // One letter is the start of a word, even where a name has it alone.
    wholeWords: /^[A-Z]$/.test(word) ? [] : [word, ...possibleMeanings(word)],
    states: statesFor(word, typed),
    optional: LINKS.has(word) && !typed.every((each) => LINKS.has(each)),
    distinctive: isDistinctive(word),
    // Where people put the state: "arkansas river arkansas".
    followsName: at === typed.length - 1 && typed.slice(0, at).some(isDistinctive),
  };
}

/** Every run of neighboring words as `{from, to, spellings}`, with its spaces taken out. */
function runsOf(words) {
  const runs = [];
  for (let from = 0; from < words.length; from++) {
    for (let to = from + 1; to <= Math.min(words.length, from + LONGEST_RIVER_NAME); to++) {
      const run = words.slice(from, to);
      const typed = run.join('');
      if (typed.length > 1)
        runs.push({ from, to, spellings: [...new Set([typed, run.map(keyWord).join('')])] });
    }
  }
  return runs;
}

function parseSite(query, words) {
  if (!/\d|[A-Z]-/i.test(query)) return null;
  // A full number counts wherever it stands, as in a pasted page title.
  const typed = words.find((word) => /^\d{7,}$/.test(word)) ?? words.join('').replace(/^USGS(?=\d)/, '');
  const pattern = `^(?:\\w+-|0)?${[...typed].join('-?')}`;
  const whole = typed.length >= SHORTEST_SITE_NUMBER ? new RegExp(`${pattern}$`, 'i') : null;
  return { whole, begun: new RegExp(pattern, 'i') };
}

/** What was typed as `{terms, runs, site}`: a term for each word, and patterns for a site number or null. */
export function parseQuery(text) {
  const query = text.trim().slice(0, MAX_QUERY_LENGTH);
  const all = plainTokens(query.replaceAll("'", '')).filter((token) => /\w/.test(token));
  const words = all.slice(0, MAX_WORDS);
  return { terms: words.map(parseTerm), runs: runsOf(words), site: parseSite(query, all) };
}
