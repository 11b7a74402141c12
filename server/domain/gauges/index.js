import { createSeries } from '../series/index.js';
import { createSnapshot } from './snapshot.js';
import { createGaugeStore } from './store.js';
import { createGaugeAnswers } from './wire.js';

/** A Gauge here also has `source`, `drainageSqMi` and `sensorIds: {flow, height}`. */
export function createGauges(context) {
  const snapshot = createSnapshot(context);
  const store = createGaugeStore(context);
  const series = createSeries({ ...context, snapshot, store });

  return {
    store,
    series,
    answers: createGaugeAnswers({ ...context, snapshot }),
    snapshot: snapshot.read,

    find: async (siteId) => (await snapshot.read()).bySiteId.get(siteId) ?? null,
    inBox: async (box) => (await snapshot.read()).inBox(box),

    async summary() {
      const { gauges, fetchedAt } = await snapshot.peek();
      return { count: gauges.length, fetchedAt };
    },
  };
}
