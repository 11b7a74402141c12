// Keeps daily records. Reading one for the first time and extending it are the same step: read from the last
// approved day on. A `site` is `{siteId, timeZone, flowSeriesId, network}`.
import { DAY, HOUR } from '../../../rules/time.js';
import { markTried, readRecordStates, saveDays, saveDescription } from '../../db/records.js';
import { isFresh } from '../../lib/freshness.js';

export const EXTEND_EVERY = DAY;
const DESCRIBE_EVERY = 30 * DAY;
const RETRY_AFTER = 3 * HOUR;
const SHORT_ANSWER_BELIEVED_AFTER = 3 * DAY;

const firstUnapprovedDay = ({ startDay, approvedDays }) => startDay + approvedDays;

/** A record's days from its first unapproved one. A later series only fills the dates that an earlier one lacks. */
function daysOf(state, bySeries, today) {
  const from = firstUnapprovedDay(state);
  const rows = state.seriesIds
    .toReversed()
    .flatMap((id) => bySeries.get(id))
    .filter(({ day }) => day >= from && day <= today);
  const countThrough = (some) => some.reduce((count, { day }) => Math.max(count, day - from + 1), 0);
  const flow = new Array(countThrough(rows)).fill(null);
  for (const { day, value } of rows) flow[day - from] = value ?? flow[day - from];
  const approvedDays = countThrough(rows.filter(({ approved }) => approved));
  return { approved: flow.slice(0, approvedDays), provisional: flow.slice(approvedDays) };
}

export function createRecords({ pool, now }) {
  const today = () => Math.floor(now() / DAY);

  async function describe(sites, priority) {
    for (const described of await sites[0].network.records.describe(sites, priority)) {
      await saveDescription(pool, described, now());
    }
  }

  async function readDays(network, states, priority) {
    const ids = states.flatMap(({ seriesIds }) => seriesIds);
    const from = Math.min(...states.filter(({ seriesIds }) => seriesIds.length > 0).map(firstUnapprovedDay));
    const bySeries = ids.length === 0 ? new Map() : await network.records.dailyMeans(ids, from, priority);
    for (const state of states) {
      const days = daysOf(state, bySeries, today());
      const isShort = days.approved.length + days.provisional.length < state.provisionalDays / 2;
      if (!isShort || !isFresh(state.fetchedAt, SHORT_ANSWER_BELIEVED_AFTER, now())) {
        await saveDays(pool, state, days, now());
      }
    }
  }

  /** The first of `states`, and as many after it as one request can hold. Each brings every day from the earliest asked. */
  function oneRequestOf(states, { sites, days }) {
    const batch = [];
    for (const state of states) {
      const from = Math.min(...[...batch, state].map(firstUnapprovedDay));
      const daysIn = ({ startDay }) => (startDay === null ? 0 : today() - Math.max(from, startDay));
      const total = [...batch, state].reduce((sum, each) => sum + daysIn(each), 0);
      if (batch.length > 0 && (batch.length === sites || total > days)) break;
      batch.push(state);
    }
    return batch;
  }

  return {
    async load(site, priority) {
      const [state] = await readRecordStates(pool, [site.siteId]);
      if (!isFresh(state?.describedAt, DESCRIBE_EVERY, now())) await describe([site], priority);
      await readDays(site.network, await readRecordStates(pool, [site.siteId]), priority);
    },

    /** One batch of what is due among a network's `sites`, with kept records before new ones. False if nothing was. */
    async step(network, sites) {
      const states = new Map((await readRecordStates(pool)).map((state) => [state.siteId, state]));
      const { perRequest } = network.records;
      const due = sites
        .flatMap(({ siteId }) => states.get(siteId) ?? [])
        .filter(
          ({ fetchedAt, triedAt }) =>
            !isFresh(fetchedAt, EXTEND_EVERY, now()) && !isFresh(triedAt, RETRY_AFTER, now()),
        )
        .sort((a, b) => firstUnapprovedDay(b) - firstUnapprovedDay(a));
      if (due.length > 0) {
        const batch = oneRequestOf(due, perRequest);
        // Marked first, so that a record which always fails cannot hold up the rest.
        await markTried(
          pool,
          batch.map(({ siteId }) => siteId),
          now(),
        );
        await readDays(network, batch, 'spare');
        return true;
      }
      const undescribed = sites.filter(
        ({ siteId }) => !isFresh(states.get(siteId)?.describedAt, DESCRIBE_EVERY, now()),
      );
      if (undescribed.length > 0) await describe(undescribed.slice(0, perRequest.sites), 'spare');
      return undescribed.length > 0;
    },
  };
}
