// What the first release wrote. Every later release must open these texts, so they are never edited.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBackup } from '../../../rules/logbook/backup.js';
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

test('a version 1 entry opens whole', async () => {
  const entries = { 'user:entry:0b9f6c1e-52d4-4c0a-9d57-3f1a2b7c8e90': `{"version":1,"value":${ENTRY}}` };
  const app = await launch(createAndroidStorage({ entries }));
  assert.deepEqual(app.entries(), [JSON.parse(ENTRY)]);
});

test('a version 1 backup opens whole', () => {
  const { entries, favorites, ranges } = JSON.parse(BACKUP);
  assert.deepEqual(readBackup(BACKUP), { entries, favorites, ranges });
});
