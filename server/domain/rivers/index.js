import { isCovered, tileBox } from '../../../rules/rivers/tiles.js';
import { DAY, floorTo, HOUR } from '../../../rules/time.js';
import { countStoredTiles, countTiles } from '../../db/rivers.js';
import { isFresh } from '../../lib/freshness.js';
import { packStoredTile, packTile } from './answer.js';
import { countryTiles } from './countryTiles.js';
import { createTileStore } from './tileStore.js';

const NO_WATER = { partial: false, lines: [], banks: [] };

const toSite = ({ siteId, name, lat, lon, drainageSqMi }) => ({ siteId, name, lat, lon, drainageSqMi });

export function createRivers({
  settings,
  pool,
  feedClient,
  budget,
  responseCache,
  gauges,
  logger,
  now,
  signal,
}) {
  const tiles = createTileStore({ settings, pool, feedClient, budget, logger, now, signal });

  let wanted = null;

  /** Worked out once a day. */
  async function wantedTiles() {
    const { gauges: live } = await gauges.snapshot();
    if (!isFresh(wanted?.at, DAY, now())) wanted = { at: now(), keys: countryTiles(live) };
    return wanted.keys;
  }

  const uncoveredTile = (key) => ({
    build: () => packTile({ ...NO_WATER, key, fetchedAt: floorTo(now(), DAY) }, []),
  });

  /** A stored tile learns of a new gauge at once, and within the hour of mouths that other tiles have shown. */
  async function storedTile(key, caller) {
    const sites = await gauges.inBox(tileBox(key));
    const { fetchedAt, packed } = await tiles.require(key, caller);
    const places = sites.map((site) => [site.siteId, site.lat, site.lon, site.drainageSqMi]);
    return {
      version: () => [fetchedAt, floorTo(now(), HOUR), ...places].join(),
      build: () => packStoredTile({ packed, sites: sites.map(toSite) }),
    };
  }

  return {
    /** The packed answer for a tile. */
    async tile(key, caller) {
      const name = `riverTile:${key}`;
      return (
        responseCache.peek(name) ??
        responseCache.get(name, isCovered(key) ? await storedTile(key, caller) : uncoveredTile(key))
      );
    },

    fill: async () => tiles.fill(await wantedTiles()),

    /** The share of the country's tiles that are stored. */
    filled: () =>
      responseCache.value('filledRivers', {
        version: async () => `${(await wantedTiles()).length} ${wanted.at} ${await countTiles(pool)}`,
        async build() {
          const keys = await wantedTiles();
          return keys.length === 0 ? 1 : (await countStoredTiles(pool, keys)) / keys.length;
        },
      }),
  };
}
