import { useEffect, useMemo } from 'react';
import { GAUGE_REACH_M } from '../../../rules/rivers/proximity.js';
import { tilesAround } from '../../../rules/rivers/wantedTiles.js';
import { useFavorites } from '../preferences/useFavorites.js';
import { useCore } from '../services/context.js';
import { KEEP } from '../storage/cache.js';
import { tilePath } from './tileQuery.js';
import { useSavedTiles } from './useSavedTiles.js';

/** The water at each favorite comes first, in case the signal does not last. */
function tilesForFavorites(favorites) {
  const within = (meters) => favorites.flatMap((favorite) => tilesAround(favorite, meters));
  return [...new Set([...within(0), ...within(GAUGE_REACH_M)])];
}

/** Keeps the river map saved as far from each favorite as its reports can come from. */
export function useRiverUpkeep() {
  const { cache } = useCore();
  const { favorites } = useFavorites();
  const keys = useMemo(() => tilesForFavorites(favorites), [favorites]);
  useEffect(() => cache.protect('rivers', keys.map(tilePath), KEEP.longer), [cache, keys]);
  useSavedTiles(keys);
}
