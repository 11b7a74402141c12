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

const keepFresh = (resources, priority, rank) => resources.map((resource) => ({ resource, priority, rank }));
const keepAsIs = (resources, rank) => resources.map((resource) => ({ resource, rank, refresh: false }));

/** The water at each place first, in case the signal does not last. Then as far as a gauge's reports come from. */
function riversAround(places, priority) {
  const keys = [0, GAUGE_REACH_M].flatMap((meters) => places.flatMap((place) => tilesAround(place, meters)));
  return keepFresh(keys.map(tileResource), priority, RANK.nearFavorite);
}

// Screens renew the country.
const country = () => keepAsIs([CATALOG, LATEST], RANK.country);

// The rows bring each favorite's alerts more often than this.
const savedAlerts = (siteId) => ({ ...alertsResource(siteId), freshMs: QUARTER_HOUR });

/** The rows of Favorites, and then what Detail shows of each. */
const favoriteGauges = planFor('favorites', (favorites) => {
  const ofEach = (resourceOf) => favorites.map(({ siteId }) => resourceOf(siteId));
  const details = [savedAlerts, seriesResource, outlookResource, gaugeResource].flatMap(ofEach);
  return [
    ...keepFresh([...summaryResources(favorites), ...details], PRIORITY.favorites, RANK.pinned),
    ...riversAround(favorites, PRIORITY.rivers),
    ...keepFresh(ofEach(savedHistory), PRIORITY.history, RANK.nearFavorite),
  ];
});

const riversOfArea = memoizeOne((lat, lon) => riversAround([{ lat, lon }], PRIORITY.spots));

/** A wide Map draws coarse tiles, which cannot say who is at the water. Posting without signal needs fine ones. */
function ownRivers({ locator }) {
  const { fix } = locator.getState();
  return fix ? riversOfArea(areaOf(fix).lat, areaOf(fix).lon) : [];
}

/** Each spot's sheet, and then the tiles that say which gauge a report from it belongs to. */
const savedSpots = planFor('spots', (spots) => {
  const sheets = spots.length > 0 ? [CATALOG, LATEST, ...spots.flatMap(spotResources)] : [];
  const creeks = spots.map(({ creek }) => creek);
  return [...keepFresh(sheets, PRIORITY.spots, RANK.pinned), ...riversAround(creeks, PRIORITY.rivers)];
});

// An area can be large, so it is renewed only when the user asks.
const savedAreas = planFor('areas', (areas) => keepAsIs(areas.flatMap(areaResources), RANK.pinned));

// Launch does not wait for a long logbook, and its snapshots cannot be filled until it is read.
function openLogbook({ logbook }) {
  const isUnread = logbook.getState().status === 'loading';
  return isUnread ? [{ id: 'logbook', priority: PRIORITY.logbook, run: logbook.load }] : [];
}

const subscription = ({ notifications }) => notifications.plan();

const PLANS = [subscription, country, favoriteGauges, ownRivers, savedSpots, savedAreas, openLogbook];

export const createPlans = () => [...PLANS, createSnapshotPlan()];
