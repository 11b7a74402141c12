// `npm run check:feeds`: says whether each outside service still answers in a way that we can read.
import { readEnvironment } from './environment.js';
import { createChecks } from './feeds/checks.js';
import { createFeedClient } from './feeds/client.js';
import { readSettings } from './settings.js';
import { StartError } from './startError.js';

const printRow = (verdict, name, words) => console.log(`${verdict.padEnd(6)}${name.padEnd(22)}${words}`);

async function allAnswersFit() {
  const settings = readSettings(readEnvironment('.env'), { requireUsgsKey: false, requireDatabase: false });
  const feedClient = createFeedClient({ settings, signal: new AbortController().signal });
  const checks = Object.entries(createChecks({ settings, feedClient, now: Date.now }));
  let fitting = 0;
  for (const [name, check] of checks) {
    try {
      printRow('ok', name, await check());
      fitting++;
    } catch (error) {
      printRow('FAIL', name, error.message);
    }
  }
  console.log(`\n${fitting} of ${checks.length} answers fit.`);
  return fitting === checks.length;
}

try {
  process.exitCode = (await allAnswersFit()) ? 0 : 1;
} catch (error) {
  console.error(error instanceof StartError ? error.message : error);
  process.exitCode = 1;
}
