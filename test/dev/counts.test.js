import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countCheck, countJest, countNodeTest, countPlaywright, formatCounts } from '../runner/counts.js';

const summary = (count, output, exitCode) => formatCounts(countCheck({ count, output, exitCode }));

test('each runner’s closing lines are counted', () => {
  const nodeTest = 'ℹ tests 17\nℹ pass 12\nℹ fail 1\nℹ cancelled 1\nℹ skipped 3\nℹ todo 0\n';
  const playwright = '  ✓  1 map.spec.js › 9 passed\n\n  2 failed\n  3 skipped\n  12 passed (1.2m)\n';
  const jest =
    'Test Suites: 1 failed, 4 passed, 5 total\nTests:       2 failed, 3 skipped, 12 passed, 17 total\n';
  assert.equal(summary(countNodeTest, nodeTest, 1), '12 passed, 2 failed, 3 skipped');
  assert.equal(summary(countPlaywright, playwright, 1), '12 passed, 2 failed, 3 skipped');
  assert.equal(summary(countJest, jest, 1), '12 passed, 2 failed, 3 skipped');
});

test('a check that crashes, is killed or runs no test has failed', () => {
  assert.equal(summary(countNodeTest, 'ℹ pass 4\nℹ fail 0\n', 1), '4 passed, 1 failed, 0 skipped');
  assert.equal(summary(countPlaywright, '', null), '0 passed, 1 failed, 0 skipped');
  assert.equal(summary(countJest, 'No tests found', 0), '0 passed, 1 failed, 0 skipped');
  assert.equal(summary(undefined, '', 2), '0 passed, 1 failed, 0 skipped');
  assert.equal(summary(undefined, '', 0), '1 passed, 0 failed, 0 skipped');
});
