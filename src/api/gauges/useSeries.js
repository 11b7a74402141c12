import { useFavoritesKept } from '../preferences/useFavoritesKept.js';
import { KEEP } from '../storage/cache.js';
import { useResource } from '../useResource.js';
import { gaugeResource, seriesResource } from './resources.js';

/** A gauge's last 14 days. */
export const useSeries = (siteId) => useResource(seriesResource(siteId));

export function useFavoriteChartUpkeep() {
  useFavoritesKept(seriesResource, KEEP.last);
  useFavoritesKept(gaugeResource, KEEP.last);
}
