/** Gives `share(key, work)`: callers that ask for one key at the same time share one run of `work()`. */
export function createSharedWork() {
  const running = new Map();

  return async function share(key, work) {
    if (running.has(key)) {
      // The first caller's address may be over its limit, which is no reason to refuse the others.
      return running.get(key).catch((error) => {
        if (error.code === 'tooManyRequests') return share(key, work);
        throw error;
      });
    }
    const run = Promise.resolve(work()).finally(() => running.delete(key));
    running.set(key, run);
    return run;
  };
}
