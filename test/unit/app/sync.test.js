import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { DAY, HOUR, MINUTE, SECOND } from '../../../rules/time.js';
import { resourceQuery } from '../../../src/api/resource.js';
import { RANK } from '../../../src/api/storage/cache.js';
import { createSync, PRIORITY } from '../../../src/api/sync/queue.js';
import { startHeldCore } from './heldCore.js';

const resourceAt = (path, more) => ({ key: [path], path, schema: z.string(), freshMs: HOUR, ...more });
const task = (path, more) => ({ resource: resourceAt(path), priority: PRIORITY.rivers, ...more });

function startSync(t, tasks, cacheOptions) {
  const held = startHeldCore(t, cacheOptions);
  const sync = createSync(held.core, [() => tasks]);
  async function passAfter(ms) {
    await held.askedAfter(ms);
    sync.pass();
    sync.start();
    return (await held.askedAfter(0)).join('');
  }
  return { ...held, sync, passAfter };
}

test('work goes by priority, two at a time, marked as background, and again only once stale', async (t) => {
  const tasks = [task('a'), task('b'), task('c', { priority: PRIORITY.favorites }), task('a')];
  const { passAfter, answer, requests, core } = startSync(t, tasks);
  assert.equal(await passAfter(0), 'ca');
  answer('c', 'chart');
  answer('a', 'tile');
  assert.equal(await passAfter(0), 'cab');
  answer('b', 'tile');
  assert.equal(await passAfter(59 * MINUTE), 'cab');
  assert.equal((await core.cache.get('c')).text, '"chart"');
  assert.ok(requests.every(({ options }) => options.background));
  assert.equal((await passAfter(2 * MINUTE)).length, 5);
});

test('nothing is asked offline, and a screen goes first, but not for ever', async (t) => {
  const { passAfter, core, state } = startSync(t, [task('a')]);
  state.offline = true;
  assert.equal(await passAfter(0), '');
  state.offline = false;
  core.queryClient.prefetchQuery(resourceQuery(core, resourceAt('S')));
  assert.equal(await passAfter(0), 'S');
  assert.equal(await passAfter(3 * SECOND), 'Sa');
});

test('the wait doubles with each failure, honors Retry-After, and ends on reconnecting', async (t) => {
  const { passAfter, fail, answer, core } = startSync(t, [task('a')]);
  await passAfter(0);
  answer('a', {}, 202);
  assert.deepEqual([await passAfter(19 * SECOND), await passAfter(SECOND)], ['a', 'aa']);
  fail('a', 'server');
  assert.deepEqual([await passAfter(39 * SECOND), await passAfter(SECOND)], ['aa', 'aaa']);
  fail('a', 'rateLimited', { retryAfterMs: HOUR });
  assert.deepEqual([await passAfter(59 * MINUTE), await passAfter(MINUTE)], ['aaa', 'aaaa']);
  fail('a', 'unreachable');
  assert.equal(await passAfter(0), 'aaaa');
  core.backoff.onReconnect();
  assert.equal(await passAfter(0), 'aaaaa');
});

test('a fault in our own code is logged, and like a refusal is not tried again', async (t) => {
  const faulty = resourceAt('a', { merge: (body, saved) => saved.length + body });
  const { passAfter, fail, answer, core } = startSync(t, [{ resource: faulty }, task('b')]);
  await passAfter(0);
  const log = t.mock.method(console, 'error', () => {});
  answer('a', 'tile');
  fail('b', 'rejected');
  assert.equal(await passAfter(DAY), 'ba');
  const [error, ...others] = log.mock.calls.map((call) => call.arguments[0]);
  assert.deepEqual([error.name, others], ['TypeError', []]);
  assert.equal(resourceQuery(core, faulty).refetchInterval({ state: { error } }), false);
});

test('an answer of the wrong shape is logged, and asked for again by the backoff', async (t) => {
  const { passAfter, answer, core } = startSync(t, [task('a')]);
  await passAfter(0);
  const log = t.mock.method(console, 'error', () => {});
  answer('a', { signIn: true });
  assert.deepEqual([await passAfter(19 * SECOND), await passAfter(SECOND)], ['a', 'aa']);
  assert.match(log.mock.calls[0].arguments.join(), /Unexpected answer.*expected string/s);
  assert.equal(core.cache.has('a'), false);
});

test('what a plan ranks outlasts the rest of the cache, and need not be renewed', async (t) => {
  const { passAfter, core } = startSync(t, [task('a', { rank: RANK.pinned, refresh: false })], {
    budget: 10,
  });
  await core.cache.set('a', 'kept', 1);
  assert.equal(await passAfter(DAY), '');
  for (const name of 'bcd') await core.cache.set(name, 'other', 1);
  assert.deepEqual([...'abcd'].filter(core.cache.has), ['a', 'd']);
});
