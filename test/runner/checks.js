// A check is one or more Node commands. `count` reads a command's tests from what it printed; without that it is one test.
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

const REPORTER = '--test-reporter=spec';

const nodeTests = (folder) => ({
  commands: (words) => [['--test', REPORTER, '--test-concurrency=2', ...testFiles(folder, words)]],
  count: countNodeTest,
});

const inTwoProcesses = (folder) => ({
  commands: (words) =>
    [0, 1]
      .map((half) => testFiles(folder, words).filter((_file, at) => at % 2 === half))
      .filter((files) => files.length > 0)
      .map((files) => [REPORTER, projectPath('test/runner/inOneProcess.js'), ...files]),
  count: countNodeTest,
});

// With Node's default, a tenth of these programs' time goes on collecting garbage.
const command =
  (name, ...args) =>
  (words) => [['--max-semi-space-size=64', program(name), ...args, ...words]];

/** Longest first, so that the short ones fill the gaps. `commands` takes words that choose files by name. */
export const CHECKS = {
  browser: {
    needs: [...DATABASE, findChromium],
    commands: command('playwright', 'test'),
    count: countPlaywright,
  },
  server: { ...inTwoProcesses('test/server'), needs: DATABASE },
  bundles: nodeTests('test/bundles'),
  phone: { needs: DATABASE, commands: command('jest', '--runInBand'), count: countJest },
  unit: inTwoProcesses('test/unit'),
  lint: { commands: command('eslint', '.', '--max-warnings', '0') },
  dev: { ...nodeTests('test/dev'), needs: DATABASE },
  format: { commands: command('prettier', '--check', '.') },
  // It builds the app once more and loads the whole country.
  'first-start': { ...nodeTests('test/firstStart'), needs: [...DATABASE, findChromium], onlyByName: true },
};
