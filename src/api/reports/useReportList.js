import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { reportsToShow } from '../../../rules/reports/lists.js';
import { MINUTE } from '../../../rules/time.js';
import { useIsVisible } from '../device/useIsVisible.js';
import { useNow } from '../device/useNow.js';
import { useOffline } from '../device/useOffline.js';
import { useStoreInFront } from '../device/useStoreInFront.js';
import { resourceQuery } from '../resource.js';
import { useCore } from '../services/context.js';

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
export function useReportList(resource, { enabled = true, chooseList }) {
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
    savedAt: list?.savedAt ?? null,
    retry: () => query.refetch(),
  };
}
