// Report areas: a dashed circle for each, and badges to tap. Every area on the screen belongs to some badge.
import { boxContains, mercatorX, mercatorY } from '../geo.js';
import { createOccupancy, isWhollyOn, squareAround } from './boxes.js';
import { CLOSE_ZOOM, dpOfMeters, isOnScreen, screenPoint } from './camera.js';
import { cellsAcross, dotRadius } from './dots.js';

export const REPORTS_FROM_ZOOM = 7;
export const BADGE_RADIUS = 11;

// Holds the whole 0.05° cell, so the circle never hints at a spot inside it.
const AREA_RADIUS_M = 4000;
// Far out, a busy weekend's circles would bury the gauges.
const THINNING_CELL_DP = 96;
const ROOM_FOR_DOT = 9;
// Around the rim, the upper corners first.
const BADGE_ANGLES = [1, 3, 7, 5, 2, 6, 0, 4].map((eighths) => (eighths * Math.PI) / 4);
// As shares of the screen, for a circle so large that those points of its rim are out of sight.
const EDGE_PLACES = [0.3, 0.45, 0.6, 0.2, 0.75].flatMap((down) =>
  [0.9, 0.1, 0.5].map((across) => [across, down]),
);

const between = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** `{areas, x, y, radius}` for each group of areas whose first one reaches a layer with that `margin`. */
function circlesOf(groups, view, margin) {
  if (view.zoom < REPORTS_FROM_ZOOM) return [];
  const radius = Math.max(4.5 * dotRadius(view.zoom), dpOfMeters(view, AREA_RADIUS_M));
  return groups
    .map((areas) => ({ ...screenPoint(view, areas[0]), areas, radius }))
    .filter((circle) => isOnScreen(view, circle, margin));
}

const eachAlone = (areas) => areas.map((area) => [area]);

export const areasInView = (areas, view) =>
  circlesOf(eachAlone(areas), view, 0).flatMap((circle) => circle.areas);

/** The areas of each cell of a grid: those on the screen first, and then the busiest. */
function neighborhoodsOf(areas, view) {
  const cells = cellsAcross(view.zoom, THINNING_CELL_DP);
  const groups = new Map();
  for (const area of areas) {
    const cell = Math.floor(mercatorY(area.lat) * cells) * cells + Math.floor(mercatorX(area.lon) * cells);
    if (!groups.has(cell)) groups.set(cell, []);
    groups.get(cell).push(area);
  }
  const order = (a, b) => boxContains(view.box, b) - boxContains(view.box, a) || b.count - a.count;
  return Array.from(groups.values(), (group) => group.sort(order));
}

/** The circles to draw. Far out, the busiest area's circle stands for its neighbors too. */
export const placeReportCircles = (areas, view, margin) =>
  circlesOf(view.zoom >= CLOSE_ZOOM ? eachAlone(areas) : neighborhoodsOf(areas, view), view, margin);

/** Where a circle's badge could go on the screen, the best first. */
function badgePlaces(circle, view) {
  const { x, y, radius } = circle;
  const onRim = BADGE_ANGLES.map((angle) => ({
    x: x + radius * Math.cos(angle),
    y: y - radius * Math.sin(angle),
  }));
  const inside = EDGE_PLACES.map(([across, down]) => ({ x: across * view.width, y: down * view.height }));
  return [...onRim, ...inside.filter((place) => between(place, circle) <= radius)]
    .map((place) => ({ ...place, radius: BADGE_RADIUS }))
    .filter((place) => isWhollyOn(view, squareAround(place)));
}

/**
 * `{areas, x, y, radius}` for each badge. A gauge inside a circle takes the taps near it, so the badge goes where
 * there is no gauge, label or control. A circle with no such room shares a badge close by, or else has one among the gauges.
 */
export function placeBadges(circles, { dots, labels, covered, view }) {
  if (circles.length === 0) return [];
  const taken = createOccupancy([...labels.map(({ box }) => box), ...covered]);
  const gauges = createOccupancy(dots.map(({ x, y }) => squareAround({ x, y, radius: ROOM_FOR_DOT })));
  const badges = [];
  for (const circle of circles) {
    const places = badgePlaces(circle, view);
    const uncovered = places.filter((place) => taken.isFree(squareAround(place)));
    const clear = uncovered.find((place) => gauges.isFree(squareAround(place)));
    const shared =
      !clear && badges.find((badge) => between(badge, circle) <= circle.radius + 4 * BADGE_RADIUS);
    const place = clear ?? uncovered[0] ?? places[0];
    if (shared) shared.areas.push(...circle.areas);
    else if (place) {
      taken.take(squareAround(place));
      badges.push({ ...place, areas: [...circle.areas] });
    }
  }
  return badges;
}
