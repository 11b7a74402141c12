// Which gauges stand on one river, and in what order, from the catalog alone: so it holds offline and in Alaska.
// USGS numbers a site by its part of the country (two digits), and then in downstream order.
import { distanceMeters } from '../geo.js';
import { METERS_PER_MILE } from '../units.js';
import { findGauge } from './gaugeList.js';
import { riverName } from './names/index.js';
import { namesakeTest } from './names/riverKey.js';

// Longer numbers are made of latitude and longitude.
const DOWNSTREAM_NUMBER = /^\d{8,10}$/;

// Published areas are rounded, surveyed decades apart, and may leave out land that never drains.
const AREA_SHRINKS_AT_MOST = 0.75;

// Only the Mississippi and the Columbia run from one part into the next.
const CROSSES_PARTS_FROM_SQ_MI = 50_000;

const NO_NAMESAKE_NEAR_FROM_SQ_MI = 3000;

// How far apart neighbors can be where no drainage area says.
const CREEK_GAP_MI = 15;
const RIVER_GAP_MI = 50;
const ALASKA_RIVER_GAP_MI = 150;
const LONGEST_GAP_MI = 500;

/** How far from its source a river that drains this much can have come: Hack's law, with room to spare. */
export const basinLengthM = (sqMi) => (2 + 1.6 * sqMi ** 0.6) * METERS_PER_MILE;

function usualGapM({ name, stateCd }) {
  if (!/\b(R|RV|RVR|RIVER|RIO)\b/i.test(name)) return CREEK_GAP_MI * METERS_PER_MILE;
  return (stateCd === 'AK' ? ALASKA_RIVER_GAP_MI : RIVER_GAP_MI) * METERS_PER_MILE;
}

/** How far `gauge` can be from its neighbor on a river that is known to drain `sqMi`. */
function reachM(gauge, sqMi) {
  const reach = gauge.drainageSqMi
    ? basinLengthM(Math.max(gauge.drainageSqMi, sqMi))
    : Math.max(usualGapM(gauge), basinLengthM(sqMi) / 4);
  return Math.min(reach, LONGEST_GAP_MI * METERS_PER_MILE);
}

/** Every site numbered between two on one river drains into it, so a larger basin there parts them. */
function hasLargerBetween(gauges, from, to) {
  const [upper, lower] = [gauges[from], gauges[to]];
  if (!lower.drainageSqMi || lower.drainageSqMi > NO_NAMESAKE_NEAR_FROM_SQ_MI) return false;
  const largest = lower.drainageSqMi / AREA_SHRINKS_AT_MOST;
  for (let at = from + 1; at < to; at++) {
    const { siteId, drainageSqMi } = gauges[at];
    if (drainageSqMi > largest && siteId > upper.siteId && siteId < lower.siteId) return true;
  }
  return false;
}

function continues(river, gauge, part) {
  if (river.part !== part && river.sqMi < CROSSES_PARTS_FROM_SQ_MI) return false;
  if (gauge.drainageSqMi && gauge.drainageSqMi < AREA_SHRINKS_AT_MOST * river.sqMi) return false;
  return distanceMeters(river.gauges.at(-1), gauge) <= reachM(gauge, river.sqMi);
}

function chainByNumber(gauges, positions) {
  const rivers = [];
  for (const at of positions.sort((a, b) => (gauges[a].siteId < gauges[b].siteId ? -1 : 1))) {
    const gauge = gauges[at];
    const part = gauge.siteId.slice(0, 2);
    let river = rivers.findLast(
      (each) => continues(each, gauge, part) && !hasLargerBetween(gauges, each.at, at),
    );
    if (!river) rivers.push((river = { gauges: [], sqMi: 0 }));
    river.gauges.push(gauge);
    Object.assign(river, { at, part, sqMi: gauge.drainageSqMi ?? river.sqMi });
  }
  return rivers;
}

/** Where a gauge lengthens the path through `gauges` the least. Beside a lone one, the smaller goes first. */
export function placeAmong(gauges, gauge) {
  if (gauges.length === 1) {
    const size = ['drainageSqMi', 'medianCfsToday', 'latestCfs'].find((key) => gauge[key] && gauges[0][key]);
    return size && gauge[size] < gauges[0][size] ? 0 : 1;
  }
  const away = gauges.map((other) => distanceMeters(gauge, other));
  const between = gauges
    .slice(1)
    .map((next, at) => away[at] + away[at + 1] - distanceMeters(gauges[at], next));
  const detours = [away[0], ...between, away.at(-1)];
  return detours.indexOf(Math.min(...detours));
}

/** Gauges with no downstream number join the nearest river within reach, the closest first. */
function addByPosition(rivers, unnumbered) {
  const waiting = unnumbered.map((gauge) => ({ gauge, river: null, meters: Infinity }));
  function offer(river, member) {
    for (const each of waiting) {
      const meters = distanceMeters(each.gauge, member);
      if (meters < each.meters && meters <= reachM(each.gauge, river.sqMi))
        Object.assign(each, { river, meters });
    }
  }
  rivers.forEach((river) => river.gauges.forEach((member) => offer(river, member)));
  while (waiting.length > 0) {
    const next = waiting.reduce((closest, each) => (each.meters < closest.meters ? each : closest));
    waiting.splice(waiting.indexOf(next), 1);
    const { gauge, river } = next;
    if (river) river.gauges.splice(placeAmong(river.gauges, gauge), 0, gauge);
    else rivers.push({ gauges: [gauge], sqMi: gauge.drainageSqMi ?? 0 });
    offer(river ?? rivers.at(-1), gauge);
  }
}

export const hasDownstreamNumber = ({ siteId }) => DOWNSTREAM_NUMBER.test(siteId);

/**
 * The gauges at `positions`, whose rivers share a name, as one list for each river from source to mouth.
 * `gauges` are the country's, in the catalog's order of site ids.
 */
export function splitIntoRivers(gauges, positions) {
  const numbered = positions.filter((at) => hasDownstreamNumber(gauges[at]));
  const rivers = chainByNumber(gauges, numbered);
  const unnumbered = positions.map((at) => gauges[at]).filter((gauge) => !hasDownstreamNumber(gauge));
  if (unnumbered.length > 0) addByPosition(rivers, unnumbered);
  return rivers.map((river) => river.gauges);
}

/** The gauges on the same river as the one with `siteId`, from source to mouth; none if it is unknown. */
export function riverOf(gauges, siteId) {
  const gauge = findGauge(gauges, siteId);
  if (!gauge) return [];
  const isNamesake = namesakeTest(gauge.name);
  const namesakes = [];
  gauges.forEach((other, at) => (other === gauge || isNamesake(other.name)) && namesakes.push(at));
  return splitIntoRivers(gauges, namesakes).find((river) => river.includes(gauge));
}

/** `{name: 'Colorado River', states: 'CO, UT, AZ'}`, with the states in the order that it reaches them. */
export function describeRiver(river) {
  const states = new Set(river.map(({ stateCd }) => stateCd).filter(Boolean));
  return { name: riverName(river.at(-1).name), states: [...states].join(', ') };
}

/** What a row in a river's list adds to its gauge's place: the state, if the river runs through several. */
export const stateFacts = (river, { stateCd }) =>
  river.some((other) => other.stateCd && other.stateCd !== stateCd) ? [stateCd] : [];
