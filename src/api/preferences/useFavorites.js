import { toIso } from '../../../rules/time.js';
import { useCore } from '../services/context.js';
import { usePreference } from './usePreference.js';

export function useFavorites() {
  const { clock } = useCore();
  const { value: favorites, unreadable, update } = usePreference('favorites');

  const toggle = ({ siteId, name, lat, lon }) =>
    update((all) => {
      const others = all.filter((favorite) => favorite.siteId !== siteId);
      if (others.length < all.length) return others;
      return [...all, { siteId, name, lat, lon, addedAt: toIso(clock.now()) }];
    });

  return { favorites, unreadable, toggle };
}
