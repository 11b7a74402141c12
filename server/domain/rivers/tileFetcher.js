import pLimit from 'p-limit';
import { isFineTile, LEVELS, parseTileKey } from '../../../rules/rivers/tiles.js';
import { HOUR, SECOND } from '../../../rules/time.js';
import { FeedError } from '../../lib/errors.js';
import { createFabric, FABRIC_SERVICE } from '../../feeds/fabric.js';
import { buildTile, fetchBox } from './buildTile.js';

// The fabric publishes no quota, so this is the one that USGS sets for lookups on the same host.
const QUOTA = [{ ms: HOUR, limit: 3600 }];
const COARSE_SHARE = 0.6;
const TILES_AT_ONCE = 3;
const MAX_WAITING = 100;
const LONGEST_WAIT = 20 * SECOND;

const tooBusy = () => new FeedError(FABRIC_SERVICE, 'overBudget', { retryAfterMs: LONGEST_WAIT });

function createQueue({ settings, feedClient, budget, logger, now }, share) {
  const allowance = budget.allowance({ service: FABRIC_SERVICE, windows: QUOTA, share });
  const fabric = createFabric({ baseUrl: settings.fabricUrl, feedClient, allowance });
  const inTurn = pLimit(TILES_AT_ONCE);

  async function fetchNow(key) {
    const { minOrder } = LEVELS[parseTileKey(key).z];
    const withOutlines = isFineTile(key);
    const { lostRows, ...water } = await fabric.readWater(fetchBox(key), { minOrder, withOutlines });
    if (lostRows > 0) logger.warn({ lostRows }, 'Some rows of a river tile are unreadable or missing');
    return { key, fetchedAt: now(), partial: lostRows > 0, ...buildTile(key, water) };
  }

  return async function fetchInTurn(key) {
    if (inTurn.pendingCount >= MAX_WAITING) throw tooBusy();
    const giveUpAt = now() + LONGEST_WAIT;
    return inTurn(() => {
      if (now() > giveUpAt) throw tooBusy();
      return fetchNow(key);
    });
  };
}

/** Gives `fetchTile(key)`, which builds a tile from the feed, a few at a time. */
export function createTileFetcher(context) {
  // Coarse tiles are slow and only drawn, while posting depends on the fine ones.
  const fetchFine = createQueue(context, 1);
  const fetchCoarse = createQueue(context, COARSE_SHARE);
  return (key) => (isFineTile(key) ? fetchFine(key) : fetchCoarse(key));
}
