// Until the store holds what a person looks at, their request fetches it, ahead of the fill.
import { DAY, QUARTER_HOUR, SECOND } from '../../../rules/time.js';
import { readProgress, readSeries, readSeriesNear } from '../../db/series.js';
import { forEachLimited } from '../../lib/batches.js';
import { isOutOfQuota } from '../../lib/errors.js';
import { isFresh } from '../../lib/freshness.js';
import { createReadThrough } from '../../lib/readThrough.js';
import { isWhole, LONGEST_USUAL_GAP, RECENT } from './spans.js';

// A phone that waits much longer takes the server for unreachable. The load goes on behind the answer.
const LONGEST_WAIT = 6 * SECOND;
// What is whole but for a revision or the last few readings is not worth a long wait.
const REFRESH_WAIT = 2 * SECOND;
// A full request is slow, so a person waits for one only when requests are scarce.
const QUICK_SHARE = 1 / 3;
const SCARCE_FROM = 0.5;
const NEIGHBORS_CONSIDERED = 150;
const OUT_OF_QUOTA_FOR = 30 * SECOND;

/** Gives `{gauge, region}`. Each takes the keys of some of the network's series, `lastMs` and a Caller. */
export function createOnView({ pool, intake, loader, settings, logger, now, signal }, network) {
  const fillsCountry = settings.fill === 'country';
  const keepMs = fillsCountry && network.keptWhole ? Infinity : QUARTER_HOUR;
  const isSwept = ({ sweptAt }) => keepMs === Infinity || isFresh(sweptAt, keepMs, now());
  const isCurrent = (series, since) => isWhole(series, since) && isSwept(series);

  const lacking = async (keys, since) => (await loader.settled(keys)).filter((one) => !isCurrent(one, since));

  /** A withdrawal is believed at the second asking. */
  async function settleDoubts(keys, priority) {
    const doubted = (await loader.settled(keys)).filter((series) => series.doubted);
    for (const request of loader.planWhole(network, doubted, {}))
      await loader.load(network, request, priority);
    return doubted.length;
  }

  async function loadGauge({ keys, lastMs }, { background }) {
    // Whoever looks at a few days will look at the rest, and the fill would fetch them anyway.
    const since = now() - Math.max(lastMs, RECENT);
    const own = await lacking(keys, since);
    if (own.length === 0) return;
    const near = { since, gapMs: LONGEST_USUAL_GAP, limit: NEIGHBORS_CONSIDERED };
    const neighbors = fillsCountry && network.keptWhole ? await readSeriesNear(pool, own[0], near) : [];
    const lacksAsMuch = ({ wholeFrom }) => Math.abs(wholeFrom - own[0].wholeFrom) < DAY;
    const share = background || (await network.allowance.spent()) > SCARCE_FROM ? 1 : QUICK_SHARE;
    const limits = { seriesDays: network.perRequest.seriesDays * share };
    const [request] = loader.planWhole(
      network,
      [...own, ...neighbors.filter((one) => loader.isIdle(one) && lacksAsMuch(one))],
      { since, sinceChecked: !network.keptWhole },
      limits,
    );

    const priority = background ? 'fill' : 'view';
    const changes = (await loader.load(network, request, priority)) + (await settleDoubts(keys, priority));
    if (changes > 0 || own.some((series) => series.doubted || series.sweptAt === null))
      await intake.publish(network);
  }

  async function loadRegion({ keys, lastMs }) {
    const since = now() - lastMs;
    // Those that lack the most go first, and so share their requests.
    const series = (await lacking(keys, since)).sort((a, b) => (b.wholeFrom > since) - (a.wholeFrom > since));
    const requests = loader.planWhole(network, series, { since });
    await forEachLimited(requests, 2, async (planned) => {
      // The fill may have got to some of them meanwhile.
      const left = await lacking(
        planned.series.map(({ key }) => key),
        since,
      );
      for (const request of loader.planWhole(network, left, { since }))
        await loader.load(network, request, 'week');
    });
    await settleDoubts(keys, 'week');
    await intake.publish(network);
  }

  const shared = { keepMs: () => Infinity, allowance: network.allowance, now, logger, signal };

  const gauges = createReadThrough({
    ...shared,
    what: 'A chart',
    async read({ keys, lastMs }) {
      const series = await readSeries(pool, keys);
      if (!series.every((one) => isWhole(one, now() - lastMs))) return null;
      return { series, fetchedAt: series.every(isSwept) ? now() : null };
    },
    load: loadGauge,
    waitMs: LONGEST_WAIT,
    staleWaitMs: REFRESH_WAIT,
  });

  const progressOf = ({ keys, lastMs }) =>
    readProgress(pool, keys, { since: now() - lastMs, gapMs: LONGEST_USUAL_GAP });
  let outOfQuotaAt = null;

  const regions = createReadThrough({
    ...shared,
    what: 'A week',
    async read(region) {
      const progress = await progressOf(region);
      return progress.share === 1 ? { fetchedAt: isSwept(progress) ? now() : null } : null;
    },
    load: (region) =>
      loadRegion(region).catch((error) => {
        if (isOutOfQuota(error)) outOfQuotaAt = now();
        throw error;
      }),
    waitMs: 0,
    concurrency: 2,
  });

  return {
    /** The series as they then stand. */
    async gauge(keys, lastMs, caller) {
      const { stored } = await gauges.get({ keys, lastMs }, caller);
      return stored?.series ?? readSeries(pool, keys);
    },

    /** The `share` of the series that are whole, and whether a load of the rest is still going on. */
    async region(keys, lastMs, caller) {
      if (keys.length === 0) return { share: 1, isLoading: false };
      const { stored, state } = await regions.get({ keys, lastMs }, caller);
      return {
        share: stored ? 1 : (await progressOf({ keys, lastMs })).share,
        isLoading: state === 'pending' && !isFresh(outOfQuotaAt, OUT_OF_QUOTA_FOR, now()),
      };
    },
  };
}
