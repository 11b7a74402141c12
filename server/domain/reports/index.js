import { hash } from 'node:crypto';
import { seenAt } from '../../../rules/reports/delay.js';
import { isExpired, REPORT_LIFETIME } from '../../../rules/reports/expiry.js';
import { LIMIT_SPAN } from '../../../rules/reports/limits.js';
import { uuidSchema } from '../../../rules/reports/schemas.js';
import { toIso } from '../../../rules/time.js';
import { createReportStore } from '../../db/reports.js';
import { Problem } from '../../lib/errors.js';
import { packAnswer } from '../../lib/packAnswer.js';
import { everyIdOf, reportUnder } from '../gauges/twinIds.js';
import { storeDraft } from './posting.js';

const LIST_LIMIT = 500;

// Keys are random UUIDs, so a plain hash cannot be turned back into one.
const hashOf = (text) => hash('sha256', text);

const toWire = (report) => ({
  id: report.id,
  siteId: report.siteId,
  areaLat: report.areaLat,
  areaLon: report.areaLon,
  areaLabel: report.areaLabel,
  clarity: report.clarity,
  surface: report.surface,
  level: report.level,
  debris: report.debris,
  crowds: report.crowds,
  wadeable: report.wadeable,
  weather: report.weather,
  cfs: report.cfs,
  heightFt: report.heightFt,
  flagCount: report.flagCount,
  delaySeconds: report.delaySeconds,
  createdAt: toIso(report.createdAt),
  expiresAt: toIso(report.createdAt + REPORT_LIFETIME),
});

const toList = (reports) => ({
  reports: reports.slice(0, LIST_LIMIT).map(toWire),
  truncated: reports.length > LIST_LIMIT,
});

export function createReports({ pool, now, responseCache, gauges, store = createReportStore(pool) }) {
  let writes = 0;

  const liveRange = () => ({ since: now() - REPORT_LIFETIME, limit: LIST_LIMIT + 1 });

  function gaugeAsSeen({ siteId, delaySeconds }) {
    if (siteId === null) return null;
    return delaySeconds
      ? gauges.findAsOf(siteId, seenAt({ createdAt: now(), delaySeconds }))
      : gauges.find(siteId);
  }

  /** A phone looks for a report's gauge on the map, to tell whether the river has risen since. */
  async function underShownIds(reports) {
    const { bySiteId } = await gauges.peek();
    return reports.map((report) => {
      const gauge = bySiteId.get(report.siteId);
      return gauge ? reportUnder(gauge.siteId, gauge, report) : report;
    });
  }

  async function findLive(anyText) {
    const id = uuidSchema.safeParse(anyText).data;
    const report = id && (await store.find(id));
    if (report && !isExpired(report, now())) return report;
    throw new Problem('notFound', 'There is no report with this id.');
  }

  async function findOwn(reportId, authorKey) {
    const report = await findLive(reportId);
    if (report.authorHash === hashOf(authorKey)) return report;
    throw new Problem('forbidden', 'Only the install that posted a report can change or delete it.');
  }

  return {
    /** Gives `{report, created}`. `beforeStore()` is awaited only for a report that is about to be stored. */
    async post(draft, authorKey, beforeStore) {
      const authorHash = hashOf(authorKey);
      const gauge = await gaugeAsSeen(draft);
      // Under one id, so that a gauge's twin gives no second allowance.
      const { siteId } = gauge ?? draft;
      const { report, created } = await store.asAuthor(authorHash, (locked) =>
        storeDraft(locked, { draft: { ...draft, siteId }, authorHash, gauge, at: now(), beforeStore }),
      );
      writes++;
      return {
        report: toWire(gauge && report.siteId === siteId ? reportUnder(draft.siteId, gauge, report) : report),
        created,
      };
    },

    /** Never from memory, so that a report shows at once whichever server took it. */
    async listForSite(siteId) {
      const gauge = (await gauges.peek()).bySiteId.get(siteId);
      const found = await store.listForSites(gauge ? everyIdOf(gauge) : [siteId], liveRange());
      return packAnswer(toList(found.map((report) => reportUnder(siteId, gauge, report))));
    },

    latestClarity: (siteIds) => store.latestClarity(siteIds, liveRange()),

    listInBox: (box) =>
      responseCache.get(`reports:${box}`, {
        localWrites: writes,
        version: () => store.versionOfBox(box, liveRange()),
        build: async () => packAnswer(toList(await underShownIds(await store.listInBox(box, liveRange())))),
      }),

    areasInBox: (box) =>
      responseCache.get(`reportAreas:${box}`, {
        localWrites: writes,
        async build() {
          const areas = await store.areasInBox(box, liveRange());
          return packAnswer({ areas: areas.map((area) => ({ ...area, newestAt: toIso(area.newestAt) })) });
        },
      }),

    /** For weather that came after its report was sent. It never replaces any. */
    async addWeather(reportId, authorKey, weather) {
      const { id } = await findOwn(reportId, authorKey);
      await store.addWeather(id, weather);
      writes++;
    },

    /** Counts once for each install and each public `address`, so that reinstalling hides nothing. */
    async flag(reportId, authorKey, address = null) {
      const { id } = await findLive(reportId);
      const addressByte = address && hash('sha256', `${id}:${address}`, 'buffer')[0];
      // Hashed with the id, so that a flag cannot be tied to the install's reports or to its other flags.
      await store.addFlag(id, hashOf(`${id}:${authorKey}`), addressByte);
      writes++;
    },

    async remove(reportId, authorKey) {
      const { id } = await findOwn(reportId, authorKey);
      await store.remove(id);
      writes++;
    },

    purge: (time) => store.purge({ reportsBefore: time - REPORT_LIFETIME, deletedBefore: time - LIMIT_SPAN }),
  };
}
