// Several agencies often list one gauge, each under its own name and a slightly different position. Those are twins.
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import RBush from 'rbush';
import { displayName } from '../../../rules/gauges/names/index.js';
import { boxAround, distanceMeters } from '../../../rules/geo.js';
import { inBatches } from '../../lib/batches.js';

/** Two agencies can place one site miles apart. Further than this, one has mistyped the other's number. */
const SAME_NUMBER_WITHIN_M = 15_000;
const SAME_SPOT_WITHIN_M = 100;
const SAME_RIVER_WITHIN_M = 500;
const SAME_PLACE_WITHIN_M = 5000;
const SITES_PER_TURN = 200;

const COMMON_WORDS = new Set(['the', 'of', 'at', 'near', 'above', 'below', 'in']);

/** The words that tell one river or place from another. NOAA adds remarks in brackets, and USGS a state. */
function tellingWords(text) {
  const bare = text.replace(/\(.*?\)|(^|, )[A-Z]{2}$/g, '').toLowerCase();
  return bare.split(/[^a-z0-9]+/).filter((word) => word && !COMMON_WORDS.has(word));
}

const parsedNames = new LRUCache({
  max: 40_000,
  memoMethod(name) {
    const { river, place } = displayName(name);
    return { river: tellingWords(river).join(' '), place: tellingWords(place).join(' ') };
  },
});

const namesAgree = (a, b, part) => parsedNames.memo(a.name)[part] === parsedNames.memo(b.name)[part];

export const isOnSameRiver = (a, b) => namesAgree(a, b, 'river');

const sharesNumber = (a, b) => ['usgsNumber', 'lid'].some((field) => a[field] && a[field] === b[field]);

function areTwins(a, b) {
  const meters = distanceMeters(a, b);
  if (sharesNumber(a, b)) return meters <= SAME_NUMBER_WITHIN_M;
  if (meters <= SAME_SPOT_WITHIN_M) return true;
  if (meters > SAME_PLACE_WITHIN_M || !isOnSameRiver(a, b)) return false;
  return meters <= SAME_RIVER_WITHIN_M || namesAgree(a, b, 'place');
}

const toEntry = (site) => ({ minX: site.lon, minY: site.lat, maxX: site.lon, maxY: site.lat, site });

export async function matchTwins(sites, shown) {
  const index = new RBush().load(shown.map(toEntry));
  const twins = new Map();
  const bestFirst = sites.toSorted((a, b) => b.isLive - a.isLive || b.hasFlow - a.hasFlow);
  for (const batch of inBatches(bestFirst, SITES_PER_TURN)) {
    await letRequestsIn();
    for (const site of batch) {
      const [minX, minY, maxX, maxY] = boxAround(site, SAME_NUMBER_WITHIN_M);
      const [twin] = index
        .search({ minX, minY, maxX, maxY })
        .map((entry) => entry.site)
        .filter((other) => areTwins(site, other))
        .sort(
          (a, b) =>
            sharesNumber(site, b) - sharesNumber(site, a) ||
            distanceMeters(site, a) - distanceMeters(site, b),
        );
      if (twin) twins.set(site.siteId, twin);
      else if (site.isLive) index.insert(toEntry({ ...site, gaugeId: site.siteId }));
    }
  }
  return twins;
}
