// The Map tab's picture, apart from its rivers: gauges and a view in; paths, labels and tap targets out.
import { STALE_AFTER } from '../gauges/condition.js';
import { rememberLast } from '../remember.js';
import { dpOfMeters, screenPoint } from './camera.js';
import { dotRadius, placeDots } from './dots.js';
import { labelGauges } from './gaugeLabels.js';
import { markerLayers, markerOf } from './markers.js';
import { isOnScreen, MARGIN } from './path.js';
import { placeBadges, placeReportCircles } from './reportCircles.js';

const ROOM_FOR_POSITION = 9;

// Never by class: keeping each cell's highest river would make the whole country look flooded.
const thinningRank = rememberLast((foundId, favoriteIds, now) => (gauge) => {
  if (gauge.siteId === foundId) return 4;
  if (favoriteIds.has(gauge.siteId)) return 3;
  if (gauge.status === 'flood') return 2;
  return gauge.flowClass !== 'unknown' && now - gauge.latestAt <= STALE_AFTER ? 1 : 0;
});

function placePosition(fix, view) {
  const { x, y } = screenPoint(view, fix);
  if (!isOnScreen(view, x, y, MARGIN)) return null;
  const accuracyRadius = Math.min(view.height, dpOfMeters(view, fix.accuracyM ?? 0));
  return { x, y, radius: ROOM_FOR_POSITION, accuracyRadius };
}

const DEFAULTS = {
  areas: [],
  fix: null,
  favoriteIds: new Set(),
  foundId: null,
  fontScale: 1,
  covered: [],
  labeled: true,
};

/**
 * Takes `{gauges, view, now, units}` and any of `DEFAULTS`. `foundId` is the gauge that a search led to, and
 * `covered` the boxes under floating controls.
 */
export function buildScene(given) {
  const inputs = { ...DEFAULTS, ...given };
  const { gauges, view, now, areas, fix, foundId, favoriteIds } = inputs;
  const radius = dotRadius(view.zoom);
  const dots = placeDots(gauges, view, thinningRank(foundId, favoriteIds, now));
  const position = fix && placePosition(fix, view);
  const labels = inputs.labeled ? labelGauges({ dots, position }, inputs) : [];
  const circles = placeReportCircles(areas, view);
  // After the labels: in a flood, a crowd of reports must not push the numbers off the map.
  const badges = inputs.labeled ? placeBadges(circles, { dots, labels }) : [];
  const stems = labels.map(({ gauge, stem }) => ({ gauge, path: stem }));
  const nameOf = ({ gauge }) => markerOf(gauge, now);
  return {
    view,
    radius,
    dots,
    areas,
    circles,
    badges,
    position,
    found: dots.find((dot) => dot.gauge.siteId === foundId) ?? null,
    markers: markerLayers(dots, nameOf, radius),
    stems: markerLayers(stems, nameOf, radius),
    labels,
  };
}
