// Whatever starts listening to something gives a function that stops it.
import pTimeout from 'p-timeout';

/** Many such functions as one. */
export const stopAll = (stops) => () => stops.forEach((stop) => stop());

/** What `listen(resolve)` resolves with, or null after `milliseconds`. */
export function listenFor(milliseconds, listen) {
  let stop;
  const heard = new Promise((resolve) => (stop = listen(resolve)));
  return pTimeout(heard, { milliseconds, fallback: () => null }).finally(stop);
}
