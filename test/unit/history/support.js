import { dayOf } from '../../../rules/history/days.js';
import { loadRecords } from '../../../dev/server/world/replay/records.js';
import { sharedPath } from '../../support/shared.js';

export const SEEDED = { seed: 17, numRuns: 100 };

export const flood = (date, flow, height = null, more = {}) => ({
  date,
  flow,
  height,
  caveat: null,
  otherDatum: false,
  ...more,
});

/** A History of `base` cfs from `start` to the day before `end`, but for the dates in `means`. */
export function historyOf({ start = '2000-01-01', end = '2026-01-01', base = 100, means = {}, ...lists }) {
  const flow = new Array(dayOf(end) - dayOf(start)).fill(base);
  for (const [date, mean] of Object.entries(means)) flow[dayOf(date) - dayOf(start)] = mean;
  return { start, flow, peaks: [], crests: [], impacts: [], ...lists };
}

/** A recorded gauge's daily means, on their true dates. */
export async function recordedHistory(siteId) {
  const folder = sharedPath('rivers', 'pnw-2025-12');
  const tables = await loadRecords(folder, { listedSite: String, wantedIds: new Set([siteId]) });
  const [daily, peaks, crests] = ['daily', 'peaks', 'crests'].map((name) => tables[name].get(siteId) ?? []);
  return historyOf({
    start: daily[0].date,
    end: daily.at(-1).date,
    base: null,
    means: Object.fromEntries(daily.map(({ date, value }) => [date, value])),
    peaks: peaks.map((row) => flood(row.date, row.cfs, row.height_ft)),
    crests: crests.map((row) =>
      flood(new Date(row.occurredtime).toISOString().slice(0, 10), row.flow, row.stage),
    ),
  });
}
