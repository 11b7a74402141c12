// From the feeds, through the real server and the app's schemas, to the words on screen.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chartFacts } from '../../../rules/chart/facts.js';
import { readingsOf } from '../../../rules/chart/readings.js';
import { catalogSchema, joinColumns, latestSchema } from '../../../rules/gauges/columns.js';
import { conditionOf, headlineOf } from '../../../rules/gauges/condition.js';
import { newerReading } from '../../../rules/gauges/newer.js';
import { formatReading } from '../../../rules/gauges/readingWords.js';
import { gaugeSchema, seriesSchema } from '../../../rules/gauges/schemas.js';
import { judgeGauge } from '../../../rules/judgment/index.js';
import { currentAlerts, currentOutlook } from '../../../rules/outlook/current.js';
import { alertsSchema, outlookSchema } from '../../../rules/outlook/schemas.js';
import { HOUR, MINUTE, QUARTER_HOUR } from '../../../rules/time.js';
import { US_UNITS } from '../../../rules/units.js';
import { zoneNamed } from '../../../server/lib/zones.js';
import { floodWorld } from '../../support/replay.js';
import { needsShared } from '../../support/shared.js';
import { scriptedWorld, startGauges } from '../gauges/gaugeStack.js';
import { MAIN, OWN, START, startOutlook } from './outlookStack.js';

const READER = { units: US_UNITS, zone: zoneNamed('America/Los_Angeles') };

async function listed(stack, siteId) {
  const catalog = catalogSchema.parse(await stack.get('/gauges/catalog'));
  const latest = latestSchema.parse(await stack.get('/gauges/latest'));
  return joinColumns(catalog, latest).find((gauge) => gauge.siteId === siteId);
}

function rowOf(gauge, now) {
  const { word, trendWord } = conditionOf(gauge, now);
  return [formatReading(headlineOf(gauge), US_UNITS), word, trendWord].filter(Boolean).join(', ');
}

async function judged(stack, siteId) {
  const now = stack.clock.now();
  const { status, body } = await stack.call(`/gauges/${siteId}/alerts`);
  const failed = status !== 200;
  return judgeGauge({
    ...READER,
    now,
    gauge: gaugeSchema.parse(await stack.gauge(siteId)),
    outlook: currentOutlook(outlookSchema.parse(await stack.get(`/gauges/${siteId}/outlook`)), { now }),
    alerts: currentAlerts(failed ? null : alertsSchema.parse(body), { failed, now }),
  });
}

async function replayUntil(t, until, siteIds) {
  const at = Date.parse(until);
  const world = await floodWorld({ until, now: at, siteFilter: ({ siteId }) => siteIds.includes(siteId) });
  return startGauges(t, {}, { world, at });
}

test('qualified, blank, tidal and refuted readings reach the country’s list as they should read', async (t) => {
  const hours = (time) => (time - START) / HOUR;
  const scripts = {
    '01000001': { flow: 'RATINGDEV', height: (time) => Math.max(1, 3.2 + (0.8 * hours(time)) / 3) },
    '01000002': { flow: 140, height: (time) => Math.max(1, 5 + 0.3 * hours(time)), flowIs: 'GREATERTHAN' },
    '01000003': { flow: 900, flowIs: 'ICE' },
    '01000004': { flow: 900, flowIs: 'ESTIMATED' },
    '01000005': {
      flow: (time) => Math.round(5000 + 30_000 * Math.cos((hours(time) * Math.PI) / 6)),
      median: 5000,
    },
    '01000006': { flow: (time) => (hours(time) === -3 ? 900 : 2600), median: 2600 },
  };
  const scripted = scriptedWorld(scripts);
  const qualify = (siteId, param) => (reading) =>
    reading && param === 'flow'
      ? { ...reading, qualifier: scripts[siteId].flowIs ?? reading.qualifier }
      : reading;
  const world = {
    ...scripted,
    readings: (...asked) => scripted.readings(...asked).map(qualify(...asked)),
    latest: (...asked) => qualify(...asked)(scripted.latest(...asked)),
  };
  const stack = await startGauges(t, scripts, { world });
  const gauges = await Promise.all(Object.keys(scripts).map((siteId) => listed(stack, siteId)));
  assert.deepEqual(
    gauges.map((gauge) => rowOf(gauge, START)),
    [
      '3.20 ft, No flow reading, Rising',
      'over 140 cfs, Off the scale, Height rising',
      '900 cfs, Ice affected, Steady',
      'est. 900 cfs, Very high, Steady',
      '35,000 cfs, Tidal, Rising',
      '2,600 cfs, Normal, Steady',
    ],
  );
});

