import { useMemo, useState } from 'react';
import { joinWeeks, LAST_STEP, statesToPlay, timeOfStep } from '../../rules/map/week.js';
import { playbackProgressSchema, playbackSchema } from '../../rules/playback.js';
import { MINUTE, QUARTER_HOUR } from '../../rules/time.js';
import { useResources } from './resource.js';

const NOTHING_IN_VIEW = { tooMany: false, states: [] };

/** A state's week. The server says how far it has come while it gathers one. */
export const playbackResource = (state, onProgress) => ({
  key: ['playback', state],
  path: `/playback?state=${state}`,
  schema: playbackSchema,
  freshMs: ({ partial }) => (partial ? MINUTE : QUARTER_HOUR),
  onPending: (body) => onProgress?.(playbackProgressSchema.parse(body).progress),
});

/**
 * The week of the states in view. `week` holds those that have arrived, or is null. `loading` and `failed`
 * name the others, and `progress` runs from 0 to 1 over them all. `freshness` is for `useBanner`.
 */
export function useWeek(gaugeData, view, { enabled }) {
  const { gauges } = gaugeData;
  const [progressOf, setProgressOf] = useState({});
  const { tooMany, states } = useMemo(
    () => (view ? statesToPlay(gauges, view) : NOTHING_IN_VIEW),
    [gauges, view],
  );

  const resourceOf = (state) =>
    playbackResource(state, (progress) => setProgressOf((all) => ({ ...all, [state]: progress })));
  const { results: queries, values: playbacks } = useResources(states.map(resourceOf), { enabled });
  const week = useMemo(() => joinWeeks(playbacks), [playbacks]);

  const statesThat = (test) => states.filter((_, index) => !queries[index].data && test(queries[index]));
  const loading = statesThat((query) => !query.isError);
  const remaining = loading.reduce((sum, state) => sum + 1 - (progressOf[state] ?? 0), 0);
  const error = queries.find((query) => query.data && query.isError)?.error ?? gaugeData.error;

  return {
    week,
    freshness: { ...gaugeData, error, shownAt: week ? timeOfStep(week.start, LAST_STEP) : undefined },
    tooMany,
    empty: view !== null && gauges.length > 0 && !tooMany && states.length === 0,
    partial: playbacks.some((playback) => playback.partial),
    loading,
    failed: statesThat((query) => query.isError),
    progress: 1 - remaining / Math.max(1, states.length),
    retry: () => queries.filter((query) => query.isError).forEach((query) => query.refetch()),
  };
}
