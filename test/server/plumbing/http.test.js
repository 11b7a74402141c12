import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { stoppedTime } from '../../support/clock.js';
import { startStack } from '../../support/stack.js';
import { call, countStatuses, draftAt } from '../reports/install.js';

// A twentieth of the usual limits: 6 charts, 6 weather lookups, 6 posts and 1 flag an hour.
const stack = await startStack({ now: stoppedTime, env: { REQUESTS_PER_MINUTE: '30' } });
after(stack.close);

/** Requests to our server, as a trusted proxy would pass them on from this client. */
const forwardedFor =
  (client, server = stack) =>
  (path, options) =>
    call(server.url + path, { ...options, headers: { 'X-Forwarded-For': client, ...options?.headers } });

const write = (body, key = randomUUID()) => ({
  method: 'POST',
  headers: { 'X-Author-Key': key },
  body: JSON.stringify(body),
});
const statusesOf = async (count, send) =>
  countStatuses(await Promise.all(Array.from({ length: count }, (_, i) => send(i))));

test('a stored answer is compressed for those who can take it, and not sent again to those who have it', async () => {
  const latest = (headers) => call(`${stack.url}/gauges/latest`, { headers });
  const compressed = await latest({ 'Accept-Encoding': 'br, gzip' });
  assert.equal(compressed.headers.get('Content-Encoding'), 'gzip');
  assert.equal(compressed.headers.get('X-Content-Type-Options'), 'nosniff');
  for (const encodings of ['identity', 'gzip;q=0']) {
    const plain = await latest({ 'Accept-Encoding': encodings });
    assert.deepEqual([plain.headers.get('Content-Encoding'), plain.text], [null, compressed.text]);
  }
  const again = await latest({ 'If-None-Match': compressed.headers.get('ETag') });
  assert.deepEqual([again.status, again.text], [304, '']);
  assert.equal((await latest({ 'If-None-Match': 'W/"older"' })).status, 200);
});

test('an address over its limit is told when to return, and others are still served', async () => {
  const greedy = forwardedFor('203.0.113.1');
  assert.deepEqual(await statusesOf(10, () => greedy('/reports', write({}))), { 400: 10 });
  // A read counts a tenth.
  assert.deepEqual(await statusesOf(202, () => greedy('/gauges/latest')), { 200: 200, 429: 2 });
  const { headers, body } = await greedy('/gauges/latest');
  assert.equal(body.error.code, 'tooManyRequests');
  assert.match(headers.get('Retry-After'), /^[1-9]\d?$/);
  assert.equal((await forwardedFor('203.0.113.2')('/gauges/latest')).status, 200);
});

test('a client cannot slip the limit by naming other addresses, or by roaming its IPv6 network', async () => {
  const direct = await stack.addServer({ env: { TRUST_PROXY: '0' } });
  const disguises = [
    (i) => forwardedFor(`198.51.100.${i}, 203.0.113.3`),
    (i) => forwardedFor(`2001:db8::${i}`),
    (i) => forwardedFor(`198.51.100.${i}`, direct),
  ];
  for (const clientOf of disguises) {
    assert.deepEqual(await statusesOf(31, (i) => clientOf(i)('/reports', write({}))), { 400: 30, 429: 1 });
  }
});

test('hourly limits count only what was not stored, once half a quota is spent', async () => {
  await stack.spendQuota('Open-Meteo', 70);
  const get = (i, client = '203.0.113.4') => forwardedFor(client)(`/weather?lat=40&lon=-9${i}`);
  assert.deepEqual(await statusesOf(6, get), { 200: 6 });
  assert.deepEqual(await statusesOf(7, get), { 200: 6, 429: 1 });
  assert.equal((await get(6, '203.0.113.6')).status, 200);
  assert.equal((await get(6)).status, 200);
});

test('an address over its limit of charts still gets the hours that are stored', async () => {
  await stack.spendQuota('USGS', 500);
  const partial = [];
  for (const { siteId } of Object.values(stack.world.examples).slice(0, 7)) {
    partial.push((await forwardedFor('203.0.113.5')(`/gauges/${siteId}/series`)).body.partial);
  }
  assert.deepEqual(partial, [...Array(6).fill(false), true]);
});

test('new keys give an address no more posts or flags, and a resent post is never refused', async () => {
  const send = forwardedFor('203.0.113.7');
  const draft = () => draftAt(stack.world.site('01646500'));
  const first = write(draft());
  const { id } = (await send('/reports', first)).body;
  assert.deepEqual(await statusesOf(7, () => send('/reports', write(draft()))), { 201: 5, 429: 2 });
  assert.equal((await send('/reports', first)).status, 200);
  assert.deepEqual(await statusesOf(3, () => send(`/reports/${id}/flag`, write())), { 204: 1, 429: 2 });
});
