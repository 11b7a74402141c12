import express from 'express';
import { contentSecurityPolicy, strictTransportSecurity, xContentTypeOptions } from 'helmet';
import { appLinksRoutes } from './appLinks.js';
import { handleErrors, unknownRoute } from './errors.js';
import { gaugePageRoutes } from './gaugePage.js';
import { gaugesRoutes } from './gauges.js';
import { healthRoutes } from './health.js';
import { historyRoutes } from './history.js';
import { createLimits } from './limits.js';
import { outlookRoutes } from './outlook.js';
import { playbackRoutes } from './playback.js';
import { privacyRoutes } from './privacy.js';
import { reportsRoutes } from './reports.js';
import { logWhenAnswered } from './requestLog.js';
import { riversRoutes } from './rivers.js';
import { subscriptionsRoutes } from './subscriptions.js';
import { weatherRoutes } from './weather.js';

const AREAS = [
  gaugesRoutes,
  riversRoutes,
  playbackRoutes,
  reportsRoutes,
  outlookRoutes,
  historyRoutes,
  weatherRoutes,
  healthRoutes,
  subscriptionsRoutes,
  gaugePageRoutes,
  privacyRoutes,
  appLinksRoutes,
];

// Helmet's other headers guard HTML pages, and would add half a kilobyte to every answer.
const secureHeaders = [
  contentSecurityPolicy({
    useDefaults: false,
    directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
  }),
  strictTransportSecurity(),
  xContentTypeOptions(),
];

/** The HTTP API over `domain`. */
export function createHandler({ domain, settings, logger, areas = AREAS }) {
  const limits = createLimits(settings);
  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', settings.trustProxy);
  // As one layer, because passing through each costs a stored read more than its work does.
  app.use((req, res, next) => {
    logWhenAnswered(logger, req, res);
    for (const setHeader of secureHeaders) setHeader(req, res, () => {});
    return limits.request(req).then(next);
  });
  // All on one router: passing through a nested one that has no match costs a turn of the event loop.
  for (const addRoutes of areas) addRoutes(app, { domain, limits, settings });
  app.use(unknownRoute, handleErrors);
  return app;
}
