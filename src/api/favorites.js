import { toIso } from '../../rules/time.js';
import { useCore } from './services/context.js';
import { useUserStore } from './storage/stores.js';

export function useFavorites() {
  const { clock } = useCore();
  const { value: favorites, unreadable, update } = useUserStore('favorites');

  const toggle = ({ siteId, name, lat, lon }) =>
    update((all) => {
      const others = all.filter((favorite) => favorite.siteId !== siteId);
      if (others.length < all.length) return others;
      return [...all, { siteId, name, lat, lon, addedAt: toIso(clock.now()) }];
    });

  return { favorites, unreadable, toggle };
}

/** "My range" by site id. `setRange(siteId, null)` removes one. */
export function useRanges() {
  const { value: ranges, update } = useUserStore('ranges');
  const setRange = (siteId, range) =>
    update(({ [siteId]: _previous, ...others }) => (range ? { ...others, [siteId]: range } : others));
  return { ranges, setRange };
}
