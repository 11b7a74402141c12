// SVG path text, in dp. A dot is a very short segment, and its round cap makes the circle.

// Spelling out a fraction is the dearest part of a path, so those from -200 to 1,600 dp are spelled only once.
const LEAST_KEPT_TENTHS = -2000;
const KEPT_TENTHS = 18_000;
const spellings = Array(KEPT_TENTHS).fill(null);

/** A whole number of tenths of a dp. */
export function tenthsText(tenths) {
  const slot = tenths - LEAST_KEPT_TENTHS;
  const isKept = slot >= 0 && slot < KEPT_TENTHS;
  return isKept ? (spellings[slot] ??= String(tenths / 10)) : String(tenths / 10);
}

/** How far past each edge of the screen a scene is drawn, so that a short pan finds it ready. */
export const MARGIN = 96;

const BAND_DP = 200;

export const pointText = (x, y) => `${tenthsText(Math.round(x * 10))} ${tenthsText(Math.round(y * 10))}`;

export const dotPath = (x, y) => `M${pointText(x, y)}h.01`;

export function circlePath({ x, y, radius }) {
  const halfTo = (east) => `a${pointText(radius, radius)} 0 1 0 ${pointText(east, 0)}`;
  return `M${pointText(x - radius, y)}${halfTo(2 * radius)}${halfTo(-2 * radius)}`;
}

/** Marks with a `y`, in a few horizontal bands. Short paths paint faster than one that spans the screen. */
export function inBands(marks) {
  const bands = [[], [], [], []];
  for (const mark of marks) {
    bands[Math.max(0, Math.min(bands.length - 1, Math.floor(mark.y / BAND_DP)))].push(mark);
  }
  return bands;
}

export const isOnScreen = (view, x, y, margin = 0) =>
  x >= -margin && x <= view.width + margin && y >= -margin && y <= view.height + margin;
