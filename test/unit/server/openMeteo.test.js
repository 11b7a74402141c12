import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { listen } from '../../../dev/server/listen.js';
import { rainTotals } from '../../../rules/outlook/rain.js';
import { HOUR, SECOND, toIso } from '../../../rules/time.js';
import { createFeedClient } from '../../../server/feeds/client.js';
import { createOpenMeteo } from '../../../server/feeds/openMeteo.js';
import { needsShared, sharedPath } from '../../support/shared.js';

const AREA = { lat: 40.7, lon: -74 };
const NOON = Date.parse('2027-01-07T12:00Z');

const recording = (name) => readFileSync(sharedPath('recordings', 'weather', `${name}.json`));

async function feedAnswering(t, body, status = 200) {
  const { url, close } = await listen((_req, res) => res.writeHead(status).end(body));
  t.after(close);
  const settings = { weatherUrl: url };
  const feedClient = createFeedClient({ settings, signal: new AbortController().signal });
  return createOpenMeteo({ settings, feedClient, now: () => NOON + HOUR / 2 });
}

const RECORDED = {
  'anchorage-fog': { tempC: -5.6, condition: 'fog', windKph: 5.1 },
  anchorage: { tempC: 11.2, condition: 'overcast', windKph: 12.9 },
  london: { tempC: 8.5, condition: 'clear', windKph: 8.2 },
  nyc: { tempC: 16.1, condition: 'mostly clear', windKph: 3.4 },
  'nyc-mixed-units': { tempC: 16.1, condition: 'mostly clear', windKph: 3.4 },
  'nyc-winter': { tempC: -5.7, condition: 'clear', windKph: 25.9 },
};

test('recorded answers are read in the units that they name', needsShared, async (t) => {
  for (const [name, weather] of Object.entries(RECORDED)) {
    const feed = await feedAnswering(t, recording(`openmeteo-current-${name}`));
    assert.deepEqual(await feed.current(AREA), { ...weather, precipMm: 0 }, name);
  }
});

test('a recorded error, and an answer without precipitation, are failures', needsShared, async (t) => {
  const refusing = await feedAnswering(t, recording('HANDMADE-openmeteo-400'), 400);
  await assert.rejects(refusing.current(AREA), { kind: 'rejected' });
  const partial = await feedAnswering(t, recording('openmeteo-current-metric'));
  await assert.rejects(partial.current(AREA), { kind: 'malformed', message: /precipitation/ });
});

/** From 30 hours before noon to 59 after, in a zone five hours behind UTC. */
function hourlyAnswer(mmInHourEnding) {
  const hours = Array.from({ length: 90 }, (_, index) => index - 30);
  const time = hours.map((hour) => toIso(NOON + (hour - 5) * HOUR).slice(0, 16));
  const hourly = { time, precipitation: hours.map(mmInHourEnding) };
  return JSON.stringify({ utc_offset_seconds: -18_000, hourly_units: { precipitation: 'mm' }, hourly });
}

test('rain is summed over exactly 24 hours back and 48 ahead', async (t) => {
  const rain = { '-24': 100, '-23': 0.1, 0: 0.2, 1: 4, 48: 8, 49: 100 };
  const feed = await feedAnswering(
    t,
    hourlyAnswer((hour) => rain[hour] ?? 0),
  );
  const hours = await feed.rain(AREA);
  assert.deepEqual(rainTotals(hours, NOON + HOUR / 2), { last24hMm: 0.3, next48hMm: 12, at: NOON });
  // The answer ends 59 hours ahead, and has no temperature or snow.
  assert.deepEqual(hours.hourlyMm.slice(24 + 58, 24 + 60), [0, null]);
  assert.deepEqual([hours.hourlyTempC[0], hours.snowDepthM], [null, null]);
});

test('a missing hour is never counted as a dry one', async (t) => {
  const feed = await feedAnswering(
    t,
    hourlyAnswer((hour) => (hour === 7 ? null : 1)),
  );
  await assert.rejects(feed.rain(AREA), { kind: 'malformed' });
});

test('two requests run at most, and weather for a post goes ahead of rain', async () => {
  const [started, atOnce] = [[], []];
  let running = 0;
  async function getJson(url) {
    started.push(url.includes('current') ? 'weather' : 'rain');
    atOnce.push(++running);
    await nextTurn();
    running--;
  }
  const feed = createOpenMeteo({ settings: {}, feedClient: { getJson }, now: () => NOON });
  await Promise.all([feed.rain(AREA), feed.rain(AREA), feed.rain(AREA), feed.current(AREA)]);
  assert.deepEqual([started, Math.max(...atOnce)], [['rain', 'rain', 'weather', 'rain'], 2]);
});

test('a complaint of concurrency pauses the service for a second, and any other 429 for the usual time', async (t) => {
  const pauses = [];
  for (const reason of ['Too many concurrent requests', 'Hourly API request limit exceeded.']) {
    const feed = await feedAnswering(t, JSON.stringify({ error: true, reason }), 429);
    await assert.rejects(feed.current(AREA, { take() {}, pause: (ms) => pauses.push(ms) }), {
      kind: 'rateLimited',
    });
  }
  assert.deepEqual(pauses, [SECOND, null]);
});
