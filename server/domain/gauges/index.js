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

  return {
    store,
    series,
    answers,
    snapshot: snapshot.read,

    find: async (siteId) => (await snapshot.read()).bySiteId.get(siteId) ?? null,
    inBox: async (box) => (await snapshot.read()).inBox(box),

    /** Builds what every phone asks for, so that the first to ask after a refresh does not wait for it. */
    async prepareNationalAnswers() {
      await context.answers.renewAll();
      await Promise.all([answers.latest(), answers.catalog()]);
    },

    async summary() {
      const { gauges, fetchedAt } = await snapshot.peek();
      return { count: gauges.length, fetchedAt };
    },
  };
}
