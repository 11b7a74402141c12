import { useMemo } from 'react';
import { nearbyLists } from '../../../rules/gauges/nearby.js';
import { useOffline } from '../device/connection.js';
import { useNow } from '../device/hooks.js';
import { DELAYED_AFTER } from '../gauges.js';

/** The flowing gauges near `fix`, from what `useGauges` gave. */
export function useFlowingNear({ gauges, fetchedAt }, fix) {
  const now = useNow();
  // Saved data is judged as of its download, so that no signal never reads as dry creeks.
  const judgedAt = useOffline() || now - fetchedAt > DELAYED_AFTER ? fetchedAt : now;
  return useMemo(() => {
    if (!fix) return [];
    const { danger, flowing } = nearbyLists({ gauges, point: fix, judgedAt, now });
    return [...danger, ...flowing];
  }, [gauges, fix, judgedAt, now]);
}
