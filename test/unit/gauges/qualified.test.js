import assert from 'node:assert/strict';
import { test } from 'node:test';
import { conditionOf, headlineOf } from '../../../rules/gauges/condition.js';
import { isNamedBelowDam } from '../../../rules/gauges/dams.js';
import { trustedReadings } from '../../../rules/gauges/glitches.js';
import { describeReadings, summarizeSite } from '../../../rules/gauges/readings.js';
import { conditionWords, formatReading } from '../../../rules/gauges/readingWords.js';
import { QUARTER_HOUR } from '../../../rules/time.js';
import { US_UNITS } from '../../../rules/units.js';

const NOW = Date.UTC(2027, 0, 7, 12);

const readingsOf = (values, fields) =>
  values.map((value, at) => ({ t: NOW - (values.length - 1 - at) * QUARTER_HOUR, value, ...fields }));

const ramp = (from, to, hours) =>
  Array.from({ length: hours * 4 + 1 }, (_, at) =>
    from === null ? null : from + ((to - from) * at) / (hours * 4),
  );

function shown(readings, median, site) {
  const gauge = describeReadings(summarizeSite(readings), median, NOW, site);
  const condition = conditionOf(gauge, NOW);
  const { word, note } = conditionWords(gauge, condition);
  return [formatReading(headlineOf(gauge), US_UNITS), word, note, condition.trendWord]
    .filter(Boolean)
    .join(' | ');
}

test('a blank flow gives way to the height, with its trend', () => {
  const flow = readingsOf(ramp(null, null, 3), { status: 'unavailable' });
  assert.equal(
    shown({ flow, height: readingsOf(ramp(2.4, 3.2, 3)) }, 100),
    '3.20 ft | No flow reading | Rising',
  );
});

test('a capped flow keeps only the class at its own end, and takes its trend from the height', () => {
  const capped = (caveat, median) =>
    shown({ flow: readingsOf(ramp(140, 140, 10), { caveat }), height: readingsOf(ramp(2, 5, 10)) }, median);
  assert.equal(capped('over', 100), 'over 140 cfs | More than the gauge can measure | Height rising');
  assert.equal(capped('over', 20), 'over 140 cfs | Very high | over 7.0× today’s median | Height rising');
  assert.equal(capped('under', 20), 'under 140 cfs | Less than the gauge can measure | Height rising');
  assert.match(capped('under', 1000), /^under 140 cfs \| Very low/);
});

test('a sensor at its limit is never called steady', () => {
  for (const param of ['flow', 'height']) {
    assert.doesNotMatch(shown({ [param]: readingsOf(ramp(14, 14, 4), { caveat: 'over' }) }, 10), /steady/i);
  }
});

test('a qualified number says so, and only an estimate keeps its class', () => {
  const qualified = (caveat) => shown({ flow: readingsOf([900], { caveat }) }, 100);
  assert.equal(qualified('ice'), '900 cfs | Affected by ice');
  assert.equal(qualified('backwater'), '900 cfs | Affected by backwater');
  assert.equal(qualified('estimated'), 'est. 900 cfs | Very high | estimated, 9.0× today’s median');
});

test('a tide has no class, no fast rise and no sudden drop, at any hour', () => {
  for (let phase = 0; phase < 50; phase++) {
    const tide = Array.from({ length: 97 }, (_, at) => Math.sin(((at + phase) * 2 * Math.PI) / 49.7));
    const flow = readingsOf(tide.map((swing) => Math.round(5000 + 30_000 * swing)));
    const words = shown({ flow, height: readingsOf(tide.map((swing) => 5 - 4 * swing)) }, 5000);
    assert.match(words, /\| Tidal\b/);
    assert.doesNotMatch(words, /fast|slowly|high|median|drop/i);
  }
  assert.equal(
    shown({ height: readingsOf(ramp(1, 4, 3)) }, null, { tidal: true }),
    '4.00 ft | Tidal | no flow reading | Rising',
  );
});

test('a lone dip or spike, and the height read with it, count for nothing', () => {
  for (const [lone, itsHeight] of [
    [900, 3],
    [9000, 9],
  ]) {
    const flow = readingsOf([2600, lone, ...ramp(2600, 2600, 3).slice(1)]);
    const height = readingsOf([6, itsHeight, ...ramp(6, 6, 3).slice(1)]);
    assert.match(shown({ flow, height }, 2600), /\| Steady$/);
  }
  assert.match(shown({ flow: readingsOf([2600, 9000, 2600]) }, 2600), /\| Normal/);
});

test('dips are set aside before spikes are judged, and a last rise is never doubted', () => {
  const trusted = (values) => trustedReadings({ flow: readingsOf(values) }).flow.map(({ value }) => value);
  assert.deepEqual(trusted([2600, 900, 2600, 900, 2600]), [2600, 2600, 2600]);
  assert.deepEqual(trusted([2580, 2670, 938]), [2580, 2670]);
  assert.deepEqual(trusted([100, 100, 9000]), [100, 100, 9000]);
  assert.deepEqual(trusted([0, 5, 0, 0]), [0, 5, 0, 0]);
});

test('a name puts a gauge below a dam only where it says so', () => {
  const below = [
    'Kootenai River bl Libby Dam nr Libby MT',
    'PIGEON R BL POWER PLANT NR WATERVILLE, NC',
    'DEADWOOD RIVER BL DEADWOOD RES NR LOWMAN ID',
    'DEXTER DAM TAILWATER AT DEXTER, OR',
    'Allegheny River at Kinzua Dam, PA',
  ];
  const others = [
    'SAN GABRIEL R AB WHITTIER NARROWS DAM CA',
    'BEAVER DAM RIVER AT BEAVER DAM, WI',
    'ROCK CREEK BELOW DAM CREEK NR ELK, MT',
    'BOISE R BL TWIN SPRINGS NR ARROWROCK DAM ID',
    'MILL CREEK AT MILL DAM ROAD NR YORK, PA',
  ];
  assert.deepEqual([...below, ...others].filter(isNamedBelowDam), below);
});
