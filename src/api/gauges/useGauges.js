import { useCallback } from 'react';
import { useStore } from 'zustand';
import { bySiteId } from '../../../rules/gauges/bySiteId.js';
import { joinColumns } from '../../../rules/gauges/columns.js';
import { remember } from '../../../rules/remember.js';
import { useCore } from '../services/context.js';
import { useResource } from '../useResource.js';
import { withOwnReadings } from './ownReadings.js';
import { BOX_PATH, boxResource, CATALOG, catalogFor, LATEST } from './resources.js';

const NO_GAUGES = [];
const NO_BOX = [0, 0, 0, 0];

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
 * Every gauge in the country. While the phone has no copy, the Map's `firstBox` is loaded ahead of that
 * download and stands in for it, with `complete` false. A list that would mislead if partial asks for the
 * `wholeCountry`.
 */
export function useGauges({ firstBox = null, wholeCountry = false, enabled = true } = {}) {
  const { cache, ownReadings, queryClient } = useCore();
  const isHeld = ({ path }) => cache.has(path) || Boolean(queryClient.getQueryData([path]));
  const wantsBox = enabled && firstBox !== null && !(isHeld(CATALOG) && isHeld(LATEST));
  const box = useResource(boxResource(wantsBox ? firstBox : NO_BOX), { enabled: wantsBox });
  const wantsCountry = enabled && !(wantsBox && box.status === 'loading');
  const latest = useResource(LATEST, { enabled: wantsCountry });
  const catalog = useResource(catalogFor(latest.data), { enabled: wantsCountry });

  const complete = Boolean(catalog.data && latest.data);
  const meanwhile = complete || wholeCountry ? undefined : newestBox(queryClient);
  const source = complete ? { value: latest.data, savedAt: latest.savedAt } : meanwhile;
  const listed = complete ? joinerOf(catalog.data)(latest.data) : (source?.value.gauges ?? NO_GAUGES);
  const gauges = useStore(ownReadings, (own) => withOwnReadings(listed, own));
  const error = complete ? latest.error : (latest.error ?? catalog.error);
  const unready = error ? 'error' : 'loading';

  return {
    gauges,
    find: useCallback((siteId) => bySiteId(gauges).get(siteId) ?? null, [gauges]),
    complete,
    status: source ? 'ready' : unready,
    error,
    fetchedAt: source?.value.fetchedAt ?? null,
    savedAt: source?.savedAt ?? null,
    notice: source?.value.notice ?? null,
    refresh: () => Promise.all([latest.refresh(), !catalog.data && catalog.refresh()]),
  };
}
