import assert from 'node:assert/strict';
import { test } from 'node:test';
import { catalogSchema, joinColumns, latestSchema } from '../../../rules/gauges/columns.js';
import { dayOf } from '../../../rules/history/days.js';
import { DAY, HOUR, QUARTER_HOUR, toIso } from '../../../rules/time.js';
import { pick, scriptedWorld, START, startGauges } from '../gauges/gaugeStack.js';
import { OUTRIGHT_FAULTS } from '../outlook/outlookStack.js';
import { waitFor } from '../plumbing/waitFor.js';

const [USGS, STATE, DAM] = ['07091200', 'CODWR-ARKWELCO', 'USACE-LRNCETT1'];

const hourly = (value) => (time) => (time % HOUR === 0 ? value(time) : undefined);
const distinct = (values) => [...new Set(values)];

function riverScripts() {
  return {
    [USGS]: { flow: 100 },
    [STATE]: {
      name: 'ARKANSAS RIVER NEAR WELLSVILLE',
      lat: 38.5,
      lon: -105.9,
      flow: 800,
      height: 4,
      median: 400,
    },
    [DAM]: { name: 'Center Hill Dam', district: 'LRN', code: 'CETT1', lat: 36.1, lon: -85.8, flow: 250 },
  };
}

async function mapOf(stack) {
  const [catalog, latest] = await Promise.all(['/gauges/catalog', '/gauges/latest'].map(stack.get));
  return joinColumns(catalogSchema.parse(catalog), latestSchema.parse(latest));
}

test("Colorado's gauges and the Corps' dams", async (t) => {
  const scripts = riverScripts();
  const lastReport = START - 7 * HOUR;
  scripts[DAM].flow = hourly((time) => (time > lastReport ? undefined : time === lastReport ? 8078 : 0));
  scripts[DAM].height = hourly((time) => (time > lastReport ? undefined : 3));
  scripts['07091300'] = { height: 7512.4, heightCode: '63160', lat: 46 };
  const stack = await startGauges(t, scripts);

  await t.test(
    'are on the map, as is a site with only an elevation, and no ditch, lake or relay is',
    async () => {
      const shown = (await mapOf(stack)).map((gauge) =>
        pick(gauge, 'siteId', 'latestCfs', 'latestHeightFt', 'flowClass'),
      );
      assert.deepEqual(shown, [
        [USGS, 100, null, 'normal'],
        ['07091300', null, 7512.4, 'unknown'],
        [STATE, 800, 4, 'high'],
        [DAM, 8078, 3, 'unknown'],
      ]);
      assert.deepEqual(stack.warnings(), []);
    },
  );

  await t.test('a release is named as one, and has its true age', async () => {
    assert.deepEqual(pick(await stack.gauge(DAM), 'name', 'source', 'belowDam', 'latestAt', 'trend'), [
      'Center Hill Dam Release, TN',
      'USACE',
      true,
      toIso(lastReport),
      'rising',
    ]);
    assert.deepEqual(distinct((await stack.series(DAM)).flow), [null, 0, 8078]);
  });

  await t.test(
    'a tailwater that the Corps keeps no past of does not cost the release its chart',
    async () => {
      stack.world.site(DAM).params = ['flow'];
      assert.deepEqual(distinct((await stack.series(DAM, 'days=1&end=2026-03-10')).flow), [0, null]);
    },
  );

  await t.test("Colorado's charts are whole, of this month and of last spring", async () => {
    const chart = await stack.series(STATE, 'days=30');
    assert.deepEqual([distinct(chart.flow), distinct(chart.height), chart.partial], [[800], [4], false]);
    assert.deepEqual(distinct((await stack.series(STATE, 'days=7&end=2026-03-10')).flow), [800]);
  });

  await t.test('a flow above the rating is high water, and the height leads', async () => {
    scripts[STATE].flow = (time) => (time > START ? 'FLOOD' : 800);
    scripts[STATE].height = (time) => (time > START ? 9 : 4);
    await stack.advance(QUARTER_HOUR);
    const shown = pick(
      await stack.gauge(STATE),
      'latestCfs',
      'status',
      'lead',
      'latestHeightFt',
      'risingFast',
    );
    assert.deepEqual(shown, [null, 'flood', 'height', 9, true]);
  });
});

