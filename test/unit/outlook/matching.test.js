import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { boxContains, METERS_PER_DEGREE } from '../../../rules/geo.js';
import { HOUR, MINUTE } from '../../../rules/time.js';
import { heightsAgree } from '../../../server/domain/forecasts/datum.js';
import { toRegions } from '../../../server/domain/networks/noaaRegions.js';
import { worthWatching } from '../../../server/domain/outlook/upstream.js';

const north = (meters) => ({ lat: 40 + meters / METERS_PER_DEGREE, lon: -100 });
const GAUGE = { siteId: '06845000', name: 'NF PINE C NR ELM, NE', drainageSqMi: 1000, ...north(0) };

test('any stations fall into at most seven boxes, each in its own', () => {
  const degrees = (min, max) => fc.double({ min, max, noNaN: true });
  const station = fc.record({ lat: degrees(13, 72), lon: degrees(-179, 146) });
  const property = fc.property(fc.array(station, { size: 'medium' }), (stations) => {
    const regions = toRegions(stations);
    const held = regions.flatMap((region) => region.stations.filter((one) => boxContains(region.box, one)));
    assert.ok(regions.length <= 7);
    assert.equal(held.length, stations.length);
  });
  fc.assert(property, { seed: 6 });
});

test('heights agree, differ, or cannot be told apart from a moving river', () => {
  const verdict = (height, ...readings) =>
    heightsAgree(
      { t: 0, height },
      readings.map(([minutes, value]) => ({ t: minutes * MINUTE, value })),
    );
  assert.equal(verdict(8.1, [-60, 5], [0, 8]), true);
  assert.equal(verdict(9, [-60, 9], [0, 8]), false);
  assert.equal(verdict(8.1, [-45, 8]), true);
  assert.equal(verdict(128, [-45, 8]), false);
  assert.equal(verdict(10, [-45, 8]), null);
  assert.equal(verdict(8, [-120, 8]), null);
  assert.equal(verdict(0, [0, null]), null);
  assert.equal(verdict(null, [0, 0]), null);
});

test('the gauges worth watching are the three nearest that are live and carry the river', () => {
  const candidate = (siteId, km, fields) => ({
    ...GAUGE,
    ...north(km * 1000),
    siteId,
    drainageSqMi: 800,
    latestCfs: 50,
    latestHeightFt: null,
    latestAt: 0,
    ...fields,
  });
  const candidates = [
    candidate('fourth', 60),
    candidate('headwater', 50, { drainageSqMi: 40 }),
    candidate('backup', 0.1),
    candidate('side creek', 2, { name: 'DRY GULCH AT ELM, NE', drainageSqMi: 3 }),
    candidate('ditch', 3, { name: 'ELM DITCH AT ELM, NE', drainageSqMi: null }),
    candidate('larger river', 4, { drainageSqMi: 9000 }),
    candidate('stale', 6, { latestAt: -3 * HOUR }),
    candidate('blank', 8, { latestCfs: null }),
    candidate('fork', 20, { name: 'COLD FORK NR ASH, NE' }),
    candidate('height only', 10, { latestCfs: null, latestHeightFt: 2, drainageSqMi: null }),
    candidate('second sensor', 10.2),
  ];
  const chosen = worthWatching(GAUGE, candidates, 0).map(
    ({ candidate: { siteId }, distanceM }) => `${siteId} ${distanceM}`,
  );
  assert.deepEqual(chosen, ['height only 10000', 'fork 20000', 'headwater 50000']);
});
