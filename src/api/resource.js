/**
 * A resource is one GET.
 * @typedef {object} Resource
 * @property {unknown[]} key Its query key, from the general to the particular.
 * @property {string} path Also its name in the cache, unless it has a `savedAs`.
 * @property {import('zod').ZodType} schema
 * @property {number | ((value, savedAt) => number)} freshMs
 * @property {boolean} [saved] False keeps it out of the cache.
 * @property {boolean} [slow] It can wait on an outside service, so a timeout does not mean "offline".
 * @property {number} [timeoutMs]
 * @property {unknown[]} [after] The key of queries that go first.
 * @property {(start) => Promise} [schedule] Makes a screen's download wait its turn.
 * @property {(body, savedBody) => object} [merge] What to keep, given the answer and the saved one or null.
 * @property {(body) => object} [skim] Enough of a saved body for `freshMs`, where parsing it all is slow.
 * @property {(value, error) => object} [readingsIn] See `createOwnReadings`.
 * @property {(body) => void} [onPending] Hears each 202, which the server sends while it gathers the answer.
 */
import { useQueries, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { DAY, SECOND } from '../../rules/time.js';
import { isRetryable } from './failures.js';
import { useSameList } from './hooks.js';
import { listenFor } from './listening.js';
import { BackendError, parseAnswer } from './services/backend.js';
import { useCore } from './services/context.js';

const PENDING = 202;
const POLL = { firstMs: SECOND / 4, growth: 1.5, longestMs: 3 * SECOND };
const LONGEST_YIELD = 3 * SECOND;
// A timer of over 24 days overflows and fires at once.
const LONGEST_TIMER = DAY;

export const cacheNameOf = ({ path, savedAs = path }) => savedAs;

/** How much longer a copy, `{value, savedAt}`, stays fresh. Zero or less means that it is stale. */
export function freshMsLeft({ freshMs }, copy, now) {
  if (!copy) return 0;
  const lifeMs = typeof freshMs === 'function' ? freshMs(copy.value, copy.savedAt) : freshMs;
  return lifeMs - Math.abs(now - copy.savedAt);
}

/** The cache's copy as `{value, savedAt}`, however old, or null. */
export async function readSaved(cache, resource, parse = (body) => resource.schema.parse(body)) {
  const saved = await cache.get(cacheNameOf(resource));
  try {
    return saved && { value: parse(JSON.parse(saved.text)), savedAt: saved.savedAt };
  } catch {
    await cache.remove(cacheNameOf(resource));
    return null;
  }
}

async function answerTo(connection, { path, slow, timeoutMs, onPending }, { background, isWanted }) {
  for (let waitMs = POLL.firstMs; ; waitMs = Math.min(waitMs * POLL.growth, POLL.longestMs)) {
    const answer = await connection.request(path, { slow, timeoutMs, background });
    if (answer.status !== PENDING) return answer;
    if (background || isWanted?.() === false) throw new BackendError('pending', { message: 'Not ready yet' });
    onPending?.(answer.body);
    await new Promise((resolve) => setTimeout(resolve, waitMs));
  }
}

/** Asks the server, saves the answer, and gives it as `{value, savedAt}`. */
const download = ({ connection, cache, clock, backoff }, resource, options = {}) =>
  backoff.track(resource.path, async () => {
    const { schema, merge, saved = true } = resource;
    const answer = await answerTo(connection, resource, options);
    const before = merge && (await readSaved(cache, resource, (savedBody) => savedBody));
    const body = merge ? merge(answer.body, before?.value ?? null) : answer.body;
    const value = parseAnswer(schema, body);
    const savedAt = clock.now();
    if (saved) cache.set(cacheNameOf(resource), merge ? JSON.stringify(body) : answer.text, savedAt);
    return { value, savedAt };
  });

/** TanStack Query options whose data is `{value, savedAt}`: the saved copy at once, then a fresh one. */
export function resourceQuery(core, resource) {
  const { queryClient, cache, clock, backoff } = core;
  const msLeft = (copy) => freshMsLeft(resource, copy, clock.now());
  return {
    queryKey: resource.key,
    meta: { resource },
    async queryFn(context) {
      if (!queryClient.getQueryData(resource.key) && cache.has(cacheNameOf(resource))) {
        const saved = await readSaved(cache, resource);
        if (msLeft(saved) > 0) return saved;
        if (saved) queryClient.setQueryData(resource.key, saved);
      }
      if (resource.after) await yieldTo(queryClient, { queryKey: resource.after });
      const start = () => download(core, resource, { isWanted: () => !context.signal.aborted });
      return resource.schedule ? resource.schedule(start) : start();
    },
    staleTime: ({ state }) => (msLeft(state.data) > 0 ? Infinity : 0),
    refetchInterval({ state: { data, error } }) {
      if (error) return isRetryable(error) && Math.min(backoff.waitMs(resource.path), LONGEST_TIMER);
      // In whole seconds, since the timer starts again whenever this changes.
      const seconds = Math.max(Math.ceil(msLeft(data) / SECOND), 1);
      return Boolean(data) && Math.min(seconds * SECOND, LONGEST_TIMER);
    },
  };
}

/** Keeps a resource fresh while mounted. Saved data outranks a failure: `status` stays 'ready' beside `error`. */
export function useResource(resource, { enabled = true } = {}) {
  const { data, error, refetch: refresh } = useQuery({ ...resourceQuery(useCore(), resource), enabled });
  return useMemo(() => {
    const status = data ? 'ready' : error ? 'error' : 'loading';
    return { data: data?.value ?? null, savedAt: data?.savedAt ?? null, status, error, refresh };
  }, [data, error, refresh]);
}

/** Several resources: TanStack's result for each, and the `values` of those that have loaded. */
export function useResources(resources, { enabled = true } = {}) {
  const core = useCore();
  const queries = useMemo(
    () => resources.map((resource) => ({ ...resourceQuery(core, resource), enabled })),
    [core, resources, enabled],
  );
  const results = useQueries({ queries });
  return { results, values: useSameList(results.flatMap(({ data }) => data?.value ?? [])) };
}

/** Whether one of those results has neither loaded nor failed. */
export const isAwaited = (result) => !result.data && !result.isFetchedAfterMount;

export const prefetch = (core, resource) => core.queryClient.prefetchQuery(resourceQuery(core, resource));

/** The copy in memory, else the saved one, else null. */
export const readHeld = async ({ queryClient, cache }, resource) =>
  queryClient.getQueryData(resource.key) ?? readSaved(cache, resource);

/** A fresh copy, for code outside React. Screens that show the resource get it too. */
export async function loadResource(core, resource, options) {
  const held = await readHeld(core, resource);
  if (freshMsLeft(resource, held, core.clock.now()) > 0) return held;
  const fresh = await download(core, resource, options);
  if (core.queryClient.getQueryState(resource.key)) core.queryClient.setQueryData(resource.key, fresh);
  return fresh;
}

/** Gives the queries that match `filters` a weak signal to themselves, for a few seconds at most. */
export async function yieldTo(queryClient, filters) {
  const isIdle = () => queryClient.isFetching(filters) === 0;
  if (isIdle()) return;
  await listenFor(LONGEST_YIELD, (done) => queryClient.getQueryCache().subscribe(() => isIdle() && done()));
}
