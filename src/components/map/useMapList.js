import { useState } from 'react';
import { formatNumber } from '../../../rules/units.js';

export const countGauges = ({ length }) => (length === 1 ? '1 gauge' : `${formatNumber(length)} gauges`);

function titleOf({ gauges, areas, spots }) {
  if (areas.length + spots.length === 0) return `${countGauges(gauges)} here`;
  return gauges.length + spots.length === 0 ? 'Reports here' : 'What’s here';
}

/** The list over a map. `shown` is its `MapList`'s props, or null; each of the `events` closes it first. */
export function useMapList(events) {
  const [list, setList] = useState(null);
  const onClose = () => setList(null);

  /** Opens the marks that a tap has hit: by way of the list when there are several. */
  function open(hit) {
    const { gauges, areas, spots } = hit;
    if (gauges.length + areas.length + spots.length > 1) setList({ title: titleOf(hit), ...hit });
    else if (gauges.length === 1) events.onOpenGauge(gauges[0]);
    else if (areas.length === 1) events.onOpenArea(areas[0]);
    else events.onOpenCreek(spots[0].creek);
  }

  const closeAnd = (name) => (item) => {
    onClose();
    events[name](item);
  };
  const closing = Object.fromEntries(Object.keys(events).map((name) => [name, closeAnd(name)]));
  return { open, show: setList, shown: list && { ...list, ...closing, onClose } };
}
