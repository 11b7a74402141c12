// What two agencies' names for a site say about whether it is the same one.
import { distance as editDistance } from 'fastest-levenshtein';
import { LRUCache } from 'lru-cache';
import { displayName } from '../../../rules/gauges/names/index.js';
import { wordSet } from '../../../rules/gauges/names/words.js';

const SMALL_WORDS = wordSet('the of de at near above below in and s usibw');
// Agencies add and drop these freely: "Rio Grande River", "Lower Atchafalaya", "Middle Yuba".
const RIVER_WORDS = wordSet('river rio creek brook stream fork lower upper');
const DAM_WORDS = wordSet('dam lake reservoir release lock locks project');
const RIVALS = [
  ['north', 'south', 'east', 'west', 'middle'],
  ['above', 'below'],
  ['upstream', 'downstream'],
];
// "3 miles north of", which says where a town is from the gauge, and names no fork.
const BEARING = /\b(north|south|east|west) of\b/g;
const SLIP_FROM_LETTERS = 8;

const wordsIn = (text) =>
  text
    .toLowerCase()
    .replace(BEARING, '')
    .match(/[a-z0-9]+/g) ?? [];

/** NOAA adds remarks in brackets, and USGS a state. */
const tellingWords = (text) =>
  wordsIn(text.replace(/\(.*?\)|(^|, )[A-Z]{2}$/g, '')).filter((word) => !SMALL_WORDS.has(word));

const parsed = new LRUCache({
  max: 30_000,
  memoMethod(name) {
    const { river, place } = displayName(name);
    return {
      all: wordsIn(`${river} ${place}`),
      river: tellingWords(river).filter((word) => !RIVER_WORDS.has(word)),
      place: tellingWords(place),
    };
  },
});

/** Makes a test of two sites from a test of their parsed names. */
const ofNames = (test) => (a, b) => test(parsed.memo(a.name), parsed.memo(b.name));

/** In any spacing or order, and with one slip in a long name that has no number. */
function areSameWords(a, b) {
  const [one, other] = [a.join(''), b.join('')];
  const slips = one.length >= SLIP_FROM_LETTERS && !/\d/.test(one + other) ? 1 : 0;
  return editDistance(one, other) <= slips || a.toSorted().join() === b.toSorted().join();
}

export const isOnSameRiver = ofNames((a, b) => areSameWords(a.river, b.river));

export const isAtSamePlace = ofNames((a, b) => a.place.length > 0 && areSameWords(a.place, b.place));

export const riversShareWord = ofNames((a, b) => a.river.some((word) => b.river.includes(word)));

/** One says north and the other south, or one above and the other below. */
export const areRivals = ofNames((a, b) => {
  const saysAlone = (one, other, words) =>
    words.some((word) => one.all.includes(word) && !other.all.includes(word));
  return RIVALS.some((words) => saysAlone(a, b, words) && saysAlone(b, a, words));
});

/** Whether a gauge's name holds a word of a dam's own name. */
export const namesDam = ofNames((gauge, dam) =>
  dam.river.some((word) => word.length > 2 && !DAM_WORDS.has(word) && gauge.all.includes(word)),
);

export const isNamedAbove = ({ name }) =>
  parsed.memo(name).all.some((word) => /^(above|upstream|inflow|headwater|pool)$/.test(word));

const kindOf = ({ all }) => all.find((word) => word === 'river' || word === 'creek');

/** As the Pilchuck River and Pilchuck Creek. */
export const areRiverAndCreek = ofNames((a, b) => Boolean(kindOf(a) && kindOf(b)) && kindOf(a) !== kindOf(b));
