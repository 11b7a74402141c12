// With FILL=country, the store makes and keeps itself whole, and views cost nothing.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { projectPath } from '../../../dev/paths.js';
import { DAY, HOUR, MINUTE, QUARTER_HOUR } from '../../../rules/time.js';
import { waitFor } from '../plumbing/waitFor.js';
import { copiesOf, isForReadings, pick, START, startGauges } from './gaugeStack.js';

const env = { FILL: 'country' };
const [A, B, C] = ['12000000', '12000001', '12000002'];

const distinct = (values) => [...new Set(values)];
const readingRequests = (stack) => stack.takeRequests().filter(isForReadings);

/** `{seriesIds, days}` of a request for readings. */
function parseRequest(url) {
  const query = new URL(url).searchParams;
  const [from, to] = query.get('time').split('/').map(Date.parse);
  return { seriesIds: query.get('time_series_id').split(','), days: Math.round((to - from) / DAY) };
}

test('a filled store', async (t) => {
  const scripts = copiesOf({ flow: 100, height: 2 }, 3);
  const stack = await startGauges(t, scripts, { env });
  const flowsOf = async (siteId) => (await stack.series(siteId, 'days=30')).flow;

  await t.test('answers charts and weeks with no request', async () => {
    assert.equal(await stack.app.domain.readings.filled(), 1);
    assert.deepEqual(
      readingRequests(stack).map((url) => parseRequest(url).days),
      [0, 14, 17],
    );
    assert.deepEqual(await flowsOf(A), Array(2880).fill(100));
    const { status, body } = await stack.call('/playback?state=WA');
    assert.deepEqual([status, body.partial, distinct(body.classes)], [200, false, ['2'.repeat(168)]]);
    assert.deepEqual(readingRequests(stack), []);
  });

  await t.test('never shows a new rating as a step or a rise', async () => {
    const shown = new Set();
    function note(gauge) {
      if (gauge.siteId === A) shown.add(`${gauge.latestCfs} ${gauge.trend}`);
      return {};
    }
    stack.app.domain.gauges.addFields({ version: () => '', of: () => note });
    scripts[A].flow = 140;
    let isDone = false;
    const advancing = stack.advance(QUARTER_HOUR).finally(() => (isDone = true));
    while (!isDone) await stack.gauge(A);
    await advancing;
    assert.deepEqual([...shown], ['100 steady', '140 steady']);
    stack.takeRequests();
    assert.deepEqual(distinct(await flowsOf(A)), [140]);
    assert.deepEqual(readingRequests(stack), []);
  });

  await t.test('keeps readings that one answer lacks', async () => {
    const { readings } = stack.world;
    const lacksThem = [true];
    stack.world.readings = (siteId, param, ...span) =>
      siteId === B && param === 'flow' && lacksThem.pop() ? [] : readings(siteId, param, ...span);
    await stack.advance(30 * MINUTE);
    assert.deepEqual([lacksThem, distinct(await flowsOf(B))], [[], [100]]);
  });

  await t.test('lets go of the last 8 days once USGS has withdrawn them, and asks no more', async () => {
    const lastGood = START - 8 * DAY;
    scripts[B].flow = scripts[B].height = (time) => (time <= lastGood ? 100 : undefined);
    await stack.advance(5 * MINUTE);
    const gauge = await stack.gauge(B);
    assert.deepEqual([Date.parse(gauge.latestAt), gauge.flowClass], [lastGood, 'unknown']);

    stack.takeRequests();
    await stack.advance(5 * MINUTE);
    const { flow, partial } = await stack.series(B);
    assert.deepEqual([flow[0], distinct(flow.slice(-8 * 96)), partial], [100, [null], false]);
    assert.deepEqual(readingRequests(stack), []);
  });

  await t.test('finds a revision and a withdrawal of last week within 2 days', async () => {
    const daysAgo = (time) => Math.floor((START - time) / DAY);
    scripts[C].flow = (time) => (daysAgo(time) === 3 ? undefined : daysAgo(time) === 5 ? 120 : 100);
    for (let turn = 0; turn < 12; turn++) await stack.advance(4 * HOUR);
    const flows = await flowsOf(C);
    assert.deepEqual(
      [120, null].map((value) => flows.filter((flow) => flow === value).length),
      [96, 96],
    );
  });

  await t.test("closes the gap of a day's outage by itself", async () => {
    stack.feeds.setFault('usgs', { kind: 'html' });
    await stack.advance(DAY);
    stack.feeds.setFault('usgs', null);
    await stack.advance(5 * MINUTE);
    stack.takeRequests();
    assert.deepEqual(await flowsOf(A), Array(2880).fill(140));
    assert.deepEqual(readingRequests(stack), []);
  });

  await t.test('holds 31 days', async () => {
    await stack.app.schedule.runNow('purgeReadings');
    const { rows } = await stack.pool.query('SELECT min(day) FROM readings');
    assert.equal(rows[0].min, Math.floor(stack.clock.now() / DAY) - 31);
  });
});

