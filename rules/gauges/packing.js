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

/** `{values, picks}`: each distinct value once, commonest first, and for each row its value's index. */
export function toLookup(column) {
  const keys = column.map((value) => JSON.stringify(value));
  const counts = new Map();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  const distinct = [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a));
  const indexOf = new Map(distinct.map((key, index) => [key, index]));
  return { values: distinct.map((key) => JSON.parse(key)), picks: keys.map((key) => indexOf.get(key)) };
}
