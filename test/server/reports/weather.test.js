import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { weatherSchema } from '../../../rules/reports/weather.js';
import { HOUR, MINUTE } from '../../../rules/time.js';
import { stoppedTime } from '../../support/clock.js';
import { startStack } from '../../support/stack.js';
import { call, countStatuses } from './install.js';

const START = stoppedTime();
const stack = await startStack({ now: stoppedTime, env: { WEATHER_API_KEY: 'weather-secret' } });
after(stack.close);

const weatherAt = (lat, lon, server = stack) => call(`${server.url}/weather?lat=${lat}&lon=${lon}`);
const lookups = () =>
  stack.feeds.requests
    .filter(({ service }) => service === 'weather')
    .map(({ url }) => new URL(url).searchParams);

test('an area is looked up once in 15 minutes, by its center, for all servers', async () => {
  const answers = await Promise.all(
    Array.from({ length: 20 }, (_, i) => weatherAt(38.9495 + i / 1e4, -77.1276)),
  );
  assert.deepEqual(countStatuses(answers), { 200: 20 });
  assert.deepEqual(answers[0].body, weatherSchema.parse(answers[19].body));
  assert.deepEqual((await weatherAt(38.95, -77.15, await stack.addServer())).body, answers[0].body);
  assert.deepEqual(
    lookups().map((query) => ['latitude', 'longitude', 'apikey'].map((name) => query.get(name))),
    [['38.95', '-77.15', 'weather-secret']],
  );

  stack.clock.advance(15 * MINUTE);
  stack.feeds.setFault('weather', { kind: 'serverError', times: 1 });
  assert.equal((await weatherAt(38.95, -77.15)).status, 502, 'old weather is never passed off as current');
  assert.equal((await weatherAt(38.95, -77.15)).status, 200);
});

test("rain is the sum of the feed's hours, and is looked up once in 6 hours", async () => {
  const sum = (point, from, hours) =>
    Array.from({ length: hours }, (_, i) => stack.world.rainMm(point, from + i * HOUR)).reduce(
      (a, b) => a + b,
    );
  const points = Array.from({ length: 50 }, (_, i) => ({ lat: 32 + (i % 5) * 3, lon: -120 + i }));
  const [wettest] = points.sort((a, b) => sum(b, START, 48) - sum(a, START, 48));

  const before = lookups().length;
  const rainNow = async () =>
    (await call(`${stack.url}/outlook?lat=${wettest.lat}&lon=${wettest.lon}`)).body.rain;
  const rain = await rainNow();
  // The feed rounds each hour to a tenth of a millimeter.
  assert.ok(Math.abs(rain.last24hMm - sum(wettest, START - 24 * HOUR, 24)) <= 24 * 0.05);
  assert.ok(Math.abs(rain.next48hMm - sum(wettest, START, 48)) <= 48 * 0.05);

  stack.clock.advance(5 * HOUR);
  const later = await rainNow();
  assert.ok(Math.abs(later.next48hMm - sum(wettest, START + 5 * HOUR, 48)) <= 48 * 0.05);
  assert.deepEqual([later.fetchedAt, lookups().length], [rain.fetchedAt, before + 1]);
  stack.clock.advance(HOUR);
  await rainNow();
  assert.equal(lookups().length, before + 2);
});

const CAUSES = {
  hang: /took too long/,
  serverError: /is failing/,
  failPage2: /is failing/,
  html: /cannot read/,
  empty: /cannot read/,
  malformedRow: /cannot read/,
  cutShort: /broke off/,
  refusedKey: /rejected/,
  foreignNext: /has moved/,
  endless: /has moved/,
};

Object.entries(CAUSES).forEach(([kind, cause], index) => {
  test(`a feed fault (${kind}) is a 502 after one request, and passes by itself`, async () => {
    const before = lookups().length;
    stack.feeds.setFault('weather', { kind });
    const { status, body } = await weatherAt(40, -90 - index);
    stack.feeds.setFault('weather', null);
    assert.deepEqual([status, body.error.code, lookups().length], [502, 'feedDown', before + 1]);
    assert.match(body.error.message, cause);
    assert.doesNotMatch(JSON.stringify([body, stack.logs]), /weather-secret|latitude/);
    assert.equal((await weatherAt(40, -90 - index)).status, 200);
  });
});

test('after a 429 the feed is left alone for as long as it asked', async () => {
  const before = lookups().length;
  stack.feeds.setFault('weather', { kind: 'rateLimit', times: 1, retryAfterSeconds: 120 });
  assert.equal((await weatherAt(41, -90)).status, 502);
  stack.clock.advance(MINUTE);
  const paused = await weatherAt(42, -90);
  assert.deepEqual(
    [paused.status, paused.headers.get('Retry-After'), lookups().length],
    [502, '60', before + 1],
  );
  stack.clock.advance(MINUTE);
  assert.equal((await weatherAt(42, -90)).status, 200);
});
