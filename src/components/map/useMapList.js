import { useCallback, useState } from 'react';
import { hitTest } from '../../../rules/map/hitTest.js';
import { listInView } from '../../../rules/map/listInView.js';
import { formatNumber } from '../../../rules/units.js';

const countOf = (gauges) => (gauges.length === 1 ? '1 gauge' : `${formatNumber(gauges.length)} gauges`);

/** Opens what a tap hits, by way of a list when it hits several gauges. `shown` is that `MapList`'s props. */
export function useMapList({ onOpenGauge, onOpenArea }) {
  const [list, setList] = useState(null);
  const onClose = () => setList(null);

  const closeAnd = (open) => (item) => {
    onClose();
    open(item);
  };

  /** Says whether the tap hit anything. */
  function tap(scene, point) {
    const hit = hitTest(scene, point);
    if (!hit) return false;
    if (hit.area) onOpenArea(hit.area);
    else if (hit.gauges.length === 1) onOpenGauge(hit.gauges[0]);
    else setList({ title: `${countOf(hit.gauges)} here`, gauges: hit.gauges, areas: [] });
    return true;
  }

  const showAll = useCallback((scene, gauges) => {
    const inView = listInView(scene, gauges);
    setList({ title: `${countOf(inView.gauges)} in view`, ...inView });
  }, []);

  const events = { onClose, onOpenGauge: closeAnd(onOpenGauge), onOpenArea: closeAnd(onOpenArea) };
  return { tap, showAll, shown: list && { ...list, ...events } };
}
