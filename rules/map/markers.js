// How a dot looks. Dots that look alike share one path, so thousands of them cost a handful of elements.
import { freshnessOf } from '../gauges/condition.js';

const CLASSES_UPWARD = ['normal', 'low', 'high', 'veryLow', 'veryHigh'];

const marker = (name, flowClass, look) => ({ name, flowClass, small: false, hollow: false, ...look });

/** From the bottom layer up: the unknown lie beneath, and the unusual on top. */
const MARKERS = [
  marker('unknown-stale', 'unknown', { small: true, hollow: true }),
  marker('unknown', 'unknown', { small: true }),
  ...CLASSES_UPWARD.map((flowClass) => marker(`${flowClass}-stale`, flowClass, { hollow: true })),
  ...CLASSES_UPWARD.map((flowClass) => marker(flowClass, flowClass)),
  marker('flooded', 'unknown'),
];

const SMALL_NAMES = new Set(MARKERS.filter(({ small }) => small).map(({ name }) => name));

export const markerRadius = (name, fullRadius) => (SMALL_NAMES.has(name) ? fullRadius * 0.6 : fullRadius);

/** The name of the marker that a gauge's reading and its age call for. */
export function markerOf(gauge, now) {
  if (gauge.status === 'flood') return 'flooded';
  const freshness = freshnessOf(gauge.latestAt, now);
  if (freshness === 'old') return 'unknown';
  return freshness === 'stale' ? `${gauge.flowClass}-stale` : gauge.flowClass;
}

/** The layers to draw, bottom first, as `{name, flowClass, hollow, radius, path}`. */
export function markerLayers(dots, nameOf, fullRadius) {
  const paths = Object.fromEntries(MARKERS.map(({ name }) => [name, '']));
  for (const dot of dots) paths[nameOf(dot)] += dot.path;
  return MARKERS.filter(({ name }) => paths[name]).map(({ name, flowClass, hollow }) => ({
    name,
    flowClass,
    hollow,
    radius: markerRadius(name, fullRadius),
    path: paths[name],
  }));
}
