import { createRequire } from 'node:module';
import { feature } from 'topojson-client';
import { metersToPath, nearestOf, ringsContain } from '../../../rules/rivers/geometry.js';
import { STATE_BY_FIPS } from '../../../rules/states.js';

// The outlines are coarse, and the center of an area on a coast or a border river can lie beyond them.
const BORDER_SLACK_M = 15_000;

const atlas = createRequire(import.meta.url)('us-atlas/states-10m.json');

const OUTLINES = feature(atlas, atlas.objects.states).features.map(({ id, geometry }) => {
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  return { state: STATE_BY_FIPS.get(id), rings: rings.map((ring) => ring.flat()) };
});

/** The state or territory that a point is in or beside, or null outside the United States. */
export function stateAt(point) {
  const around = OUTLINES.find(({ rings }) => ringsContain(rings, point));
  if (around) return around.state;
  const nearest = nearestOf(
    OUTLINES.flatMap(({ state, rings }) =>
      rings.map((ring) => ({ state, meters: metersToPath(point, ring) })),
    ),
  );
  return nearest.meters <= BORDER_SLACK_M ? nearest.state : null;
}
