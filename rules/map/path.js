// SVG path text, in dp. A dot is a very short segment, and its round cap makes the circle.

export const pointText = (x, y) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

export const dotPath = (x, y) => `M${pointText(x, y)}h.01`;

export function circlePath({ x, y, radius }) {
  const halfTo = (east) => `a${pointText(radius, radius)} 0 1 0 ${pointText(east, 0)}`;
  return `M${pointText(x - radius, y)}${halfTo(2 * radius)}${halfTo(-2 * radius)}`;
}

/** A `shape` of relative commands, drawn from each of the points. */
export const shapeAtEach = (points, shape) =>
  points.map(({ x, y }) => `M${pointText(x, y)}${shape}`).join('');
