import { setMaxListeners } from 'node:events';
import { migrate } from './db/migrate.js';
import { createPool } from './db/pool.js';
import { createAnswers } from './domain/answers.js';
import { createBudget } from './domain/budget.js';
import { createDomain } from './domain/index.js';
import { startSchedule } from './domain/schedule.js';
import { createFeedClient } from './feeds/client.js';
import { allJobs } from './jobs/index.js';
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
export async function openApp({ settings, logger, now = Date.now }) {
  const startedAt = now();
  await prepareDatabase(settings.databaseUrl);

  const shutdown = new AbortController();
  const { signal } = shutdown;
  setMaxListeners(0, signal);

  const pool = createPool(settings.databaseUrl, logger);
  // A running job holds a connection for its lock, which must not be one that a request needs.
  const lockPool = createPool(settings.databaseUrl, logger);
  const context = {
    settings,
    pool,
    logger,
    now,
    signal,
    feedClient: createFeedClient({ settings, signal }),
    budget: createBudget({ pool, now }),
    answers: createAnswers({ now }),
  };
  const domain = createDomain(context);
  const handler = createHandler({ domain, settings, logger });
  const schedule = await startSchedule(allJobs({ domain, settings }), { ...context, lockPool, startedAt });

  async function stop() {
    shutdown.abort();
    await schedule.stop();
    await Promise.all([pool.end(), lockPool.end()]);
  }

  let stopping;
  return { handler, domain, schedule, close: () => (stopping ??= stop()) };
}
