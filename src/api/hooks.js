// Hooks that know nothing of rivers.
import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { messageOf } from './failures.js';
import { stopAll } from './listening.js';
import { useCore } from './services/context.js';

/** `list`, as the same array for as long as its items are the same. */
export const useSameList = (list) => useShallow(() => list)();

/** What `select()` reads from several zustand stores. */
export function useStores(stores, select) {
  const same = useSameList(stores);
  const subscribe = useCallback((redraw) => stopAll(same.map((store) => store.subscribe(redraw))), [same]);
  return useSyncExternalStore(subscribe, useShallow(select));
}

/** Whether `ms` have passed since the first draw, or since `value` last changed. */
export function useHasWaited(ms, value = true) {
  const [waitedFor, setWaitedFor] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setWaitedFor(value), ms);
    return () => clearTimeout(timer);
  }, [ms, value]);
  return waitedFor === value;
}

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
 * For a form that closes once one of its actions succeeds. `run(name, action, close)` makes it `busyWith` that
 * name, which only a `failure` undoes. While it is busy, `run` does nothing. An action can outlast the form, which
 * `isOpen()` says, and its failure is then a toast.
 */
export function useClosingAction() {
  const { toasts } = useCore();
  const [busyWith, setBusyWith] = useState(null);
  const [failure, setFailure] = useState(null);
  // A second tap can come before the button has been drawn as busy.
  const isBusy = useRef(false);
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  async function run(name, action, close) {
    if (isBusy.current) return;
    isBusy.current = true;
    setBusyWith(name);
    setFailure(null);
    try {
      await action();
      if (isOpen.current) close();
    } catch (error) {
      isBusy.current = false;
      setBusyWith(null);
      if (isOpen.current) setFailure(messageOf(error));
      else toasts.failure(error);
    }
  }

  return { busyWith, failure, setFailure, run, isOpen: () => isOpen.current };
}
