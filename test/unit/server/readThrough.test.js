import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { HOUR, MINUTE, SECOND } from '../../../rules/time.js';
import { FeedError, Problem } from '../../../server/lib/errors.js';
import { isFresh } from '../../../server/lib/freshness.js';
import { createReadThrough } from '../../../server/lib/readThrough.js';

const BACKGROUND = { background: true, charge: async () => {} };
const OVER_LIMIT = { charge: () => Promise.reject(new Problem('tooManyRequests', 'Too many.')) };

function setUp(options) {
  const state = { now: 10 * HOUR, spent: 0, failure: null, gate: null, loads: [] };
  const stored = new Map();
  const things = createReadThrough({
    what: 'A thing',
    read: async (key) => stored.get(key) ?? null,
    async load(key) {
      state.loads.push(key);
      await (state.gate ?? nextTurn());
      if (state.failure) throw state.failure;
      stored.set(key, { fetchedAt: state.now });
    },
    keepMs: () => HOUR,
    allowance: { service: 'Things', spent: async () => state.spent },
    waitMs: MINUTE,
    concurrency: 1,
    now: () => state.now,
    logger: { warn() {} },
    signal: new AbortController().signal,
    ...options,
  });
  return { state, things };
}

test('a stamp is fresh until its age, and not at all from the future', () => {
  const ages = [-MINUTE - 1, -MINUTE, 0, HOUR - 1, HOUR];
  assert.deepEqual(
    ages.map((age) => isFresh(10 * HOUR - age, HOUR, 10 * HOUR)),
    [false, true, true, true, false],
  );
  assert.equal(isFresh(null, HOUR, 0), false);
});

test('those who ask together share a load, which is repeated once it is old or from the future', async () => {
  const { state, things } = setUp();
  await Promise.all([things.get('a'), things.get('a'), things.get('a', BACKGROUND)]);
  const counts = [];
  for (const step of [HOUR - 1, 1, -5 * HOUR]) {
    state.now += step;
    await things.require('a');
    counts.push(state.loads.length);
  }
  assert.deepEqual(counts, [1, 2, 3]);
});

test('a background request never waits, and a person goes ahead of it', async () => {
  const { state, things } = setUp();
  let open;
  state.gate = new Promise((resolve) => (open = resolve));
  for (const key of ['a', 'b', 'c']) await assert.rejects(things.require(key, BACKGROUND), { status: 202 });
  const people = [things.require('c'), things.require('d')];
  await nextTurn();
  open();
  await Promise.all(people);
  await nextTurn();
  assert.deepEqual(state.loads, ['a', 'c', 'd', 'b']);
});

test('a person at the end of a long line is told so at once, and their load still comes', async () => {
  const { state, things } = setUp({ longestLine: 2 });
  let open;
  state.gate = new Promise((resolve) => (open = resolve));
  const ahead = [];
  for (const key of ['a', 'b', 'c']) ahead.push(things.get(key), await nextTurn());
  assert.equal((await things.get('d')).state, 'pending');
  // A load that has begun is always worth waiting for.
  ahead.push(things.get('a'));
  await nextTurn();
  open();
  const answers = (await Promise.all(ahead)).filter(Boolean);
  assert.deepEqual(
    answers.map((answer) => answer.state),
    Array(4).fill('fresh'),
  );
  assert.equal((await things.get('d')).state, 'fresh');
  assert.deepEqual(state.loads, ['a', 'b', 'c', 'd']);
});

test('a limit applies only past half the quota, and withholds nothing that is stored', async () => {
  const { state, things } = setUp();
  const first = await things.require('a', OVER_LIMIT);
  Object.assign(state, { spent: 0.51, now: state.now + 2 * HOUR });
  assert.equal(await things.require('a', OVER_LIMIT), first);
  await assert.rejects(things.require('b', OVER_LIMIT), { status: 429 });
  assert.equal((await things.get('b')).state, 'fresh');
});

test('a failure or a slow load gives the old copy, and a failed key rests', async () => {
  const { state, things } = setUp({ staleWaitMs: 0 });
  const first = await things.require('a');
  Object.assign(state, { failure: new FeedError('Things', 'serverError'), now: state.now + HOUR });
  assert.equal((await things.get('a')).state, 'pending');
  await assert.rejects(things.require('b'), { kind: 'serverError' });
  assert.deepEqual(await things.get('a'), { stored: first, state: 'failed', error: state.failure });
  Object.assign(state, { failure: null, now: state.now + 10 * SECOND });
  await things.require('b');
  assert.deepEqual(state.loads, ['a', 'a', 'b', 'b']);
});
