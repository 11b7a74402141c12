import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { thin } from '../../../rules/chart/lines.js';
import { JOIN_WITHIN } from '../../../rules/chart/readings.js';
import { valueAxis } from '../../../rules/chart/valueAxis.js';
import { US_UNITS } from '../../../rules/units.js';
import { contentOf, labelsOf, layoutOf, METRIC, nulls, SEEDED, strokesOf } from './support.js';

const level = fc
  .tuple(fc.integer({ min: -200, max: 999 }), fc.integer({ min: -2, max: 3 }))
  .map(([digits, power]) => Number(`${digits}e${power}`));

/** Runs of readings between outages of any length. */
const values = fc
  .array(fc.tuple(fc.array(level, { minLength: 1, maxLength: 20 }), fc.nat(8)), {
    minLength: 1,
    maxLength: 6,
  })
  .map((runs) => runs.flatMap(([run, missing]) => [...run, ...nulls(missing)]));

const options = fc.record({
  param: fc.constantFrom('flow', 'height', 'temperature', 'turbidity'),
  units: fc.constantFrom(US_UNITS, METRIC),
  days: fc.constantFrom(2, 7, 14, 30),
  width: fc.integer({ min: 240, max: 700 }),
});

const forAnyChart = (check) =>
  fc.assert(
    fc.property(values, options, (some, chosen) => check(layoutOf(some, chosen), contentOf(some, chosen))),
    SEEDED,
  );

test('an axis covers its values with a few ticks, whose labels are exact', () => {
  const valueOf = (label) => Number(label.replaceAll(',', '').replace('k', 'e3'));
  const spread = fc.oneof(fc.constant(0), level.map(Math.abs));
  fc.assert(
    fc.property(level, spread, (low, size) => {
      const { domain, ticks } = valueAxis(low, low + size);
      assert.ok(domain[0] <= low && domain[1] >= low + size - 1e-9);
      assert.ok(ticks.length >= 2 && ticks.length <= 6, `${ticks.length} ticks`);
      assert.deepEqual([ticks[0].value + 0, ticks.at(-1).value + 0], [domain[0] + 0, domain[1] + 0]);
      assert.deepEqual(
        labelsOf(ticks).map(valueOf),
        ticks.map(({ value }) => value + 0),
      );
    }),
    { ...SEEDED, numRuns: 3000 },
  );
});

test('every reading is drawn inside the plot, and dates never overlap', () => {
  forAnyChart(({ plot, measured, timeTicks, text }) => {
    for (const [x, y] of strokesOf(measured.line + measured.dots).flat()) {
      assert.ok(x >= 0 && x <= plot.width && y >= 0 && y <= plot.height, `${x}, ${y}`);
    }
    assert.ok(timeTicks.length >= 1);
    timeTicks
      .slice(1)
      .forEach(({ x, label }, index) => assert.ok(x - timeTicks[index].x >= label.length * text.digit));
  });
});

test('no line crosses a label', () => {
  const heights = fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 3, maxLength: 6 });
  const outlook = { floodStages: { minor: 8, moderate: 11, major: 15 } };
  let checked = 0;
  const staysClear = fc.property(heights, (turns) => {
    const ramps = turns
      .slice(1)
      .flatMap((to, at) => nulls(40).map((_, step) => turns[at] + ((to - turns[at]) * step) / 40));
    const { labels, measured } = layoutOf(ramps, { param: 'height', days: 2, outlook });
    for (const { left, top, width, height } of labels) {
      assert.ok(
        !strokesOf(measured.line)
          .flat()
          .some(([x, y]) => x > left && x < left + width && y > top + 0.1 && y < top + height - 0.1),
      );
      checked++;
    }
  });
  fc.assert(staysClear, SEEDED);
  assert.ok(checked > 200);
});

test('there is one line or dot between any two outages', () => {
  forAnyChart(({ measured }, { readings }) => {
    const outages = readings.slice(1).filter(({ t }, index) => t - readings[index].t > JOIN_WITHIN);
    assert.equal(strokesOf(measured.line + measured.dots).length, outages.length + 1);
  });
});

test('the crosshair finds every reading, those thinned away included', () => {
  forAnyChart(({ plot, readingAt }, { readings, from, to }) => {
    for (const { t, value } of readings) {
      const found = readingAt(((t - from) / (to - from)) * plot.width);
      assert.deepEqual([found.t, found.value], [t, value]);
    }
    assert.equal(readingAt(-500).t, readings[0].t);
    assert.equal(readingAt(5000).t, readings.at(-1).t);
  });
});

test('thinning keeps the ends, and in each column nothing is higher or lower than what is kept', () => {
  fc.assert(
    fc.property(
      fc.array(level, { minLength: 1, maxLength: 200, size: 'max' }),
      fc.integer({ min: 1, max: 12 }),
      (levels, perColumn) => {
        const run = levels.map((value, t) => ({ t, value }));
        const columnOf = ({ t }) => Math.floor(t / perColumn);
        const kept = thin(run, (t) => t / perColumn);
        assert.deepEqual([kept[0], kept.at(-1)], [run[0], run.at(-1)]);
        assert.ok(kept.length <= 2 * Math.ceil(run.length / perColumn) + 2);
        for (const reading of run) {
          const column = kept
            .filter((other) => columnOf(other) === columnOf(reading))
            .map(({ value }) => value);
          assert.ok(Math.min(...column) <= reading.value && reading.value <= Math.max(...column));
        }
      },
    ),
    SEEDED,
  );
});
