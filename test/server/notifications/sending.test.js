import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../../../rules/time.js';
import { ABOVE_1000, RANGE, startPushes } from './pushStack.js';

async function phonesAbove1000(stack, count) {
  const phones = [];
  while (phones.length < count) phones.push(await stack.subscribed({ above: ABOVE_1000 }));
  return phones;
}

const sends = (stack) => stack.feeds.push.requests.filter(({ name }) => name === 'send');
const lastFailure = (stack) => stack.warnings().findLast(({ job }) => job === 'sendPushes').err.message;
const countsOf = (phones) => phones.map((phone) => phone.pushes().length);

test('pushes go 100 to a request, and only those that failed are sent again', async (t) => {
  const stack = await startPushes(t, 900);
  const phones = await phonesAbove1000(stack, 101);
  const unlucky = phones.at(-1);
  stack.feeds.push.setFault(unlucky.token, { status: 503, times: 1 });
  await stack.read(1100);
  assert.deepEqual(
    sends(stack)
      .map(({ body }) => body.length)
      .sort(),
    [1, 100],
  );
  const missed = phones.filter((phone) => phone.pushes().length === 0);
  assert.ok(missed.includes(unlucky) && missed.length < phones.length);

  await stack.advance(MINUTE);
  const retried = sends(stack)
    .slice(2)
    .flatMap(({ body }) => body.map(({ to }) => to));
  assert.deepEqual(retried.sort(), missed.map(({ token }) => token).sort());
  assert.deepEqual(new Set(countsOf(phones)), new Set([1]));
  assert.equal(unlucky.pushes()[0].ttl, 10_740);
});

test('a dead, foreign or refused token costs only itself, and no log holds a token or key', async (t) => {
  const stack = await startPushes(t, 900);
  const phones = await phonesAbove1000(stack, 7);
  const [good, refused, slowed, hurried, dead, deadLater, foreign] = phones;
  const { setFault } = stack.feeds.push;
  setFault(refused.token, { status: 400 });
  setFault(slowed.token, { receipt: 'MessageRateExceeded', times: 1 });
  setFault(hurried.token, { ticket: 'MessageRateExceeded', times: 1 });
  setFault(dead.token, { ticket: 'DeviceNotRegistered' });
  setFault(deadLater.token, { receipt: 'DeviceNotRegistered' });
  setFault(foreign.token, { project: '@someone/else' });
  await stack.read(1100);
  assert.deepEqual([countsOf(phones), await stack.count('subscriptions')], [[1, 0, 0, 0, 0, 0, 0], 5]);

  await stack.advance(20 * MINUTE);
  await stack.advance(MINUTE);
  const { rows } = await stack.pool.query('SELECT token FROM subscriptions ORDER BY id');
  assert.deepEqual(
    rows,
    [good, refused, slowed, hurried].map(({ token }) => ({ token })),
  );
  assert.deepEqual([countsOf(phones), await stack.count('pushes')], [[1, 0, 1, 1, 0, 0, 0], 3]);

  const logged = JSON.stringify(stack.logs);
  assert.ok(!logged.includes('PushToken') && phones.every(({ key }) => !logged.includes(key)));
});

test('a waiting push is dropped once it is 3 hours old, or is no longer wanted', async (t) => {
  const stack = await startPushes(t, 900);
  const phones = await phonesAbove1000(stack, 3);
  const [late, changed, erased] = phones;
  stack.feeds.push.setFault(late.token, { status: 503 });
  await stack.read(1100);
  await changed.subscribe({ floods: true });
  await erased.call('DELETE');
  assert.equal(await stack.count('pushes'), 1);

  stack.feeds.push.reset();
  await stack.advance(3 * HOUR + MINUTE);
  await stack.advance(HOUR);
  assert.deepEqual([countsOf(phones), await stack.count('pushes')], [[0, 0, 0], 0]);
});

test('a range push that fails until 22:00 waits for the morning, and a level push does not', async (t) => {
  const stack = await startPushes(t, 700, { at: Date.parse('2027-01-20T21:15-08:00') });
  const phone = await stack.subscribed({ range: RANGE, above: ABOVE_1000 });
  stack.feeds.push.setFault(phone.token, { status: 503 });
  await stack.read(900, 1100);
  assert.equal(await stack.count('pushes'), 2);

  stack.feeds.push.reset();
  await stack.read(1100);
  assert.deepEqual(
    phone.pushes().map(({ channelId }) => channelId),
    ['level'],
  );

  stack.publish(1150, Date.parse('2027-01-21T06:45-08:00'));
  stack.publish(1150, Date.parse('2027-01-21T07:00-08:00'));
  await stack.advance(9 * HOUR);
  assert.match(
    phone.bodies().slice(1).join(),
    /^Klickitat River is in your range: 1,150 cfs[^,]* at 7:00 AM$/,
  );
});

test('the operator is told of a wrong access token and of bad credentials, and no subscription is lost', async (t) => {
  const stack = await startPushes(t, 900, { env: { EXPO_ACCESS_TOKEN: 'wrong' } });
  const [phone, android] = await phonesAbove1000(stack, 2);
  stack.feeds.push.setFault(android.token, { ticket: 'InvalidCredentials' });
  await stack.read(1100);
  assert.match(lastFailure(stack), /push service refused our key/);
  assert.match(JSON.stringify((await stack.get('/health')).problems), /sendPushes/);

  await stack.stop();
  await stack.advance(MINUTE);
  await stack.addServer({ env: { EXPO_ACCESS_TOKEN: stack.feeds.env.EXPO_ACCESS_TOKEN } });
  assert.deepEqual([countsOf([phone, android]), await stack.count('subscriptions')], [[1, 0], 2]);
  assert.match(lastFailure(stack), /InvalidCredentials/);
});
