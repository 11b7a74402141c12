import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import pTimeout from 'p-timeout';
import { MINUTE, SECOND } from '../../rules/time.js';
import { forEachLimited } from './batches.js';
import { FeedError, isOutOfQuota, Problem } from './errors.js';
import { isFresh } from './freshness.js';

const RETRY_AFTER = 10 * SECOND;
// Leaves time to answer within 3 s.
const USUAL_WAIT = 2.3 * SECOND;
const CHARGED_FROM = 0.5;
// Background loads give way first, so that there is always room in the queue for a person.
const MAX_WAITING = { background: 200, person: 300 };
const PRIORITY = { fill: 0, background: 1, person: 2 };
const FILLED_LAST_FOR = 10 * MINUTE;
const FAILURES_TO_STOP_FILL = 3;

/**
 * @typedef {object} Caller Who is asking.
 * @property {boolean} background Nobody is looking: queue the load behind people's, and do not wait for it.
 * @property {() => Promise<void>} charge Counts a load against the caller's limit, and throws past it.
 */

/** @type {Caller} The server itself. */
const UNLIMITED = { background: false, charge: async () => {} };

/** @type {Caller} One who takes what is stored, and has nothing fetched. */
export const STORED_ONLY = { background: true, charge: async () => {} };

/**
 * Stored data that is fetched when someone asks for it. Those who ask for one key share one load.
 * - `what`: its name in messages, such as 'A river tile'
 * - `read(key)`: what is stored, with its `fetchedAt`, or null. A key is any JSON value.
 * - `load(key, {background, allowance})`: fetches and stores it
 * - `keepMs(stored, key)`: how long it stays fresh
 * - `allowance`: callers are charged for loads only while this quota is over half spent
 * - `backgroundAllowance`: a smaller share of it, if `load` spends that when nobody is waiting
 * - `waitMs`, `staleWaitMs`: how long a person waits for a load, with nothing stored (or a copy that
 *   `isEmpty`) and with an old copy
 * - `longestLine`: a person does not wait at all while more people's loads than this wait their turn
 * - `restMs`: how long a key is left alone after a failure
 * - `filledAhead`: a job renews old copies, so a request fetches only what is missing
 */
export function createReadThrough({
  what,
  read,
  load,
  keepMs,
  allowance,
  backgroundAllowance = allowance,
  waitMs = USUAL_WAIT,
  staleWaitMs = waitMs,
  longestLine = Infinity,
  restMs = RETRY_AFTER,
  filledAhead = false,
  concurrency = 4,
  now,
  logger,
  signal,
}) {
  const queue = new PQueue({ concurrency });
  const loads = new Map();
  let queueIsFull;
  const failures = new LRUCache({ max: 10_000 });

  const allowanceFor = (background) => (background ? backgroundAllowance : allowance);
  const isCurrent = (stored, key) => stored !== null && isFresh(stored.fetchedAt, keepMs(stored, key), now());

  /** Gives the error, or null. */
  async function run(id, key) {
    const entry = loads.get(id);
    entry.isWaiting = false;
    const background = entry.lane !== 'person';
    try {
      // A job or another server may have stored it meanwhile.
      if (!isCurrent(await read(key), key))
        await load(key, { background, allowance: allowanceFor(background) });
      return null;
    } catch (err) {
      if (signal.aborted || err.kind === 'overBudget') return err;
      failures.set(id, { error: err, at: now() });
      logger.warn({ err }, `${what} could not be fetched`);
      return err;
    } finally {
      loads.delete(id);
    }
  }

  function enqueue(id, key, lane) {
    if (queue.size >= MAX_WAITING[lane]) {
      throw (queueIsFull ??= new FeedError(allowance.service, 'overBudget', { retryAfterMs: RETRY_AFTER }));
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
      if (isFresh(failure?.at, restMs, now())) throw failure.error;
      allowanceFor(caller.background).throwIfRefused?.();
      if ((await allowance.spent()) > CHARGED_FROM) await caller.charge();
    }
    const entry = loads.get(id) ?? enqueue(id, key, lane);
    if (entry.isWaiting && PRIORITY[lane] > PRIORITY[entry.lane]) {
      entry.lane = lane;
      queue.setPriority(id, PRIORITY[lane]);
    }
    return entry;
  }

  const isLineLong = () => queue.sizeBy({ priority: PRIORITY.person }) > longestLine;

  const stillLoading = (caller) =>
    caller.background
      ? new Problem('pending', `${what} has not been loaded yet.`, { retryAfterMs: 5 * SECOND })
      : new FeedError(allowance.service, 'timeout');

  /** `{stored, state, error}`, where `state` is 'fresh', 'stale' (left to the job), 'pending' or 'failed'. */
  async function get(key, caller = UNLIMITED) {
    const stored = await read(key);
    if (isCurrent(stored, key)) return { stored, state: 'fresh', error: null };
    if ((stored && filledAhead) || caller === STORED_ONLY) return { stored, state: 'stale', error: null };
    try {
      const { ended, lane, isWaiting } = await join(key, caller);
      const milliseconds = stored && !stored.isEmpty ? staleWaitMs : waitMs;
      const waits = !caller.background && milliseconds > 0 && !(isWaiting && isLineLong());
      const error = waits ? await pTimeout(ended, { milliseconds, message: false }) : undefined;
      if (error === undefined) return { stored, state: 'pending', error: stillLoading(caller) };
      // The load had begun on the background's share, and a person has a larger one.
      if (error?.kind === 'overBudget' && lane !== 'person') return get(key, caller);
      if (error) throw error;
      return { stored: await read(key), state: 'fresh', error: null };
    } catch (error) {
      return { stored, state: 'failed', error };
    }
  }

  /**
   * For a job: loads up to `limit` of the `wanted` keys that are missing or old by `storedAt(key)`, in order and
   * behind everyone else, and gives `{loaded, left}`. Keys that failed lately go last, to hold up no others.
   */
  async function fill(wanted, storedAt, limit) {
    const keys = wanted.filter((key) => !isCurrent(storedAt(key) ?? null, key));
    const failedLately = (key) => isFresh(failures.peek(JSON.stringify(key))?.at, FILLED_LAST_FOR, now());
    const next = keys.slice(0, limit + failures.size).sort((a, b) => failedLately(a) - failedLately(b));
    const errors = [];
    let loaded = 0;
    // One place in the queue stays free for people.
    await forEachLimited(next.slice(0, limit), Math.max(1, concurrency - 1), async (key) => {
      if (errors.length >= FAILURES_TO_STOP_FILL || errors.some(isOutOfQuota)) return;
      const id = JSON.stringify(key);
      const error = await (loads.get(id) ?? enqueue(id, key, 'fill')).ended;
      if (error) errors.push(error);
      else loaded++;
    });
    signal.throwIfAborted();
    const fault = errors.find(({ kind }) => kind !== 'overBudget');
    if (fault && loaded === 0) throw fault;
    return { loaded, left: keys.length - loaded };
  }

  return {
    get,
    fill,

    /** What is stored, however old. With nothing stored, it throws the reason. */
    async require(key, caller) {
      const { stored, error } = await get(key, caller);
      if (!stored && error) throw error;
      return stored;
    },
  };
}
