/** Gives a function that runs async tasks one after another, so that storage writes never interleave. */
export function createTurns() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
