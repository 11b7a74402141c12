import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { viewOf } from '../../../rules/map/camera.js';
import { squareAround } from '../../../rules/map/occupancy.js';
import { DAY, HOUR } from '../../../rules/time.js';
import { CENTER, gaugeAt, idsOf, NO_FLOW, NOW, sceneOf, SIZE, under } from './builders.js';

function wordsFor(changes, inputs) {
  const [label] = sceneOf([gaugeAt(CENTER, changes)], inputs).labels;
  return label && `${label.strong} ${label.quiet}`.trim();
}

const overlap = (a, b) =>
  a.left < b.left + b.width &&
  b.left < a.left + a.width &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;

// Each covers one side of the screen's center and leaves the others free.
const BLOCKS = {
  right: { left: 210, top: 385, width: 10, height: 10 },
  left: { left: 170, top: 385, width: 10, height: 10 },
  above: { left: 190, top: 365, width: 10, height: 5 },
  below: { left: 190, top: 410, width: 10, height: 5 },
};

test('a label gives flow, else height, else the reason, and never hides its age or a doubt', () => {
  assert.equal(wordsFor({}), '1,240 cfs');
  assert.equal(wordsFor({ latestCfs: 0 }), '0 cfs');
  assert.equal(wordsFor({ latestCfs: -215000 }), '-215,000 cfs');
  assert.equal(wordsFor(NO_FLOW), '3.20 ft');
  assert.equal(wordsFor({ ...NO_FLOW, status: 'ice' }), 'Ice at gauge');
  assert.equal(wordsFor({ ...NO_FLOW, latestHeightFt: null }), 'No reading');
  assert.equal(wordsFor({ latestCfs: 938, status: 'unconfirmed' }), '938 cfs · unconfirmed');
  assert.equal(wordsFor({ latestAt: NOW - 3 * HOUR }), '1,240 cfs · stale');
  assert.equal(wordsFor({ latestAt: NOW - 3 * DAY }), '1,240 cfs · Jan 4');
  assert.equal(wordsFor({}, { units: { flowUnit: 'cms', heightUnit: 'm' } }), '35.1 m³/s');
});

test('below zoom 9 only a flooded gauge is labeled', () => {
  const view = viewOf({ ...CENTER, zoom: 8.9 }, SIZE);
  assert.equal(wordsFor({}, { view }), undefined);
  assert.equal(wordsFor({ ...NO_FLOW, status: 'flood' }, { view }), 'Flooded out');
});

test('a label tries all four sides before it is dropped', () => {
  const labelsUnder = (covered) => sceneOf([gaugeAt(CENTER)], { covered }).labels;
  const blocks = Object.values(BLOCKS);
  for (const free of blocks) {
    const [label] = labelsUnder(blocks.filter((block) => block !== free));
    assert.ok(overlap(label.box, free));
  }
  assert.deepEqual(labelsUnder(blocks), []);
});

test('with room for one label, flow beats height, even a favorite’s', () => {
  const [height, flow] = [gaugeAt(CENTER, NO_FLOW), gaugeAt(CENTER, { latestCfs: 0 })];
  const { labels } = sceneOf([height, flow], {
    covered: [BLOCKS.left, BLOCKS.above, BLOCKS.below],
    favoriteIds: new Set([height.siteId]),
  });
  assert.deepEqual(idsOf(labels), [flow.siteId]);
});

test('the gauge where the user stands reaches past a crowd for its label', () => {
  const here = gaugeAt(CENTER, { latestCfs: 1 });
  const crowd = [
    [207, 390],
    [183, 390],
    [195, 378],
    [195, 402],
  ].map(([x, y]) => gaugeAt(under(x, y)));
  const isLabeled = (inputs) => idsOf(sceneOf([...crowd, here], inputs).labels).includes(here.siteId);
  assert.equal(isLabeled({}), false);
  assert.equal(isLabeled({ fix: CENTER }), true);
});

test('labels stay whole on the screen and cover no dot or other label, at any text size', () => {
  const spot = fc.tuple(
    fc.integer({ min: -20, max: 410 }),
    fc.integer({ min: -20, max: 800 }),
    fc.nat(200000),
  );
  const crowd = fc.array(spot, { minLength: 60, maxLength: 200 });
  const property = fc.property(crowd, fc.constantFrom(1, 1.3, 2), (spots, fontScale) => {
    const gauges = spots.map(([x, y, latestCfs]) => gaugeAt(under(x, y), { latestCfs }));
    const { labels, dots } = sceneOf(gauges, { fontScale });
    const boxes = labels.map((label) => label.box);
    const dotBoxes = dots.map(({ x, y }) => ({ left: x - 7, top: y - 7, width: 14, height: 14 }));
    assert.ok(boxes.length > 0);
    for (const box of boxes) {
      assert.ok(box.left >= 0 && box.top >= 0 && box.left + box.width <= 390 && box.top + box.height <= 780);
      assert.ok(![...boxes, ...dotBoxes].some((other) => other !== box && overlap(box, other)));
    }
  });
  fc.assert(property, { seed: 3, numRuns: 40, unbiased: true });
});

test('no crowd of reports moves a label, and no badge lies under a label or another badge', () => {
  const spots = fc.array(fc.tuple(fc.integer({ min: 100, max: 290 }), fc.integer({ min: 300, max: 480 })), {
    minLength: 20,
  });
  const property = fc.property(spots, spots, (gaugeSpots, areaSpots) => {
    const gauges = gaugeSpots.map(([x, y]) => gaugeAt(under(x, y)));
    const { labels, badges } = sceneOf(gauges, { areas: areaSpots.map(([x, y]) => under(x, y)) });
    assert.deepEqual(labels, sceneOf(gauges).labels);
    assert.ok(badges.length > 0);
    const boxes = [...labels.map(({ box }) => box), ...badges.map(squareAround)];
    assert.ok(boxes.every((box, at) => !boxes.slice(0, at).some((other) => overlap(box, other))));
  });
  fc.assert(property, { seed: 9, numRuns: 40 });
});
