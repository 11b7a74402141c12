// A chart as it is sent.
import { changesOf } from '../../../rules/gauges/pace.js';
import { toSlots } from '../../../rules/gauges/slots.js';
import { PARAMETERS, perParam } from '../../../rules/parameters.js';
import { toIso } from '../../../rules/time.js';
import { packAnswer } from '../../lib/packAnswer.js';
import { threaded } from '../../lib/threads.js';
import { unpackGauge } from '../readings/packed.js';

/** A row of slots for each parameter, and `provisional`. A side parameter with no value has an empty row. */
export function toChartSlots(readings, frame) {
  function rowOf(param) {
    if (!PARAMETERS[param].main && readings[param].every(({ value }) => value === null)) return [];
    return toSlots(readings[param], frame);
  }
  const lists = Object.values(readings);
  const isEmpty = lists.every((list) => list.length === 0);
  return {
    ...perParam(rowOf),
    provisional: isEmpty || lists.some((list) => list.some(({ provisional }) => provisional)),
  };
}

const toWireChanges = (changes) =>
  perParam((param) => changes[param].map((change) => ({ ...change, t: toIso(change.t) })));

// The highest level takes twice as long on a chart, and saves under a hundredth.
export const packChart = (chart) => packAnswer(chart, { level: 5 });

/** The chart with these `fields`, from a gauge's `packed` readings. Only one that `endsNow` has changes. */
export function toChart({ fields, packed, frame, endsNow }) {
  const readings = unpackGauge(packed);
  const changes = endsNow ? toWireChanges(changesOf(readings)) : {};
  return { ...fields, ...toChartSlots(readings, frame), changes };
}

export const toPackedChart = threaded(import.meta.url, function toPackedChart(input) {
  return packChart(toChart(input));
});
