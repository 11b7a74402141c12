// One key for every way of writing a river's name: "BIG HORN R" and "Bighorn River" are both BIGHORNRIVER.
// It ignores context, and so costs a small fraction of working out the display name.
import { hasTwoSpellings, possibleMeanings } from './abbreviations.js';
import { LOCATORS, LOCK_AND_DAM, WATERS, wordSet } from './words.js';

const ENDS_RIVER = new Set([...LOCATORS, ...wordSet(', @ IN ON')]);
const ENDS_RIVER_AFTER_WATER = wordSet('US BEL APPROX');
// "0.3 MI BELOW", "250 FT DS" and "NORTH OF".
const BEARING = /^((\d+ )+(MI|MILES?|FORT|FEET)|(NORTH|SOUTH|EAST|WEST)+ OF)\b/;

/** Where a short form's first meaning is not the one that it has in a river's name. */
const IN_A_RIVER = new Map(Object.entries({ CR: 'CREEK', ST: 'SAINT', US: 'US', BEL: 'BEL' }));

/** Words and numbers in capitals without accents, and the marks that end a river or a line. */
export const plainTokens = (text) =>
  text
    .replace(/[`‘’ʻʼʽ´‛]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toUpperCase()
    .replaceAll('U.S', 'US')
    .replace(LOCK_AND_DAM, 'LOCK AND DAM ')
    .match(/[A-Z][A-Z']*|\d[A-Z\d]*|[,@\n]/g) ?? [];

/** A token as it stands in a key: NF is NORTHFORK. */
export const keyWord = (token) =>
  (IN_A_RIVER.get(token) ?? possibleMeanings(token)[0] ?? token).replace(/[ ']/g, '');

/** How many of a name's key words are its river's. */
export function riverLength(words) {
  for (let at = 1; at < words.length; at++) {
    const word = words[at];
    if (ENDS_RIVER.has(word)) return at;
    if (!WATERS.has(words[at - 1])) continue;
    if (ENDS_RIVER_AFTER_WATER.has(word) || BEARING.test(words.slice(at).join(' '))) return at;
  }
  return words.length;
}

/** The key of a gauge's name, or of a river's own. */
export function riverKey(name) {
  const words = plainTokens(name).map(keyWord);
  return words.slice(0, riverLength(words)).join('');
}

/** A test for names with the same key as `name`, which is quick to turn down all the others. */
export function namesakeTest(name) {
  const tokens = plainTokens(name);
  const key = riverKey(name);
  const word = tokens.slice(0, riverLength(tokens.map(keyWord))).find((token) => !hasTwoSpellings(token));
  // A namesake has the start of that word too, unless an accent hides it.
  const hint = new RegExp(`${[...keyWord(word ?? '').slice(0, 3)].join('\\W*')}|[^ -~]`, 'i');
  // Short forms keep a word's first letter.
  const initials = name.charAt(0).toUpperCase() + name.charAt(0).toLowerCase();
  return (other) => initials.includes(other[0]) && hint.test(other) && riverKey(other) === key;
}
