// A sample gauge is `{site, cell, along, kind, quirk, script}`. `quirk`, in [0, 1), sets it apart from others.
import { boxContains, distanceMeters } from '../../../../rules/geo.js';
import { groundAt, stateAt } from '../land.js';
import { timeZoneOf } from '../timeZones.js';
import { chooseKind, ONE_OF_EACH } from './kinds.js';
import { POTOMAC } from './potomac.js';
import { between, createDice, rollsFor } from './random.js';
import { noaaSiteId, numberSites } from './siteNumbers.js';
import { nearestTown } from './towns.js';

const NOAA_ONLY_SHARE = 0.02;
const COLORADO_SHARE = 0.012;
const DAM_SHARE = 0.016;
const DAM_FROM_ORDER = 5;
const ELEVATION_SHARE = 0.1;
const TEMPERATURE_SHARE = 0.2;
const TURBIDITY_SHARE = 0.07;
const COLORADO_BOX = [-108.9, 37.1, -102.2, 40.9];
const GAUGES_PER_SLOT = 25_000;
/** The rank that the last of 15,000 gauges has in the whole country. */
const USUAL_LAST_RANK = 0.1;

/** Larger rivers, wetter country and towns get more gauges. The smallest streams get none. */
function appealOf({ order, runoff, towns, down }) {
  if (order < 3) return 0;
  const nearbyTowns = Math.min(2, towns + down.towns / 2);
  return ({ 3: 1, 4: 2.6, 5: 3.8 }[order] ?? 2.6) * Math.min(runoff, 1.2) ** 0.35 * (1 + 1.5 * nearbyTowns);
}

/** Every place where a gauge could stand, the likeliest first. */
function rankSpots(cells, slots, dice) {
  const spots = [];
  cells.forEach((cell, index) => {
    for (let slot = 0; slot < slots; slot++) {
      const rank = dice(index, slot) / appealOf(cell);
      if (rank > 4 * USUAL_LAST_RANK) continue;
      spots.push({ cell, rank, along: between(0.1, 0.8, (slot + 0.7 * dice(index, -1)) / slots) });
    }
  });
  return spots.sort((a, b) => a.rank - b.rank);
}

const nearestToPotomacFirst = (spots) =>
  spots
    .filter(({ rank }) => rank <= USUAL_LAST_RANK)
    .map((spot) => ({ ...spot, meters: distanceMeters(spot.cell, POTOMAC) }))
    .sort((a, b) => a.meters - b.meters);

function paramsOf(kind, roll) {
  const params = kind === 'heightOnly' ? ['height'] : ['flow', 'height'];
  const luck = kind === 'potomac' ? 0 : roll();
  if (luck < TEMPERATURE_SHARE) params.push('temperature');
  if (luck < TURBIDITY_SHARE) params.push('turbidity');
  return params;
}

const describeSite = (cell, place, params) => ({
  siteId: null,
  name: null,
  ...place,
  drainageSqMi: Math.round(cell.drainageSqMi),
  timeZone: timeZoneOf(place.stateCd, place),
  params,
  levelPath: cell.river.levelPath,
});

/** Colorado's own gauges and the Corps' dams, on `spots` that USGS and NOAA have left free. */
function placeOthers({ gaugeCount, spots, traits, channels, names }) {
  const [colorado, dams] = [[], []];
  const lacks = (gauges, share) => gauges.length < Math.round(gaugeCount * share);
  spots.forEach(({ cell, along }, index) => {
    const isDam = cell.order >= DAM_FROM_ORDER && cell.lat < 49 && lacks(dams, DAM_SHARE);
    const isStates = boxContains(COLORADO_BOX, cell) && lacks(colorado, COLORADO_SHARE);
    const point = (isDam || isStates) && cell.down.river && channels.pointAlong(cell, along);
    if (!point || groundAt(point) !== 'land') return;

    const place = { ...point, stateCd: stateAt(point) };
    const roll = rollsFor(traits, -1 - index);
    const site = describeSite(cell, place, isStates || roll() < 0.25 ? ['flow', 'height'] : ['flow']);
    if (isStates) {
      const name = names.noaaName(cell.river, place, roll).toUpperCase();
      Object.assign(site, { siteId: `CODWR-SAM${100 + colorado.length}CO`, name });
      colorado.push({ site, cell, along, kind: 'plain', quirk: roll() });
    } else {
      const [district, code] = ['SAM', `DAM${100 + dams.length}`];
      const name = `${nearestTown(place).town} Dam`;
      Object.assign(site, { siteId: `USACE-${district}${code}`, district, code, name });
      dams.push({ site, cell, along, kind: 'release', quirk: roll() });
    }
  });
  return { colorado, dams };
}

