import { notifyManager } from '@tanstack/react-query';
import memoizeOne from 'memoize-one';
import { useCallback } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { DELAYED_AFTER } from '../../rules/gauges/banner.js';
import { catalogSchema, joinColumns, latestSchema } from '../../rules/gauges/columns.js';
import { findGauge } from '../../rules/gauges/gaugeList.js';
import { withOwnReadings } from '../../rules/gauges/newer.js';
import { gaugeDetailSchema, gaugeListSchema, seriesSchema } from '../../rules/gauges/schemas.js';
import { widenToWholeDegrees } from '../../rules/geo.js';
import { DAY, MINUTE, QUARTER_HOUR, SECOND } from '../../rules/time.js';
import { useResource } from './resource.js';
import { useCore } from './services/context.js';

export const GAUGES_KEY = ['gauges'];
export const SUMMARIES_KEY = [...GAUGES_KEY, 'summaries'];
const SOON = 3 * MINUTE;
const NONE = [];

/** Readings that were old when they came, as from a server that has just started, are asked for again soon. */
const readingsFreshMs = ({ fetchedAt }, savedAt) =>
  Math.max(SOON, Math.min(QUARTER_HOUR, fetchedAt + DELAYED_AFTER - savedAt));

export const CATALOG = {
  key: [...GAUGES_KEY, 'catalog'],
  path: '/gauges/catalog',
  schema: catalogSchema,
  freshMs: DAY,
  after: SUMMARIES_KEY,
};

export const LATEST = {
  key: [...GAUGES_KEY, 'latest'],
  path: '/gauges/latest',
  schema: latestSchema,
  freshMs: readingsFreshMs,
  after: SUMMARIES_KEY,
};

/** The catalog, renewed early when it names too few of the gauges in the `latest` values. */
export const catalogFor = (latest) => ({
  ...CATALOG,
  freshMs: ({ siteIds }) => (siteIds.length < 0.99 * latest?.siteIds.length ? QUARTER_HOUR : DAY),
});

const localSchema = gaugeListSchema.and(z.object({ bbox: z.string() }));

/** The gauges of every box that the Map has loaded, which is all that a phone has until the country arrives. */
export const localResource = (bbox = '') => ({
  key: [...GAUGES_KEY, 'local'],
  path: `/gauges?bbox=${bbox}`,
  savedAs: 'local gauges',
  schema: localSchema,
  freshMs: (list, savedAt) => (list.bbox === bbox ? readingsFreshMs(list, savedAt) : 0),
  merge(list, saved) {
    const byId = new Map([...(saved?.gauges ?? []), ...list.gauges].map((gauge) => [gauge.siteId, gauge]));
    return { ...list, bbox, gauges: [...byId.values()] };
  },
});

/** The start of the key of everything that is about one gauge. */
export const gaugeKey = (siteId) => [...GAUGES_KEY, 'site', siteId];
export const gaugePath = (siteId) => `/gauges/${encodeURIComponent(siteId)}`;

export const gaugeResource = (siteId) => ({
  key: [...gaugeKey(siteId), 'reading'],
  path: gaugePath(siteId),
  schema: gaugeDetailSchema,
  freshMs: readingsFreshMs,
  readingsIn: ({ gauge }, error) => ({
    [siteId]: { gauge: error?.kind === 'rejected' ? null : gauge },
  }),
});

/** The last `days`, or with `end` (a UTC date) a past window. */
export const seriesResource = (siteId, { days = 14, end } = {}) => ({
  key: [...gaugeKey(siteId), 'series', { days, end }],
  path: `${gaugePath(siteId)}/series?days=${days}${end ? `&end=${end}` : ''}`,
  schema: seriesSchema,
  freshMs: ({ partial }) => (partial ? SOON : QUARTER_HOUR),
  timeoutMs: 30 * SECOND,
  slow: true,
  readingsIn: (series) => (end ? {} : { [siteId]: { series } }),
});

/**
 * A store of `{gauge, series}` by site id, filled from each resource's `readingsIn`. These can be ahead of the
 * country's list. Every list takes them in, so that no two screens disagree.
 */
