// The one way into the store, for latest values, sweeps, fills and revisions alike.
import pLimit from 'p-limit';
import { DAY } from '../../../rules/time.js';
import { markChanged, withNetworkLock } from '../../db/networks.js';
import { dayOf, readPacked, saveDays } from '../../db/readings.js';
import { readSeriesOfSites, saveSeries } from '../../db/series.js';
import { refuseShortAnswer } from '../../lib/errors.js';
import { changesFrom } from './changes.js';
import { lastPossibleAt, LONGEST_USUAL_GAP } from './spans.js';

const wholeDays = ({ from, to }) => ({ from: dayOf(from) * DAY, to: (dayOf(to) + 1) * DAY - 1 });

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
    const packed = await readPacked(
      db,
      entries.map(({ series, touched }) => ({ key: series.key, ...wholeDays(touched) })),
    );
    return entries.map(({ series, fetched }, at) => ({ series, fetched, packed: packed[at] }));
  }

  /**
   * Stores what a network gave for the `wanted` series, `[{siteId, seriesId}]`: all of it, or none.
   * `readingsById` maps a series id to its Readings in time order. With a `span` they are all that the network has
   * in it, and without one they are latest values. Gives how many sites have a new or revised latest reading.
   */
  async function takeIn(network, wanted, { readingsById, span = null, fetchedAt, unbroken = false }) {
    const { keptWhole, perRequest } = network;
    return write(network, async (db) => {
      const entries = await readEntries(db, wanted, { readingsById, span, fetchedAt });
      const changes = await changesFrom({
        entries,
        span,
        fetchedAt,
        unbroken,
        network: { keptWhole, perRequest },
      });
      refuseShortAnswer(network.name, 'series', { got: changes.answered, expected: changes.known });
      await saveDays(db, changes.days);
      await saveSeries(db, changes.series);
      return changes.sitesWithNews;
    });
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
