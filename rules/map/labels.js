// Labels are placed before they are drawn, so their widths are estimated from Inter's letter widths.
import { createOccupancy, squareAround } from './occupancy.js';
import { isOnScreen, pointText } from './path.js';

export const LABEL = { height: 21, padding: 5, strongSize: 12.5, quietSize: 11, maxFontScale: 2 };

const MAX_LABELS = 200;
const GAP = 4;
const WIDE_GAP = 16;
const SLIDES = [0.5, 0.8, 0.2];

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

/** Right, left, above and below; then each of those slid along its side. */
function placesAround({ x, y, radius }, { width, height }, gap) {
  const reach = radius + gap;
  const [right, left] = [x + reach, x - reach - width];
  const [above, below] = [y - reach - height, y + reach];
  const places = [];
  for (const slide of SLIDES) {
    places.push(
      { left: right, top: y - height * slide, width, height },
      { left, top: y - height * slide, width, height },
      { left: x - width * slide, top: above, width, height },
      { left: x - width * slide, top: below, width, height },
    );
  }
  return places;
}

const within = (value, from, to) => Math.max(from, Math.min(to, value));

/** From just inside a dot's rim to just under its label. */
function stemOf({ x, y, radius }, { left, top, width, height }) {
  const endX = within(x, left + 2, left + width - 2);
  const endY = within(y, top + 2, top + height - 2);
  const rim = radius - 1;
  return `M${pointText(within(endX, x - rim, x + rim), within(endY, y - rim, y + rim))}L${pointText(endX, endY)}`;
}

/**
 * Gives each dot (`{gauge, x, y, radius, featured}`, most important first) the first free place around it.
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
    const text = textOf(dot.gauge);
    const size = sizeOf(text, Math.min(fontScale, LABEL.maxFontScale));
    const places = placesAround(dot, size, GAP);
    if (dot.featured) places.push(...placesAround(dot, size, WIDE_GAP));
    // Half a number reads as a wrong one, so a label is never laid across the screen's edge.
    const box = places.find((place) => isWhole(place) && occupancy.isFree(place));
    if (!box) continue;
    occupancy.take(box);
    labels.push({ gauge: dot.gauge, ...text, box, stem: stemOf(dot, box) });
  }
  return labels;
}
