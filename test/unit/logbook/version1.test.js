// What the first release wrote. Every later release must open these texts, so they are never edited.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { readBackup } from '../../../rules/logbook/backup.js';
import { deletionOf } from '../../../rules/reports/outbox.js';
import { restore } from '../../../src/api/backups.js';
import { createAndroidStorage } from '../../support/androidStorage.js';
import { launch } from './install.js';

const ENTRY = String.raw`{"id":"0b9f6c1e-52d4-4c0a-9d57-3f1a2b7c8e90","kind":"report","siteId":"01646500",
"gaugeName":"POTOMAC RIVER NEAR WASH, DC LITTLE FALLS PUMP STA","at":"2027-01-02T14:15:00.000Z","cfs":8120,
"heightFt":4.61,"snapshotFinal":true,"note":"One \"keeper\" 🎣\nCold.","rating":4,
"words":{"clarity":"clear","surface":null,"level":"rising","debris":false,"crowds":false,"wadeable":true},
"weather":{"tempC":-2.5,"condition":"light snow","windKph":14,"precipMm":0.2},
"reportId":"6f1c3a52-8e7b-4d19-b0a4-92c5d7e8f301","sharing":"shared",
"createdAt":"2027-01-02T14:15:00.000Z","updatedAt":"2027-01-04T01:30:12.345Z"}`;

const BACKUP = `{"format":"creekword-backup","version":1,"createdAt":"2027-01-07T17:00:00.000Z",
"entries":[${ENTRY}],
"favorites":[{"siteId":"01646500","addedAt":"2026-05-01T12:00:00.000Z","name":"POTOMAC RIVER","lat":38.9495,"lon":-77.1276}],
"ranges":{"01646500":{"param":"flow","low":1200,"high":null}}}`;

const written = (file) => readFileSync(new URL(`version1/${file}`, import.meta.url), 'utf8');

/** Later releases may add fields, but every old one keeps its value. */
function assertHolds(opened, old) {
  if (typeof old !== 'object' || old === null) return assert.equal(opened, old);
  if (Array.isArray(old)) assert.equal(opened.length, old.length);
  for (const [field, value] of Object.entries(old)) assertHolds(opened[field], value);
}

test('a version 1 entry opens whole', async () => {
  const entries = { 'user:entry:0b9f6c1e-52d4-4c0a-9d57-3f1a2b7c8e90': `{"version":1,"value":${ENTRY}}` };
  const app = await launch(createAndroidStorage({ entries }));
  assertHolds(app.entries(), [JSON.parse(ENTRY)]);
});

test('a version 1 backup opens whole', () => {
  const { entries, favorites, ranges } = JSON.parse(BACKUP);
  assertHolds(readBackup(BACKUP), { entries, favorites, ranges });
});

test('all that 1.1.0 stored on a phone opens whole, and what it owed the server is still owed', async () => {
  const entries = JSON.parse(written('storage.json'));
  const app = await launch(createAndroidStorage({ entries }));
  for (const [key, text] of Object.entries(entries)) {
    const [, name, id] = key.split(':');
    const { value } = JSON.parse(text.replace('"errands"', '"actions"'));
    // Nearby no longer has two lists to choose between.
    if (name === 'settings') delete value.nearbyList;
    assertHolds(id ? app.logbook.find(id) : app.stores[name].getState().value, value);
  }
  const outbox = app.stores.outbox.getState().value;
  assert.equal(deletionOf(outbox, outbox.notices[0].id), 'pending');
  assert.notEqual(outbox.posts[0].sentAt, null);
});

test('a backup that 1.1.0 wrote is restored whole', async () => {
  const text = written('backup.json');
  const app = await launch();
  app.services.files.chosen = { sizeBytes: text.length, text: async () => text };
  assert.equal((await restore(app)).message, 'Restored 4 entries, 2 favorites and 2 ranges.');
  const { entries, favorites, ranges } = JSON.parse(text.replace('"waiting"', '"unconfirmed"'));
  assertHolds(app.entries(), entries);
  assertHolds(app.stores.favorites.getState().value, favorites);
  assertHolds(app.stores.ranges.getState().value, ranges);
});
