import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { isMainThread } from 'node:worker_threads';
import { gzip, gzipSync } from 'node:zlib';

// Less than this travels in one packet either way.
const COMPRESS_FROM_BYTES = 1000;
// Handing less than this to another thread costs more than compressing it.
const IN_BACKGROUND_FROM_BYTES = 32 * 1024;

const gzipInBackground = promisify(gzip);

/** A JSON value made ready for `sendAnswer`: `{etag, body, isGzipped}`. `gzipOptions` are zlib's. */
export async function packAnswer(value, gzipOptions) {
  const plain = Buffer.from(JSON.stringify(value));
  const isGzipped = plain.length >= COMPRESS_FROM_BYTES;
  const compress = isMainThread && plain.length >= IN_BACKGROUND_FROM_BYTES ? gzipInBackground : gzipSync;
  const options = { chunkSize: plain.length >> 1, ...gzipOptions };
  return {
    etag: `W/"${hash('sha1', plain, 'base64url')}"`,
    // An exact copy, because a small Buffer keeps the whole slab that it was cut from in memory.
    body: new Uint8Array(isGzipped ? await compress(plain, options) : plain),
    isGzipped,
  };
}
