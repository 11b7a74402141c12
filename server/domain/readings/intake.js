// The one way into the store, for latest values, sweeps, fills and revisions alike.
import pLimit from 'p-limit';
import { PARAMETERS } from '../../../rules/parameters.js';
import { DAY } from '../../../rules/time.js';
import { markChanged, withNetworkLock } from '../../db/networks.js';
import { dayOf, haveSameQualifiers, readReadings, saveDays } from '../../db/readings.js';
import { readSeriesOfSites, saveSeries } from '../../db/series.js';
import { groupBy } from '../../lib/batches.js';
import { refuseShortAnswer } from '../../lib/errors.js';
import { withLatest, withSpan } from './merge.js';
import { lastPossibleAt, LONGEST_USUAL_GAP } from './spans.js';

export const isSameReading = (a, b) =>
  a.t === b.t &&
  a.value === b.value &&
  a.provisional === b.provisional &&
  haveSameQualifiers(a.qualifiers, b.qualifiers);

const byDay = (readings) => groupBy(readings, ({ t }) => dayOf(t));

function changedDays(key, stored, merged) {
  const [before, after] = [byDay(stored), byDay(merged)];
  const isSame = (a = [], b) =>
    a.length === b.length && a.every((reading, at) => isSameReading(reading, b[at]));
  return [...new Set([...before.keys(), ...after.keys()])]
    .map((day) => ({ key, day, readings: after.get(day) ?? [] }))
    .filter(({ day, readings }) => !isSame(before.get(day), readings));
}

const wholeDays = ({ from, to }) => ({ from: dayOf(from) * DAY, to: (dayOf(to) + 1) * DAY - 1 });

/** An answer must speak of half the series that are known to have values in its span. */
function refuseShortSpan(source, entries, { from, to }) {
  const known = entries.filter(
    ({ series, stored }) =>
      series.listed?.t >= from && stored.some(({ t, value }) => value !== null && t >= from && t <= to),
  );
  const got = known.filter(({ fetched }) => fetched.length > 0).length;
  refuseShortAnswer(source, 'series', { got, expected: known.length });
}

function hasNewLatest({ series: before, stored }, { series, readings }) {
  const valueIn = (list) => list.findLast(({ t }) => t === series.latestAt)?.value;
  const isNew = before.version === 0 || before.latestAt !== series.latestAt;
  return PARAMETERS[series.param].main && (isNew || valueIn(stored) !== valueIn(readings));
}

export function createIntake({ pool, responseCache }) {
  // Writes take turns in PostgreSQL anyway. Queuing them here leaves connections free for reads.
  const inTurn = pLimit(2);
  const write = (network, work) => inTurn(() => withNetworkLock(pool, network.name, work));

  async function readEntries(db, wanted, { readingsById, span, fetchedAt }) {
    const ids = new Set(wanted.map(({ seriesId }) => seriesId));
    const atSites = await readSeriesOfSites(
      db,
      wanted.map(({ siteId }) => siteId),
    );
    const to = span?.to < fetchedAt ? span.to : lastPossibleAt(fetchedAt);
    const entries = atSites
      .filter(({ seriesId }) => ids.has(seriesId))
      .map((series) => {
        const fetched = (readingsById.get(series.seriesId) ?? []).filter(
          ({ t }) => t <= to && !(t < span?.from),
        );
        const at = fetched[0]?.t ?? fetchedAt;
        return {
          series,
          fetched,
          touched: span ? { from: span.from, to } : { from: at - LONGEST_USUAL_GAP, to: at },
        };
      });
    const stored = await readReadings(
      db,
      entries.map(({ series, touched }) => ({ key: series.key, ...wholeDays(touched) })),
    );
    return entries.map(({ series, fetched }) => ({ series, fetched, stored: stored.get(series.key) }));
  }

  /**
   * Stores what a network gave for the `wanted` series, `[{siteId, seriesId}]`: all of it, or none.
   * `readingsById` maps a series id to its Readings in time order. With a `span` they are all that the network has
   * in it, and without one they are latest values. Gives how many sites have a new or revised latest reading.
   */
  async function takeIn(network, wanted, { readingsById, span = null, fetchedAt, unbroken = false }) {
    const { keptWhole } = network;
    const merge = ({ series, stored, fetched }) =>
      span
        ? withSpan(series, stored, { readings: fetched, span, fetchedAt, keptWhole })
        : withLatest(series, stored, { reading: fetched[0], fetchedAt, network, unbroken });

    const siteIds = await write(network, async (db) => {
      const entries = await readEntries(db, wanted, { readingsById, span, fetchedAt });
      if (span) refuseShortSpan(network.name, entries, span);
      const results = entries.map((entry) => {
        const merged = merge(entry);
        const days = changedDays(entry.series.key, entry.stored, merged.readings);
        const hasChanged = days.length > 0 || merged.series.latestAt !== entry.series.latestAt;
        const series = { ...merged.series, version: entry.series.version + Number(hasChanged) };
        return { series, days, isNews: hasChanged && hasNewLatest(entry, merged) };
      });
      await saveDays(
        db,
        results.flatMap(({ days }) => days),
      );
      await saveSeries(
        db,
        results.map(({ series }) => series),
      );
      return results.filter(({ isNews }) => isNews).map(({ series }) => series.siteId);
    });

    return new Set(siteIds).size;
  }

  /**
   * Shows what has been taken in on every server's map. Each time, every server builds
   * the national answers anew, so a job does it once. `fetchedAt` is the time of new latest values.
   */
  async function publish(network, fetchedAt) {
    await markChanged(pool, network.name, fetchedAt);
    await responseCache.renewAll();
  }

  return { write, takeIn, publish };
}
