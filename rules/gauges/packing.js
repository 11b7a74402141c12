// Three ways to write a long column so that it compresses well. None loses anything.

/** Whole numbers as the step from each to the next. */
export const toSteps = (numbers) => numbers.map((number, index) => number - (numbers[index - 1] ?? 0));

export function fromSteps(steps) {
  let total = 0;
  return steps.map((step) => (total += step));
}

const USUAL_ID = /^\d{8}$/;

/** An eight-digit id becomes its step from the last such id. Any other stays text. */
export function packSiteIds(siteIds) {
  let last = 0;
  return siteIds.map((siteId) => {
    if (!USUAL_ID.test(siteId)) return siteId;
    const step = Number(siteId) - last;
    last += step;
    return step;
  });
}

export function unpackSiteIds(packed) {
  let last = 0;
  return packed.map((entry) => (typeof entry === 'string' ? entry : `${(last += entry)}`.padStart(8, '0')));
}

/**
 * `{values, picks}`: each distinct value once, commonest first, and for each row its value's index. Rows with the same
 * key have the same value.
 */
export function toLookup(rows, keyOf, valueOf = keyOf) {
  const groups = new Map();
  const groupOfRow = rows.map((row) => {
    const key = keyOf(row);
    const group = groups.get(key) ?? { value: valueOf(row), count: 0, index: 0 };
    if (group.count++ === 0) groups.set(key, group);
    return group;
  });
  const distinct = [...groups.values()].sort((a, b) => b.count - a.count);
  distinct.forEach((group, index) => (group.index = index));
  return { values: distinct.map(({ value }) => value), picks: groupOfRow.map(({ index }) => index) };
}
