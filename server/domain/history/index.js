// A gauge's whole past: its network's daily means and annual peaks, with NOAA's crests and impact statements.
import { floorTo, HOUR, MINUTE, SECOND } from '../../../rules/time.js';
import {
  countFetched,
  readFetchedIds,
  readRecord,
  readRecordState,
  readRecordStates,
} from '../../db/records.js';
import { Problem } from '../../lib/errors.js';
import { createReadThrough } from '../../lib/readThrough.js';
import { offsetOf } from '../gauges/twinIds.js';
import { packHistory, toHistory } from './answer.js';
import { createRecords, EXTEND_EVERY, wasTriedLately } from './records.js';

// Added to what keeps the readings whole, this stays under a third of USGS's quota.
const BETWEEN_BATCHES = MINUTE;

const isFilledAhead = ({ flowSeriesId, network }) => flowSeriesId && !network.records.onlyOpened;

export function createHistory({
  pool,
  now,
  logger,
  signal,
  settings,
  responseCache,
  networks,
  gauges,
  forecasts,
}) {
  const records = createRecords({ pool, now });

  /** The sites whose records a gauge shows: that of its flow, and where that is a twin's, its own too. */
  function sitesOf({ series: { flow, height }, timeZone }) {
    return [flow, height?.siteId !== flow?.siteId && height]
      .filter((series) => series && networks.of(series).records)
      .map((series) => ({
        siteId: series.siteId,
        timeZone,
        flowSeriesId: series === flow ? flow.seriesId : null,
        network: networks.of(series),
      }));
  }

  const allSites = async () => (await gauges.snapshot()).gauges.flatMap(sitesOf);

  const viewOptions = {
    what: 'A daily record',
    async read(siteId) {
      const state = await readRecordState(pool, siteId);
      return state?.fetchedAt ? state : null;
    },
    async load(siteId, { background }) {
      const site = sitesOf(await gauges.find(siteId)).find((each) => each.siteId === siteId);
      await records.load(site, background ? 'spare' : 'view');
    },
    // The job extends it. A view steps in only when that has fallen behind.
    keepMs: (state) => (wasTriedLately(state, now()) ? Infinity : 2 * EXTEND_EVERY),
    waitMs: 3 * SECOND,
    staleWaitMs: 0,
    concurrency: 2,
    now,
    logger,
    signal,
  };
  const onView = new Map(
    networks.all.map(({ name, allowance }) => [name, createReadThrough({ ...viewOptions, allowance })]),
  );

  async function stateOf(site, gauge, caller) {
    const { stored, state, error } = await onView.get(site.network.name).get(site.siteId, caller);
    // A twin's record that cannot be had must not cost the gauge its own crests and impacts.
    if (stored || (state === 'failed' && site.network.name !== gauge.source)) return stored;
    throw state === 'failed'
      ? error
      : new Problem('pending', 'The record is loading.', { retryAfterMs: 2 * SECOND });
  }

  async function find(siteId, caller) {
    const gauge = await gauges.require(siteId);
    const [noaa, ...found] = await Promise.all([
      forecasts.recordOf(gauge, caller),
      ...sitesOf(gauge).map((site) => stateOf(site, gauge, caller)),
    ]);
    const states = found.filter(Boolean);
    const fetchedAt = states[0]?.fetchedAt ?? noaa?.fetchedAt ?? floorTo(now(), HOUR);
    const version = [
      fetchedAt,
      ...states.map(({ describedAt }) => describedAt),
      noaa?.fetchedAt,
      noaa?.sharesDatum,
      offsetOf(siteId, gauge),
    ].join();
    async function gather() {
      const stored = await Promise.all(states.map((state) => readRecord(pool, state.siteId)));
      return { gauge, records: stored, noaa, fetchedAt };
    }
    return { version, gather };
  }

  return {
    async answer(siteId, caller) {
      const { version, gather } = await find(siteId, caller);
      return responseCache.get(`history ${siteId} ${version}`, {
        version: () => version,
        build: () => gather().then(packHistory),
      });
    },

    /** The same as an object. */
    read: async (siteId, caller) => (await find(siteId, caller)).gather().then(toHistory),

    /** Extends the records that are kept, and with FILL=country reads every flow gauge's. */
    async upkeep() {
      const kept = new Set((await readRecordStates(pool)).map(({ siteId }) => siteId));
      const isWanted = (site) =>
        kept.has(site.siteId) || (settings.fill === 'country' && isFilledAhead(site));
      const wanted = (await allSites()).filter(isWanted);
      const steps = await Promise.allSettled(
        networks.all
          .filter((network) => network.records)
          .map((network) =>
            records.step(
              network,
              wanted.filter((site) => site.network === network),
            ),
          ),
      );
      const failure = steps.find(({ reason }) => reason && reason.kind !== 'overBudget');
      if (failure) throw failure.reason;
      return steps.some(({ value }) => value !== false) ? { againInMs: BETWEEN_BATCHES } : undefined;
    },

    /** The share of flow gauges whose record has been read, of those that can have one. */
    filled: () =>
      responseCache.value('filledHistory', {
        version: async () => `${(await gauges.snapshot()).catalogVersion} ${await countFetched(pool)}`,
        async build() {
          const read = new Set(await readFetchedIds(pool));
          const sites = read.size === 0 ? [] : (await allSites()).filter(isFilledAhead);
          return sites.length === 0
            ? 0
            : sites.filter(({ siteId }) => read.has(siteId)).length / sites.length;
        },
      }),
  };
}
