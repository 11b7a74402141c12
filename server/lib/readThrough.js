import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import pTimeout from 'p-timeout';
import { SECOND } from '../../rules/time.js';
import { FeedError, Problem } from './errors.js';
import { isFresh } from './freshness.js';

const RETRY_AFTER = 10 * SECOND;
const CHARGED_FROM = 0.5;
// Background loads give way first, so that there is always room in the queue for a person.
const MAX_WAITING = { background: 200, person: 300 };
const PRIORITY = { background: 0, person: 1 };

/**
 * @typedef {object} Caller Who is asking.
 * @property {boolean} background Nobody is looking: queue the load behind people's, and do not wait for it.
 * @property {() => Promise<void>} charge Counts a load against the caller's limit, and throws past it.
 */

/** @type {Caller} The server itself. */
export const UNLIMITED = { background: false, charge: async () => {} };

/**
 * Stored data that is fetched when someone asks for it. Those who ask for one key share one load.
 * - `what`: its name in messages, such as 'A river tile'
 * - `read(key)`: what is stored, with its `fetchedAt`, or null. A key is any JSON value.
 * - `load(key, {background})`: fetches and stores it
 * - `keepMs(stored, key)`: how long it stays fresh
 * - `allowance`: callers are charged for loads only while this quota is over half spent
 * - `waitMs`, `staleWaitMs`: how long a person waits for a load, with nothing stored and with an old copy
 */
export function createReadThrough({
  what,
  read,
  load,
  keepMs,
  allowance,
  waitMs,
  staleWaitMs = waitMs,
  concurrency = 4,
  now,
  logger,
  signal,
}) {
  const queue = new PQueue({ concurrency });
  const loads = new Map();
  const failures = new LRUCache({ max: 10_000 });

  const isCurrent = (stored, key) => stored !== null && isFresh(stored.fetchedAt, keepMs(stored, key), now());

  /** Gives the error, or null. */
  async function run(id, key) {
    const { lane } = Object.assign(loads.get(id), { isWaiting: false });
    try {
      // A job or another server may have stored it meanwhile.
      if (!isCurrent(await read(key), key)) await load(key, { background: lane === 'background' });
      return null;
    } catch (err) {
      failures.set(id, { error: err, at: now() });
      if (!signal.aborted && err.kind !== 'overBudget') logger.warn({ err }, `${what} could not be fetched`);
      return err;
    } finally {
      loads.delete(id);
    }
  }

  function enqueue(id, key, lane) {
    if (queue.size >= MAX_WAITING[lane]) {
      throw new FeedError(allowance.service, 'overBudget', { retryAfterMs: RETRY_AFTER });
    }
    const entry = { lane, isWaiting: true };
    loads.set(id, entry);
    entry.ended = queue.add(() => run(id, key), { id, priority: PRIORITY[lane] });
    return entry;
  }

  /** The key's load, started if need be. Throws if it may not start. */
  async function join(key, caller) {
    const id = JSON.stringify(key);
    const lane = caller.background ? 'background' : 'person';
    if (!loads.has(id)) {
      const failure = failures.get(id);
      // A spent background share is no reason to refuse a person.
      const mayRetry = lane === 'person' && failure?.error.kind === 'overBudget';
      if (isFresh(failure?.at, RETRY_AFTER, now()) && !mayRetry) throw failure.error;
      if ((await allowance.spent()) > CHARGED_FROM) await caller.charge();
    }
    const entry = loads.get(id) ?? enqueue(id, key, lane);
    if (entry.isWaiting && PRIORITY[lane] > PRIORITY[entry.lane]) {
      entry.lane = lane;
      queue.setPriority(id, PRIORITY[lane]);
    }
    return entry;
  }

  const stillLoading = (caller) =>
    caller.background
      ? new Problem('notLoaded', `${what} has not been loaded yet.`, { retryAfterMs: 5 * SECOND })
      : new FeedError(allowance.service, 'timeout');

  /** `{stored, state, error}`, where `state` is 'fresh', 'pending' or 'failed'. What is stored is always given. */
  async function get(key, caller = UNLIMITED) {
    const stored = await read(key);
    if (isCurrent(stored, key)) return { stored, state: 'fresh', error: null };
    try {
      const { ended } = await join(key, caller);
      const milliseconds = stored ? staleWaitMs : waitMs;
      const waits = !caller.background && milliseconds > 0;
      const error = waits ? await pTimeout(ended, { milliseconds, message: false }) : undefined;
      if (error === undefined) return { stored, state: 'pending', error: stillLoading(caller) };
      if (error) throw error;
      return { stored: await read(key), state: 'fresh', error: null };
    } catch (error) {
      return { stored, state: 'failed', error };
    }
  }

  return {
    get,

    /** What is stored, however old. With nothing stored, it throws the reason. */
    async require(key, caller) {
      const { stored, error } = await get(key, caller);
      if (!stored && error) throw error;
      return stored;
    },
  };
}
