// What each server keeps in memory, so that most requests cost no query and no compression.
import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip, gzipSync } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { SECOND } from '../../rules/time.js';
import { isDatabaseOutage } from '../db/pool.js';
import { createSharedWork } from './sharedWork.js';

const RECHECK_AFTER = 2 * SECOND;
const RECENTLY = 10 * SECOND;
const MAX_BYTES = 48 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 1024;
const COMPRESS_FROM_BYTES = 512;

// A low memLevel makes short blocks, so each column of an answer gets a code table of its own.
const GZIP_OPTIONS = { level: 9, memLevel: 4 };
// Handing less than this to another thread costs more than compressing it.
const IN_BACKGROUND_FROM_BYTES = 4096;

const compress = (bytes) =>
  (bytes.length < IN_BACKGROUND_FROM_BYTES ? gzipSync : promisify(gzip))(bytes, GZIP_OPTIONS);

/** A JSON value made ready for `sendAnswer`: `{etag, plain, gzipped}`. A small one is not compressed. */
export async function packAnswer(value, previous) {
  // Both are exact copies, because a small Buffer keeps the whole slab that it was cut from in memory.
  const plain = new TextEncoder().encode(JSON.stringify(value));
  const etag = `W/"${hash('sha1', plain, 'base64url')}"`;
  if (etag === previous?.etag) return previous;
  const gzipped = plain.length < COMPRESS_FROM_BYTES ? null : new Uint8Array(await compress(plain));
  return { etag, plain, gzipped };
}

const asBuilt = (built) => built;

const sizeOf = ({ value }) => ENTRY_OVERHEAD_BYTES + value.plain.length + (value.gzipped?.length ?? 0);

/**
 * A source is `{version, build}`. `version()` is a cheap query for a number or text that changes with the
 * data, asked at most every 2 s. `build(version)` runs when it has changed, or at every check if there is no
 * `version`. A build that gives null is not kept. While PostgreSQL is down, what is in memory is served.
 * A source may add `localWrites`, a count of this server's changes to its data, to have those show at once.
 */
export function createAnswers({ now }) {
  const packed = new LRUCache({ maxSize: MAX_BYTES, sizeCalculation: sizeOf });
  const values = new Map();
  const valueSources = new Map();
  const share = createSharedWork();
  let generation = 0;

  const revisionOf = (source) => generation + (source.localWrites ?? 0);

  const checkedWithin = (entry, ms) => Math.abs(now() - entry.checkedAt) < ms;

  function isCurrent(entry, revision) {
    return entry.revision === revision && (entry.servedMeanwhile || checkedWithin(entry, RECHECK_AFTER));
  }

  async function recheck(store, key, source, pack) {
    const held = store.get(key);
    const checked = { revision: revisionOf(source), checkedAt: now(), servedMeanwhile: false };
    // One request waits for the check. For an answer in steady use, the others need not.
    if (held) held.servedMeanwhile = checkedWithin(held, RECENTLY);
    try {
      const version = await source.version?.();
      if (held && source.version && version === held.version) return Object.assign(held, checked).value;
      const built = await source.build(version);
      if (built === null) {
        store.delete(key);
        return null;
      }
      const value = await pack(built, held?.value);
      store.set(key, { ...checked, version, value });
      return value;
    } catch (error) {
      if (held && isDatabaseOutage(error)) return Object.assign(held, checked).value;
      throw error;
    } finally {
      if (held) held.servedMeanwhile = false;
    }
  }

  const recheckOnce = (store, key, source, pack) =>
    share(`${revisionOf(source)}:${key}`, () => recheck(store, key, source, pack));

  async function read(store, key, source, pack) {
    const held = store.get(key);
    return held && isCurrent(held, revisionOf(source)) ? held.value : recheckOnce(store, key, source, pack);
  }

  return {
    /** The source's JSON, packed for `sendAnswer`, or null. The least used answers give way to new ones. */
    get: (key, source) => read(packed, key, source, packAnswer),

    /** The source's value as built. It is never evicted, so this is for a few fixed keys. */
    value(key, source) {
      valueSources.set(`value:${key}`, source);
      return read(values, `value:${key}`, source, asBuilt);
    },

    /** Has every next read check its version, because this server has just stored something. */
    recheckAll() {
      generation++;
    },

    /** The same, after building the values in steady use anew, so that no request has to wait for that. */
    async renewAll() {
      for (const [key, held] of values) {
        if (!checkedWithin(held, RECENTLY)) continue;
        // The next read meets the same failure, and reports it.
        await recheckOnce(values, key, valueSources.get(key), asBuilt).catch(() => {});
      }
      generation++;
    },
  };
}
