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
  const log = t.mock.method(console, 'error', () => {}).mock;
  phone.fetch = fetch;
  return { phone, log, outcome: await phone.outbox.post(reportFrom()) };
}

/** Resolves, once the phone's next request has left, with a function that lets it arrive. */
const holdNextRequest = (phone) =>
  new Promise((onLeft) => {
    phone.fetch = (...request) => {
      phone.fetch = fetch;
      return new Promise((resolve) => onLeft(() => resolve(fetch(...request))));
    };
  });

const untilNotice = ({ stores }) =>
  new Promise((resolve) => stores.outbox.subscribe(({ value }) => value.notices.length > 0 && resolve()));

const FAILURES = {
  'no signal': noSignal,
  'a lost answer': losesAnswers,
  'a 503': async () => Response.json({ error: { code: 'databaseDown', message: 'Down' } }, { status: 503 }),
  'a captive portal’s page': async () => new Response('<html>Sign in</html>'),
  'a captive portal’s JSON': async () => Response.json({ signIn: true }),
};

for (const [name, failing] of Object.entries(FAILURES)) {
  test(`after ${name} a post waits, outlives a restart and is stored once`, async (t) => {
    const { phone, log, outcome } = await postThrough(t, failing);
    assert.equal(log.callCount(), name.endsWith('JSON') ? 1 : 0, 'only a wrong shape is logged');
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

test('a post whose answer was lost may be public until the server says that it is not', async (t) => {
  const { phone } = await postThrough(t, losesAnswers);
  phone.clock.advance(31 * MINUTE);
  await phone.outbox.flush();
  assert.deepEqual([(await phone.onServer()).length, phone.sharings()], [1, ['unconfirmed']]);
  assert.match(phone.noticeWords(), /Rock Creek may be public\. .*no answer came.* expires by May [45]/);

  await phone.reconnect();
  assert.deepEqual([await phone.onServer(), phone.sharings()], [[], ['notShared']]);
  assert.match(phone.noticeWords(), /Rock Creek isn’t shared\. .*within 30 minutes/);
});

test('a post that never left is not shared, with no need to ask the server', async (t) => {
  const phone = await startPhone(t);
  phone.fetch = noSignal;
  await assert.rejects(phone.connection.request('/reports?bbox=0,0,0,0'));
  await phone.outbox.post(reportFrom());
  phone.clock.advance(31 * MINUTE);
  await phone.outbox.flush();
  assert.deepEqual(phone.sharings(), ['notShared']);
  assert.match(phone.noticeWords(), /isn’t shared/);
});

test('a report is called removed only once the server has said so', async (t) => {
  const { phone, outcome } = await postThrough(t, fetch);
  phone.fetch = noSignal;
  await deleteEntry(phone, outcome.id);
  await untilNotice(phone);
  assert.equal(phone.toast(), null);
  assert.match(phone.noticeWords(), /may still be public\. .*with signal.* expires by May [45]/);

  await phone.reconnect();
  assert.deepEqual([phone.noticeWords(), phone.toast()], ['', 'Your report from Rock Creek is removed.']);
});

test('a report restored from another install is said to stay public, and until when', async (t) => {
  const phone = await startPhone(t);
  const { body } = await createInstall(phone.url).post(draftAt(CREEK));
  const restore = () => phone.logbook.add({ kind: 'report', sharing: 'shared', reportId: body.id });
  await deleteEntry(phone, (await restore()).id);
  await untilNotice(phone);
  assert.match(phone.noticeWords(), /^Your report is still public\. Only the install .* by May [45]/);
  assert.deepEqual([(await phone.onServer()).length, phone.toast()], [1, null]);
});

test('weather that comes late joins its report, whether that was sent or is waiting', async (t) => {
  const weather = { tempC: 11.1, condition: 'light rain', windKph: 14.5, precipMm: 0.4 };
  for (const firstTry of [fetch, noSignal]) {
    const { phone, outcome } = await postThrough(t, firstTry);
    await phone.outbox.addWeather(outcome.id, weather);
    await phone.reconnect();
    assert.deepEqual((await phone.onServer())[0].weather, weather);
  }
});

test('a retry waits for a slow fix, which can show that the user has left', async (t) => {
  const { phone } = await postThrough(t, noSignal);
  await phone.outbox.flush();
  await phone.restart();
  phone.fetch = fetch;
  const watched = new Promise((resolve) => {
    phone.services.location.watch = (_options, onFix) => resolve(onFix) ?? (() => {});
  });
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const flushing = phone.outbox.flush();
  const onFix = await watched;
  t.mock.timers.tick(59 * SECOND);
  t.mock.timers.reset();
  onFix({ ...northBy(9000), accuracyM: 5, at: Date.now() });
  await flushing;
  assert.deepEqual([phone.notices(), await phone.onServer()], [['leftArea'], []]);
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
  const deleted = new Promise((resolve) =>
    phone.stores.outbox.subscribe(({ value }) => value.actions[0].dueAt === null && resolve()),
  );
  arrive();
  await deleted;
  assert.deepEqual([await phone.onServer(), phone.sharings()], [[], []]);
  assert.doesNotMatch(phone.toast() ?? '', /is now shared/);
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

test('a write that meets a fault of ours is logged once, holds up no other, and is sent after a restart', async (t) => {
  const { phone, log, outcome } = await postThrough(t, fetch);
  const { request } = phone.connection;
  const faulty = reportFrom(northBy(20_000));
  phone.position = null;
  phone.connection.request = async (path, options) => {
    if (options.method === 'DELETE' || options.body.areaLat === faulty.content.areaLat)
      throw new TypeError('Ours');
    return request(path, options);
  };
  await deleteEntry(phone, outcome.id);
  assert.equal((await phone.outbox.post(faulty)).kind, 'queued');
  assert.equal((await phone.outbox.post(reportFrom(northBy(40_000)))).kind, 'shared');
  for (let pass = 0; pass < 3; pass++) {
    phone.clock.advance(6 * MINUTE);
    await phone.outbox.flush();
  }
  assert.deepEqual([log.callCount(), phone.sharings().sort()], [2, ['shared', 'waiting']]);

  await phone.restart();
  await phone.outbox.flush();
  assert.deepEqual([phone.sharings(), (await phone.onServer()).length], [['shared', 'shared'], 2]);
});
