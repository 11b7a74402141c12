import pTimeout from 'p-timeout';
import { CHART_DAYS } from '../../../rules/gauges/slots.js';
import { trustedReadings } from '../../../rules/gauges/glitches.js';
import {
  allowsEstimate,
  ESTIMATE_READS,
  estimateFromReadings,
  isQuiet,
} from '../../../rules/outlook/dryWeather.js';
import { SECOND, toIso } from '../../../rules/time.js';
import { threaded } from '../../lib/threads.js';
import { unpackGauge } from '../readings/packed.js';

const toWireFlow = (cfs) => Number(cfs.toPrecision(3));

export const estimateFrom = threaded(import.meta.url, function estimateFrom({ packed, drainageSqMi }) {
  const estimate = estimateFromReadings(trustedReadings(unpackGauge(packed)).flow, drainageSqMi);
  if (!estimate) return null;
  return {
    from: toIso(estimate.from),
    days: estimate.days.map((day) => ({
      at: toIso(day.at),
      low: toWireFlow(day.low),
      flow: toWireFlow(day.flow),
      high: toWireFlow(day.high),
    })),
  };
});

/** An outlook's `estimate`, or null. `answer` is the rest of that outlook, and `alerts` is null unless just checked. */
export async function estimateAt({ readings, gauges, charts, now }, { gauge, answer, alerts }, caller) {
  if (answer.forecast || !answer.rain || !isQuiet(gauge, now())) return null;
  const { bySiteId } = await gauges.snapshot();
  // With its times as numbers. Parsing it as a phone does would cost as much as all the rest of the answer.
  const outlook = {
    ...answer,
    rain: { ...answer.rain, start: Date.parse(answer.rain.start) },
    upstream: answer.upstream?.flatMap(({ siteId }) => bySiteId.get(siteId) ?? []),
  };
  if (!allowsEstimate({ gauge, outlook, alerts, now: now() })) return null;
  // Until the store is filled, this shares the load of the gauge's chart. A week that is not whole has no estimate.
  await Promise.allSettled([
    pTimeout(charts.ensure(gauge.siteId, { days: CHART_DAYS }, caller), { milliseconds: SECOND }),
  ]);
  const span = { from: gauge.latestAt - ESTIMATE_READS, to: gauge.latestAt };
  const [packed] = await readings.read([gauge], ['flow'], () => span);
  return estimateFrom({ packed, drainageSqMi: gauge.drainageSqMi });
}
