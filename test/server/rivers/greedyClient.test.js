import assert from 'node:assert/strict';
import { test } from 'node:test';
import pLimit from 'p-limit';
import { tilesInBox } from '../../../rules/rivers/tiles.js';
import { MINUTE } from '../../../rules/time.js';
import { countStatuses } from '../reports/install.js';
import { POTOMAC } from '../../support/potomac.js';
import { POTOMAC_TILE, startRiverStack } from './riverStack.js';

const LIMIT = 20;
const ASKS = 2000;
const tenAtOnce = pLimit(10);
const from = (address) => ({ headers: { 'X-Forwarded-For': address } });
const GREEDY = from('203.0.113.1');
const NEIGHBOR = from('203.0.113.2');

test('one client that asks for thousands of tiles is stopped, and nobody else is', async (t) => {
  const stack = await startRiverStack({ env: { REQUESTS_PER_MINUTE: String(LIMIT) } });
  t.after(() => stack.close());

  const keys = tilesInBox([-105, 35, -95, 42], 11);
  const answers = await Promise.all(keys.slice(0, ASKS).map((key) => tenAtOnce(stack.tile, key, GREEDY)));
  assert.deepEqual(countStatuses(answers), { 200: LIMIT, 429: ASKS - LIMIT });
  assert.equal(stack.fabricRequests().length, 3 * LIMIT);

  assert.equal((await stack.tile(POTOMAC_TILE, NEIGHBOR)).status, 200);
  assert.equal((await stack.get(`/gauges/${POTOMAC.siteId}/series?days=14`, NEIGHBOR)).status, 200);
  const latestAt = async () => (await stack.get('/gauges/latest', NEIGHBOR)).body.fetchedAt;
  const before = await latestAt();
  await stack.advance(6 * MINUTE);
  assert.ok((await latestAt()) > before);

  // The limits count by the computer's clock. Once the minute has passed, the hourly limit still holds.
  const realNow = Date.now;
  t.mock.method(Date, 'now', () => realNow() + 2 * MINUTE);
  const refused = await stack.tile(keys.at(-1), GREEDY);
  assert.equal(refused.status, 429);
  assert.match(refused.body.error.message, /new river tiles/);
  assert.ok(Number(refused.headers.get('retry-after')) > 60);
  assert.equal((await stack.tile(POTOMAC_TILE, GREEDY)).status, 200, 'stored tiles cost no allowance');
});
