import { useEffect, useMemo, useState } from 'react';
import { distanceMeters } from '../../../rules/geo.js';
import { GAUGE_REACH_M, judgeFix } from '../../../rules/rivers/proximity.js';
import { useLocation, useNow, useStoreInFront } from '../device/hooks.js';
import { useFavorites, useRanges } from '../favorites.js';
import { useGauge, useRefreshGauges } from '../gauges.js';
import { useFrameAfter } from '../hooks.js';
import { useAlerts, useOutlook } from '../outlook.js';
import { gaugeReportsResource } from '../reports.js';
import { useWaterAt } from '../rivers.js';
import { useCore } from '../services/context.js';
import { useUnits } from '../settings.js';
import { useBanner } from './banner.js';

const CHART_HEAD_START_MS = 600;

/** The screen is built in stages, so that nothing slows what is above it: numbers, chart, then the rest. */
export function useStages(chartIsLoading) {
  const [headStartIsOver, setHeadStartIsOver] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHeadStartIsOver(true), CHART_HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);

  const showsChart = useFrameAfter(true);
  const showsRest = useFrameAfter(showsChart && (headStartIsOver || !chartIsLoading));
  return { showsChart, showsRest };
}

/**
 * All that is known of one gauge. `view` is what most of its sections draw from. A favorite keeps the
 * `name` of a gauge that is gone. `toggleFavorite` is null where there is nothing to star.
 * Nothing is asked for until `loading.enabled`.
 */
export function useDetail(siteId, loading) {
  const { queryClient } = useCore();
  const now = useNow();
  // Requests leave in this order, and none waits for another.
  const reading = useGauge(siteId, loading);
  const { gauge, findGauge, normals, status } = reading;
  const check = useAlerts(siteId, { ...loading, now });
  const outlook = useOutlook(siteId, { ...loading, findGauge, now });

  const { favorites, toggle } = useFavorites();
  const { ranges, setRange } = useRanges();
  const favorite = favorites.find((each) => each.siteId === siteId);
  const place = gauge ?? favorite;
  const refreshGauge = useRefreshGauges([siteId]);
  const refreshReports = () => queryClient.refetchQueries({ queryKey: gaugeReportsResource(siteId).key });

  return {
    status,
    name: place?.name ?? null,
    normals,
    check,
    view: { gauge, outlook, range: ranges[siteId], units: useUnits(), now },
    banner: useBanner(reading),
    isFavorite: Boolean(favorite),
    toggleFavorite: place ? () => toggle(place) : null,
    saveRange: (range) => setRange(siteId, range),
    refresh: () => Promise.all([refreshGauge(), refreshReports()]),
  };
}

/** The user's entries for one gauge, newest first. Behind a sheet they wait, so as not to hold up a post. */
export function useVisits(siteId) {
  const { logbook } = useCore();
  useEffect(() => void logbook.load(), [logbook]);
  const entries = useStoreInFront(logbook, (state) => state.entries);
  return useMemo(() => entries.filter((entry) => entry.siteId === siteId), [entries, siteId]);
}

/** Whether the user seems to be at the water near a gauge. It also loads the tiles that the sheet will need. */
export function useIsAtWater(gauge, { enabled = true } = {}) {
  const { fix } = useLocation({ enabled });
  const isNear = enabled && fix !== null && distanceMeters(fix, gauge) <= GAUGE_REACH_M;
  const place = useWaterAt(isNear ? fix : null, gauge.siteId);
  // Someone standing still gets no new fix here, so only the sheet judges its age.
  return place.kind === 'atWater' && judgeFix(fix, fix.at) === 'good';
}
