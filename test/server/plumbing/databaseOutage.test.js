import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { Pool } from 'pg';
import { databaseUrl } from '../../../dev/server/databases.js';
import { HOUR, MINUTE } from '../../../rules/time.js';
import { createPool } from '../../../server/db/pool.js';
import { toProblem } from '../../../server/lib/errors.js';
import { startStack } from '../../support/stack.js';
import { call, countStatuses, createInstall, draftAt } from '../reports/install.js';
import { POTOMAC_TILE } from '../rivers/riverStack.js';
import { waitFor } from './waitFor.js';

const stack = await startStack();
const potomac = stack.world.site('01646500');
const GAUGE = `/gauges/${potomac.siteId}`;
const name = new URL(stack.env.DATABASE_URL).pathname.slice(1);
const admin = new Pool({ connectionString: databaseUrl('postgres') });
stack.feeds.setAlerts(potomac, []);
await stack.app.schedule.runNow('floodAlerts');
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
  assert.deepEqual((await call(`${stack.url}${GAUGE}/alerts`)).body.alerts, []);
  await admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await waitFor(async () => (await dropConnections()).rowCount === 0);
  stack.clock.advance(20 * MINUTE);

  const me = createInstall(stack.url);
  const failures = [await call(`${stack.url}/health`), await me.post(draftAt(potomac))];
  for (const { status, headers, body } of failures) {
    assert.deepEqual([status, body.error.code, headers.get('Retry-After')], [503, 'databaseDown', '5']);
  }
  assert.deepEqual((await call(`${stack.url}/gauges/latest`)).body, before.body);
  assert.equal(
    (await call(`${stack.url}${GAUGE}/alerts`)).status,
    502,
    'an old check cannot say that there are none',
  );

  await admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  await stack.app.schedule.idle();
  assert.equal((await me.post(draftAt(potomac))).status, 201);
  const { body: health } = await call(`${stack.url}/health`);
  assert.equal(health.status, 'ok');
  assert.ok(health.fetchedAt > before.body.fetchedAt);
});

test('a database that refuses writes still gives all that is stored, across a restart, and /health says so', async () => {
  const paths = [
    '/gauges/latest',
    '/playback?state=MD',
    `/flowlines/${POTOMAC_TILE}`,
    `/reports?siteId=${potomac.siteId}`,
  ].concat(
    ['', '/series', '/series?days=7&end=2020-05-31', '/outlook', '/alerts'].map((part) => GAUGE + part),
  );
  const statuses = async () => countStatuses(await Promise.all(paths.map((path) => call(stack.url + path))));
  const problems = async () => (await call(`${stack.url}/health`)).body.problems.map(({ code }) => code);
  async function restartWith(setting, options) {
    await stack.stop();
    await admin.query(`ALTER DATABASE ${name} SET default_transaction_read_only = ${setting}`);
    await stack.start(options);
  }
  await waitFor(async () => (await statuses())[200] === paths.length);

  await restartWith('on', { loaded: false });
  stack.feeds.requests.length = 0;
  assert.deepEqual(await statuses(), { 200: paths.length });
  assert.deepEqual(await problems(), ['readOnlyDatabase']);
  const { status, body } = await createInstall(stack.url).post(draftAt(potomac));
  assert.deepEqual([status, body.error.message], [503, 'The database refuses writes.']);

  stack.clock.advance(7 * HOUR);
  assert.deepEqual(await statuses(), { 200: paths.length - 1, 502: 1 });
  assert.deepEqual(new Set(await problems()), new Set(['readOnlyDatabase', 'staleFeed']));
  assert.deepEqual(stack.feeds.requests, [], 'nothing is fetched that cannot be stored');

  await restartWith('off');
  assert.deepEqual(await problems(), []);
});

test('a cancelled query and a missing file are faults of the server, not an outage', async (t) => {
  const pool = createPool(stack.env.DATABASE_URL, stack.logger);
  t.after(pool.end);
  const failures = [
    pool.query('SELECT pg_cancel_backend(pg_backend_pid()), pg_sleep(9)'),
    readFile('no-such-file'),
  ];
  const errors = await Promise.all(failures.map((failure) => failure.catch((error) => error)));
  assert.deepEqual(
    errors.map((error) => [error.code, toProblem(error).code]),
    [
      ['57014', 'internal'],
      ['ENOENT', 'internal'],
    ],
  );
});
