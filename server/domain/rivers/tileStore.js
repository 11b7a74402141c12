// Fetches river tiles and keeps them in PostgreSQL.
import { isFineTile, LEVELS, parseTileKey } from '../../../rules/rivers/tiles.js';
import { isDoubtful } from '../../../rules/rivers/wire.js';
import { DAY, HOUR, MINUTE, SECOND } from '../../../rules/time.js';
import { withLockedTransaction } from '../../db/locks.js';
import { readTile, readTileStates, recordDoubt, saveMouths, saveTile, unpackTile } from '../../db/rivers.js';
import { createFabric, FABRIC_SERVICE } from '../../feeds/fabric.js';
import { createReadThrough } from '../../lib/readThrough.js';
import { buildTile, fetchBox } from './buildTile.js';

export const FILL_TILES_EVERY = 5 * MINUTE;

// The fabric publishes no quota, so this is the one that USGS sets for lookups on the same host.
const REQUESTS_PER_HOUR = 3600;
// Coarse tiles are only drawn, while posting depends on the fine ones.
const SHARES = { fine: 1, coarse: 0.85, background: 0.7 };
const REQUESTS_PER_FINE_TILE = 3;
const REQUESTS_PER_FILL = (REQUESTS_PER_HOUR * SHARES.background * FILL_TILES_EVERY) / HOUR;

const LONGEST_WAIT = 25 * SECOND;
// An empty or partial tile may be a passing fault. Each time that the feed repeats it, it is believed for longer.
const KEPT_AFTER_DOUBTS = [HOUR, DAY, 30 * DAY];
const KEPT = 365 * DAY;

const isWorse = (tile, stored) =>
  (tile.partial && !isDoubtful(stored)) ||
  tile.reaches.length < stored.reaches.length / 2 ||
  tile.banks.length < stored.banks.length / 2;

export function createTileStore({ settings, pool, feedClient, budget, logger, now, signal }) {
  const allowanceOf = (share) =>
    budget.allowance({ service: FABRIC_SERVICE, windows: [{ ms: HOUR, limit: REQUESTS_PER_HOUR }], share });

  async function fetchTile(key, allowance) {
    const fabric = createFabric({ baseUrl: settings.fabricUrl, feedClient, allowance });
    const { minOrder } = LEVELS[parseTileKey(key).z];
    const { lostRows, ...water } = await fabric.readWater(fetchBox(key), {
      minOrder,
      withOutlines: isFineTile(key),
    });
    if (lostRows > 0) logger.warn({ lostRows }, 'Some rows of a river tile are unreadable or missing');
    return { key, fetchedAt: now(), partial: lostRows > 0, ...buildTile(key, water) };
  }

  async function load(key, { allowance }) {
    const tile = await fetchTile(key, allowance);
    await saveMouths(pool, tile.mouths);
    await withLockedTransaction(pool, `riverTile:${key}`, async (client) => {
      const stored = await readTile(client, key);
      if (stored && isWorse(tile, unpackTile(stored.packed))) {
        logger.warn('Kept a stored river tile, because the feed gave less of it');
        await recordDoubt(client, key, tile.fetchedAt);
      } else {
        await saveTile(client, tile, isDoubtful(tile) ? (stored?.doubts ?? 0) + 1 : 0);
      }
    });
  }

  const createQueue = (share) =>
    createReadThrough({
      what: 'A river tile',
      read: (key) => readTile(pool, key),
      load,
      keepMs: ({ doubts }) => KEPT_AFTER_DOUBTS[doubts - 1] ?? KEPT,
      allowance: allowanceOf(share),
      backgroundAllowance: allowanceOf(SHARES.background),
      // Rivers hardly move, so only an empty tile is worth waiting for.
      waitMs: LONGEST_WAIT,
      staleWaitMs: 0,
      concurrency: 3,
      now,
      logger,
      signal,
    });

  // Coarse tiles are slow, so they have a queue of their own.
  const fine = createQueue(SHARES.fine);
  const coarse = createQueue(SHARES.coarse);

  return {
    /** Sees to it that the tile is stored, and gives it as `readTile` does. */
    require: (key, caller) => (isFineTile(key) ? fine : coarse).require(key, caller),

    /** Spends one run's part of the quota on those of the `keys` that are missing or old. */
    async fill(keys) {
      const states = await readTileStates(pool);
      const stateOf = (key) => states.get(key);
      const firstFine = keys.findIndex(isFineTile);
      // A coarse tile that always fails must not keep the fine ones from being filled.
      const { loaded } = await coarse
        .fill(keys.slice(0, firstFine), stateOf, REQUESTS_PER_FILL)
        .catch(() => ({ loaded: 0 }));
      await fine.fill(
        keys.slice(firstFine),
        stateOf,
        Math.floor((REQUESTS_PER_FILL - loaded) / REQUESTS_PER_FINE_TILE),
      );
    },
  };
}
