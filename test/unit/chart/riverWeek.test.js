import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { laneWords, layOutRiverWeek, pickLanes, weekOf } from '../../../rules/chart/riverWeek.js';
import { HOUR } from '../../../rules/time.js';
import { US_UNITS } from '../../../rules/units.js';

process.env.TZ = 'America/Los_Angeles';

const now = Date.parse('2025-12-15T00:00-08:00');
const SIZE = { width: 320, laneHeight: 60, labelHeight: 24 };
const gauge = {
  name: 'SKAGIT R NR CONCRETE, WA',
  timeZone: process.env.TZ,
  latestCfs: 0,
  latestHeightFt: null,
  latestAt: 0,
  fetchedAt: 0,
};

/** Hour 0 is Monday's midnight. */
function week(flowAt) {
  const flow = Array.from({ length: 169 }, (_, hour) => flowAt(hour));
  return weekOf(gauge, { start: now - 168 * HOUR, stepMinutes: 60, flow, height: [], fetchedAt: now }, now);
}

const wave = (crestHour) => (hour) => Math.max(1000, 5000 - 200 * Math.abs(hour - crestHour));
const newsOf = (flowAt) => laneWords(week(flowAt), US_UNITS).news;

test('a crest is named with its time and flow, and a lone spike is not taken for it', () => {
  assert.deepEqual(laneWords(week(wave(79)), US_UNITS), {
    place: 'Concrete',
    news: 'Crest Thu 7 AM · 5,000 cfs',
  });
  assert.equal(
    newsOf((hour) => (hour === 20 ? 90_000 : wave(79)(hour))),
    'Crest Thu 7 AM · 5,000 cfs',
  );
});

test('a river that is still rising, or went silent at its highest, has not crested', () => {
  assert.equal(newsOf(wave(170)), 'High so far Mon 12 AM · 4,600 cfs');
  assert.match(
    newsOf((hour) => (hour > 75 && hour < 110 ? null : wave(79)(hour))),
    /^High so far Thu 3 AM/,
  );
});

test('a level or falling river has no crest, and a missing chart says so', () => {
  assert.equal(
    newsOf((hour) => 1000 + (hour % 24)),
    '',
  );
  assert.equal(newsOf(wave(-2)), '');
  assert.equal(laneWords(weekOf(gauge, undefined, now), US_UNITS).news, 'No chart');
});

test('crests are linked only where they can be the same water', () => {
  const { links } = layOutRiverWeek(
    [100, 104, 120, 30].map((hour) => week(wave(hour))),
    now,
    SIZE,
  );
  assert.deepEqual(
    links.map(([from, to]) => (to.t - from.t) / HOUR),
    [4, 16],
  );
});

test('a long river gets twelve lanes, from its first gauge to its last', () => {
  const lanes = pickLanes([...Array(52).keys()]);
  assert.deepEqual([new Set(lanes).size, lanes[0], lanes.at(-1)], [12, 0, 51]);
});

test('any week is drawn inside its lane', async () => {
  const flows = fc.array(fc.option(fc.integer({ min: -500, max: 200_000 })), { minLength: 1, maxLength: 30 });
  const holds = fc.property(flows, (some) => {
    const [{ trace, crest }] = layOutRiverWeek([week((hour) => some[hour % some.length])], now, SIZE).lanes;
    assert.doesNotMatch(`${trace?.line} ${trace?.dots}`, /NaN|Infinity/);
    for (const { y } of [trace?.last, crest].filter(Boolean)) assert.ok(y >= 23.99 && y <= 60, `${y}`);
  });
  await fc.assert(holds, { seed: 16, numRuns: 200 });
});
