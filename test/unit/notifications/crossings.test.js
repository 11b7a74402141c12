import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isNight } from '../../../rules/notifications/firing.js';
import { HOUR, MINUTE } from '../../../rules/time.js';
import { MEASURES } from '../../../rules/units.js';
import { zoneNamed } from '../../../server/lib/zones.js';
import { at, createWatcher, RANGE } from './watcher.js';

const ABOVE_1000 = { param: 'flow', value: 1000 };
const ABOVE_8_FT = { param: 'height', value: 8 };
const ICE = { value: null, status: 'ice' };

const watching = (wish, first, options) => createWatcher(options).read(first).subscribe(wish);
const flowsTold = (watcher) => watcher.bodies().map((body) => body.match(/: (.*?) cfs/)[1]);

test('a push reads whole, in the user’s units, with the reading’s time', () => {
  const range = { param: 'flow', low: 1500, high: 2200 };
  const watcher = watching({ range }, 2600, { start: at('04:15') });
  watcher.skipTo(at('07:00')).read(2190, 2150);
  assert.deepEqual(watcher.pushes, [
    {
      siteId: '14113000',
      kind: 'range',
      title: 'Klickitat River near Pitt, WA',
      body: 'Klickitat River is in your range: 2,150 cfs and falling at 7:15 AM',
      at: at('07:15'),
    },
  ]);

  const abroad = { units: { flowUnit: 'cms', heightUnit: 'm' }, timeZone: 'America/New_York' };
  assert.deepEqual(watching({ above: ABOVE_8_FT }, { height: 7 }, abroad).read({ height: 9 }).bodies(), [
    'Klickitat River has passed 2.44 m: 2.74 m and rising at 12:15 PM EDT',
  ]);
});

test('a river that is climbing again is never called falling', () => {
  const watcher = createWatcher().read(1300, 1250, 1200, 1100, 1000, 950, 900, 890, 900, 930, 960, 990);
  assert.deepEqual(watcher.subscribe({ above: ABOVE_1000 }).read(1020).bodies(), [
    'Klickitat River has passed 1,000 cfs: 1,020 cfs at 12:00 PM',
  ]);
});

test('a river that flaps about a level is told once, and again after it has clearly dropped', () => {
  const watcher = watching({ above: ABOVE_1000 }, 980).read(1010, 990, 1020, 940);
  watcher.skipTo(watcher.now() + 7 * HOUR).read(1010);
  assert.deepEqual(flowsTold(watcher), ['1,010', '1,010']);
});

test('it re-arms at 5% and 1 cfs, or 0.1 ft, and no sooner', () => {
  const cases = [
    [ABOVE_1000, 950, 951],
    [{ param: 'flow', value: 5 }, 4, 4.1],
    [ABOVE_8_FT, 7.9, 7.91],
  ];
  for (const [above, clear, near] of cases) {
    const step = (value) => ({ [above.param]: value });
    const over = step(above.value * 1.1);
    const told = (dip) =>
      watching({ above }, step(near)).read(over, step(dip)).skipTo(at('18:00')).read(over).pushes.length;
    assert.deepEqual([told(clear), told(near)], [2, 1]);
  }
});

test('a river that is in range at the start is told only once it has left and come back', () => {
  assert.deepEqual(flowsTold(watching({ range: RANGE }, 900).read(910, 700, 850, 860)), ['860']);
});

test('a gauge that sends an hour of readings at once re-arms on those in between', () => {
  assert.deepEqual(flowsTold(watching({ range: RANGE }, 900).miss(910, 700, 850, 860).judge()), ['860']);
});

test('ice between two spells in range is no crossing', () => {
  const watcher = watching({ range: RANGE }, 700).read(890, 900);
  watcher.skipTo(at('09:00', 3)).read(ICE, ICE).subscribe({ range: RANGE }).read(905, 910);
  assert.deepEqual(flowsTold(watcher), ['900']);
});

test('a sensor’s false drop neither fires a range nor re-arms a level', () => {
  const watcher = watching({ range: RANGE, above: { param: 'flow', value: 2000 } }, 2400);
  assert.deepEqual(watcher.read(1000).judge().judge().read(2450).pushes, []);
});

test('a lone spike neither re-arms a range nor counts as its first reading', () => {
  assert.deepEqual(watching({ range: RANGE }, 900).read(3000, 905, 910).pushes, []);
  assert.deepEqual(watching({ range: RANGE }, 300).read(900, 300, 300, 900).pushes, []);
});

test('a crossing that came and went while the server was down is not told', () => {
  const watcher = watching({ range: RANGE }, 700).miss(850, 900, 900, 850);
  assert.deepEqual(watcher.skipTo(at('17:00')).read(650, 640).pushes, []);
});

test('a reading fires until it is 3 hours old', () => {
  const toldAfter = (ms) =>
    watching({ above: ABOVE_1000 }, 900)
      .miss(1100)
      .judge(at('09:15') + ms).pushes;
  assert.deepEqual([toldAfter(3 * HOUR).length, toldAfter(3 * HOUR + MINUTE).length], [1, 0]);
});

