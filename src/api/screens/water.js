// The river's screen and the creek's sheet.
import { useMemo } from 'react';
import { pickLanes, weekOf } from '../../../rules/chart/riverWeek.js';
import { creekNear, tilesForCreek } from '../../../rules/creeks/creek.js';
import { riverOf } from '../../../rules/gauges/rivers.js';
import { areaOf } from '../../../rules/geo.js';
import { useLocation } from '../device/hooks.js';
import { seriesResource, useGauges } from '../gauges.js';
import { useSameList } from '../hooks.js';
import { isAwaited, useResources } from '../resource.js';
import { useTiles } from '../rivers.js';
import { useBanner } from './banner.js';

/** Props for `RiverScreen`, for the river that a gauge stands on. */
export function useRiver(siteId, now) {
  const all = useGauges({ wholeCountry: true });
  const { gauges, status } = all;
  const river = useMemo(() => (status === 'ready' ? riverOf(gauges, siteId) : []), [gauges, status, siteId]);
  const { results } = useResources(pickLanes(river).map((gauge) => seriesResource(gauge.siteId)));
  const series = useSameList(results.map(({ data }) => data?.value));
  return {
    river,
    status,
    weeks: useMemo(
      () => pickLanes(river).map((gauge, at) => weekOf(gauge, series[at], now)),
      [river, series, now],
    ),
    isLoadingWeek: results.some(isAwaited),
    banner: useBanner(all),
    onRetry: all.refresh,
  };
}

/** The mapped water that the user stands at: `nearest` is a `creekNear`, and `isMapped` says that null means none. */
export function useWaterHere() {
  const location = useLocation({ precise: true });
  const { fix } = location;
  const keys = fix ? tilesForCreek(fix) : [];
  const { tiles, awaitedKeys } = useTiles(keys, { urgent: true });
  const isSearching = !fix || awaitedKeys.length > 0;
  return {
    location,
    isSearching,
    area: fix && areaOf(fix),
    isMapped: tiles.length > 0 && tiles.length === keys.length,
    nearest: useMemo(() => (isSearching ? null : creekNear(fix, tiles)), [isSearching, fix, tiles]),
  };
}
