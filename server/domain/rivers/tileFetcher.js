import pLimit from 'p-limit';
import { isFineTile, LEVELS, parseTileKey } from '../../../rules/rivers/tiles.js';
import { HOUR, SECOND } from '../../../rules/time.js';
import { FeedError } from '../../feeds/client.js';
import { createFabric, FABRIC_SERVICE } from '../../feeds/fabric.js';
import { buildTile, fetchBox } from './buildTile.js';

// The fabric publishes no quota, so this is the one that USGS sets for lookups on the same host.
const QUOTA = [{ ms: HOUR, limit: 3600 }];
// Coarse tiles are only drawn, while posting depends on the fine ones.
const COARSE_SHARE = 0.6;
const TILES_AT_ONCE = 4;
const MAX_WAITING = 100;
const LONGEST_WAIT = 20 * SECOND;

const tooBusy = () => new FeedError(FABRIC_SERVICE, 'overBudget', { retryAfterMs: LONGEST_WAIT });

/** Gives `fetchTile(key)`, which builds a tile from the feed, a few at a time. */
export function createTileFetcher({ settings, feedClient, budget, logger, now }) {
  const fabricWith = (share) =>
    createFabric({
      baseUrl: settings.fabricUrl,
      feedClient,
      allowance: budget.allowance({ service: FABRIC_SERVICE, windows: QUOTA, share }),
    });
  const fineFabric = fabricWith(1);
  const coarseFabric = fabricWith(COARSE_SHARE);
  const inTurn = pLimit(TILES_AT_ONCE);

  async function fetchNow(key) {
    const { minOrder } = LEVELS[parseTileKey(key).z];
    const fabric = isFineTile(key) ? fineFabric : coarseFabric;
    const { lostRows, ...water } = await fabric.readWater(fetchBox(key), {
      minOrder,
      withOutlines: isFineTile(key),
    });
    if (lostRows > 0) logger.warn({ lostRows }, 'Skipped unreadable rows of a river tile');
    return { key, fetchedAt: now(), partial: lostRows > 0, ...buildTile(key, water) };
  }

  return async function fetchTile(key) {
    if (inTurn.pendingCount >= MAX_WAITING) throw tooBusy();
    const giveUpAt = now() + LONGEST_WAIT;
    return inTurn(() => {
      if (now() > giveUpAt) throw tooBusy();
      return fetchNow(key);
    });
  };
}
