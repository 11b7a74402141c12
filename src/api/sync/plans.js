// What is kept on the phone for when there is no signal, whichever screen is open.
import memoizeOne from 'memoize-one';
import { areaOf } from '../../../rules/geo.js';
import { GAUGE_REACH_M } from '../../../rules/rivers/proximity.js';
import { tilesAround } from '../../../rules/rivers/wantedTiles.js';
import { QUARTER_HOUR } from '../../../rules/time.js';
import { areaResources } from '../areas.js';
import { spotResources } from '../creeks.js';
import { summaryResources } from '../favorites.js';
import { CATALOG, gaugeResource, LATEST, seriesResource } from '../gauges.js';
import { savedHistory } from '../history.js';
import { alertsResource, outlookResource } from '../outlook.js';
import { tileResource } from '../rivers.js';
import { createSnapshotPlan } from '../snapshots.js';
import { RANK } from '../storage/cache.js';
import { PRIORITY } from './queue.js';

/** A plan that follows from one of the user's stores alone. */
function planFor(storeName, tasksFor) {
  const tasksOf = memoizeOne(tasksFor);
  return ({ stores }) => tasksOf(stores[storeName].getState().value);
}

// Screens renew the country.
const country = () => [CATALOG, LATEST].map((resource) => ({ resource, rank: RANK.country, refresh: false }));

// The rows bring each favorite's alerts more often than this.
const savedAlerts = (siteId) => ({ ...alertsResource(siteId), freshMs: QUARTER_HOUR });

/** The rows of Favorites, and then what Detail shows of each. */
const favoriteGauges = planFor('favorites', (favorites) => {
  const details = [savedAlerts, seriesResource, outlookResource, gaugeResource].flatMap((resourceOf) =>
    favorites.map(({ siteId }) => resourceOf(siteId)),
  );
  return [...summaryResources(favorites), ...details].map((resource) => ({
    resource,
    priority: PRIORITY.favorites,
    rank: RANK.pinned,
  }));
});

const favoriteRecords = planFor('favorites', (favorites) =>
  favorites.map(({ siteId }) => ({
    resource: savedHistory(siteId),
    priority: PRIORITY.history,
    rank: RANK.nearFavorite,
  })),
);

/** The water at each favorite first, in case the signal does not last. Then as far as its reports come from. */
const favoriteRivers = planFor('favorites', (favorites) =>
  [0, GAUGE_REACH_M]
    .flatMap((meters) => favorites.flatMap((favorite) => tilesAround(favorite, meters)))
    .map((key) => ({ resource: tileResource(key), priority: PRIORITY.rivers, rank: RANK.nearFavorite })),
);

const riversAround = memoizeOne((lat, lon) =>
  [0, GAUGE_REACH_M]
    .flatMap((meters) => tilesAround({ lat, lon }, meters))
    .map((key) => ({ resource: tileResource(key), priority: PRIORITY.spots, rank: RANK.nearFavorite })),
);

/** A wide Map draws coarse tiles, which cannot say who is at the water. Posting without signal needs fine ones. */
function ownRivers({ locator }) {
  const { fix } = locator.getState();
  return fix ? riversAround(areaOf(fix).lat, areaOf(fix).lon) : [];
}

/** Each spot's sheet, and then the tiles that say which gauge a report from it belongs to. */
const savedSpots = planFor('spots', (spots) => {
  const sheets = spots.length > 0 ? [CATALOG, LATEST, ...spots.flatMap(spotResources)] : [];
  const tiles = spots.flatMap(({ creek }) => tilesAround(creek, GAUGE_REACH_M)).map(tileResource);
  return [
    ...sheets.map((resource) => ({ resource, priority: PRIORITY.spots, rank: RANK.pinned })),
    ...tiles.map((resource) => ({ resource, priority: PRIORITY.rivers, rank: RANK.nearFavorite })),
  ];
});

// An area can be large, so it is renewed only when the user asks.
const savedAreas = planFor('areas', (areas) =>
  areas.flatMap(areaResources).map((resource) => ({ resource, rank: RANK.pinned, refresh: false })),
);

// Launch does not wait for a long logbook, and its snapshots cannot be filled until it is read.
const openLogbook = ({ logbook }) =>
  logbook.getState().status === 'loading' ? [{ id: 'logbook', run: logbook.load }] : [];

const subscription = ({ notifications }) => notifications.plan();

export const createPlans = () => [
  subscription,
  country,
  favoriteGauges,
  favoriteRivers,
  favoriteRecords,
  ownRivers,
  savedSpots,
  savedAreas,
  openLogbook,
  createSnapshotPlan(),
];
