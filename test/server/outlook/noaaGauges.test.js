import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, QUARTER_HOUR, toIso, utcDate } from '../../../rules/time.js';
import { pick, valueAt } from '../gauges/gaugeStack.js';
import { waitFor } from '../plumbing/waitFor.js';
import { FORECAST, HEIGHT_ONLY, MAIN, OUTRIGHT_FAULTS, OWN, START, startOutlook } from './outlookStack.js';

const USGS_IDS = [MAIN, '02000001', '02000002', '02000003'];
const ALL_IDS = [...USGS_IDS, HEIGHT_ONLY, OWN];

const isList = (url) => url.includes('bbox.xmin');
const numbersOf = (gauge) => pick(gauge, 'latestCfs', 'latestHeightFt', 'trend', 'status');

test("NOAA's own gauges", async (t) => {
  const twin = { name: 'Pine River at Oak', lat: 47.302, flow: 400, height: 8 };
  const stack = await startOutlook(t, { moreScripts: { 'NWS-OAKW1': twin } });

  await t.test("are on the map, and USGS's gauges, lakes, tides and closed stations are not", async () => {
    assert.deepEqual(await stack.siteIds(), ALL_IDS);
    const place = pick(await stack.gauge(OWN), 'name', 'stateCd', 'timeZone');
    assert.deepEqual(place, ['Cold Creek near Fir', 'WA', 'America/Los_Angeles']);
    assert.deepEqual(stack.warnings(), []);
  });

  await t.test('have readings, a trend and a week of playback from the start', async () => {
    assert.deepEqual(numbersOf(await stack.gauge(OWN)), [1430, 3, 'rising', null]);
    assert.deepEqual(numbersOf(await stack.gauge(HEIGHT_ONLY)), [null, -0.4, 'steady', null]);
    const { siteIds, rising } = await stack.playback();
    assert.match(rising[siteIds.indexOf(OWN)], /^0+1{15}$/);
  });

  await t.test('have a chart of observations, for as far back as NOAA keeps them', async () => {
    stack.feeds.setForecast(OWN, { points: FORECAST });
    const chart = await stack.series(OWN);
    assert.deepEqual([valueAt(chart, 'flow', START - HOUR), chart.flow.at(-1)], [1330, 1430]);
    const heights = await stack.series(HEIGHT_ONLY);
    assert.deepEqual([new Set(heights.flow), new Set(heights.height)], [new Set([null]), new Set([-0.4])]);

    const flowsUpTo = async (time) => new Set((await stack.series(OWN, `days=7&end=${utcDate(time)}`)).flow);
    assert.deepEqual(await flowsUpTo(START - 20 * DAY), new Set([10]));
    stack.takeRequests();
    assert.deepEqual(await flowsUpTo(START - 60 * DAY), new Set([null]));
    assert.deepEqual(stack.takeRequests('nwps'), []);
  });

  await t.test('lend their forecast to a USGS twin that NOAA has no number for', async () => {
    stack.feeds.setForecast('NWS-OAKW1', { points: FORECAST });
    await stack.refreshFloods();
    assert.equal((await stack.outlook('02000003')).forecast.points[1].flow, 2000);
  });

  await t.test('show no old flow when NOAA stops giving one', async () => {
    stack.scripts[OWN].flow = 'ICE';
    for (let sweeps = 0; sweeps < 2; sweeps++) {
      await stack.advance(QUARTER_HOUR);
      const gauge = await stack.gauge(OWN);
      assert.deepEqual(numbersOf(gauge), [null, 3, 'steady', 'unavailable']);
      assert.equal(gauge.latestAt, toIso(stack.clock.now()));
    }
  });

  await t.test('cost one list for each region in a quarter-hour, and nothing more', async () => {
    stack.takeRequests();
    await stack.advance(QUARTER_HOUR);
    assert.deepEqual(stack.takeRequests('nwps').map(isList), [true, true]);
  });

  await t.test('stand in for a USGS gauge only while it is silent', async () => {
    const untilStart = (time) => (time <= START ? 8 : undefined);
    Object.assign(stack.scripts['02000003'], { flow: untilStart, height: untilStart });
    await stack.advance(15 * DAY);
    await stack.advance(QUARTER_HOUR);
    assert.deepEqual(await stack.siteIds(), [...USGS_IDS.slice(0, 3), HEIGHT_ONLY, 'NWS-OAKW1', OWN]);

    stack.scripts['02000003'].flow = 400;
    await stack.advance(5 * MINUTE);
    await stack.advance(10 * MINUTE);
    assert.deepEqual(await stack.siteIds(), ALL_IDS);
  });

  await t.test("do not double USGS's when NOAA is the first to answer after weeks away", async () => {
    stack.feeds.setFault('usgs', { kind: 'html' });
    await stack.advance(20 * DAY);
    stack.feeds.setFault('usgs', null);
    await stack.advance(MINUTE);
    assert.deepEqual(await stack.siteIds(), ALL_IDS);
  });
});

