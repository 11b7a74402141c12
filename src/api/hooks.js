// Hooks that know nothing of rivers.
import { useEffect, useRef, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

/** `list`, as the same array for as long as its items are the same. */
export const useSameList = (list) => useShallow(() => list)();

/** Turns true, for good, once a frame has been drawn since `isDue`. */
export function useFrameAfter(isDue) {
  const [hasPassed, setHasPassed] = useState(false);
  useEffect(() => {
    if (!isDue) return undefined;
    // React renders the change in a task of its own, which comes after this frame.
    const frame = requestAnimationFrame(() => setHasPassed(true));
    return () => cancelAnimationFrame(frame);
  }, [isDue]);
  return hasPassed;
}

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
