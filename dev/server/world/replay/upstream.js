import { displayName } from '../../../../rules/gauges/names/index.js';
import { distanceMeters } from '../../../../rules/geo.js';

const SAME_RIVER_WITHIN_M = 100_000;

function flowsInto(line, target) {
  let current = line?.down;
  while (current && current !== target) current = current.down;
  return Boolean(current);
}

/** Site numbers grow downstream. Creeks share their names too often to go by them. */
function isAboveByName(other, site) {
  if (other.siteId >= site.siteId || distanceMeters(other, site) > SAME_RIVER_WITHIN_M) return false;
  const { river } = displayName(site.name);
  return river.endsWith(' River') && displayName(other.name).river === river;
}

/** The sites above `site`, nearest first: by the river map where there is one, and by name. */
export const sitesAbove = (site, sites, lineBySite) =>
  sites
    .filter(
      (other) =>
        flowsInto(lineBySite.get(other.siteId), lineBySite.get(site.siteId)) || isAboveByName(other, site),
    )
    .sort((a, b) => distanceMeters(a, site) - distanceMeters(b, site));
