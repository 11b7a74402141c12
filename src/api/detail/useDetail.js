import { useNow } from '../device/useNow.js';
import { useBanner } from '../gauges/useBanner.js';
import { useGauge } from '../gauges/useGauge.js';
import { useRefreshGauges } from '../gauges/useRefreshGauges.js';
import { useAlerts } from '../outlook/useAlerts.js';
import { useOutlook } from '../outlook/useOutlook.js';
import { useFavorites } from '../preferences/useFavorites.js';
import { useRanges } from '../preferences/useRanges.js';
import { useUnits } from '../preferences/useSettings.js';

/**
 * All that is known of one gauge. `view` is what most of its sections draw from. A favorite keeps the
 * `name` of a gauge that is gone. `toggleFavorite` is null where there is nothing to star.
 * Nothing is asked for until `loading.enabled`.
 */
export function useDetail(siteId, loading) {
  // Requests leave in this order, and none waits for another.
  const reading = useGauge(siteId, loading);
  const { gauge, findGauge, normals, status } = reading;
  const check = useAlerts(siteId, loading);
  const outlook = useOutlook(siteId, { ...loading, findGauge });

  const { favorites, toggle } = useFavorites();
  const { ranges, setRange } = useRanges();
  const favorite = favorites.find((each) => each.siteId === siteId);
  const place = gauge ?? favorite;

  return {
    status,
    name: place?.name ?? null,
    normals,
    check,
    view: { gauge, outlook, range: ranges[siteId], units: useUnits(), now: useNow() },
    banner: useBanner(reading),
    isFavorite: Boolean(favorite),
    toggleFavorite: place ? () => toggle(place) : null,
    saveRange: (range) => setRange(siteId, range),
    refresh: useRefreshGauges([siteId]),
  };
}
