import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gaugeSchema } from '../../../rules/gauges/schemas.js';
import { hasRisenSince } from '../../../rules/reports/rise.js';
import { reportSchema } from '../../../rules/reports/schemas.js';
import { QUARTER_HOUR, toIso } from '../../../rules/time.js';
import { pick, START, startGauges } from '../gauges/gaugeStack.js';
import { createInstall, draftAt } from './install.js';

const beforeAndAfter = (before, after) => (time) => (time <= START ? before : after);

test('a report that waited for a signal while the river rose', async (t) => {
  const stack = await startGauges(t, {
    12000001: { flow: beforeAndAfter(100, 400), height: beforeAndAfter(2, 4) },
    12000002: { flow: beforeAndAfter(undefined, 400) },
  });
  await stack.advance(QUARTER_HOUR);
  const post = (siteId, delaySeconds, install = createInstall(stack.url)) =>
    install.post(draftAt(stack.world.site(siteId), { wadeable: true, delaySeconds }));

  await t.test('has the reading from before the wait, so the rise shows', async () => {
    const { body } = await post('12000001', 600);
    assert.deepEqual(pick(body, 'cfs', 'heightFt', 'delaySeconds'), [100, 2, 600]);
    assert.deepEqual(await createInstall(stack.url).list({ siteId: '12000001' }), [body]);
    assert.ok(hasRisenSince(reportSchema.parse(body), gaugeSchema.parse(await stack.gauge('12000001'))));
    assert.deepEqual(pick((await post('12000001', 0)).body, 'cfs', 'heightFt'), [400, 4]);
  });

  await t.test('has no reading if the gauge had none by then', async () => {
    const { status, body } = await post('12000002', 600);
    assert.deepEqual([status, body.cfs], [201, null]);
  });

  await t.test('counts toward the limits from its arrival', async () => {
    const me = createInstall(stack.url);
    assert.equal((await post('12000001', 1800, me)).body.createdAt, toIso(stack.clock.now()));
    assert.equal((await post('12000001', 0, me)).status, 429);
  });

  await t.test('cannot claim a wait that no phone would allow', async () => {
    for (const delaySeconds of [-1, 1801, 1.5, '600']) {
      const { status, body } = await post('12000001', delaySeconds);
      assert.equal(status, 400);
      assert.match(body.error.message, /^delaySeconds must be a whole number from 0 to 1800/);
    }
  });
});
