// The Map tab's picture, apart from its rivers: gauges and a view in; paths, labels and tap targets out.
import memoizeOne from 'memoize-one';
import { OLD_AFTER } from '../gauges/condition.js';
import { gaugesNear } from '../gauges/nearby.js';
import { riverSizeOf, sizeClassOf } from '../gauges/riverSize.js';
import { floodOf } from '../judgment/flood.js';
import { dpOfMeters, isOnScreen, screenPoint } from './camera.js';
import { dotRadius, placeDots } from './dots.js';
import { FILTERS } from './filters.js';
import { LAYERS } from './layers.js';
import { floodLayers, isFloodMarker, markerLayers, markerOf } from './markers.js';
import { placeBadges, placeReportCircles } from './reportCircles.js';
import { labelScene } from './sceneLabels.js';

export const PIN_RADIUS = 10;

const ROOM_FOR_POSITION = 9;
// A dot's radius for each size of river, as a share of the zoom's.
const SIZE_SHARES = [0.72, 1, 1.3];

const DEFAULTS = {
  areas: [],
  spots: [],
  fix: null,
  filter: 'all',
  favoriteIds: new Set(),
  ranges: {},
  foundId: null,
  fontScale: 1,
  covered: [],
};

const nearestIdOf = memoizeOne((gauges, fix) => (fix && gaugesNear(gauges, fix)[0]?.siteId) ?? null);

const inputsOf = (given) => ({ ...DEFAULTS, ...given, nearestId: nearestIdOf(given.gauges, given.fix) });

// Never by class: keeping each cell's highest class would make the whole country look flooded.
function thinningRank(inputs) {
  const { filter, foundId, nearestId, favoriteIds, now } = inputs;
  const { keeps } = FILTERS[filter];
  return (gauge) => {
    const { siteId } = gauge;
    if (siteId === foundId) return Infinity;
    if (!keeps(gauge, inputs)) return null;
    const flood = floodOf(gauge, now);
    if (siteId === nearestId || favoriteIds.has(siteId) || flood?.flooding || flood?.forecast)
      return Infinity;
    // A gauge with no flow to show ranks below zero, and so below all that have one.
    const hasFlow = gauge.latestCfs !== null && now - gauge.latestAt <= OLD_AFTER;
    return hasFlow ? riverSizeOf(gauge) : -1 / (1 + riverSizeOf(gauge));
  };
}

function placePosition(fix, dots, view, margin) {
  const accuracyRadius = Math.min(view.height, dpOfMeters(view, fix.accuracyM ?? 0));
  const { x, y } = screenPoint(view, fix);
  const isAtFlood = dots.some(
    (dot) => isFloodMarker(dot.marker) && Math.hypot(dot.x - x, dot.y - y) < 2 * ROOM_FOR_POSITION,
  );
  const position = { x, y, radius: ROOM_FOR_POSITION, accuracyRadius, isAtFlood };
  return isOnScreen(view, position, margin) ? position : null;
}

const placePins = (spots, view, margin) =>
  spots
    .map((spot) => ({ ...screenPoint(view, spot.creek), spot, radius: PIN_RADIUS }))
    .filter((pin) => isOnScreen(view, pin, margin));

function buildDots(inputs, { margin }) {
  const { gauges, view, now, fix } = inputs;
  const rankOf = thinningRank(inputs);
  const radii = SIZE_SHARES.map((share) => share * dotRadius(view.zoom));
  const dots = placeDots({ gauges, view, margin, rankOf });
  dots.forEach((dot) => {
    dot.marker = markerOf(dot.gauge, now);
    dot.size = sizeClassOf(dot.gauge);
  });
  return {
    gauges,
    view,
    rankOf,
    radii,
    dots,
    markers: markerLayers(dots, radii),
    floods: floodLayers(dots, radii),
    position: fix && placePosition(fix, dots, view, margin),
  };
}

/** Just the gauges and the user, which is all that is drawn anew during a gesture. Inputs are as for `buildScene`. */
export const buildPassingScene = (given) => buildDots(inputsOf(given), LAYERS.passing);

/**
 * Takes `{gauges, view, now, units}` and any of `DEFAULTS`. `foundId` is the gauge that a search led to, and
 * `covered` the boxes under floating controls.
 */
export function buildScene(given) {
  const inputs = inputsOf(given);
  const { view, areas, spots, foundId, covered } = inputs;
  const { margin } = LAYERS.gauges;
  const scene = buildDots(inputs, LAYERS.gauges);
  const { dots } = scene;
  const pins = placePins(spots, view, margin);
  const labels = labelScene({ ...scene, pins }, inputs);
  const circles = placeReportCircles(areas, view, margin);
  // After the labels: in a flood, a crowd of reports must not push the numbers off the map.
  const badges = placeBadges(circles, { dots, labels, covered, view });
  const found = dots.find((dot) => dot.gauge.siteId === foundId) ?? null;
  return { ...scene, areas, pins, labels, circles, badges, found };
}
