import { useMemo } from 'react';
import { nearbyLists } from '../../../rules/gauges/nearby.js';
import { useOffline } from '../device/connection.js';
import { useNow } from '../device/hooks.js';
import { DELAYED_AFTER } from '../gauges.js';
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
