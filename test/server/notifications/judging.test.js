import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { ABOVE_1000, KLICKITAT, PLACE, RANGE, startPushes, WIND } from './pushStack.js';

const warning = (action, changes) => ({
  event: 'Flash Flood Warning',
  parameters: { VTEC: [`/O.${action}.KPDT.FF.W.0012.000000T0000Z-270121T0800Z/`], ...changes },
});

async function issue(stack, ...alerts) {
  stack.feeds.setAlerts(PLACE, alerts);
  await stack.advance(2 * MINUTE);
}

test('two servers send one push when a river comes back into range, and none after ice or a restart', async (t) => {
  const stack = await startPushes(t, 900);
  await stack.addServer();
  const phone = await stack.subscribed({ range: RANGE });
  await stack.read(910, 700, 850);
  assert.deepEqual(phone.pushes(), []);

  await stack.read(860);
  const [{ id, tag, collapseId, body, ...push }, ...others] = phone.pushes();
  assert.match(body, /^Klickitat River is in your range: 860 cfs.* at 1:00 PM$/);
  assert.deepEqual([collapseId, others], [tag, []]);
  assert.deepEqual(push, {
    to: phone.token,
    title: 'Klickitat River near Pitt, WA',
    data: { siteId: KLICKITAT },
    ttl: 10_800,
    priority: 'high',
    sound: 'default',
    channelId: 'range',
    interruptionLevel: 'active',
  });

  await stack.advance(2 * DAY);
  await stack.read('ICE');
  await stack.restart();
  await phone.subscribe({ range: RANGE });
  await stack.read(905, 910);
  assert.equal(phone.pushes().length, 1);
});

test('a false drop that is fetched three times, and a crossing during an outage, send nothing', async (t) => {
  const stack = await startPushes(t, 2400, { at: Date.parse('2027-01-20T08:00-08:00') });
  const phone = await stack.subscribed({ range: RANGE });
  await stack.read(1000);
  for (let fetches = 1; fetches < 3; fetches++) await stack.app.schedule.runNow('usgsLatest');
  await stack.read(2450, 1300, 700);

  await stack.stop();
  await stack.read(850, 900, 900, 850);
  await stack.advance(7 * HOUR);
  await stack.read(650);
  await stack.start();
  await stack.read(640);
  assert.deepEqual(phone.pushes(), []);
  await stack.read(850, 860);
  assert.equal(phone.pushes().length, 1);
});

test('at night a warning goes at once, and a range goes at 7 with no new reading', async (t) => {
  const stack = await startPushes(t, 700, { at: Date.parse('2027-01-20T01:30-08:00') });
  const phone = await stack.subscribed({ range: RANGE, floods: true });
  await stack.read(900, 950);
  await issue(stack, warning('NEW'));
  assert.deepEqual(
    phone.pushes().map(({ channelId }) => channelId),
    ['floods'],
  );

  stack.publish(950, Date.parse('2027-01-20T06:30-08:00'));
  await stack.advance(4 * HOUR + 57 * MINUTE);
  assert.equal(phone.pushes().length, 1);
  await stack.advance(MINUTE);
  assert.match(phone.bodies()[1], /^Flood warning\. Klickitat River is in your range: 950 cfs.* at 6:30 AM$/);
});

test('a warning over two gauges is told once through its reissues, and again as an emergency', async (t) => {
  const stack = await startPushes(t, 900);
  const phone = await stack.subscribed({ floods: true }, { siteId: WIND, floods: true });
  const angler = await stack.subscribed({ above: ABOVE_1000 });
  await issue(stack, warning('NEW'));
  const latecomer = await stack.subscribed({ floods: true });
  await issue(stack, warning('CON'));
  stack.feeds.setFault('nws', { kind: 'html' });
  await stack.advance(10 * MINUTE);
  stack.feeds.setFault('nws', null);
  await issue(stack, warning('EXT'));
  assert.match(
    phone.bodies().join('|'),
    /^Flash Flood Warning until [^|]* near Klickitat River and Wind River[^|]*$/,
  );

  await issue(stack, warning('CON', { flashFloodDamageThreat: ['CATASTROPHIC'] }));
  await issue(stack, warning('CAN'));
  assert.deepEqual(
    [phone, latecomer, angler].map((each) => each.pushes().length),
    [2, 1, 0],
  );
  assert.match(latecomer.bodies()[0], /^Flash Flood Emergency until .* Klickitat River: 900 cfs/);
});

test('a push that cannot be queued leaves its crossing to be told later', async (t) => {
  const stack = await startPushes(t, 900);
  const phone = await stack.subscribed({ above: ABOVE_1000 });
  await stack.pool.query('ALTER TABLE pushes ADD CONSTRAINT refuses CHECK (false)');
  await stack.read(1100);
  assert.deepEqual(phone.pushes(), []);
  await stack.pool.query('ALTER TABLE pushes DROP CONSTRAINT refuses');
  await stack.advance(MINUTE);
  assert.deepEqual(phone.bodies(), [
    'Klickitat River has passed 1,000 cfs: 1,100 cfs and rising at 12:15 PM',
  ]);
});

test('a flood is told at each of NOAA’s stages, and not again while the river hovers at one', async (t) => {
  const noaa = { lid: 'PITW1', floodStages: { action: 9, minor: 10, moderate: 12, major: 14 } };
  const stack = await startPushes(t, 900, { klickitat: { height: 8, noaa } });
  stack.feeds.setAlerts(PLACE, []);
  const phone = await stack.subscribed({ floods: true });
  for (const height of [9.5, 10.5, 9.95, 10.2, 12.5, 9.5, 10.1]) {
    stack.feeds.addReading(KLICKITAT, { t: stack.clock.now() + MINUTE, flow: 900, height });
    // USGS's reading comes in first, and NOAA's at its next quarter-hour.
    for (const minutes of [5, 10]) await stack.advance(minutes * MINUTE);
    await stack.app.domain.forecasts.fillLevels();
  }
  assert.deepEqual(
    phone.bodies().map((body) => body.match(/reached (.*? ft)/)[1]),
    ['minor flood stage: 10.50 ft', 'moderate flood stage: 12.50 ft', 'minor flood stage: 10.10 ft'],
  );
});
