import { STATES } from '../../states.js';
import { possibleMeanings } from './abbreviations.js';
import { plainTokens } from './wordIndex.js';
import { wordSet } from './words.js';

// Longer than any gauge's name.
const MAX_QUERY_LENGTH = 200;

// NOAA's have five characters.
const SHORTEST_SITE_NUMBER = 5;

// People say "at" where the name says "near", so these help a match but never prevent one.
const LINKS = wordSet('AT NEAR NR IN ON OF AND THE');

const STATE_WORDS = STATES.map(({ code, name }) => ({ code, words: name.toUpperCase().split(' ') }));

/** The states that `word` may mean. "North" means North Dakota only beside the start of "Dakota". */
function statesFor(word, typed) {
  const beginsName = (words) =>
    words.some((each) => each.startsWith(word)) && typed.some((each) => words.at(-1).startsWith(each));
  return STATE_WORDS.filter(({ code, words }) => code.startsWith(word) || beginsName(words)).map(
    ({ code, words }) => ({ code, isWhole: code === word || words.includes(word) }),
  );
}

function parseTerm(word, _, typed) {
  return {
    word,
    // One letter is the start of a word, even where a name has it alone.
    wholeWords: /^[A-Z]$/.test(word) ? [] : [word, ...possibleMeanings(word)],
    states: statesFor(word, typed),
    optional: LINKS.has(word) && !typed.every((each) => LINKS.has(each)),
  };
}

function parseSite(query, words) {
  if (!/\d|[A-Z]-/i.test(query)) return null;
  // A full number counts wherever it stands, as in a pasted page title.
  const typed = words.find((word) => /^\d{7,}$/.test(word)) ?? words.join('').replace(/^USGS(?=\d)/, '');
  const pattern = `^(?:\\w+-|0)?${[...typed].join('-?')}`;
  const whole = typed.length >= SHORTEST_SITE_NUMBER ? new RegExp(`${pattern}$`, 'i') : null;
  return { whole, begun: new RegExp(pattern, 'i') };
}

/** What was typed as `{terms, site}`: a term for each word, and patterns for a site number or null. */
export function parseQuery(text) {
  const query = text.trim().slice(0, MAX_QUERY_LENGTH);
  const words = plainTokens(query.replaceAll("'", '')).filter((token) => /\w/.test(token));
  return { terms: [...new Set(words)].map(parseTerm), site: parseSite(query, words) };
}
