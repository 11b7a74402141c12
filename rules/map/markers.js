// How a dot looks. Dots that look alike share one path, so thousands of them cost a few dozen elements.
import { freshnessOf, readAtOf } from '../gauges/condition.js';
import { floodOf } from '../judgment/flood.js';
import { pointText, shapeAtEach } from './path.js';

const CLASSES_UPWARD = ['normal', 'low', 'veryLow', 'high', 'veryHigh'];

const solid = (flowClass) => ({ name: flowClass, flowClass, hollow: false });
const stale = (flowClass) => ({ name: `${flowClass}-stale`, flowClass, hollow: true });

const GRAY_MARKERS = [stale('unknown'), solid('unknown')];
const COLORED_MARKERS = [...CLASSES_UPWARD.map(stale), ...CLASSES_UPWARD.map(solid)];
const FLOOD_MARKERS = [
  { name: 'flooding-stale', hollow: true },
  { name: 'flooding', hollow: false },
];

const GRAY_SHARE = 0.7;

export const isFloodMarker = (name) => name === 'flooding' || name === 'flooding-stale';

/** The class whose color a dot has. A flood mark has none. */
export const flowClassOfMarker = (name) => (isFloodMarker(name) ? null : name.replace('-stale', ''));

/** The name of the marker that a gauge's reading, its age and any flood call for. */
export function markerOf(gauge, now) {
  const flood = floodOf(gauge, now);
  if (flood?.flooding) return flood.past ? 'flooding-stale' : 'flooding';
  const freshness = freshnessOf(readAtOf(gauge), now);
  if (freshness === 'old') return 'unknown';
  return freshness === 'stale' ? `${gauge.flowClass}-stale` : gauge.flowClass;
}

/** Half a flood mark's width. It is larger than any dot, and can be read over the whole country too. */
const floodRadius = (radii) => Math.max(6, radii.at(-1) + 1);

/** `radii` has a dot's radius for each `size`, the smallest first. */
export function markerRadius({ marker, size }, radii) {
  if (isFloodMarker(marker)) return floodRadius(radii);
  return marker.startsWith('unknown') ? radii[size] * GRAY_SHARE : radii[size];
}

/**
 * Round marks `{marker, size, path}` as layers `{key, name, flowClass, hollow, radius, path}`, the bottom one first.
 * Gray lies beneath color, and a smaller dot beneath a larger, so that a ditch never hides a river.
 */
export function markerLayers(marks, radii) {
  const paths = radii.map(() => ({}));
  marks.forEach(({ marker, size, path }) => {
    paths[size][marker] = (paths[size][marker] ?? '') + path;
  });
  const layersOf = (markers) =>
    paths.flatMap((pathOf, size) =>
      markers
        .filter(({ name }) => pathOf[name])
        .map((look) => ({
          ...look,
          key: `${look.name} ${size}`,
          radius: markerRadius({ marker: look.name, size }, radii),
          path: pathOf[look.name],
        })),
    );
  return [...layersOf(GRAY_MARKERS), ...layersOf(COLORED_MARKERS)];
}

/** The flood marks among `{marker, x, y}`, as `{name, hollow, radius, path, signPath}`: triangles, and the "!" in each. */
export function floodLayers(marks, radii) {
  const radius = floodRadius(radii);
  const by = (east, south) => pointText(east * radius, south * radius);
  const triangle = `m${by(0, -1.1)}l${by(1, 1.8)} ${by(-2, 0)}z`;
  const sign = `m${by(0, -0.42)}l${by(0, 0.45)}m${by(0, 0.36)}h.01`;
  return FLOOD_MARKERS.flatMap((look) => {
    const points = marks.filter(({ marker }) => marker === look.name);
    if (points.length === 0) return [];
    return { ...look, radius, path: shapeAtEach(points, triangle), signPath: shapeAtEach(points, sign) };
  });
}
