// What stands in for a live chart while its source fails or has had its quota.
import { reframe } from '../../../rules/gauges/slots.js';
import { readHourlyReadings } from '../../db/hourlyReadings.js';
import { perParam, toChartSlots } from './chartSlots.js';

export const sensorIdsOf = (gauge) => Object.values(gauge.sensorIds).filter(Boolean);

export const hasOtherSensors = (stored, gauge) =>
  Object.entries(gauge.sensorIds).some(
    ([param, sensorId]) => sensorId && sensorId !== stored.sensorIds[param],
  );

/** The `stored` chart, if there is one, with the gauge's hourly history in its empty slots. */
export async function partialChart(pool, { siteId, gauge, frame }, stored) {
  const hourly = toChartSlots(gauge.sensorIds, await readHourlyReadings(pool, sensorIdsOf(gauge)), frame);
  const kept = stored && !hasOtherSensors(stored, gauge) ? stored.slots : hourly;
  const rows = perParam((param) =>
    reframe(kept[param], kept.start, frame).map((value, slot) => value ?? hourly[param][slot] ?? null),
  );
  return { siteId, slots: { ...hourly, ...rows }, fetchedAt: gauge.fetchedAt, partial: true };
}
