import { useState } from 'react';
import { readRangeForm } from '../../../rules/gauges/rangeForm.js';
import { levelAsRange } from '../../../rules/notifications/subscription.js';
import { useRangeForm } from '../detail/useRangeForm.js';

/** One gauge's choice as it is edited. A level is typed as the high end of a range. */
export function useChoiceForm(choice, { gauge, range, units }) {
  const [changes, setChanges] = useState({});
  const level = useRangeForm({
    range: choice?.above && levelAsRange(choice.above),
    gauge: gauge ?? {},
    units,
  });
  const saved = {
    inRange: choice?.inRange ?? true,
    above: Boolean(choice?.above),
    floods: choice?.floods ?? true,
  };
  const wants = { ...saved, ...changes };
  wants.inRange &&= Boolean(range);

  return {
    wants,
    want: (name) => (on) => setChanges({ ...changes, [name]: on }),
    hasTyped: wants.above && level.isChanged,
    level: {
      param: level.form.param,
      text: level.form.high,
      value: readRangeForm(level.form, {}, units).range?.high ?? null,
      error: level.errors.high ?? (level.errors.low && !level.form.high ? 'Type a level.' : null),
      choose: level.choose,
      type: (text) => level.type('high', text),
    },

    /** `{inRange, above, floods}`, or null with the level's error set. */
    read() {
      const typed = wants.above ? level.read() : null;
      if (wants.above && !typed) return null;
      return { ...wants, above: typed && { param: typed.param, value: typed.high } };
    },
  };
}
