import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '../../../rules/time.js';
import { ABOVE_1000, RANGE, startPushes } from './pushStack.js';

test('bad input gets a 400 that names the field, and changes nothing', async (t) => {
  const stack = await startPushes(t, 900);
  const phone = await stack.subscribed({ above: ABOVE_1000 });
  const { bodyFor } = phone;
  const good = bodyFor({ floods: true });
  const many = (count) =>
    Array.from({ length: count }, (_, n) => ({ siteId: String(12e6 + n), floods: true }));
  const cases = [
    [undefined, 'token is required.'],
    [{ ...good, token: 'ExponentPushToken[\u0000]' }, 'token must be an Expo push token.'],
    [{ ...good, timeZone: 'Mars/Olympus' }, 'timeZone must be a zone such as America/Denver.'],
    [{ ...good, units: { flowUnit: 'cms' } }, 'units.heightUnit is required.'],
    [bodyFor({ siteId: 'Klickitat' }), 'gauges.0.siteId must be a site number such as 01646500.'],
    [bodyFor({ range: { ...RANGE, low: 1300 } }), 'gauges.0.range.high must not be below the low.'],
    [
      bodyFor({ range: { param: 'flow', low: null, high: null } }),
      'gauges.0.range needs a low, a high or both.',
    ],
    [bodyFor({ above: { param: 'flow', value: '1,000' } }), 'gauges.0.above.value must be a single number.'],
    [bodyFor({ above: { param: 'depth', value: 3 } }), 'gauges.0.above.param must be one of: flow, height.'],
    [bodyFor({ flood: true }), 'gauges.0 has an unknown field, flood.'],
    [bodyFor({ floods: true }, { range: RANGE }), 'gauges must list each siteId once.'],
    [bodyFor(...many(51)), 'gauges must list at most 50 gauges.'],
  ];
  for (const [body, message] of cases) {
    assert.deepEqual(await phone.call('PUT', body), {
      status: 400,
      body: { error: { code: 'badInput', message } },
    });
  }
  assert.equal((await phone.call('PUT', good, {})).body.error.message, 'X-Push-Key must be a UUID.');
  assert.equal((await phone.call('DELETE', undefined, { 'X-Push-Key': 'mine' })).status, 400);
  assert.equal((await phone.call('PUT', { ...good, more: 'x'.repeat(17_000) })).status, 413);

  const { status, body } = await stack.newPhone().subscribe(...many(49), { floods: true });
  assert.deepEqual([status, body.silent.length], [200, 49]);
  await stack.read(1100);
  assert.equal(phone.pushes().length, 1);
});

test('a record holds no key, and is erased by its owner, a reinstall or a year without a launch', async (t) => {
  const stack = await startPushes(t, 900);
  const phone = await stack.subscribed({ floods: true });
  const { rows } = await stack.pool.query('SELECT * FROM subscriptions');
  assert.ok(!JSON.stringify(rows).includes(phone.key));

  const stranger = stack.newPhone();
  assert.deepEqual([(await stranger.call('DELETE')).status, await stack.count('subscriptions')], [204, 1]);
  await phone.call('DELETE', undefined, { 'X-Push-Key': phone.key.toUpperCase() });
  assert.equal(await stack.count('subscriptions'), 0);

  await phone.subscribe({ floods: true });
  const reinstalled = stack.newPhone();
  await reinstalled.call('PUT', phone.bodyFor({ range: RANGE }));
  assert.equal(await stack.count('subscriptions'), 1);
  await reinstalled.subscribe({ floods: false });
  assert.equal(await stack.count('subscriptions'), 0);

  await Promise.all([phone, phone, stranger].map((each) => each.subscribe({ floods: true })));
  await stack.advance(300 * DAY);
  await phone.subscribe({ floods: true });
  await stack.advance(67 * DAY);
  await stack.advance(HOUR);
  assert.deepEqual((await stack.pool.query('SELECT token FROM subscriptions')).rows, [
    { token: phone.token },
  ]);
});

test('an address can create only so many records, but can always change or erase one', async (t) => {
  const stack = await startPushes(t, 900, { env: { REQUESTS_PER_MINUTE: '20' } });
  const phones = Array.from({ length: 5 }, stack.newPhone);
  const statuses = [];
  for (const phone of [...phones, phones[0]]) statuses.push((await phone.subscribe({ floods: true })).status);
  statuses.push((await phones[0].call('DELETE')).status);
  assert.deepEqual(statuses, [200, 200, 200, 200, 429, 200, 204]);
});

test('without an access token nothing is offered or stored, and what was stored can still be erased', async (t) => {
  const stack = await startPushes(t, 900);
  const phone = await stack.subscribed({ floods: true });
  assert.equal((await stack.get('/health')).notifications, true);

  stack.url = (await stack.addServer({ env: { EXPO_ACCESS_TOKEN: '' } })).url;
  assert.equal((await stack.get('/health')).notifications, false);
  assert.equal((await stack.newPhone().subscribe({ floods: true })).status, 404);
  await phone.call('DELETE');
  assert.equal(await stack.count('subscriptions'), 0);
});
