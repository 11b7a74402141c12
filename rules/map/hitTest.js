import { screenPoint } from './camera.js';

const REACH = 22;

const between = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

const isInside = ({ left, top, width, height }, { x, y }) =>
  x >= left && x <= left + width && y >= top && y <= top + height;

const nearestFirst = (tap) => (a, b) => between(a, tap) - between(b, tap);

// Dots this close cannot be told apart by a finger, so a tap on one offers them all.
function stackAt(dot, { dots, radius }) {
  const stack = dots.filter((other) => between(other, dot) <= radius).sort(nearestFirst(dot));
  return { gauges: stack.map((other) => other.gauge) };
}

/** What a tap at a `{lat, lon}` means: `{gauges}` (several where they lie on each other), `{area}` or null. */
export function hitTest(scene, point) {
  const { view, dots, labels = [], circles = [], badges = [] } = scene;
  const tap = screenPoint(view, point);

  const label = labels.find(({ box }) => isInside(box, tap));
  if (label) return { gauges: [label.gauge] };

  const [target] = [...dots, ...badges].filter((each) => between(each, tap) <= REACH).sort(nearestFirst(tap));
  if (target) return target.gauge ? stackAt(target, scene) : { area: target.area };

  const [circle] = circles.filter((each) => between(each, tap) <= each.radius).sort(nearestFirst(tap));
  return circle ? { area: circle.area } : null;
}
