import { once } from 'node:events';
import http from 'node:http';

export const LOOPBACK = '127.0.0.1';

/** Serves `handler`, by default on a free loopback port. `close` also cuts open connections. */
export async function listen(handler, { port = 0, host = LOOPBACK } = {}) {
  // Idle connections stay open, so that a client never reuses one just as the server drops it.
  const server = http.createServer({ keepAliveTimeout: 0 }, handler).listen(port, host);
  await once(server, 'listening');
  const boundPort = server.address().port;
  return {
    server,
    port: boundPort,
    url: `http://${LOOPBACK}:${boundPort}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** A port that was free a moment ago, for a program that has to be told one. */
export async function freePort(wanted = 0) {
  const { port, close } = await listen(undefined, { port: wanted });
  close();
  return port;
}
