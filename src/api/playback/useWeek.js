import { useQueries } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { joinWeeks, LAST_STEP, statesToPlay, timeOfStep } from '../../../rules/map/week.js';
import { useIsVisible } from '../device/useIsVisible.js';
import { useCore } from '../services/context.js';
import { useSameList } from '../useSameList.js';
import { playbackQuery } from './playbackQuery.js';

const NOTHING_IN_VIEW = { tooMany: false, states: [] };

/**
 * The week of the states in view. `week` holds those that have arrived, or is null. `loading` and `failed`
 * name the others, and `progress` runs from 0 to 1 over them all. `freshness` is for `useBanner`.
 */
export function useWeek(gauges, view) {
  const core = useCore();
  const enabled = useIsVisible();
  const [progressOf, setProgressOf] = useState({});
  const { tooMany, states } = useMemo(
    () => (view ? statesToPlay(gauges, view) : NOTHING_IN_VIEW),
    [gauges, view],
  );

  const noteProgress = (state) => (progress) => setProgressOf((all) => ({ ...all, [state]: progress }));
  const queries = useQueries({
    queries: states.map((state) => ({ ...playbackQuery(core, state, noteProgress(state)), enabled })),
  });
  const playbacks = useSameList(queries.flatMap((query) => query.data?.value ?? []));
  const week = useMemo(() => joinWeeks(playbacks), [playbacks]);

  const statesThat = (test) => states.filter((_, index) => !queries[index].data && test(queries[index]));
  const loading = statesThat((query) => !query.isError);
  const remaining = loading.reduce((sum, state) => sum + 1 - (progressOf[state] ?? 0), 0);

  const end = week && timeOfStep(week.start, LAST_STEP);
  const error = queries.find((query) => query.data && query.isError)?.error;

  return {
    week,
    freshness: { fetchedAt: end, savedAt: end, error },
    tooMany,
    empty: view !== null && gauges.length > 0 && !tooMany && states.length === 0,
    partial: playbacks.some((playback) => playback.partial),
    loading,
    failed: statesThat((query) => query.isError),
    progress: 1 - remaining / Math.max(1, states.length),
    retry: () => queries.filter((query) => query.isError).forEach((query) => query.refetch()),
  };
}
