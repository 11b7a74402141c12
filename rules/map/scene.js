// The Map tab's picture, apart from its rivers: gauges and a view in; paths, labels and tap targets out.
import { STALE_AFTER } from '../gauges/condition.js';
import { CLOSE_ZOOM } from './camera.js';
import { dotRadius, placeDots } from './dots.js';
import { placeLabels } from './labels.js';
import { labelTextOf } from './labelText.js';
import { markerLayers, markerOf, markerRadius } from './markers.js';
import { placeReportCircles } from './reportCircles.js';

const FLOOD_LABELS_FROM_ZOOM = 6;

const isFloodedOut = (gauge) => gauge.status === 'flood';

// Never by class: keeping each cell's highest river would make the whole country look flooded.
const thinningRank = (favoriteIds, now) => (gauge) => {
  if (favoriteIds.has(gauge.siteId)) return 3;
  if (gauge.status === 'flood') return 2;
  return gauge.flowClass !== 'unknown' && now - gauge.latestAt <= STALE_AFTER ? 1 : 0;
};

function labelRank(gauge, favoriteIds) {
  if (isFloodedOut(gauge)) return 4;
  return (gauge.latestCfs === null ? 0 : 2) + (favoriteIds.has(gauge.siteId) ? 1 : 0);
}

function labelsFor(dots, others, { view, now, units, fontScale, favoriteIds, covered }) {
  if (view.zoom < FLOOD_LABELS_FROM_ZOOM) return [];
  const wanted = view.zoom >= CLOSE_ZOOM ? dots : dots.filter((dot) => isFloodedOut(dot.gauge));
  if (wanted.length === 0) return [];
  const withRadius = (dot) => ({
    ...dot,
    radius: markerRadius(markerOf(dot.gauge, now), dotRadius(view.zoom)),
  });
  const byImportance = ({ gauge: a }, { gauge: b }) =>
    labelRank(b, favoriteIds) - labelRank(a, favoriteIds) || b.latestCfs - a.latestCfs;
  return placeLabels({
    dots: wanted.map(withRadius).sort(byImportance),
    obstacles: [...dots.map(withRadius), ...others],
    covered,
    textOf: (gauge) => labelTextOf(gauge, units, now),
    view,
    fontScale,
  });
}

export function buildScene({
  gauges,
  view,
  now,
  units,
  areas = [],
  favoriteIds = new Set(),
  fontScale = 1,
  covered = [],
}) {
  const radius = dotRadius(view.zoom);
  const dots = placeDots(gauges, view, thinningRank(favoriteIds, now));
  const circles = placeReportCircles(areas, view, dots);
  const badges = circles.map((circle) => circle.badge);
  return {
    view,
    radius,
    dots,
    circles,
    markers: markerLayers(dots, (dot) => markerOf(dot.gauge, now), radius),
    labels: labelsFor(dots, badges, { view, now, units, fontScale, favoriteIds, covered }),
  };
}
