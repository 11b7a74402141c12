import { setMaxListeners } from 'node:events';
import { createBudgetStore } from './db/budget.js';
import { createJobStore } from './db/jobs.js';
import { migrate } from './db/migrate.js';
import { createPool, createSession } from './db/pool.js';
import { createDomain } from './domain/index.js';
import { createFeedClient } from './feeds/client.js';
import { allJobs } from './jobs/index.js';
import { createBudget } from './lib/budget.js';
import { createOutsideClock } from './lib/outsideClock.js';
import { createResponseCache } from './lib/responseCache.js';
import { startSchedule } from './lib/schedule.js';
import { createHandler } from './routes/index.js';
import { StartError } from './startError.js';

async function prepareDatabase(databaseUrl) {
  try {
    await migrate(databaseUrl);
  } catch (cause) {
    throw new StartError(
      `The database cannot be used: ${cause.message || cause.code}.\n` +
        'Check that PostgreSQL is running, and that DATABASE_URL names a database that its role owns.',
      { cause },
    );
  }
}

/** Migrates the database, starts the schedule and gives the HTTP handler. It opens no port. */
export async function openApp({ settings, logger, now = Date.now, elapsed, jobsOf = allJobs }) {
  const startedAt = now();
  await prepareDatabase(settings.databaseUrl);

  const shutdown = new AbortController();
  const { signal } = shutdown;
  setMaxListeners(0, signal);

  const pool = createPool(settings.databaseUrl, logger);
  const lockSession = createSession(settings.databaseUrl, logger);
  const outsideClock = createOutsideClock({ now, elapsed });
  const feedClient = createFeedClient({ settings, signal, outsideClock });
  const budget = createBudget({ store: createBudgetStore(pool), now });
  const responseCache = createResponseCache({ now });

  const domain = createDomain({
    settings,
    pool,
    logger,
    now,
    signal,
    feedClient,
    budget,
    responseCache,
    outsideClock,
  });
  const handler = createHandler({ domain, settings, logger });
  const schedule = await startSchedule(jobsOf({ domain, settings }), {
    store: createJobStore({ pool, lockSession }),
    afterRun: responseCache.renewAll,
    outsideClock,
    logger,
    now,
    signal,
    startedAt,
  });

  async function stop() {
    shutdown.abort();
    await schedule.stop();
    await Promise.all([pool.end(), lockSession.end()]);
  }

  let stopping;
  return { handler, domain, schedule, close: () => (stopping ??= stop()) };
}
