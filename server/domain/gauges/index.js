import { describeReadings, summarize } from '../../../rules/gauges/readings.js';
import { readSensors } from '../../db/sensors.js';
import { createSeries } from '../series/index.js';
import { createSnapshot } from './snapshot.js';
import { createGaugeStore } from './store.js';
import { createGaugeAnswers } from './wire.js';

/** A Gauge here also has `source`, `drainageSqMi` and `sensorIds: {flow, height}`. */
export function createGauges(context) {
  const snapshot = createSnapshot(context);
  const store = createGaugeStore(context);
  const series = createSeries({ ...context, snapshot, store });
  const answers = createGaugeAnswers({ ...context, snapshot });
  const find = async (siteId) => (await snapshot.read()).bySiteId.get(siteId) ?? null;

  return {
    store,
    series,
    answers,
    snapshot: snapshot.read,

    find,
    addFields: snapshot.addFields,

    async readingsOf(siteIds) {
      const heights = (await readSensors(context.pool, siteIds)).filter(({ param }) => param === 'height');
      return new Map(heights.map(({ siteId, recent }) => [siteId, { height: recent }]));
    },

    /** The gauge as it read at a time in the last few hours. What it had not read by then is null. */
    async findAsOf(siteId, time) {
      const gauge = await find(siteId);
      if (!gauge) return null;
      const summaries = {};
      for (const { param, recent } of await readSensors(context.pool, [siteId])) {
        const byThen = recent.filter(({ t }) => t <= time);
        if (byThen.length > 0) summaries[param] = summarize(param, byThen);
      }
      return {
        ...gauge,
        latestCfs: null,
        latestHeightFt: null,
        ...describeReadings(summaries, gauge.medianCfsToday, time),
      };
    },

    inBox: async (box) => (await snapshot.read()).inBox(box),

    /** Builds what every phone asks for, so that the first to ask after a refresh does not wait for it. */
    async prepareNationalAnswers() {
      await context.responseCache.renewAll();
      await Promise.all([answers.latest(), answers.catalog()]);
    },

    async summary() {
      const { gauges, fetchedAt } = await snapshot.peek();
      return { count: gauges.length, fetchedAt };
    },
  };
}
