import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../../rules/time.js';
import { createBudget } from '../../../server/lib/budget.js';

test('a crowd that asks how much of a quota is spent shares one count, and the next asker gets a new one', async () => {
  let counts = 0;
  const store = { countSince: async () => 10 * ++counts };
  const allowance = createBudget({ store, now: () => 0 }).allowance({
    service: 'A',
    windows: [{ ms: HOUR, limit: 100 }],
  });
  assert.deepEqual(await Promise.all(Array.from({ length: 50 }, allowance.spent)), Array(50).fill(0.1));
  assert.equal(await allowance.spent(), 0.2);
});
