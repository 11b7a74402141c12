// NOAA's stages may count from another zero than the gauge's height, such as sea level. Nothing says so,
// except that the two then read differently at the same moment.
import { DAY, HOUR, MINUTE, nearestInTime } from '../../../rules/time.js';
import { inBatches } from '../../lib/batches.js';
import { isFresh } from '../../lib/freshness.js';

// USGS corrects its readings by a little, and NOAA does not.
export const AGREE_WITHIN_FT = 0.25;
export const SAME_MOMENT = 5 * MINUTE;
const NEAR_IN_TIME = 75 * MINUTE;
const NO_RIVER_MOVES_FT = 30;
const COMPARED_EVERY = DAY;
const VERDICT_KEPT = 7 * DAY;
const READINGS_COMPARED = 6 * HOUR;
const GAUGES_PER_BATCH = 200;

/** Whether NOAA's point fits the gauge's height readings. Null if the river's own movement could explain it. */
export function heightsAgree(observed, readings) {
  if (!observed || observed.height === null) return null;
  const near = readings.filter(({ t, value }) => value !== null && Math.abs(t - observed.t) <= NEAR_IN_TIME);
  if (near.length === 0) return null;
  const isWithin = (feet) => (reading) => Math.abs(reading.value - observed.height) <= feet;

  const simultaneous = nearestInTime(near, observed.t, SAME_MOMENT);
  if (simultaneous) return isWithin(AGREE_WITHIN_FT)(simultaneous);
  if (near.every(isWithin(AGREE_WITHIN_FT))) return true;
  return near.some(isWithin(NO_RIVER_MOVES_FT)) ? null : false;
}

function agreesWithLatest({ heightAt, latestHeightFt }, observed) {
  return heightsAgree(observed, [{ t: heightAt, value: latestHeightFt }]);
}

const keyOf = ({ siteId }, { lid }) => `${siteId} ${lid}`;

export function createDatums({ lookups, gauges, now }) {
  const verdicts = lookups.of('datum');

  /** `pairs` are `{key, gauge, observed}`. Stored readings are read only where the latest one cannot tell. */
  async function compare(pairs) {
    const unclear = pairs.filter(({ gauge, observed }) => agreesWithLatest(gauge, observed) === null);
    const span = { from: now() - READINGS_COMPARED, params: ['height'] };
    const readings = await gauges.readingsOf(
      unclear.map(({ gauge }) => gauge.siteId),
      span,
    );
    const found = pairs.map(({ key, gauge, observed }) => ({
      key,
      value:
        agreesWithLatest(gauge, observed) ?? heightsAgree(observed, readings.get(gauge.siteId)?.height ?? []),
      fetchedAt: now(),
    }));
    await verdicts.save(...found.filter(({ value }) => value !== null));
  }

  return {
    /** A flood is when the two are hardest to compare, so the last clear verdict stands in for an unclear one. */
    async isShared(gauge, status) {
      const verdict = agreesWithLatest(gauge, status.observed);
      if (verdict !== null) return verdict;
      const last = await verdicts.read(keyOf(gauge, status));
      return isFresh(last?.fetchedAt, VERDICT_KEPT, now()) && last.value;
    },

    /** Renews the verdicts that are a day old. `statusOf(gauge)` is that of its NOAA station, or null. */
    async refresh(statusOf) {
      const stored = await verdicts.list();
      const due = (await gauges.snapshot()).gauges.flatMap((gauge) => {
        const status = statusOf(gauge);
        if (!Number.isFinite(status?.observed?.height)) return [];
        const key = keyOf(gauge, status);
        return isFresh(stored.get(key)?.fetchedAt, COMPARED_EVERY, now())
          ? []
          : { key, gauge, observed: status.observed };
      });
      for (const pairs of inBatches(due, GAUGES_PER_BATCH)) await compare(pairs);
    },
  };
}
