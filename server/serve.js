import { once } from 'node:events';
import { SECOND } from '../rules/time.js';
import { openApp } from './app.js';
import { readEnvironment } from './environment.js';
import { createHttpServer } from './httpServer.js';
import { createLogger } from './logger.js';
import { readSettings } from './settings.js';
import { StartError } from './startError.js';

// Under the 10 s after which Docker kills a process.
const SHUTDOWN_GRACE = 8 * SECOND;

async function listen(handler, port) {
  const server = createHttpServer(handler);
  try {
    await once(server.listen(port), 'listening');
    return server;
  } catch (error) {
    const reason = error.code === 'EADDRINUSE' ? 'is already in use' : `cannot be opened (${error.code})`;
    throw new StartError(`Port ${port} ${reason}. Set PORT to another one.`);
  }
}

/** Lets requests in progress finish, then resolves. */
async function drain(server) {
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE);
  await once(server.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

async function serveUntilStopped() {
  const settings = readSettings(readEnvironment('.env'));
  const logger = createLogger();
  const app = await openApp({ settings, logger });
  try {
    const server = await listen(app.handler, settings.port);
    // The listeners stay, because Ctrl-C arrives twice under npm and the second must not cut the stop short.
    const stopRequest = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
    logger.info({ port: server.address().port }, 'Creekword is serving');
    await stopRequest;
    logger.info('Creekword is stopping');
    await drain(server);
  } finally {
    await app.close();
  }
}

export async function serve() {
  try {
    await serveUntilStopped();
  } catch (error) {
    console.error(error instanceof StartError ? error.message : error);
    process.exitCode = 1;
  }
}
