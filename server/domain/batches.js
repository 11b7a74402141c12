export const inBatches = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, n) => items.slice(n * size, (n + 1) * size));

/** Runs `work` on each item, two at a time. A failure starts no more, and is thrown once both have ended. */
export async function twoAtATime(items, work) {
  const waiting = [...items];
  const failures = [];
  async function takeTurns() {
    while (waiting.length > 0 && failures.length === 0) {
      await work(waiting.shift()).catch((error) => failures.push(error));
    }
  }
  await Promise.all([takeTurns(), takeTurns()]);
  if (failures.length > 0) throw failures[0];
}
