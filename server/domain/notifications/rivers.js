// The rivers as they stand at one moment, for judging subscriptions against.
import pLimit from 'p-limit';
import { describeFlood, describeRiver, FIRES_WITHIN } from '../../../rules/notifications/river.js';
import { DAY, HOUR } from '../../../rules/time.js';
import { inBatches } from '../../lib/batches.js';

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
  const alertsAt = (gauge) => (check.current ? check.at(gauge) : []);
  const rivers = new Map();
  const withLevels = new Set();
  const inTurn = pLimit(1);

  async function loadReadings(siteIds) {
    const recent = await gauges.readingsOf(siteIds, { from: now - RECENT });
    const slowIds = siteIds.filter((siteId) => !hasTwoReadings(recent.get(siteId)));
    const longer = await gauges.readingsOf(slowIds, { from: now - RECENT_FOR_SLOW_GAUGES });
    for (const siteId of siteIds) {
      const gauge = bySiteId.get(siteId);
      const stored = longer.get(siteId) ?? recent.get(siteId) ?? { flow: [], height: [] };
      const flood = describeFlood(statuses.of(gauge), null, now);
      rivers.set(siteId, describeRiver({ gauge, stored, flood, alerts: alertsAt(gauge) }, now));
    }
  }

  async function loadFloodLevels(siteId) {
    const river = rivers.get(siteId);
    withLevels.add(siteId);
    river.flood = describeFlood(statuses.of(river.gauge), await forecasts.floodLevelsOf(river.gauge), now);
  }

  async function load(subscriptions) {
    const watched = subscriptions.flatMap(({ gauges: watches }) => watches.map(({ siteId }) => siteId));
    const missing = new Set(watched.filter((siteId) => !rivers.has(siteId) && bySiteId.has(siteId)));
    for (const siteIds of inBatches([...missing], SITES_PER_READ)) await loadReadings(siteIds);

    // Flood levels matter only where a river has fallen out of a category that somebody was told.
    const fallen = new Set();
    for (const { state } of subscriptions) {
      for (const [siteId, { category }] of Object.entries(state?.gauges ?? {})) {
        if (category > rivers.get(siteId)?.flood?.category && !withLevels.has(siteId)) fallen.add(siteId);
      }
    }
    await Promise.all([...fallen].map(loadFloodLevels));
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
