import { useNow } from '../device/useNow.js';
import { useBanner } from '../gauges/useBanner.js';
import { useGauge } from '../gauges/useGauge.js';
import { useRefreshGauges } from '../gauges/useRefreshGauges.js';
import { useSeries } from '../gauges/useSeries.js';
import { useAlerts } from '../outlook/useAlerts.js';
import { useOutlook } from '../outlook/useOutlook.js';
import { useFavorites } from '../preferences/useFavorites.js';
import { useRanges } from '../preferences/useRanges.js';
import { useUnits } from '../preferences/useSettings.js';
import { useSaveRiversAround } from '../rivers/useSaveRiversAround.js';

/**
 * All that is known of one gauge. `view` is what most of its sections draw from. A favorite keeps the
 * `name` of a gauge that is gone. `toggleFavorite` is null where there is nothing to star.
 */
export function useDetail(siteId) {
  // Requests leave in this order, and none waits for another.
  const series = useSeries(siteId);
  const reading = useGauge(siteId);
  const check = useAlerts(siteId);
  const outlook = useOutlook(siteId);
  const { gauge, normals, status } = reading;
  useSaveRiversAround(gauge);

  const { favorites, toggle } = useFavorites();
  const { ranges, setRange } = useRanges();
  const favorite = favorites.find((each) => each.siteId === siteId);
  const place = gauge ?? favorite;

  return {
    status,
    name: place?.name ?? null,
    series,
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
