// The base map with no internet. Node draws the tiles, so the browser never downloads or parses an atlas.
import { Router } from 'express';
import { z } from 'zod';
import { MAX_ZOOM } from '../../../../rules/map/camera.js';
import { drawTile } from './drawTile.js';

const index = z.coerce.number().int().min(0);
const color = z.string().regex(/^#[0-9a-f]{6}$/i);

const requestSchema = z.object({
  params: z.object({ z: index.max(MAX_ZOOM), x: index, y: index }),
  query: z.object({ land: color, sea: color, line: color, muted: color, river: color }),
});

export const geographyTiles = () =>
  Router().get('/dev/tiles/:z/:x/:y.svg', (request, response) => {
    const { data, error } = requestSchema.safeParse(request);
    if (error) return response.status(400).type('text').send(z.prettifyError(error));
    response.type('svg').set('Cache-Control', 'max-age=3600').send(drawTile(data.params, data.query));
  });
