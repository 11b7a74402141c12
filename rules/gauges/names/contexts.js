// Tests of where a word stands in a name. `before` and `after` are its neighbors in capitals, '' across
// punctuation, with `before` already spelled out. `inRiver` holds until the place begins.
import { DIRECTIONS, FORKS, LOCATORS, SIDES, WATERS, isNumber, wordSet } from './words.js';

const ROADS = wordSet('HWY HW HIGHWAY RT RTE ROUTE RD ROAD STREET AVENUE TURNPIKE');
const LEADS_IN = wordSet('OF TO IN ON AND');
const NAME_OPENERS = new Set([...WATERS, ...DIRECTIONS, 'PORT', 'OLD']);
const ENDS_A_NAME = wordSet('AT NR NEAR AB ABV ABOVE BL BLW BELOW IN BR BRDG BRIDGE NE NW SE SW');
const LANDMARKS = wordSet('STREET ROAD AVENUE BRIDGE PARK BEACH RESERVOIR');
// As in Unit A Canal, Roche A Cri and Howard A Hanson.
const NOT_A_PLACE = wordSet('AT NR NEAR CANAL CRI HANSON');

export const anyOf =
  (...tests) =>
  (context) =>
    tests.some((test) => test(context));

export const always = () => true;
export const inRiver = (context) => context.inRiver;

export const afterNumber = ({ before }) => isNumber(before);
export const afterRoad = ({ before }) => ROADS.has(before);
export const afterSide = ({ before }) => SIDES.has(before);
export const afterWater = ({ before }) => WATERS.has(before);

export const beforeFork = ({ after }) => FORKS.has(after);
const beforeName = ({ after }) => /^[A-Z][A-Z']/.test(after) && !ENDS_A_NAME.has(after);
export const beforeNumber = ({ after }) => /^#?\d+[A-Z]?$/.test(after);
export const beforeOf = ({ after }) => after === 'OF';
export const beforeRoad = ({ after }) => ROADS.has(after) || after === 'LINE';

const comesFirst = ({ before }) => before === '' || LOCATORS.has(before) || LEADS_IN.has(before);

/** ST in "NR ST JOHNS" */
export const opensName = (context) => comesFirst(context) && beforeName(context);

/** C in "MARK WEST C" */
export const endsName = (context) => !comesFirst(context) && !afterRoad(context) && context.after !== '&';

/** L in "N FK L HUMBOLDT RV". With a period it is as often a lake. */
export const opensRiver = (context) =>
  context.inRiver && !context.dotted && (opensName(context) || FORKS.has(context.before));

/** A in "EEL R A FERNBRIDGE" */
export const linksRiverToPlace = (context) =>
  context.inRiver && context.before !== '' && context.after !== '' && !NOT_A_PLACE.has(context.after);

/** A in "AB MAIN ST A CORONA" */
export const linksLandmarkToTown = (context) =>
  beforeName(context) && (afterNumber(context) || LANDMARKS.has(context.before));

/** US in "NOONDAY CR US CHASTAIN RD" */
export const linksRiverToName = (context) =>
  linksRiverToPlace(context) && beforeName(context) && !beforeRoad(context);

/** DR in "AT SHEFFIELD DR" */
export const endsPlace = (context) => !context.inRiver && endsName(context);

/** CR in "AT CR 429" */
export const opensRoadNumber = (context) =>
  beforeNumber(context) && (comesFirst(context) || !context.inRiver);

/** ST in "LAKE ST CLAIR" or "EAST ST LOUIS" */
export const insideName = (context) =>
  beforeName(context) && !afterNumber(context) && (context.inRiver || NAME_OPENERS.has(context.before));

/** ST in "MAIN ST AT CARMI" or "101ST ST SOUTH" */
export const endsStreet = (context) =>
  endsName(context) && (!beforeName(context) || /^\d/.test(context.before) || DIRECTIONS.has(context.after));
