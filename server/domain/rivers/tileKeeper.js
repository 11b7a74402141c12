import { isDoubtful } from '../../../rules/rivers/wire.js';
import { DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { lockForTransaction } from '../../db/locks.js';
import { claimRefresh, readTile, readTileState, saveTile } from '../../db/rivers.js';
import { withTransaction } from '../../db/transaction.js';
import { createSharedWork } from '../sharedWork.js';
import { createTileFetcher } from './tileFetcher.js';

const FRESH_FOR = 90 * DAY;
const DOUBTFUL_FRESH_FOR = HOUR;
const RETRY_AFTER = 15 * MINUTE;

const isWorse = (tile, stored) =>
  (tile.partial && !isDoubtful(stored)) ||
  tile.reaches.length < stored.reaches.length / 2 ||
  tile.banks.length < stored.banks.length / 2;

/**
 * Gives `keepStored(key, beforeFetch)`, which sees to it that PostgreSQL holds the tile, and gives the time of
 * its fetch. `beforeFetch()` may throw to refuse a caller the feed.
 */
export function createTileKeeper(context) {
  const { pool, logger, now } = context;
  const fetchTile = createTileFetcher(context);
  const share = createSharedWork();

  async function fetchAndStore(key) {
    const tile = await fetchTile(key);
    return withTransaction(pool, async (client) => {
      await lockForTransaction(client, `riverTile:${key}`);
      const stored = await readTile(client, key);
      if (stored && isWorse(tile, stored)) {
        logger.warn('Kept a stored river tile, because the feed gave less of it');
        return stored.fetchedAt;
      }
      await saveTile(client, tile, tile.fetchedAt + (isDoubtful(tile) ? DOUBTFUL_FRESH_FOR : FRESH_FOR));
      return tile.fetchedAt;
    });
  }

  /** Never fails, since there is an old tile to serve. Gives null if nothing was fetched. */
  async function refresh(key, beforeFetch) {
    try {
      await beforeFetch();
      const claimed = await claimRefresh(pool, key, { at: now(), retryAt: now() + RETRY_AFTER });
      return claimed ? await fetchAndStore(key) : null;
    } catch (err) {
      if (err.code !== 'tooManyRequests')
        logger.warn({ err }, 'Kept a stored river tile, because its refresh failed');
      return null;
    }
  }

  async function keepStored(key, beforeFetch) {
    const state = await readTileState(pool, key);
    if (!state) {
      await beforeFetch();
      return fetchAndStore(key);
    }
    if (state.dueAt > now()) return state.fetchedAt;
    // Rivers hardly move, so only an empty tile is worth waiting for.
    const refreshing = refresh(key, beforeFetch);
    return state.isEmpty ? ((await refreshing) ?? state.fetchedAt) : state.fetchedAt;
  }

  return (key, beforeFetch) => share(key, () => keepStored(key, beforeFetch));
}
