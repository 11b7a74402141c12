// What keeps the store current and whole, unasked.
import { LRUCache } from 'lru-cache';
import pTimeout from 'p-timeout';
import { STALE_AFTER } from '../../../rules/gauges/condition.js';
import { TIDAL_FROM_CFS } from '../../../rules/gauges/glitches.js';
import { SUMMARY_SPAN } from '../../../rules/gauges/readings.js';
import { MAIN_PARAMS, PARAMS } from '../../../rules/parameters.js';
import { HOUR, MINUTE, QUARTER_HOUR, SECOND } from '../../../rules/time.js';
import { readFetchTimes } from '../../db/networks.js';
import { countSeries, readSeriesToFill, readSeriesToSweep } from '../../db/series.js';
import { fetchAndStore } from '../../lib/batches.js';
import { isOutOfQuota } from '../../lib/errors.js';
import { isFresh } from '../../lib/freshness.js';
import { createLatestStore } from './latest.js';
import {
  CHECK_WITHIN,
  isWhole,
  KEPT_FOR,
  LONGEST_USUAL_GAP,
  RECENT,
  spanToRead,
  TAIL,
  tailAt,
} from './spans.js';

export const SWEEP_LOOKS_EVERY = 5 * MINUTE;
export const RECHECK_EVERY = QUARTER_HOUR;

// Short of 30 minutes by half a look, so that a series is due at every sixth.
const SWEEP_AFTER = 30 * MINUTE - SWEEP_LOOKS_EVERY / 2;
// Rechecks go round the country at an even pace. Those that fall behind are taken up by the fill.
const RECHECK_AFTER = 6 * HOUR;
const RECHECK_ROUND = CHECK_WITHIN - RECHECK_AFTER;
// New latest values are held back this long for the hours before them, which show up a new rating or a glitch.
// A map that has gone stale does not wait.
const HOLD_LATEST_FOR = 10 * SECOND;
// The next latest values come first.
const FOLLOW_UP_FOR = 3 * MINUTE;
// A run ends after this many requests, and shows what it has.
const REQUESTS_PER_RUN = 20;
const REREADS_AT_ONCE = 3;
const SERIES_PER_LOOK = 400;
const LONGEST_REST = HOUR;

const waitAtMost = (promise, milliseconds) => pTimeout(promise, { milliseconds, message: false });

/** A few hours of a tide may all run one way. Only a whole day tells it from a rise. */
function mayBeTidal(flows = []) {
  const values = flows.flatMap(({ value }) => value ?? []);
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return most - least > TIDAL_FROM_CFS && least < most / 2;
}

