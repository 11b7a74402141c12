import { withoutLoneReadings } from '../../../rules/gauges/glitches.js';
import { describeReadings, summarizeSite, SUMMARY_SPAN } from '../../../rules/gauges/readings.js';
import { MAIN_PARAMS, perParam } from '../../../rules/parameters.js';
import { unpackGauge } from '../readings/packed.js';
import { createGaugeAnswers, noSuchGauge } from './answers.js';
import { createSnapshot } from './snapshot.js';
import { underId } from './twinIds.js';

/**
 * On the server a Gauge also has:
 * - `source`, its network's name, and `tidal` and `heightIsElevation`, as that network lists it
 * - `series`: for each parameter `{key, siteId, source, param, seriesId}` or null. Its flow can be a twin's.
 * - `twins`: its other ids, as `twinsSchema` has them
 * - `usgsId`, what USGS knows it as or null, and `lids`, the ids of NOAA's stations there
 */
export function createGauges({ pool, responseCache, networks, readings, settings, now }) {
  const snapshot = createSnapshot({ pool, responseCache, networks, readings, now });
  const answers = createGaugeAnswers({ pool, responseCache, settings, now, snapshot });

  /** A twin's id gives the gauge that is shown in its place. */
  const find = async (siteId) => (await snapshot.read()).bySiteId.get(siteId) ?? null;

  /** A Map from each live gauge's id, as given, to `{flow, height}` or other `params`: its stored Readings. */
  async function readingsOf(siteIds, { from, to, params = MAIN_PARAMS }) {
    const { bySiteId } = await snapshot.read();
    const live = siteIds.flatMap((id) => (bySiteId.has(id) ? underId(id, bySiteId.get(id)) : []));
    const packed = await readings.read(live, params, () => ({ from, to }));
    return new Map(live.map(({ siteId }, at) => [siteId, unpackGauge(packed[at])]));
  }

  return {
    answers,
    snapshot: snapshot.read,
    /** As `snapshot`, but empty instead of a 503 before the first load. */
    peek: snapshot.peek,
    find,
    readingsOf,

    /** The gauge under this id, or a 404. */
    async require(siteId) {
      const gauge = await find(siteId);
      if (!gauge) throw noSuchGauge(siteId);
      return underId(siteId, gauge);
    },

    /** Lays fields over every Gauge. `of()` gives `gauge => fields`, and is asked again when `version()` changes. */
    addFields: snapshot.addFields,

    /** The gauge as it read at a time in the last weeks. What it had not read in the day up to then is null. */
    async findAsOf(siteId, time) {
      const gauge = await find(siteId);
      if (!gauge) return null;
      const stored = await readingsOf([gauge.siteId], { from: time - SUMMARY_SPAN, to: time + SUMMARY_SPAN });
      const believed = withoutLoneReadings(stored.get(gauge.siteId) ?? {});
      const byThen = perParam((param) => believed[param].filter(({ t }) => t <= time), MAIN_PARAMS);
      const described = describeReadings(summarizeSite(byThen), gauge.medianCfsToday, time, gauge);
      return { ...gauge, latestCfs: null, latestHeightFt: null, ...described };
    },

    inBox: async (box) => (await snapshot.read()).inBox(box),

    /** Builds what every phone asks for, so that the first to ask after a refresh does not wait for it. */
    async prepareNationalAnswers() {
      await Promise.all([answers.latest(), answers.catalog()]);
    },
  };
}
