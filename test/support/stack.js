// The real server on a database of its own, fed by stand-in feeds.
import { startFeeds } from '../../dev/server/feeds/index.js';
import { listen } from '../../dev/server/listen.js';
import { standInSettings } from '../../dev/server/standInSettings.js';
import { openApp } from '../../server/app.js';
import { allJobs } from '../../server/jobs/index.js';
import { createLogger } from '../../server/logger.js';
import { readSettings } from '../../server/settings.js';
import { createClock } from './clock.js';
import { createTestDatabase } from './database.js';

const SMALL_WORLD_GAUGES = 60;

/** Imported only when wanted, because its maps take a second to load. */
async function smallWorld(now) {
  const { createSampleWorld } = await import('../../dev/server/world/sample.js');
  return createSampleWorld({ gaugeCount: SMALL_WORLD_GAUGES, now });
}

/** A server that keeps its address while it is stopped, when it cuts every connection. */
async function createServer({ env, now, ...parts }) {
  let app = null;

  function handler(request, response) {
    if (!app) return request.socket.destroy();
    // Node would date the answer by the real clock, and the app sets its own by this header.
    response.setHeader('Date', new Date(now()).toUTCString());
    app.handler(request, response);
  }

  const listener = await listen(handler);

  async function start({ loaded = true } = {}) {
    app = await openApp({ settings: readSettings(env, { requireUsgsKey: false }), now, ...parts });
    if (loaded) await app.schedule.idle();
  }

  async function stop() {
    const stopping = app;
    app = null;
    await stopping?.close();
  }

  return {
    url: listener.url,
    handler,
    get app() {
      return app;
    },
    start,
    stop,
    async restart(options) {
      await stop();
      await start(options);
    },
    async close() {
      listener.close();
      await stop();
    },
  };
}

/**
 * Resolves once the server's first jobs are done, or at once with `loaded: false`. `env` overrides
 * settings, and `faults` (`{service: fault}`) are in force before the server starts. Filling rivers
 * takes hundreds of requests, so it is among `withoutJobs` unless a test says otherwise.
 */
export async function startStack({
  now = Date.now,
  world: ownWorld,
  env,
  faults = {},
  loaded,
  withoutJobs = ['riverTiles'],
} = {}) {
  const world = ownWorld ?? (await smallWorld(now()));
  const clock = createClock(now);
  // Moving this one alone sets the server's clock wrong.
  const serverClock = createClock(clock.now);
  const logs = [];
  const logger = createLogger({ destination: { write: (line) => logs.push(JSON.parse(line)) } });
  const database = await createTestDatabase();
  const feeds = await startFeeds({ world, now: clock.now });
  const stackEnv = { ...standInSettings(feeds), DATABASE_URL: database.url, ...env };
  const servers = [];
  const jobsOf = (parts) => allJobs(parts).filter(({ name }) => !withoutJobs.includes(name));

  async function addServer(options = {}) {
    const server = await createServer({
      env: { ...stackEnv, ...options.env },
      logger,
      now: serverClock.now,
      elapsed: clock.now,
      jobsOf,
    });
    servers.push(server);
    await server.start(options);
    return server;
  }

  async function close() {
    await Promise.all(servers.map((server) => server.close()));
    await feeds.close();
    await database.close();
  }

  try {
    for (const [service, fault] of Object.entries(faults)) feeds.setFault(service, fault);
    await addServer({ loaded });
  } catch (error) {
    await close();
    throw error;
  }

  const [first] = servers;
  return {
    ...first,
    get app() {
      return first.app;
    },
    feeds,
    world,
    clock,
    serverClock,
    logger,
    logs,
    pool: database.pool,
    env: stackEnv,
    addServer,
    /** Moves the clock, then waits for the jobs that this made due. */
    async advance(ms) {
      clock.advance(ms);
      await Promise.all(servers.map((server) => server.app?.schedule.idle()));
    },
    /** Counts requests against the budget of a service, by its name in messages. */
    async spendQuota(service, count, at = clock.now()) {
      const sql = 'INSERT INTO budget_requests (service, sent_at) SELECT $1, $2 FROM generate_series(1, $3)';
      await database.pool.query(sql, [service, new Date(at), count]);
    },
    /** Has the server read NOAA and the Weather Service anew, after `feeds.setForecast` or `feeds.setAlerts`. */
    async refreshFloods() {
      feeds.resetQuotas();
      await database.pool.query(
        `DELETE FROM lookups WHERE kind IN ('forecast', 'levels', 'crests', 'datum');
         DELETE FROM budget_requests WHERE service LIKE 'NOAA%';
         UPDATE jobs SET due_at = 'epoch' WHERE name IN ('noaaCatalog', 'floodAlerts')`,
      );
      await first.app.schedule.idle();
      await first.app.schedule.runNow('noaaLatest');
      await first.app.schedule.idle();
    },
    close,
  };
}