/** Stands gauges on the drained `cells`, and returns `{usgs, noaaOnly, colorado, dams}`. */
export function placeGauges({ seed, gaugeCount, isSmall, cells, potomacCell, channels, names }) {
  const traits = createDice(seed, 'traits');
  const noaaCount = Math.max(2, Math.round(gaugeCount * NOAA_ONLY_SHARE));
  const noaaEvery = Math.floor(gaugeCount / noaaCount) || 1;
  const ranked = rankSpots(cells, Math.ceil(gaugeCount / GAUGES_PER_SLOT), createDice(seed, 'spots'));

  const potomacSite = describeSite(potomacCell, POTOMAC, paramsOf('potomac'));
  const usgs = [{ site: potomacSite, cell: potomacCell, along: 0, kind: 'potomac', quirk: 0.98 }];
  const noaaOnly = [];
  const owed = isSmall ? [...ONE_OF_EACH] : [];

  for (const { cell, along } of isSmall ? nearestToPotomacFirst(ranked) : ranked) {
    const count = usgs.length + noaaOnly.length;
    if (count === gaugeCount + noaaCount) break;
    const point = channels.pointAlong(cell, along);
    if (cell === potomacCell || !cell.down.river || groundAt(point) !== 'land') continue;

    const place = { ...point, stateCd: stateAt(point) };
    const roll = rollsFor(traits, count);
    if (count % noaaEvery === 0 && noaaOnly.length < noaaCount) {
      // Every other one of NOAA's own gauges measures height alone.
      const site = describeSite(cell, place, noaaOnly.length % 2 ? ['height'] : ['flow', 'height']);
      site.siteId = noaaSiteId(noaaOnly.length);
      site.name = names.noaaName(cell.river, place, roll);
      noaaOnly.push({ site, cell, along, kind: 'plain', quirk: roll() });
    } else {
      const { kind, script } = (cell.river !== potomacCell.river && owed.shift()) || {
        kind: chooseKind(cell, roll),
      };
      const site = describeSite(cell, place, paramsOf(kind, roll));
      site.name = names.usgsName(cell.river, place, roll);
      usgs.push({ site, cell, along, kind, quirk: roll(), script });
    }
  }

  numberSites(usgs);
  for (const { site, kind, quirk, script } of usgs) {
    if (kind === 'heightOnly' && !script && quirk < ELEVATION_SHARE) site.heightCode = '63160';
  }
  const taken = new Set([...usgs, ...noaaOnly].flatMap(({ cell }) => [cell, cell.down]));
  const spots = isSmall ? [] : ranked.filter(({ cell }) => !taken.has(cell) && !taken.has(cell.down));
  return {
    usgs: usgs.sort((a, b) => a.site.siteId - b.site.siteId),
    noaaOnly,
    ...placeOthers({ gaugeCount, spots, traits, channels, names }),
  };
}

/** The gauges whose water passes `gauge`, nearest first. */
export function gaugesAbove(gauge, gauges) {
  const passes = new Map([[gauge.cell, true]]);
  function drainsThrough(cell) {
    if (!cell?.river || cell.drainageSqMi > gauge.cell.drainageSqMi) return false;
    if (!passes.has(cell)) passes.set(cell, drainsThrough(cell.down));
    return passes.get(cell);
  }
  return gauges
    .filter((other) => (other.cell === gauge.cell ? other.along < gauge.along : drainsThrough(other.cell)))
    .sort((a, b) => distanceMeters(a.site, gauge.site) - distanceMeters(b.site, gauge.site));
}
