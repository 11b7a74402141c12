import { useRef, useState } from 'react';

/**
 * For a form that closes once one of its actions succeeds. `run(name, action)` makes it `busyWith` that name,
 * which only a failure undoes. While it is busy, `run` does nothing.
 */
export function useClosingAction() {
  const [busyWith, setBusyWith] = useState(null);
  // A second tap can come before the button has been drawn as busy.
  const isBusy = useRef(false);

  async function run(name, action) {
    if (isBusy.current) return;
    isBusy.current = true;
    setBusyWith(name);
    try {
      await action();
    } catch (error) {
      isBusy.current = false;
      setBusyWith(null);
      throw error;
    }
  }

  return { busyWith, run };
}
