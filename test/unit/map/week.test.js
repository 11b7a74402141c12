import assert from 'node:assert/strict';
import { test } from 'node:test';
import { viewOf } from '../../../rules/map/camera.js';
import {
  buildWeekScene,
  daysOfWeek,
  formatStepTime,
  frameAt,
  joinWeeks,
  statesToPlay,
} from '../../../rules/map/week.js';
import { levelsOf } from '../../../rules/playback.js';
import { HOUR } from '../../../rules/time.js';
import { CENTER, CLOSE, gaugeAt, NOW, SIZE, under } from './builders.js';

process.env.TZ = 'America/New_York';

const playbackOf = ({ siteId }, start, classes, rising = '', levels = '') => ({
  start,
  siteIds: [siteId],
  classes: [classes.padEnd(168, '2')],
  rising: [rising.padEnd(168, '0')],
  levels: [levels.padEnd(168, '0')],
});

const pathsOf = (layers) => Object.fromEntries(layers.map(({ name, path }) => [name, path]));

test('only the states in view are played, up to 2,000 gauges before thinning', () => {
  const near = [
    gaugeAt(CENTER),
    gaugeAt(under(10, 770), { stateCd: 'OR' }),
    gaugeAt(CENTER, { stateCd: null }),
  ];
  const idaho = gaugeAt(under(400, 390), { stateCd: 'ID' });
  assert.deepEqual(statesToPlay([...near, idaho], CLOSE), { tooMany: false, states: ['OR', 'WA'] });

  const far = viewOf({ ...CENTER, zoom: 4 }, SIZE);
  const pile = Array.from({ length: 2001 }, () => gaugeAt(CENTER));
  assert.deepEqual(statesToPlay(pile.slice(1), far), { tooMany: false, states: ['WA'] });
  assert.deepEqual(statesToPlay(pile, far), { tooMany: true, states: [] });
});

test('a step colors and rings each gauge by its own week, and one with no week is unknown', () => {
  const [played, unplayed] = [gaugeAt(under(10, 10)), gaugeAt(under(20, 20), { flowClass: 'high' })];
  const week = joinWeeks([playbackOf(played, NOW, '045', '01')]);
  const scene = buildWeekScene({ gauges: [played, unplayed], week, view: CLOSE });
  assert.deepEqual(pathsOf(frameAt(scene, 0).markers), { veryLow: 'M10 10h.01', unknown: 'M20 20h.01' });
  assert.deepEqual(frameAt(scene, 0).rings, []);
  assert.deepEqual(Object.values(pathsOf(frameAt(scene, 1).rings)), ['M10 10h.01']);
  assert.deepEqual(pathsOf(frameAt(scene, 2).markers), { unknown: 'M10 10h.01M20 20h.01' });
});

test('a state saved two hours earlier keeps its true hours, and is unknown after them', () => {
  const [older, newer] = [gaugeAt(CENTER), gaugeAt(CENTER)];
  const week = joinWeeks([playbackOf(older, NOW - 2 * HOUR, '004'), playbackOf(newer, NOW, '')]);
  const scene = buildWeekScene({ gauges: [older], week, view: CLOSE });
  assert.equal(week.start, NOW);
  assert.deepEqual(
    [0, 165, 166].map((step) => frameAt(scene, step).markers[0].name),
    ['veryHigh', 'normal', 'unknown'],
  );
});

test('a week across the clock change has 168 steps and a 25-hour Sunday', () => {
  const start = Date.parse('2026-10-28T18:00:00-04:00');
  const days = daysOfWeek(start).map(({ name, steps }) => `${name} ${steps}`);
  assert.deepEqual(days, ['Wed 6', 'Thu 24', 'Fri 24', 'Sat 24', 'Sun 25', 'Mon 24', 'Tue 24', 'Wed 17']);
  assert.equal(formatStepTime(start, 0), 'Wed, Oct 28 · 6 PM');
  assert.equal(formatStepTime(start, 167), 'Wed, Nov 4 · 4 PM');
});

test('a level runs from a week’s lowest to its peak, and a steady river’s ripples stay low', () => {
  assert.equal(levelsOf('flow', [20_000, 60_000, 133_000, null, 108_000]), '03907');
  assert.equal(levelsOf('flow', [1000, 1020, 990]), '010');
  assert.equal(levelsOf('flow', [0, 0, 0]), '000');
  assert.equal(levelsOf('height', [2, 2.1, 3]), '003');
  assert.equal(levelsOf('height', [null, null]), '00');
});

test('a dot swells toward its own peak while its class stays the same', () => {
  const gauge = gaugeAt(CENTER);
  const week = joinWeeks([playbackOf(gauge, NOW, '44444', '', '05898')]);
  const scene = buildWeekScene({ gauges: [gauge], week, view: CLOSE });
  const [low, middle, high, peak, after] = [0, 1, 2, 3, 4].map(
    (step) => frameAt(scene, step).markers[0].radius,
  );
  assert.ok(low < middle && middle < high && high < peak && after === high);
  assert.ok(peak > 2.5 * low);
});
