import { useState } from 'react';
import { readRangeForm, toRangeForm } from '../../../rules/gauges/rangeForm.js';

/** Flow and height each keep their own text, so that 800 cfs never turns into 800 ft. */
export function useRangeForm({ gauge, range, units }) {
  const sourceOf = (param) => (range?.param === param ? range : { param, low: null, high: null });
  const [chosenParam, setParam] = useState(null);
  const firstParam = gauge.latestCfs === null && !gauge.status ? 'height' : 'flow';
  const param = chosenParam ?? range?.param ?? firstParam;
  const [typed, setTyped] = useState({});
  const [errors, setErrors] = useState({});
  const untouched = toRangeForm(sourceOf(param), units);
  const form = { ...untouched, ...typed[param] };
  return {
    form,
    errors,
    isChanged: form.low !== untouched.low || form.high !== untouched.high,
    choose(chosen) {
      setParam(chosen);
      setErrors({});
    },
    type(end, text) {
      setTyped({ ...typed, [param]: { ...typed[param], [end]: text } });
      setErrors({ ...errors, [end]: null });
    },
    reset() {
      setParam(null);
      setTyped({});
      setErrors({});
    },
    /** The range, or undefined with `errors` set. */
    read() {
      const result = readRangeForm(form, sourceOf(param), units);
      setErrors(result.errors ?? {});
      return result.range;
    },
  };
}
