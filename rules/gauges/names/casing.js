import { isBearing } from './place.js';
import { isStateCode } from './state.js';
import { DIRECTIONS, LOCATORS, wordSet } from './words.js';

const CUSTOMARY = new Map(Object.entries({ SAINT: 'St.', NUMBER: 'No.' }));
const LINKS = new Set([...LOCATORS, ...wordSet('OF TO FROM AND IN ON BY FOR WITH OFF')]);

// Lower case inside a name (Rio de la Plata, Fond du Lac), but not at its start (Little La Crosse).
const PARTICLES = wordSet('DE DEL DES DU LA LAS LOS AUX QUI');
const BEFORE_A_NAME = new Set([
  ...LINKS,
  ...DIRECTIONS,
  ...wordSet('FORK BRANCH LITTLE BIG UPPER LOWER OLD LAKE'),
]);

// A word with no vowel is taken for initials. These are the exceptions, both ways.
const INITIALS = wordSet(`US USA USAF USGS USACE COE TVA NOAA NOS GLRI SCE WMA AFB GIWW AIW IWW ICWW IH
  USCG YNP SE NNE ENE ESE SSE II III`);
const NOT_INITIALS = wordSet('ST DR MT FT PK PL CT BR CH CR TR SP JR LT CTY');

const STATE_CODES_THAT_ARE_WORDS = wordSet('AL CO CT DE HI IN LA ME MI MT OR');

const upper = (text) => text.toUpperCase();

/** "Mill", "McKenzie", "O'Fallon", "Moore's" */
const capitalize = (key) =>
  key
    .toLowerCase()
    .replace(/^(mc|[odl]')(.)(?=.)/, (_, prefix, letter) => prefix + upper(letter))
    .replace(/[^'ʻ"]/, upper);

function casePart(text) {
  if (/^\d+(ST|ND|RD|TH)$/i.test(text)) return text.toLowerCase();
  const hasOwnCase = text !== upper(text) && !/^Mc[A-Z]{2}/.test(text);
  const isInitials = INITIALS.has(text) || (!/[AEIOUY]/.test(text) && !NOT_INITIALS.has(text));
  return hasOwnCase || isInitials || /[\d&]/.test(text) ? text : capitalize(text);
}

/** "(CO)", "LA 21" and "KS-MO", but not "LA GRANGE". */
function namesState({ text, gap, dotted }, next) {
  if (!isStateCode(text)) return false;
  if (!STATE_CODES_THAT_ARE_WORDS.has(text)) return true;
  return !dotted && (gap.trim() !== '' || /^(\d|HIGHWAY|ROUTE)/.test(next?.key));
}

function isLowerCase(words, index) {
  const { text, key, gap } = words[index];
  const previous = words[index - 1];
  if (!previous) return false;
  if (text === 'THE') return LINKS.has(previous.key) && !LOCATORS.has(previous.key);
  if (PARTICLES.has(text)) return previous.gap === ' ' && gap === ' ' && !BEFORE_A_NAME.has(previous.key);
  return LINKS.has(key) || isBearing(words, index);
}

/** The word at `index` as it is shown. */
export function caseWord(words, index) {
  const { text, key } = words[index];
  if (namesState(words[index], words[index + 1])) return key;
  if (isLowerCase(words, index)) return key.toLowerCase();
  return CUSTOMARY.get(key) ?? text.split('-').map(casePart).join('-');
}
