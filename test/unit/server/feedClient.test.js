import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { listen } from '../../../dev/server/listen.js';
import { createFeedClient, nullIfNotFound } from '../../../server/feeds/client.js';

/** A service that gives these replies in turn, and the last one from then on. */
async function serviceReplying(t, ...replies) {
  const requests = [];
  const { url, close } = await listen((req, res) => {
    requests.push(req);
    (replies[requests.length - 1] ?? replies.at(-1))(res);
  });
  t.after(close);
  const shutdown = new AbortController();
  const client = createFeedClient({ settings: { contact: 'ops@example.org' }, signal: shutdown.signal });
  const get = (options) => client.getJson(`${url}/items?apikey=secret`, { service: 'Feed', ...options });
  return { get, requests, shutdown };
}

const reply = (status, body, headers) => (res) => res.writeHead(status, headers).end(body);
const good = reply(200, '{"flow": 5}');
const cutShort = (res) => res.writeHead(200, { 'Content-Length': 99 }).write('{"fl', () => res.destroy());

test('a 5xx and a broken answer are retried, and each try is counted against the quota', async (t) => {
  const { get, requests } = await serviceReplying(t, reply(503), cutShort, good);
  const allowance = { take: t.mock.fn() };
  assert.deepEqual(await get({ allowance }), { flow: 5 });
  assert.equal(allowance.take.mock.callCount(), 3);
  assert.equal(requests[0].headers['user-agent'], 'Creekword/1.0 (ops@example.org)');
});

test('retries end, with a message that holds no address or key', async (t) => {
  const { get, requests } = await serviceReplying(t, reply(500));
  await assert.rejects(get({ retries: 1 }), { kind: 'serverError', message: 'Feed is failing (HTTP 500).' });
  assert.equal(requests.length, 2);
});

const NOT_RETRIED = [
  ['rejected', reply(400, 'Invalid query')],
  ['refused', reply(403)],
  ['notFound', reply(404)],
  ['redirected', reply(302, '', { Location: '/elsewhere' })],
  ['serverError', reply(503, '', { 'Retry-After': '120' })],
  ['malformed', reply(200, '<html>Down for maintenance</html>')],
  ['malformed', reply(200, '{"flow": null}')],
];

test("a gateway's 404 page is a failure, and not word that a gauge has no record", async (t) => {
  const { get } = await serviceReplying(t, reply(404, '<html>Not Found</html>'), reply(404, '{"code": 5}'));
  await assert.rejects(get().catch(nullIfNotFound), { kind: 'notFound' });
  assert.equal(await get().catch(nullIfNotFound), null);
});

test('other failures are named, and neither retried nor followed', async (t) => {
  for (const [kind, failure] of NOT_RETRIED) {
    const { get, requests } = await serviceReplying(t, failure, good);
    await assert.rejects(get({ schema: z.object({ flow: z.number() }) }), { kind });
    assert.equal(requests.length, 1, kind);
  }
});

test('a 429 pauses the service for as long as it asks, up to an hour', async (t) => {
  const waits = ['90', 'Fri, 01 Jan 2100 00:00:00 GMT', 'soon'];
  const { get } = await serviceReplying(t, ...waits.map((wait) => reply(429, '', { 'Retry-After': wait })));
  const pauses = [];
  const allowance = { take() {}, pause: (ms) => pauses.push(ms) };
  for (const wait of waits) await assert.rejects(get({ allowance }), { kind: 'rateLimited' }, wait);
  assert.deepEqual(pauses, [90_000, 3_600_000, null]);
});

test('the timeout covers a body that never ends', async (t) => {
  const { get } = await serviceReplying(t, (res) => res.write('{'));
  await assert.rejects(get({ timeoutMs: 100 }), { kind: 'timeout' });
});

test('shutdown ends a request in progress, and lets no other begin', async (t) => {
  const { get, requests, shutdown } = await serviceReplying(t, () => shutdown.abort());
  await assert.rejects(get(), { kind: 'aborted' });
  await assert.rejects(get(), { kind: 'aborted' });
  assert.equal(requests.length, 1);
});
