// The Map's one filter.
import { conditionOf } from '../gauges/condition.js';
import { verdictOf } from '../gauges/verdict.js';
import { floodOf } from '../judgment/flood.js';

// The first test spares most of the country the second, which judges the reading's age.
const isRising = (gauge, now) =>
  (gauge.trend === 'rising' || gauge.risingFast || gauge.risingSlowly) &&
  conditionOf(gauge, now).trend === 'rising';

/**
 * `title` is the choice, `active` names it while it is on, and `none` says that it leaves the view empty.
 * `keeps(gauge, {favoriteIds, ranges, units, now})` is its test.
 */
export const FILTERS = {
  all: { title: 'All gauges', keeps: () => true },
  favorites: {
    title: 'Favorites',
    active: 'Favorites only',
    none: 'None of your favorites is in this view.',
    keeps: (gauge, { favoriteIds }) => favoriteIds.has(gauge.siteId),
  },
  inRange: {
    title: 'In my range',
    active: 'In my range only',
    none: 'No gauge in this view is in your range.',
    keeps: (gauge, { ranges, units, now }) => verdictOf(gauge, ranges[gauge.siteId], now, units) === 'within',
  },
  rising: {
    title: 'Rising',
    active: 'Rising only',
    none: 'No fresh reading in this view shows a rise.',
    keeps: (gauge, { now }) => isRising(gauge, now),
  },
  flooding: {
    title: 'Flooding',
    active: 'Flooding only',
    none: 'No gauge in this view is known to be flooding.',
    keeps: (gauge, { now }) => floodOf(gauge, now) !== null,
  },
};
