// The server's side of the dev panel: its routes, and the API as its switches make it behave.
import { json, Router } from 'express';
import { z } from 'zod';
import { distanceMeters } from '../../rules/geo.js';
import { SECOND } from '../../rules/time.js';
import { Problem } from '../../server/lib/errors.js';
import { handleErrors } from '../../server/routes/errors.js';
import { createHandler } from '../../server/routes/index.js';
import { parse } from '../../server/routes/parse.js';
import { createMemoryReports } from './reports/memoryServer.js';
import { riverControls } from './riverControls.js';
import { findSpot } from './spots.js';
import { POTOMAC } from './world/sample/potomac.js';

// Longer than the app waits for an answer.
const REPORTS_DELAY = 12 * SECOND;

const SPOT_WORDS = { creek: 'ungauged creek', inland: 'spot 200 m from water' };

const spotQuery = z.object({ kind: z.enum(['gauge', 'creek', 'inland']), siteId: z.string() });

/** Where a spot is before any gauge has been opened: at the Potomac, or as near to it as there are gauges. */
async function firstSiteId(gauges) {
  const metersTo = (gauge) => distanceMeters(POTOMAC, gauge);
  const all = await gauges.inBox([-180, -90, 180, 90]);
  return all.reduce((nearest, gauge) => (metersTo(gauge) < metersTo(nearest) ? gauge : nearest)).siteId;
}

function failWeather() {
  throw new Problem('feedDown', 'The dev panel has switched the weather off.');
}

/** `apiUrl` is where `app` is served. Gives the `api` to serve in its place, and the panel's `routes`. */
export function createPanel({ app, apiUrl, settings, logger }) {
  const switches = { memoryReports: false, rateLimited: false, delayed: false, weatherFails: false };
  const changesSchema = z.partialRecord(z.enum(Object.keys(switches)), z.boolean());
  const memoryReports = createMemoryReports({ gauges: app.domain.gauges, settings, logger });
  // A failing feed would not do: the server keeps an area's weather for 15 minutes.
  const failingWeather = createHandler({ settings, logger, areas: [(router) => router.use(failWeather)] });

  function handlerFor({ url }) {
    if (switches.memoryReports && url.startsWith('/reports')) return memoryReports.handler;
    return switches.weatherFails && url.startsWith('/weather') ? failingWeather : app.handler;
  }

  const routes = Router()
    .get('/switches', (_request, response) => response.json(switches))
    .patch('/switches', json(), (request, response) => {
      Object.assign(switches, parse(changesSchema, request.body));
      memoryReports.switches.rateLimited = switches.rateLimited;
      memoryReports.switches.delayMs = switches.delayed ? REPORTS_DELAY : 0;
      response.json(switches);
    })
    .get('/spot', async (request, response) => {
      const { kind, siteId } = parse(spotQuery, request.query);
      const spot = await findSpot(apiUrl, kind, siteId || (await firstSiteId(app.domain.gauges)));
      if (!spot) throw new Problem('notFound', `No ${SPOT_WORDS[kind]} is mapped near this gauge.`);
      response.json(spot);
    })
    .use(riverControls({ app, settings }), handleErrors);

  return { routes, api: (request, response) => handlerFor(request)(request, response) };
}
