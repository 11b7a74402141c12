import { useQuery } from '@tanstack/react-query';
import { HOUR, SECOND } from '../../../rules/time.js';
import { useCore } from '../services/context.js';
import { retryDelay, tileFreshMs, tilePath, tileQuery } from './tileQuery.js';

const SCREEN_HEAD_START = SECOND;

// Favorites have hundreds of tiles, so this looks at each without decoding its paths.
async function isSaved({ cache, clock }, key) {
  const saved = await cache.get(tilePath(key));
  try {
    return saved !== null && clock.now() - saved.savedAt < tileFreshMs(JSON.parse(saved.text));
  } catch {
    return false;
  }
}

async function saveTiles(core, keys) {
  await new Promise((resolve) => setTimeout(resolve, SCREEN_HEAD_START));
  for (const key of keys) {
    if (!(await isSaved(core, key)))
      await core.queryClient.fetchQuery({ ...tileQuery(core, key), staleTime: 0 });
  }
  return true;
}

/** Saves tiles one by one in the background. It stops at a failure, and takes up the rest later. */
export function useSavedTiles(keys) {
  const core = useCore();
  useQuery({
    queryKey: ['savedTiles', keys.join()],
    queryFn: () => saveTiles(core, keys),
    // Has it run again once the cache is cleared.
    meta: { isResource: true },
    enabled: keys.length > 0,
    staleTime: HOUR,
    refetchInterval: ({ state }) => state.error !== null && retryDelay(state),
    notifyOnChangeProps: [],
  });
}
