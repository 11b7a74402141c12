/** What the promise gives, or null after `ms`. The work itself goes on. */
export function waitAtMost(ms, promise) {
  let timer;
  const timeout = new Promise((resolve) => (timer = setTimeout(() => resolve(null), ms)));
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
