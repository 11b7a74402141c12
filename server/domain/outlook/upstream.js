// Which of the gauges upstream give early word of a rise.
import { toWireGauge } from '../../../rules/gauges/schemas.js';
import { distanceMeters } from '../../../rules/geo.js';
import { isWorthWatching } from '../../../rules/outlook/upstream.js';
import { DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { MISSING } from '../../db/lookups.js';
import { createNldi, NLDI } from '../../feeds/nldi.js';
import { createReadThrough } from '../../lib/readThrough.js';
import { isOnSameRiver } from '../networks/siteNames.js';

export const FILL_UPSTREAM_EVERY = 5 * MINUTE;

const REQUESTS_PER_HOUR = 1000;
const BACKGROUND_SHARE = 0.72;
const LISTS_PER_FILL = Math.round((REQUESTS_PER_HOUR * BACKGROUND_SHARE * FILL_UPSTREAM_EVERY) / HOUR);
const LIST_KEPT = 365 * DAY;
// How long the service's word that it does not know a gauge is taken.
const UNKNOWN_KEPT = 30 * DAY;

const MOST_SHOWN = 3;
// Closer than this is a backup or a second sensor at the same station.
const LEAST_APART_M = 1000;
// Side creeks are indexed to the river that they join, and say little about it.
const LEAST_SHARE_OF_BASIN = 0.1;
// Published drainage areas are rounded, and surveyed decades apart.
const MOST_SHARE_OF_BASIN = 1.05;

function feeds(candidate, gauge) {
  if (!candidate.drainageSqMi || !gauge.drainageSqMi) return isOnSameRiver(candidate, gauge);
  const share = candidate.drainageSqMi / gauge.drainageSqMi;
  return share <= MOST_SHARE_OF_BASIN && (share >= LEAST_SHARE_OF_BASIN || isOnSameRiver(candidate, gauge));
}

/** Up to three of the `candidates`, the nearest first, as `{candidate, distanceM}` in a straight line. */
export function worthWatching(gauge, candidates, now) {
  const nearestFirst = candidates
    .filter((candidate) => isWorthWatching(candidate, now))
    .map((candidate) => ({ candidate, distanceM: Math.round(distanceMeters(gauge, candidate)) }))
    .sort((a, b) => a.distanceM - b.distanceM);

  const chosen = [];
  for (const { candidate, distanceM } of nearestFirst) {
    if (chosen.length === MOST_SHOWN) break;
    if (!feeds(candidate, gauge)) continue;
    const others = [gauge, ...chosen.map((each) => each.candidate)];
    if (others.every((other) => distanceMeters(other, candidate) >= LEAST_APART_M))
      chosen.push({ candidate, distanceM });
  }
  return chosen;
}

const toWire = ({ candidate, distanceM }) => Object.assign(toWireGauge(candidate), { distanceM });

export function createUpstream({ settings, feedClient, budget, lookups, gauges, logger, now, signal }) {
  const nldi = createNldi({ settings, feedClient });
  const store = lookups.of('upstream');
  const allowanceOf = (share) =>
    budget.allowance({ service: NLDI, windows: [{ ms: HOUR, limit: REQUESTS_PER_HOUR }], share });

  const lists = createReadThrough({
    what: 'A list of gauges upstream',
    read: store.read,
    async load(key, { allowance }) {
      const value = await nldi.sitesUpstream(key, allowance);
      await (value ? store.save({ key, value, fetchedAt: now() }) : store.markMissing(key, now()));
    },
    keepMs: ({ tag }) => (tag === MISSING ? UNKNOWN_KEPT : LIST_KEPT),
    allowance: allowanceOf(1),
    backgroundAllowance: allowanceOf(BACKGROUND_SHARE),
    filledAhead: settings.fill === 'country',
    concurrency: 3,
    now,
    logger,
    signal,
  });

  return {
    /** `{parts: {upstream}, states: {upstream}}` for the gauge's outlook. */
    async above(gauge, caller) {
      const { stored, state } = gauge.usgsId ? await lists.get(gauge.usgsId, caller) : { state: 'fresh' };
      const { bySiteId } = await gauges.snapshot();
      const candidates = stored?.value?.flatMap((siteId) => bySiteId.get(siteId) ?? []);
      const upstream = candidates ? worthWatching(gauge, candidates, now()).map(toWire) : null;
      return { parts: { upstream }, states: { upstream: state } };
    },

    /** The largest rivers first. */
    async fill() {
      const wanted = (await gauges.snapshot()).gauges
        .filter(({ usgsId }) => usgsId)
        .sort((a, b) => b.drainageSqMi - a.drainageSqMi)
        .map(({ usgsId }) => usgsId);
      const have = await store.list();
      await lists.fill(wanted, (key) => have.get(key), LISTS_PER_FILL);
    },
  };
}
