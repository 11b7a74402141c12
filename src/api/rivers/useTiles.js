import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useCore } from '../services/context.js';
import { useSameList } from '../useSameList.js';
import { tileQuery } from './tileQuery.js';

/** Those of the tiles that have loaded, and the keys of those that have neither loaded nor failed. */
export function useTiles(wantedKeys) {
  const core = useCore();
  const keys = useSameList(wantedKeys);
  const queries = useMemo(() => keys.map((key) => tileQuery(core, key)), [core, keys]);
  const results = useQueries({ queries });
  const isAwaited = (_key, i) => !results[i].data && !results[i].isFetchedAfterMount;
  return {
    tiles: useSameList(results.flatMap(({ data }) => data?.value ?? [])),
    awaitedKeys: useSameList(keys.filter(isAwaited)),
  };
}
