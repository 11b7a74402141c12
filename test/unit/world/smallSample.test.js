import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createSampleWorld } from '../../../dev/server/world/sample.js';
import { classifyFlow } from '../../../rules/gauges/flowClass.js';
import { isFastRise, trendBetween } from '../../../rules/gauges/trend.js';
import { boxAround } from '../../../rules/geo.js';
import { ringsContain } from '../../../rules/rivers/geometry.js';
import { DAY, HOUR, MINUTE } from '../../../rules/time.js';

const POTOMAC = '01646500';
const now = Date.parse('2027-07-20T12:07:00Z');
const world = createSampleWorld({ gaugeCount: 60, now });
const anyTime = fc.integer({ min: Date.UTC(1990, 0), max: Date.UTC(2060, 0) });
const check = (property) => fc.assert(property, { seed: 1 });

function lastThreeHours({ siteId }) {
  const { t, value } = world.latest(siteId, 'flow', now);
  return [world.readings(siteId, 'flow', t - 3 * HOUR, t)[0].value, value];
}

test('a seed gives the same gauges on any date, and another seed gives others', () => {
  assert.equal(world.sites.length, 60);
  assert.deepEqual(createSampleWorld({ gaugeCount: 60, now: 0 }).sites, world.sites);
  assert.notDeepEqual(createSampleWorld({ gaugeCount: 60, seed: 2 }).sites, world.sites);
});

test('the Potomac is fresh at 8,120 cfs and 4.61 ft at any time', () => {
  check(
    fc.property(anyTime, (time) => {
      const flow = world.latest(POTOMAC, 'flow', time);
      assert.deepEqual([flow.value, world.latest(POTOMAC, 'height', time).value], [8120, 4.61]);
      assert.ok(flow.t < time && flow.t > time - 30 * MINUTE);
    }),
  );
});

test("the Potomac's chart rises and eases to its latest value, between wide banks", () => {
  const flows = world.readings(POTOMAC, 'flow', now - 14 * DAY, now).map(({ value }) => value);
  assert.equal(flows.length, 14 * 96);
  assert.equal(flows.at(-1), 8120);
  assert.ok(Math.max(...flows) > 2 * 8120);
  assert.ok(flows.slice(1).every((flow, i) => Math.abs(flow / flows[i] - 1) < 0.03));

  const site = world.site(POTOMAC);
  const box = boxAround(site, 100);
  assert.deepEqual(new Set(world.reaches(box).map(({ name }) => name)), new Set(['Potomac River']));
  assert.ok(world.banks(box).some(({ rings }) => ringsContain([rings[0].flat()], site)));
  assert.ok(world.upstream(POTOMAC).length >= 3);
  assert.ok(world.latest(POTOMAC, 'temperature', now).value > 20);
});

test('the examples have their class on any date', () => {
  check(
    fc.property(anyTime, fc.constantFrom('veryLow', 'low', 'normal', 'high', 'veryHigh'), (time, kind) => {
      const { siteId } = world.examples[kind];
      const date = new Date(time);
      const { p50 } = world.normals(siteId, date.getUTCMonth() + 1, date.getUTCDate());
      assert.equal(classifyFlow(world.latest(siteId, 'flow', time).value, p50), kind);
    }),
  );
});

test('the other examples are what they are called', () => {
  const flowOf = (kind) => world.latest(world.examples[kind].siteId, 'flow', now);
  assert.ok(isFastRise('flow', ...lastThreeHours(world.examples.risingFast)));
  assert.equal(trendBetween('flow', ...lastThreeHours(world.examples.falling)), 'falling');
  assert.equal(flowOf('dry').value, 0);
  assert.equal(flowOf('heightOnly'), null);
  assert.deepEqual([flowOf('iced').value, flowOf('iced').qualifier], [null, 'ICE']);
  assert.equal(flowOf('broken').qualifier, 'EQUIP');
  assert.ok(flowOf('stale').t < now - 2 * HOUR && flowOf('stale').t > now - DAY);
  assert.ok(flowOf('silent').t < now - DAY);
  assert.equal(world.normals(world.examples.noMedian.siteId, 7, 20), null);
});

test('a reading has three significant figures, and is the same however it is asked for', () => {
  const sites = [...world.sites, ...world.noaaOnlySites].filter(({ params }) => params.includes('flow'));
  check(
    fc.property(fc.constantFrom(...sites), anyTime, fc.nat(14 * 96 - 1), ({ siteId }, from, index) => {
      const reading = world.readings(siteId, 'flow', from, from + 14 * DAY)[index];
      assert.deepEqual(world.readings(siteId, 'flow', reading.t, reading.t), [reading]);
      if (reading.value !== null) assert.equal(reading.value, Math.abs(reading.value.toPrecision(3)));
    }),
  );
});

test('an unknown site has nothing', () => {
  assert.deepEqual(
    [world.site('1'), world.latest('1', 'flow', now), world.normals('1', 1, 1)],
    [null, null, null],
  );
  assert.deepEqual([...world.readings('1', 'flow', now - DAY, now), ...world.upstream('1')], []);
});
