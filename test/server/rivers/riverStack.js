import { createSampleWorld } from '../../../dev/server/world/sample.js';
import { tileAt } from '../../../rules/rivers/tiles.js';
import { POTOMAC } from '../../support/potomac.js';
import { startStack } from '../../support/stack.js';
import { call } from '../reports/install.js';

export const POTOMAC_TILE = tileAt(POTOMAC, 11);

export const smallWorld = () => createSampleWorld({ gaugeCount: 40 });

export async function startRiverStack({ world = smallWorld(), ...options } = {}) {
  const stack = await startStack({ world, ...options });

  const get = (path, { url = stack.url, headers } = {}) => call(url + path, { headers });

  return Object.assign(stack, {
    get,
    tile: (key, options) => get(`/flowlines/${key}`, options),
    fabricRequests: () => stack.feeds.requests.filter(({ service }) => service === 'fabric'),

    /** Ages the stored tiles alone, which spares the test a reload of every gauge. */
    async ageTiles(interval) {
      await stack.pool.query(
        'UPDATE river_tiles SET fetched_at = fetched_at - $1::interval, checked_at = checked_at - $1::interval',
        [interval],
      );
      stack.clock.advance(2001);
    },
  });
}
