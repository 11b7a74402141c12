import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { BACKUP_LIMIT_BYTES, readBackup, writeBackup } from '../../../rules/logbook/backup.js';
import { BACKUP_PARTS } from '../../../rules/logbook/backupParts.js';
import { writeCsv } from '../../../rules/logbook/csv.js';
import {
  fitsLogbook,
  LOGBOOK_LIMIT_BYTES,
  MOST_ENTRIES,
  RECORD_LIMIT_BYTES,
} from '../../../rules/logbook/limits.js';
import { US_UNITS } from '../../../rules/units.js';
import { backUp, restore } from '../../../src/api/backups.js';
import { createAndroidStorage } from '../../support/androidStorage.js';
import { asStored, AWKWARD_NOTE, entryWith, POTOMAC, POTOMAC_FAVORITE } from '../../support/entries.js';
import { anyLogbook, SEEDED } from './arbitraries.js';
import { launch, NOW } from './install.js';

const RANGES = { [POTOMAC.siteId]: { param: 'flow', low: 1200, high: 9000 } };

const backupWith = (content) =>
  writeBackup({ entries: [], favorites: [POTOMAC_FAVORITE], ranges: RANGES, ...content }, NOW);
const backupOf = (entries) => backupWith({ entries });

const manyFavorites = (length, first = 20_000_000) =>
  Array.from({ length }, (_, i) => ({ ...POTOMAC_FAVORITE, siteId: String(first + i) }));

function restoreText(app, text, sizeBytes = Buffer.byteLength(text)) {
  app.services.files.chosen = { sizeBytes, text: async () => text };
  return restore(app);
}

test('a backup gives an empty install the same logbook, favorites and ranges, and no author key', async () => {
  const old = await launch();
  const authorKey = await old.stores.authorKey.update(() => randomUUID());
  await old.stores.favorites.update(() => [POTOMAC_FAVORITE]);
  await old.stores.ranges.update(() => RANGES);
  await old.logbook.add({ ...POTOMAC, note: AWKWARD_NOTE, rating: 4, cfs: 0, heightFt: -0.4 });
  await old.logbook.add({ kind: 'report', sharing: 'shared', reportId: randomUUID() });
  assert.equal(await backUp(old), null);
  const [{ name, text }] = old.services.files.shared;
  assert.match(name, /^creekword-backup-2027-01-0\d\.json$/);
  assert.ok(!text.includes(authorKey));

  const fresh = await launch();
  assert.equal((await restoreText(fresh, text)).message, 'Restored 2 entries, 1 favorite and 1 range.');
  const { 'user:authorKey': _key, ...allButTheKey } = old.storage.snapshot();
  assert.deepEqual(fresh.storage.snapshot(), allButTheKey);
  assert.deepEqual(fresh.entries(), old.entries());
  assert.equal((await restoreText(fresh, text)).title, 'Nothing to restore');
});

test('any logbook comes back from a backup’s bytes as it was', () => {
  const property = fc.property(anyLogbook, (entries) => {
    assert.deepEqual(readBackup(Buffer.from(backupOf(entries)).toString()).entries, entries);
  });
  fc.assert(property, SEEDED);
});

test('a backup that an editor has indented and marked as UTF-8 reads the same', () => {
  const text = backupOf([entryWith({ note: AWKWARD_NOTE })]);
  const resaved = `\uFEFF${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}\r\n`;
  assert.deepEqual(readBackup(resaved), readBackup(text));
});

test('a wrong, damaged, newer or oversized file changes nothing and says why', async () => {
  const entries = [entryWith({ note: 'cañon' }), entryWith({ rating: 4 })];
  const good = backupOf(entries);
  const files = [
    ['wrong', ''],
    ['wrong', 'null'],
    ['wrong', '{"version":1,"entries":[]}'],
    ['wrong', writeCsv(entries, US_UNITS)],
    ['damaged', good.slice(0, -40)],
    ['damaged', good.replace('2026-05-02', '2026-02-30')],
    ['damaged', good.replace('"favorites"', '"favourites"')],
    ['damaged', good.replace('"version":2,', '')],
    ['damaged', Buffer.from(good, 'latin1').toString()],
    ['newer', '{"format":"creekword-backup","version":3}'],
    ['tooLarge', good, 60_000_001],
    ['tooLarge', good.padEnd(60_000_001), null],
    ['damaged', good.replace('"entries":', `"extra":${'['.repeat(1e6)}`)],
    ['damaged', backupWith({ favorites: [{ ...POTOMAC_FAVORITE, name: 'x'.repeat(2e6) }] })],
    ['damaged', backupWith({ entries: [entryWith({ note: 'x'.repeat(2e6) })] })],
    ['tooMany', backupWith({ favorites: manyFavorites(4001) })],
    ['tooMany', backupWith({ favorites: Array(300_000).fill({}) })],
    ['tooMany', backupWith({ entries: Array(50_001).fill(0) })],
    ['tooMany', backupWith({ extra: Array(3e6).fill(0) })],
  ];
  const app = await launch();
  for (const [kind, text, sizeBytes] of files) {
    await assert.rejects(restoreText(app, text, sizeBytes), { kind, message: /Nothing was changed/ });
  }
  await assert.rejects(
    restoreText(app, good.replace('"rating":4', '"rating":40')),
    /its entry 2 can’t be read/,
  );
  assert.equal(app.storage.writeCount(), 0);
});

