/** Sends an answer from `answers.get`: compressed if the client can take it, or 304 if it has it already. */
export function sendAnswer(req, res, { etag, plain, gzipped }) {
  res.setHeader('ETag', etag);
  res.setHeader('Cache-Control', 'no-cache');
  res.setHeader('Vary', 'Accept-Encoding');
  // Not `req.fresh`, which is false whenever fetch() sends the tag, because fetch() adds "no-cache".
  if (req.headers['if-none-match']?.includes(etag)) {
    res.status(304).end();
    return;
  }
  const body = gzipped && req.acceptsEncodings('gzip') ? gzipped : plain;
  if (body === gzipped) res.setHeader('Content-Encoding', 'gzip');
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.setHeader('Content-Length', body.length);
  res.end(body);
}

/** Sends a small answer that no cache may keep. */
export function sendJson(res, value) {
  res.set('Cache-Control', 'no-store').json(value);
}
