import { createStore } from 'zustand/vanilla';
import { createTurns } from './turns.js';
import { SaveError } from './userData.js';

/** One record of the user's as a zustand store of `{value, unreadable}`. It changes only once saved. */
export function createUserStore(userData, { name, initial, ...format }) {
  const store = createStore(() => ({ value: initial, unreadable: false }));
  const inTurn = createTurns();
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
    load: () => inTurn(readOnce),

    /** Saves `change(value)` and gives it back. Rejects with a SaveError. */
    update: (change) =>
      inTurn(async () => {
        await readOnce();
        const { value, unreadable } = store.getState();
        if (unreadable)
          throw new SaveError('Couldn’t save, because earlier data can’t be read. See Settings.');
        const changed = change(value);
        return changed === value ? value : save(changed);
      }),

    /** Sets an unreadable record aside and begins a new one. */
    startOver: (now) =>
      inTurn(async () => {
        await readOnce();
        if (!store.getState().unreadable) return;
        await userData.setAside(name, now);
        await save(initial);
      }),
  };
}
