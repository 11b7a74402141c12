import { useEffect, useMemo, useState } from 'react';
import { areaOf } from '../../../rules/geo.js';
import { couldChange, locateWater } from '../../../rules/rivers/proximity.js';
import { gaugesInReach, tilesForFix } from '../../../rules/rivers/wantedTiles.js';
import { SECOND } from '../../../rules/time.js';
import { gaugeResource } from '../gauges/resources.js';
import { useGauges } from '../gauges/useGauges.js';
import { useCore } from '../services/context.js';
import { useResource } from '../useResource.js';
import { useSameList } from '../useSameList.js';
import { laneOf, tilePath } from './tileQuery.js';
import { useTiles } from './useTiles.js';

const LOADING = { kind: 'loading' };
// Someone who is known to be at the water waits no longer than this to learn whose gauge it is.
const PATIENCE = 8 * SECOND;

/** The gauges in reach of the fix's cell. The preferred one does not wait for the country's list. */
function useGaugesInReach(fix, preferredSiteId) {
  const all = useGauges();
  useResource(gaugeResource(preferredSiteId), {
    enabled: preferredSiteId !== null && !all.find(preferredSiteId),
  });
  const { lat, lon } = fix ? areaOf(fix) : {};
  const gauges = useMemo(
    () => (lat === undefined ? [] : gaugesInReach({ lat, lon }, all.gauges)),
    [lat, lon, all.gauges],
  );
  return { gauges, awaitsGauges: all.status === 'loading' };
}

function useIsOverdue(keys) {
  const [overdueKeys, setOverdueKeys] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setOverdueKeys(keys), PATIENCE);
    return () => clearTimeout(timer);
  }, [keys]);
  return overdueKeys === keys;
}

/** Where a fix stands, as `locateWater` says it, or `{kind: 'loading'}`. */
export function useWaterAt(fix, preferredSiteId = null) {
  const lane = laneOf(useCore());
  const { gauges, awaitsGauges } = useGaugesInReach(fix, preferredSiteId);
  const keys = useSameList(fix ? tilesForFix(fix, gauges) : []);
  const { tiles, awaitedKeys } = useTiles(keys);
  const isOverdue = useIsOverdue(keys);

  useEffect(() => {
    lane.hurry(keys.map(tilePath));
    return () => lane.hurry([]);
  }, [lane, keys]);

  return useMemo(() => {
    if (!fix) return LOADING;
    const known = { point: fix, gauges, tiles, preferredSiteId };
    const place = locateWater(known);
    if (place.kind === 'atWater' && isOverdue) return place;
    return (awaitsGauges && !place.gauge) || couldChange(place, known, awaitedKeys) ? LOADING : place;
  }, [fix, gauges, tiles, preferredSiteId, isOverdue, awaitsGauges, awaitedKeys]);
}
