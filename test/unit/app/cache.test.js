import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createCache, RANK } from '../../../src/api/storage/cache.js';
import { createAndroidStorage } from '../../support/androidStorage.js';

async function open(storage, options) {
  const cache = createCache(storage, options);
  await cache.load();
  return cache;
}

test('a resource past Android’s 2 MB limit comes back whole after a restart, in chunks under 500 kB', async () => {
  const storage = createAndroidStorage();
  const text = `x${'🐟'.repeat(300_000)}${'川'.repeat(400_000)}`;
  await (await open(storage)).set('/big', text, 5);

  assert.deepEqual(await (await open(storage)).get('/big'), { text, savedAt: 5 });
  for (const chunk of Object.values(storage.snapshot())) {
    assert.ok(Buffer.byteLength(chunk) < 500_000);
    assert.ok(chunk.isWellFormed());
  }
});

test('a write cut off at any step leaves the old copy or the new one, and no litter', async () => {
  const [older, newer] = ['a', 'b'].map((letter) => letter.repeat(500_000));
  for (const [after, expected] of [older, newer].entries()) {
    const storage = createAndroidStorage();
    const cache = await open(storage);
    await cache.set('/latest', older, 1);
    storage.cutOff({ after });
    await cache.set('/latest', newer, 2);
    storage.recover();

    assert.equal((await (await open(storage)).get('/latest')).text, expected);
    assert.equal(Object.values(storage.snapshot()).join(''), expected);
  }
});

test('the least recently used goes first, and a protected resource last', async () => {
  const cache = await open(createAndroidStorage(), { budget: 30 });
  cache.protect([['/favorite', RANK.pinned]]);
  for (const [i, name] of ['/favorite', '/used', '/unused'].entries()) await cache.set(name, '0123456789', i);
  await cache.get('/used');

  await cache.set('/new', '0123456789', 3);
  assert.deepEqual(['/favorite', '/used', '/unused', '/new'].filter(cache.has), [
    '/favorite',
    '/used',
    '/new',
  ]);

  await cache.set('/too-large', 'x'.repeat(25), 4);
  assert.deepEqual(['/favorite', '/too-large'].filter(cache.has), ['/favorite']);
});

test('a full phone makes the cache evict, well before its own budget', async () => {
  const cache = await open(createAndroidStorage());
  for (let i = 0; i < 20; i++) await cache.set(`/tile/${i}`, 'x'.repeat(500_000), i);
  assert.equal(cache.has('/tile/0'), false);
  assert.equal((await cache.get('/tile/19')).text.length, 500_000);
});

test('a damaged chunk makes a miss, and clearing touches only the cache', async () => {
  const storage = createAndroidStorage({ entries: { 'user:favorites': 'mine', 'cache:junk': '?' } });
  const cache = await open(storage);
  await cache.set('/a', 'whole', 1);
  await cache.set('/b', 'other', 1);
  await storage.setItem(
    (await storage.getAllKeys()).find((key) => key.endsWith('/a')),
    'wh',
  );

  assert.equal(await cache.get('/a'), null);
  await cache.clear();
  assert.deepEqual(storage.snapshot(), { 'user:favorites': 'mine' });
});

test('under any writes and restarts it keeps to its budget and gives only the last text saved', async () => {
  const step = fc.record({
    name: fc.constantFrom('/a', '/b?x=1:2', '/c/d'),
    text: fc.string({ minLength: 1, maxLength: 40, size: 'max' }),
    restart: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 30 }), async (steps) => {
    const storage = createAndroidStorage();
    const last = new Map();
    let cache = await open(storage, { budget: 60 });
    for (const [savedAt, { name, text, restart }] of steps.entries()) {
      await cache.set(name, text, savedAt);
      last.set(name, text);
      if (restart) cache = await open(storage, { budget: 60 });
      assert.ok(cache.has(name) && cache.size() <= 60);
    }
    for (const [name, text] of last) assert.ok([text, undefined].includes((await cache.get(name))?.text));
  });
  await fc.assert(property, { seed: 1 });
});
