import assert from 'node:assert/strict';
import { test } from 'node:test';
import { currentAlerts, currentOutlook, keepSavedParts } from '../../../rules/outlook/current.js';
import { alertCheckWords, alertPeriod, rainLine, uncheckedWords } from '../../../rules/outlook/words.js';
import { DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { US_UNITS } from '../../../rules/units.js';
import { gaugeWith, NOW } from '../chart/support.js';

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

test('an alert goes when it ends under a current check, and stays for as long as there is no other', () => {
  const alert = { onset: NOW + HOUR, ends: NOW + DAY, expires: NOW + 2 * HOUR };
  const alertsAt = (now, checkedAt) => currentAlerts({ alerts: [alert], checkedAt }, { now }).alerts;
  assert.deepEqual(alertsAt(NOW + DAY, NOW + DAY - MINUTE), []);
  assert.deepEqual(alertsAt(NOW + 3 * DAY, NOW), [alert]);
  const { timeZone } = VIEW.gauge;
  assert.equal(alertPeriod(alert, NOW, timeZone), 'From 3:00 PM today until Fri, Jan 8, 2:00 PM');
  assert.equal(
    alertPeriod({ ...alert, onset: null, ends: null }, NOW, timeZone),
    'Until at least 4:00 PM today',
  );
});
