import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { groundAt } from '../../../dev/server/world/land.js';
import { createSampleWorld } from '../../../dev/server/world/sample.js';
import { DAILY_LOW_SPAN, dailyLowHour } from '../../../rules/creeks/dailyLow.js';
import { classifyFlow } from '../../../rules/gauges/flowClass.js';
import { isFastRise } from '../../../rules/gauges/trend.js';
import { boxAround, boxContains } from '../../../rules/geo.js';
import { DAY, HOUR } from '../../../rules/time.js';

const now = Date.parse('2027-01-07T19:00:00Z');
const world = createSampleWorld({ now });
const lower48 = world.sites.filter(({ stateCd }) => stateCd !== 'AK' && stateCd !== 'HI');
const anySite = fc.nat(lower48.length - 1).map((index) => lower48[index]);
const check = (property) => fc.assert(property, { seed: 1 });
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

const reachAt = (site) =>
  world
    .reaches(boxAround(site, 10), 3)
    .find(({ coords }) => coords.some(([lon, lat]) => lon === site.lon && lat === site.lat));

test('15,000 gauges stand in every state, each with its own number and name', () => {
  assert.equal(new Set(world.sites.map(({ siteId }) => siteId)).size, 15_000);
  assert.equal(new Set(world.sites.map(({ name }) => name)).size, 15_000);
  assert.equal(new Set(world.sites.map(({ stateCd }) => stateCd).filter((code) => code !== 'DC')).size, 50);
  assert.ok(world.sites.every(({ siteId, name }) => /^\d{8}$/.test(siteId) && /^[A-Z\d ,]+$/.test(name)));
  assert.equal(new Set(world.noaaOnlySites.map(({ siteId }) => siteId)).size, 300);
});

test('a gauge is a vertex of its river, which runs on downstream and never shrinks', () => {
  check(
    fc.property(anySite, (site) => {
      const reach = reachAt(site);
      assert.equal(reach.levelPath, site.levelPath);
      assert.equal(reach.drainageSqMi, site.drainageSqMi);
      const [lon, lat] = reach.coords.at(-1);
      const next = world
        .reaches(boxAround({ lat, lon }, 10), reach.order)
        .find(({ coords }) => coords[0].join() === `${lon},${lat}`);
      assert.ok(next.drainageSqMi > reach.drainageSqMi);
    }),
  );
});

test('gauges are on land, and there is no river map of open water, Alaska or Hawaii', () => {
  assert.ok(world.sites.every((site) => groundAt(site) === 'land'));
  const lakeMichigan = [-87.4, 42.2, -86.7, 44];
  const lakeSuperior = [-87.5, 47, -85.5, 48];
  for (const box of [lakeMichigan, lakeSuperior, [-170, 54, -130, 72], [-161, 18, -154, 23]]) {
    assert.deepEqual(world.reaches(box), []);
  }
});

test('upstream gauges have lower numbers and less water', () => {
  const yearlyFlow = (siteId) => sum([1, 4, 7, 10].map((month) => world.normals(siteId, month, 15)?.p50));
  check(
    fc.property(anySite, ({ siteId }) => {
      for (const above of world.upstream(siteId)) {
        assert.ok(above < siteId);
        // Three significant figures can turn a near tie around.
        if (yearlyFlow(above) && yearlyFlow(siteId)) assert.ok(yearlyFlow(above) < 1.01 * yearlyFlow(siteId));
      }
    }),
  );
});

test('in any season most rivers are normal, every class shows, and some rise fast', () => {
  for (const month of [1, 4, 7, 10]) {
    const counts = {};
    const count = (key) => (counts[key] = (counts[key] ?? 0) + 1);
    const time = Date.UTC(2027, month - 1, 15);
    for (const { siteId } of lower48.filter(({ params }) => params.includes('flow'))) {
      const flows = world.readings(siteId, 'flow', time - 3 * HOUR, time);
      const { value, qualifier } = flows.at(-1);
      count(qualifier ?? classifyFlow(value, world.normals(siteId, month, 15)?.p50 ?? null));
      if (isFastRise('flow', flows[0].value, value)) count('fast');
      count('all');
    }
    assert.ok(counts.normal > counts.all / 2, JSON.stringify(counts));
    for (const key of ['veryLow', 'low', 'high', 'veryHigh', 'unknown', 'fast']) assert.ok(counts[key], key);
    if (month === 1) assert.ok(counts.ICE > 300);
    if (month === 7) assert.equal(counts.ICE, undefined);
  }
});

test('a crest follows rain, and passes the head of a river before its foot', () => {
  const crestOf = ({ siteId }, from, to) =>
    world
      .readings(siteId, 'height', from, to)
      .reduce((best, next) => (next.value > best.value ? next : best));
  const feet = new Map(lower48.map((site) => [site.levelPath, site]));
  const heads = new Map(lower48.toReversed().map((site) => [site.levelPath, site]));

  const floods = [...feet.values()]
    .filter((foot) => foot.drainageSqMi > 2000 && foot.drainageSqMi < 4000)
    .map((foot) => ({ foot, head: heads.get(foot.levelPath) }))
    .filter(({ head }) => head.drainageSqMi < 200)
    .map((river) => ({ ...river, crest: crestOf(river.head, now - 30 * DAY, now) }))
    .filter(({ head, crest }) => crest.value > crestOf(head, crest.t - DAY, crest.t - DAY).value + 0.5);

  assert.ok(floods.length > 20);
  for (const { head, foot, crest } of floods) {
    const rain = Array.from({ length: 24 }, (_, hour) => world.rainMm(head, crest.t - hour * HOUR));
    assert.ok(sum(rain) > 10, head.name);
    assert.ok(crestOf(foot, crest.t - 6 * HOUR, crest.t + 3 * DAY).t > crest.t + 6 * HOUR, foot.name);
  }
});

test('the Sierra’s creeks are lowest at about 7 AM each day', () => {
  const lows = lower48
    .filter((site) => boxContains([-120, 36.3, -118.2, 38.5], site))
    .map(({ siteId }) => dailyLowHour(world.readings(siteId, 'flow', now - DAILY_LOW_SPAN, now), now));
  assert.ok(lows.filter((hourUtc) => Math.abs(hourUtc - 15) <= 1).length >= 3, lows.join());
});
