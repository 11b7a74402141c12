import assert from 'node:assert/strict';
import { test } from 'node:test';
import { currentAlerts, currentOutlook, keepSavedParts } from '../../../rules/outlook/current.js';
import {
  alertCheckWords,
  alertPeriod,
  forecastLine,
  rainLine,
  uncheckedWords,
} from '../../../rules/outlook/words.js';
import { DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { US_UNITS } from '../../../rules/units.js';
import { gaugeWith, METRIC, NOW } from '../chart/support.js';

const STAGES = { action: 5, minor: 7, moderate: null, major: 14 };
const VIEW = { gauge: gaugeWith({ latestCfs: 400 }), units: US_UNITS, now: NOW };

const forecastOf = (flows, heights = []) => ({
  issuedAt: NOW - 5 * HOUR,
  points: flows.map((flow, step) => ({
    t: NOW + (step + 1) * 6 * HOUR,
    flow,
    height: heights[step] ?? null,
  })),
});

const OUTLOOK = {
  checkedAt: NOW,
  forecast: forecastOf([500, 600]),
  floodStages: STAGES,
  floodCategory: 'minor',
  floodCategoryAt: NOW,
  rain: { last24hMm: 0, next48hMm: 25.4, at: NOW },
  upstream: [gaugeWith({ latestCfs: 10, distanceM: 900 })],
  pending: [],
  failed: [],
};

test('a crest is told with its time, its flood stage and when it was issued', () => {
  const outlook = { forecast: forecastOf([900, 3590, 1200], [4, 7.5, 5]), floodStages: STAGES };
  assert.deepEqual(forecastLine(outlook, VIEW), {
    title: 'Crest of 3,590 cfs (7.50 ft)',
    detail: 'Expected Fri, Jan 8, 2:00 AM, in minor flood stage. NOAA forecast, issued 9:00 AM today.',
  });
  assert.equal(forecastLine(outlook, { ...VIEW, units: METRIC }).title, 'Crest of 102 m³/s (2.29 m)');
});

test('a forecast with no crest ahead says where it is heading, and one that the river has passed says so', () => {
  const lineOf = (...levels) => forecastLine({ forecast: forecastOf(...levels), floodStages: null }, VIEW);
  assert.equal(lineOf([500, 2000]).title, 'Rising to 2,000 cfs');
  assert.equal(lineOf([390, 200]).title, 'Falling to 200 cfs');
  assert.equal(lineOf([900, 200]).title, 'Crest of 900 cfs');
  assert.equal(lineOf([405, 405]).title, 'Forecast to stay near 405 cfs');
  assert.equal(lineOf([null, null], [3, 2]).title, 'Falling to 2.00 ft');
  assert.equal(lineOf([100, 200]).title, 'High of 200 cfs');
  assert.match(lineOf([100, 300, 200]).detail, /The latest reading is already higher/);
});

test('a forecast takes no direction from a stale or doubted reading', () => {
  const outlook = { forecast: forecastOf([2600, 2000]), floodStages: null };
  for (const doubt of [{ status: 'unconfirmed' }, { latestAt: NOW - DAY }]) {
    const gauge = gaugeWith({ latestCfs: 938, ...doubt });
    assert.equal(forecastLine(outlook, { ...VIEW, gauge }).title, 'Falling to 2,000 cfs');
  }
});

test('saved rain says which hours it is about', () => {
  assert.deepEqual(rainLine(OUTLOOK, VIEW), {
    title: '1.00 in of rain forecast',
    detail: 'Over the next 48 h, at the gauge. None fell in the last 24 h.',
  });
  assert.match(rainLine(OUTLOOK, { ...VIEW, now: NOW + DAY }).detail, /the 48 h from Jan 7, 2:00 PM/);
});

test('each part of a saved outlook lapses in its own time', () => {
  const partsAt = (now) => {
    const outlook = currentOutlook(OUTLOOK, { failed: false, findGauge: () => null, now });
    return ['floodCategory', 'forecast', 'rain', 'floodStages'].filter((part) => outlook[part]);
  };
  assert.deepEqual(partsAt(NOW + 3 * HOUR), ['forecast', 'rain', 'floodStages']);
  assert.deepEqual(partsAt(NOW + DAY), ['rain', 'floodStages']);
  assert.deepEqual(partsAt(NOW + 3 * DAY), ['floodStages']);
});

test('an upstream gauge shows its newest reading', () => {
  const flowWith = (latestAt) => {
    const findGauge = () => gaugeWith({ latestCfs: 99, latestAt });
    return currentOutlook(OUTLOOK, { failed: false, findGauge, now: NOW }).upstream[0].latestCfs;
  };
  assert.deepEqual([flowWith(NOW + HOUR), flowWith(NOW - HOUR)], [99, 10]);
});

test('a part that failed keeps its saved copy, one that is gone does not, and one with neither is named', () => {
  const answer = { ...OUTLOOK, forecast: null, rain: null, upstream: null, failed: ['forecast', 'rain'] };
  const kept = keepSavedParts(answer, { ...OUTLOOK, rain: null });
  assert.deepEqual([kept.forecast, kept.upstream], [OUTLOOK.forecast, null]);
  assert.equal(
    uncheckedWords(currentOutlook(kept, { failed: false, now: NOW })),
    'Unavailable right now: rain.',
  );
});

test('a failed or old check is never “no alerts”', () => {
  const wordsOf = (answer, check) => {
    const { now = NOW } = check;
    return alertCheckWords(currentAlerts(answer, { now, ...check }), now, 'America/New_York');
  };
  const none = { alerts: [], checkedAt: NOW };
  assert.equal(wordsOf(none, { now: NOW + 15 * MINUTE }), 'No flood alerts at the gauge as of 2:00 PM.');
  assert.equal(wordsOf(none, { now: NOW + 16 * MINUTE }), 'Flood alerts were last checked at 2:00 PM.');
  assert.equal(wordsOf(none, { failed: true }), 'Flood alerts were last checked at 2:00 PM.');
  assert.equal(wordsOf(null, { failed: true }), 'Flood alerts couldn’t be checked.');
  assert.equal(wordsOf(null, { checking: true }), 'Checking for flood alerts.');
});

test('a saved alert shows until it ends', () => {
  const alert = { onset: NOW + HOUR, ends: NOW + DAY, expires: NOW + 2 * HOUR };
  const alertsAt = (now) => currentAlerts({ alerts: [alert], checkedAt: NOW }, { failed: true, now }).alerts;
  assert.deepEqual([alertsAt(NOW + DAY - 1), alertsAt(NOW + DAY)], [[alert], []]);
  const { timeZone } = VIEW.gauge;
  assert.equal(alertPeriod(alert, NOW, timeZone), 'From 3:00 PM today until Fri, Jan 8, 2:00 PM');
  assert.equal(
    alertPeriod({ ...alert, onset: null, ends: null }, NOW, timeZone),
    'Until at least 4:00 PM today',
  );
});
