// A line's drainage area holds along all of it to within this factor.
const MOST_GROWTH = 1.5;

const jointOf = ({ levelPath, order, name }, position) => `${levelPath}|${order}|${name}|${position}`;

const rounded = (sqMi) => sqMi && Number(sqMi.toPrecision(3));

function toLine(reaches) {
  const [{ order, levelPath, name, drainageSqMi, positions }] = reaches;
  return {
    order,
    levelPath,
    name,
    startSqMi: rounded(drainageSqMi),
    drainageSqMi: rounded(reaches.at(-1).drainageSqMi),
    positions: [positions[0], ...reaches.flatMap((reach) => reach.positions.slice(1))],
  };
}

/** Joins the reaches of each river end to end, so that a tile has few, long lines and dashes run unbroken. */
export function joinReaches(reaches) {
  const startOf = (reach) => jointOf(reach, reach.positions[0]);
  const endOf = (reach) => jointOf(reach, reach.positions.at(-1));
  const byStart = new Map(reaches.map((reach) => [startOf(reach), reach]));
  const ends = new Set(reaches.map(endOf));
  const heads = reaches.filter((reach) => !ends.has(startOf(reach)));
  const unjoined = new Set(reaches);
  const runs = [];

  // The second round picks up any loop, which has no head.
  for (const head of [...heads, ...reaches]) {
    for (let reach = head; unjoined.has(reach); reach = byStart.get(endOf(reach))) {
      unjoined.delete(reach);
      if (reach === head || reach.drainageSqMi > runs.at(-1)[0].drainageSqMi * MOST_GROWTH) runs.push([]);
      runs.at(-1).push(reach);
    }
  }
  return runs.map(toLine);
}

/** `[{levelPath, into}]` for each river that ends among these reaches in a named one. */
export function findMouths(reaches) {
  const byId = new Map(reaches.map((reach) => [reach.id, reach]));
  return reaches.flatMap(({ levelPath, name, nextId }) => {
    const next = nextId && byId.get(nextId);
    const isMouth = levelPath !== null && next?.name && next.levelPath !== levelPath && next.name !== name;
    return isMouth ? { levelPath, into: next.name } : [];
  });
}
