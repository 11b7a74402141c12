import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { utcTime } from '../server/world/replay/fields.js';
import { SetupProblem } from '../setupProblem.js';

const DEFAULT_PORT = 3000;
const REPLAY_FILES = ['sites.csv', 'readings.csv.gz'];

const FLAGS = {
  live: { type: 'boolean' },
  replay: { type: 'string' },
  until: { type: 'string' },
  phone: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
};

export const USAGE = `Usage: npm run dev -- [--live | --replay DIR [--until TIME]] [--phone]
  (no flag)     Sample rivers. No request leaves this computer.
  --live        Real rivers, from the real services.
  --replay DIR  Recorded readings, moved to end now.
  --until TIME  End the recording there, such as 2025-12-11T05:15Z.
  --phone       Also serve the phone app to devices on the local network.`;

function parseFlags(args) {
  try {
    return parseArgs({ args, options: FLAGS }).values;
  } catch (error) {
    const [firstSentence] = error.message.split(/\.\s/);
    throw new SetupProblem(`${firstSentence}.`, '', USAGE);
  }
}

// Without "--", npm keeps a flag for itself, and sample rivers would start in place of what was asked for.
function refuseFlagsKeptByNpm(env) {
  const kept = ['live', 'replay', 'until', 'phone'].find((flag) => env[`npm_config_${flag}`]);
  if (kept) throw new SetupProblem(`Put "--" before the flags, or npm keeps them: npm run dev -- --${kept}`);
}

function readReplayFolder(given, env) {
  // npm runs a script in the project's root, and leaves the folder it was typed in as INIT_CWD.
  const folder = path.resolve(env.INIT_CWD ?? '', given);
  if (!existsSync(folder)) throw new SetupProblem(`There is no folder ${folder} to replay.`);
  const missing = REPLAY_FILES.filter((file) => !existsSync(path.join(folder, file)));
  if (missing.length > 0)
    throw new SetupProblem(`${folder} cannot be replayed: it lacks ${missing.join(' and ')}.`);
  return folder;
}

function readUntil(given, replayFolder) {
  if (given === undefined) return undefined;
  if (!replayFolder) throw new SetupProblem('--until ends a recording, so it needs --replay.', '', USAGE);
  try {
    return utcTime(given.trim());
  } catch (error) {
    throw new SetupProblem(`--until is "${given}". ${error.message}`);
  }
}

function readPort(env) {
  const port = Number(env.PORT?.trim() || DEFAULT_PORT);
  if (Number.isInteger(port) && port >= 0 && port <= 65535) return port;
  throw new SetupProblem(`PORT must be a whole number up to 65535. It is "${env.PORT}".`);
}

export function readOptions(args, env) {
  refuseFlagsKeptByNpm(env);
  const { live = false, replay, until, phone = false, help = false } = parseFlags(args);
  if (live && replay !== undefined) throw new SetupProblem('Choose --live or --replay, not both.', '', USAGE);
  const replayFolder = replay === undefined ? null : readReplayFolder(replay, env);
  return { help, live, replayFolder, until: readUntil(until, replayFolder), phone, port: readPort(env) };
}
