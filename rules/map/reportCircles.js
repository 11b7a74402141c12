import { CLOSE_ZOOM, dpOfMeters, screenPoint } from './camera.js';
import { dotRadius, thinOut } from './dots.js';
import { createOccupancy, squareAround } from './occupancy.js';
import { isOnScreen, MARGIN } from './path.js';

export const REPORTS_FROM_ZOOM = 7;
export const BADGE_RADIUS = 11;

// Holds the whole 0.05° cell, so the circle never hints at a spot inside it.
const AREA_RADIUS_M = 4000;
// Far out, a busy weekend's circles would bury the gauges.
const THINNING_CELL_DP = 96;
const ROOM_FOR_DOT = 8;
// Around the rim, the upper corners first.
const BADGE_ANGLES = [1, 3, 7, 5, 2, 6, 0, 4].map((eighths) => (eighths * Math.PI) / 4);

/** `{area, x, y, radius}` for each area that comes within `margin` of the screen. */
export function circlesInView(areas, view, margin = 0) {
  if (view.zoom < REPORTS_FROM_ZOOM) return [];
  const radius = Math.max(4.5 * dotRadius(view.zoom), dpOfMeters(view, AREA_RADIUS_M));
  return areas
    .map((area) => Object.assign(screenPoint(view, area), { area, radius }))
    .filter(({ x, y }) => isOnScreen(view, x, y, margin + radius));
}

/** The circles to draw. Far out, only the busiest area of each neighborhood. */
export function placeReportCircles(areas, view) {
  const thinning = { zoom: view.zoom, cellDp: THINNING_CELL_DP, rankOf: (area) => area.count };
  return circlesInView(view.zoom >= CLOSE_ZOOM ? areas : thinOut(areas, thinning), view, MARGIN);
}

const spotsOn = ({ area, x, y, radius }) =>
  BADGE_ANGLES.map((angle) => ({
    area,
    x: x + radius * Math.cos(angle),
    y: y - radius * Math.sin(angle),
    radius: BADGE_RADIUS,
  }));

/**
 * A gauge inside a circle takes the taps near it, so the circle has a badge where there is no gauge or label.
 * With no such room, a circle among others goes without, and one on its own has its badge beneath a gauge.
 */
export function placeBadges(circles, { dots, labels }) {
  if (circles.length === 0) return [];
  const [taken, gauges] = [createOccupancy(), createOccupancy()];
  for (const { box } of labels) taken.take(box);
  for (const { x, y } of dots) gauges.take(squareAround({ x, y, radius: ROOM_FOR_DOT }));
  const badges = [];
  for (const circle of circles) {
    const isNeighbor = ({ x, y }) => Math.hypot(x - circle.x, y - circle.y) < 2 * circle.radius;
    const spots = spotsOn(circle).filter((spot) => taken.isFree(squareAround(spot)));
    const badge =
      spots.find((spot) => gauges.isFree(squareAround(spot))) ?? (!badges.some(isNeighbor) && spots[0]);
    if (!badge) continue;
    taken.take(squareAround(badge));
    badges.push(badge);
  }
  return badges;
}
