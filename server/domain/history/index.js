// A gauge's whole past: its network's daily means and annual peaks, with NOAA's crests and impact statements.
import { dateOf, dayAt } from '../../../rules/history/days.js';
import { floorTo, HOUR, MINUTE, SECOND, toIso } from '../../../rules/time.js';
import { readRecord, readRecordStates } from '../../db/records.js';
import { hasValue } from '../../feeds/noaa/points.js';
import { Problem } from '../../lib/errors.js';
import { createReadThrough } from '../../lib/readThrough.js';
import { zoneNamed } from '../../lib/zones.js';
import { heightUnder, offsetOf } from '../gauges/twinIds.js';
import { createRecords, EXTEND_EVERY, wasTriedLately } from './records.js';

// Added to what keeps the readings whole, this stays under a third of USGS's quota.
const BETWEEN_BATCHES = MINUTE;
const NO_RECORD = { startDay: null, flow: [], peaks: [] };

/** NOAA gives midnight UTC where it knows only the date, and may give the 1st where it knows less. */
function dateOfCrest({ date, at }, timeZone) {
  if (at === null) return date.replace(/(-01)+$/, '');
  return timeZone ? dateOf(dayAt(at, zoneNamed(timeZone))) : date;
}

function noaaParts(noaa, { timeZone }) {
  if (!noaa) return { crests: [], impacts: [] };
  const levelOf = ({ flowCfs, heightFt }) => ({ flow: flowCfs, height: noaa.sharesDatum ? heightFt : null });
  const toFlood = (crest) => ({
    date: dateOfCrest(crest, timeZone),
    ...levelOf(crest),
    caveat: null,
    otherDatum: crest.oldDatum,
  });
  return {
    crests: noaa.crests.map(toFlood).filter(hasValue),
    impacts: noaa.impacts
      .map((impact) => ({ ...levelOf(impact), statement: impact.statement }))
      .filter(hasValue),
  };
}

function recordParts({ startDay, flow, peaks: published }, gauge) {
  // A peak's height is a stage, which cannot be set beside an elevation.
  const heightOf = ({ height }) =>
    gauge.heightIsElevation ? null : heightUnder(gauge.siteId, gauge, height);
  const peaks = published.map((peak) => ({ ...peak, height: heightOf(peak) })).filter(hasValue);
  const first = flow.findIndex((mean) => mean !== null);
  return first < 0
    ? { start: null, flow: [], peaks }
    : { start: dateOf(startDay + first), flow: flow.slice(first), peaks };
}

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

  /** The site whose record a gauge shows, or null where its network keeps none. */
  function siteOf({ series: { flow, height }, timeZone }) {
    const kept = [flow, height].find((series) => series && networks.of(series).records);
    if (!kept) return null;
    return {
      siteId: kept.siteId,
      timeZone,
      flowSeriesId: kept === flow ? flow.seriesId : null,
      network: networks.of(kept),
    };
  }

  const allSites = async () => (await gauges.snapshot()).gauges.flatMap((gauge) => siteOf(gauge) ?? []);

  const onView = createReadThrough({
    what: 'A daily record',
    async read(siteId) {
      const [state] = await readRecordStates(pool, [siteId]);
      return state?.fetchedAt ? state : null;
    },
    load: async (siteId, { background }) =>
      records.load(siteOf(await gauges.find(siteId)), background ? 'spare' : 'view'),
    // The job extends it. A view steps in only when that has fallen behind.
    keepMs: (state) => (wasTriedLately(state, now()) ? Infinity : 2 * EXTEND_EVERY),
    allowance: networks.first.allowance,
    waitMs: 3 * SECOND,
    staleWaitMs: 0,
    concurrency: 2,
    now,
    logger,
    signal,
  });

  async function stateOf(site, caller) {
    const { stored, state, error } = await onView.get(site.siteId, caller);
    if (stored) return stored;
    throw state === 'failed'
      ? error
      : new Problem('pending', 'The record is loading.', { retryAfterMs: 2 * SECOND });
  }

  return {
    async answer(siteId, caller) {
      const gauge = await gauges.require(siteId);
      const site = siteOf(gauge);
      const [state, noaa] = await Promise.all([
        site && stateOf(site, caller),
        forecasts.recordOf(gauge, caller),
      ]);
      const fetchedAt = state?.fetchedAt ?? noaa?.fetchedAt ?? floorTo(now(), HOUR);
      const version = [
        fetchedAt,
        state?.describedAt,
        noaa?.fetchedAt,
        noaa?.sharesDatum,
        offsetOf(siteId, gauge),
      ].join();
      return responseCache.get(`history ${gauge.siteId} ${version}`, {
        version: () => version,
        // The highest level takes twelve times as long on a record, and saves a tenth.
        gzipLevel: 5,
        build: async () => ({
          siteId: gauge.siteId,
          ...recordParts(site ? await readRecord(pool, site.siteId) : NO_RECORD, gauge),
          ...noaaParts(noaa, gauge),
          fetchedAt: toIso(fetchedAt),
        }),
      });
    },

    /** Extends the records that are kept, and with FILL=country reads every flow gauge's. */
    async upkeep() {
      const kept = new Set((await readRecordStates(pool)).map(({ siteId }) => siteId));
      const isWanted = ({ siteId, flowSeriesId }) =>
        kept.has(siteId) || (settings.fill === 'country' && flowSeriesId);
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
    async filled() {
      const read = new Set(
        (await readRecordStates(pool)).flatMap(({ siteId, fetchedAt }) => (fetchedAt ? siteId : [])),
      );
      const sites = read.size === 0 ? [] : (await allSites()).filter(({ flowSeriesId }) => flowSeriesId);
      return sites.length === 0 ? 0 : sites.filter(({ siteId }) => read.has(siteId)).length / sites.length;
    },
  };
}
