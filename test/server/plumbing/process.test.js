// The real `npm start` process, with every feed address set to a stand-in.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { PG_MIGRATE_LOCK_ID } from 'node-pg-migrate';
import { projectPath } from '../../../dev/paths.js';
import { startFeeds } from '../../../dev/server/feeds/index.js';
import { freePort } from '../../../dev/server/listen.js';
import { standInSettings } from '../../../dev/server/standInSettings.js';
import { createSampleWorld } from '../../../dev/server/world/sample.js';
import { createTestDatabase } from '../../support/database.js';
import { call, createInstall, draftAt } from '../reports/install.js';
import { waitFor } from './waitFor.js';

const world = createSampleWorld({ gaugeCount: 20 });
const feeds = await startFeeds({ world });
const database = await createTestDatabase();
const folder = mkdtempSync(join(tmpdir(), 'creekword-'));
writeFileSync(join(folder, '.env'), `\uFEFFDATABASE_URL="${database.url}"\r\nPORT=0\r\n`);
const children = [];

after(async () => {
  for (const child of children) child.kill('SIGKILL');
  await Promise.all([feeds.close(), database.close()]);
  rmSync(folder, { recursive: true });
});

function run(settings, nodeFlags = []) {
  const leftToEnvFile = { DATABASE_URL: undefined, PORT: undefined };
  const env = { ...process.env, ...leftToEnvFile, ...standInSettings(feeds), ...settings };
  const child = spawn(process.execPath, [...nodeFlags, projectPath('server', 'main.js')], {
    cwd: folder,
    env,
  });
  children.push(child);
  const output = { stdout: '', stderr: '' };
  for (const stream of Object.keys(output)) child[stream].on('data', (text) => (output[stream] += text));
  const logged = (message) =>
    output.stdout
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line))
      .filter(({ msg }) => msg === message);
  return { child, logged, ended: once(child, 'close').then(([code]) => ({ code, stderr: output.stderr })) };
}

async function serve() {
  const server = run();
  const { port } = await waitFor(() => server.logged('Creekword is serving')[0]);
  return { ...server, port, url: `http://127.0.0.1:${port}` };
}

async function assertRefusesToStart(server, message) {
  const { code, stderr } = await server.ended;
  assert.equal(code, 1);
  assert.match(stderr, message);
  assert.doesNotMatch(stderr, /^\s+at /m, 'no stack trace');
}

/** Runs `start()` into a lock, which is let go after `count` queries `like` this wait and `meanwhile()` ends. */
async function heldAtLock({ lock, like, count }, start, meanwhile) {
  const holder = await database.pool.connect();
  try {
    await holder.query(lock);
    const outcome = start().catch((error) => error);
    const waiting = `SELECT FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE $1`;
    await waitFor(async () => (await database.pool.query(waiting, [like])).rowCount === count);
    await meanwhile?.();
    return outcome;
  } finally {
    holder.release(true);
  }
}

const MIGRATING = { lock: `SELECT pg_advisory_lock(${PG_MIGRATE_LOCK_ID})`, like: '%advisory%', count: 2 };
const MID_POST = { lock: 'BEGIN; LOCK TABLE reports IN SHARE MODE', like: 'INSERT INTO reports%', count: 1 };

test('an old Node, bad settings and a missing database each end the start with their fix', async () => {
  const oldNode = 'data:text/javascript,Object.defineProperty(process.versions,"node",{value:"20.9.0"})';
  const noDatabase = { DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/creekword` };
  await assertRefusesToStart(
    run({}, ['--import', oldNode]),
    /needs Node 20.19 or newer. This is Node 20.9.0/,
  );
  await assertRefusesToStart(
    run({ PORT: 'http', USGS_API_KEY: '' }),
    /PORT must be.*USGS_API_KEY is required/s,
  );
  await assertRefusesToStart(run(noDatabase), /ECONNREFUSED.*Check that PostgreSQL is running/s);
});

test('two servers on an empty database', async (t) => {
  const [first, second] = await heldAtLock(MIGRATING, () => Promise.all([serve(), serve()]));

  await t.test('run each job once between them, and both serve the result', async () => {
    // Jobs that follow another, or that go on until nothing is left, rightly run again.
    const jobs = ['floodAlerts', 'noaaCatalog', 'noaaLatest', 'purgeReports', 'usgsCatalog', 'usgsLatest'];
    const done = () => [first, second].flatMap((server) => server.logged('Job done')).map(({ job }) => job);
    await waitFor(() => jobs.every((name) => done().includes(name)));
    assert.deepEqual(
      done()
        .filter((name) => jobs.includes(name))
        .sort(),
      jobs,
    );
    for (const { url } of [first, second])
      await waitFor(async () => (await call(`${url}/health`)).body.gauges > 0);
  });

  await t.test('leave a third to say that its port is busy', () =>
    assertRefusesToStart(run({ PORT: first.port }), /Port \d+ is already in use/),
  );

  await t.test('name the cause when a request is too large to read', async () => {
    const { status, body } = await call(`${first.url}/gauges?bbox=${'1'.repeat(20_000)}`);
    assert.deepEqual([status, body.error.code], [431, 'headersTooLarge']);
  });

  await t.test('store a post once when one is killed in the middle of it', async () => {
    const me = createInstall(first.url);
    const draft = draftAt(world.site('01646500'));
    const lost = await heldAtLock(
      MID_POST,
      () => me.post(draft),
      () => first.child.kill('SIGKILL') && first.ended,
    );
    assert.ok(lost instanceof Error);
    const again = createInstall(second.url, me.key);
    assert.equal((await again.post(draft)).status, 201);
    assert.equal((await again.list({ siteId: '01646500' })).length, 1);
  });

  await t.test('finish a post in progress on SIGTERM, then exit cleanly', async () => {
    const post = () => createInstall(second.url).post(draftAt(world.site('01646500')));
    const answer = await heldAtLock(MID_POST, post, () => {
      second.child.kill('SIGTERM');
      return waitFor(() => second.logged('Creekword is stopping').length);
    });
    assert.equal(answer.status, 201);
    assert.deepEqual(await second.ended, { code: 0, stderr: '' });
  });
});

test('SIGTERM does not wait for a feed that hangs', async () => {
  feeds.setFault('usgs', { kind: 'hang' });
  const before = feeds.requests.at(-1);
  const server = await serve();
  await waitFor(() => feeds.requests.at(-1) !== before);
  server.child.kill('SIGTERM');
  await waitFor(() => server.child.exitCode !== null);
  assert.deepEqual(await server.ended, { code: 0, stderr: '' });
});
