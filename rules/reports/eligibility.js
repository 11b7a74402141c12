// Whether someone may post from where they stand, and what the report would be about.
import { displayName } from '../gauges/names/index.js';
import { areaOf } from '../geo.js';
import { judgeFix } from '../rivers/proximity.js';

/**
 * The first thing in the way, as `{kind}`: 'denied', 'approximate', 'searching' or 'rough'. With a good fix it
 * is `place`: 'loading', 'noRiverMap', 'tooFar' or 'atWater'.
 */
export function eligibilityOf({ permission, fix, place }, deviceNow) {
  if (!permission) return { kind: 'searching' };
  if (permission.status !== 'granted') return { kind: 'denied', canAsk: permission.canAskAgain };
  if (!permission.precise) return { kind: 'approximate' };
  const quality = judgeFix(fix, deviceNow);
  return quality === 'good' ? place : { kind: quality };
}

const atGauge = (gauge) => ({ gauge, river: displayName(gauge.name).river, area: areaOf(gauge) });

/**
 * `{gauge, river, area}`, each of which can be null. Away from the water, words that are kept private go with
 * the gauge that is open. A gauge lends its own area, which hides where along its river the user stands.
 */
export function subjectOf(eligibility, fix, openedGauge) {
  if (eligibility.kind !== 'atWater' && openedGauge) return atGauge(openedGauge);
  if (eligibility.gauge) return atGauge(eligibility.gauge);
  const isPlaced = ['atWater', 'tooFar', 'noRiverMap'].includes(eligibility.kind);
  return { gauge: null, river: eligibility.riverName ?? null, area: isPlaced ? areaOf(fix) : null };
}

/** The fields of a post that say where it belongs. */
export const addressOf = ({ gauge, area }) => ({
  siteId: gauge?.siteId ?? null,
  areaLat: area.lat,
  areaLon: area.lon,
});