export function createUpkeep({ pool, intake, loader, networks, settings, logger, now, signal }) {
  const fillsCountry = settings.fill === 'country';
  const storeLatest = createLatestStore({ pool, intake, networks, now });
  const followUps = new Map();
  // `{firstAt, lastAt}` of each series that keeps failing by itself, by its key.
  const refusals = new LRUCache({ max: 1000 });

  /** A series rests for as long as it has been failing, so a short outage costs it little. */
  function mayAsk(series) {
    const { firstAt, lastAt } = refusals.get(series.key) ?? {};
    return loader.isIdle(series) && !isFresh(lastAt, Math.min(lastAt - firstAt, LONGEST_REST), now());
  }

  /** Series that failed together are asked for in halves, until the site at fault stands alone. */
  function nextRequest(network, series, spanOf) {
    const [request] = loader.plan(network, series, spanOf);
    if (series[0].failedAt === null) return request;
    return loader.plan(network, request.series, spanOf, { sites: Math.ceil(request.sites / 2) })[0];
  }

  /** False if one site has failed once more. That is no fault of the job, and the site rests. */
  async function loadOrSetAside(network, request, priority) {
    try {
      await loader.load(network, request, priority);
      for (const { key } of request.series) refusals.delete(key);
      return true;
    } catch (err) {
      const [{ siteId, key, failedAt }] = request.series;
      const hasFailedBefore = failedAt !== null || refusals.has(key);
      if (!loader.isNetworkFault(err) || request.sites > 1 || !hasFailedBefore) throw err;
      const refusal = { firstAt: now(), ...refusals.get(key), lastAt: now() };
      for (const series of request.series) refusals.set(series.key, refusal);
      logger.warn({ err, siteId }, "A site's readings could not be fetched");
      return false;
    }
  }

  /** Makes the most needed requests, one at a time, and gives how many. `needs` are for `readSeriesToFill`. */
  async function loadNeeded(network, needsAt, { priority, requests, series = Infinity }) {
    const done = { requests: 0, series: 0 };
    while (done.requests < requests && done.series < series) {
      const needs = needsAt(now());
      const wanted = await readSeriesToFill(pool, network.name, {
        ...needs,
        now: now(),
        limit: SERIES_PER_LOOK,
      });
      const [first] = wanted.filter(mayAsk);
      if (!first) break;
      const since = first.need === 'older' ? needs.older : needs.recent?.since;
      const alike = wanted.filter((one) => one.need === first.need && one.failedAt === first.failedAt);
      const spanOf = (one, at) => spanToRead(one, { since, checkWithinMs: needs.checkWithinMs }, at);
      const request = nextRequest(network, alike.filter(mayAsk), spanOf);
      // Only series that have failed come after it, so in an outage this spares the quota.
      if (!(await loadOrSetAside(network, request, priority))) break;
      done.requests++;
      done.series += request.series.length;
    }
    return done.requests;
  }

  /** Reads the last hours of the series that ask for it, and of those not swept within `everyMs`. */
  async function sweep(network, everyMs) {
    const params = fillsCountry ? PARAMS : MAIN_PARAMS;
    // A site that fails by itself would fail its whole batch. It is left to the fill.
    const due = (await readSeriesToSweep(pool, network.name, { params, everyMs, now: now() })).filter(
      ({ key, failedAt }) => failedAt === null || !refusals.has(key),
    );
    const swinging = [];
    await fetchAndStore(
      loader
        .plan(network, due, (_series, at) => tailAt(at))
        .map((request) => ({ ...request, isSweep: true })),
      {
        fetch: (request) => loader.fetch(network, request, 'sweep'),
        async store(request, fetched) {
          await loader.store(network, request, fetched);
          const flows = request.series.filter(({ param }) => param === 'flow');
          swinging.push(...flows.filter(({ seriesId }) => mayBeTidal(fetched.readingsById.get(seriesId))));
        },
      },
    );
    await loadNeeded(network, () => ({}), { priority: 'sweep', requests: REREADS_AT_ONCE });

    const since = now() - SUMMARY_SPAN - TAIL;
    const short = (await loader.settled(swinging.map(({ key }) => key))).filter(
      (one) => !isWhole(one, since),
    );
    for (const request of loader.planWhole(network, short, { since, checkWithinMs: Infinity })) {
      await loader.load(network, request, 'sweep');
    }
    return due.length;
  }

  /** One at a time, since one that is stuck on a slow network outlives the job that began it. */
  function followUp(network) {
    if (!followUps.has(network)) {
      const ended = sweep(network, Infinity)
        .catch((err) => signal.aborted || logger.warn({ err }, 'Some gauges have no trend yet'))
        .finally(() => followUps.delete(network));
      followUps.set(
        network,
        ended.then(() => true),
      );
    }
    return followUps.get(network);
  }

  /** Shows whatever `work` stored, unless it gives 0. With the quota spent, the job rests. */
  async function runAndPublish(network, work) {
    let count;
    try {
      count = await work();
      return { count };
    } catch (error) {
      if (!isOutOfQuota(error)) throw error;
      // If a network allows less than we think, people's own requests should have it.
      const isUnderstated = error.kind === 'rateLimited' && !network.keptWhole;
      return { againInMs: isUnderstated ? HOUR : Math.max(error.retryAfterMs ?? 0, MINUTE) };
    } finally {
      if (count !== 0 && !signal.aborted) await intake.publish(network);
    }
  }

  const fillNeeds = (network) => (at) => ({
    unswept: !network.keptWhole,
    ...(fillsCountry && {
      recent: { since: at - RECENT, gapMs: LONGEST_USUAL_GAP },
      older: at - KEPT_FOR + HOUR,
      checkWithinMs: network.keptWhole ? CHECK_WITHIN : undefined,
    }),
  });

  return {
    async refreshLatest(network) {
      const previousAt = (await readFetchTimes(pool)).get(network.name).fetchedAt;
      const { fetchedAt, failure } = await storeLatest(network, previousAt);
      const followed = network.keptWhole ? followUp(network) : Promise.resolve(true);
      const isDone =
        isFresh(previousAt, STALE_AFTER, fetchedAt) && (await waitAtMost(followed, HOLD_LATEST_FOR));
      await intake.publish(network, fetchedAt);
      if (!isDone) {
        await waitAtMost(followed, FOLLOW_UP_FOR);
        await intake.publish(network);
      }
      if (failure) throw failure;
    },

    sweep: (network) => runAndPublish(network, () => sweep(network, SWEEP_AFTER)),

    /** Reads what is doubted, then what is missing from the last 14 days, then the rest of the 31. */
    async fill(network) {
      const limits = { priority: 'fill', requests: REQUESTS_PER_RUN };
      const result = await runAndPublish(network, () => loadNeeded(network, fillNeeds(network), limits));
      return fillsCountry && result.count === REQUESTS_PER_RUN ? { againInMs: 0 } : result;
    },

    /** Reads the recent days of the series that were checked longest ago, to find revisions. */
    async recheck(network) {
      const series = ((await countSeries(pool, network.name)) * RECHECK_EVERY) / RECHECK_ROUND;
      const limits = { priority: 'fill', requests: Infinity, series };
      return runAndPublish(network, () =>
        loadNeeded(network, () => ({ checkWithinMs: RECHECK_AFTER }), limits),
      );
    },
  };
}
