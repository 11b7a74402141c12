import { createDice, pick, rollsFor } from './random.js';
import { nearestTown } from './towns.js';

const words = (text) => text.split(/,\s*/);

const ANYWHERE = words(`Bear, Beaver, Black, Blue, Buck, Buffalo, Camp, Cedar, Cherry, Clear, Cold, Crane,
  Crooked, Deep, Deer, Eagle, Elk, Fall, Fish, Flat, Fox, Goose, Hawk, Heron, Honey, Horse, Lost, Mill, Mink,
  Otter, Owl, Pine, Plum, Rock, Rush, Salt, Sand, Silver, Slate, Spring, Stony, Swan, Swift, Tenmile, Trout,
  Turkey, Turtle, Willow, Wolf, Abbott, Barlow, Calloway, Dunlap, Emory, Fenner, Garrity, Hollis, Ingram,
  Judd, Kimball, Lathrop, Mercer, Norris, Orrin, Pruitt, Ransom, Sayre, Tolliver, Vance, Whitlock, Yancey`);
const EASTERN = words(`Ash, Birch, Brandy, Cane, Chestnut, Cypress, Dogwood, Forge, Furnace, Hazel, Hemlock,
  Hickory, Laurel, Lick, Locust, Maple, Panther, Pigeon, Poplar, Raccoon, Reedy, Sugar, Sycamore, Walnut`);
const WESTERN = words(`Alder, Antelope, Aspen, Badger, Bitter, Boulder, Canyon, Cottonwood, Cougar, Coyote,
  Granite, Grizzly, Juniper, Lodgepole, Lone Tree, Marmot, Mesa, Piedra, Quartz, Sage, Sheep, Tamarack`);
const SYLLABLES = [
  words('Al, Bel, Cal, Cor, Dal, El, Hal, Kel, Lor, Mar, Mer, Nor, Or, Pel, Ros, Sal, Tal, Ver, Wil, Yar'),
  words('a, e, i, o, an, en, am, is'),
  words('beck, by, der, dine, don, lin, low, mere, mont, na, ra, ry, sey, ta, ton, vane, via, way'),
];
const FORKS = words('North Fork, South Fork, East Fork, West Fork, Middle Fork, Little');
const ABBREVIATIONS = {
  River: 'R',
  Creek: 'CR',
  near: 'NR',
  above: 'ABV',
  below: 'BL',
  'North Fork': 'NF',
  'South Fork': 'SF',
  'Middle Fork': 'MF',
};
const ABBREVIATED = new RegExp(`\\b(${Object.keys(ABBREVIATIONS).join('|')})\\b`, 'g');
const RIVER_FROM_SQ_MI = 350;
const AT_TOWN_WITHIN_DEGREES = 0.04;

export function createNames(seed) {
  const dice = createDice(seed, 'names');
  const taken = new Set();

  function inventRiverName({ levelPath, mouth }) {
    const roll = rollsFor(dice, levelPath);
    const word = pick(roll() < 0.65 ? ANYWHERE : mouth.lon > -98 ? EASTERN : WESTERN, roll());
    if (mouth.drainageSqMi < RIVER_FROM_SQ_MI) {
      const local = mouth.lon > -74.5 ? 'Brook' : mouth.lat > 38 ? 'Run' : 'Branch';
      return `${word} ${mouth.lon > -85 && roll() < 0.35 ? local : 'Creek'}`;
    }
    const isFork = mouth.down.river && mouth.drainageSqMi < 1500 && mouth.down.drainageSqMi < 3000;
    const trunk = isFork && riverName(mouth.down.river);
    if (trunk && !FORKS.some((fork) => trunk.startsWith(fork))) return `${pick(FORKS, roll())} ${trunk}`;
    const coined = SYLLABLES.map((choices) => pick(choices, roll())).join('');
    return `${mouth.drainageSqMi < 2000 && roll() < 0.5 ? word : coined} River`;
  }

  const riverName = (river) => (river.name ??= inventRiverName(river));

  /** The river and the town, with a landmark between them where that alone would name two gauges. */
  function describe(river, place, roll) {
    const { town, degrees } = nearestTown(place);
    let lead = `${riverName(river)} ${degrees < AT_TOWN_WITHIN_DEGREES ? 'at' : 'near'}`;
    while (taken.has(`${lead} ${town}`)) {
      const creek = `${pick(['above', 'below'], roll())} ${pick(ANYWHERE, roll())} Creek`;
      lead = `${riverName(river)} ${roll() < 0.7 ? creek : `at Hwy ${Math.ceil(roll() * 999)}`} near`;
    }
    taken.add(`${lead} ${town}`);
    return { lead, town };
  }

  return {
    riverName,

    usgsName(river, place, roll) {
      const { lead, town } = describe(river, place, roll);
      const written = roll() < 0.4 ? lead.replace(ABBREVIATED, (word) => ABBREVIATIONS[word]) : lead;
      return `${written} ${town}, ${place.stateCd}`.toUpperCase();
    },

    noaaName(river, place, roll) {
      const { lead, town } = describe(river, place, roll);
      return `${lead} ${town}`;
    },
  };
}