for (const [service, siteId] of Object.entries({ colorado: STATE, corps: DAM })) {
  test(`a fault at ${service} erases nothing, costs only its own gauges, is logged, and passes`, async (t) => {
    const scripts = riverScripts();
    for (const script of Object.values(scripts)) script.flow = (time) => 1000 + (time - START) / HOUR;
    const stack = await startGauges(t, scripts);
    const ages = async () =>
      (await mapOf(stack)).map((gauge) => {
        assert.equal(gauge.latestCfs, 1000 + (gauge.fetchedAt - START) / HOUR);
        return [gauge.siteId, (stack.clock.now() - gauge.fetchedAt) / HOUR];
      });
    const whenOwnIs = (hours) => [USGS, STATE, DAM].map((id) => [id, id === siteId ? hours : 0]);

    for (const kind of [...OUTRIGHT_FAULTS, 'empty']) {
      stack.logs.length = 0;
      stack.feeds.setFault(service, { kind });
      await stack.app.schedule.runNow(`${service}Catalog`);
      await stack.advance(HOUR);
      assert.deepEqual(await ages(), whenOwnIs(1), kind);
      assert.ok((await stack.series(siteId)).flow.at(-5) > 0, kind);
      assert.ok(
        stack.warnings().some(({ job }) => job === `${service}Latest`),
        kind,
      );

      stack.feeds.setFault(service, { kind: 'malformedRow' });
      await stack.advance(HOUR);
      assert.deepEqual(await ages(), whenOwnIs(0), `after ${kind}`);
    }
    assert.deepEqual(stack.takeRequests('foreign'), []);

    stack.feeds.setFault(service, { kind: 'hang' });
    stack.clock.advance(HOUR);
    await waitFor(async () => String(await ages()) === String(whenOwnIs(1)));
  });
}

test("Colorado's quota of rows stops the fill and records, then the charts, and never the latest values", async (t) => {
  const stack = await startGauges(t, riverScripts());
  const spend = (rows) =>
    stack.pool.query(`INSERT INTO budget_requests SELECT $1, $2 FROM generate_series(1, $3 / 250)`, [
      "Colorado DWR's quota of rows",
      new Date(START),
      rows,
    ]);
  await spend(300_000);
  await stack.stop();
  stack.takeRequests();
  await stack.addServer({ env: { FILL: 'country' } });
  await stack.start();
  await stack.advance(QUARTER_HOUR);
  assert.equal(stack.takeRequests('colorado').length, 1);
  assert.equal((await stack.call(`/gauges/${STATE}/history`)).status, 502);
  assert.equal((await stack.series(STATE)).partial, false);

  await spend(120_000);
  assert.equal((await stack.series(STATE, 'days=30')).partial, true);
  await stack.advance(QUARTER_HOUR);
  assert.equal((await stack.gauge(STATE)).latestAt, toIso(stack.clock.now()));
});

test("Colorado's medians are renewed whole, when views have spent all that they may", async (t) => {
  const scripts = riverScripts();
  const stack = await startGauges(t, scripts);
  scripts[STATE].median = 800;
  await stack.spendQuota('Colorado DWR', 640, START + 7 * DAY);
  await stack.advance(7 * DAY);
  assert.equal((await stack.gauge(STATE)).medianCfsToday, 800);
  assert.equal((await stack.series(STATE)).partial, true);
});

test("a Colorado gauge's record is read only once it is opened, and then extended by the day", async (t) => {
  const { [DAM]: _dam, ...scripts } = riverScripts();
  const firstDay = dayOf('2024-03-01');
  const record = (siteId) => (siteId === STATE ? { firstDay, meanOn: (day) => day } : null);
  const world = { ...scriptedWorld(scripts), record };
  const stack = await startGauges(t, {}, { world, env: { FILL: 'country' } });
  const recordRequests = () => stack.takeRequests('colorado').filter((url) => /seriesday|-1880/.test(url));
  const daysThrough = (date) => Array.from({ length: dayOf(date) - firstDay + 1 }, (_, n) => firstDay + n);
  const flow = () => waitFor(async () => (await stack.get(`/gauges/${STATE}/history`)).flow);

  await stack.app.schedule.runNow('dailyRecords');
  assert.deepEqual([recordRequests(), await stack.app.domain.history.filled()], [[], 1]);
  assert.deepEqual(await flow(), daysThrough('2027-01-19'));
  assert.equal(recordRequests().length, 2);

  await stack.advance(DAY);
  assert.deepEqual(
    recordRequests().map((url) => new URL(url).searchParams.get('startDate')),
    ['01-06-2027'],
  );
  assert.deepEqual(await flow(), daysThrough('2027-01-20'));
});
