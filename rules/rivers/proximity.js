// Whether someone stands at the water, and which gauge a report from there belongs to.
import { boxAround, distanceMeters } from '../geo.js';
import { SECOND } from '../time.js';
import { METERS_PER_MILE } from '../units.js';
import { metersToBank, metersToPath, nearestOf } from './geometry.js';
import { FINE_ZOOM, isFineTile, tileAt, tileBox, tilesInBox } from './tiles.js';

const AT_WATER_M = 30.5;
export const GAUGE_REACH_M = 10 * METERS_PER_MILE;
const FIX_MAX_AGE_MS = 30 * SECOND;
const FIX_MAX_ERROR_M = 50;
const CLOSE_BY_M = 1000;

/** 'good', 'searching' (no recent fix) or 'rough'. Phones give an unknown accuracy as null, 0 or less. */
export function judgeFix(fix, deviceNow) {
  const isRecent = Boolean(fix) && Math.abs(deviceNow - fix.at) <= FIX_MAX_AGE_MS;
  if (!isRecent) return 'searching';
  return fix.accuracyM > 0 && fix.accuracyM <= FIX_MAX_ERROR_M ? 'good' : 'rough';
}

const fineKeysWithin = (point, meters) => tilesInBox(boxAround(point, meters), FINE_ZOOM);

/** Every line and bank as `{meters, levelPath, name}`. A bank takes the nearest river that runs along it. */
function measureWaters(point, tiles) {
  const lines = tiles
    .flatMap((tile) => tile.lines)
    .map(({ levelPath, name, coords }) => ({ meters: metersToPath(point, coords), levelPath, name }));
  const banks = tiles.flatMap((tile) =>
    tile.banks.map(({ levelPaths, rings }) => {
      const river = nearestOf(lines.filter((line) => levelPaths.includes(line.levelPath)));
      return {
        meters: metersToBank(point, rings, tileBox(tile.key)),
        levelPath: river?.levelPath ?? levelPaths[0] ?? null,
        name: river?.name ?? null,
      };
    }),
  );
  return [...banks, ...lines];
}

/** Farther tiles are measured only when the close ones show no water close by. */
function measureNearestWaters(point, tiles) {
  const closeKeys = fineKeysWithin(point, CLOSE_BY_M);
  const closeTiles = tiles.filter((tile) => closeKeys.includes(tile.key));
  const waters = measureWaters(point, closeTiles);
  return waters.some(({ meters }) => meters <= CLOSE_BY_M) ? waters : measureWaters(point, tiles);
}

/** Every gauge as `{gauge, meters, levelPath, preferred}`; `levelPath` is undefined where no tile names it. */
function measureGauges({ point, gauges, preferredSiteId }, tiles) {
  const rivers = new Map(tiles.flatMap((tile) => tile.gauges).map((site) => [site.siteId, site.levelPath]));
  return gauges.map((gauge) => ({
    gauge,
    meters: distanceMeters(point, gauge),
    levelPath: rivers.get(gauge.siteId),
    preferred: gauge.siteId === preferredSiteId,
  }));
}

const within = (meters, items) => items.filter((item) => item.meters <= meters);

const atWater = (site, water) => ({
  kind: 'atWater',
  gauge: site?.gauge ?? null,
  riverName: water?.name ?? null,
});

// Where two rivers meet, the gauge that the user came from settles which of them is meant.
function onRiver(waters, sites) {
  const preferred = sites.find((site) => site.preferred);
  const preferredWater = waters.find((water) => water.levelPath === preferred?.levelPath);
  if (preferredWater) return atWater(preferred, preferredWater);
  const water = nearestOf(waters);
  return atWater(nearestOf(sites.filter((site) => site.levelPath === water.levelPath)), water);
}

function isMapped(point, tiles) {
  const needed = fineKeysWithin(point, AT_WATER_M);
  const isWhole = (key) => tiles.some((tile) => tile.key === key && !tile.partial);
  return needed.length > 0 && needed.every(isWhole) && tiles.some((tile) => tile.lines.length > 0);
}

/**
 * One of `{kind: 'atWater', gauge, riverName}`, `{kind: 'tooFar', meters}` and `{kind: 'noRiverMap'}`.
 * Nobody is called too far unless the map around them is whole.
 */
export function locateWater({ point, gauges, tiles, preferredSiteId = null }) {
  const fineTiles = tiles.filter((tile) => isFineTile(tile.key));
  const sites = measureGauges({ point, gauges, preferredSiteId }, fineTiles);
  const waters = measureNearestWaters(point, fineTiles);

  const sitesHere = within(AT_WATER_M, sites);
  const site = sitesHere.find(({ preferred }) => preferred) ?? nearestOf(sitesHere);
  if (site) return atWater(site, nearestOf(waters.filter((water) => water.levelPath === site.levelPath)));

  const watersHere = within(AT_WATER_M, waters);
  if (watersHere.length > 0) return onRiver(watersHere, within(GAUGE_REACH_M, sites));

  if (!isMapped(point, fineTiles)) return { kind: 'noRiverMap' };
  return { kind: 'tooFar', meters: nearestOf([...waters, ...sites]).meters };
}

/** The gauges that would take the report from `chosen`, should they turn out to be on the same river. */
function rivalsOf(chosen, { point, gauges, preferredSiteId }) {
  const chosenMeters = chosen ? distanceMeters(point, chosen) : GAUGE_REACH_M;
  if (chosen && (chosenMeters <= AT_WATER_M || chosen.siteId === preferredSiteId)) return [];
  return gauges.filter(
    (gauge) =>
      distanceMeters(point, gauge) < (gauge.siteId === preferredSiteId ? GAUGE_REACH_M : chosenMeters),
  );
}

/** Whether one of the tiles in `awaitedKeys` could change `place`, which `locateWater` made of `known`. */
export function couldChange(place, known, awaitedKeys) {
  if (place.kind === 'noRiverMap') return awaitedKeys.length > 0;
  const decidingKeys =
    place.kind === 'tooFar'
      ? fineKeysWithin(known.point, place.meters)
      : rivalsOf(place.gauge, known).map((gauge) => tileAt(gauge, FINE_ZOOM));
  return decidingKeys.some((key) => awaitedKeys.includes(key));
}
