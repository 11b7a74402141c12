import { useDeferredValue } from 'react';

/** Leaves its children out of the first frame, so that what is above them appears sooner. */
export function AfterFirstDraw({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
