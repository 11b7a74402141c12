// What is kept of a match, so that an id that phones hold goes on working.
import { HOUR } from '../../../rules/time.js';
import { AGREE_WITHIN_FT, SAME_MOMENT } from '../forecasts/datum.js';

const FEW_RIVERS_MOVE = { ft: 10, ms: 2 * HOUR };

/** Two agencies may count from different zeros. Nothing says so, but that they then read differently at once. */
function heightOffsetOf({ height, heightOffset }, { gaugeHeight }) {
  if (![height, gaugeHeight].every((reading) => Number.isFinite(reading?.value))) return heightOffset;
  const apartMs = Math.abs(gaugeHeight.t - height.t);
  const feet = Number((gaugeHeight.value - height.value).toFixed(2));
  const tolerance = apartMs <= SAME_MOMENT ? AGREE_WITHIN_FT : FEW_RIVERS_MOVE.ft;
  if (apartMs > FEW_RIVERS_MOVE.ms || Math.abs(feet - heightOffset) <= tolerance) return heightOffset;
  return Math.abs(feet) <= tolerance ? 0 : feet;
}

/**
 * `[{siteId, twinOf, heightOffset, wasShown}]` for each site that the result of `matchTwins(sites, shown)` changes.
 * The id of a gauge that has fallen silent leads on to the twin that takes its place.
 */
export function twinChanges(sites, twins, shown) {
  const liveIds = new Set([...shown, ...sites.filter((site) => site.isLive)].map(({ siteId }) => siteId));
  const changes = new Map();
  const handOvers = new Map();
  for (const site of sites) {
    const { siteId, isLive } = site;
    const twin = twins.get(siteId);
    const twinOf = twin?.gaugeId ?? (!isLive && site.wasShown ? site.twinOf : null);
    const heightOffset = twin ? heightOffsetOf(site, twin) : site.heightOffset;
    const isShown = isLive && twinOf === null;
    if (twinOf !== site.twinOf || heightOffset !== site.heightOffset || (isShown && !site.wasShown)) {
      changes.set(siteId, { siteId, twinOf, heightOffset, wasShown: isShown });
    }
    if (isShown && site.twinOf !== null && !liveIds.has(site.twinOf)) {
      handOvers.set(site.twinOf, {
        siteId: site.twinOf,
        twinOf: siteId,
        heightOffset: -heightOffset,
        wasShown: true,
      });
    }
  }
  return [...new Map([...changes, ...handOvers]).values()];
}