test('a row from the future costs only itself, on a new server and a running one', async (t) => {
  const stack = await startGauges(
    t,
    { [A]: { flow: (time) => 100 + (time - START) / HOUR } },
    { loaded: false },
  );
  await stack.stop();
  await stack.pool.query('TRUNCATE series CASCADE');
  stack.world.latest = () => ({ t: START + 12 * HOUR, value: 9000, qualifier: null });
  await stack.start();
  assert.equal((await stack.gauge(A)).latestCfs, 100);
  await stack.advance(HOUR);
  assert.deepEqual(pick(await stack.gauge(A), 'latestCfs', 'trend'), [101, 'steady']);
});

test('readings keep coming after the clock ran 5 hours ahead for a pass', async (t) => {
  const scripts = { [A]: { flow: (time) => (time <= START ? 100 : undefined) } };
  const stack = await startGauges(t, scripts, { env });
  await stack.advance(5 * HOUR);
  scripts[A].flow = (time) => (time <= START ? 100 : 102);
  await stack.advance(-4 * HOUR);
  stack.takeRequests();
  assert.deepEqual((await stack.series(A)).flow.slice(-5), [100, 102, 102, 102, 102]);
  assert.deepEqual(readingRequests(stack), []);
});

test("until it is filled, a person's request goes first and brings the neighbors", async (t) => {
  const scripts = copiesOf({ flow: 100 }, 40);
  Object.values(scripts).forEach((script, n) => (script.lat = 45 + n / 20));
  const isFill = (url) => isForReadings(url) && parseRequest(url).days === 14;
  const faults = { usgs: { kind: 'hang', match: isFill, times: 1 } };
  const stack = await startGauges(t, scripts, { env, faults, loaded: false });
  await waitFor(() => stack.feeds.requests.some(({ url }) => isFill(url)));
  stack.takeRequests();
  for (const siteId of ['12000039', '12000038', '12000035']) {
    assert.deepEqual(distinct((await stack.series(siteId)).flow), [100]);
  }
  assert.equal(readingRequests(stack).length, 1);
});

test('a fill that is killed resumes on another server, and repeats only the request in flight', async (t) => {
  const stack = await startGauges(t, copiesOf({ flow: 100 }, 70), { now: Date.now });
  await stack.stop();
  stack.takeRequests();
  const isFill = (url) => isForReadings(url) && parseRequest(url).days === 14;
  const fills = () => stack.feeds.requests.map(({ url }) => url).filter(isFill);
  stack.feeds.setFault('usgs', {
    kind: 'hang',
    times: 1,
    match: (url) => isFill(url) && fills().length === 3,
  });

  const options = { env: { ...process.env, ...stack.env, ...env, PORT: '0' }, stdio: 'ignore' };
  const server = spawn(process.execPath, [projectPath('server', 'main.js')], options);
  const exited = once(server, 'exit');
  try {
    await waitFor(() => fills().length === 3);
    await stack.addServer({ env, loaded: false });
  } finally {
    server.kill('SIGKILL');
    await exited;
  }

  await stack.start({ loaded: false });
  await waitFor(async () => (await stack.app.domain.readings.filled()) === 1);
  const asked = fills().map((url) => parseRequest(url).seriesIds);
  assert.deepEqual(asked[3], asked[2]);
  assert.equal(asked.toSpliced(2, 1).flat().length, 70);
  assert.deepEqual(distinct((await stack.series('12000069')).flow.slice(0, -1)), [100]);
});
