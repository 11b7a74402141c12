// What is kept of a match, so that an id that phones hold goes on working.

/**
 * `[{siteId, twinOf, heightOffset, wasShown}]` for each site that the result of `matchTwins` changes.
 * The id of a gauge that has fallen silent leads on to the twin that takes its place, unless its heights could not.
 */
export function twinChanges(sites, twins, shown) {
  const liveIds = new Set([...shown, ...sites.filter((site) => site.isLive)].map(({ siteId }) => siteId));
  const changes = new Map();
  const handOvers = new Map();
  for (const site of sites) {
    const { siteId, isLive } = site;
    const twin = twins.get(siteId);
    const twinOf = twin?.gaugeId ?? (!isLive && site.wasShown ? site.twinOf : null);
    const heightOffset = (twin ?? site).heightOffset;
    const isShown = isLive && twinOf === null;
    if (twinOf !== site.twinOf || heightOffset !== site.heightOffset || (isShown && !site.wasShown)) {
      changes.set(siteId, { siteId, twinOf, heightOffset, wasShown: isShown });
    }
    if (isShown && site.twinOf !== null && !liveIds.has(site.twinOf) && !site.comparison?.lacksOffset) {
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
