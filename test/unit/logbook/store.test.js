import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR, toIso } from '../../../rules/time.js';
import { deleteEntry } from '../../../src/api/logbook.js';
import { SaveError } from '../../../src/api/storage/userData.js';
import { createAndroidStorage } from '../../support/androidStorage.js';
import { asStored, entryWith, POTOMAC } from '../../support/entries.js';
import { launch, NOW } from './install.js';

const hourly = (count, fields) =>
  Array.from({ length: count }, (_, hours) => entryWith({ at: toIso(NOW - (hours + 1) * HOUR), ...fields }));

const phoneWith = (entries, more) => createAndroidStorage({ entries: { ...asStored(entries), ...more } });

const notesOf = (app) => app.entries().map(({ note }) => note);

test('entries are listed by their own time, newest first, also after a restart', async () => {
  const app = await launch();
  await app.logbook.add({ note: 'today' });
  const spring = await app.logbook.add({ note: 'spring', at: '2026-04-11T12:00:00.000Z' });
  await app.logbook.add({ note: 'Saturday', at: '2027-01-02T12:00:00.000Z' });
  assert.deepEqual(notesOf(app), ['today', 'Saturday', 'spring']);

  await app.logbook.update(spring.id, () => ({ at: '2027-01-03T12:00:00.000Z' }));
  assert.deepEqual(notesOf(app), ['today', 'spring', 'Saturday']);
  assert.deepEqual((await launch(app.storage)).entries(), app.entries());
});

test('an entry added twice is kept once, and a deleted one is not brought back by a late update', async () => {
  const app = await launch();
  await Promise.all([app.logbook.add({ id: 'a' }), app.logbook.add({ id: 'a' })]);
  assert.equal(app.entries().length, 1);

  const [, updated] = await Promise.all([
    app.logbook.remove('a'),
    app.logbook.update('a', () => ({ cfs: 5 })),
  ]);
  assert.equal(updated, null);
  assert.deepEqual(app.storage.snapshot(), {});
});

test('a note holds 1,000 characters, emoji counted as one, and no more', async () => {
  const app = await launch();
  await app.logbook.add({ note: '🐟'.repeat(1000) });
  await assert.rejects(app.logbook.add({ note: 'a'.repeat(1001) }));
  assert.deepEqual(notesOf(await launch(app.storage)), ['🐟'.repeat(1000)]);
});

test('within Android’s 6 MB, a full cache gives way to a logbook of 2,000 long entries', async () => {
  const note = 'Long day. '.repeat(100);
  const app = await launch(phoneWith(hourly(2000, { ...POTOMAC, note })));
  for (let tile = 0; tile < 30; tile++) await app.cache.set(`/tile/${tile}`, 'x'.repeat(200_000), NOW);
  await app.cache.set('/rest', 'x'.repeat(6 * 1024 * 1024 - app.storage.usedBytes() - 100), NOW);
  await assert.rejects(app.storage.setItem('probe', note), /SQLITE_FULL/);

  for (let count = 0; count < 200; count++) await app.logbook.add({ ...POTOMAC, note });

  assert.equal((await launch(app.storage)).entries().length, 2200);
  assert.ok(app.cache.size() > 2_000_000, 'the cache gives only what is needed');
});

for (const fault of ['failWrites', 'cutOff']) {
  test(`${fault} at any step keeps every finished change, and shows no other`, async () => {
    const [edited, removed, untouched] = hourly(3, { note: 'before' });
    const steps = [
      (logbook) => logbook.add({ note: 'new' }),
      (logbook) => logbook.update(edited.id, () => ({ note: 'after' })),
      (logbook) => logbook.remove(removed.id),
    ];
    const expected = [
      ['before', 'before', 'before'],
      ['new', 'before', 'before', 'before'],
      ['new', 'after', 'before', 'before'],
    ];
    for (const [after, notes] of expected.entries()) {
      const app = await launch(phoneWith([edited, removed, untouched]));
      app.storage[fault]({ after });
      for (const step of steps.slice(0, after)) await step(app.logbook);
      await assert.rejects(steps[after](app.logbook), SaveError);

      app.storage.recover();
      assert.deepEqual(notesOf(app), notes);
      assert.deepEqual((await launch(app.storage)).entries(), app.entries());
    }
  });
}

test('damaged entries hide no other, are counted, and stay as they are', async () => {
  const sound = hourly(3);
  const damaged = {
    'user:entry:cut': '{"version":1,"value":{"id":"cut","no',
    'user:entry:empty': '',
    'user:entry:odd': JSON.stringify({ version: 1, value: entryWith({ id: 'odd', rating: 9 }) }),
    'user:entry:newer': JSON.stringify({ version: 2, value: entryWith({ id: 'newer' }) }),
    'user:entry:huge': 'x'.repeat(2_200_000),
  };
  const app = await launch(phoneWith(sound, damaged));
  assert.deepEqual(app.entries(), sound);
  assert.deepEqual(app.logbook.getState().damagedIds, ['cut', 'empty', 'odd', 'newer', 'huge']);

  await app.logbook.add({});
  await app.cache.clear();
  for (const [key, text] of Object.entries(damaged)) assert.ok(app.storage.snapshot()[key] === text, key);
});

test('damaged entries are set aside on request, each only once its copy is kept', async () => {
  const sound = hourly(2);
  const app = await launch(
    phoneWith(sound, { 'user:entry:huge': 'x'.repeat(2_200_000), 'user:entry:cut': '{"ver' }),
  );
  await assert.rejects(app.logbook.setDamagedAside(), SaveError);

  const restarted = await launch(app.storage);
  assert.deepEqual(restarted.entries(), sound);
  for (const { logbook } of [app, restarted]) assert.deepEqual(logbook.getState().damagedIds, ['huge']);
  assert.equal(app.storage.snapshot()[`unreadable:${NOW}:entry:cut`], '{"ver');
});

test('storage that cannot be listed is an error and not an empty logbook, until it can', async () => {
  const storage = phoneWith(hourly(2));
  const failing = { ...storage, getAllKeys: () => Promise.reject(new Error('database is locked')) };
  const app = await launch(failing);
  assert.equal(app.logbook.getState().status, 'error');
  await assert.rejects(app.logbook.read(), SaveError);

  failing.getAllKeys = storage.getAllKeys;
  assert.equal((await app.logbook.read()).entries.length, 2);
});

test('a waiting or shared report is withdrawn before its entry goes, or else stays', async () => {
  const entries = ['private', 'notShared', 'waiting', 'shared'].map((sharing) =>
    entryWith({
      id: sharing,
      kind: 'report',
      sharing,
      reportId: randomUUID(),
      at: '2027-01-07T12:00:00.000Z',
    }),
  );
  const { logbook, clock } = await launch(phoneWith(entries));
  const refusing = { withdraw: () => Promise.reject(new SaveError('No room')) };
  await assert.rejects(deleteEntry({ logbook, clock, outbox: refusing }, 'shared'), SaveError);

  const withdrawn = [];
  const entryOf = (report) => logbook.getState().entries.find(({ reportId }) => reportId === report.id);
  const outbox = { withdraw: async (report) => withdrawn.push(entryOf(report).id) };
  for (const { id } of entries) await deleteEntry({ logbook, clock, outbox }, id);
  assert.deepEqual(withdrawn, ['waiting', 'shared']);
  assert.deepEqual(logbook.getState().entries, []);
});
