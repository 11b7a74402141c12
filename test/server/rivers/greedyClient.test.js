import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tilesInBox } from '../../../rules/rivers/tiles.js';
import { FABRIC_SERVICE } from '../../../server/feeds/fabric.js';
import { countStatuses } from '../reports/install.js';
import { POTOMAC_TILE, startRiverStack } from './riverStack.js';

const LIMIT = 20;
const UNCHARGED = 5;
const from = (address) => ({ headers: { 'X-Forwarded-For': address } });
const GREEDY = from('203.0.113.1');
const NEIGHBOR = from('203.0.113.2');

test('one client that asks for tile after tile is stopped, and nobody else is', async (t) => {
  const stack = await startRiverStack({ env: { REQUESTS_PER_MINUTE: String(LIMIT) } });
  t.after(() => stack.close());

  // Until half of the quota is spent, an address may have more than its part.
  await stack.spendQuota(FABRIC_SERVICE, 1800 - 3 * UNCHARGED + 1);
  const keys = tilesInBox([-105, 35, -95, 42], 11);
  const answers = [];
  for (const key of keys.slice(0, 100)) answers.push(await stack.tile(key, GREEDY));
  assert.deepEqual(countStatuses(answers), { 200: UNCHARGED + LIMIT, 429: 100 - UNCHARGED - LIMIT });
  assert.equal(stack.fabricRequests().length, 3 * (UNCHARGED + LIMIT));
  assert.match(answers.at(-1).body.error.message, /new river tiles/);
  assert.ok(Number(answers.at(-1).headers.get('retry-after')) > 60);

  assert.equal((await stack.tile(POTOMAC_TILE, NEIGHBOR)).status, 200);
  assert.equal((await stack.tile(POTOMAC_TILE, GREEDY)).status, 200, 'stored tiles cost no allowance');
  await stack.ageTiles('366 days');
  assert.equal((await stack.tile(POTOMAC_TILE, GREEDY)).status, 200, 'nor is an old one withheld');
});
