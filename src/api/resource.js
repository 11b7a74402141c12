// A resource is one GET: `{path, schema, freshMs, saved = true, quiet, deadlineMs}`. Its path is also its
// query key and its name in the cache. `freshMs` may be a function of the parsed answer and its `savedAt`.
import { DAY, SECOND } from '../../rules/time.js';
import { BackendError } from './services/backend.js';

const RETRY_AFTER = 20 * SECOND;
// A timer of over 24 days overflows and fires at once.
const LONGEST_TIMER = DAY;

/** The cache's copy as `{value, savedAt}`, however old, or null. */
export async function readSaved(cache, { path, schema }) {
  const saved = await cache.get(path);
  if (!saved) return null;
  try {
    return { value: schema.parse(JSON.parse(saved.text)), savedAt: saved.savedAt };
  } catch {
    await cache.remove(path);
    return null;
  }
}

async function download({ connection, cache, clock }, { path, schema, saved = true, quiet, deadlineMs }) {
  const { body, text } = await connection.request(path, { quiet, deadlineMs });
  const parsed = schema.safeParse(body);
  if (!parsed.success)
    throw new BackendError('server', { message: 'Unexpected answer', cause: parsed.error });
  const savedAt = clock.now();
  // Saved after the screen has drawn it.
  if (saved) setTimeout(() => cache.set(path, text, savedAt), 50);
  return { value: parsed.data, savedAt };
}

/** TanStack Query options whose data is `{value, savedAt}`: the saved copy at once, then a fresh one. */
export function resourceQuery(core, resource) {
  const queryKey = [resource.path];
  const lifeOf = typeof resource.freshMs === 'function' ? resource.freshMs : () => resource.freshMs;
  const freshFor = (data) =>
    data ? lifeOf(data.value, data.savedAt) - Math.abs(core.clock.now() - data.savedAt) : 0;
  return {
    queryKey,
    meta: { isResource: true },
    async queryFn() {
      if (!core.queryClient.getQueryData(queryKey) && core.cache.has(resource.path)) {
        const saved = await readSaved(core.cache, resource);
        if (freshFor(saved) > 0) return saved;
        if (saved) core.queryClient.setQueryData(queryKey, saved);
      }
      return download(core, resource);
    },
    staleTime: ({ state }) => (freshFor(state.data) > 0 ? Infinity : 0),
    refetchInterval({ state }) {
      if (state.error?.kind === 'rejected') return false;
      if (state.error) return state.error.retryAfterMs ?? RETRY_AFTER;
      if (!state.data) return false;
      // The time left, in whole seconds, since the timer starts again whenever this changes.
      const seconds = Math.ceil(freshFor(state.data) / SECOND);
      return Math.min(Math.max(seconds, 1) * SECOND, LONGEST_TIMER);
    },
  };
}
