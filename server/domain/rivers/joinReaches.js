const jointOf = ({ levelPath, order, name }, position) => `${levelPath}|${order}|${name}|${position}`;

/** Joins the reaches of each river end to end, so that a tile has few, long lines and dashes run unbroken. */
export function joinReaches(reaches) {
  const startOf = (reach) => jointOf(reach, reach.positions[0]);
  const endOf = (reach) => jointOf(reach, reach.positions.at(-1));
  const byStart = new Map(reaches.map((reach) => [startOf(reach), reach]));
  const ends = new Set(reaches.map(endOf));
  const heads = reaches.filter((reach) => !ends.has(startOf(reach)));
  const unjoined = new Set(reaches);
  const lines = [];

  // The second round picks up any loop, which has no head.
  for (const head of [...heads, ...reaches]) {
    if (!unjoined.has(head)) continue;
    const parts = [[head.positions[0]]];
    for (let reach = head; unjoined.has(reach); reach = byStart.get(endOf(reach))) {
      unjoined.delete(reach);
      parts.push(reach.positions.slice(1));
    }
    lines.push({ order: head.order, levelPath: head.levelPath, name: head.name, positions: parts.flat() });
  }
  return lines;
}
