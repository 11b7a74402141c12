import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../../rules/time.js';
import { readLookup, saveLookup } from '../../db/lookups.js';
import { createBackgroundLoads } from '../backgroundLoads.js';

// Leaves time to answer within 3 s.
const LONGEST_WAIT = 2.3 * SECOND;

export const PENDING = Symbol('pending');

/** Resolves to PENDING once a request has waited long enough. What it was racing goes on, and is stored. */
export const startDeadline = () => sleep(LONGEST_WAIT, PENDING, { ref: false });

/**
 * One kind of question about a gauge, which `fetchAnswer(gauge)` puts to an outside service.
 * The answer is stored, and asked for again once it is `keepMs(answer)` old. Both functions give
 * `{answer, fetchedAt}`.
 */
export function createLookup(context, { kind, keepMs, fetchAnswer }) {
  const { pool, now } = context;
  const loads = createBackgroundLoads(context, `A gauge's ${kind} could not be fetched`);

  const stored = ({ siteId }) => readLookup(pool, siteId, kind);
  const isCurrent = (lookup) => lookup !== null && now() - lookup.fetchedAt < keepMs(lookup.answer);

  async function load(gauge) {
    // Another load may have ended since the caller looked.
    if (isCurrent(await stored(gauge))) return;
    const fetchedAt = now();
    await saveLookup(pool, gauge.siteId, kind, { answer: await fetchAnswer(gauge), fetchedAt });
  }

  return {
    /** The last answer, however old, or null. */
    stored,

    /** Fails if the service does. `beforeFetch()` may refuse a request to it. */
    async current(gauge, beforeFetch) {
      const { siteId } = gauge;
      const lookup = await stored(gauge);
      if (isCurrent(lookup)) return lookup;
      if (loads.canStart(siteId)) await beforeFetch();
      loads.start(siteId, () => load(gauge));
      await loads.ended(siteId);
      if (loads.failureOf(siteId)) throw loads.failureOf(siteId);
      return stored(gauge);
    },
  };
}
