import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { createCache, RANK } from '../../../src/api/storage/cache.js';
import { createUserStores } from '../../../src/api/storage/stores.js';
import { createUserData, SaveError } from '../../../src/api/storage/userData.js';
import { createAndroidStorage } from '../../support/androidStorage.js';

const POTOMAC = {
  siteId: '01646500',
  addedAt: '2027-01-07T12:00:00.000Z',
  name: 'POTOMAC RIVER',
  lat: 38.9495,
  lon: -77.1276,
};

// Every later release must open these, as they stand here.
const VERSION_1 = {
  settings: { flowUnit: 'cms', heightUnit: 'm', onboarded: true, nearbyList: 'favorites' },
  favorites: [POTOMAC],
  ranges: { '01646500': { param: 'flow', low: 1200, high: null } },
  camera: { lat: 38.9, lon: -77.1, zoom: 9 },
  authorKey: '7d444840-9dc0-41d1-b245-5ffdce74fad2',
};

async function open(storage) {
  const cache = createCache(storage);
  const stores = createUserStores(createUserData(storage, cache));
  await Promise.all([cache, ...Object.values(stores)].map((part) => part.load()));
  return { cache, ...stores };
}

test('records of format version 1 open whole', async () => {
  const entries = Object.entries(VERSION_1).map(([name, value]) => [
    `user:${name}`,
    JSON.stringify({ version: 1, value }),
  ]);
  const stores = await open(createAndroidStorage({ entries: Object.fromEntries(entries) }));
  // Nearby no longer has two lists to choose between.
  const { nearbyList, ...settings } = VERSION_1.settings;
  for (const [name, value] of Object.entries({ ...VERSION_1, settings }))
    assert.deepEqual(stores[name].getState(), { value, unreadable: false });
});

test('simultaneous changes all last', async () => {
  const storage = createAndroidStorage();
  const { favorites } = await open(storage);
  const siteIds = ['01000001', '01000002', '01000003'];
  await Promise.all(siteIds.map((siteId) => favorites.update((all) => [...all, { ...POTOMAC, siteId }])));

  const { value } = (await open(storage)).favorites.getState();
  assert.deepEqual(
    value.map(({ siteId }) => siteId),
    siteIds,
  );
});

test('a damaged or newer record is never overwritten, only set aside on request', async () => {
  for (const text of [
    '{"version":1,"value":[{"siteId":',
    '{"version":2,"value":[]}',
    '{"version":1,"value":7}',
    '',
  ]) {
    const storage = createAndroidStorage({ entries: { 'user:favorites': text } });
    const { favorites } = await open(storage);

    assert.equal(favorites.getState().unreadable, true);
    await assert.rejects(
      favorites.update(() => [POTOMAC]),
      SaveError,
    );
    assert.deepEqual(storage.snapshot(), { 'user:favorites': text });

    await favorites.startOver(9);
    await favorites.update(() => [POTOMAC]);
    assert.equal(storage.snapshot()['unreadable:9:favorites'], text);
  }
});

test('a record that failed to read once is read again before it is changed', async () => {
  const storage = createAndroidStorage({
    entries: { 'user:favorites': JSON.stringify({ version: 1, value: [POTOMAC] }) },
  });
  const { getItem } = storage;
  storage.getItem = () => Promise.reject(new Error('database is locked'));
  const { favorites } = await open(storage);
  storage.getItem = getItem;

  assert.equal((await favorites.update((all) => [...all, { ...POTOMAC, siteId: '01000001' }])).length, 2);
});

test('a failed save rejects and changes nothing', async () => {
  const storage = createAndroidStorage();
  const { favorites } = await open(storage);
  storage.failWrites();
  await assert.rejects(
    favorites.update(() => [POTOMAC]),
    SaveError,
  );
  assert.deepEqual(favorites.getState().value, []);
});

test('on a full phone even a protected resource gives way to the user’s data', async () => {
  const { cache, favorites } = await open(createAndroidStorage({ capacityBytes: 1000 }));
  cache.protect([['/chart', RANK.pinned]]);
  await cache.set('/chart', 'x'.repeat(950), 1);
  assert.equal(cache.has('/chart'), true);

  assert.deepEqual(await favorites.update(() => [POTOMAC]), [POTOMAC]);
  assert.equal(cache.has('/chart'), false);
});

test('a write that fails for any reason but room costs the cache nothing', async () => {
  const storage = createAndroidStorage();
  const { cache, favorites } = await open(storage);
  await cache.set('/chart', 'saved', 1);
  storage.failWrites();
  await assert.rejects(
    favorites.update(() => [POTOMAC]),
    { message: 'Couldn’t save. Please try again.' },
  );
  await cache.set('/other', 'text', 2);
  storage.recover();
  assert.deepEqual(await cache.get('/chart'), { text: 'saved', savedAt: 1 });
});

test('an older record opens through each upgrade in turn, and stays as it is until it is saved', async () => {
  const entries = { 'user:spots': '{"version":1,"value":"weir"}' };
  const storage = createAndroidStorage({ entries });
  const userData = createUserData(storage, createCache(storage));
  const format = { version: 3, schema: z.array(z.object({ name: z.string() })) };
  const upgrades = { 1: (name) => ({ name }), 2: (spot) => [spot] };

  assert.deepEqual(await userData.read('spots', { ...format, upgrades }), { value: [{ name: 'weir' }] });
  assert.deepEqual(await userData.read('spots', format), { unreadable: true });
  assert.deepEqual(storage.snapshot(), entries);
});
