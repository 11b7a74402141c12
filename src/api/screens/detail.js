import { useCallback, useEffect, useMemo, useState } from 'react';
import { withChartChoice } from '../../../rules/chart/choices.js';
import { CHART_DAYS } from '../../../rules/gauges/slots.js';
import { shownId } from '../../../rules/gauges/twins.js';
import { distanceMeters } from '../../../rules/geo.js';
import { RECORD_SPANS } from '../../../rules/history/chart.js';
import { dayAt } from '../../../rules/history/days.js';
import { floodsOf } from '../../../rules/history/floods.js';
import { isHighOrWillBe } from '../../../rules/history/highWater.js';
import { recordHeightBefore } from '../../../rules/history/ranking.js';
import { judgeGauge } from '../../../rules/judgment/index.js';
import { withLastAlerts } from '../../../rules/outlook/current.js';
import { currentEstimate } from '../../../rules/outlook/dryWeather.js';
import { GAUGE_REACH_M, judgeFix } from '../../../rules/rivers/proximity.js';
import { useLocation, useNow, useStoreInFront } from '../device/hooks.js';
import { useFavorites, useRanges } from '../favorites.js';
import { gaugeKey, seriesResource, useGauge } from '../gauges.js';
import { historyResource, savedHistory } from '../history.js';
import { useFrameAfter, useHasWaited } from '../hooks.js';
import { useAlerts, useOutlook } from '../outlook.js';
import { gaugeReportsResource } from '../reports.js';
import { useResource } from '../resource.js';
import { useWaterAt } from '../rivers.js';
import { useCore } from '../services/context.js';
import { useUnits } from '../settings.js';
import { useUserStore } from '../storage/stores.js';
import { useTwins } from '../twins.js';
import { useBanner } from './banner.js';

const CHART_HEAD_START_MS = 600;
const LONG_CHART_DAYS = 30;

/** The screen is built in stages, so that nothing slows what is above it: numbers, chart, then the rest. */
export function useStages(chartIsLoading) {
  const headStartIsOver = useHasWaited(CHART_HEAD_START_MS);
  const showsChart = useFrameAfter(true);
  const showsRest = useFrameAfter(showsChart && (headStartIsOver || !chartIsLoading));
  return { showsChart, showsRest };
}

/**
 * `{choice, onChoose, series}`: the `{param, span}` last chosen at this gauge, and its readings. The usual
 * 14 days stand in for a longer span until it loads, and are marked `isCutShort` if it cannot.
 */
export function useChartChoice(siteId) {
  const { value: choices, update } = useUserStore('charts');
  const [choice, setChoice] = useState(
    () => choices.find((each) => each.siteId === siteId) ?? { siteId, param: null, span: CHART_DAYS },
  );
  const onChoose = useCallback(
    (change) => {
      setChoice({ ...choice, ...change });
      update((all) => withChartChoice(all, { ...choice, ...change }));
    },
    [choice, update],
  );

  const isLonger = choice.span === LONG_CHART_DAYS;
  const usual = useResource(seriesResource(siteId));
  // The server waits for missing readings only when a person asks, and this copy may have come in the background.
  const { refresh } = usual;
  const isPartial = usual.data?.partial;
  useEffect(() => void (isPartial && refresh({ cancelRefetch: false })), [isPartial, refresh]);
  // Clarity is put in words against the river's own month.
  const hasTurbidity = usual.data?.turbidity.some((value) => value !== null) ?? false;
  const longer = useResource(seriesResource(siteId, { days: LONG_CHART_DAYS }), {
    enabled: isLonger || hasTurbidity,
  });
  const series = useMemo(() => {
    if (!isLonger) return usual;
    const isBehind = longer.error && longer.data?.fetchedAt < usual.data?.fetchedAt;
    return longer.data && !isBehind ? longer : { ...usual, isCutShort: Boolean(longer.error) };
  }, [isLonger, usual, longer]);
  return { choice, onChoose, series, month: longer.data };
}

/** A gauge's record is large, so it is fetched only once its past `isOpen` or the river is high. */
function usePast(siteId, view, { enabled, span }) {
  const { cache } = useCore();
  const [isAsked, setIsAsked] = useState(false);
  const isOpen = isAsked || RECORD_SPANS.includes(span);
  const isWanted = isOpen || Boolean(view.gauge && isHighOrWillBe(view));
  const resource = isWanted ? historyResource(siteId) : savedHistory(siteId);
  const record = useResource(resource, { enabled: enabled && (isWanted || cache.has(resource.path)) });
  const floods = useMemo(() => record.data && floodsOf(record.data), [record.data]);
  const today = dayAt(view.now);
  const recordFt = useMemo(() => (floods ? recordHeightBefore(floods, today) : null), [floods, today]);
  return { record, floods, recordFt, isOpen, onOpen: () => setIsAsked(true) };
}

/**
 * All that is known of one gauge. `view` is what most of its sections draw from. A favorite keeps the
 * `name` of a gauge that is gone. `toggleFavorite` is null where there is nothing to star.
 * Nothing is asked for until `loading.enabled`.
 */
export function useDetail(siteId, { span, ...loading }) {
  const { queryClient } = useCore();
  const now = useNow();
  // Requests leave in this order, and none waits for another.
  const reading = useGauge(siteId, loading);
  const { gauge, findGauge, normals, status } = reading;
  const ownCheck = useAlerts(siteId, { ...loading, now });
  const outlook = useOutlook(siteId, { ...loading, findGauge, now });
  const check = withLastAlerts(ownCheck, outlook, now);

  const { favorites, toggle } = useFavorites();
  const { ranges, setRange } = useRanges();
  const favorite = favorites.find((each) => each.siteId === siteId);
  const place = gauge ?? favorite;
  const refreshGauge = () =>
    queryClient.refetchQueries({ queryKey: gaugeKey(siteId), type: 'active' }, { cancelRefetch: false });
  const refreshReports = () => queryClient.refetchQueries({ queryKey: gaugeReportsResource(siteId).key });
  const estimate = gauge && currentEstimate({ gauge, outlook, alerts: check, now });
  const view = { gauge, outlook, estimate, range: ranges[siteId], units: useUnits(), now };
  const past = usePast(siteId, view, { ...loading, span });

  return {
    status,
    name: place?.name ?? null,
    normals,
    flowSiteId: reading.flowSiteId,
    check,
    view,
    past,
    judgment: gauge && judgeGauge({ ...view, alerts: check, recordFt: past.recordFt }),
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
  const twins = useTwins();
  return useMemo(
    () => entries.filter((entry) => shownId(twins, entry.siteId) === siteId),
    [entries, twins, siteId],
  );
}

/** Whether the user seems to be at the water near a gauge. It also loads the tiles that the sheet will need. */
export function useIsAtWater(gauge, { enabled }) {
  const { fix } = useLocation({ enabled });
  const isNear = enabled && fix !== null && distanceMeters(fix, gauge) <= GAUGE_REACH_M;
  const place = useWaterAt(isNear ? fix : null, gauge.siteId);
  // Someone standing still gets no new fix here, so only the sheet judges its age.
  return place.kind === 'atWater' && judgeFix(fix, fix.at) === 'good';
}
