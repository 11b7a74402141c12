import { useEffect, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { tilesToShow } from '../../../rules/rivers/shownTiles.js';
import { tilesForView } from '../../../rules/rivers/wantedTiles.js';
import { useTiles } from './useTiles.js';

// Each change repaints every river, so tiles that trickle in are shown a few at a time.
const GATHER_MS = 400;

/** The tiles to draw for a view, `{box, zoom}` or null. It is the same array until they change. */
export function useRiverTiles(view) {
  const keys = useMemo(() => (view ? tilesForView(view) : []), [view]);
  const { tiles, awaitedKeys } = useTiles(keys);
  const [{ shown, isDue }, setShowing] = useState({ shown: [], isDue: false });

  const next = tilesToShow({ keys, tiles, awaitedKeys, shown });
  const hasNews = next.some((tile) => !shown.includes(tile));
  if ((isDue || awaitedKeys.length === 0) && !shallow(next, shown)) setShowing({ shown: next, isDue: false });

  useEffect(() => {
    if (!hasNews) return undefined;
    const timer = setTimeout(() => setShowing({ shown, isDue: true }), GATHER_MS);
    return () => clearTimeout(timer);
  }, [hasNews, shown]);

  return shown;
}
