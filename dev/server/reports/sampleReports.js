import { Pool } from 'pg';
import { flowRatio } from '../../../rules/gauges/flowClass.js';
import { TREND_SPAN, trendBetween } from '../../../rules/gauges/trend.js';
import { REPORT_LIFETIME } from '../../../rules/reports/expiry.js';
import { DAY, floorTo, HOUR, MINUTE } from '../../../rules/time.js';
import { createReportStore } from '../../../server/db/reports.js';
import { withLockedTransaction } from '../../../server/db/locks.js';
import { placeOf } from '../../../server/domain/reports/place.js';
import { asUuid, fraction, hexId } from '../feeds/shared/stable.js';
import { POTOMAC } from '../world/sample/potomac.js';
import { sampleWeather } from './sampleWeather.js';

const POPULAR_SHARE = 0.06;
const LEVEL_BY_TREND = { rising: 'rising', falling: 'dropping' };

/** What someone at this gauge would have seen, or null if it had no flow to see. */
function reportAt(world, site, createdAt) {
  const { siteId } = site;
  const valueAt = (param, time) => world.latest(siteId, param, time)?.value ?? null;
  const cfs = valueAt('flow', createdAt);
  if (!cfs) return null;

  const date = new Date(createdAt);
  const median = world.normals(siteId, date.getUTCMonth() + 1, date.getUTCDate())?.p50 ?? null;
  const ratio = flowRatio(cfs, median) ?? 1;
  const mentions = (topic, chance) => fraction(siteId, createdAt, topic) < chance;
  const surface = ratio > 1.2 ? 'choppy' : 'glassy';
  return {
    id: asUuid(hexId('report', siteId, createdAt)),
    authorHash: hexId('author', siteId, createdAt),
    siteId,
    createdAt,
    ...placeOf({ siteId, areaLat: site.lat, areaLon: site.lon }, site),
    clarity: ratio >= 1.5 ? 'muddy' : 'clear',
    surface: mentions('surface', 0.5) ? surface : null,
    level: LEVEL_BY_TREND[trendBetween('flow', valueAt('flow', createdAt - TREND_SPAN), cfs)] ?? null,
    debris: ratio > 2.5,
    crowds: ratio < 1.5 && mentions('crowds', 0.2),
    wadeable: ratio < 1.2 && cfs < 600,
    weather: sampleWeather(world, site, createdAt),
    cfs,
    heightFt: valueAt('height', createdAt),
  };
}

/** One visit a day, in daylight, at a time that stays the same from run to run. */
function visitTimes({ siteId, lon }, now) {
  const utcHourOn = (day) => 8 + 9 * fraction(siteId, day) - lon / 15;
  const days = [0, 1, 2, 3].map((daysAgo) => floorTo(now, DAY) - daysAgo * DAY);
  return days
    .map((day) => floorTo(day + utcHourOn(day) * HOUR, MINUTE))
    .filter((time) => time <= now && now - time < REPORT_LIFETIME);
}

/** The last three days' reports from the sample world's popular gauges, in step with their charts. */
export const sampleReports = (world, now = Date.now()) =>
  world.sites
    .filter(({ siteId }) => siteId === POTOMAC.siteId || fraction('popular', siteId) < POPULAR_SHARE)
    .flatMap((site) => visitTimes(site, now).map((time) => reportAt(world, site, time)))
    .filter(Boolean);

/** Adds to a migrated database those of the reports that it lacks. */
export async function storeReports(databaseUrl, reports) {
  const pool = new Pool({ connectionString: databaseUrl });
  try {
    await withLockedTransaction(pool, 'sample reports', async (client) => {
      const store = createReportStore(client);
      const held = new Set((await client.query('SELECT id FROM reports')).rows.map(({ id }) => id));
      for (const report of reports.filter(({ id }) => !held.has(id))) await store.insert(report);
    });
  } finally {
    await pool.end();
  }
}
