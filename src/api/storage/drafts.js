import PQueue from 'p-queue';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { logFault } from '../failures.js';
import { useCore } from '../services/context.js';

// iOS rewrites its whole index at each write, so not at every keystroke.
const WRITE_EVERY_MS = 300;

const merge = (stored, latest) =>
  Object.fromEntries(Object.entries({ ...stored, ...latest }).filter(([, draft]) => draft !== null));

/** What the entry forms hold. It changes at once, as typing needs, and its `record` follows. */
export function createDrafts(record) {
  const store = createStore(() => ({}));
  const queue = new PQueue({ interval: WRITE_EVERY_MS, intervalCap: 1 });
  // The form still has what could not be written, and Save will say if storage is failing.
  const write = () => record.update((stored) => merge(stored, store.getState())).catch(logFault);

  return {
    ...store,
    set(key, draft) {
      store.setState({ [key]: draft });
      if (queue.size === 0) queue.add(write);
    },
    remove(key) {
      store.setState({ [key]: null });
      return write();
    },
  };
}

/** Every draft, by the end of its form's address. */
export function useDrafts() {
  const { stores, drafts } = useCore();
  return merge(useStore(stores.drafts).value, useStore(drafts));
}
