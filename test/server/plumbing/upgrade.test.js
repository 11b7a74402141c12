// What a released version stored must open whole in this one. Add a release here, and leave the others as they are.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { runner } from 'node-pg-migrate';
import { z } from 'zod';
import { projectPath } from '../../../dev/paths.js';
import { HOUR } from '../../../rules/time.js';
import { migrate } from '../../../server/db/migrate.js';
import { createReportStore } from '../../../server/db/reports.js';
import { createTestDatabase } from '../../support/database.js';
import { HEIGHT_ONLY, MAIN, OWN, startOutlook } from '../outlook/outlookStack.js';
import { call, createInstall, draftAt } from '../reports/install.js';
import { waitFor } from './waitFor.js';

const ID = '0b0e7c0e-6f3c-4d5e-9a51-7c1f0d2b8a44';

async function databaseAtMigration(count) {
  const database = await createTestDatabase();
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
  const { url, pool, close } = await databaseAtMigration(6);
  t.after(close);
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

// The file holds every table of a 1.1.0 server on the rivers of `startOutlook`, two of its answers, and the schemas
// with which its app reads answers. Install 1 has posted, 2 has flagged that, and 3 has posted and deleted.
test('after 1.1.0', async (t) => {
  const { tables, answers, schemas } = JSON.parse(
    gunzipSync(readFileSync(new URL('released/1.1.0.json.gz', import.meta.url))),
  );
  const database = await databaseAtMigration(7);
  for (const [table, rows] of Object.entries(tables)) {
    await database.pool.query(
      `INSERT INTO ${table} SELECT * FROM json_populate_recordset(null::${table}, $1)`,
      [JSON.stringify(rows.filter((row) => row.answer !== null))],
    );
  }
  const stack = await startOutlook(t, { loaded: false, env: { DATABASE_URL: database.url } });
  t.after(database.close);
  const install = (number) => createInstall(stack.url, `00000000-0000-4000-8000-00000000000${number}`);

  await t.test('the map stands, and reports, flags, limits and river tiles are whole', async () => {
    assert.equal((await stack.gauge(MAIN)).latestCfs, 400);
    const [[reportsPath, { reports }], [tilePath, tile]] = Object.entries(answers);
    assert.equal((await install(2).flag(reports[0].id)).status, 204);
    assert.deepEqual((await stack.get(reportsPath)).reports, reports);
    for (const number of [1, 3]) {
      assert.equal(
        (await install(number).post(draftAt(stack.world.site(MAIN)))).body.error.code,
        'reportLimit',
      );
    }
    stack.feeds.setFault('fabric', { kind: 'html' });
    const { lines, gauges } = await stack.get(tilePath);
    assert.deepEqual([lines[0].path, lines[0].drainageSqMi, gauges], [tile.lines[0].path, null, tile.gauges]);
  });

  await t.test('its app can read every answer, in a flood too', async () => {
    Object.assign(stack.scripts[MAIN], { flow: 'FLOOD', height: 15 });
    stack.feeds.setAlerts(stack.world.site(MAIN), [{ event: 'Flood Warning' }, { event: 'Flood Watch' }]);
    await stack.app.schedule.idle();
    await stack.advance(HOUR);
    for (const [route, schema] of Object.entries(schemas)) {
      for (const siteId of [MAIN, '02000001', OWN, HEIGHT_ONLY]) {
        const ask = () => call(stack.url + route.replace(':siteId', siteId));
        const { body } = await waitFor(() => ask().then((answer) => answer.status !== 202 && answer));
        assert.equal(z.fromJSONSchema(schema).safeParse(body).error?.message, undefined, route);
      }
    }
  });
});
