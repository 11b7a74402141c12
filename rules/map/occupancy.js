// A box is `{left, top, width, height}` on the screen.
const CELL = 40;
const CLEARANCE = 1;
const NO_BOXES = [];

export const squareAround = ({ x, y, radius }) => ({
  left: x - radius,
  top: y - radius,
  width: 2 * radius,
  height: 2 * radius,
});

const touches = (a, b) =>
  a.left < b.left + b.width + CLEARANCE &&
  b.left < a.left + a.width + CLEARANCE &&
  a.top < b.top + b.height + CLEARANCE &&
  b.top < a.top + a.height + CLEARANCE;

/** Whether `test` holds for any grid cell that a box reaches into. */
function someCell({ left, top, width, height }, test) {
  const firstColumn = Math.floor(left / CELL);
  for (let row = Math.floor(top / CELL); row * CELL <= top + height + CLEARANCE; row++) {
    for (let column = firstColumn; column * CELL <= left + width + CLEARANCE; column++) {
      if (test(row * 1000 + column)) return true;
    }
  }
  return false;
}

/** The boxes in use, filed on a grid so that a test looks only at its neighbors. */
export function createOccupancy() {
  const cells = new Map();
  const boxesIn = (cell) => cells.get(cell) ?? NO_BOXES;
  return {
    take(box) {
      someCell(box, (cell) => {
        if (cells.has(cell)) cells.get(cell).push(box);
        else cells.set(cell, [box]);
      });
    },
    isFree(box) {
      const isInTheWay = (other) => touches(box, other);
      return !someCell(box, (cell) => boxesIn(cell).some(isInTheWay));
    },
  };
}
