import { boxContains } from '../../../rules/geo.js';

/** Gives `inBox(box)`, which looks only in the degrees of latitude that the box touches. Its list is in id order. */
export function createBoxSearch(gauges) {
  const byDegree = new Map();
  for (const gauge of gauges) {
    const degree = Math.floor(gauge.lat);
    if (!byDegree.has(degree)) byDegree.set(degree, []);
    byDegree.get(degree).push(gauge);
  }

  return function inBox(box) {
    const [, south, , north] = box;
    return [...byDegree.keys()]
      .filter((degree) => degree + 1 > south && degree <= north)
      .flatMap((degree) => byDegree.get(degree).filter((gauge) => boxContains(box, gauge)))
      .sort((a, b) => (a.siteId < b.siteId ? -1 : 1));
  };
}