export function createOwnReadings(queryClient, twins) {
  const store = createStore(() => ({}));
  // Under a twin's id, a gauge would be in the list twice.
  const isShown = ([siteId]) => !twins.getState()[siteId];
  twins.subscribe(() => {
    const all = Object.entries(store.getState());
    if (!all.every(isShown)) store.setState(Object.fromEntries(all.filter(isShown)), true);
  });
  // In the same batch as the query's own observers, so that a screen is drawn once for both.
  const takeIn = notifyManager.batchCalls((readings) => {
    const all = store.getState();
    const changed = Object.entries(readings)
      .filter(isShown)
      .map(([siteId, parts]) => [siteId, { ...all[siteId], ...parts }])
      .filter(([siteId, own]) => !shallow(own, all[siteId]));
    if (changed.length > 0) store.setState(Object.fromEntries(changed));
  });
  queryClient.getQueryCache().subscribe(({ type, query: { meta, state } }) => {
    const readingsIn = meta?.resource?.readingsIn;
    if (type === 'updated' && state.data && readingsIn) takeIn(readingsIn(state.data.value, state.error));
  });
  return store;
}

const countryOf = memoizeOne(joinColumns);

/**
 * Every gauge in the country. While the phone has no copy, the local gauges stand in for it, with `complete`
 * false. A list that would mislead if partial asks for the `wholeCountry`. It waits for that, and only if
 * it cannot be had makes do with the local gauges, as `isPartial`.
 */
export function useGauges({ wholeCountry = false, enabled = true } = {}) {
  const { ownReadings, queryClient } = useCore();
  const latest = useResource(LATEST, { enabled });
  const catalog = useResource(catalogFor(latest.data), { enabled });

  const complete = Boolean(catalog.data && latest.data);
  const local = queryClient.getQueryData(localResource().key);
  const listed = complete ? countryOf(catalog.data, latest.data) : (local?.value.gauges ?? NONE);
  const gauges = useStore(ownReadings, (own) => withOwnReadings(listed, own));
  const error = complete ? latest.error : (latest.error ?? catalog.error);
  const meanwhile = wholeCountry && !error ? null : local;
  const source = complete ? { value: latest.data, savedAt: latest.savedAt } : meanwhile;

  return {
    gauges,
    find: useCallback((siteId) => findGauge(gauges, siteId), [gauges]),
    complete,
    isPartial: wholeCountry && !complete,
    status: source ? 'ready' : error ? 'error' : 'loading',
    error,
    fetchedAt: source?.value.fetchedAt ?? null,
    savedAt: source?.savedAt ?? null,
    notice: source?.value.notice ?? null,
    refresh: () => Promise.all([latest.refresh(), !catalog.data && catalog.refresh()]),
  };
}

/** Loads the gauges in `box`, if any, while the phone has no copy of the country. Says if that is under way. */
export function useLocalGauges(box) {
  const { queryClient } = useCore();
  const enabled = box !== null && ![CATALOG, LATEST].every(({ key }) => queryClient.getQueryData(key));
  const { status } = useResource(localResource(box ? widenToWholeDegrees(box).join() : ''), { enabled });
  return { isLoading: enabled && status === 'loading' };
}

/**
 * One gauge, at once from the country's list and then from its own answer, whichever is newer.
 * `status` is 'loading', 'ready', 'error' or 'missing' (no such gauge, or no longer).
 */
export function useGauge(siteId, options) {
  const own = useResource(gaugeResource(siteId), options);
  // Opened from a link, the gauge's own answer goes ahead of the national download.
  const all = useGauges({ enabled: own.status !== 'loading' });
  const gauge = all.find(siteId);
  const lastFetch = !gauge || own.data?.fetchedAt >= all.fetchedAt ? { ...own, ...own.data } : all;
  const { fetchedAt = null, notice, savedAt, error } = lastFetch;
  const status = gauge ? 'ready' : own.error?.kind === 'rejected' ? 'missing' : own.status;
  const { normals = NONE, flowSiteId = null } = own.data ?? {};
  return { gauge, findGauge: all.find, normals, flowSiteId, status, error, fetchedAt, savedAt, notice };
}
