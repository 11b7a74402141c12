import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { listen } from '../../../dev/server/listen.js';
import { HOUR, toIso } from '../../../rules/time.js';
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
  assert.deepEqual(await feed.rain(AREA), { last24hMm: 0.3, next48hMm: 12 });
});

test('a missing hour is never counted as a dry one', async (t) => {
  const feed = await feedAnswering(
    t,
    hourlyAnswer((hour) => (hour === 7 ? null : 1)),
  );
  await assert.rejects(feed.rain(AREA), { kind: 'malformed' });
});
