import { useCallback } from 'react';
import { useStore } from 'zustand';
import { joinColumns } from '../../../rules/gauges/columns.js';
import { findGauge } from '../../../rules/gauges/gaugeList.js';
import { remember } from '../../../rules/remember.js';
import { useCore } from '../services/context.js';
import { useResource } from '../useResource.js';
import { withOwnReadings } from './ownReadings.js';
import { BOX_PATH, catalogFor, LATEST } from './resources.js';

const NO_GAUGES = [];

// Every screen shares one joined list, instead of building its own.
const joinerOf = remember((catalog) => remember((latest) => joinColumns(catalog, latest)));

/** The box that the Map loaded last, which is all that other screens have until the country arrives. */
function newestBox(queryClient) {
  const boxes = queryClient
    .getQueriesData({ predicate: ({ queryKey, state }) => state.data && queryKey[0].startsWith(BOX_PATH) })
    .map(([, data]) => data);
  return boxes.sort((a, b) => b.savedAt - a.savedAt)[0];
}

/**
 * Every gauge in the country. While the phone has no copy, the box from `useFirstBox` stands in for it, with
 * `complete` false. A list that would mislead if partial asks for the `wholeCountry`.
 */
export function useGauges({ wholeCountry = false, enabled = true } = {}) {
  const { ownReadings, queryClient } = useCore();
  const latest = useResource(LATEST, { enabled });
  const catalog = useResource(catalogFor(latest.data), { enabled });

  const complete = Boolean(catalog.data && latest.data);
  const meanwhile = complete || wholeCountry ? undefined : newestBox(queryClient);
  const source = complete ? { value: latest.data, savedAt: latest.savedAt } : meanwhile;
  const listed = complete ? joinerOf(catalog.data)(latest.data) : (source?.value.gauges ?? NO_GAUGES);
  const gauges = useStore(ownReadings, (own) => withOwnReadings(listed, own));
  const error = complete ? latest.error : (latest.error ?? catalog.error);
  const unready = error ? 'error' : 'loading';

  return {
    gauges,
    find: useCallback((siteId) => findGauge(gauges, siteId), [gauges]),
    complete,
    status: source ? 'ready' : unready,
    error,
    fetchedAt: source?.value.fetchedAt ?? null,
    savedAt: source?.savedAt ?? null,
    notice: source?.value.notice ?? null,
    refresh: () => Promise.all([latest.refresh(), !catalog.data && catalog.refresh()]),
  };
}
