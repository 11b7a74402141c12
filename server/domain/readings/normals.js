import { DAY, MINUTE, SECOND } from '../../../rules/time.js';
import { markChanged, markSitesChanged } from '../../db/networks.js';
import { putOffNormals, readNormals, readSitesDueNormals, saveNormals } from '../../db/normals.js';
import { inBatches, forEachLimited } from '../../lib/batches.js';
import { isFresh } from '../../lib/freshness.js';
import { localDaysIn } from '../gauges/localDays.js';

// A chart's 30 days back, and a forecast's week beyond the next refresh. One more each way is for the zones.
const REACH = { back: 31 * DAY, ahead: 15 * DAY };
const REFRESH_AFTER = 7 * DAY;
const RETRY_STEP = 5 * MINUTE;
// Showing new medians has every server read all its sites again.
const SHOW_EVERY = 30 * SECOND;

/** A good answer reaches both ends of the span, for half as many sites as had normals before. */
function isShort(fetched, stored, monthDays) {
  const had = [...stored.values()].filter((days) => Object.keys(days).length > 0).length;
  const sitesOn = (monthDay) => [...fetched.values()].filter((days) => days[monthDay]).length;
  return Math.min(sitesOn(monthDays[0]), sitesOn(monthDays.at(-1))) < (had || 1) / 2;
}

// Sites with no normals look just like a feed in trouble, so they are asked for again, ever more rarely.
function nextTry({ shortAnswers }, wasShort, now) {
  if (!wasShort) return { shortAnswers: 0, dueAt: now + REFRESH_AFTER };
  const wait = Math.min((2 ** shortAnswers - 1) * RETRY_STEP, REFRESH_AFTER);
  return { shortAnswers: shortAnswers + 1, dueAt: now + wait };
}

/**
 * Fetches the flow percentiles that are missing or a week old. Each batch is stored as it comes.
 * `todayOnly` colors a new server's map far sooner: it takes only sites that have none, and leaves them due.
 */
export async function refreshNormals({ pool, logger, now }, network, { todayOnly = false } = {}) {
  const startedAt = now();
  const { back, ahead } = todayOnly ? { back: DAY, ahead: DAY } : REACH;
  const span = { from: startedAt - back, to: startedAt + ahead };
  const monthDays = localDaysIn('UTC', { ...span, from: span.from - DAY }).map((day) => day.monthDay);
  const withinSpan = (days) => Object.fromEntries(monthDays.map((monthDay) => [monthDay, days[monthDay]]));

  const allDue = await readSitesDueNormals(pool, network.name, {
    now: startedAt,
    longestWaitMs: REFRESH_AFTER,
  });
  const due = allDue.filter(({ isNew }) => isNew || !todayOnly);
  let [shownAt, hasUnshown] = [startedAt, false];

  async function show() {
    if (!hasUnshown) return;
    [shownAt, hasUnshown] = [now(), false];
    await markSitesChanged(pool, network.name);
    await markChanged(pool, network.name);
  }

  async function refresh(sites) {
    const siteIds = sites.map((site) => site.siteId);
    const fetched = await network.normals.fetch(siteIds, span).catch(async (error) => {
      // A batch that always fails would otherwise come first at every try, and keep the rest gray.
      await putOffNormals(pool, siteIds, startedAt);
      throw error;
    });
    const stored = await readNormals(pool, siteIds);
    const wasShort = isShort(fetched, stored, monthDays);
    if (wasShort) logger.warn({ asked: sites.length, got: fetched.size }, `${network.name} gave few normals`);

    const merged = sites.map((site) => ({
      siteId: site.siteId,
      days: withinSpan({ ...stored.get(site.siteId), ...fetched.get(site.siteId) }),
      ...(todayOnly ? { shortAnswers: 0, dueAt: startedAt } : nextTry(site, wasShort, startedAt)),
    }));
    await saveNormals(pool, merged);
    hasUnshown ||= fetched.size > 0;
    if (!isFresh(shownAt, SHOW_EVERY, now())) await show();
  }

  await forEachLimited(inBatches(due, network.normals.sitesPerRequest), 2, refresh).finally(show);
}
