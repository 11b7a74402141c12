import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '../../rules/time.js';
import { isFresh, isFromFuture } from './freshness.js';

const CHECK_EVERY = 2 * SECOND;
const WAIT_STEP = 25;
const FIRST_RETRY = 10 * SECOND;
const SLOWEST_RETRY = 5 * MINUTE;

const wait = (scheduledAt, ms) => ({ scheduledAt, dueAt: scheduledAt + ms });

function retryDelay(job, earlierFailures, error) {
  const backoff = Math.min(FIRST_RETRY * 2 ** earlierFailures, SLOWEST_RETRY, job.everyMs);
  return Math.max(backoff, error.retryAfterMs ?? 0);
}

/**
 * Runs each job when it is due, once among all servers, and side by side with other jobs.
 * A job is `{name, everyMs, run}`, and optionally `atStart` (also due whenever a server starts),
 * `after` (a job that must have succeeded once), `follows` (jobs whose every run makes it due),
 * `yieldsTo` (a job that goes first when both are due), `optional` (the map is usable without it) and `quiet` (it
 * changes no answer, and only its failures are logged).
 * `run()` may give `{againInMs}` to set its next time. A job that deletes by age sets `purges`, and is given
 * the earlier of our time and the outside services', so that a clock which runs ahead erases nothing.
 * A job stays due until its run is recorded, so one that dies with its server is taken up by another.
 */
export async function startSchedule(jobs, { store, afterRun, outsideClock, logger, now, signal, startedAt }) {
  const running = new Map();
  const beganHere = new Map();
  let registration = null;
  let warnedAt = null;

  function warn(err) {
    if (signal.aborted || isFresh(warnedAt, MINUTE, now())) return;
    warnedAt = now();
    logger.warn({ err }, 'The schedule cannot use the database');
  }

  async function register() {
    try {
      for (const job of jobs) await store.register(job, startedAt);
    } catch (error) {
      registration = null;
      throw error;
    }
  }

  function isDue(job, states) {
    if (job.after && states.get(job.after).succeededAt === null) return false;
    const first = jobs.find(({ name }) => name === job.yieldsTo);
    if (first && isDue(first, states)) return false;
    if (job.purges && outsideClock.now() === null) return false;
    const { scheduledAt, dueAt, woken, failures } = states.get(job.name);
    // Two servers whose clocks disagree would otherwise take turns at it without a pause.
    const ranHereLately = isFresh(beganHere.get(job.name), job.everyMs, now());
    return (
      dueAt <= now() || (woken && failures === 0) || (isFromFuture(scheduledAt, now()) && !ranHereLately)
    );
  }

  async function runAndRecord(job, { failures }) {
    // On a database that refuses writes this fails first, so no outside request is wasted.
    await store.setWoken([job.name], false);
    const began = now();
    beganHere.set(job.name, began);
    try {
      const result = await (job.purges ? job.run(Math.min(began, outsideClock.now())) : job.run());
      const next = result?.againInMs === undefined ? wait(began, job.everyMs) : wait(now(), result.againInMs);
      await store.recordSuccess(job.name, { at: now(), ...next });
      if (!job.quiet) logger.info({ job: job.name, ms: now() - began }, 'Job done');
    } catch (err) {
      if (signal.aborted) return;
      logger.error({ job: job.name, err }, 'Job failed');
      await store.recordFailure(job.name, wait(now(), retryDelay(job, failures, err)));
    }
    if (!job.quiet) await afterRun();
  }

  /** Gives false if the job is already running, here or on another server. */
  async function attempt(job, { evenIfNotDue = false } = {}) {
    if (running.has(job.name) || signal.aborted) return false;
    const followers = jobs.filter(({ follows }) => follows?.includes(job.name)).map(({ name }) => name);
    const run = store
      .withLockIfFree(job.name, async () => {
        // Another server may have finished it since we last looked.
        const states = await store.readAll();
        if (!evenIfNotDue && !isDue(job, states)) return;
        await runAndRecord(job, states.get(job.name));
        if (followers.length > 0) await store.setWoken(followers, true);
      })
      .finally(() => running.delete(job.name));
    running.set(job.name, run);
    const hadLock = await run;
    const freesOthers = followers.length > 0 || jobs.some(({ after }) => after === job.name);
    if (hadLock && freesOthers) startDueJobs().catch(warn);
    return hadLock;
  }

  /** Gives the jobs that were due. */
  async function startDueJobs() {
    if (signal.aborted) return [];
    await (registration ??= register());
    const states = await store.readAll();
    const due = jobs.filter((job) => isDue(job, states));
    for (const job of due) attempt(job).catch(warn);
    return due;
  }

  await startDueJobs().catch(warn);
  const timer = setInterval(() => startDueJobs().catch(warn), CHECK_EVERY);

  return {
    /** Resolves once no job is due or running. */
    async idle({ skipOptional = false } = {}) {
      const isAwaited = (job) => !(skipOptional && job.optional);
      const anyRunning = () => jobs.some((job) => isAwaited(job) && running.has(job.name));
      while (anyRunning() || (await startDueJobs()).some(isAwaited)) await sleep(WAIT_STEP);
    },

    /** Runs a job now, after any run in progress. A failure is logged and retried like any other. */
    async runNow(name) {
      const job = jobs.find((candidate) => candidate.name === name);
      if (!job) throw new Error(`There is no job named ${name}.`);
      while (!signal.aborted && !(await attempt(job, { evenIfNotDue: true }))) await sleep(WAIT_STEP);
    },

    /** Waits for running jobs, which the shutdown signal has told to give up. */
    async stop() {
      clearInterval(timer);
      await Promise.allSettled(running.values());
    },
  };
}
