import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

const LOOPBACK = '127.0.0.1';
// Above every service's own URL limit, so that a long URL gets that service's refusal and not Node's.
const MAX_HEADER_BYTES = 256 * 1024;

const compress = promisify(gzip);

export async function listen(handler, port) {
  // Idle connections stay open: closing one while a busy client reuses it would be a fault nobody asked for.
  const server = createServer({ maxHeaderSize: MAX_HEADER_BYTES, keepAliveTimeout: 0 }, handler);
  await once(server.listen(port, LOOPBACK), 'listening');
  return {
    url: `http://${LOOPBACK}:${server.address().port}`,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}

/** What a route is handed: `{url, query, params, headers}`. */
export function readRequest(req) {
  const url = new URL(`http://${req.headers.host}${req.originalUrl}`);
  return { url, query: url.searchParams, params: req.params, headers: req.headers };
}

export async function send(req, res, { status, type, headers, body, delivery }) {
  if (delivery === 'never') return;

  let bytes = Buffer.from(typeof body === 'string' ? body : JSON.stringify(body));
  if (req.acceptsEncodings('gzip')) {
    bytes = await compress(bytes, { level: constants.Z_BEST_SPEED, chunkSize: 1024 * 1024 });
    res.setHeader('Content-Encoding', 'gzip');
  }
  res.writeHead(status, { 'Content-Type': type, 'Content-Length': bytes.length, ...headers });

  if (delivery === 'half') res.write(bytes.subarray(0, bytes.length / 2), () => res.destroy());
  else res.end(bytes);
}
