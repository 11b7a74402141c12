// A chart's `slots` are `{start, flow, height, temperature, provisional}`. A row is empty without a sensor.
import { reframe, toSlots } from '../../../rules/gauges/slots.js';
import { MINUTE, QUARTER_HOUR, toIso } from '../../../rules/time.js';

export const CHART_PARAMS = ['flow', 'height', 'temperature'];

/** `{flow, height, temperature}`, each from `valueOf(param)`. */
export const perParam = (valueOf) => Object.fromEntries(CHART_PARAMS.map((param) => [param, valueOf(param)]));

export const countValues = (row) => row.filter((value) => value !== null).length;

/** `sensorIds` names the one sensor of each param. */
export function toChartSlots(sensorIds, readingsBySensor, frame) {
  const readings = perParam((param) => readingsBySensor.get(sensorIds[param]) ?? []);
  const all = Object.values(readings).flat();
  return {
    start: frame.start,
    ...perParam((param) => (readings[param].length > 0 ? toSlots(readings[param], frame) : [])),
    provisional: all.length === 0 || all.some((reading) => reading.provisional !== false),
  };
}

export function toWireSeries({ siteId, slots, fetchedAt, partial = false }, frame) {
  const { flow, height, temperature } = perParam((param) => reframe(slots[param], slots.start, frame));
  return {
    siteId,
    start: toIso(frame.start),
    stepMinutes: QUARTER_HOUR / MINUTE,
    flow,
    height,
    temperature: countValues(temperature) > 0 ? temperature : [],
    provisional: slots.provisional,
    partial,
    fetchedAt: toIso(fetchedAt),
  };
}
