// Which gauges are labeled, and which of them choose their place first.
import { CLOSE_ZOOM } from './camera.js';
import { dotRadius } from './dots.js';
import { placeLabels } from './labels.js';
import { labelTextOf } from './labelText.js';
import { markerOf, markerRadius } from './markers.js';
import { isOnScreen } from './path.js';

const FLOOD_LABELS_FROM_ZOOM = 6;
const BESIDE_USER_DP = 10;

/** Flow beats height. A `featured` gauge goes first among its kind, and reaches farther for a place. */
function priorityOf({ gauge, x, y }, position, { foundId, favoriteIds }) {
  if (gauge.siteId === foundId) return { rank: 5, featured: true };
  if (gauge.status === 'flood') return { rank: 4, featured: true };
  const besideUser = position !== null && Math.hypot(position.x - x, position.y - y) <= BESIDE_USER_DP;
  const featured = besideUser || favoriteIds.has(gauge.siteId);
  return { rank: (gauge.latestCfs === null ? 0 : 2) + (featured ? 1 : 0), featured };
}

/** The labels for a scene's marks. `inputs` are those of `buildScene`. */
export function labelGauges({ dots, position }, inputs) {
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
  return placeLabels({
    dots: wanted
      .filter(({ x, y }) => isOnScreen(view, x, y))
      .map((dot) => Object.assign(sized(dot), priorityOf(dot, position, inputs)))
      .sort((a, b) => b.rank - a.rank || b.gauge.latestCfs - a.gauge.latestCfs),
    obstacles: [...dots.map(sized), position].filter(Boolean),
    covered,
    textOf: (gauge) => labelTextOf(gauge, units, now),
    view,
    fontScale,
  });
}
