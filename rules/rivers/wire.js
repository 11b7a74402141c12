// A tile on the wire. Each path is an encoded polyline of whole steps east and north of the tile's
// south-west corner; parsing turns it into `[lon, lat, lon, lat, ...]`.
import polyline from '@mapbox/polyline';
import { z } from 'zod';
import { siteIdSchema, wireTime } from '../schemas.js';
import { LEVELS, parseTileKey, TILE_ZOOMS, tileBox } from './tiles.js';

const WHOLE_STEPS = 0;

/** A tile's grid: its size, the way from `[lon, lat]` onto it, and the way from a path back. */
export function tileGrid(key) {
  const steps = LEVELS[parseTileKey(key).z].gridSteps;
  const [west, south, east, north] = tileBox(key);
  const lonStep = (east - west) / steps;
  const latStep = (north - south) / steps;
  return {
    steps,
    place: ([lon, lat]) => [(lon - west) / lonStep, (lat - south) / latStep],
    decodePath(path) {
      const coords = [];
      for (const step of polyline.decode(path, WHOLE_STEPS)) {
        coords.push(west + step[0] * lonStep, south + step[1] * latStep);
      }
      return coords;
    },
  };
}

export const encodePath = (gridPoints) => polyline.encode(gridPoints, WHOLE_STEPS);

const path = z.string().regex(/^[?-~]{4,}$/);
const levelPath = z.number();

const wireSchema = z.object({
  key: z.string().regex(new RegExp(`^(${TILE_ZOOMS.join('|')})/\\d+/\\d+$`)),
  fetchedAt: wireTime,
  partial: z.boolean(),
  lines: z.array(
    z.object({
      order: z.number(),
      levelPath: levelPath.nullable(),
      name: z.string().nullable(),
      startSqMi: z.number().nullable().default(null),
      drainageSqMi: z.number().nullable().default(null),
      into: z.string().nullable().default(null),
      path,
    }),
  ),
  banks: z.array(z.object({ levelPaths: z.array(levelPath), rings: z.array(path) })),
  gauges: z.array(z.object({ siteId: siteIdSchema, levelPath })),
});

/**
 * Lines run downstream, from draining `startSqMi` to `drainageSqMi`, and their river ends in the one named `into`.
 * A bank's rings are its outline and its islands, and its `levelPaths` the rivers that
 * run along it. `partial` says that some water may be missing.
 */
export const tileSchema = wireSchema.transform((tile) => {
  const { decodePath } = tileGrid(tile.key);
  return {
    ...tile,
    lines: tile.lines.map(({ path, ...line }) => ({ ...line, coords: decodePath(path) })),
    banks: tile.banks.map((bank) => ({ ...bank, rings: bank.rings.map(decodePath) })),
  };
});

/** An empty or partial tile may be a passing fault of the feed, so it is asked for again soon. */
export const isDoubtful = (tile) => tile.partial || tile.lines.length === 0;
