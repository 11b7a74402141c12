import pLimit from 'p-limit';
import { readIndex, toChunks } from './cacheChunks.js';

const BUDGET = 16_000_000;
// The rest is left for what the user looks at, and for new favorites.
const PINNED_SHARE = 0.8;

/** How long a resource holds out when room is needed. Within a rank, the least recently used goes first. */
export const RANK = { ordinary: 0, nearFavorite: 1, country: 2, pinned: 3 };

/** Whether a write failed for lack of room. AsyncStorage says so only in words, and can reject with a list. */
export const isFull = (failure) => [failure].flat().some((error) => /full|space|quota/i.test(String(error)));

/** Saved server answers as text: bounded by size, never by age. It never throws; at worst it forgets. */
export function createCache(storage, { budget = BUDGET } = {}) {
  const mutex = pLimit(1);
  let ranks = new Map();
  // In order of use, least recent first.
  let entries = new Map();

  const size = () => [...entries.values()].reduce((sum, entry) => sum + entry.size, 0);
  const removeKeys = async (keys) => keys.length > 0 && storage.multiRemove(keys).catch(() => {});
  const rankOf = (name) => ranks.get(name) ?? RANK.ordinary;

  function touch(entry) {
    entries.delete(entry.name);
    entries.set(entry.name, entry);
  }

  async function drop(dropped) {
    for (const entry of dropped) entries.delete(entry.name);
    await removeKeys(dropped.flatMap((entry) => entry.keys));
  }

  /** Frees about `wanted` characters from ranks up to `maxRank`, and says whether it freed any. */
  async function evict(wanted, { maxRank = RANK.pinned, sparing } = {}) {
    const candidates = [...entries.values()]
      .filter(({ name }) => name !== sparing && rankOf(name) <= maxRank)
      .sort((a, b) => rankOf(a.name) - rankOf(b.name));
    const victims = [];
    for (let freed = 0; freed < wanted && victims.length < candidates.length; freed += victims.at(-1).size) {
      victims.push(candidates[victims.length]);
    }
    await drop(victims);
    return victims.length > 0;
  }

  async function read(name) {
    const entry = entries.get(name);
    if (!entry) return null;
    const chunks = new Map(await storage.multiGet(entry.keys).catch(() => []));
    const text = entry.keys.map((key) => chunks.get(key)).join('');
    if (text.length !== entry.size) {
      await drop([entry]);
      return null;
    }
    touch(entry);
    return { text, savedAt: entry.savedAt };
  }

  // The previous copy goes only once the new one is whole.
  async function write(name, text, savedAt) {
    const previous = entries.get(name);
    if (previous?.savedAt === savedAt) return;
    // Something newly pinned never takes the place of what was pinned before it.
    const room = { maxRank: Math.min(rankOf(name), previous ? RANK.pinned : RANK.country), sparing: name };
    const excess = () => size() - (previous?.size ?? 0) + text.length - budget;
    if (excess() > 0) await evict(excess(), room);
    if (excess() > 0) return;

    const pairs = toChunks(name, text, savedAt);
    const keys = pairs.map(([key]) => key);
    do {
      try {
        await storage.multiSet(pairs);
        touch({ name, savedAt, size: text.length, keys });
        await removeKeys(previous?.keys ?? []);
        return;
      } catch (error) {
        await removeKeys(keys);
        if (!isFull(error)) return;
      }
    } while (await evict(text.length, room));
  }

  return {
    load: () =>
      mutex(async () => {
        const index = readIndex(await storage.getAllKeys().catch(() => []));
        entries = index.entries;
        await removeKeys(index.strayKeys);
      }),
    has: (name) => entries.has(name),
    size,
    sizeOf: (name) => entries.get(name)?.size ?? 0,
    savedAtOf: (name) => entries.get(name)?.savedAt ?? null,
    /** How much may still be pinned without evicting the country, not counting what `names` take now. */
    roomForPinned(names = []) {
      const own = new Set(names);
      const kept = [...entries.values()].filter(({ name }) => rankOf(name) >= RANK.country && !own.has(name));
      return Math.max(0, PINNED_SHARE * budget - kept.reduce((sum, entry) => sum + entry.size, 0));
    },
    /** `{text, savedAt}`, or null. */
    get: (name) => mutex(() => read(name)),
    set: (name, text, savedAt) => mutex(() => write(name, text, Math.round(savedAt))),
    remove: (name) => mutex(() => entries.has(name) && drop([entries.get(name)])),
    clear: () => mutex(() => drop([...entries.values()])),
    /** Gives way to the user's own data. False once there is nothing left to give. */
    makeRoom: (wanted) => mutex(() => evict(wanted)),
    /** Replaces every rank with these `[name, rank]` pairs. A name that comes twice keeps its highest. */
    protect: (pairs) => void (ranks = new Map([...pairs].sort((a, b) => a[1] - b[1]))),
  };
}
