// The web app from Metro, which rebuilds it on every edit. Metro listens on loopback, behind our origin.
import { setTimeout as sleep } from 'node:timers/promises';
import { createProxyServer } from 'http-proxy-3';
import { EXPO_OFFLINE } from '../expo.js';
import { projectPath } from '../paths.js';
import { freePort, LOOPBACK } from '../server/listen.js';
import { SetupProblem } from '../setupProblem.js';
import { startMetro } from './metro.js';
import { printMetroOutput } from './metroOutput.js';

const RETRY_MS = 200;

export async function startWebApp() {
  const port = await freePort();
  const target = `http://${LOOPBACK}:${port}`;
  const metro = startMetro(['--localhost', '--port', String(port)], {
    cwd: projectPath('dev'),
    env: EXPO_OFFLINE,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  [metro.child.stdout, metro.child.stderr].forEach(printMetroOutput);

  const proxy = createProxyServer({ target }).on('error', (_error, _request, client) => client.destroy());

  /** Waits for Metro to start. */
  async function html() {
    const response = await fetch(target, { headers: { accept: 'text/html' } }).catch(() => null);
    return response ? response.text() : sleep(RETRY_MS).then(html);
  }

  async function build() {
    const [, script] = (await html()).match(/<script src="([^"]+)"/);
    const response = await fetch(target + script);
    await response.arrayBuffer();
    if (!response.ok) throw new SetupProblem('The app does not build. The reason is printed above.');
  }

  return {
    html,
    build,
    files: (request, response) => proxy.web(request, response),
    upgrade: (request, socket, head) => proxy.ws(request, socket, head),
    ended: metro.ended,
    close: metro.close,
  };
}
