import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useCore } from '../services/context.js';
import { tileQuery } from './tileQuery.js';

/** The list that `choose(previous)` gives, as the same array for as long as its items are the same. */
export function useStableList(choose) {
  const [previous, setPrevious] = useState([]);
  const list = choose(previous);
  if (shallow(list, previous)) return previous;
  setPrevious(list);
  return list;
}

/** Those of the tiles that have loaded, and the keys of those that have neither loaded nor failed. */
export function useTiles(keys) {
  const core = useCore();
  const results = useQueries({ queries: keys.map((key) => tileQuery(core, key)) });
  const isAwaited = (_key, i) => !results[i].data && !results[i].isFetchedAfterMount;
  return {
    tiles: useStableList(() => results.flatMap(({ data }) => data?.value ?? [])),
    awaitedKeys: useStableList(() => keys.filter(isAwaited)),
  };
}
