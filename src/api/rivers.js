import PQueue from 'p-queue';
import { useEffect, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { areaOf } from '../../rules/geo.js';
import { couldChange, locateWater } from '../../rules/rivers/proximity.js';
import { tilesToShow } from '../../rules/rivers/shownTiles.js';
import { gaugesInReach, tilesAround, tilesForFix, tilesForView } from '../../rules/rivers/wantedTiles.js';
import { isDoubtful, tileSchema } from '../../rules/rivers/wire.js';
import { DAY, MINUTE, SECOND } from '../../rules/time.js';
import { METERS_PER_MILE } from '../../rules/units.js';
import { gaugeResource, GAUGES_KEY, useGauges } from './gauges.js';
import { useHasWaited, useSameList } from './hooks.js';
import { isAwaited, useResource, useResources, yieldTo } from './resource.js';
import { useCore } from './services/context.js';
import { PRIORITY } from './sync/queue.js';

// Each change repaints every river, so tiles that trickle in are shown a few at a time.
const GATHER_MS = 400;
// Someone who is known to be at the water waits no longer than this to learn whose gauge it is.
const GAUGE_TIMEOUT = 8 * SECOND;
const A_WALK_M = 2 * METERS_PER_MILE;
const LOADING = { kind: 'loading' };

export const tileResource = (key) => ({
  key: ['rivers', 'tile', key],
  path: `/flowlines/${key}`,
  schema: tileSchema,
  // Rivers hardly move, but a tile also names its gauges, and those come and go.
  freshMs: (tile) => (isDoubtful(tile) ? 10 * MINUTE : 7 * DAY),
  skim: ({ partial, lines }) => ({ partial, lines: [...lines] }),
  timeoutMs: 45 * SECOND,
  slow: true,
});

/** A phone opens as few as four connections to a host, and a tile can wait long on the river feed. */
export const createTileQueue = () => new PQueue({ concurrency: 3 });

/** Tiles yield to gauges and charts, unless they are `urgent` because someone is waiting to post. */
export function queuedTile({ queryClient, tileQueue }, key, urgent) {
  const afterGauges = (start) => () => yieldTo(queryClient, { queryKey: GAUGES_KEY }).then(start);
  // Those asked for last are on screen now, so they go ahead of any that the user has panned past.
  const schedule = (start) =>
    tileQueue.add(urgent ? start : afterGauges(start), { priority: urgent ? Infinity : Date.now() });
  return { ...tileResource(key), schedule };
}

/** Those of the tiles that have loaded, and the keys of those that have neither loaded nor failed. */
export function useTiles(wantedKeys, { urgent } = {}) {
  const core = useCore();
  const keys = useSameList(wantedKeys);
  const resources = useMemo(() => keys.map((key) => queuedTile(core, key, urgent)), [core, keys, urgent]);
  const { results, values: tiles } = useResources(resources);
  return { tiles, awaitedKeys: useSameList(keys.filter((_key, i) => isAwaited(results[i]))) };
}

/** The tiles to draw for a view, `{box, zoom}` or null. It is the same array until they change. */
export function useRiverTiles(view) {
  const keys = useMemo(() => (view ? tilesForView(view) : []), [view]);
  const { tiles, awaitedKeys } = useTiles(keys);
  const [{ shown, isDue }, setShowing] = useState({ shown: [], isDue: false });

  const next = tilesToShow({ keys, tiles, awaitedKeys, shown });
  const hasNews = next.some((tile) => !shown.includes(tile));
  if ((isDue || awaitedKeys.length === 0) && !shallow(next, shown)) setShowing({ shown: next, isDue: false });

  useEffect(() => {
    if (!hasNews) return undefined;
    const timer = setTimeout(() => setShowing({ shown, isDue: true }), GATHER_MS);
    return () => clearTimeout(timer);
  }, [hasNews, shown]);

  return shown;
}

/** Saves the river map around an opened gauge, so that posting from its water works without signal. */
export function useSaveRiversAround({ lat, lon }) {
  const { sync } = useCore();
  useEffect(() => {
    const resources = tilesAround({ lat, lon }, A_WALK_M).map(tileResource);
    return sync.addPlan(() => resources.map((resource) => ({ resource, priority: PRIORITY.spots })));
  }, [sync, lat, lon]);
}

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

/** Where a fix stands, as `locateWater` says it, or `{kind: 'loading'}`. */
export function useWaterAt(fix, preferredSiteId) {
  const { gauges, awaitsGauges } = useGaugesInReach(fix, preferredSiteId);
  const keys = useSameList(fix ? tilesForFix(fix, gauges) : []);
  const { tiles, awaitedKeys } = useTiles(keys, { urgent: true });
  const isOverdue = useHasWaited(GAUGE_TIMEOUT, keys);

  return useMemo(() => {
    if (!fix) return LOADING;
    const known = { point: fix, gauges, tiles, preferredSiteId };
    const place = locateWater(known);
    if (place.kind === 'atWater' && isOverdue) return place;
    return (awaitsGauges && !place.gauge) || couldChange(place, known, awaitedKeys) ? LOADING : place;
  }, [fix, gauges, tiles, preferredSiteId, isOverdue, awaitsGauges, awaitedKeys]);
}
