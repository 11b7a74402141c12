import { DAY } from '../../../rules/time.js';
import { markChanged } from '../../db/gaugeSources.js';
import { readNormals, readSitesDueNormals, saveNormals } from '../../db/normals.js';
import { fetchNormals, SITES_PER_REQUEST } from '../../feeds/usgs/statistics.js';
import { inBatches, twoAtATime } from '../gauges/batches.js';
import { localDaysIn } from '../gauges/localDays.js';
import { USGS } from './connections.js';

// 14 days each way, and one more for the zones whose date is not UTC's.
const REACH = 15 * DAY;
const REFRESH_AFTER = 7 * DAY;

/** Fetches the flow percentiles that are missing or a week old. Each batch is stored and shown as it comes. */
export async function refreshNormals({ pool, logger, now }, connection) {
  const startedAt = now();
  const span = { from: startedAt - REACH, to: startedAt + REACH };
  const monthDays = localDaysIn('UTC', { ...span, from: span.from - DAY }).map((day) => day.monthDay);
  const withinSpan = (days) => Object.fromEntries(monthDays.map((monthDay) => [monthDay, days[monthDay]]));

  // An answer is good if it reaches both ends of the span, for half as many sites as had normals before.
  function isShort(fetched, stored) {
    const had = [...stored.values()].filter((days) => Object.keys(days).length > 0).length;
    const sitesOn = (monthDay) => [...fetched.values()].filter((days) => days[monthDay]).length;
    return Math.min(sitesOn(monthDays[0]), sitesOn(monthDays.at(-1))) < (had || 1) / 2;
  }

  let unanswered = 0;
  const dueSiteIds = await readSitesDueNormals(pool, USGS, startedAt);
  await twoAtATime(inBatches(dueSiteIds, SITES_PER_REQUEST), async (siteIds) => {
    const fetched = await fetchNormals(connection, siteIds, span);
    const stored = await readNormals(pool, siteIds);
    const short = isShort(fetched, stored);
    if (short) unanswered += siteIds.length;
    const merged = siteIds.map((siteId) => ({
      siteId,
      days: withinSpan({ ...stored.get(siteId), ...fetched.get(siteId) }),
      dueAt: short ? startedAt : startedAt + REFRESH_AFTER,
    }));
    await saveNormals(pool, merged);
    if (fetched.size > 0) await markChanged(pool, USGS);
  });
  if (unanswered > 0)
    logger.warn({ sites: unanswered }, 'USGS Statistics gave few normals, and will be asked again');
}
