import { z } from 'zod';
import { numberParam, parse } from './parse.js';
import { sendJson } from './send.js';

const pointQuery = z.object({ lat: numberParam(-90, 90), lon: numberParam(-180, 180) });

export function weatherRoutes(router, { domain, limits }) {
  router.get('/weather', async (req, res) => {
    const point = parse(pointQuery, req.query);
    sendJson(res, await domain.weather.currentAt(point, () => limits.weather(req)));
  });
}
