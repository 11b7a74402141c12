// The rivers as they stand at one moment, for judging subscriptions against.
import pLimit from 'p-limit';
import { describeFlood, describeRiver, FIRES_WITHIN } from '../../../rules/notifications/river.js';
import { activeAlerts } from '../../../rules/outlook/alerts.js';
import { currentOutlook } from '../../../rules/outlook/current.js';
import { outlookSchema } from '../../../rules/outlook/schemas.js';
import { DAY, HOUR, toIso } from '../../../rules/time.js';
import { inBatches } from '../../lib/batches.js';
import { STORED_ONLY } from '../../lib/readThrough.js';
import { underId } from '../gauges/twinIds.js';

// The oldest reading that can fire, and before it enough to tell a sensor's glitch.
const RECENT = FIRES_WITHIN + 2 * HOUR;
const RECENT_FOR_SLOW_GAUGES = 2 * DAY;
const SITES_PER_READ = 200;

const hasTwoReadings = (stored) => stored?.flow.length > 1 || stored?.height.length > 1;

/** `riverOf(siteId)` gives the Rivers that `load` was asked for, and null for a gauge that is not live. */
export async function lookAtRivers({ gauges, alerts, forecasts, now }) {
  const [{ bySiteId }, check, statuses] = await Promise.all([
    gauges.snapshot(),
    alerts.read(),
    forecasts.statuses(),
  ]);
  const alertsAt = (gauge) => activeAlerts(check.at(gauge), now);
  const rivers = new Map();
  const withLevels = new Set();
  const inTurn = pLimit(1);

  async function loadReadings(siteIds) {
    const recent = await gauges.readingsOf(siteIds, { from: now - RECENT });
    const slowIds = siteIds.filter((siteId) => !hasTwoReadings(recent.get(siteId)));
    const longer = await gauges.readingsOf(slowIds, { from: now - RECENT_FOR_SLOW_GAUGES });
    for (const siteId of siteIds) {
      const gauge = underId(siteId, bySiteId.get(siteId));
      const stored = longer.get(siteId) ?? recent.get(siteId) ?? { flow: [], height: [] };
      const flood = describeFlood(statuses.of(gauge), null, now);
      rivers.set(siteId, describeRiver({ gauge, stored, flood, alerts: alertsAt(gauge) }, now));
    }
  }

  async function addFloodLevels(river) {
    withLevels.add(river);
    const status = statuses.of(river.gauge);
    const levels = await forecasts.levelsOf(status.lid);
    river.flood = describeFlood(status, { height: levels?.floodStages, flow: levels?.floodFlows }, now);
  }

  async function addForecast(river) {
    river.outlook = null;
    if (!statuses.of(river.gauge)?.crest) return;
    const { parts } = await forecasts.partsAt(river.gauge, STORED_ONLY);
    const answer = outlookSchema.parse({ ...parts, checkedAt: toIso(now), rain: null, upstream: null });
    river.outlook = currentOutlook(answer, { now });
  }

  async function load(subscriptions) {
    const watched = subscriptions.flatMap(({ gauges: watches }) => watches.map(({ siteId }) => siteId));
    const missing = new Set(watched.filter((siteId) => !rivers.has(siteId) && bySiteId.has(siteId)));
    for (const siteIds of inBatches([...missing], SITES_PER_READ)) await loadReadings(siteIds);

    const extras = [];
    for (const { gauges: watches, state } of subscriptions) {
      for (const { siteId, range } of watches) {
        const river = rivers.get(siteId);
        if (!river || !state) continue;
        if (range && river.outlook === undefined) extras.push(addForecast(river));
        // Flood levels matter only where a river has fallen out of a category that somebody was told.
        const hasFallen = state.gauges[siteId].category > river.flood?.category;
        if (hasFallen && !withLevels.has(river)) extras.push(addFloodLevels(river));
      }
    }
    await Promise.all(extras);
  }

  return {
    riverOf: (siteId) => rivers.get(siteId) ?? null,

    /** Reads what judging these subscriptions will need. */
    load: (subscriptions) => inTurn(load, subscriptions),

    /** By site id, a text that changes whenever anything that could fire does. */
    fingerprints() {
      const prints = new Map();
      for (const [siteId, gauge] of bySiteId) {
        const { latestAt, latestCfs, heightAt, latestHeightFt, status, caveat, otherCaveat } = gauge;
        const noaa = statuses.of(gauge);
        const events = alertsAt(gauge).map(({ eventKey, level }) => eventKey + level);
        const readings = [latestAt, latestCfs, heightAt, latestHeightFt, status, caveat, otherCaveat];
        prints.set(siteId, [...readings, noaa?.category, noaa?.current, noaa?.observed?.t, ...events].join());
      }
      return prints;
    },
  };
}
