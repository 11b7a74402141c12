import { createStore } from 'zustand/vanilla';
import { BLANK_ENTRY, entrySchema, newestFirst } from '../../../rules/logbook/entry.js';
import { toIso } from '../../../rules/time.js';
import { createTurns } from '../storage/turns.js';
import { SaveError } from '../storage/userData.js';

const PREFIX = 'entry:';
const FORMAT = { version: 1, schema: entrySchema };

/**
 * A zustand store of `{status, entries, damagedIds}`, newest first, that changes only once a write is done.
 * Each entry is its own record, so no failed write can touch another. Writes reject with a SaveError.
 */
export function createLogbook({ userData, clock, newId }) {
  const store = createStore(() => ({ status: 'loading', entries: [], damagedIds: [] }));
  const inTurn = createTurns();

  const find = (id) => store.getState().entries.find((entry) => entry.id === id) ?? null;

  async function readOnce() {
    if (store.getState().status === 'ready') return;
    try {
      const records = await userData.readAll(PREFIX, FORMAT);
      store.setState({
        status: 'ready',
        entries: records.flatMap(({ value }) => value ?? []).sort(newestFirst),
        damagedIds: records
          .filter(({ unreadable }) => unreadable)
          .map(({ name }) => name.slice(PREFIX.length)),
      });
    } catch {
      store.setState({ status: 'error' });
    }
  }

  const whenRead = (task) =>
    inTurn(async () => {
      await readOnce();
      if (store.getState().status !== 'ready')
        throw new SaveError('Couldn’t open your logbook. Please try again.');
      return task();
    });

  const entriesBut = (id) => store.getState().entries.filter((entry) => entry.id !== id);

  async function save(fields) {
    const entry = entrySchema.parse(fields);
    await userData.write(PREFIX + entry.id, FORMAT, entry);
    store.setState({ entries: [entry, ...entriesBut(entry.id)].sort(newestFirst) });
    return entry;
  }

  return {
    ...store,
    /** Never rejects: a failure shows in `status`, and loading again tries again. */
    load: () => inTurn(readOnce),
    find,

    /** Saves a new entry and gives it back. What `fields` leave out is blank, or now. */
    add: (fields) =>
      whenRead(() => {
        const now = toIso(clock.now());
        return (
          find(fields.id) ??
          save({ ...BLANK_ENTRY, id: newId(), at: now, ...fields, createdAt: now, updatedAt: now })
        );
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
  };
}
