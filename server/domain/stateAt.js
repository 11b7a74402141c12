import { metersToPath, nearestOf, ringsContain } from '../../rules/rivers/geometry.js';
import { STATE_OUTLINES } from './atlas.js';

// The outlines are coarse, and the center of an area on a coast or a border river can lie beyond them.
const BORDER_SLACK_M = 15_000;

const OUTLINES = STATE_OUTLINES.map(({ state, polygons }) => ({
  state,
  rings: polygons.flat().map((ring) => ring.flat()),
}));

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
