import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

const compress = promisify(gzip);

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
