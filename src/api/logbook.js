import pLimit from 'p-limit';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { BLANK_ENTRY, entrySchema, mayBePublic, newestFirst } from '../../rules/logbook/entry.js';
import { fitsLogbook } from '../../rules/logbook/limits.js';
import { entriesToRestore } from '../../rules/logbook/merge.js';
import { titleOf } from '../../rules/logbook/text.js';
import { toIso } from '../../rules/time.js';
import { useCore } from './services/context.js';
import { SaveError } from './storage/userData.js';

const PREFIX = 'entry:';
const FORMAT = { version: 1, schema: entrySchema };

/**
 * A zustand store of `{status, entries, damagedIds}`, newest first, that changes only once a write is done.
 * Each entry is its own record, so no failed write can touch another. Writes reject with a SaveError.
 */
export function createLogbook({ userData, clock, newId }) {
  const store = createStore(() => ({ status: 'loading', entries: [], damagedIds: [] }));
  const mutex = pLimit(1);

  const isReady = () => store.getState().status === 'ready';
  const find = (id) => store.getState().entries.find((entry) => entry.id === id) ?? null;
  const entriesBut = (id) => store.getState().entries.filter((entry) => entry.id !== id);

  async function readStorage() {
    try {
      const records = await userData.readAll(PREFIX, FORMAT);
      const damaged = records.filter(({ unreadable }) => unreadable);
      store.setState({
        status: 'ready',
        entries: records.flatMap(({ value }) => value ?? []).sort(newestFirst),
        damagedIds: damaged.map(({ name }) => name.slice(PREFIX.length)),
      });
    } catch {
      store.setState({ status: 'error' });
    }
  }

  const whenRead = (task) =>
    mutex(async () => {
      if (!isReady()) await readStorage();
      if (!isReady()) throw new SaveError('Couldn’t open your logbook. Please try again.');
      return task();
    });

  async function save(fields) {
    const entry = entrySchema.parse(fields);
    const entries = [entry, ...entriesBut(entry.id)];
    if (!fitsLogbook(entries))
      throw new SaveError('Your logbook is full. Back it up, then delete some entries.');
    await userData.write(PREFIX + entry.id, FORMAT, entry);
    store.setState({ entries: entries.sort(newestFirst) });
    return entry;
  }

  async function restore(inBackup) {
    const { entries, damagedIds } = store.getState();
    const restored = new Map(entriesToRestore(entries, inBackup).map((entry) => [PREFIX + entry.id, entry]));
    for (const name of damagedIds.map((id) => PREFIX + id).filter((each) => restored.has(each))) {
      // A damaged record is replaced only if a copy of it can be kept.
      await userData.setAside(name, clock.now()).catch(() => restored.delete(name));
    }
    try {
      await userData.writeAll([...restored], FORMAT);
      return restored.size;
    } finally {
      // After a failure too, since some will have been saved.
      await readStorage();
    }
  }

  async function setDamagedAside() {
    const setAside = (name) => userData.setAside(name, clock.now()).then(() => userData.remove(name));
    const moves = store.getState().damagedIds.map((id) => setAside(PREFIX + id));
    await Promise.allSettled(moves);
    await readStorage();
    await Promise.all(moves);
  }

  return {
    ...store,
    /** Never rejects: a failure shows in `status`, and loading again tries again. */
    load: () => whenRead(() => {}).catch(() => {}),
    /** The state, once the logbook is loaded and earlier writes are done. */
    read: () => whenRead(store.getState),
    find,

    /** Saves a new entry and gives it back. What `fields` leave out is blank, or now. */
    add: (fields) =>
      whenRead(() => {
        const now = toIso(clock.now());
        const blank = { ...BLANK_ENTRY, id: newId(), at: now, createdAt: now, updatedAt: now };
        return find(fields.id) ?? save({ ...blank, ...fields });
      }),

    /**
     * Saves the fields that `change(entry)` gives, if any, over the entry as it is when its turn comes.
     * Gives the entry, or null if it has been deleted.
     */
    update: (id, change) =>
      whenRead(() => {
        const entry = find(id);
        const changes = entry && change(entry);
        return changes ? save({ ...entry, ...changes }) : entry;
      }),

    remove: (id) =>
      whenRead(async () => {
        await userData.remove(PREFIX + id);
        store.setState({ entries: entriesBut(id) });
      }),

    /** Goes on without the damaged entries, and keeps a copy of each. */
    setDamagedAside: () => whenRead(setDamagedAside),

    /** Merges a backup's entries in, and gives how many it saved. */
    restore: (inBackup) => whenRead(() => restore(inBackup)),
  };
}

/** The removal of a shared copy is queued first, so that none is left behind with no entry to delete it by. */
export async function deleteEntry({ logbook, outbox, clock }, id) {
  const entry = logbook.find(id);
  if (entry && mayBePublic(entry, clock.now())) {
    await outbox.withdraw({
      id: entry.reportId,
      river: entry.gaugeName && titleOf(entry).river,
      at: entry.at,
    });
  }
  await logbook.remove(id);
}

/** `{status, entries, damagedIds, retry}`. The logbook is read when first wanted, so launch never waits for it. */
export function useLogbook() {
  const { logbook } = useCore();
  useEffect(() => void logbook.load(), [logbook]);
  return { ...useStore(logbook), retry: logbook.load };
}
