// A box is `{left, top, width, height}` on the screen.
import RBush from 'rbush';

const CLEARANCE = 1;

export const squareAround = ({ x, y, radius }) => ({
  left: x - radius,
  top: y - radius,
  width: 2 * radius,
  height: 2 * radius,
});

export const isWhollyOn = (view, { left, top, width, height }) =>
  left >= 0 && top >= 0 && left + width <= view.width && top + height <= view.height;

const extentOf = ({ left, top, width, height }) => ({
  minX: left,
  minY: top,
  maxX: left + width + CLEARANCE,
  maxY: top + height + CLEARANCE,
});

/** The room on the screen that is in use, starting with `boxes`. */
export function createOccupancy(boxes = []) {
  const tree = new RBush().load(boxes.map(extentOf));
  return {
    take: (box) => tree.insert(extentOf(box)),
    isFree: (box) => !tree.collides(extentOf(box)),
  };
}
