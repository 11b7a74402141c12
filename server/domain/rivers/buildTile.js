import { boxAround } from '../../../rules/geo.js';
import { tileBox } from '../../../rules/rivers/tiles.js';
import { encodePath, tileGrid } from '../../../rules/rivers/wire.js';
import { riversAlong, segmentsOf } from './bankRivers.js';
import { MATCH_WITHIN_M } from './gaugeRivers.js';
import { findMouths, joinReaches } from './joinReaches.js';
import { clipLine, clipRings, clipRingsToBox, simplifyOnGrid } from './shapes.js';

// Outlines come whole, some with tens of thousands of vertices, so most of each is cut away at once.
const OUTLINE_MARGIN_M = 3000;

function paddedBox(key, meters) {
  const [west, south, east, north] = tileBox(key);
  const southWest = boxAround({ lon: west, lat: south }, meters);
  const northEast = boxAround({ lon: east, lat: north }, meters);
  return [west - (northEast[2] - east), southWest[1], northEast[2], northEast[3]];
}

/** What to ask the feed for: a gauge at the tile's edge may have its river on the other side. */
export const fetchBox = (key) => paddedBox(key, MATCH_WITHIN_M);

const buildLines = (rivers, grid) =>
  rivers.flatMap(({ positions, ...river }) =>
    clipLine(simplifyOnGrid(positions, grid), grid).map((part) => ({ ...river, path: encodePath(part) })),
  );

function buildBanks(key, outlines, rivers) {
  if (outlines.length === 0) return [];
  const grid = tileGrid(key);
  const lines = rivers.map(({ levelPath, positions }) => ({ levelPath, segments: segmentsOf(positions) }));
  return outlines.flatMap((outline) => {
    const nearby = clipRingsToBox(outline, paddedBox(key, OUTLINE_MARGIN_M));
    const simplified = nearby.map((ring) => simplifyOnGrid(ring, grid));
    const rings = clipRings(simplified, grid).map(encodePath);
    return rings.length > 0 ? [{ levelPaths: riversAlong(nearby, lines), rings }] : [];
  });
}

/**
 * A tile's wire `lines` and `banks` from the feed's reaches and outlines. Its `reaches` stay on the server,
 * unclipped, so that a gauge that appears later can be given its river without asking the feed again.
 */
export function buildTile(key, { reaches, outlines }) {
  const grid = tileGrid(key);
  const rivers = joinReaches(reaches);
  return {
    lines: buildLines(rivers, grid),
    banks: buildBanks(key, outlines, rivers),
    mouths: findMouths(reaches),
    reaches: reaches.map(({ levelPath, name, drainageSqMi, positions }) => ({
      levelPath,
      name,
      drainageSqMi,
      path: encodePath(simplifyOnGrid(positions, grid)),
    })),
  };
}
