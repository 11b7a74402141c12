import assert from 'node:assert/strict';
import { test } from 'node:test';
import { METERS_PER_DEGREE } from '../../../rules/geo.js';
import { EMPTY_OUTBOX } from '../../../rules/reports/outbox.js';
import { DAY, HOUR, MINUTE, SECOND } from '../../../rules/time.js';
import { deleteEntry } from '../../../src/api/logbook.js';
import { createInstall, draftAt } from '../../server/reports/install.js';
import { CREEK, losesAnswers, noSignal, reportFrom, startPhone } from './phone.js';

const northBy = (meters) => ({ ...CREEK, lat: CREEK.lat + meters / METERS_PER_DEGREE });

async function postThrough(t, fetch) {
  const phone = await startPhone(t);
  phone.fetch = fetch;
  return { phone, outcome: await phone.outbox.post(reportFrom()) };
}

/** Resolves, once the phone's next request has left, with a function that lets it arrive. */
const holdNextRequest = (phone) =>
  new Promise((onLeft) => {
    phone.fetch = (...request) => {
      phone.fetch = fetch;
      return new Promise((resolve) => onLeft(() => resolve(fetch(...request))));
    };
  });

const FAILURES = {
  'no signal': noSignal,
  'a lost answer': losesAnswers,
  'a 503': async () => Response.json({ error: { code: 'databaseDown', message: 'Down' } }, { status: 503 }),
  'a captive portal’s page': async () => new Response('<html>Sign in</html>'),
  'a captive portal’s JSON': async () => Response.json({ signIn: true }),
};

for (const [name, failing] of Object.entries(FAILURES)) {
  test(`after ${name} a post waits, outlives a restart and is stored once`, async (t) => {
    const { phone, outcome } = await postThrough(t, failing);
    assert.deepEqual([outcome.kind, outcome.deadline], ['queued', phone.clock.now() + 30 * MINUTE]);
    assert.deepEqual(phone.sharings(), ['waiting']);

    phone.clock.advance(30 * MINUTE);
    await phone.restart();
    await Promise.all([phone.reconnect(), phone.outbox.flush(), phone.outbox.flush()]);
    assert.equal((await phone.onServer()).length, 1);
    assert.deepEqual([phone.sharings(), phone.notices()], [['shared'], []]);
    assert.equal(phone.toasts.getState().toast.message, 'Your report from Rock Creek is now shared.');
    assert.ok(!JSON.stringify(phone.storage.snapshot()).includes(CREEK.lat), 'the spot is forgotten');
  });

  test(`after ${name} and 30 minutes, "not shared" is true on the server too`, async (t) => {
    const { phone } = await postThrough(t, failing);
    phone.clock.advance(30 * MINUTE + 1);
    await phone.reconnect();
    await phone.restart();
    assert.deepEqual([phone.sharings(), phone.notices()], [['notShared'], ['expired']]);
    assert.deepEqual(await phone.onServer(), []);
  });

  test(`a deletion is retried after ${name}`, async (t) => {
    const { phone, outcome } = await postThrough(t, fetch);
    phone.fetch = failing;
    await deleteEntry(phone, outcome.id);
    await phone.outbox.flush();
    phone.clock.advance(2 * DAY);
    await phone.restart();
    await phone.reconnect();
    assert.deepEqual([await phone.onServer(), phone.sharings()], [[], []]);
  });
}

test('only a fix that is surely over 5 km away counts as having left', async (t) => {
  const cases = [
    [northBy(4990), []],
    [northBy(5010), ['leftArea']],
    [{ ...northBy(7000), accuracyM: 3000 }, []],
    [null, []],
  ];
  for (const [position, notices] of cases) {
    const { phone } = await postThrough(t, noSignal);
    phone.position = position;
    await phone.reconnect();
    assert.deepEqual(phone.notices(), notices);
    assert.equal((await phone.onServer()).length, 1 - notices.length);
  }
});

test('setting the clock back does not keep a post alive', async (t) => {
  const { phone } = await postThrough(t, noSignal);
  phone.clock.advance(-HOUR);
  await phone.reconnect();
  assert.deepEqual([phone.notices(), await phone.onServer()], [['expired'], []]);
});

