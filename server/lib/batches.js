import pLimit from 'p-limit';
import pMap from 'p-map';

export const inBatches = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, n) => items.slice(n * size, (n + 1) * size));

/** A Map from each `keyOf(item)` to its items, in order. Node 20 has no Map.groupBy. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Runs `work` on each item. A failure starts no more, and is thrown once those in progress have ended. */
export async function forEachLimited(items, concurrency, work) {
  const failures = [];
  const attempt = (item) => failures.length === 0 && work(item).catch((error) => failures.push(error));
  await pMap(items, attempt, { concurrency });
  if (failures.length > 0) throw failures[0];
}

/** Runs `fetch(item)` two at a time, and goes on with that while `store(item, fetched)` catches up. */
export function fetchAndStore(items, { fetch, store }) {
  const inTurn = pLimit(2);
  let failure = null;
  function fetchUnlessFailing(item) {
    if (failure) throw failure;
    return fetch(item).catch((error) => Promise.reject((failure = error)));
  }
  return forEachLimited(items, 4, async (item) => store(item, await inTurn(fetchUnlessFailing, item)));
}
