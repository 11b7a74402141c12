// The agencies that publish gauges. Each is one module of one shape, and all else works from this list.
import { createColorado } from './colorado.js';
import { createCorps } from './corps.js';
import { createNoaa } from './noaa.js';
import { createUsgs } from './usgs.js';

/**
 * @typedef {object} Site A place in a network's catalog, live or not.
 * @property {string} siteId
 * @property {string} name
 * @property {number} lat
 * @property {number} lon
 * @property {string | null} stateCd
 * @property {string | null} timeZone
 * @property {number | null} [drainageSqMi]
 * @property {boolean} [tidal]
 * @property {boolean} [belowDam]
 * @property {boolean} [heightIsElevation] Its height counts from sea level, while its past peaks do not.
 * @property {string | null} [usgsNumber] What the network says that USGS calls it, without leading zeros.
 * @property {string | null} [lid] What it says that NOAA calls it.
 * @property {Object<string, string[]>} seriesIds For each parameter, ids that no other site uses, the preferred first.
 */

/**
 * @typedef {object} Network
 * @property {string} id Begins the names of its jobs.
 * @property {string} name Its gauges' `source`.
 * @property {() => Promise<Site[]>} catalog
 * @property {number} latestEveryMs
 * @property {(readCatalog) => Promise<{latestById: Map, failure?: Error}>} latest The newest Reading of each
 *   series, or null for one that is listed with none. With a `failure`, it is only a part of them.
 * @property {(series, span, priority) => Promise<Map>} readings Each series' Readings in the span, by its id.
 *   The priority is 'sweep', 'view', 'week' or 'fill'.
 * @property {{sites: number, seriesDays: number, givesAll?: boolean}} perRequest What one call of `readings` can
 *   hold. With `givesAll`, a short span costs as much as all that is kept.
 * @property {number} [keptDays] How far back it keeps readings, if not for ever.
 * @property {boolean} keptWhole Its quota allows sweeps and rechecks. Another network is made whole on a view.
 * @property {object} allowance The quota that a view spends.
 * @property {(siteIds) => object} [idsOf] The fields that a gauge gains from this network's sites among it and its twins.
 * @property {{sitesPerRequest: number, fetch: Function}} [normals] `fetch(siteIds, span)` gives a Map from a site id
 *   to `{'MM-DD': {p25, p50, p75}}`.
 * @property {{perRequest: {sites, days}, wholeEveryMs, onlyOpened?, describe, dailyMeans}} [records] Its daily means
 *   and annual peaks, in the shapes of feeds/usgs/records.js. With `onlyOpened`, its quota allows only the records
 *   that people ask for.
 */

// Of twins, the one whose network comes first is shown.
const NETWORKS = [createUsgs, createNoaa, createColorado, createCorps];

export function createNetworks({ settings, feedClient, budget, now }) {
  const all = NETWORKS.map((create) => create({ settings, feedClient, budget, now }));
  const of = ({ source }) => all.find(({ name }) => name === source);
  return {
    ...Object.fromEntries(all.map((network) => [network.id, network])),
    all,

    /** The one that the map cannot do without. */
    first: all[0],

    /** The network of a gauge, site or series. */
    of,

    after: (network) => all.slice(all.indexOf(network) + 1),
    namesBefore: (network) => all.slice(0, all.indexOf(network)).map(({ name }) => name),

    /** `{usgsId, lids}` for the gauge that these sites make up. */
    idsOf(sites) {
      const idsIn = ({ name }) => sites.filter(({ source }) => source === name).map(({ siteId }) => siteId);
      return Object.assign({}, ...all.map((network) => network.idsOf?.(idsIn(network))));
    },
  };
}
