// The Map tab's picture, apart from its rivers: gauges and a view in; paths, labels and tap targets out.
import { STALE_AFTER } from '../gauges/condition.js';
import { CLOSE_ZOOM, dpOfMeters, screenPoint } from './camera.js';
import { dotRadius, placeDots } from './dots.js';
import { placeLabels } from './labels.js';
import { labelTextOf } from './labelText.js';
import { markerLayers, markerOf, markerRadius } from './markers.js';
import { isOnScreen, MARGIN } from './path.js';
import { placeReportCircles } from './reportCircles.js';

const FLOOD_LABELS_FROM_ZOOM = 6;
const ROOM_FOR_POSITION = 9;

// Never by class: keeping each cell's highest river would make the whole country look flooded.
const thinningRank =
  ({ foundId, favoriteIds, now }) =>
  (gauge) => {
    if (gauge.siteId === foundId) return 4;
    if (favoriteIds.has(gauge.siteId)) return 3;
    if (gauge.status === 'flood') return 2;
    return gauge.flowClass !== 'unknown' && now - gauge.latestAt <= STALE_AFTER ? 1 : 0;
  };

function labelRank(gauge, { foundId, favoriteIds }) {
  if (gauge.siteId === foundId) return 5;
  if (gauge.status === 'flood') return 4;
  return (gauge.latestCfs === null ? 0 : 2) + (favoriteIds.has(gauge.siteId) ? 1 : 0);
}

function labelsFor(dots, otherMarks, inputs) {
  const { view, now, units, fontScale, covered } = inputs;
  if (view.zoom < FLOOD_LABELS_FROM_ZOOM) return [];
  const wanted = view.zoom >= CLOSE_ZOOM ? dots : dots.filter((dot) => dot.gauge.status === 'flood');
  if (wanted.length === 0) return [];

  const fullRadius = dotRadius(view.zoom);
  const sized = ({ gauge, x, y }) => ({
    gauge,
    x,
    y,
    radius: markerRadius(markerOf(gauge, now), fullRadius),
  });
  const byImportance = ({ gauge: a }, { gauge: b }) =>
    labelRank(b, inputs) - labelRank(a, inputs) || b.latestCfs - a.latestCfs;
  return placeLabels({
    dots: wanted.map(sized).sort(byImportance),
    obstacles: [...dots.map(sized), ...otherMarks],
    covered,
    textOf: (gauge) => labelTextOf(gauge, units, now),
    view,
    fontScale,
  });
}

function placePosition(fix, view) {
  const { x, y } = screenPoint(view, fix);
  if (!isOnScreen(view, x, y, MARGIN)) return null;
  const accuracyRadius = Math.min(view.height, dpOfMeters(view, fix.accuracyM ?? 0));
  return { x, y, radius: ROOM_FOR_POSITION, accuracyRadius };
}

const DEFAULTS = { areas: [], fix: null, favoriteIds: new Set(), foundId: null, fontScale: 1, covered: [] };

/**
 * Takes `{gauges, view, now, units}` and any of `DEFAULTS`. `foundId` is the gauge that a search led to, and
 * `covered` the boxes under floating controls.
 */
export function buildScene(given) {
  const inputs = { ...DEFAULTS, ...given };
  const { gauges, view, now, areas, fix, foundId } = inputs;
  const radius = dotRadius(view.zoom);
  const dots = placeDots(gauges, view, thinningRank(inputs));
  const circles = placeReportCircles(areas, view, dots);
  const position = fix && placePosition(fix, view);
  const otherMarks = [position, ...circles.map((circle) => circle.badge)].filter(Boolean);
  return {
    view,
    radius,
    dots,
    circles,
    position,
    found: dots.find((dot) => dot.gauge.siteId === foundId) ?? null,
    markers: markerLayers(dots, (dot) => markerOf(dot.gauge, now), radius),
    labels: labelsFor(dots, otherMarks, inputs),
  };
}
