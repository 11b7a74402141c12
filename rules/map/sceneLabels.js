// Which of a scene's marks are labeled, with what, and which choose their place first.
import { riverName } from '../gauges/names/index.js';
import { riverSizeOf } from '../gauges/riverSize.js';
import { floodOf } from '../judgment/flood.js';
import { CLOSE_ZOOM, isOnScreen } from './camera.js';
import { placeLabels } from './labels.js';
import { labelTextOf } from './labelText.js';
import { isFloodMarker, markerRadius } from './markers.js';

const FLOOD_LABELS_FROM_ZOOM = 6;
const NAMES_FROM_ZOOM = 11;
// Far out, a wide flood's labels would bury the map. Its marks still say where it is.
const FAR_FLOOD_LABELS = 5;

const CENTERED_WITHIN_DP = 12;
const RANK = { height: 0, flow: 2, threatened: 4, flooding: 6, found: 8, nearest: 9 };

function priorityOf({ gauge, marker, x, y }, { view, nearestId, foundId, favoriteIds, now }) {
  if (gauge.siteId === nearestId) return { rank: RANK.nearest, featured: true, required: true };
  if (gauge.siteId === foundId) return { rank: RANK.found, featured: true, required: true };
  // A favorite goes first among its kind, and so does a gauge that the map is centered on.
  const isWatched =
    favoriteIds.has(gauge.siteId) ||
    Math.hypot(x - view.width / 2, y - view.height / 2) <= CENTERED_WITHIN_DP;
  if (isFloodMarker(marker)) return { rank: RANK.flooding + isWatched, featured: true, required: false };
  const flood = floodOf(gauge, now);
  // A forecast flood has no mark of its own, so only its label tells of it.
  if (flood) return { rank: RANK.threatened + isWatched, featured: true, required: flood.forecast };
  const rank = gauge.latestCfs === null ? RANK.height : RANK.flow;
  return { rank: rank + isWatched, featured: isWatched, required: false };
}

/** Below zoom 9: the gauge nearest the user, and the worst floods, now or forecast, on the largest rivers. */
function labeledFromAfar(dots, { view, now, nearestId }) {
  const hasFlood = (dot) => isFloodMarker(dot.marker) || floodOf(dot.gauge, now)?.forecast;
  const worstFirst = ({ gauge: a }, { gauge: b }) =>
    floodOf(b, now).rank - floodOf(a, now).rank || riverSizeOf(b) - riverSizeOf(a);
  const inSight =
    view.zoom < FLOOD_LABELS_FROM_ZOOM ? [] : dots.filter((dot) => hasFlood(dot) && isOnScreen(view, dot));
  const nearest = dots.filter((dot) => dot.gauge.siteId === nearestId);
  return [...new Set([...nearest, ...inSight.sort(worstFirst).slice(0, FAR_FLOOD_LABELS)])];
}

/** The texts that a label can have, the fullest first: in a crowd, a number without its name beats no label. */
function textsOf({ gauge, spot }, { view, units, now }) {
  if (spot) return [{ name: spot.label }];
  const text = labelTextOf(gauge, units, now);
  return view.zoom >= NAMES_FROM_ZOOM ? [{ ...text, name: riverName(gauge.name) }, text] : [text];
}

/** The labels for a scene's marks. `inputs` are those of `buildScene`. */
export function labelScene({ dots, pins, position, radii }, inputs) {
  const { view, fontScale, covered } = inputs;
  const isClose = view.zoom >= CLOSE_ZOOM;
  const floods = dots.filter((dot) => isFloodMarker(dot.marker));
  const discOf = (dot) => ({
    x: dot.x,
    y: dot.y,
    radius: markerRadius(dot, radii),
    isVital: isFloodMarker(dot.marker),
  });
  const gaugeMarks = (isClose ? dots : labeledFromAfar(dots, inputs))
    .filter((dot) => isOnScreen(view, dot))
    .map((dot) => ({ ...dot, ...discOf(dot), ...priorityOf(dot, inputs) }))
    .sort((a, b) => b.rank - a.rank || riverSizeOf(b.gauge) - riverSizeOf(a.gauge));
  return placeLabels({
    marks: [...gaugeMarks, ...(isClose ? pins : [])],
    // Far out there are dots everywhere, so the few labels keep clear only of what matters most.
    obstacles: [...(isClose ? dots : floods).map(discOf), ...pins, position].filter(Boolean),
    covered,
    textsOf: (mark) => textsOf(mark, inputs),
    view,
    fontScale,
  });
}
