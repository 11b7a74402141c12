// SVG path text, in dp. A dot is a very short segment, and its round cap makes the circle.
const tenths = (value) => Math.round(value * 10) / 10;

/** How far past each edge of the screen a scene is drawn, so that a short pan finds it ready. */
export const MARGIN = 96;

export const pointText = (x, y) => `${tenths(x)} ${tenths(y)}`;

export const dotPath = (x, y) => `M${pointText(x, y)}h.01`;

export const isOnScreen = (view, x, y, margin = 0) =>
  x >= -margin && x <= view.width + margin && y >= -margin && y <= view.height + margin;
