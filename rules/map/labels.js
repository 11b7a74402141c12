// Labels are placed before they are drawn, so their widths are estimated from Inter's letter widths.
import { isOnScreen, pointText } from './path.js';

export const LABEL = { height: 22, padding: 6, strongSize: 12.5, quietSize: 11, maxFontScale: 2 };

const MAX_LABELS = 200;
const GAP = 5;
const ROW_HEIGHT = 32;

function emsOf(character) {
  if (character >= '0' && character <= '9') return 0.65;
  if (' .,·³/fijlrtI'.includes(character)) return 0.33;
  return 'mwMW'.includes(character) ? 0.92 : 0.64;
}

const textWidth = (text, size) => size * [...text].reduce((ems, character) => ems + emsOf(character), 0);

function sizeOf({ strong, quiet }, fontScale) {
  const text = textWidth(strong, LABEL.strongSize) + textWidth(quiet && ` ${quiet}`, LABEL.quietSize);
  return {
    width: Math.ceil(text * fontScale) + 2 * LABEL.padding,
    height: Math.ceil(LABEL.height * fontScale),
  };
}

const squareAround = ({ x, y, radius }) => ({
  left: x - radius,
  top: y - radius,
  width: 2 * radius,
  height: 2 * radius,
});

/** Right, left, above and below. */
function sidesOf({ x, y, radius }, { width, height }) {
  const reach = radius + GAP;
  return [
    { left: x + reach, top: y - height / 2, width, height },
    { left: x - reach - width, top: y - height / 2, width, height },
    { left: x - width / 2, top: y - reach - height, width, height },
    { left: x - width / 2, top: y + reach, width, height },
  ];
}

const touches = (a, b) =>
  a.left < b.left + b.width + 1 &&
  b.left < a.left + a.width + 1 &&
  a.top < b.top + b.height + 1 &&
  b.top < a.top + a.height + 1;

/** The boxes in use, filed by row so that a test looks only at its neighbors. */
function createOccupancy() {
  const rows = new Map();
  function rowsOf({ top, height }) {
    const crossed = [];
    for (let row = Math.floor((top - 1) / ROW_HEIGHT); row * ROW_HEIGHT <= top + height + 1; row++) {
      if (!rows.has(row)) rows.set(row, []);
      crossed.push(rows.get(row));
    }
    return crossed;
  }
  return {
    take: (box) => rowsOf(box).forEach((row) => row.push(box)),
    isFree: (box) => !rowsOf(box).some((row) => row.some((other) => touches(box, other))),
  };
}

/**
 * Gives each dot (`{gauge, x, y, radius}`, most important first) the first of its sides that is free.
 * No label lies on another, on the round `obstacles`, or under the boxes that controls have `covered`.
 * A label's `stem` ties it to its own dot in a crowd.
 */
export function placeLabels({ dots, obstacles, covered, textOf, view, fontScale }) {
  const occupancy = createOccupancy();
  [...obstacles.map(squareAround), ...covered].forEach(occupancy.take);
  const isWhole = (box) =>
    isOnScreen(view, box.left, box.top) && isOnScreen(view, box.left + box.width, box.top + box.height);

  const labels = [];
  for (const dot of dots) {
    if (labels.length === MAX_LABELS) break;
    if (!isOnScreen(view, dot.x, dot.y)) continue;
    const text = textOf(dot.gauge);
    const sides = sidesOf(dot, sizeOf(text, Math.min(fontScale, LABEL.maxFontScale)));
    // Half a number reads as a wrong one, so a label is never laid across the screen's edge.
    const box = sides.filter(isWhole).find(occupancy.isFree);
    if (!box) continue;
    occupancy.take(box);
    const stem = `M${pointText(dot.x, dot.y)}L${pointText(box.left + box.width / 2, box.top + box.height / 2)}`;
    labels.push({ gauge: dot.gauge, ...text, box, stem });
  }
  return labels;
}
