// What a tap on the map means.
import { CLOSE_ZOOM, dpOfMeters, screenPoint } from './camera.js';
import { dotRadius, gaugesUnder } from './dots.js';
import { riverAt } from './rivers.js';

const REACH = 22;
const RIVER_REACH = 12;
// A larger circle is a region to tap rivers in, and no longer a button.
const BUTTON_LIKE_RADIUS = 50;

const between = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

const isInside = ({ left, top, width, height }, { x, y }) =>
  x >= left && x <= left + width && y >= top && y <= top + height;

const nearestFirst = (tap) => (a, b) => between(a, tap) - between(b, tap);

const unique = (items) => [...new Set(items)];

const contentsOf = (marks, gaugesOf) => ({
  gauges: unique(marks.flatMap(({ gauge }) => (gauge ? gaugesOf(gauge) : []))),
  areas: marks.flatMap(({ areas = [] }) => areas),
  spots: marks.flatMap(({ spot = [] }) => spot),
});

/** Marks this close cannot be told apart by a finger, so a tap on one offers them all, and what was thinned away. */
function stackAt(target, marks, scene) {
  const stack = marks.filter((mark) => between(mark, target) <= (mark.radius ?? dotRadius(scene.view.zoom)));
  return contentsOf(stack.sort(nearestFirst(target)), (gauge) => gaugesUnder(scene, gauge));
}

/**
 * For a tap at a `{lat, lon}`, one of: `{gauges, areas, spots}`, the marks there; `{isUser: true}`; `{line}`, a
 * river of the `tiles`; or null.
 */
export function hitTest(scene, point, tiles = []) {
  const { view, dots, position, labels = [], circles = [], badges = [], pins = [] } = scene;
  const tap = screenPoint(view, point);
  const under = (marks) => marks.filter((mark) => between(mark, tap) <= mark.radius).sort(nearestFirst(tap));

  const label = labels.find(({ box }) => isInside(box, tap));
  if (label) return contentsOf([label.mark, ...under(badges)], (gauge) => [gauge]);

  const marks = [...dots, ...badges, ...pins];
  const [target] = marks.filter((mark) => between(mark, tap) <= REACH).sort(nearestFirst(tap));
  if (target) return stackAt(target, marks, scene);

  if (position && view.zoom >= CLOSE_ZOOM && between(position, tap) <= RIVER_REACH) return { isUser: true };

  const around = under(circles);
  const isOnButton = around.length > 0 && around[0].radius <= BUTTON_LIKE_RADIUS;
  const line = !isOnButton && riverAt(tiles, point, RIVER_REACH / dpOfMeters(view, 1));
  if (line) return { line };
  return around.length > 0 ? contentsOf(around) : null;
}
