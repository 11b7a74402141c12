import { createGunzip } from 'node:zlib';

/** Sends a packed answer: compressed if the client can take it, or 304 if it has it already. */
export function sendAnswer(req, res, { etag, body, isGzipped }) {
  res.setHeader('ETag', etag);
  res.setHeader('Cache-Control', 'no-cache');
  res.setHeader('Vary', 'Accept-Encoding');
  // Not `req.fresh`, which is false whenever fetch() sends the tag, because fetch() adds "no-cache".
  if (req.headers['if-none-match']?.includes(etag)) {
    res.status(304).end();
    return;
  }
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  // Every phone takes gzip, so no plain copy is kept.
  if (isGzipped && !req.acceptsEncodings('gzip')) {
    createGunzip().end(body).pipe(res);
    return;
  }
  if (isGzipped) res.setHeader('Content-Encoding', 'gzip');
  res.setHeader('Content-Length', body.length);
  res.end(body);
}

/** Sends a small answer that no cache may keep. */
export function sendJson(res, value) {
  res.set('Cache-Control', 'no-store').json(value);
}
