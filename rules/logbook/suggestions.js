import { gaugesNear } from '../gauges/nearby.js';
import { searchGauges } from '../gauges/search.js';

const SHORT_LIST = 8;
const LONG_LIST = 30;
// Enough to reach a favorite on the river with the most gauges.
const SEARCH_DEPTH = 200;

/** Leaves each gauge in the first group that has room for it, and drops the groups that end up empty. */
function withoutRepeats(groups) {
  const offered = new Set();
  return groups.flatMap(({ title, candidates, limit = Infinity }) => {
    const gauges = [];
    for (const gauge of candidates) {
      if (gauges.length === limit) break;
      if (!offered.has(gauge.siteId)) gauges.push(gauge);
      offered.add(gauge.siteId);
    }
    return gauges.length > 0 ? { title, gauges } : [];
  });
}

const visitedGauges = (entries) =>
  entries
    .filter(({ siteId, gaugeName }) => siteId && gaugeName)
    .map(({ siteId, gaugeName }) => ({ siteId, name: gaugeName }));

/** The gauges to offer for an entry, as `{title, gauges}` groups. `query` is '' until something is typed. */
export function suggestGauges(query, { favorites, gauges, fix, entries }) {
  if (query !== '') {
    const matches = searchGauges(gauges, query, { near: fix, limit: SEARCH_DEPTH });
    const favoriteIds = new Set(favorites.map(({ siteId }) => siteId));
    return withoutRepeats([
      { title: 'Favorites', candidates: matches.filter(({ siteId }) => favoriteIds.has(siteId)) },
      { title: 'Matches', candidates: matches, limit: LONG_LIST },
    ]);
  }
  return withoutRepeats([
    { title: 'Favorites', candidates: favorites },
    { title: 'Nearby', candidates: fix ? gaugesNear(gauges, fix) : [], limit: SHORT_LIST },
    { title: 'In your logbook', candidates: visitedGauges(entries), limit: SHORT_LIST },
  ]);
}
