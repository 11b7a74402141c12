import { z } from 'zod';

const isPosition = (position) =>
  Number.isFinite(position?.[0]) &&
  Number.isFinite(position[1]) &&
  Math.abs(position[0]) <= 180 &&
  Math.abs(position[1]) <= 90;

const positions = z.custom((list) => Array.isArray(list) && list.length > 1 && list.every(isPosition));

/** A GeoJSON geometry of `type`, or of its Multi kin, as a list of parts. */
const partsOf = (type, part) =>
  z.union([
    z.object({ type: z.literal(`Multi${type}`), coordinates: z.array(part) }).transform((g) => g.coordinates),
    z.object({ type: z.literal(type), coordinates: part }).transform((g) => [g.coordinates]),
  ]);

export const linesSchema = partsOf('LineString', positions);
export const polygonsSchema = partsOf('Polygon', z.array(positions).min(1));
