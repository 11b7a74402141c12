import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createResponseCache } from '../../../server/lib/responseCache.js';
import { DatabaseError } from '../../../server/lib/errors.js';

function setUp(method = 'get') {
  const state = { now: 0, version: 1, checks: 0, builds: 0, failure: null };
  const responseCache = createResponseCache({ now: () => state.now, maxBytes: 10_000 });
  const recipe = {
    async version() {
      state.checks++;
      if (state.failure) throw state.failure;
      return state.version;
    },
    async build(version) {
      state.builds++;
      await nextTurn();
      return { version, body: 'x' };
    },
  };
  const read = async () => (await responseCache[method]('key', recipe)).version;
  return { state, responseCache, recipe, read };
}

test('simultaneous misses share one build, and an unchanged version needs no other', async () => {
  const { state, read } = setUp();
  await Promise.all(Array.from({ length: 100 }, read));
  state.now = 1999;
  await read();
  assert.deepEqual([state.checks, state.builds], [1, 1]);
  state.now = 2000;
  await read();
  assert.deepEqual([state.checks, state.builds], [2, 1]);
});

test('only one request waits for a rebuild, unless the old answer has long gone unchecked', async () => {
  const { state, read } = setUp();
  await read();
  Object.assign(state, { now: 2000, version: 2 });
  assert.deepEqual(await Promise.all([read(), read()]), [2, 1]);
  Object.assign(state, { now: 60_000, version: 3 });
  assert.deepEqual(await Promise.all([read(), read()]), [3, 3]);
});

test("this server's own change shows at once, even during an older build", async () => {
  const { state, responseCache, read } = setUp();
  const older = read();
  state.version = 2;
  await responseCache.renewAll();
  assert.deepEqual(await Promise.all([older, read()]), [1, 2]);
  assert.equal(await read(), 2);
});

test('no read waits for a value that is being renewed, and every later one sees it', async () => {
  const { state, responseCache, read } = setUp('value');
  await read();
  state.version = 2;
  const renewed = responseCache.renewAll();
  assert.equal(await read(), 1);
  await renewed;
  assert.deepEqual([await read(), state.builds], [2, 2]);
});

test('a change during a renewal holds up no read either, and is not missed', async () => {
  const { state, responseCache, read } = setUp('value');
  await read();
  state.version = 2;
  const first = responseCache.renewAll();
  await nextTurn();
  state.version = 3;
  const second = responseCache.renewAll();
  await first;
  assert.equal(await read(), 2);
  await second;
  assert.equal(await read(), 3);
});

test('a value that is seldom read, or not yet built, shows a change at its next read', async () => {
  const { state, responseCache, recipe, read } = setUp('value');
  const first = read();
  state.version = 2;
  await responseCache.renewAll();
  assert.deepEqual([await first, await read()], [1, 2]);

  recipe.recheckMs = 120_000;
  Object.assign(state, { now: 60_000, version: 3 });
  assert.equal(await read(), 3);
  Object.assign(state, { now: 120_000, version: 4 });
  await responseCache.renewAll();
  assert.deepEqual([state.builds, await read()], [3, 4]);
});

test('only an answer that states its age outlasts a database outage, and it hides no other failure', async () => {
  const { state, recipe, read } = setUp();
  await read();
  Object.assign(state, { now: 60_000, failure: new DatabaseError('down') });
  await assert.rejects(read, DatabaseError);
  recipe.outlastsOutage = true;
  assert.equal(await read(), 1);
  Object.assign(state, { now: 120_000, failure: new TypeError('a bug') });
  await assert.rejects(read, TypeError);
});

test('the least used answers give way when memory is full', async () => {
  const { state, responseCache, read } = setUp();
  await read();
  for (let i = 0; i < 10; i++) await responseCache.get(`other ${i}`, { build: () => ({ body: 'x' }) });
  await read();
  assert.equal(state.builds, 2);
});
