import assert from 'node:assert/strict';
import os from 'node:os';
import { test } from 'node:test';
import { localNetworkAddress } from '../../dev/command/phoneApp.js';
import { freePort, listen } from '../../dev/server/listen.js';
import { findChromium } from '../support/chromium.js';
import { spawnDev } from './devCommand.js';
import { startRefusingPostgres } from './refusingPostgres.js';

const MAX_LINES = 8;

async function assertFix(command, ...patterns) {
  const { exitCode, output } = await spawnDev(command).ended;
  for (const pattern of patterns) assert.match(output, pattern);
  assert.equal(exitCode, 1);
  assert.doesNotMatch(output, /^\s+at |secret/m, 'shows no stack and no password');
  assert.ok(output.trim().split('\n').length <= MAX_LINES, output);
}

async function refusedBy(t, kind, login) {
  const server = await startRefusingPostgres(kind);
  t.after(server.close);
  const DATABASE_URL = `postgres://${login}127.0.0.1:${server.port}`;
  return { env: { DATABASE_URL, PGPASSWORD: '', PGPASSFILE: 'none' } };
}

test('--help lists the flags', async () => {
  const { exitCode, output } = await spawnDev({ args: ['--help'] }).ended;
  assert.match(output, /--live .*--replay DIR .*--phone /s);
  assert.equal(exitCode, 0);
});

test('a wrong flag is named, with the usage', async () => {
  await assertFix({ args: ['--lve'] }, /Unknown option '--lve'/, /Usage: npm run dev/);
  await assertFix({ args: ['--replay'] }, /--replay.*missing/, /Usage/);
  await assertFix({ args: ['--live', '--replay', 'dev'] }, /not both/);
  await assertFix({ args: ['--until', '2025-12-11T05:15Z'] }, /needs --replay/);
});

test('a flag that npm kept for itself does not start sample rivers', () =>
  assertFix({ env: { npm_config_live: 'true' } }, /npm run dev -- --live/));

test('a folder that cannot be replayed says why', async () => {
  await assertFix({ args: ['--replay', 'nowhere'] }, /There is no folder .*nowhere/);
  await assertFix({ args: ['--replay', 'dev'] }, /lacks sites\.csv and readings\.csv\.gz/);
});

test('an old Node is told which one is needed', () => {
  const pretend = `Object.defineProperty(process.versions, 'node', { value: '20.18.1' })`;
  return assertFix({ nodeArgs: [`--import=data:text/javascript,${pretend}`] }, /20\.19 or newer.*20\.18\.1/);
});

test('a busy or malformed port says how to choose another', async (t) => {
  const { port, close } = await listen();
  t.after(close);
  await assertFix(
    { env: { PORT: String(port) } },
    new RegExp(`Port ${port} is already in use`),
    /PORT=\d+ npm/,
  );
  await assertFix({ env: { PORT: 'web' } }, /PORT must be a whole number/);
});

test('an address that is not PostgreSQL’s shows the form', () =>
  assertFix({ env: { DATABASE_URL: 'ada:secret@localhost' } }, /DATABASE_URL=postgres:\/\/USER:PASSWORD@/));

test('no server says how to start one', async () => {
  const env = { DATABASE_URL: `postgres://ada:secret@127.0.0.1:${await freePort()}` };
  await assertFix(
    { env },
    /No PostgreSQL server answers at 127\.0\.0\.1:\d+/,
    /service postgresql start/,
    /brew/,
  );
});

test('no role says how to make it, named after the user by default', async (t) => {
  await assertFix(
    await refusedBy(t, 'noRole', 'ada@'),
    /no role named "ada"/,
    /createuser .*--createdb .*ada/,
  );
  await assertFix(await refusedBy(t, 'noRole', ''), new RegExp(`no role named "${os.userInfo().username}"`));
});

test('a missing password shows the line for .env, and a wrong one says so', async (t) => {
  await assertFix(
    await refusedBy(t, 'wantsPassword', 'ada@'),
    /wants a password/,
    /postgres:\/\/ada:PASSWORD@/,
  );
  await assertFix(await refusedBy(t, 'wrongPassword', 'ada:secret@'), /password in DATABASE_URL is wrong/);
});

test('a role without CREATEDB says how to grant it', async (t) =>
  assertFix(
    await refusedBy(t, 'noCreateDb', 'ada@'),
    /may not create databases/,
    /ALTER ROLE "ada" CREATEDB/,
  ));

test('--phone finds the local network’s address, or says that there is none', () => {
  const lo = [{ family: 'IPv4', internal: true, address: '127.0.0.1' }];
  const en0 = [
    { family: 'IPv6', internal: false, address: '2001:db8::7' },
    { family: 'IPv4', internal: false, address: '192.0.2.7' },
  ];
  assert.equal(localNetworkAddress({}, { lo, en0 }), '192.0.2.7');
  assert.equal(localNetworkAddress({ REACT_NATIVE_PACKAGER_HOSTNAME: 'laptop' }, { lo, en0 }), 'laptop');
  assert.throws(() => localNetworkAddress({}, { lo }), /on no network/);
});

test('a missing browser says how to get one', () => {
  assert.equal(findChromium({ CHROMIUM_PATH: process.execPath }), process.execPath);
  assert.throws(() => findChromium({ CHROMIUM_PATH: '/no/browser' }), /CHROMIUM_PATH is \/no\/browser/);
});
