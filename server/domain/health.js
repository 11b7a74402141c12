import { HOUR, MINUTE, toIso } from '../../rules/time.js';
import { readJobs } from '../db/jobs.js';
import { acceptsWrites } from '../db/pool.js';
import { isFresh, isFromFuture } from '../lib/freshness.js';

// A feed is stale once it has missed this many turns.
const MISSED_FETCHES = 3;
// A failing job is tried at least hourly, so one that has not been tried for longer is no longer scheduled.
const FAILURE_SHOWN_FOR = 2 * HOUR;

const problem = (code, message) => ({ code, message });

function feedProblems({ name, fetchedAt, everyMs }, now) {
  if (fetchedAt === null || isFresh(fetchedAt, MISSED_FETCHES * everyMs, now)) return [];
  const code = isFromFuture(fetchedAt, now) ? 'futureStamp' : 'staleFeed';
  return problem(code, `${name} last answered at ${toIso(fetchedAt)}.`);
}

function jobProblems([name, { scheduledAt, failures }], now) {
  if (isFromFuture(scheduledAt, now))
    return problem('futureStamp', `The job ${name} last ran at ${toIso(scheduledAt)}.`);
  if (failures === 0 || !isFresh(scheduledAt, FAILURE_SHOWN_FOR, now)) return [];
  return problem(
    'failingJob',
    `The job ${name} has failed ${failures === 1 ? 'once' : `${failures} times in a row`}.`,
  );
}

function clockProblems(outsideClock, now) {
  if (!outsideClock.disagrees()) return [];
  const [ours, theirs] = [now, outsideClock.now()].map(toIso);
  return [problem('wrongClock', `This server's clock says ${ours}, and outside services say ${theirs}.`)];
}

/**
 * `feeds` give `{name, fetchedAt, everyMs}` or lists of them, and each of `fills` gives the share of something
 * that is stored.
 */
export function createHealth({
  pool,
  responseCache,
  outsideClock,
  gauges,
  notifications,
  feeds,
  fills,
  now,
}) {
  async function readFilled() {
    const isLoaded = (await gauges.peek()).fetchedAt !== null;
    const shareOf = async ([name, read]) => [name, isLoaded ? Math.floor((await read()) * 1000) / 1000 : 0];
    return Object.fromEntries(await Promise.all(Object.entries(fills).map(shareOf)));
  }

  // Every phone asks at its launch, so all but the database's own state comes from memory.
  const recipe = {
    async build() {
      const { gauges: live, fetchedAt } = await gauges.peek();
      const fetchTimes = (await Promise.all(feeds.map((read) => read()))).flat();
      return {
        status: fetchedAt === null ? 'loading' : 'ok',
        gauges: live.length,
        fetchedAt: toIso(fetchedAt),
        notifications: notifications.isOffered,
        filled: await responseCache.value('filled', { recheckMs: MINUTE, build: readFilled }),
        problems: [
          ...fetchTimes.flatMap((feed) => feedProblems(feed, now())),
          ...[...(await readJobs(pool))].flatMap((job) => jobProblems(job, now())),
          ...clockProblems(outsideClock, now()),
        ],
      };
    },
  };

  return {
    /** Fails only without the database. Restarting the server would mend none of the `problems`. */
    async check() {
      const refusals = (await acceptsWrites(pool))
        ? []
        : [problem('readOnlyDatabase', 'The database refuses writes.')];
      const health = await responseCache.value('health', recipe);
      return { ...health, problems: [...refusals, ...health.problems] };
    },
  };
}
