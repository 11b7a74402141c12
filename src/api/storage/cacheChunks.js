// A cached resource is stored under keys `cache:SAVED_AT:SIZE:INDEX/COUNT:NAME`. The key names are the whole
// index, so there is none to damage, and a write that was cut off shows as a copy with chunks missing.
const KEY = /^cache:(\d+):(\d+):(\d+)\/(\d+):(.+)$/;

// Under 500 kB even at three bytes a character; Android cannot read back much larger values.
const CHUNK_LENGTH = 160_000;

const isHighSurrogate = (code) => code >= 0xd800 && code <= 0xdbff;

/** `[key, chunk]` pairs. */
export function toChunks(name, text, savedAt) {
  const chunks = [];
  for (let start = 0; start < text.length; start += chunks.at(-1).length) {
    const end = start + CHUNK_LENGTH;
    chunks.push(text.slice(start, isHighSurrogate(text.charCodeAt(end - 1)) ? end + 1 : end));
  }
  return chunks.map((chunk, i) => [`cache:${savedAt}:${text.length}:${i}/${chunks.length}:${name}`, chunk]);
}

/** The newest whole copy of each resource, oldest first, and the cache keys that belong to none. */
export function readIndex(storageKeys) {
  const cacheKeys = storageKeys.filter((key) => key.startsWith('cache:'));
  const copies = new Map();
  for (const key of cacheKeys) {
    const [, savedAt, size, index, count, name] = KEY.exec(key) ?? [];
    if (!name) continue;
    const id = `${savedAt}:${size}:${name}`;
    if (!copies.has(id)) {
      copies.set(id, { name, savedAt: Number(savedAt), size: Number(size), count: Number(count), keys: [] });
    }
    copies.get(id).keys[index] = key;
  }
  const whole = [...copies.values()]
    .filter((copy) => copy.keys.filter(Boolean).length === copy.count)
    .sort((a, b) => a.savedAt - b.savedAt);
  const entries = new Map(whole.map((copy) => [copy.name, copy]));
  const used = new Set([...entries.values()].flatMap((entry) => entry.keys));
  return { entries, strayKeys: cacheKeys.filter((key) => !used.has(key)) };
}