test('a refusal is never retried, and leaves a notice only if nobody was looking', async (t) => {
  const { phone } = await postThrough(t, noSignal);
  phone.server.switches.rateLimited = true;
  await phone.reconnect();
  const limited = await phone.outbox.post(reportFrom());
  assert.equal(limited.reason, 'rateLimited');
  assert.ok(limited.retryAt > phone.clock.now());

  phone.server.switches.rateLimited = false;
  const abroad = await phone.outbox.post(reportFrom({ lat: 48.85, lon: 2.35 }));
  assert.deepEqual([abroad.reason, abroad.message], ['rejected', 'The area is outside the United States.']);
  await phone.outbox.flush();
  assert.deepEqual([phone.notices(), await phone.onServer()], [['rateLimited'], []]);
  assert.deepEqual(phone.sharings(), ['notShared', 'notShared', 'notShared']);
});

test('the phone keeps the limits itself, and deleting gives nothing back', async (t) => {
  const phone = await startPhone(t);
  const start = phone.clock.now();
  const [first, twin] = await Promise.all([phone.outbox.post(reportFrom()), phone.outbox.post(reportFrom())]);
  await phone.outbox.flush();
  assert.deepEqual([first.kind, twin.kind, phone.sharings()], ['shared', 'refused', ['shared']]);
  await deleteEntry(phone, first.id);
  await phone.outbox.flush();

  await phone.restart();
  phone.fetch = noSignal;
  assert.equal((await phone.outbox.post(reportFrom())).retryAt, start + 30 * MINUTE);
  const outcomes = [];
  for (let step = 1; step <= 10; step++)
    outcomes.push(await phone.outbox.post(reportFrom(northBy(step * 6000))));
  assert.deepEqual(
    outcomes.map(({ kind }) => kind),
    [...Array(9).fill('queued'), 'refused'],
  );
  assert.equal(outcomes[9].retryAt, start + DAY);
});

test('withdrawing a waiting post deletes the copy whose answer was lost', async (t) => {
  const { phone, outcome } = await postThrough(t, losesAnswers);
  assert.equal((await phone.onServer()).length, 1);
  await deleteEntry(phone, outcome.id);
  await phone.restart();
  await phone.reconnect();
  assert.deepEqual([await phone.onServer(), phone.sharings(), phone.notices()], [[], [], []]);
});

test('a post that reaches the server after its own deletion is still deleted', async (t) => {
  let straggler;
  const { phone, outcome } = await postThrough(t, (...request) => noSignal((straggler = request)));
  await deleteEntry(phone, outcome.id);
  await phone.reconnect();
  assert.equal((await fetch(...straggler)).status, 201);
  phone.clock.advance(2 * MINUTE);
  await phone.outbox.flush();
  assert.deepEqual(await phone.onServer(), []);
});

test('a slow server frees the user after 4 s, and the post can be withdrawn on its way', async (t) => {
  const phone = await startPhone(t);
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const held = holdNextRequest(phone);
  const posting = phone.outbox.post(reportFrom());
  const arrive = await held;
  t.mock.timers.tick(4 * SECOND);
  const { id, kind } = await posting;
  t.mock.timers.reset();
  assert.equal(kind, 'queued');

  await deleteEntry(phone, id);
  const errandDone = new Promise((resolve) =>
    phone.stores.outbox.subscribe(({ value }) => value.errands[0].dueAt === null && resolve()),
  );
  arrive();
  await errandDone;
  assert.deepEqual([await phone.onServer(), phone.sharings()], [[], []]);
  assert.equal(phone.toasts.getState().toast, null);
});

test('a flag made without signal arrives later, and all is forgotten once the reports expire', async (t) => {
  const { phone } = await postThrough(t, fetch);
  const { body: other } = await createInstall(phone.url).post(draftAt(CREEK));
  phone.fetch = noSignal;
  await phone.outbox.flag(other.id);
  await phone.restart();
  await phone.reconnect();
  assert.equal((await phone.onServer()).find(({ id }) => id === other.id).flagCount, 1);

  phone.clock.advance(4 * DAY);
  await phone.outbox.flush();
  assert.deepEqual([phone.stores.outbox.getState().value, phone.sharings()], [EMPTY_OUTBOX, ['shared']]);
});
