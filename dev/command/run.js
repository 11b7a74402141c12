import { projectEnvironment } from '../environment.js';
import { checkDatabaseServer } from '../server/databases.js';
import { printFailure } from '../setupProblem.js';
import { openFrontDoor } from './frontDoor.js';
import { chooseMode } from './modes.js';
import { readOptions, USAGE } from './options.js';
import { localNetworkAddress, startPhoneApp } from './phoneApp.js';
import { startWebApp } from './webApp.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const STOP_WITHIN_MS = 5000;

/** `keep` takes each part that has to be closed at the end. */
async function start(args, keep) {
  const env = projectEnvironment();
  const options = readOptions(args, env);
  if (options.help) return console.log(USAGE);
  const phoneAddress = options.phone && localNetworkAddress(env);
  const door = keep(await openFrontDoor(options));
  await checkDatabaseServer();

  console.log('Loading the rivers and building the app. The first start takes longest.');
  const webApp = keep(await startWebApp());
  door.server.on('upgrade', webApp.upgrade);
  const mode = chooseMode(options, env);
  // Imported only now, so that a mistake above is told at once, and Metro and the feeds start meanwhile.
  const backend = Promise.all([mode.startFeeds().then(keep), import('./backend.js')]).then(
    ([feeds, { startBackend }]) => startBackend({ mode, feeds, env, door, webApp, keep }),
  );
  await Promise.all([backend, webApp.build()]);

  console.log(`\nCreekword is ready at ${door.pageUrl}\n${mode.note}\nCtrl-C stops it.\n`);
  if (options.phone) keep(await startPhoneApp({ address: phoneAddress, apiPort: door.port, env }));
}

/** Runs until a signal comes, a step fails or a Metro ends, and then ends everything that it started. */
export async function runDev(args) {
  const parts = [];
  let stopping = false;

  async function stop(exitCode) {
    if (stopping) return;
    stopping = true;
    setTimeout(() => process.exit(exitCode), STOP_WITHIN_MS);
    await Promise.allSettled(parts.toReversed().map(async (part) => part.close?.()));
    process.exit(exitCode);
  }

  function keep(part) {
    parts.push(part);
    part.ended?.then((exitCode) => stop(exitCode ?? 1));
    return part;
  }

  for (const signal of STOP_SIGNALS) process.on(signal, () => stop(0));
  try {
    await start(args, keep);
  } catch (error) {
    if (!stopping) printFailure(error);
    await stop(1);
  }
}
