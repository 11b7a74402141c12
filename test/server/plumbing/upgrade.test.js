// What a released version stored must open whole in this one. Add a release here, and leave the others as they are.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runner } from 'node-pg-migrate';
import { projectPath } from '../../../dev/paths.js';
import { migrate } from '../../../server/db/migrate.js';
import { createReportStore } from '../../../server/db/reports.js';
import { createTestDatabase } from '../../support/database.js';

const ID = '0b0e7c0e-6f3c-4d5e-9a51-7c1f0d2b8a44';

async function databaseAtMigration(t, count) {
  const database = await createTestDatabase();
  t.after(database.close);
  const dir = projectPath('server/db/migrations');
  await runner({
    databaseUrl: database.url,
    dir,
    count,
    migrationsTable: 'migrations',
    direction: 'up',
    log() {},
  });
  return database;
}

test('a report and its flag from 1.0.0 are whole after the upgrade', async (t) => {
  const { url, pool } = await databaseAtMigration(t, 6);
  await pool.query(
    `INSERT INTO reports VALUES ('${ID}', 'author', '01646500', 38.95, -77.15, 'near Potomac River', 'clear', null,
       'rising', false, true, true, '{"tempC": 11.1}', 8120, 4.61, 1, '2027-01-07T19:05Z');
     INSERT INTO report_flags VALUES ('${ID}', 'flagger')`,
  );

  await migrate(url);
  const store = createReportStore(pool);
  await store.addFlag(ID, 'flagger');
  assert.deepEqual(await store.find(ID), {
    ...{ id: ID, authorHash: 'author', createdAt: Date.parse('2027-01-07T19:05Z'), delaySeconds: 0 },
    ...{ siteId: '01646500', areaLat: 38.95, areaLon: -77.15, areaLabel: 'near Potomac River' },
    ...{ clarity: 'clear', surface: null, level: 'rising', debris: false, crowds: true, wadeable: true },
    ...{ weather: { tempC: 11.1 }, cfs: 8120, heightFt: 4.61, flagCount: 1 },
  });
});
