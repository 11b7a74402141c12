// `npm run check:feeds`: says whether each outside service still answers in a way that we can read, and how fast.
import { SECOND } from '../rules/time.js';
import { createChecks } from './domain/feedChecks.js';
import { readEnvironment } from './environment.js';
import { createFeedClient } from './feeds/client.js';
import { readSettings } from './settings.js';
import { StartError } from './startError.js';

/** Prints the check's verdict, time and words, and says whether the answer fits. */
async function runCheck(name, check) {
  const began = performance.now();
  const [verdict, words] = await check().then(
    (text) => ['ok', text],
    (error) => ['FAIL', error.message],
  );
  const seconds = ((performance.now() - began) / SECOND).toFixed(1);
  console.log(`${verdict.padEnd(6)}${name.padEnd(28)}${seconds.padStart(6)} s  ${words}`);
  return verdict === 'ok';
}

async function allAnswersFit() {
  const settings = readSettings(readEnvironment('.env'), { requireUsgsKey: false, requireDatabase: false });
  const feedClient = createFeedClient({ settings, signal: new AbortController().signal });
  const checks = createChecks({ settings, feedClient, now: Date.now });
  let fitting = 0;
  for (const [name, check] of checks) fitting += await runCheck(name, check);
  console.log(`\n${fitting} of ${checks.length} answers fit.`);
  return fitting === checks.length;
}

try {
  process.exitCode = (await allAnswersFit()) ? 0 : 1;
} catch (error) {
  console.error(error instanceof StartError ? error.message : error);
  process.exitCode = 1;
}
