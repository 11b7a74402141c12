import { isCovered, tileBox } from '../../../rules/rivers/tiles.js';
import { DAY, floorTo, toIso } from '../../../rules/time.js';
import { deleteTilesDueBefore, readTile } from '../../db/rivers.js';
import { gaugeRivers } from './gaugeRivers.js';
import { createTileKeeper } from './tileKeeper.js';

const KEPT_PAST_DUE = 30 * DAY;
const NO_WATER = { partial: false, lines: [], banks: [], reaches: [] };

const toAnswer = ({ key, fetchedAt, partial, lines, banks, reaches }, gauges) => ({
  key,
  fetchedAt: toIso(fetchedAt),
  partial,
  lines,
  banks,
  gauges: gaugeRivers(key, reaches, gauges),
});

export function createRivers(context) {
  const { pool, responseCache, gauges, now } = context;
  const keepStored = createTileKeeper(context);

  const uncoveredTile = (key) => ({
    build: () => toAnswer({ ...NO_WATER, key, fetchedAt: floorTo(now(), DAY) }, []),
  });

  // The gauges are part of the version, so that a stored tile learns of a new one.
  const storedTile = (key, beforeFetch) => ({
    async version() {
      const sites = await gauges.inBox(tileBox(key));
      const fetchedAt = await keepStored(key, beforeFetch);
      return [fetchedAt, ...sites.map((site) => [site.siteId, site.lat, site.lon, site.drainageSqMi])].join();
    },
    build: async () => toAnswer(await readTile(pool, key), await gauges.inBox(tileBox(key))),
  });

  return {
    /** The packed answer for a tile. `beforeFetch()` is awaited before the feed is asked, and may throw. */
    tile: (key, beforeFetch) =>
      responseCache.get(
        `riverTile:${key}`,
        isCovered(key) ? storedTile(key, beforeFetch) : uncoveredTile(key),
      ),

    /** A request for a due tile moves its due time, so this deletes only tiles that nobody asks for. */
    purge: () => deleteTilesDueBefore(pool, now() - KEPT_PAST_DUE),
  };
}
