import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { ReplayError } from './table.js';

const position = z
  .tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)], z.number())
  .transform(([lon, lat]) => [lon, lat]);

const collection = z.object({
  features: z.array(
    z.object({
      properties: z.object({ name: z.string().nullish(), site_no: z.coerce.string().nullish() }).nullish(),
      geometry: z.object({ type: z.literal('LineString'), coordinates: z.array(position).min(2) }),
    }),
  ),
});

/** `[{id, name, siteId, coords}]`, or none if the folder has no river map. */
export async function loadFlowlines(path) {
  if (!existsSync(path)) return [];
  try {
    const { features } = collection.parse(JSON.parse(new TextDecoder().decode(await readFile(path))));
    return features.map(({ properties, geometry }, index) => ({
      id: index + 1,
      name: properties?.name || null,
      siteId: properties?.site_no?.padStart(8, '0'),
      coords: geometry.coordinates,
    }));
  } catch (error) {
    const [issue] = error.issues ?? [];
    const cause = issue ? `at ${issue.path.join('.') || 'the top'}: ${issue.message}` : error.message;
    throw new ReplayError(`${path} is not a GeoJSON collection of LineStrings (${cause}).`);
  }
}
