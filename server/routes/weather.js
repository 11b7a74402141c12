import { parse, pointQuery } from './parse.js';
import { sendJson } from './send.js';

export function weatherRoutes(router, { domain, limits }) {
  router.get('/weather', async (req, res) => {
    sendJson(
      res,
      await domain.weather.currentAt(parse(pointQuery, req.query), limits.caller(req, 'weather')),
    );
  });
}
