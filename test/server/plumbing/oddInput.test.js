// Each route is sent a good request with one part spoiled, and must answer with a 4xx that names that part.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { stoppedTime } from '../../support/clock.js';
import { startStack } from '../../support/stack.js';
import { call, createInstall, draftAt } from '../reports/install.js';

const stack = await startStack({ now: stoppedTime });
const goodDraft = () => draftAt(stack.world.site('01646500'));
const KEY = { 'X-Author-Key': randomUUID() };
after(stack.close);

const GOOD = {
  siteId: '01646500',
  bbox: '-78,38,-77,39',
  days: '7',
  end: '2025-06-01',
  state: 'MD',
  z: '11',
  x: '585',
  y: '783',
  lat: '38.95',
  lon: '-77.15',
  id: randomUUID(),
};

const ROUTES = [
  'GET /gauges?bbox={bbox}',
  'GET /gauges/{siteId}',
  'GET /gauges/{siteId}/series?days={days}&end={end}',
  'GET /gauges/{siteId}/outlook',
  'GET /gauges/{siteId}/alerts',
  'GET /playback?state={state}',
  'GET /flowlines/{z}/{x}/{y}',
  'GET /weather?lat={lat}&lon={lon}',
  'GET /reports?siteId={siteId}',
  'GET /reports?bbox={bbox}',
  'POST /reports/{id}/flag',
  'DELETE /reports/{id}',
];

// None of these is right for any part of any route.
const ODD_TEXTS = [
  ...[' ', '\0', '01646500\0', 'NaN', 'Infinity', '1e999', '-99999', '0x0B', 'null', '٧', '🌊', 'ZZ'],
  ...['__proto__', 'constructor', "'; DROP TABLE reports; --", '../health', '9'.repeat(5000)],
  ...[
    ',,,',
    '1,2,3',
    '1,2,3,4,5',
    '0,50,1,40',
    '-181,0,0,1',
    '0,0,1,91',
    '2025-02-30',
    '0000-00-00',
    '9999-12-31',
  ],
];
const oddText = fc.string({ unit: 'binary' }).map((text) => `${text}~`);

function assertRefusal({ status, body }, cause, request = '') {
  const context = `${request.slice(0, 100)} gave ${status} ${JSON.stringify(body).slice(0, 200)}`;
  assert.ok(status >= 400 && status < 500, context);
  assert.match(body.error.code, /^[a-zA-Z]+$/, context);
  assert.match(body.error.message, cause, context);
  assert.ok(body.error.message.length < 300, context);
}

const partsOf = (text = '') => [...text.matchAll(/{(\w+)}/g)].map(([, part]) => part);

for (const route of ROUTES) {
  test(route, async () => {
    const [method, template] = route.split(' ');
    async function assertRefuses(part, encoded, cause = new RegExp(`\\b${part}\\b`)) {
      const path = template.replace(/{(\w+)}/g, (_, name) => (name === part ? encoded : GOOD[name]));
      assertRefusal(await call(stack.url + path, { method, headers: KEY }), cause, path);
    }

    const lastOutsideRequest = stack.feeds.requests.at(-1);
    for (const part of partsOf(template)) {
      const property = fc.asyncProperty(oddText, (text) => assertRefuses(part, encodeURIComponent(text)));
      await fc.assert(property, {
        seed: 7,
        numRuns: ODD_TEXTS.length + 10,
        examples: ODD_TEXTS.map((text) => [text]),
      });
      await assertRefuses(part, '%E0%A4%A', new RegExp(`${part}|escape`));
    }
    for (const part of partsOf(template.split('?')[1]))
      await assertRefuses(part, `${GOOD[part]}&${part}=${GOOD[part]}`);
    assert.equal(stack.feeds.requests.at(-1), lastOutsideRequest, 'bad input costs no outside request');
  });
}

test('routes that take no input ignore any, and unknown routes are a 404', async () => {
  const property = fc.asyncProperty(fc.webQueryParameters(), oddText, async (query, text) => {
    for (const path of ['/health', '/gauges/catalog', '/gauges/latest']) {
      assert.equal((await call(`${stack.url}${path}?${query}`)).status, 200);
    }
    assertRefusal(await call(`${stack.url}/${encodeURIComponent(text)}`), /no GET route/);
  });
  await fc.assert(property, { seed: 7, numRuns: 15 });
  assertRefusal(await call(`${stack.url}/reports`, { method: 'PUT' }), /no PUT route/);
});

test('POST /reports with any JSON in any field is stored as a valid report, or refused by that field', async () => {
  const fields = [...Object.keys(goodDraft()), 'surface', 'level', 'debris', 'crowds', 'wadeable', 'weather'];
  const value = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.constantFrom(...ODD_TEXTS));
  const property = fc.asyncProperty(fc.constantFrom(...fields), value, async (field, odd) => {
    const answer = await createInstall(stack.url).post({ ...goodDraft(), [field]: odd });
    if (answer.status === 201) assert.ok(odd === null || typeof odd === 'boolean');
    else assertRefusal(answer, new RegExp(`${field}|15 miles`));
  });
  await fc.assert(property, { seed: 7, numRuns: 200 });
});

test('POST /reports with a body or key that is no such thing', async () => {
  const post = (body, headers) =>
    call(`${stack.url}/reports`, { method: 'POST', body, headers: { ...KEY, ...headers } });
  const good = JSON.stringify(goodDraft());
  const junk = fc.oneof(
    fc.uint8Array(),
    fc.json(),
    fc.nat(good.length - 1).map((length) => good.slice(0, length)),
  );
  const property = fc.asyncProperty(junk, fc.string(), async (body, key) => {
    assertRefusal(await post(body), /object|areaLat must be/);
    assertRefusal(await post(good, { 'X-Author-Key': key }), /X-Author-Key/);
  });
  await fc.assert(property, { seed: 7, numRuns: 60 });

  const gzip = { 'Content-Encoding': 'gzip' };
  assertRefusal(await post('['.repeat(4000) + ']'.repeat(4000)), /object/);
  assertRefusal(await post(' '.repeat(2_000_000)), /over 8 kB/);
  assertRefusal(await post(gzipSync(' '.repeat(2_000_000)), gzip), /over 8 kB/);
  assertRefusal(await post(good, gzip), /JSON/);
  assertRefusal(await post(good, { 'Content-Type': 'application/json; charset=ebcdic' }), /UTF-8/);
  assert.equal((await post(`\uFEFF${good}\r\n`, { 'Content-Type': 'text/plain' })).status, 201);
});
