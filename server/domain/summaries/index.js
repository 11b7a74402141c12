// All that the rows of Favorites need, for many gauges in one answer.
import { RECENT_SPAN } from '../../../rules/favorites/summaries.js';
import { toWireGauge } from '../../../rules/gauges/schemas.js';
import { MAIN_PARAMS } from '../../../rules/parameters.js';
import { seenAt } from '../../../rules/reports/delay.js';
import { DAY, floorTo, HOUR, MINUTE, toIso } from '../../../rules/time.js';
import { FeedError, Problem } from '../../lib/errors.js';
import { everyIdOf, underId } from '../gauges/twinIds.js';
import { recentOf } from './recent.js';

// A row names an alert, and its text can be kilobytes.
const withoutText = (check) =>
  check && {
    ...check,
    alerts: check.alerts.map((alert) => ({ ...alert, headline: null, description: null, instruction: null })),
  };

function briefOutlook({ rain, lastAlerts, ...outlook }) {
  const totals = rain && { last24hMm: rain.last24hMm, next48hMm: rain.next48hMm, at: rain.at };
  return { ...outlook, rain: totals, lastAlerts: withoutText(lastAlerts) };
}

export function createSummaries({
  readings,
  gauges,
  charts,
  outlook,
  alerts,
  reports,
  settings: { notice },
  now,
}) {
  async function isWhole(siteId, caller) {
    try {
      return await charts.ensure(siteId, { days: RECENT_SPAN / DAY }, caller);
    } catch (error) {
      if (error instanceof Problem || error instanceof FeedError) return false;
      throw error;
    }
  }

  /** It never waits for an outside service: what is missing is marked so, and fetched for the next request. */
  async function read(siteIds, asker) {
    const caller = { ...asker, background: true };
    const { bySiteId, fetchedAt } = await gauges.snapshot();
    const liveIds = siteIds.filter((siteId) => bySiteId.has(siteId));
    const forEach = (find) => Promise.all(liveIds.map(find));
    const start = floorTo(now() - RECENT_SPAN, HOUR) + HOUR;
    const live = liveIds.map((siteId) => underId(siteId, bySiteId.get(siteId)));

    async function readRecents() {
      // First, so that no row is called whole for readings that came after its own were read.
      const wholes = await forEach((siteId) => isWhole(siteId, caller));
      const packed = await readings.read(live, [...MAIN_PARAMS, 'temperature'], () => ({
        from: start - HOUR,
      }));
      return { wholes, recents: await recentOf({ packed, start }) };
    }

    const [{ wholes, recents }, outlooks, checks, clarityReports] = await Promise.all([
      readRecents(),
      forEach((siteId) => outlook.read(siteId, caller)),
      forEach((siteId) => alerts.answerAt(bySiteId.get(siteId))),
      reports.latestClarity(liveIds.flatMap((siteId) => everyIdOf(bySiteId.get(siteId)))),
    ]);
    const newestFirst = clarityReports.toSorted((a, b) => b.createdAt - a.createdAt);

    const summaries = liveIds.map((siteId, index) => {
      const { highs, temperature } = recents[index];
      const report = newestFirst.find((each) => bySiteId.get(each.siteId) === bySiteId.get(siteId));
      return {
        siteId,
        gauge: toWireGauge(live[index]),
        recent: { start: toIso(start), stepMinutes: HOUR / MINUTE, ...highs, partial: !wholes[index] },
        temperature,
        clarity: report ? { t: toIso(seenAt(report)), word: report.clarity, reportId: report.id } : null,
        outlook: briefOutlook(outlooks[index]),
        alerts: withoutText(checks[index].alerts),
      };
    });
    const unknown = siteIds.filter((siteId) => !bySiteId.has(siteId));
    const twins = Object.fromEntries(liveIds.map((siteId) => [siteId, bySiteId.get(siteId).twins[siteId]]));
    return { fetchedAt: toIso(fetchedAt), notice, summaries, unknown, twins };
  }

  return { read };
}
