import { setTimeout as sleep } from 'node:timers/promises';
import { QUARTER_HOUR } from '../../rules/time.js';
import { isFresh } from '../../server/lib/freshness.js';

const LOOK_EVERY_MS = 200;

/** The share of gauges that have a color. */
async function coloredShare({ gauges }) {
  const { gauges: all } = await gauges.peek();
  return all.filter((gauge) => gauge.flowClass !== 'unknown').length / all.length;
}

async function isColoredNow(domain) {
  const [{ fetchedAt }] = await domain.readings.fetchTimes();
  return isFresh(fetchedAt, QUARTER_HOUR, domain.now()) && (await coloredShare(domain)) > 0.5;
}

/** Waits for fresh colors on most gauges, or after the first jobs for any. Calls `onDelay` if those leave it gray. */
export async function waitForColoredMap({ domain, schedule }, onDelay) {
  let areJobsDone = false;
  const noteEnd = () => (areJobsDone = true);
  schedule.idle({ skipOptional: true }).then(noteEnd, noteEnd);
  while (!areJobsDone && !(await isColoredNow(domain))) await sleep(LOOK_EVERY_MS);
  if (!(await coloredShare(domain))) onDelay();
  while (!(await coloredShare(domain))) await sleep(LOOK_EVERY_MS);
}
