import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { Pool } from 'pg';
import { databaseUrl } from '../../../dev/server/databases.js';
import { MINUTE } from '../../../rules/time.js';
import { startStack } from '../../support/stack.js';
import { call, countStatuses, createInstall, draftAt } from '../reports/install.js';
import { waitFor } from './waitFor.js';

const stack = await startStack();
const potomac = stack.world.site('01646500');
const name = new URL(stack.env.DATABASE_URL).pathname.slice(1);
const admin = new Pool({ connectionString: databaseUrl('postgres') });
after(() => Promise.all([admin.end(), stack.close()]));

const dropConnections = () =>
  admin.query(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND application_name = 'creekword'",
    [name],
  );

test('dropped connections under load cost some 503s, and every resent post is stored once', async () => {
  const answers = [];
  const accepted = [];
  let loading = true;

  async function keepPosting() {
    while (loading) {
      const me = createInstall(stack.url);
      const draft = draftAt(potomac);
      let answer;
      do {
        answer = await me.post(draft);
        answers.push(answer, await call(`${stack.url}/gauges/latest`));
      } while (answer.status === 503);
      accepted.push(draft.id);
    }
  }

  const load = Promise.all(Array.from({ length: 8 }, keepPosting));
  const hasCutAPost = () => answers.some(({ status }) => status === 503);
  for (let drops = 1; drops <= (hasCutAPost() ? 5 : 50); drops++) {
    await waitFor(() => accepted.length >= drops * 15);
    await dropConnections();
  }
  loading = false;
  await load;

  assert.deepEqual(Object.keys(countStatuses(answers)), ['200', '201', '503']);
  const { rows } = await stack.pool.query('SELECT id FROM reports');
  assert.deepEqual(rows.map(({ id }) => id).sort(), accepted.sort());
});

test('without the database the map still answers, the rest is a 503, and all of it comes back', async () => {
  const before = await call(`${stack.url}/gauges/latest`);
  await admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await waitFor(async () => (await dropConnections()).rowCount === 0);
  stack.clock.advance(20 * MINUTE);

  const me = createInstall(stack.url);
  const failures = [await call(`${stack.url}/health`), await me.post(draftAt(potomac))];
  for (const { status, headers, body } of failures) {
    assert.deepEqual([status, body.error.code, headers.get('Retry-After')], [503, 'databaseDown', '5']);
  }
  assert.deepEqual((await call(`${stack.url}/gauges/latest`)).body, before.body);

  await admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  await stack.app.schedule.idle();
  assert.equal((await me.post(draftAt(potomac))).status, 201);
  const { body: health } = await call(`${stack.url}/health`);
  assert.equal(health.status, 'ok');
  assert.ok(health.fetchedAt > before.body.fetchedAt);
});
