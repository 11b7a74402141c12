// The phone's side of a subscription, over a connection that loses things.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { bellOf, troubleOf } from '../../../rules/notifications/status.js';
import { createNotifications } from '../../../src/api/notifications.js';
import { BackendError } from '../../../src/api/services/backend.js';
import { createCache } from '../../../src/api/storage/cache.js';
import { createUserStores } from '../../../src/api/storage/stores.js';
import { createUserData } from '../../../src/api/storage/userData.js';
import { createAndroidStorage } from '../../support/androidStorage.js';
import { KLICKITAT, RANGE } from './watcher.js';

const IN_RANGE = { name: 'KLICKITAT RIVER', inRange: true, above: null, floods: false, on: true };

const fails = (kind) => () => Promise.reject(new BackendError(kind));

async function launch(storage = createAndroidStorage()) {
  const stores = createUserStores(createUserData(storage, createCache(storage)));
  await Promise.all(Object.values(stores).map((store) => store.load()));
  const phone = { storage, stores, requests: [], answer: async () => {} };
  const device = {
    register: async () => 'token',
    unregister: async () => {},
    timeZone: () => 'America/Denver',
  };
  function request(_path, { method, body, headers }) {
    phone.requests.push({ method, key: headers['X-Push-Key'], low: body?.gauges[0].range.low });
    return phone.answer();
  }
  const notifications = createNotifications({
    services: { notifications: device },
    connection: { request },
    clock: Date,
    newId: randomUUID,
    stores,
  });
  return Object.assign(phone, {
    notifications,
    setLow: (low) => stores.ranges.update(() => (low ? { [KLICKITAT]: { ...RANGE, low } } : {})),
    bell: () => bellOf(KLICKITAT, notifications.status()),
  });
}

async function subscribing() {
  const phone = await launch();
  await phone.stores.subscription.update((known) => ({ ...known, isOffered: true }));
  await phone.stores.notifications.update(() => ({ [KLICKITAT]: IN_RANGE }));
  await phone.setLow(800);
  return phone;
}

test('a change made while another is on its way is sent after it, and each launch sends once', async () => {
  const phone = await subscribing();
  phone.answer = () => phone.setLow(900);
  await Promise.all([phone.notifications.send(), phone.notifications.send()]);
  assert.deepEqual([phone.requests.map(({ low }) => low), phone.bell()], [[800, 900], 'on']);

  const relaunched = await launch(phone.storage);
  await relaunched.notifications.plan()[0].run();
  assert.deepEqual([relaunched.requests, relaunched.notifications.plan()], [[phone.requests[1]], []]);
});

test('a subscription whose answer was lost is still erased, and its key is never used again', async () => {
  const phone = await subscribing();
  phone.answer = fails('unreachable');
  await assert.rejects(phone.notifications.send());
  assert.equal(phone.bell(), 'inactive');

  const relaunched = await launch(phone.storage);
  for (const low of [null, 800]) {
    await relaunched.setLow(low);
    await relaunched.notifications.send();
  }
  const [{ key }] = phone.requests;
  assert.deepEqual(
    relaunched.requests.map((each) => [each.method, each.key === key]),
    [
      ['DELETE', true],
      ['PUT', false],
    ],
  );
});

test('a refused change is not called active', async () => {
  const phone = await subscribing();
  await phone.notifications.send();
  await phone.setLow(900);
  phone.answer = fails('rejected');
  await assert.rejects(phone.notifications.send());
  assert.equal(troubleOf(phone.notifications.status()), 'Not active. The server would not take this.');
});

test('choices or ranges that cannot be read erase nothing from the server', async () => {
  for (const name of ['notifications', 'ranges']) {
    const phone = await subscribing();
    await phone.notifications.send();
    await phone.storage.multiSet([[`user:${name}`, '{"vers']]);
    const relaunched = await launch(phone.storage);
    await relaunched.notifications.send();
    assert.deepEqual(relaunched.requests, []);
  }
});
