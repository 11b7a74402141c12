// Keeps daily records. A `site` is `{siteId, timeZone, flowSeriesId, network}`.
import { DAY, HOUR } from '../../../rules/time.js';
import { countValues, markTried, readRecordStates, saveDays, saveDescription } from '../../db/records.js';
import { isOutOfQuota } from '../../lib/errors.js';
import { isFresh } from '../../lib/freshness.js';

export const EXTEND_EVERY = DAY;
const DESCRIBE_EVERY = 30 * DAY;
const RETRY_AFTER = 3 * HOUR;
const SHORT_ANSWERS_DOUBTED = (3 * DAY) / RETRY_AFTER;

export const wasTriedLately = ({ triedAt }, now) => isFresh(triedAt, RETRY_AFTER, now);

/** Nearly every flow has a daily series, so an answer without one is soon checked again. */
function isDescribed({ flowSeriesId }, state, now) {
  const lacksSeries = flowSeriesId && state?.seriesIds.length === 0;
  return isFresh(state?.describedAt, lacksSeries ? DAY : DESCRIBE_EVERY, now);
}

/** The record's state, with the day `from` which it is to be read next, and whether that `isWhole`. */
function withNextRead(state, { wholeEveryMs }, now) {
  // Approved days are revised too, if rarely, and only reading them again shows it.
  const isWhole = !isFresh(state.fetchedWholeAt, wholeEveryMs, now);
  return { isWhole, from: isWhole ? state.seriesStartDay : state.startDay + state.approvedDays, ...state };
}

/** A later series only fills the dates that an earlier one lacks. */
function daysOf({ seriesIds, from, isWhole }, bySeries, today) {
  const rows = seriesIds
    .toReversed()
    .flatMap((id) => bySeries.get(id))
    .filter(({ day }) => day >= from && day <= today);
  const countThrough = (some) => some.reduce((count, { day }) => Math.max(count, day - from + 1), 0);
  const flow = new Array(countThrough(rows)).fill(null);
  for (const { day, value } of rows) flow[day - from] = value ?? flow[day - from];
  const approvedDays = countThrough(rows.filter(({ approved }) => approved));
  return {
    isWhole,
    approved: flow.slice(0, approvedDays),
    provisional: flow.slice(approvedDays),
    valueCount: flow.filter((mean) => mean !== null).length,
  };
}

export function createRecords({ pool, now }) {
  const today = () => Math.floor(now() / DAY);
  const readStates = async ({ records }, siteIds) =>
    (await readRecordStates(pool, siteIds)).map((state) => withNextRead(state, records, now()));
  const withSeries = (states) => states.filter(({ seriesIds }) => seriesIds.length > 0);
  const firstDayOf = (states) => Math.min(...withSeries(states).map(({ from }) => from));

  async function describe(sites, priority) {
    for (const described of await sites[0].network.records.describe(sites, priority)) {
      await saveDescription(pool, described, now());
    }
  }

  async function fetchDays(network, states, priority) {
    const ids = states.flatMap(({ seriesIds }) => seriesIds);
    try {
      return ids.length === 0
        ? new Map()
        : await network.records.dailyMeans(ids, firstDayOf(states), priority);
    } catch (error) {
      // So that a record which always fails cannot hold up the rest.
      const siteIds = states.map(({ siteId }) => siteId);
      if (!isOutOfQuota(error)) await markTried(pool, siteIds, { at: now() });
      throw error;
    }
  }

  async function readDays(network, states, priority) {
    const bySeries = await fetchDays(network, states, priority);
    for (const state of states) {
      const days = daysOf(state, bySeries, today());
      const wasShort = days.valueCount < (await countValues(pool, state.siteId, days)) / 2;
      if (wasShort && state.shortAnswers < SHORT_ANSWERS_DOUBTED) {
        await markTried(pool, [state.siteId], { at: now(), wasShort });
      } else {
        await saveDays(pool, state, days, now());
      }
    }
  }

  /** The first of `states`, and as many after it as one request can hold. Each brings every day from the earliest asked. */
  function oneRequestOf(states, { sites, days }) {
    function daysIn(batch) {
      const from = firstDayOf(batch);
      return withSeries(batch).reduce((sum, each) => sum + today() - Math.max(from, each.seriesStartDay), 0);
    }
    let count = 1;
    while (count < Math.min(sites, states.length) && daysIn(states.slice(0, count + 1)) <= days) count++;
    return states.slice(0, count);
  }

  return {
    async load(site, priority) {
      const [state] = await readStates(site.network, [site.siteId]);
      if (!isDescribed(site, state, now())) await describe([site], priority);
      await readDays(site.network, await readStates(site.network, [site.siteId]), priority);
    },

    /** One batch of what is due among a network's `sites`, the shortest reads first. False if nothing was. */
    async step(network, sites) {
      const siteIds = sites.map(({ siteId }) => siteId);
      const states = new Map((await readStates(network, siteIds)).map((state) => [state.siteId, state]));
      const { perRequest, onlyOpened } = network.records;
      // Records that were opened at all hours fall due together, and so share their requests.
      const keptMs = onlyOpened ? (now() % EXTEND_EVERY) + 1 : EXTEND_EVERY;
      const isDue = (state) =>
        (state.isWhole || !isFresh(state.fetchedAt, keptMs, now())) && !wasTriedLately(state, now());
      const due = sites
        .flatMap(({ siteId }) => states.get(siteId) ?? [])
        .filter(isDue)
        .sort((a, b) => b.from - a.from);
      if (due.length > 0) {
        await readDays(network, oneRequestOf(due, perRequest), 'spare');
        return true;
      }
      const undescribed = sites.filter((site) => !isDescribed(site, states.get(site.siteId), now()));
      if (undescribed.length > 0) await describe(undescribed.slice(0, perRequest.sites), 'spare');
      return undescribed.length > 0;
    },
  };
}
