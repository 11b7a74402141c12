import { useShallow } from 'zustand/react/shallow';

/** `list`, as the same array for as long as its items are the same. */
export const useSameList = (list) => useShallow(() => list)();
