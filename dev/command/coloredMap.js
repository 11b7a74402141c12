import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../rules/time.js';

const WHOLE_WORLD = [-180, -90, 180, 90];

async function hasColors(app) {
  // It refuses until the first gauges are stored.
  const gauges = await app.domain.gauges.inBox(WHOLE_WORLD).catch(() => []);
  return gauges.some((gauge) => gauge.flowClass !== 'unknown');
}

/** Waits for the first jobs, which bring medians and trends. Calls `onDelay` if they leave the map gray. */
export async function waitForColoredMap(app, onDelay) {
  await app.schedule.idle({ skipOptional: true });
  if (!(await hasColors(app))) onDelay();
  while (!(await hasColors(app))) await sleep(SECOND);
}
