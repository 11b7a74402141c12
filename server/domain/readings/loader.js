// Fetches spans of readings from a network into the store.
import { markFailed, readSeries } from '../../db/series.js';
import { FeedError, isOutOfQuota } from '../../lib/errors.js';
import { KEPT_FOR, spanToRead, toRequests } from './spans.js';

export function createLoader({ pool, intake, now, signal }) {
  const inFlight = new Map();

  /** A request may have waited its turn, so a span that was planned to end now is read up to now. */
  async function fetchSpan(network, { series, span: planned, plannedAt }, priority) {
    const fetchedAt = now();
    const span = network.perRequest.givesAll
      ? { from: fetchedAt - KEPT_FOR, to: fetchedAt }
      : { from: planned.from, to: planned.to < plannedAt ? planned.to : fetchedAt };
    return { readingsById: await network.readings(series, span, priority), span, fetchedAt };
  }

  const isNetworkFault = (error) => error instanceof FeedError && !isOutOfQuota(error) && !signal.aborted;

  /** A `catch` that sends the request's series to the back of the queue if the network has failed on them. */
  const noteFailure = (network, request, doubted) => async (error) => {
    if (isNetworkFault(error)) {
      // A sweep keeps the marks by which the fill is closing in on the site at fault.
      const keys = request.series.flatMap(({ key, failedAt }) => (request.isSweep && failedAt ? [] : key));
      await intake.write(network, (db) => markFailed(db, keys, { at: now(), doubted }));
    }
    throw error;
  };

  const fetch = (network, request, priority) =>
    fetchSpan(network, request, priority).catch(noteFailure(network, request, false));

  // The store refuses an empty answer. For a stretch of the past that may be a withdrawal: the whole series tells.
  const store = (network, request, fetched) =>
    intake
      .takeIn(network, request.series, fetched)
      .catch(noteFailure(network, request, fetched.span.to < fetched.fetchedAt));

  /** Makes one request and stores its answer. Gives how many sites have a new latest reading. */
  function load(network, request, priority) {
    const ended = fetch(network, request, priority)
      .then((fetched) => store(network, request, fetched))
      .finally(() => request.series.forEach(({ key }) => inFlight.delete(key)));
    for (const { key } of request.series) inFlight.set(key, ended);
    return ended;
  }

  /** The requests that read `spanOf(series, now)` for each of `series`. */
  function plan(network, series, spanOf, limits = {}) {
    const plannedAt = now();
    const requests = toRequests(series, (one) => spanOf(one, plannedAt), {
      ...network.perRequest,
      ...limits,
    });
    return requests.map((request) => ({ ...request, plannedAt }));
  }

  /** The series as they stand once no request of this server's for them is on its way. */
  async function settled(keys) {
    await Promise.allSettled(keys.map((key) => inFlight.get(key)));
    return readSeries(pool, keys);
  }

  return {
    fetch,
    store,
    load,
    plan,
    settled,
    isNetworkFault,
    isIdle: ({ key }) => !inFlight.has(key),

    /** As `plan`, for making the series whole. `options` are those of `spanToRead`. */
    planWhole: (network, series, options, limits) =>
      plan(network, series, (one, at) => spanToRead(one, options, at), limits),
  };
}
