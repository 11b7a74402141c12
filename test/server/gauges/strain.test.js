// One part of the work is stuck, short or out of quota, and the rest must go on.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, QUARTER_HOUR } from '../../../rules/time.js';
import { withNetworkLock } from '../../../server/db/networks.js';
import { waitFor } from '../plumbing/waitFor.js';
import { copiesOf, isForReadings, pick, scriptedWorld, START, startGauges, valueAt } from './gaugeStack.js';

const since = (start, value) => (time) => (time >= start ? value : undefined);

test('a new server gives a sensor dip no class while it waits for the last hours', async (t) => {
  const scripts = { 10000001: { flow: (time) => (time < START ? 2670 : 938), median: 668 } };
  const faults = { usgs: { kind: 'serverError', match: '/continuous/', times: 2 } };
  const stack = await startGauges(t, scripts, { faults, loaded: false });
  const gauge = await waitFor(async () => {
    const shown = await stack.gauge('10000001');
    return shown?.medianCfsToday && shown;
  });
  assert.deepEqual(pick(gauge, 'flowClass', 'status'), ['unknown', 'unconfirmed']);
});

test('120 gauges', async (t) => {
  const faults = { statistics: { kind: 'html', match: /USGS-120000[04]0/ } };
  const stack = await startGauges(t, copiesOf({ flow: since(START, 100) }, 120), { faults });

  await t.test('sites that Statistics always fails on do not keep the rest gray', async () => {
    await stack.advance(MINUTE);
    assert.equal((await stack.gauge('12000099')).flowClass, 'normal');
  });

  await t.test('charts that wait to be stored leave connections for other requests', async () => {
    const charts = await withNetworkLock(stack.pool, 'USGS', async () => {
      stack.takeRequests();
      const asked = Array.from({ length: 20 }, (_, n) => stack.series(12_000_000 + n));
      await waitFor(() => stack.feeds.requests.length >= 4);
      assert.equal((await stack.call('/health')).status, 200);
      return asked;
    });
    for (const chart of await Promise.all(charts)) assert.equal(chart.flow.at(-1), 100);
  });

  await t.test('a heap of country-sized boxes does not hold up a small one', async () => {
    const { answers } = stack.app.domain.gauges;
    let built = 0;
    const wide = Array.from({ length: 60 }, (_, n) => answers.inBox([-180, 0, n, 90]).then(() => built++));
    await answers.inBox([-123, 46, -121, 48]);
    assert.ok(built < 30, `${built} came first`);
    await Promise.all(wide);
  });
});

test('while USGS gives no past readings', async (t) => {
  const stack = await startGauges(t, { 10000001: { flow: (time) => (time <= START ? 100 : 9000) } });
  await stack.series('10000001');
  await stack.playback();

  await t.test('a stored chart goes on with latest values, so that it shows a flood', async () => {
    stack.feeds.setFault('usgs', { kind: 'html', match: '/continuous/' });
    for (let turn = 0; turn < 4; turn++) await stack.advance(30 * MINUTE);
    const chart = await stack.series('10000001');
    const flows = [-QUARTER_HOUR, HOUR, 2 * HOUR].map((ms) => valueAt(chart, 'flow', START + ms));
    assert.deepEqual([flows, chart.partial], [[100, 9000, 9000], true]);
  });

  await t.test('a stored week plays without waiting for a feed that is down', async () => {
    stack.feeds.setFault('usgs', { kind: 'hang' });
    stack.clock.advance(3 * HOUR);
    const { status, body } = await stack.call('/playback?state=WA');
    assert.deepEqual([status, body.partial, body.classes?.[0].slice(-6)], [200, true, '244445']);
  });
});

test('a frozen state has a week, even if USGS lists no readings under the ice', async (t) => {
  const world = scriptedWorld({ ...copiesOf({ flow: 'ICE' }, 2), 13000000: { flow: 100 } });
  const readings = (...query) => world.readings(...query).filter(({ value }) => value !== null);
  const stack = await startGauges(t, {}, { world: { ...world, readings } });
  assert.equal((await stack.playback()).partial, false);
});

test('without a key, a week loads over the hours, and no request is made twice', async (t) => {
  const young = since(START - DAY / 4, 100);
  const scripts = { ...copiesOf({ flow: young, median: null }, 701), 13000000: { height: young } };
  scripts[12_000_000].flow = 100;
  const stack = await startGauges(t, scripts, { env: { USGS_API_KEY: '' } });
  stack.takeRequests();

  const isWhole = async () => (await stack.playback()).partial === false;
  for (let quarter = 0; quarter < 12 && !(await isWhole()); quarter++) await stack.advance(QUARTER_HOUR);
  assert.ok(await isWhole());
  const asked = stack.takeRequests().filter((url) => isForReadings(url) && url.includes('time=2027-01-13'));
  const seriesIds = asked.flatMap((url) => new URL(url).searchParams.get('time_series_id').split(','));
  assert.deepEqual([asked.length, new Set(seriesIds).size], [16, 702]);
});

test('a site that its network always refuses holds up neither its batch nor the fill', async (t) => {
  const sites = ['A', 'B', 'C'].map((name, n) => [`CODWR-${name}`, { flow: 100, median: null, lat: 38 + n }]);
  const isRefused = (url) => /seriesraw.*abbrev=A/.test(url);
  const faults = { colorado: { kind: 'html', match: isRefused } };
  const scripts = { ...copiesOf({ flow: 100 }, 1), ...Object.fromEntries(sites) };
  const stack = await startGauges(t, scripts, { env: { FILL: 'country' }, faults });
  const { readings } = stack.app.domain;
  for (let turn = 0; turn < 4; turn++) await stack.advance(5 * MINUTE);
  stack.takeRequests();
  await stack.app.schedule.runNow('coloradoFill');
  assert.deepEqual(stack.takeRequests('colorado').filter(isRefused), []);
  assert.deepEqual([await readings.filled(), (await stack.get('/health')).problems], [0.75, []]);

  stack.feeds.setFault('colorado', null);
  await stack.advance(HOUR);
  assert.equal(await readings.filled(), 1);
});

test('a site that USGS begins to refuse leaves the sweeps, and joins them again once it is answered', async (t) => {
  const stack = await startGauges(t, copiesOf({ flow: 100 }, 3), { env: { FILL: 'country' } });
  const { rows } = await stack.pool.query("SELECT series_id FROM series WHERE site_id = '12000000'");
  const isRefused = (url) => url.includes('/continuous/') && url.includes(rows[0].series_id);
  async function sweptAfter(turns) {
    for (let turn = 0; turn < turns; turn++) await stack.advance(30 * MINUTE);
    const sql = 'SELECT site_id FROM series WHERE swept_at > $1 ORDER BY 1';
    const swept = await stack.pool.query(sql, [new Date(stack.clock.now() - MINUTE)]);
    return swept.rows.map(({ site_id }) => site_id);
  }

  stack.feeds.setFault('usgs', { kind: 'html', match: isRefused });
  await sweptAfter(6);
  for (let turn = 0; turn < 2; turn++) {
    assert.deepEqual(await sweptAfter(1), ['12000001', '12000002']);
    assert.deepEqual((await stack.get('/health')).problems, []);
  }
  stack.feeds.setFault('usgs', null);
  assert.deepEqual(await sweptAfter(3), ['12000000', '12000001', '12000002']);
});
