// Each check is one Node command. `count` reads its tests from what it printed; without that it is one test.
// Its `needs` run once before any check starts, so that a missing program is one message and not a hundred failures.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { projectPath } from '../../dev/paths.js';
import { checkDatabaseServer } from '../../dev/server/databases.js';
import { SetupProblem } from '../../dev/setupProblem.js';
import { findChromium } from '../support/chromium.js';
import { dropAbandonedTestDatabases } from '../support/database.js';
import { countJest, countNodeTest, countPlaywright } from './counts.js';

const DATABASE = [checkDatabaseServer, dropAbandonedTestDatabases];

const program = (name) => projectPath('node_modules/.bin', name);

// Node 20 takes no globs, and would run every helper in a folder as a test.
function testFiles(folder, words) {
  const files = readdirSync(projectPath(folder), { recursive: true })
    .map((file) => path.join(folder, file))
    .filter((file) => file.endsWith('.test.js'))
    .filter((file) => words.length === 0 || words.some((word) => file.includes(word)));
  if (files.length === 0) throw new SetupProblem(`No test file in ${folder} matches "${words.join(' ')}".`);
  return files.sort();
}

const nodeTests = (folder) => ({
  args: (words) => ['--test', '--test-reporter=spec', '--test-concurrency=2', ...testFiles(folder, words)],
  count: countNodeTest,
});

/** Longest first, so that the short ones fill the gaps. `args` takes words that choose files by name. */
export const CHECKS = {
  browser: {
    needs: [...DATABASE, findChromium],
    args: (words) => [program('playwright'), 'test', ...words],
    count: countPlaywright,
  },
  server: { ...nodeTests('test/server'), needs: DATABASE },
  bundles: nodeTests('test/bundles'),
  phone: { needs: DATABASE, args: (words) => [program('jest'), '--runInBand', ...words], count: countJest },
  unit: nodeTests('test/unit'),
  lint: { args: () => [program('eslint'), '.', '--max-warnings', '0'] },
  dev: { ...nodeTests('test/dev'), needs: DATABASE },
  format: { args: () => [program('prettier'), '--check', '.'] },
  // It builds the app once more and loads the whole country.
  'first-start': { ...nodeTests('test/firstStart'), needs: [...DATABASE, findChromium], onlyByName: true },
};
