// Labels are placed before they are drawn, so their widths are estimated from Inter's letter widths.
// A label's text is `{strong, quiet}` on its first line, then `danger` and `name` on a line each. Any can be missing.
import { createOccupancy, isWhollyOn, squareAround } from './boxes.js';
import { pointText } from './path.js';

export const LABEL = {
  height: 21,
  lineHeight: 13,
  padding: 5,
  strongSize: 12.5,
  quietSize: 11,
  maxFontScale: 2,
};

const MAX_LABELS = 200;
const WIDEST_NAME = 170;
const GAP = 4;
const WIDE_GAP = 16;
const SLIDES = [0.5, 0.8, 0.2];

const withWidth = (letters, ems) => [...letters].map((letter) => [letter, ems]);
const LETTER_EMS = Object.fromEntries([
  ...withWidth(' .,·³/fijlrtI', 0.33),
  ...withWidth('abcdeghknopqsuvxyz', 0.6),
  ...withWidth('mwMW', 0.92),
]);
const OTHER_EMS = 0.65;

function textWidth(text, size) {
  let ems = 0;
  for (let at = 0; at < text.length; at++) ems += LETTER_EMS[text[at]] ?? OTHER_EMS;
  return ems * size;
}

function sizeOf({ strong = '', quiet = '', danger = '', name = '' }, fontScale) {
  const width = Math.max(
    textWidth(strong, LABEL.strongSize) + textWidth(quiet && ` ${quiet}`, LABEL.quietSize),
    textWidth(danger, LABEL.quietSize),
    Math.min(WIDEST_NAME, textWidth(name, LABEL.quietSize)),
  );
  const lines = [strong, danger, name].filter(Boolean).length;
  return {
    width: Math.ceil(width * fontScale) + 2 * LABEL.padding,
    height: Math.ceil((LABEL.height + (lines - 1) * LABEL.lineHeight) * fontScale),
  };
}

/** The first box that `fits`, of right, left, above and below, and then each of those slid along its side. */
function placeAround({ x, y, radius }, { width, height }, gap, fits) {
  const reach = radius + gap;
  for (const slide of SLIDES) {
    const box = [
      { left: x + reach, top: y - height * slide, width, height },
      { left: x - reach - width, top: y - height * slide, width, height },
      { left: x - width * slide, top: y - reach - height, width, height },
      { left: x - width * slide, top: y + reach, width, height },
    ].find(fits);
    if (box) return box;
  }
  return null;
}

const within = (value, from, to) => Math.max(from, Math.min(to, value));

/** From just inside a mark's rim to just under its label. */
function stemOf({ x, y, radius }, { left, top, width, height }) {
  const endX = within(x, left + 2, left + width - 2);
  const endY = within(y, top + 2, top + height - 2);
  const rim = radius * 0.65;
  return `M${pointText(within(endX, x - rim, x + rim), within(endY, y - rim, y + rim))}L${pointText(endX, endY)}`;
}

/**
 * Gives each of the `marks` (`{x, y, radius, featured, required}`, most important first) the first free place around
 * it, for the fullest of `textsOf(mark)` that has one. Gives `{mark, text, box, stem}`; the stem ties a label to its
 * mark in a crowd. No label lies on another, on the round `obstacles`, or under the boxes that controls have
 * `covered`. A `featured` mark reaches farther for a place, and a `required` one covers obstacles if it must,
 * and one that `isVital` last of all.
 */
export function placeLabels({ marks, obstacles, covered, textsOf, view, fontScale }) {
  const room = createOccupancy([...obstacles.map(squareAround), ...covered]);
  const labels = [];
  // Half a number reads as a wrong one, so a label is never laid across the screen's edge.
  const fitsIn = (occupancy) => (box) => isWhollyOn(view, box) && occupancy.isFree(box);

  function labelFor(mark, fits) {
    for (const text of textsOf(mark)) {
      const size = sizeOf(text, Math.min(fontScale, LABEL.maxFontScale));
      const box =
        placeAround(mark, size, GAP, fits) ?? (mark.featured && placeAround(mark, size, WIDE_GAP, fits));
      if (box) return { mark, text, box, stem: stemOf(mark, box) };
    }
    return null;
  }

  function forceLabel(mark) {
    const clearOf = (kept) =>
      fitsIn(createOccupancy([...kept.map(squareAround), ...labels.map(({ box }) => box), ...covered]));
    return labelFor(mark, clearOf(obstacles.filter(({ isVital }) => isVital))) ?? labelFor(mark, clearOf([]));
  }

  for (const mark of marks) {
    if (labels.length === MAX_LABELS) break;
    const label = labelFor(mark, fitsIn(room)) ?? (mark.required && forceLabel(mark));
    if (!label) continue;
    room.take(label.box);
    labels.push(label);
  }
  return labels;
}
