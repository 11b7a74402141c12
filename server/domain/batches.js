import pLimit from 'p-limit';

export const inBatches = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, n) => items.slice(n * size, (n + 1) * size));

/** Runs `work` on each item, `count` at a time. A failure starts no more, and is thrown once all have ended. */
async function someAtATime(count, items, work) {
  const waiting = [...items];
  const failures = [];
  async function takeTurns() {
    while (waiting.length > 0 && failures.length === 0) {
      await work(waiting.shift()).catch((error) => failures.push(error));
    }
  }
  await Promise.all(Array.from({ length: count }, takeTurns));
  if (failures.length > 0) throw failures[0];
}

export const twoAtATime = (items, work) => someAtATime(2, items, work);

/** Runs `fetch(item)` two at a time, and goes on with that while `store(item, fetched)` catches up. */
export function fetchAndStore(items, { fetch, store }) {
  const inTurn = pLimit(2);
  let failure = null;
  function fetchUnlessFailing(item) {
    if (failure) throw failure;
    return fetch(item).catch((error) => Promise.reject((failure = error)));
  }
  return someAtATime(4, items, async (item) => store(item, await inTurn(fetchUnlessFailing, item)));
}
