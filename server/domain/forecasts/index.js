// NOAA's word on each gauge: its flood category, its forecast, and the levels and history of its floods.
import { DAY, HOUR, MINUTE, QUARTER_HOUR } from '../../../rules/time.js';
import { MISSING } from '../../db/lookups.js';
import { isFresh } from '../../lib/freshness.js';
import { createReadThrough } from '../../lib/readThrough.js';
import { createDatums } from './datum.js';
import { toNoaaParts } from './parts.js';
import { createStatuses, urgencyOf } from './statuses.js';

// A new forecast nearly always has a new peak. This catches one that does not.
const FORECAST_KEPT = 12 * HOUR;
const LEVELS_KEPT = 7 * DAY;
// A new server has NOAA's first lists by then.
const STARTING_FOR = 5 * MINUTE;
const FORECASTS_PER_MINUTE = 40;
const LEVELS_PER_MINUTE = 18;

const NOTHING = { stored: null, state: 'fresh' };

const againIfUnfinished = ({ left }) => (left > 0 ? { againInMs: MINUTE } : undefined);

export function createForecasts({
  settings,
  pool,
  lookups,
  responseCache,
  gauges,
  noaa,
  logger,
  now,
  signal,
}) {
  const { nwps, allowances } = noaa;
  const startedAt = now();
  const statuses = createStatuses({ pool, responseCache, now });
  const datums = createDatums({ lookups, gauges, now });
  const stored = {
    forecasts: lookups.of('forecast'),
    levels: lookups.of('levels'),
    crests: lookups.of('crests'),
  };

  const fromNoaa = (options) =>
    createReadThrough({
      allowance: allowances.outlooks,
      filledAhead: settings.fill === 'country',
      concurrency: 3,
      now,
      logger,
      signal,
      ...options,
    });

  const forecasts = fromNoaa({
    what: 'A forecast',
    read: ({ lid }) => stored.forecasts.read(lid),
    keepMs: ({ tag }, { crest }) => ({ [crest]: FORECAST_KEPT, [MISSING]: QUARTER_HOUR })[tag] ?? 0,
    async load({ lid, crest }, { allowance }) {
      const value = await nwps.forecast(lid, allowance);
      if (value) await stored.forecasts.save({ key: lid, value, fetchedAt: now(), tag: crest });
      else await stored.forecasts.markMissing(lid, now());
    },
  });

  // Every outlook reads the levels, so the long lists that come with them are stored apart.
  const levels = fromNoaa({
    what: "A gauge's flood levels",
    backgroundAllowance: allowances.fill,
    staleWaitMs: 0,
    read: stored.levels.read,
    keepMs: ({ tag }) => (tag === MISSING ? DAY : LEVELS_KEPT),
    async load(key, { allowance }) {
      const record = await nwps.floodRecord(key, allowance);
      if (!record) return stored.levels.markMissing(key, now());
      const { crests, impacts, ...value } = record;
      await stored.crests.save({ key, value: { crests, impacts }, fetchedAt: now() });
      await stored.levels.save({ key, value, fetchedAt: now() });
    },
  });

  /** The stations of live gauges, those that flood or will first, then those with a forecast. */
  async function stationsByUrgency() {
    const { byLid } = await statuses.read();
    const lids = new Set((await gauges.snapshot()).gauges.flatMap((gauge) => gauge.lids));
    return [...byLid]
      .filter(([lid]) => lids.has(lid))
      .map(([lid, status]) => ({ lid, crest: status.crest, urgency: urgencyOf(status) }))
      .sort((a, b) => b.urgency - a.urgency || (a.crest === null) - (b.crest === null));
  }

  const statusAt = async (gauge) => (await statuses.read()).of(gauge);

  return {
    statuses: statuses.read,
    gaugeFields: statuses.gaugeFields,
    takeInList: statuses.takeIn,

    /** NOAA's `parts` of a gauge's outlook, and the `states` of those that are not up to date. */
    async partsAt(gauge, caller) {
      const status = await statusAt(gauge);
      const [forecast, foundLevels, sharesDatum] = await Promise.all([
        status?.crest ? forecasts.get({ lid: status.lid, crest: status.crest }, caller) : NOTHING,
        status ? levels.get(status.lid, caller) : NOTHING,
        status !== null && datums.isShared(gauge, status),
      ]);
      const isStarting = isFresh(startedAt, STARTING_FOR, now());
      return toNoaaParts({ gauge, status, forecast, levels: foundLevels, sharesDatum, isStarting }, now());
    },

    /** A station's `{floodStages, floodFlows}` as stored, on NOAA's own datum, or null. */
    levelsOf: async (lid) => (await stored.levels.read(lid))?.value ?? null,

    /** `{crests, impacts, sharesDatum, fetchedAt}`, with heights on NOAA's datum. Null if there is none yet. */
    async recordOf(gauge, caller) {
      const status = await statusAt(gauge);
      if (!status || !(await levels.get(status.lid, caller)).stored?.value) return null;
      const { value, fetchedAt } = await stored.crests.read(status.lid);
      return { sharesDatum: await datums.isShared(gauge, status), fetchedAt, ...value };
    },

    async fillForecasts() {
      const wanted = (await stationsByUrgency()).flatMap(({ lid, crest }) => (crest ? { lid, crest } : []));
      const have = await stored.forecasts.list();
      return againIfUnfinished(
        await forecasts.fill(wanted, ({ lid }) => have.get(lid), FORECASTS_PER_MINUTE),
      );
    },

    async fillLevels() {
      const lids = (await stationsByUrgency()).map(({ lid }) => lid);
      const have = await stored.levels.list();
      return againIfUnfinished(await levels.fill(lids, (lid) => have.get(lid), LEVELS_PER_MINUTE));
    },

    compareDatums: async () => datums.refresh((await statuses.read()).of),
  };
}
