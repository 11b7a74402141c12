import { dpOfMeters, screenPoint } from './camera.js';
import { dotRadius } from './dots.js';
import { isOnScreen, MARGIN } from './path.js';

export const REPORTS_FROM_ZOOM = 7;
const BADGE_RADIUS = 11;

// Holds the whole 0.05° cell, so the circle never hints at a spot inside it.
const AREA_RADIUS_M = 4000;
const CORNERS = [
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
];

// A gauge inside a circle takes the taps near it, so the circle has a badge where there is no gauge.
function placeBadge({ x, y, radius }, dots) {
  const spots = CORNERS.map(([east, south]) => ({
    x: x + east * radius * Math.SQRT1_2,
    y: y + south * radius * Math.SQRT1_2,
    radius: BADGE_RADIUS,
  }));
  const isClear = (spot) =>
    dots.every((dot) => Math.abs(dot.x - spot.x) > 20 || Math.abs(dot.y - spot.y) > 20);
  return spots.find(isClear) ?? spots[0];
}

/** Report areas as `{area, x, y, radius, badge}`. */
export function placeReportCircles(areas, view, dots) {
  if (view.zoom < REPORTS_FROM_ZOOM) return [];
  const radius = Math.max(4.5 * dotRadius(view.zoom), dpOfMeters(view, AREA_RADIUS_M));
  return areas
    .map((area) => ({ area, ...screenPoint(view, area), radius }))
    .filter(({ x, y }) => isOnScreen(view, x, y, MARGIN + radius))
    .map((circle) => ({ ...circle, badge: placeBadge(circle, dots) }));
}
