import { setTimeout as sleep } from 'node:timers/promises';
import { Router } from 'express';
import { LIMIT_WORDS } from '../../../rules/reports/limits.js';
import { MINUTE } from '../../../rules/time.js';
import { createResponseCache } from '../../../server/lib/responseCache.js';
import { Problem } from '../../../server/lib/errors.js';
import { createReports } from '../../../server/domain/reports/index.js';
import { createHandler } from '../../../server/routes/index.js';
import { reportsRoutes } from '../../../server/routes/reports.js';
import { createMemoryStore } from './memoryStore.js';

const switchRoutes = (switches) =>
  Router()
    .use(async (_req, _res, next) => {
      if (switches.delayMs > 0) await sleep(switches.delayMs, null, { ref: false });
      next();
    })
    .post('/reports', (_req, _res, next) => {
      if (switches.rateLimited)
        throw new Problem('reportLimit', LIMIT_WORDS.gauge, { retryAfterMs: 20 * MINUTE });
      next();
    });

/**
 * The four report routes, as the real server runs them, over a store in memory. Change `switches` at any time:
 * `rateLimited` answers every post with a 429, and `delayMs` holds every answer back.
 */
export function createMemoryReports({ gauges, settings, logger, now = Date.now }) {
  const switches = { rateLimited: false, delayMs: 0 };
  const store = createMemoryStore();
  const reports = createReports({ store, gauges, now, responseCache: createResponseCache({ now }) });
  const areas = [(router) => router.use(switchRoutes(switches)), reportsRoutes];
  return { handler: createHandler({ domain: { reports }, settings, logger, areas }), switches, store };
}
