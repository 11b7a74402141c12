import assert from 'node:assert/strict';
import { test } from 'node:test';
import { alertsSchema, areaOutlookSchema } from '../../../rules/outlook/schemas.js';
import { DAY, HOUR, MINUTE, toIso } from '../../../rules/time.js';
import { pick } from '../gauges/gaugeStack.js';
import { MAIN, OUTRIGHT_FAULTS, OWN, START, startOutlook } from './outlookStack.js';

// An alert's outline ends 4 km north of its point, at 47.036°.
const NEAR = '02000010';
const BEYOND = '02000011';
const moreScripts = { [NEAR]: { lat: 47.044, flow: 5 }, [BEYOND]: { lat: 47.046, flow: 5 } };

test('flood alerts', async (t) => {
  const stack = await startOutlook(t, { moreScripts, env: { CONTACT: 'ops@example.org' } });
  const issue = (...alerts) => stack.feeds.setAlerts(stack.world.site(MAIN), alerts);
  const describe = ({ alerts }) => alerts.map(({ event, county }) => [event, county].join(' ').trim());
  const at = async (siteId) => describe(alertsSchema.parse((await stack.alerts(siteId)).body));
  const area = async (lat) => areaOutlookSchema.parse(await stack.get(`/outlook?lat=${lat}&lon=-122`));
  const onGauge = async (siteId) => pick(await stack.gauge(siteId), 'floodAlert', 'alertSeenAt');

  await t.test(
    'come from one request every 2 minutes, matched within 1 km of an outline, else by county',
    async () => {
      assert.deepEqual((await stack.alerts()).body, { alerts: [], checkedAt: toIso(START) });
      issue(
        { event: 'Flood Watch', ends: START + DAY, expires: START + MINUTE },
        { event: 'Wind Advisory' },
        { event: 'Flash Flood Warning', ends: null, expires: START + 3 * MINUTE },
      );
      stack.takeRequests();
      await stack.advance(2 * MINUTE);

      const both = ['Flash Flood Warning', 'Flood Watch Pierce County'];
      assert.deepEqual(await Promise.all([MAIN, NEAR, BEYOND, OWN].map(at)), [both, both, [both[1]], []]);
      assert.deepEqual(await Promise.all([MAIN, BEYOND, OWN].map(onGauge)), [
        ['warning', null],
        ['watch', null],
        [null, null],
      ]);
      const agents = stack.feeds.requests.map(({ service, headers }) => [service, headers['user-agent']]);
      assert.deepEqual(agents, [['nws', 'Creekword/1.0 (ops@example.org)']]);
    },
  );

  await t.test('cover an area when they touch its cell', async () => {
    assert.equal(describe((await area(47.05)).alerts)[0], 'Flash Flood Warning');
    const { alerts, rain, failed } = await area(47.1);
    assert.deepEqual([describe(alerts), rain.last24hMm, failed], [['Flood Watch Pierce County'], 12, []]);
    assert.match((await stack.get('/outlook?lat=91&lon=0')).error.message, /^lat must be/);
  });

  await t.test('end on time, between two checks', async () => {
    await stack.advance(MINUTE);
    assert.deepEqual([await at(MAIN), await onGauge(MAIN)], [['Flood Watch Pierce County'], ['watch', null]]);
  });

  await t.test('keep their event through a reissue, and show its worst message once', async () => {
    const warning = { event: 'Flash Flood Warning', ends: START + 2 * HOUR };
    const seen = [];
    for (const worse of [[], [{ ...warning, parameters: { flashFloodDamageThreat: ['CATASTROPHIC'] } }]]) {
      issue(warning, ...worse);
      await stack.advance(2 * MINUTE);
      seen.push(...(await stack.alerts()).body.alerts);
    }
    assert.deepEqual(
      seen.map(({ level }) => level),
      ['warning', 'emergency'],
    );
    assert.match(seen[0].eventKey, /^KSMP\.FF\.W\.\d{4}$/);
    assert.deepEqual([seen[1].eventKey, seen[1].id === seen[0].id], [seen[0].eventKey, false]);
  });

  await t.test(
    'that cannot be checked are a 502, and stay on the gauge and in its outlook, with their time',
    async () => {
      for (const kind of [...OUTRIGHT_FAULTS, 'empty']) {
        const { body: last } = await stack.alerts();
        stack.feeds.setFault('nws', { kind });
        await stack.advance(5 * MINUTE);
        const { status, body } = await stack.alerts();
        assert.deepEqual([status, body.error.code], [502, 'feedDown'], kind);
        assert.deepEqual(await onGauge(MAIN), ['emergency', last.checkedAt]);
        assert.deepEqual((await stack.outlook()).lastAlerts, last);
        assert.deepEqual(pick(await area(47), 'alerts', 'lastAlerts', 'failed'), [
          null,
          alertsSchema.parse(last),
          ['alerts'],
        ]);
        stack.feeds.setFault('nws', null);
        await stack.advance(MINUTE);
      }
      assert.deepEqual(stack.takeRequests('foreign'), []);
    },
  );

  await t.test('get through beside a bad row, and go when they are withdrawn', async () => {
    stack.feeds.setFault('nws', { kind: 'malformedRow' });
    for (const alerts of [[{ event: 'Flood Warning' }], []]) {
      issue(...alerts);
      await stack.advance(2 * MINUTE);
      assert.deepEqual(await at(MAIN), describe({ alerts }));
    }
  });

  await t.test('that are new show at once, even from a list too short to be believed', async () => {
    await stack.pool.query(
      `UPDATE lookups SET value = '{"alerts": [], "rowCount": 9000}' WHERE kind = 'alerts'`,
    );
    const { checkedAt } = (await stack.alerts()).body;
    issue({ event: 'Flash Flood Warning' });
    await stack.advance(6 * MINUTE);
    assert.deepEqual(await onGauge(MAIN), ['warning', checkedAt]);
  });
});
