import assert from 'node:assert/strict';
import { test } from 'node:test';
import { catalogSchema } from '../../../rules/gauges/columns.js';
import { QUARTER_HOUR } from '../../../rules/time.js';
import { startGauges } from './gaugeStack.js';

test('the catalog outlasts new readings, and follows a gauge that wakes, is renamed or moves', async (t) => {
  const scripts = { 12000001: { flow: 100 }, 12000002: { flow: () => undefined } };
  const stack = await startGauges(t, scripts);
  const catalog = async () => catalogSchema.parse(await stack.get('/gauges/catalog'));
  const built = await stack.app.domain.gauges.answers.catalog();

  scripts[12000001].flow = 120;
  await stack.advance(QUARTER_HOUR);
  assert.deepEqual((await stack.get('/gauges/latest')).flows, [120]);
  assert.equal(await stack.app.domain.gauges.answers.catalog(), built);
  assert.deepEqual((await catalog()).siteIds, ['12000001']);

  scripts[12000002].flow = 7;
  await stack.advance(QUARTER_HOUR);
  assert.deepEqual((await catalog()).siteIds, ['12000001', '12000002']);

  stack.world.site('12000002').name = 'MILL CREEK NEAR TOWN, WA';
  await stack.app.schedule.runNow('usgsCatalog');
  assert.equal((await catalog()).names[1], 'MILL CREEK NEAR TOWN, WA');

  stack.world.site('12000002').lat = 47.5;
  await stack.app.schedule.runNow('usgsCatalog');
  assert.deepEqual((await catalog()).lats, [4_700_000, 4_750_000]);
});