for (const fault of ['failWrites', 'cutOff']) {
  test(`${fault} at any step of a restore loses nothing, and restoring again finishes it`, async () => {
    const own = entryWith({ note: 'mine' });
    const text = backupOf(Array.from({ length: 300 }, () => entryWith()));
    const phone = () => launch(createAndroidStorage({ entries: asStored([own]) }));
    const unharmed = await phone();
    await restoreText(unharmed, text);

    for (let after = 0; after < unharmed.storage.writeCount(); after++) {
      const app = await phone();
      app.storage[fault]({ after });
      assert.equal((await restoreText(app, text)).title, 'Restore didn’t finish');
      app.storage.recover();

      const restarted = await launch(app.storage);
      assert.deepEqual(restarted.logbook.find(own.id), own);
      assert.equal(restarted.entries().length, app.entries().length);
      await restoreText(restarted, text);
      assert.deepEqual(app.storage.snapshot(), unharmed.storage.snapshot());
    }
  });
}

test('a backup names what it had to leave out, and a restore mends a damaged entry but keeps its remains', async () => {
  const entries = { 'user:entry:a': '{"version":1,"val', 'user:favorites': '[[' };
  const app = await launch(createAndroidStorage({ entries }));
  assert.match((await backUp(app)).message, /everything but 1 entry and your favorites/);

  const outcome = await restoreText(app, backupOf([entryWith({ id: 'a', note: 'whole' })]));
  assert.equal(outcome.title, 'Restore didn’t finish');
  assert.equal(app.logbook.find('a').note, 'whole');
  assert.deepEqual(app.logbook.getState().damagedIds, []);
  assert.equal(app.storage.snapshot()[`unreadable:${NOW}:entry:a`], entries['user:entry:a']);
  assert.equal(app.storage.snapshot()['user:favorites'], '[[');
});

test('a time with an offset is read as the same moment', () => {
  const text = backupOf([entryWith({ at: '2026-05-02T14:00:00.000Z' })]);
  for (const spelling of [
    '2026-05-02T07:00:00-07:00',
    '2026-05-02 19:30:00.000000+0530',
    '2026-05-02T14:00:00Z',
  ]) {
    const rewritten = text
      .replaceAll('2026-05-02T14:00:00.000Z', spelling)
      .replace('12:00:00.000Z', '08:00:00-04:00');
    assert.deepEqual(readBackup(rewritten), readBackup(text));
  }
});

test('the fullest backup that the app can write is restored', () => {
  const partBytes = Object.keys(BACKUP_PARTS).length * RECORD_LIMIT_BYTES;
  assert.ok(LOGBOOK_LIMIT_BYTES + MOST_ENTRIES + partBytes + backupOf([]).length < BACKUP_LIMIT_BYTES);

  const weather = { tempC: 1, condition: 'rain', windKph: 1, precipMm: 1 };
  const entries = Array(MOST_ENTRIES).fill(entryWith({ weather }));
  const favorites = manyFavorites(BACKUP_PARTS.favorites.limit);
  const ranges = Object.fromEntries(favorites.map(({ siteId }) => [siteId, RANGES[POTOMAC.siteId]]));
  assert.ok(fitsLogbook(entries));
  assert.equal(readBackup(backupWith({ entries, favorites, ranges })).entries.length, MOST_ENTRIES);
});

test('the app refuses to hold more than a backup can, whether saved or restored', async () => {
  const app = await launch();
  await app.stores.favorites.update(() => manyFavorites(4000));
  await assert.rejects(
    app.stores.favorites.update((all) => [...all, POTOMAC_FAVORITE]),
    /no room for more favorites/,
  );
  await assert.rejects(restoreText(app, backupOf([entryWith()])), { kind: 'noRoom' });
  assert.deepEqual(app.entries(), []);

  app.logbook.setState({ entries: Array(12_000).fill(entryWith({ note: '🐟'.repeat(1000) })) });
  await assert.rejects(app.logbook.add({ note: 'one more' }), /logbook is full/);
});
