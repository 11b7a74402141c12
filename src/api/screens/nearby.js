import { useMemo } from 'react';
import { DELAYED_AFTER } from '../../../rules/gauges/banner.js';
import { nearbyLists } from '../../../rules/gauges/nearby.js';
import { judgeGauge } from '../../../rules/judgment/index.js';
import { useOffline } from '../device/connection.js';
import { useNow } from '../device/hooks.js';
import { useFavorites, useRanges } from '../favorites.js';
import { useOutlook } from '../outlook.js';
import { useSettings } from '../settings.js';

/** `nearbyLists` around `fix`, from what `useGauges` gave, or null with no fix. */
export function useNearbyLists({ gauges, fetchedAt }, fix) {
  const now = useNow();
  const { hideSmallCreeks } = useSettings().settings;
  // Saved data is judged as of its download, so that no signal never reads as dry creeks.
  const judgedAt = useOffline() || now - fetchedAt > DELAYED_AFTER ? fetchedAt : now;
  return useMemo(
    () => fix && nearbyLists({ gauges, point: fix, judgedAt, now, hideSmallCreeks }),
    [gauges, fix, judgedAt, now, hideSmallCreeks],
  );
}

/** A favorite, or a gauge with a range, is judged with its forecast, so that "In range" never hides a rise. */
export function useRowJudgment({ gauge, units, now }) {
  const range = useRanges().ranges[gauge.siteId];
  const isFavorite = useFavorites().favorites.some(({ siteId }) => siteId === gauge.siteId);
  const outlook = useOutlook(gauge.siteId, { enabled: isFavorite || Boolean(range), now });
  return useMemo(
    () => judgeGauge({ gauge, outlook, range, units, now }),
    [gauge, outlook, range, units, now],
  );
}
