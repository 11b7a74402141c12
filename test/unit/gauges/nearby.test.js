import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { nearbyLists } from '../../../rules/gauges/nearby.js';
import { wrapLon } from '../../../rules/geo.js';
import { DAY, HOUR } from '../../../rules/time.js';
import { CENTER, gaugeAt, NO_FLOW, NOW } from '../map/builders.js';

// By the chord between unit vectors, which shares nothing with the app's formula.
function milesBetween(a, b) {
  const [u, v] = [a, b].map(({ lat, lon }) => {
    const [phi, lambda] = [lat, lon].map((degrees) => (degrees * Math.PI) / 180);
    return [Math.cos(phi) * Math.cos(lambda), Math.cos(phi) * Math.sin(lambda), Math.sin(phi)];
  });
  return 2 * 3958.7613 * Math.asin(Math.hypot(...u.map((part, i) => part - v[i])) / 2);
}

test('Nearby agrees with brute force anywhere, across 180° too', () => {
  const degrees = (min, max) => fc.noBias(fc.integer({ min: min * 1e5, max: max * 1e5 })).map((n) => n / 1e5);
  const place = fc.record({
    lat: degrees(18, 71),
    lon: fc.oneof(degrees(-170, -66), degrees(179, 181).map(wrapLon)),
  });
  const neighbor = fc.record({
    north: degrees(-1, 1),
    east: degrees(-2, 2),
    latestCfs: fc.constantFrom(null, -5, 0, 0.01, 80, 900),
    age: fc.constantFrom(0, HOUR, 2 * HOUR - 1, 2 * HOUR),
  });
  let foundAcross180 = 0;

  const property = fc.property(
    place,
    fc.array(neighbor, { minLength: 60, maxLength: 60 }),
    (point, neighbors) => {
      const gauges = neighbors.map(({ north, east, latestCfs, age }) => ({
        lat: point.lat + north,
        lon: wrapLon(point.lon + east),
        latestCfs,
        latestAt: NOW - age,
      }));
      const expected = gauges
        .filter((gauge) => [0.01, 80, 900].includes(gauge.latestCfs) && gauge.latestAt !== NOW - 2 * HOUR)
        .filter((gauge) => milesBetween(point, gauge) <= 50)
        .sort((a, b) => milesBetween(point, a) - milesBetween(point, b));
      assert.deepEqual(nearbyLists({ gauges, point, judgedAt: NOW, now: NOW }).flowing, expected);
      foundAcross180 += expected.filter((gauge) => gauge.lon * point.lon < 0).length;
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
  assert.ok(foundAcross180 > 50);
});

const milesNorth = (miles, changes) => gaugeAt({ ...CENTER, lat: CENTER.lat + miles / 69 }, changes);

test('floods and warnings lead, with or without a flow, and still do days later', () => {
  const calm = milesNorth(1);
  const warned = milesNorth(2, { floodAlert: 'warning' });
  const silenced = milesNorth(30, { ...NO_FLOW, status: 'flood' });
  const heightOnly = milesNorth(49, { ...NO_FLOW, floodCategory: 'minor' });
  const forecast = milesNorth(40, { ...NO_FLOW, forecastCategory: 'minor', forecastPeakAt: NOW + DAY });
  const gauges = [milesNorth(51, { floodCategory: 'major' }), forecast, heightOnly, calm, silenced, warned];
  for (const now of [NOW, NOW + 3 * DAY]) {
    assert.deepEqual(nearbyLists({ gauges, point: CENTER, judgedAt: NOW, now }), {
      danger: [warned, silenced, forecast, heightOnly],
      flowing: [calm],
      leftOut: 0,
    });
  }
});

test('small creeks can be left out, but not one in flood, nor a river that is merely low', () => {
  const creek = milesNorth(1, { latestCfs: 12, medianCfsToday: 9 });
  const flooding = milesNorth(2, { latestCfs: 90, floodCategory: 'minor' });
  const lowRiver = milesNorth(3, { latestCfs: 60, medianCfsToday: 400 });
  const inputs = { gauges: [creek, flooding, lowRiver], point: CENTER, judgedAt: NOW, now: NOW };
  assert.deepEqual(nearbyLists({ ...inputs, hideSmallCreeks: true }), {
    danger: [flooding],
    flowing: [lowRiver],
    leftOut: 1,
  });
});
