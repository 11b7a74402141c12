import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { stripVTControlCharacters } from 'node:util';
import pLimit from 'p-limit';
import { PROJECT_ROOT } from '../../dev/paths.js';
import { printFailure, SetupProblem } from '../../dev/setupProblem.js';
import { MINUTE, SECOND } from '../../rules/time.js';
import { CHECKS } from './checks.js';
import { addCounts, countCheck, formatCounts } from './counts.js';

const SIDE_BY_SIDE = 3;
const HUNG_AFTER = 60 * MINUTE;
const SKIPPED_TEST = /^\s*(﹣|- +\d+ |○)/;

function chooseChecks(name) {
  if (name === undefined) return Object.keys(CHECKS).filter((each) => !CHECKS[each].onlyByName);
  if (Object.hasOwn(CHECKS, name)) return [name];
  throw new SetupProblem(
    `There is no check named "${name}".`,
    `Usage: npm test -- [${Object.keys(CHECKS).join(' | ')}] [part of a file name]`,
  );
}

async function runCommand(args, { alone }) {
  const child = spawn(process.execPath, args, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'pipe', 'pipe'],
    timeout: HUNG_AFTER,
  });
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (printed += text));
    if (alone) stream.pipe(process.stdout);
  }
  const [exitCode] = await once(child, 'close');
  return { exitCode, output: stripVTControlCharacters(printed) };
}

/** Alone, a check prints as it goes. Among others it prints when it ends: its skips, or everything if it failed. */
async function runCheck(name, { words, alone }) {
  const { commands, count } = CHECKS[name];
  const began = Date.now();
  const ends = await Promise.all(commands(words).map((args) => runCommand(args, { alone })));
  const output = ends.map((end) => end.output).join('\n');
  const counts = ends.map((end) => countCheck({ count, ...end })).reduce(addCounts);
  const seconds = Math.round((Date.now() - began) / SECOND);
  const notable = output.split('\n').filter((line) => counts.failed > 0 || SKIPPED_TEST.test(line));
  if (!alone) notable.forEach((line) => console.log(line));
  console.log(`${counts.failed > 0 ? '✖' : '✔'} ${name.padEnd(8)} ${formatCounts(counts)} in ${seconds} s`);
  return counts;
}

export async function runChecks([name, ...words]) {
  try {
    const names = chooseChecks(name);
    for (const need of new Set(names.flatMap((each) => CHECKS[each].needs ?? []))) await need();

    console.log(`Running ${names.join(', ')}.`);
    const inTurn = pLimit(SIDE_BY_SIDE);
    const options = { words, alone: names.length === 1 };
    const results = await Promise.all(names.map((each) => inTurn(runCheck, each, options)));

    const failedNames = names.filter((_each, index) => results[index].failed > 0);
    if (failedNames.length > 0)
      console.log(`\nRun a failed check alone: npm test -- ${failedNames.join(' | ')}`);
    console.log(`\n${formatCounts(results.reduce(addCounts))}`);
    process.exitCode = failedNames.length > 0 ? 1 : 0;
  } catch (error) {
    printFailure(error);
    process.exitCode = 1;
  }
}
