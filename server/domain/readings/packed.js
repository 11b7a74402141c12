// A gauge's readings stay packed until the thread that works on them needs them.
import { raise } from '../../../rules/gauges/twins.js';
import { perParam } from '../../../rules/parameters.js';
import { readPacked, unpackReadings } from '../../db/readings.js';
import { offsetOf } from '../gauges/twinIds.js';

/** For each of the gauges, its packed readings of `params` in `spanOf(series)`. */
export async function readGauges(pool, gauges, params, spanOf) {
  const series = gauges.flatMap((gauge) => params.flatMap((param) => gauge.series[param] ?? []));
  const spans = series.map((one) => ({ key: one.key, ...spanOf(one) }));
  const found = spans.length > 0 ? await readPacked(pool, spans) : [];
  const byKey = new Map(found.map((packed) => [packed.key, packed]));
  return gauges.map((gauge) => ({
    byParam: perParam((param) => byKey.get(gauge.series[param]?.key), params),
    heightOffset: offsetOf(gauge.siteId, gauge),
  }));
}

/** `{flow, height, ...}`: Readings in time order, with heights as they read under the id that was asked for. */
export function unpackGauge({ byParam, heightOffset }) {
  return perParam((param) => {
    const readings = byParam[param] ? unpackReadings(byParam[param]) : [];
    if (param !== 'height' || heightOffset === 0) return readings;
    return readings.map((reading) => ({ ...reading, value: raise(reading.value, -heightOffset) }));
  }, Object.keys(byParam));
}