test('a range waits out the night on the phone’s clock, and is checked again at 7', () => {
  function night(lastFlow, timeZone) {
    const watcher = watching({ range: RANGE }, 700, { start: at('01:45'), timeZone });
    watcher.read(...Array(20).fill(900), lastFlow);
    return watcher.pushes.map((push) => push.at);
  }
  assert.deepEqual(night(950), [at('07:00')]);
  assert.deepEqual(night(600), []);
  assert.deepEqual(night(950, 'America/New_York'), [at('04:00')]);

  const evening = (clock) => watching({ range: RANGE }, 700, { start: at(clock) }).read(900, 900);
  assert.equal(evening('21:29').pushes.length, 1);
  assert.deepEqual([evening('21:30').pushes, evening('21:30').isWaiting], [[], true]);
  assert.equal(watching({ above: ABOVE_1000 }, 900, { start: at('02:00') }).read(1100).pushes.length, 1);
});

test('a dam that releases twice a day is told once a day, on the way up', () => {
  const watcher = watching({ range: RANGE }, 200, { start: at('07:45') });
  for (const day of [1, 2, 3]) {
    for (const clock of ['08:00', '20:00']) {
      watcher.skipTo(at(clock, day)).read(200, 900, 950, 3000, 1100, 1000, 200);
    }
  }
  const rising = 'Klickitat River is in your range: 950 cfs and rising at 8:30 AM';
  assert.deepEqual(watcher.bodies(), [rising, rising, rising]);
});

test('a crossing that still holds when its cooldown ends is told then', () => {
  const watcher = watching({ above: ABOVE_1000 }, 900).read(1100, 900, ...Array(26).fill(1200));
  assert.deepEqual(
    watcher.pushes.map((push) => push.at),
    [at('09:15'), at('15:15')],
  );
});

test('values are compared as the screen shows them', () => {
  const units = { flowUnit: 'cms', heightUnit: 'm' };
  const bound = MEASURES.flow.fromShown(230, units);
  const watcher = watching({ range: { param: 'flow', low: bound, high: null } }, 7000, { units });
  assert.deepEqual(watcher.read(8120, 8120).bodies(), [
    'Klickitat River is in your range: 230 m³/s at 9:30 AM',
  ]);
  assert.deepEqual(
    watching({ above: { param: 'flow', value: bound } }, 7000, { units }).read(8130).pushes,
    [],
  );
});

test('a flow is never compared with a height', () => {
  const watcher = watching({ above: ABOVE_8_FT }, { flow: 900, height: 6 });
  assert.deepEqual(watcher.read({ flow: 1200, height: null }).pushes, []);
});

test('a range heeds only plain and estimated readings, and a level all but ice and backwater on a flow', () => {
  const CAVEATS = ['estimated', 'over', 'under', 'ice', 'backwater'];
  const heeded = (wish, param, [from, to]) =>
    CAVEATS.filter((caveat) => {
      const step = { [param]: { value: to, caveat } };
      return watching(wish, { [param]: from }).read(step, step).pushes.length > 0;
    });
  assert.deepEqual(heeded({ range: RANGE }, 'flow', [700, 900]), ['estimated']);
  assert.deepEqual(heeded({ above: ABOVE_1000 }, 'flow', [900, 1100]), ['estimated', 'over', 'under']);
  assert.deepEqual(heeded({ above: ABOVE_8_FT }, 'height', [7, 9]), CAVEATS);

  const tide = createWatcher().read(-900, 400).subscribe({ range: RANGE });
  assert.deepEqual(tide.read(850, 900).pushes, []);
});

test('a changed range starts afresh, and the others carry on', () => {
  const watcher = watching({ range: RANGE, above: ABOVE_1000 }, 700).read(900, 950).miss(1100);
  watcher.subscribe({ range: { ...RANGE, low: 1300, high: 1500 }, above: ABOVE_1000 }).judge();
  assert.deepEqual(flowsTold(watcher.read(1350, 1400)), ['950', '1,100', '1,400']);
});

test('on any river, pushes keep their cooldowns and the night, and judging again adds none', () => {
  const zone = zoneNamed('America/Los_Angeles');
  const spells = fc.array(
    fc.tuple(fc.option(fc.integer({ min: 300, max: 1600 }), { freq: 12 }), fc.nat(12)),
    {
      minLength: 20,
      maxLength: 40,
    },
  );
  const property = fc.property(spells, (list) => {
    const watcher = watching({ range: RANGE, above: ABOVE_1000 }, 500);
    for (const flow of list.flatMap(([value, repeats]) => Array(repeats + 1).fill(value))) {
      const before = watcher.pushes.length;
      const added = watcher.read(flow).pushes.slice(before);
      for (const { kind } of added) assert.ok(kind === 'level' ? flow > 1000 : flow >= 800 && flow <= 1200);
      assert.equal(watcher.judge().pushes.length, before + added.length);
    }
    for (const [kind, hours] of Object.entries({ range: 20, level: 6 })) {
      const times = watcher.pushes.filter((push) => push.kind === kind).map((push) => push.at);
      assert.ok(times.slice(1).every((time, index) => time - times[index] >= hours * HOUR));
      assert.ok(kind === 'level' || !times.some((time) => isNight(time, zone)));
    }
  });
  fc.assert(property, { seed: 15, numRuns: 25 });
});
