import { setTimeout as sleep } from 'node:timers/promises';

const GIVE_UP_AFTER_MS = 30_000;

/** Gives the first truthy result of `check()`. */
export async function waitFor(check) {
  const deadline = Date.now() + GIVE_UP_AFTER_MS;
  while (Date.now() < deadline) {
    const result = await check();
    if (result) return result;
    await sleep(20);
  }
  throw new Error(`Gave up waiting for ${check}`);
}
