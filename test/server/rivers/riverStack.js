import { createSampleWorld } from '../../../dev/server/world/sample.js';
import { tileAt } from '../../../rules/rivers/tiles.js';
import { startStack } from '../../support/stack.js';

export const POTOMAC = { siteId: '01646500', lat: 38.9495, lon: -77.1276 };
export const POTOMAC_TILE = tileAt(POTOMAC, 11);

export const smallWorld = () => createSampleWorld({ gaugeCount: 40 });

export async function startRiverStack({ world = smallWorld(), env } = {}) {
  const stack = await startStack({ world, env });

  async function get(path, { url = stack.url, headers } = {}) {
    const response = await fetch(url + path, { headers });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  return Object.assign(stack, {
    get,
    tile: (key, options) => get(`/flowlines/${key}`, options),
    fabricRequests: () => stack.feeds.requests.filter(({ service }) => service === 'fabric'),

    /** Ages the stored tiles alone, which spares the test a reload of every gauge. */
    async ageTiles(interval) {
      await stack.pool.query(
        'UPDATE river_tiles SET fetched_at = fetched_at - $1::interval, due_at = due_at - $1::interval',
        [interval],
      );
      stack.clock.advance(2001);
    },
  });
}
