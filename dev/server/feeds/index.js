import express from 'express';
import { listen } from '../listen.js';
import { COLORADO_PATH, coloradoService } from './colorado.js';
import { CORPS_PATH, corpsService } from './corps.js';
import { fabricService } from './fabric.js';
import { nldiService } from './nldi.js';
import { createNoaaGauges } from './nwps/gauges.js';
import { nwpsService } from './nwps/index.js';
import { createAlerts } from './nws/alerts.js';
import { nwsService } from './nws/index.js';
import { ACCESS_TOKEN, createPushService, PUSH_PATH } from './push.js';
import { createFaults } from './shared/faults.js';
import { readRequest, send } from './shared/http.js';
import { json, Refusal } from './shared/replies.js';
import { statisticsService } from './statistics.js';
import { createSteering, STEERING_PATH, steeringRoutes } from './steering.js';
import { usgsService } from './usgs/index.js';
import { weatherService } from './weather.js';

const MAX_LOGGED_REQUESTS = 5000;

/** Turns a route, which returns a reply or throws a Refusal, into one that always returns a reply. */
const replying = (route) => (request) => {
  try {
    return route(request);
  } catch (error) {
    if (error instanceof Refusal) return error.reply;
    throw error;
  }
};

/**
 * One loopback server that plays every outside service from `world`, each at its real path.
 *
 * A service is `{routes, quota?, paging?, ...}`: `routes` maps an Express path to a function from a request
 * to a reply, and the rest tells shared/faults.js how that service goes wrong.
 */
export async function startFeeds({ world: ownWorld, now = Date.now, port = 0 }) {
  const steering = createSteering({ world: ownWorld, now });
  const { world, addReading } = steering;
  const noaaGauges = createNoaaGauges({ world, now });
  const alerts = createAlerts({ noaaGauges, now });
  const services = {
    usgs: usgsService({ world, now }),
    statistics: statisticsService({ world, now }),
    fabric: fabricService({ world, now }),
    nldi: nldiService({ world, now }),
    weather: weatherService({ world, now }),
    nwps: nwpsService({ noaaGauges, now }),
    nws: nwsService({ alerts, now }),
    colorado: coloradoService({ world, now }),
    corps: corpsService({ world, now }),
  };

  const requests = [];
  function log(service, { url, headers }) {
    requests.push({ service, url: url.href, headers });
    if (requests.length > MAX_LOGGED_REQUESTS) requests.shift();
  }

  const foreignApp = express().use((req, res) => {
    log('foreign', readRequest(req));
    return send(req, res, json({ error: 'This is another host' }, 404));
  });
  const push = createPushService({ now });
  const app = express().disable('x-powered-by').use(PUSH_PATH, push.routes);
  app.use(STEERING_PATH, steeringRoutes({ addReading, setAlerts: alerts.set }));
  const main = await listen(app, { port });
  const foreign = await listen(foreignApp);
  const faults = createFaults({ services, foreignUrl: foreign.url });

  for (const [name, service] of Object.entries(services)) {
    for (const [path, route] of Object.entries(service.routes)) {
      app.get(path, (req, res) => {
        const request = readRequest(req);
        log(name, request);
        res.setHeader('Date', new Date(now()).toUTCString());
        const answer = () => faults.answer(name, request, replying(route));
        return send(req, res, service.quota ? service.quota(request, answer) : answer());
      });
    }
  }

  const { url } = main;
  return {
    url,
    env: {
      USGS_URL: url,
      FABRIC_URL: `${url}/fabric/pygeoapi`,
      NLDI_URL: `${url}/nldi`,
      WEATHER_URL: url,
      NWPS_URL: `${url}/nwps/v1`,
      NWPS_GAUGES_CSV_URL: `${url}/resources/downloads/reports/nwps_all_gauges_report.csv`,
      NWS_URL: url,
      CODWR_URL: url + COLORADO_PATH,
      USACE_URL: url + CORPS_PATH,
      PUSH_URL: url + PUSH_PATH,
      EXPO_ACCESS_TOKEN: ACCESS_TOKEN,
    },
    requests,
    push,
    addReading,
    setFault: faults.set,
    setAlerts: alerts.set,
    setForecast: noaaGauges.setForecast,
    resetQuotas: () => Object.values(services).forEach(({ quota }) => quota?.reset?.()),
    /** Undoes every addReading, setFault, setAlerts and setForecast. */
    reset: () => [faults, alerts, noaaGauges, push, steering].forEach((part) => part.reset()),
    async close() {
      main.close();
      foreign.close();
    },
  };
}
