import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  creekAt,
  creekFromParams,
  creekNear,
  creekParams,
  creeksInView,
  refineCreek,
} from '../../../rules/creeks/creek.js';
import { gaugesFor } from '../../../rules/creeks/gaugesFor.js';
import { mergeSpots, readLabel, spotAt } from '../../../rules/creeks/spots.js';
import { DAY } from '../../../rules/time.js';
import { creek, gauge, line, milesNorth, now, tile, timeZone } from './builders.js';

process.env.TZ = timeZone;

const sidesOf = (...input) => gaugesFor(...input).neighbors.map(({ gauge: each, side }) => [side, each]);

test('a tap gives the place on the line, and the area that drains to there', () => {
  const tapped = creekAt({ lat: 48, lon: -121.001 }, line(-1, 1, { into: 'Sauk River' }));
  assert.deepEqual(tapped, creek);
  assert.equal(creekAt(milesNorth(5), line(-1, 1)).drainageSqMi, 12);
  assert.equal(creekAt(creek, line(-1, 1, { drainageSqMi: null, startSqMi: null })).drainageSqMi, null);
});

test('a tap on a coarse line moves onto the fine line of the same river, not onto a nearer one', () => {
  const tapped = { ...creek, lon: -121.002 };
  const neighbor = { ...line(-1, 1), levelPath: 8, coords: [-121.002, 47.9, -121.002, 48.1] };
  assert.deepEqual(refineCreek(tapped, [tile([neighbor, line(-1, 1)])]), creek);
  assert.equal(refineCreek(tapped, []), tapped);
});

test('the water at a fix is the nearest line within half a mile', () => {
  assert.equal(creekNear(milesNorth(1.2), [tile([line(-1, 1)])]).creek.name, 'Texas Creek');
  assert.equal(creekNear(milesNorth(1.6), [tile([line(-1, 1)])]), null);
});

test('a view lists each named river in it once, the nearest first', () => {
  const lines = [
    line(2, 3, { levelPath: 8, name: 'Far Creek' }),
    line(-1, 1),
    line(1, 2),
    line(0, 1, { name: null }),
    line(30, 31, { levelPath: 9, name: 'Outside' }),
  ];
  const view = { ...milesNorth(0), box: [-121.1, 47.9, -120.9, 48.1] };
  assert.deepEqual(
    creeksInView([tile(lines)], view).map(({ name }) => name),
    ['Texas Creek', 'Far Creek'],
  );
});

test('a creek survives its route, and a broken link gives none', () => {
  const throughUrl = (params) => creekFromParams(Object.fromEntries(new URLSearchParams(params)));
  for (const each of [
    creek,
    { lat: 0, lon: 0, levelPath: null, name: 'A & B? #1', drainageSqMi: null, into: null },
  ])
    assert.deepEqual(throughUrl(creekParams(each)), each);
  for (const params of ['', 'lat=48', 'lat=x&lon=1', 'lat=91&lon=1']) assert.equal(throughUrl(params), null);
});

test('similar gauges are close in distance and size, three at most', () => {
  const [alder, jordan, bacon] = [
    gauge('ALDER CR', 6, 14),
    gauge('JORDAN CR', 13, 12),
    gauge('BACON CR', 9, 50),
  ];
  const gauges = [gauge('DEER CR', 40, 11), bacon, jordan, alder];
  assert.deepEqual(gaugesFor(creek, gauges, []), {
    neighbors: [],
    isGauged: false,
    timeZone,
    similar: [alder, jordan, bacon],
  });
});

test('no gauge that would mislead stands in for a creek', () => {
  for (const [why, ...gauges] of [
    ['too large', gauge('SAUK R', 1, 700)],
    ['too far', gauge('DEER CR', 51, 11)],
    ['of unknown size', gauge('DEER CR', 1, null)],
    ['below a dam', gauge('DEER CR', 1, 11, { belowDam: true })],
    ['farther below a dam', gauge('DEER CR', 1, 11, { belowDam: true }), gauge('Deer Creek', 3, 15)],
    ['tidal', gauge('DEER CR', 1, 11, { caveat: 'tidal' })],
    ['a ditch', gauge('HIGHLINE DITCH', 1, 11)],
    ['long silent', gauge('DEER CR', 1, 11, { latestAt: now - 2 * DAY })],
  ]) {
    assert.deepEqual(gaugesFor(creek, gauges, []).similar, [], why);
  }
});

test('a small creek does not take a namesake’s gauge for its own', () => {
  const namesake = gauge('TEXAS CR', 5, 14);
  for (const tiles of [[], [tile([line(-1, 1)], [[namesake, 99]])]])
    assert.deepEqual(gaugesFor(creek, [namesake], tiles), {
      neighbors: [],
      isGauged: false,
      timeZone,
      similar: [namesake],
    });
});

test('a gauged river gives the next gauge each way, from tiles or by name', () => {
  const river = { ...creek, name: 'Sauk River', drainageSqMi: 400 };
  const gauges = [gauge('SAUK R', 30, 150), gauge('SAUK R', 12, 290), gauge('SAUK RIVER', -15, 710)];
  assert.deepEqual(sidesOf(river, gauges, []), [
    ['upstream', gauges[1]],
    ['downstream', gauges[2]],
  ]);
  assert.deepEqual(sidesOf({ ...river, ...milesNorth(-20), drainageSqMi: 730 }, gauges, []), [
    ['upstream', gauges[2]],
  ]);
  assert.deepEqual(gaugesFor(river, gauges, []).similar, []);
});

test('beside a gauge the line’s direction says which side it is on, whatever the rounded areas say', () => {
  const site = gauge('TEXAS CR', 0.1, 10);
  assert.deepEqual(sidesOf(creek, [site], [tile([line(-1, 1)], [[site, 7]])]), [['downstream', site]]);
  assert.deepEqual(sidesOf(creek, [site], [tile([line(1, -1)], [[site, 7]])]), [['upstream', site]]);
});

test('a headwater far above its river’s gauge is ungauged, and still names that gauge', () => {
  const [site, alder] = [gauge('SAUK R', 20, 700), gauge('ALDER CR', 6, 14)];
  assert.deepEqual(gaugesFor(creek, [site, alder], [tile([line(-1, 1)], [[site, 7]])]), {
    neighbors: [{ gauge: site, side: 'downstream' }],
    isGauged: false,
    timeZone,
    similar: [alder],
  });
});

test('a backup adds only the spots that the phone lacks', () => {
  const spot = (label, miles) => ({ id: randomUUID(), label, creek: { ...creek, ...milesNorth(miles) } });
  const [ford, again, camp] = [spot('Ford', 0), spot('The same ford', 0.01), spot('Camp', 0.5)];
  assert.deepEqual(mergeSpots([ford], [{ ...ford, label: 'Old name' }, again, camp, camp]), [ford, camp]);
  assert.equal(spotAt([ford], { ...creek, levelPath: 8 }), null);
});

test('a spot’s name is tidied, and is never blank or too long', () => {
  assert.deepEqual(readLabel('  Upper \n ford '), { label: 'Upper ford' });
  for (const typed of [' ', 'x'.repeat(61)]) assert.match(readLabel(typed).error, /name/);
});