test("no fault of NOAA's loses a gauge, shows a wrong number or touches USGS's", async (t) => {
  const stack = await startOutlook(t);
  const heights = async () => [
    (await stack.gauge(MAIN)).latestHeightFt,
    (await stack.gauge(OWN)).latestHeightFt,
  ];
  async function refreshAt(height) {
    for (const siteId of [MAIN, OWN]) stack.scripts[siteId].height = height;
    await stack.app.schedule.runNow('noaaCatalog');
    await stack.advance(QUARTER_HOUR);
    assert.deepEqual(await stack.siteIds(), ALL_IDS);
  }

  let height = 3;
  for (const kind of [...OUTRIGHT_FAULTS, 'empty']) {
    stack.logs.length = 0;
    stack.feeds.setFault('nwps', { kind });
    await refreshAt(height + 1);
    assert.deepEqual(await heights(), [height + 1, height], kind);
    assert.deepEqual(new Set(stack.warnings().map(({ job }) => job)), new Set(['noaaCatalog', 'noaaLatest']));
    stack.feeds.setFault('nwps', null);
    await refreshAt(++height);
    assert.deepEqual(await heights(), [height, height], `after ${kind}`);
  }
  assert.deepEqual(stack.takeRequests('foreign'), []);

  stack.feeds.setFault('nwps', { kind: 'malformedRow' });
  await refreshAt(20);
  assert.deepEqual(await heights(), [20, 20]);
});

test('stations that are listed but silent are no gauges, and no failure', async (t) => {
  const silent = { lat: 46, height: undefined };
  const longSilent = { lat: 45, height: (time) => (time < START - 20 * DAY ? 3 : undefined) };
  const stack = await startOutlook(t, { moreScripts: { [OWN]: silent, [HEIGHT_ONLY]: longSilent } });
  assert.deepEqual([await stack.siteIds(), stack.warnings()], [USGS_IDS, []]);
});

test('a region that fails is asked for again alone, and the others are kept', async (t) => {
  const stack = await startOutlook(t, { faults: { nwps: { kind: 'html', match: 'xmin=-100' } } });
  assert.deepEqual(await stack.siteIds(), [...USGS_IDS, OWN]);
  stack.feeds.setFault('nwps', null);
  stack.takeRequests();
  await stack.advance(MINUTE);
  assert.deepEqual(await stack.siteIds(), ALL_IDS);
  assert.equal(stack.takeRequests('nwps').filter(isList).length, 1);
});

test('history steps around a broken gauge, and gives way for an hour after a 429', async (t) => {
  const stack = await startOutlook(t, { faults: { nwps: { kind: 'html', match: 'LOWW1/stageflow' } } });
  await stack.advance(MINUTE);
  assert.equal((await stack.gauge(OWN)).trend, 'rising');
  assert.equal((await stack.series(HEIGHT_ONLY)).partial, true);

  stack.feeds.setFault('nwps', { kind: 'rateLimit', match: 'stageflow', times: 1 });
  await stack.advance(5 * MINUTE);
  await stack.advance(30 * MINUTE);
  assert.equal((await stack.gauge(HEIGHT_ONLY)).trend, 'unknown');
  await stack.advance(30 * MINUTE);
  assert.equal((await stack.gauge(HEIGHT_ONLY)).trend, 'steady');
});

test('the map is ready, and the server stops, while NOAA hangs', async (t) => {
  const stack = await startOutlook(t, { faults: { nwps: { kind: 'hang' } }, loaded: false });
  await waitFor(() => stack.feeds.requests.some(({ service }) => service === 'nwps'));
  await stack.app.schedule.idle({ skipOptional: true });
  assert.deepEqual(await stack.siteIds(), USGS_IDS);
  assert.equal((await stack.gauge(MAIN)).flowClass, 'veryHigh');
  await stack.stop();
  assert.deepEqual(stack.warnings(), []);
});
