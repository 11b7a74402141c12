import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, test } from 'node:test';
import { HOUR, MINUTE } from '../../../rules/time.js';
import { createClock } from '../../../src/api/device/clock.js';
import { createConnection } from '../../../src/api/device/connection.js';
import { createBackend } from '../../../src/api/services/backend.js';
import { createCache } from '../../../src/api/storage/cache.js';
import { createUserData } from '../../../src/api/storage/userData.js';
import { createAndroidStorage } from '../../support/androidStorage.js';

const problem = (status, headers) => (res) =>
  res.writeHead(status, headers).end('{"error":{"code":"some","message":"The cause"}}');

const ANSWERS = {
  '/health': (res) => res.end('{"status":"ok"}'),
  '/portal': (res) =>
    res.writeHead(200, { Date: new Date(0).toUTCString() }).end('<html>Sign in to Wi-Fi</html>'),
  '/portal-refusal': (res) => res.writeHead(403).end('{"login":"required"}'),
  '/cut': (res) => res.end('{"gauges":[{"siteId"'),
  '/hang': () => {},
  '/limit': problem(429, { 'Retry-After': '90' }),
  '/bad': problem(400),
  '/down': problem(502),
  '/proxy': (res) => res.writeHead(502).end('<html>Bad Gateway</html>'),
  '/portal-511': (res) => res.writeHead(511).end('<html>Sign in</html>'),
};

const server = createServer((req, res) => ANSWERS[req.url](res)).listen(0, '127.0.0.1');
await once(server, 'listening');
after(() => server.close().closeAllConnections());

const backend = createBackend({ baseUrl: `http://127.0.0.1:${server.address().port}` });
const clockOn = (storage) => createClock(createUserData(storage, createCache(storage)));
const connect = () => createConnection({ backend }, clockOn(createAndroidStorage()));

test('a portal’s page, a cut-off body and a hang count as offline, until the next answer', async () => {
  for (const path of ['/portal', '/portal-refusal', '/portal-511', '/cut', '/hang']) {
    const connection = connect();
    await assert.rejects(connection.request(path, { timeoutMs: path === '/hang' ? 20 : undefined }), {
      kind: 'unreachable',
    });
    assert.equal(connection.getState().offline, true, path);
    await connection.request('/health');
    assert.equal(connection.getState().offline, false, path);
  }
});

test('the server’s refusals are named, and are not offline', async () => {
  const connection = connect();
  await assert.rejects(connection.request('/limit'), { kind: 'rateLimited', retryAfterMs: 90_000 });
  await assert.rejects(connection.request('/bad'), { kind: 'rejected', status: 400, message: 'The cause' });
  await assert.rejects(connection.request('/down'), { kind: 'server' });
  await assert.rejects(connection.request('/proxy'), { kind: 'server' });
  assert.equal(connection.getState().offline, false);
});

test('a slow outside service is not taken for a lost connection', async () => {
  const connection = connect();
  await assert.rejects(connection.request('/hang', { timeoutMs: 20, slow: true }), { kind: 'unreachable' });
  assert.equal(connection.getState().offline, false);
});

test('a wrong clock is corrected, also after a restart with no signal', async (t) => {
  const trueTime = Date.UTC(2027, 0, 7, 12);
  for (const error of [-HOUR, HOUR]) {
    t.mock.method(Date, 'now', () => trueTime + error);
    const storage = createAndroidStorage();
    const clock = clockOn(storage);
    clock.correct(trueTime);
    assert.equal(clock.now(), trueTime);
    await new Promise(setImmediate);

    t.mock.method(Date, 'now', () => trueTime + error + MINUTE);
    const restarted = clockOn(storage);
    await restarted.load();
    assert.equal(restarted.now(), trueTime + MINUTE);
  }
});

test('a fast clock that is then set right is not corrected into the past, then or later', (t) => {
  const trueTime = Date.UTC(2027, 0, 7, 12);
  t.mock.method(Date, 'now', () => trueTime + HOUR);
  const clock = clockOn(createAndroidStorage());
  clock.correct(trueTime);
  for (const later of [MINUTE, 3 * HOUR]) {
    t.mock.method(Date, 'now', () => trueTime + later);
    assert.equal(clock.now(), trueTime + later);
  }
});

test('an answer that waited while the app was suspended does not set the clock back', async (t) => {
  const sentAt = Date.UTC(2027, 0, 7, 12);
  let phoneTime = sentAt;
  t.mock.method(Date, 'now', () => phoneTime);
  async function request() {
    phoneTime += 3 * HOUR;
    return { serverTime: sentAt };
  }
  const clock = clockOn(createAndroidStorage());
  await createConnection({ backend: { request } }, clock).request('/gauges/latest');
  assert.equal(clock.now(), sentAt + 3 * HOUR);
});

test('an answer during which the phone’s clock was set corrects nothing', (t) => {
  const phoneTime = Date.UTC(2027, 0, 7, 12);
  t.mock.method(Date, 'now', () => phoneTime);
  const clock = clockOn(createAndroidStorage());
  clock.correct(phoneTime + 5 * HOUR, -5 * HOUR);
  assert.equal(clock.now(), phoneTime);
});
