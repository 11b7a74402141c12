import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { areaOf, widenToWholeDegrees } from '../../../rules/geo.js';
import { seenAt } from '../../../rules/reports/delay.js';
import { areasOf, reportsToShow, withCountedAreas } from '../../../rules/reports/lists.js';
import { noticeWords } from '../../../rules/reports/messages.js';
import { deletionOf, isOwnReport, withoutNotice } from '../../../rules/reports/outbox.js';
import { MINUTE, SECOND, toIso } from '../../../rules/time.js';
import { useOffline } from '../device/connection.js';
import { useIsVisible, useNow, useStoreInFront } from '../device/hooks.js';
import { useGauges } from '../gauges.js';
import {
  bestListFor,
  boxReportsResource,
  gaugeReportsResource,
  newestBoxList,
  reportAreasResource,
} from '../reports.js';
import { resourceQuery, useResource } from '../resource.js';
import { useCore } from '../services/context.js';
import { useUserStore } from '../storage/stores.js';

const REFRESH_EVERY = 2 * MINUTE;

function statusOf(list, isCutOff, now) {
  if (isCutOff) return list ? 'saved' : 'error';
  // An old list is shown while it is renewed, but cannot vouch that there are no reports.
  return list && now - list.savedAt < 2 * REFRESH_EVERY ? 'ready' : 'loading';
}

/**
 * A list as `reportsToShow` makes it, so with the user's own reports from anywhere: filter it by place.
 * `status` is 'loading', 'ready', 'saved' (cannot be renewed) or 'error'. `chooseList(queryClient, own)` gives
 * the data to show.
 */
function useReportList(resource, { enabled = true, chooseList }) {
  const core = useCore();
  const isVisible = useIsVisible();
  const options = resourceQuery(core, resource);
  const query = useQuery({
    ...options,
    // A screen behind another loads its list once, and renews it on coming back.
    enabled: ({ state }) => enabled && (isVisible || !state.data),
    refetchInterval: (self) => (self.state.error ? options.refetchInterval(self) : REFRESH_EVERY),
  });
  const list = chooseList(core.queryClient, query.data);
  const outbox = useStoreInFront(core.stores.outbox, (state) => state.value);
  const now = useNow();
  const { lagMs } = resource;

  const reports = useMemo(() => {
    const listed = { reports: list?.value.reports ?? [], listedAt: list ? list.savedAt - lagMs : 0 };
    return reportsToShow(listed, outbox, now);
  }, [list, lagMs, outbox, now]);

  return {
    reports,
    status: statusOf(list, useOffline() || query.isError, now),
    truncated: list?.value.truncated ?? false,
    savedAt: list?.savedAt ?? null,
    retry: () => query.refetch(),
  };
}

/** The reports of a place in `area`, at once from what the Map has loaded, and what their cards can do. */
function usePlaceReports(resource, area, isHere) {
  const { outbox, toasts } = useCore();
  const list = useReportList(resource, {
    chooseList: (queryClient, own) => bestListFor(queryClient, area, own),
  });
  return {
    ...list,
    reports: list.reports.filter(isHere),
    flag: ({ id }) =>
      outbox.flag(id).then(() => toasts.success('Flagged, and hidden on this phone'), toasts.failure),
    withdraw: (report) =>
      outbox.withdraw({ id: report.id, river: null, at: toIso(seenAt(report)) }).catch(toasts.failure),
  };
}

/** A gauge's reports: the `list` that `GaugeReports` draws. */
export function useGaugeReports(siteId) {
  const gauge = useGauges({ enabled: false }).find(siteId);
  const isHere = (report) => report.siteId === siteId;
  return usePlaceReports(gaugeReportsResource(siteId), gauge && areaOf(gauge), isHere);
}

/** One 0.05° area's reports. */
export function useAreaReports({ lat, lon }) {
  const isHere = ({ areaLat, areaLon }) => areaLat === lat && areaLon === lon;
  return usePlaceReports(boxReportsResource([lon, lat, lon, lat]), { lat, lon }, isHere);
}

export const useIsOwnReport = (id) => isOwnReport(useUserStore('outbox').value, id);

// Panning back and forth asks for nothing twice.
const FRESH_FOR = 30 * SECOND;
const NO_BOX = [0, 0, 0, 0];

/**
 * `[{lat, lon, label, count}]` for the Map's view. A null `box` asks for nothing. The reports themselves are
 * loaded, so that they can be read without signal, and areas are counted by the server only if they are too many.
 */
export function useReportAreas(box) {
  const wholeDegrees = widenToWholeDegrees(box ?? NO_BOX);
  const { reports, truncated } = useReportList(boxReportsResource(wholeDegrees, FRESH_FOR), {
    enabled: Boolean(box),
    chooseList: (queryClient, own) => own ?? newestBoxList(queryClient, ([west, , east]) => west !== east),
  });
  const { data } = useResource(reportAreasResource(wholeDegrees), { enabled: Boolean(box) && truncated });
  const counted = truncated ? data?.areas : undefined;
  const now = useNow();
  return useMemo(() => withCountedAreas(areasOf(reports), counted ?? [], now), [reports, counted, now]);
}

/** The oldest word on a discarded or deleted report that the user has not acknowledged, or null. */
export function useOutboxNotice() {
  const { value, update } = useUserStore('outbox');
  const now = useNow();
  const [notice] = value.notices;
  if (!notice) return null;
  return {
    ...noticeWords(notice, deletionOf(value, notice.id), now),
    onDismiss: () => update((outbox) => withoutNotice(outbox, notice.id)),
  };
}
