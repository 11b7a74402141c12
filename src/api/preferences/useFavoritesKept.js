import { useQueries } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { resourceQuery } from '../resource.js';
import { useCore } from '../services/context.js';
import { useFavorites } from './useFavorites.js';

/** Keeps `resourceOf(siteId)` of every favorite fresh, and holds it in the cache at `rank`. */
export function useFavoritesKept(resourceOf, rank) {
  const core = useCore();
  const { favorites } = useFavorites();
  const resources = useMemo(() => favorites.map(({ siteId }) => resourceOf(siteId)), [favorites, resourceOf]);

  useEffect(() => {
    const paths = resources.map(({ path }) => path);
    core.cache.protect(resourceOf, paths, rank);
  }, [core, resources, resourceOf, rank]);

  useQueries({
    queries: resources.map((resource) => ({ ...resourceQuery(core, resource), notifyOnChangeProps: [] })),
  });
}
