import { z } from 'zod';
import { TILE_ZOOMS, tileKey } from '../../rules/rivers/tiles.js';
import { integerParam, parse } from './parse.js';
import { sendAnswer } from './send.js';

const zoomParams = z.object({ z: z.enum(TILE_ZOOMS.map(String)).transform(Number) });

const placeParams = new Map(
  TILE_ZOOMS.map((zoom) => {
    const index = integerParam(0, 2 ** zoom - 1);
    return [zoom, z.object({ x: index, y: index })];
  }),
);

export function riversRoutes(router, { domain, limits }) {
  router.get('/flowlines/:z/:x/:y', async (req, res) => {
    const { z: zoom } = parse(zoomParams, req.params);
    const key = tileKey({ z: zoom, ...parse(placeParams.get(zoom), req.params) });
    sendAnswer(req, res, await domain.rivers.tile(key, limits.caller(req, 'tile')));
  });
}
