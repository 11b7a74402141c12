import { useMemo } from 'react';
import { withToggled } from '../../rules/favorites/list.js';
import { batchesOf, coversAll, mergeSummaries, summariesSchema } from '../../rules/favorites/summaries.js';
import { MINUTE } from '../../rules/time.js';
import { backoffMs } from './failures.js';
import { SUMMARIES_KEY } from './gauges.js';
import { useResources } from './resource.js';
import { useCore } from './services/context.js';
import { useUserStore } from './storage/stores.js';

const FRESH_FOR = 5 * MINUTE;

/** The key and the saved name leave the ids out, so that starring one more with no signal loses no row. */
export const summaryResources = (favorites) =>
  batchesOf(favorites).map((siteIds, batch) => ({
    key: [...SUMMARIES_KEY, batch],
    path: `/gauges/summaries?ids=${siteIds.join()}`,
    savedAs: `favorites ${batch}`,
    schema: summariesSchema,
    merge: mergeSummaries,
    freshMs(answer) {
      if (!coversAll(answer, siteIds)) return 0;
      // What the server is still gathering usually takes it a second or two.
      return answer.unfinished ? Math.min(backoffMs(answer.unfinished, Infinity) / 10, FRESH_FOR) : FRESH_FOR;
    },
    readingsIn: ({ summaries }) =>
      Object.fromEntries(summaries.map(({ gauge }) => [gauge.siteId, { gauge }])),
  }));

/** The favorites' `summaries` by site id, the `unknownIds` that the server has no gauge for, and their freshness. */
export function useSummaries(favorites) {
  const { results, values: answers } = useResources(summaryResources(favorites));
  const known = useMemo(
    () => ({
      summaries: new Map(answers.flatMap(({ summaries }) => summaries).map((each) => [each.siteId, each])),
      unknownIds: answers.flatMap(({ unknown }) => unknown),
    }),
    [answers],
  );
  const { value, savedAt = null } = results[0]?.data ?? {};
  return {
    ...known,
    fetchedAt: value?.fetchedAt ?? null,
    notice: value?.notice ?? null,
    savedAt,
    error: results.find(({ error }) => error)?.error ?? null,
    isFetching: results.some(({ isFetching, isStale }) => isFetching || isStale),
    refresh: () => Promise.all(results.map(({ refetch }) => refetch())),
  };
}

export function useFavorites() {
  const { clock } = useCore();
  const { value: favorites, unreadable, update } = useUserStore('favorites');
  return { favorites, unreadable, toggle: (gauge) => update((all) => withToggled(all, gauge, clock.now())) };
}

/** "My range" by site id. `setRange(siteId, null)` removes one. */
export function useRanges() {
  const { value: ranges, update } = useUserStore('ranges');
  const setRange = (siteId, range) =>
    update(({ [siteId]: _previous, ...others }) => (range ? { ...others, [siteId]: range } : others));
  return { ranges, setRange };
}
