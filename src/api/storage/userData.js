import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { isFull } from './cache.js';

const PREFIX = 'user:';
const ROOM_PER_ATTEMPT = 100_000;
// Screens get their turn between batches, and iOS rewrites its whole index once a call.
const BATCH_SIZE = 200;

/** Its message is fit to show. */
export class SaveError extends Error {}

function* batchesOf(list) {
  for (let start = 0; start < list.length; start += BATCH_SIZE) yield list.slice(start, start + BATCH_SIZE);
}

function parse(text, { version, schema, upgrades = {} }) {
  let record = JSON.parse(text);
  while (record.version !== version) {
    const upgrade = upgrades[record.version];
    if (!upgrade) throw new Error(`Unknown format version ${record.version}`);
    record = { version: record.version + 1, value: upgrade(record.value) };
  }
  return schema.parse(record.value);
}

// Checked against the schema first, so that nothing is stored that could not be read back.
const toText = (value, { version, schema }) => JSON.stringify({ version, value: schema.parse(value) });

/**
 * The user's own records, each stored as `{version, value}` under `user:NAME`. A format is
 * `{version, schema, upgrades}`, where `upgrades[n]` turns a value of version n into one of the next.
 * A record that is damaged or of an unknown version is unreadable, never empty.
 */
export function createUserData(storage, cache) {
  async function writeTexts(pairs) {
    try {
      await storage.multiSet(pairs);
    } catch (cause) {
      if (!isFull(cause)) throw new SaveError('Couldn’t save. Please try again.', { cause });
      const length = pairs.reduce((sum, [, text]) => sum + text.length, 0);
      if (await cache.makeRoom(length + ROOM_PER_ATTEMPT)) return writeTexts(pairs);
      throw new SaveError('Couldn’t save. Free up some space on this phone and try again.', { cause });
    }
  }

  /** `{value}` (null if never stored), or `{unreadable: true}`. */
  async function read(name, format, texts) {
    try {
      const text = texts ? texts.get(PREFIX + name) : await storage.getItem(PREFIX + name);
      return { value: text === null ? null : parse(text, format) };
    } catch {
      return { unreadable: true };
    }
  }

  async function readBatch(keys, format) {
    // One bad value fails a whole multiGet on Android, and must not hide the others.
    const texts = await storage.multiGet(keys).then(
      (pairs) => new Map(pairs),
      () => null,
    );
    const names = keys.map((key) => key.slice(PREFIX.length));
    return Promise.all(names.map(async (name) => ({ name, ...(await read(name, format, texts)) })));
  }

  return {
    read,

    /** Every record whose name starts with `prefix`, as `{name, value}` or `{name, unreadable}`. */
    async readAll(prefix, format) {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX + prefix));
      const records = [];
      for (const batch of batchesOf(keys)) records.push(...(await readBatch(batch, format)));
      return records;
    },

    write: async (name, format, value) => writeTexts([[PREFIX + name, toText(value, format)]]),

    /** Saves `[name, value]` pairs. A failure can leave some saved, but each is whole. */
    async writeAll(records, format) {
      for (const batch of batchesOf(records)) {
        await writeTexts(batch.map(([name, value]) => [PREFIX + name, toText(value, format)]));
      }
    },

    remove: (name) =>
      storage.removeItem(PREFIX + name).catch((cause) => {
        throw new SaveError('Couldn’t delete. Please try again.', { cause });
      }),

    /** Keeps a copy of an unreadable record, so that its name can be used afresh. */
    async setAside(name, now) {
      const text = await storage.getItem(PREFIX + name).catch((cause) => {
        throw new SaveError('This phone’s storage can’t be read. Restart the app and try again.', { cause });
      });
      if (text !== null) await writeTexts([[`unreadable:${now}:${name}`, text]]);
    },
  };
}

/** One record of the user's as a zustand store of `{value, unreadable}`. It changes only once saved. */
export function createUserStore(userData, { name, title, initial, fits = () => true, ...format }) {
  const store = createStore(() => ({ value: initial, unreadable: false }));
  const mutex = pLimit(1);
  let isRead = false;

  async function readOnce() {
    if (isRead) return;
    const { value, unreadable = false } = await userData.read(name, format);
    isRead = !unreadable;
    store.setState({ value: value ?? initial, unreadable });
  }

  async function save(value) {
    await userData.write(name, format, value);
    store.setState({ value, unreadable: false });
    return value;
  }

  return {
    ...store,
    load: () => mutex(readOnce),

    /** Saves `change(value)` and gives it back. Rejects with a SaveError. */
    update: (change) =>
      mutex(async () => {
        await readOnce();
        const { value, unreadable } = store.getState();
        if (unreadable)
          throw new SaveError('Couldn’t save, because earlier data can’t be read. See Settings.');
        const changed = change(value);
        if (changed === value) return value;
        if (!fits(changed) && fits(value))
          throw new SaveError(`There is no room for more ${title}. Remove some first.`);
        return save(changed);
      }),

    /** Sets an unreadable record aside and begins a new one. */
    startOver: (now) =>
      mutex(async () => {
        await readOnce();
        if (!store.getState().unreadable) return;
        await userData.setAside(name, now);
        await save(initial);
      }),
  };
}
