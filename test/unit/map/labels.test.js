import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { viewOf } from '../../../rules/map/camera.js';
import { squareAround } from '../../../rules/map/boxes.js';
import { DAY, HOUR } from '../../../rules/time.js';
import { CENTER, FLOODING, gaugeAt, idsOf, NO_FLOW, NOW, sceneOf, SIZE, under } from './builders.js';

function wordsFor(changes, inputs) {
  const [label] = sceneOf([gaugeAt(CENTER, changes)], inputs).labels;
  if (!label) return undefined;
  const { strong, quiet, danger, name } = label.text;
  return [`${strong} ${quiet}`.trim(), danger, name].filter(Boolean).join(' / ');
}

const labeledIds = ({ labels }) => idsOf(labels.map((label) => label.mark));
const viewAt = (zoom) => viewOf({ ...CENTER, zoom }, SIZE);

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
  assert.equal(wordsFor({ ...NO_FLOW, status: 'ice' }), 'Ice at the gauge');
  assert.equal(wordsFor({ ...NO_FLOW, latestHeightFt: null }), 'No reading');
  assert.equal(wordsFor({ latestCfs: 938, status: 'unconfirmed' }), '938 cfs · unconfirmed');
  assert.equal(wordsFor({ latestAt: NOW - 3 * HOUR }), '1,240 cfs · stale');
  assert.equal(wordsFor({ latestAt: NOW - 3 * DAY }), '1,240 cfs · Jan 4');
  assert.equal(wordsFor({}, { units: { flowUnit: 'cms', heightUnit: 'm' } }), '35.1 m³/s');
});

test('a label keeps a number’s caveat, and gives the height when that leads', () => {
  assert.equal(wordsFor({ latestCfs: 140, caveat: 'over' }), 'over 140 cfs');
  assert.equal(wordsFor({ caveat: 'estimated' }), 'est. 1,240 cfs');
  assert.equal(wordsFor({ caveat: 'tidal' }), '1,240 cfs · tidal');
  assert.equal(wordsFor({ lead: 'height', latestAt: NOW - 36 * HOUR, heightAt: NOW }), '3.20 ft');
});

test('a label says that its gauge is flooding or under a warning, and days later that it was', () => {
  assert.equal(wordsFor(FLOODING), '1,240 cfs / Major flooding');
  assert.equal(wordsFor({ ...FLOODING, ...NO_FLOW }), '3.20 ft / Major flooding');
  assert.equal(wordsFor({ floodAlert: 'warning' }), '1,240 cfs / Flood warning');
  assert.equal(wordsFor(FLOODING, { now: NOW + 3 * DAY }), '1,240 cfs · Jan 7 / Was flooding');
});

test('from zoom 11 a label names its river, unless only the number has room', () => {
  assert.equal(wordsFor({}, { view: viewAt(10.9) }), '1,240 cfs');
  assert.equal(wordsFor({}, { view: viewAt(11) }), '1,240 cfs / Sauk River');
  const allButAStrip = [0, 404].map((top) => ({ left: 0, top, width: 390, height: 376 }));
  assert.equal(wordsFor({}, { view: viewAt(11), covered: allButAStrip }), '1,240 cfs');
});

test('below zoom 9 only the five worst floods and the gauge nearest the user are labeled', () => {
  const view = viewAt(8.9);
  const row = (y, changes) => [60, 260].map((x) => gaugeAt(under(x, y, view), changes));
  const worst = [100, 200].flatMap((y) => row(y, FLOODING));
  const [large, small] = row(300, { floodCategory: 'minor' });
  const [nearest, other] = row(600);
  const gauges = [{ ...small, latestCfs: 9 }, large, other, nearest, ...worst];
  const scene = sceneOf(gauges, { view, fix: under(30, 700, view) });
  assert.deepEqual(labeledIds(scene), idsOf([...worst, large, nearest]));
});

test('a forecast flood is neither thinned away nor left unlabeled for a larger river', () => {
  const peak = { forecastCategory: 'major', forecastPeakAt: Infinity };
  const creek = gaugeAt(CENTER, { ...peak, latestCfs: 9, medianCfsToday: 9 });
  const { labels } = sceneOf([gaugeAt(CENTER), creek]);
  assert.equal(labels[0].text.danger, 'Major flood forecast');
  assert.match(wordsFor({ ...peak, floodCategory: 'minor' }), /Flooding; major forecast/);
});

test('from zoom 6 a forecast flood is labeled too, after those that have begun', () => {
  const view = viewAt(6);
  const coming = gaugeAt(under(160, 600, view), { forecastCategory: 'major', forecastPeakAt: Infinity });
  const begun = [100, 200, 300, 400, 500].map((y) =>
    gaugeAt(under(160, y, view), { floodCategory: 'minor' }),
  );
  assert.deepEqual(
    labeledIds(sceneOf([coming, ...begun.slice(1)], { view })),
    idsOf([coming, ...begun.slice(1)]),
  );
  assert.deepEqual(labeledIds(sceneOf([coming, ...begun], { view })), idsOf(begun));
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
  const scene = sceneOf([height, flow], {
    covered: [BLOCKS.left, BLOCKS.above, BLOCKS.below],
    favoriteIds: new Set([height.siteId]),
  });
  assert.deepEqual(labeledIds(scene), [flow.siteId]);
});

test('the gauge nearest the user gets its label in any crowd, however small it is', () => {
  const nearest = gaugeAt(CENTER, NO_FLOW);
  const steps = [-75, -60, -45, -30, -15, 15, 30, 45, 60, 75];
  const crowd = steps.flatMap((east) => steps.map((south) => gaugeAt(under(195 + east, 390 + south))));
  const isLabeled = (inputs) => labeledIds(sceneOf([...crowd, nearest], inputs)).includes(nearest.siteId);
  assert.equal(isLabeled({}), false);
  assert.equal(isLabeled({ fix: under(195, 402) }), true);

  const flooding = gaugeAt(under(225, 390), FLOODING);
  const [{ box }] = sceneOf([...crowd, nearest, flooding], { fix: CENTER }).labels;
  assert.ok(!overlap(box, squareAround({ x: 225, y: 390, radius: 10 })));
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
    const dotBoxes = dots.map(({ x, y, size }) => squareAround({ x, y, radius: [5, 7, 9][size] }));
    assert.ok(boxes.length > 0);
    for (const box of boxes) {
      assert.ok(box.left >= 0 && box.top >= 0 && box.left + box.width <= 390 && box.top + box.height <= 780);
      assert.ok(![...boxes, ...dotBoxes].some((other) => other !== box && overlap(box, other)));
    }
  });
  fc.assert(property, { seed: 3, numRuns: 40, unbiased: true });
});

test('no crowd of reports moves a label', () => {
  const spots = fc.array(fc.tuple(fc.integer({ min: 100, max: 290 }), fc.integer({ min: 300, max: 480 })), {
    minLength: 20,
  });
  const property = fc.property(spots, spots, (gaugeSpots, areaSpots) => {
    const gauges = gaugeSpots.map(([x, y]) => gaugeAt(under(x, y)));
    const { labels, badges } = sceneOf(gauges, { areas: areaSpots.map(([x, y]) => under(x, y)) });
    assert.deepEqual(labels, sceneOf(gauges).labels);
    assert.ok(badges.length > 0);
  });
  fc.assert(property, { seed: 9, numRuns: 40 });
});
