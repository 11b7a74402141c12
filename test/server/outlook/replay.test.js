import assert from 'node:assert/strict';
import { test } from 'node:test';
import { floodWorld, MOUNT_VERNON } from '../../support/replay.js';
import { needsShared } from '../../support/shared.js';
import { startStack } from '../../support/stack.js';

test('a replay that ends as the Skagit passes flood stage shows it flooding', needsShared, async (t) => {
  const world = await floodWorld({ siteFilter: ({ name }) => /SKAGIT/.test(name) });
  const stack = await startStack({ world });
  t.after(stack.close);

  const outlook = await (await fetch(`${stack.url}/gauges/${MOUNT_VERNON}/outlook`)).json();
  assert.equal(outlook.floodCategory, 'minor');
  assert.deepEqual(outlook.floodStages, { action: 23.5, minor: 28, moderate: 30, major: 32 });
});
