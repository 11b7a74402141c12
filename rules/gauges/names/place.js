import { DIRECTIONS, LOCATORS, isNumber, wordSet } from './words.js';

const LENGTHS = wordSet('MI MILES FT FEET');
const WAYS = new Set([...DIRECTIONS, 'ABOVE', 'BELOW', 'UPSTREAM', 'DOWNSTREAM']);

/** Whether the word at `index` is the unit or the direction in a phrase such as "2 miles north of". */
export function isBearing(words, index) {
  const [before, key, after] = [words[index - 1]?.key, words[index]?.key, words[index + 1]?.key];
  if (DIRECTIONS.has(key)) return after === 'OF';
  // "26 Mile Road" is a name.
  return (LENGTHS.has(key) || (key === 'MILE' && WAYS.has(after))) && isNumber(before);
}

function beginsPlace(words, index) {
  const { key } = words[index];
  return (
    LOCATORS.has(key) || key === 'IN' || key === 'ON' || isBearing(words, isNumber(key) ? index + 1 : index)
  );
}

/** The index of the place's first word: a locator outside brackets, else the word after a comma. */
export function placeStart(words) {
  let inBrackets = false;
  for (let index = 1; index < words.length; index++) {
    const { gap } = words[index - 1];
    inBrackets = gap.includes('(') || (inBrackets && !gap.includes(')'));
    if (!inBrackets && beginsPlace(words, index)) return index;
  }
  const comma = words.findIndex((word) => word.gap === ', ');
  return comma < 0 ? words.length : comma + 1;
}