test('where NOAA’s flow is not USGS’s, the forecast is a crest in feet', async (t) => {
  const stack = await startOutlook(t, { moreScripts: { [MAIN]: { flow: 960, height: 3, median: 900 } } });
  // Only NOAA is asked again.
  stack.scripts[MAIN].flow = 650;
  const points = [3.6, 3.5, 3.4].map((height, step) => ({
    t: START + (step + 1) * 6 * HOUR,
    height,
    flow: height * 250,
  }));
  stack.feeds.setForecast(MAIN, { points, issuedAt: START });
  await stack.refreshFloods();
  assert.deepEqual(
    [(await stack.gauge(MAIN)).latestCfs, (await stack.outlook()).forecast.observed.flow],
    [960, 650],
  );
  assert.equal((await judged(stack, MAIN)).long, 'Forecast to crest at 3.60 ft tonight.');
});

test('a flood and its warning are still said after 30 hours of failed checks, on a row too', async (t) => {
  const stack = await startOutlook(t, {
    moreScripts: { [MAIN]: { flow: 9000, height: (time) => (time <= START ? 15 : undefined) } },
  });
  stack.feeds.setAlerts(stack.world.site(MAIN), [
    { event: 'Flood Warning', ends: START + 2 * HOUR },
    { event: 'Flood Warning', ends: START + 20 * HOUR },
  ]);
  await stack.refreshFloods();
  assert.match((await judged(stack, MAIN)).long, /^Major flooding now\./);

  for (const service of ['nwps', 'nws']) stack.feeds.setFault(service, { kind: 'serverError' });
  await stack.advance(30 * HOUR);
  const { tone, long, note } = await judged(stack, MAIN);
  assert.equal(tone, 'danger');
  assert.match(long, /^Major flooding when last checked, Wed 12 PM\./);
  assert.match(note, /Flood Warning as of Wed 12 PM/);
  const row = judgeGauge({ ...READER, gauge: await listed(stack, MAIN), now: stack.clock.now() });
  assert.equal(row.short, 'Was flooding, Wed 12 PM');
});

test('a refresh of USGS alone does not take back a newer reading at one of NOAA’s gauges', async (t) => {
  const flow = (time) => (time > START ? 900 : 100);
  const stack = await startOutlook(t, {
    moreScripts: { [OWN]: { name: 'Cold Creek near Fir', lat: 46, flow, height: 3 } },
  });
  const before = await listed(stack, OWN);
  await stack.advance(QUARTER_HOUR);
  const own = gaugeSchema.parse(await stack.gauge(OWN));
  await stack.advance(5 * MINUTE);
  for (const copy of [await listed(stack, OWN), { ...before, fetchedAt: stack.clock.now() }]) {
    assert.equal(rowOf(newerReading(copy, own), stack.clock.now()), '900 cfs, Not ranked, Rising fast');
  }
});

test('a gauge whose flow sensor died still warns the one below it', needsShared, async (t) => {
  const stack = await replayUntil(t, '2025-12-09T09:05Z', ['14300350', '14301000']);
  const { upstream } = outlookSchema.parse(await stack.get('/gauges/14301000/outlook'));
  assert.deepEqual(
    upstream.map(({ siteId, lead, risingFast }) => [siteId, lead, risingFast]),
    [['14300350', 'height', true]],
  );
  const { long, note } = await judged(stack, '14301000');
  assert.match(`${long} ${note}`, /Rising fast (\S+ mi )?upstream/);
});

test(
  'off the quarter-hour, the line ends at the big number and the change is true',
  needsShared,
  async (t) => {
    const stack = await replayUntil(t, '2025-12-15T22:00Z', ['11504290', '12200500']);
    const gauge = await listed(stack, '11504290');
    const series = seriesSchema.parse(await stack.series('11504290'));
    assert.equal(readingsOf(series, 'flow', gauge).at(-1).value, 33.4);
    const [lastHours] = chartFacts({ gauge, series, param: 'flow', units: US_UNITS, now: stack.clock.now() });
    assert.deepEqual(lastHours, { title: 'Last 3 h', value: '−4.5 cfs' });
  },
);
