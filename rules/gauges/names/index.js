// Agencies publish names such as "PIGEON R BL POWER PLANT NR WATERVILLE, NC".
import { spellOut } from './abbreviations.js';
import { caseWord } from './casing.js';
import { placeStart } from './place.js';
import { splitState } from './state.js';
import { splitWords, tidy } from './words.js';

const join = (parts) => parts.join('').replace(/[ ,-]+$/, '');

/** `{river: 'Pigeon River', place: 'below Power Plant near Waterville, NC'}`. The place can be ''. */
export function displayName(rawName) {
  const { rest, state } = splitState(tidy(rawName));
  const words = spellOut(splitWords(rest));
  const shown = words.map((word, index) => caseWord(words, index) + (word.dotted ? '.' : '') + word.gap);
  const start = placeStart(words);
  return {
    river: join(shown.slice(0, start)),
    place: [join(shown.slice(start)), state].filter(Boolean).join(', '),
  };
}

/** "Pigeon River below Power Plant near Waterville, NC" */
export function fullName(rawName) {
  const { river, place } = displayName(rawName);
  if (!place) return river;
  return /^[A-Z]/.test(place) ? `${river}, ${place}` : `${river} ${place}`;
}

const riverNames = new Map();

/** "Pigeon River". Kept once worked out, since a map asks for it at every redraw. */
export function riverName(rawName) {
  if (!riverNames.has(rawName)) riverNames.set(rawName, displayName(rawName).river);
  return riverNames.get(rawName);
}

/** "Near Waterville", for a list in which the river and its state are already named. */
export function placeTitle(rawName) {
  const { river, place } = displayName(splitState(tidy(rawName)).rest);
  return place ? place[0].toUpperCase() + place.slice(1) : river;
}

/** "Waterville" or "Below Power Plant": the first landmark in the place. */
export const landmarkOf = (rawName) =>
  placeTitle(rawName)
    .replace(/^(At|Near) /, '')
    .split(/,| (?:at|near) /)[0];
