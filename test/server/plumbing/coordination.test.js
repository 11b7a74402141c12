// How servers share the schedule and the request budget.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '../../../rules/time.js';
import { migrate } from '../../../server/db/migrate.js';
import { createBudgetStore } from '../../../server/db/budget.js';
import { createJobStore } from '../../../server/db/jobs.js';
import { createPool, createSession } from '../../../server/db/pool.js';
import { createBudget } from '../../../server/lib/budget.js';
import { startSchedule } from '../../../server/lib/schedule.js';
import { createLogger } from '../../../server/logger.js';
import { createClock } from '../../support/clock.js';
import { createTestDatabase } from '../../support/database.js';
import { waitFor } from './waitFor.js';

const database = await createTestDatabase();
await migrate(database.url);
const logger = createLogger({ level: 'silent' });
const pool = createPool(database.url, logger);
const { now, advance } = createClock(() => Date.parse('2027-01-07T12:00Z'));
after(() => pool.end().then(database.close));

async function startServer(t, jobsOf, aheadMs = 0) {
  const shutdown = new AbortController();
  const { signal } = shutdown;
  const lockSession = createSession(database.url, logger);
  const context = {
    store: createJobStore({ pool, lockSession }),
    afterRun: () => {},
    logger,
    now: () => now() + aheadMs,
    signal,
    startedAt: now(),
  };
  const schedule = await startSchedule(jobsOf(signal), context);
  function stop() {
    shutdown.abort();
    return schedule.stop();
  }
  t.after(() => stop().then(lockSession.end));
  return { idle: schedule.idle, stop };
}

test('a job runs once per period among all servers, and at a start only if it asks to', async (t) => {
  const runs = [];
  const jobs = () => [
    { name: 'latest', everyMs: MINUTE, atStart: true, after: 'catalog', run: () => runs.push('latest') },
    { name: 'catalog', everyMs: HOUR, run: () => runs.push('catalog') },
  ];
  const first = await startServer(t, jobs);
  await first.idle();
  advance(SECOND);
  const second = await startServer(t, jobs);
  await second.idle();
  assert.deepEqual(runs.splice(0), ['catalog', 'latest', 'latest']);

  advance(24 * HOUR);
  await Promise.all([first.idle(), second.idle()]);
  assert.deepEqual(runs.sort(), ['catalog', 'latest']);
});

test('a stuck job delays no other, and passes to another server when its own stops', async (t) => {
  const runs = [];
  async function stuck(signal) {
    runs.push('stuck');
    await once(signal, 'abort');
    signal.throwIfAborted();
  }
  const first = await startServer(t, (signal) => [
    { name: 'slow', everyMs: HOUR, optional: true, run: () => stuck(signal) },
    { name: 'quick', everyMs: HOUR, run: () => runs.push('quick') },
  ]);
  await first.idle({ skipOptional: true });
  await waitFor(() => runs.length === 2);

  const second = await startServer(t, () => [
    { name: 'slow', everyMs: HOUR, run: () => runs.push('taken up') },
  ]);
  await first.stop();
  await second.idle();
  assert.deepEqual(runs.sort(), ['quick', 'stuck', 'taken up']);
});

test('a failing job is retried soon, then less often, and never before a feed allows', async (t) => {
  const failures = [
    new Error('down'),
    new Error('down'),
    Object.assign(new Error('429'), { retryAfterMs: HOUR }),
  ];
  const run = t.mock.fn(() => failures.length && Promise.reject(failures.shift()));
  const server = await startServer(t, () => [{ name: 'flaky', everyMs: 24 * HOUR, run }]);
  const runsAfter = [];
  for (const ms of [0, 9 * SECOND, SECOND, 19 * SECOND, SECOND, HOUR - 1, 1, HOUR]) {
    advance(ms);
    await server.idle();
    runsAfter.push(run.mock.callCount());
  }
  assert.deepEqual(runsAfter, [1, 1, 2, 2, 3, 3, 4, 4]);
});

test('two servers whose clocks disagree do not run a job without end', async (t) => {
  const run = t.mock.fn();
  const jobs = () => [{ name: 'contested', everyMs: HOUR, run }];
  const servers = [await startServer(t, jobs, 5 * HOUR), await startServer(t, jobs)];
  for (let turn = 0; turn < 10; turn++) await servers[turn % 2].idle();
  assert.ok(run.mock.callCount() <= 3, `${run.mock.callCount()} runs`);
});

/** How many of 30 simultaneous requests, each from its own server, the budget lets through. */
async function granted(allowance) {
  const takes = Array.from({ length: 30 }, () =>
    createBudget({ store: createBudgetStore(pool), now })
      .allowance(allowance)
      .take(),
  );
  return (await Promise.allSettled(takes)).filter(({ status }) => status === 'fulfilled').length;
}

test('the budget holds every window at once, however many servers ask', async () => {
  const windows = [
    { ms: MINUTE, limit: 6 },
    { ms: HOUR, limit: 10 },
  ];
  const quota = { service: 'Weather', windows };
  assert.equal(await granted(quota), 6);
  advance(MINUTE);
  assert.equal(await granted(quota), 4);
  const { take } = createBudget({ store: createBudgetStore(pool), now }).allowance(quota);
  await assert.rejects(take, { kind: 'overBudget', retryAfterMs: 59 * MINUTE });
  advance(59 * MINUTE);
  assert.equal(await granted(quota), 6);
});

test('a small share leaves the rest for a larger one, and a pause stops one service only', async () => {
  const quota = { service: 'Gauges', windows: [{ ms: HOUR, limit: 20 }] };
  assert.equal(await granted({ ...quota, share: 0.5 }), 10);
  assert.equal(await granted({ ...quota, share: 0.9 }), 8);
  await createBudget({ store: createBudgetStore(pool), now })
    .allowance(quota)
    .pause(5 * MINUTE);
  assert.equal(await granted(quota), 0);
  assert.equal(await granted({ ...quota, service: 'Rivers' }), 20);
  advance(5 * MINUTE);
  assert.equal(await granted(quota), 2);
});
