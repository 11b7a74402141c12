// What is coming at a gauge or in an area. Each part has a source of its own, and fails alone.
import { areaOf } from '../../../rules/geo.js';
import { toIso } from '../../../rules/time.js';
import { createDailyLows } from './dailyLows.js';
import { estimateAt } from './estimate.js';

/** Each source gives `{parts, states}`, both by the names of its parts. */
function assemble(found, now) {
  const states = Object.assign({}, ...found.map((source) => source.states));
  const partsThatAre = (state) => Object.keys(states).filter((name) => states[name] === state);
  return Object.assign({ checkedAt: toIso(now) }, ...found.map((source) => source.parts), {
    pending: partsThatAre('pending'),
    failed: partsThatAre('failed'),
  });
}

export function createOutlook({ readings, gauges, charts, alerts, forecasts, weather, upstream, now }) {
  const dailyLows = createDailyLows({ gauges, now });

  return {
    async read(siteId, caller) {
      const gauge = await gauges.require(siteId);
      const check = await alerts.answerAt(gauge);
      const found = await Promise.all([
        forecasts.partsAt(gauge, caller),
        weather.rainAt(gauge, caller),
        upstream.above(gauge, caller),
        { parts: { lastAlerts: check.lastAlerts } },
      ]);
      const answer = assemble(found, now());
      const known = { gauge, answer, alerts: check.alerts?.alerts ?? null };
      return Object.assign(answer, {
        estimate: await estimateAt({ readings, gauges, charts, now }, known, caller),
      });
    },

    /** For any water in the point's 0.05° area, so that the request says nothing of which. */
    async readArea(point, caller) {
      const area = areaOf(point);
      const found = await Promise.all([
        alerts
          .answerInArea(area)
          .then((parts) => ({ parts, states: { alerts: parts.alerts ? 'fresh' : 'failed' } })),
        weather.rainAt(area, caller),
        dailyLows.around(area),
      ]);
      return assemble(found, now());
    },

    readAlerts: async (siteId) => alerts.currentAt(await gauges.require(siteId)),
  };
}
