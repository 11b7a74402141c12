// The server's clock goes wrong, while the outside services keep the right time.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, QUARTER_HOUR, toIso } from '../../../rules/time.js';
import { pick } from '../gauges/gaugeStack.js';
import { MAIN, OWN, startOutlook } from '../outlook/outlookStack.js';
import { createInstall, draftAt } from '../reports/install.js';

for (const [name, jump] of Object.entries({
  '5 hours ahead': 5 * HOUR,
  '96 hours ahead': 96 * HOUR,
  '40 days ahead': 40 * DAY,
  '5 hours behind': -5 * HOUR,
})) {
  test(`a clock that runs ${name} for one pass erases nothing, and holds nothing up`, async (t) => {
    const stack = await startOutlook(t, { env: { FILL: 'country' } });
    const site = stack.world.site(MAIN);
    const problems = async () => new Set((await stack.get('/health')).problems.map(({ code }) => code));
    const storedDays = async () => (await stack.pool.query('SELECT FROM readings')).rowCount;
    const { id } = (await createInstall(stack.url).post(draftAt(site))).body;
    const daysBefore = await storedDays();

    stack.serverClock.advance(jump);
    await stack.advance(0);
    await stack.outlook();
    assert.ok((await problems()).has('wrongClock'));
    assert.ok((await storedDays()) >= daysBefore, 'readings are kept');

    stack.serverClock.advance(-jump);
    stack.feeds.setAlerts(site, [{ event: 'Flood Warning' }]);
    await stack.advance(2 * MINUTE);
    assert.equal((await stack.alerts()).body.alerts[0].event, 'Flood Warning');

    stack.scripts[MAIN].flow = 420;
    stack.scripts[OWN].height = 3.1;
    await stack.advance(QUARTER_HOUR);
    assert.deepEqual(pick(await stack.gauge(MAIN), 'latestCfs', 'floodAlert'), [420, 'warning']);
    assert.equal((await stack.gauge(OWN)).latestHeightFt, 3.1);
    assert.deepEqual(pick(await stack.series(MAIN), 'partial', 'fetchedAt'), [
      false,
      toIso(stack.clock.now()),
    ]);
    const { forecast, floodStages, rain, failed } = await stack.outlook();
    assert.deepEqual([forecast.points.length, floodStages.minor, rain.last24hMm, failed], [3, 10, 12, []]);
    assert.equal((await stack.get(`/reports?siteId=${MAIN}`)).reports[0].id, id);
    assert.deepEqual(await problems(), new Set());
  });
}

test('an alert check from the future cannot say that there are none, across a restart', async (t) => {
  const stack = await startOutlook(t);
  const me = createInstall(stack.url);
  stack.serverClock.advance(5 * HOUR);
  await stack.advance(0);
  await me.post(draftAt(stack.world.site(MAIN)));
  await stack.stop();
  stack.serverClock.advance(-5 * HOUR);
  stack.feeds.setFault('nws', { kind: 'html' });
  await stack.start();

  assert.equal((await stack.alerts()).status, 502);
  const { problems } = await stack.get('/health');
  assert.deepEqual(
    problems.map(({ code }) => code),
    ['futureStamp', 'failingJob'],
  );
  assert.match(problems.map(({ message }) => message).join(), /Weather Service.*floodAlerts has failed once/);
  const [report] = (await stack.get(`/reports?siteId=${MAIN}`)).reports;
  assert.equal(report.createdAt, toIso(stack.clock.now()), 'a report from meanwhile has its true time');
});

test('requests and a pause from the future do not shut a service out for hours', async (t) => {
  const stack = await startOutlook(t);
  const statusAt = async (lat) => (await stack.call(`/weather?lat=${lat}&lon=-122`)).status;
  stack.serverClock.advance(5 * HOUR);
  stack.feeds.setFault('weather', { kind: 'rateLimit', times: 1 });
  assert.equal(await statusAt(40), 502);
  await stack.spendQuota('Open-Meteo', 200, stack.serverClock.now());

  stack.serverClock.advance(-5 * HOUR);
  assert.equal(await statusAt(41), 502, 'those requests were really sent');
  await stack.advance(10 * MINUTE);
  assert.equal(await statusAt(42), 200);
});
