import { findGauge } from '../gauges/gaugeList.js';
import { gaugesNear } from '../gauges/nearby.js';

const SHORT_LIST = 8;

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

/** All that an entry can be at: the live gauges, and favorites that are off for the season. */
export function pickableGauges(gauges, favorites) {
  const silent = favorites.filter(({ siteId }) => !findGauge(gauges, siteId));
  return silent.length > 0 ? [...gauges, ...silent] : gauges;
}

/** The gauges to offer for an entry before anything is typed, as `{title, gauges}` groups. */
export function suggestGauges({ favorites, gauges, fix, entries }) {
  return withoutRepeats([
    { title: 'Favorites', candidates: favorites },
    { title: 'Nearby', candidates: fix ? gaugesNear(gauges, fix) : [], limit: SHORT_LIST },
    { title: 'In your logbook', candidates: visitedGauges(entries), limit: SHORT_LIST },
  ]);
}
