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
const NAMED_FORK = /^(?!(north|south|east|west|middle|left|right))\w+ fork\b/i;
const HEADING = /\b(basin|delta|station)( \(.*\))?$/i;
const WATER = /\b(river|creek|bayou|bay|canal|slough)\b/i;
const LANDMARK = /\b(at|near|above|below) (.+?)(?=,| (?:at|near|above|below) |$)/g;
const ABOVE_A_DAM = wordSet('headwater hw forebay');
const BELOW_A_DAM = wordSet('tailwater tw tailrace below');
const SLIP_FROM_LETTERS = 8;

const wordsIn = (text) =>
  text
    .toLowerCase()
    .replace(BEARING, '')
    .match(/[a-z0-9]+/g) ?? [];

/** NOAA adds remarks in brackets, and USGS a state. */
const tellingWords = (text) =>
  wordsIn(text.replace(/\(.*?\)|(^|, )[A-Z]{2}$/g, '')).filter((word) => !SMALL_WORDS.has(word));

/** A fork with a name of its own needs no parent: "Black Fork Mohican River" is "Black Fork". */
const riverWords = (river) =>
  tellingWords(NAMED_FORK.exec(river)?.[0] ?? river).filter((word) => !RIVER_WORDS.has(word));

/** NOAA may put a basin, or the river once more, before the true name: "Amite River Basin at Bayou Conway". */
function ownName(name) {
  const { river, place } = displayName(name);
  const [, rest] = /^at (.+ (?:at|near) .+)/.exec(place) ?? [];
  const inner = rest && (HEADING.test(river) || rest.startsWith(river)) && displayName(rest);
  return inner && WATER.test(inner.river) ? inner : { river, place };
}

/** `[{locator, words}]`: "below Elm Dam near Oak" has two. */
const landmarksIn = (place) =>
  [...place.matchAll(LANDMARK)].map(([, locator, text]) => ({
    locator,
    words: tellingWords(text).filter((word) => !DAM_WORDS.has(word)),
  }));

const parsed = new LRUCache({
  max: 30_000,
  memoMethod(name) {
    const { river, place } = ownName(name);
    return {
      all: wordsIn(`${river} ${place}`),
      river: riverWords(river),
      place: tellingWords(place),
      placeText: place,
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

/** "At Elm" and "near 1st Avenue at Elm" do, but not "near Elm". */
export const shareLandmark = ofNames((a, b) => {
  const isSame = (one, other) =>
    one.locator === other.locator && one.words.length > 0 && areSameWords(one.words, other.words);
  const others = landmarksIn(b.placeText);
  return landmarksIn(a.placeText).some((one) => others.some((other) => isSame(one, other)));
});

export const placesShareWord = ofNames((a, b) => a.place.some((word) => b.place.includes(word)));

export const riversShareWord = ofNames((a, b) => a.river.some((word) => b.river.includes(word)));

/** One says north and the other south, or one above and the other below. */
export const areRivals = ofNames((a, b) => {
  const saysAlone = (one, other, words) =>
    words.some((word) => one.all.includes(word) && !other.all.includes(word));
  return RIVALS.some((words) => saysAlone(a, b, words) && saysAlone(b, a, words));
});

/** One is a dam's pool, and the other the river below it. */
export const areAcrossDam = ofNames((a, b) => {
  const says = ({ all }, words) => all.some((word) => words.has(word));
  const isAbove = (one, other) =>
    says(one, ABOVE_A_DAM) && !says(other, ABOVE_A_DAM) && says(other, BELOW_A_DAM);
  return isAbove(a, b) || isAbove(b, a);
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
