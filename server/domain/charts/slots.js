import { toSlots } from '../../../rules/gauges/slots.js';
import { PARAMETERS, perParam } from '../../../rules/parameters.js';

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
