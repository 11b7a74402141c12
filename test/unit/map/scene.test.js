import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { boxContains } from '../../../rules/geo.js';
import { viewOf } from '../../../rules/map/camera.js';
import { whyNoGauge } from '../../../rules/map/emptyView.js';
import { hitTest } from '../../../rules/map/hitTest.js';
import { listInView } from '../../../rules/map/listInView.js';
import { DAY, HOUR } from '../../../rules/time.js';
import { US_UNITS } from '../../../rules/units.js';
import { CENTER, CLOSE, FLOODING, gaugeAt, idsOf, NO_FLOW, NOW, sceneOf, SIZE, under } from './builders.js';

const FAR = viewOf({ ...CENTER, zoom: 5 }, SIZE);
const options = { seed: 7, numRuns: 40 };

const crowds = (view) =>
  fc
    .array(fc.tuple(fc.integer({ min: 150, max: 240 }), fc.integer({ min: 350, max: 430 })), {
      minLength: 80,
    })
    .map((spots) => spots.map(([x, y]) => gaugeAt(under(x + 0.3, y + 0.3, view))));

const markerFor = (changes) => sceneOf([gaugeAt(CENTER, changes)]).markers[0];

test('a marker is solid for 2 hours, hollow until a day, then small and gray', () => {
  const looks = [2 * HOUR, 2 * HOUR + 1, 24 * HOUR, 24 * HOUR + 1]
    .map((age) => markerFor({ flowClass: 'high', latestAt: NOW - age }))
    .map(({ flowClass, hollow, radius }) => [flowClass, hollow, radius === 7]);
  assert.deepEqual(looks, [
    ['high', false, true],
    ['high', true, true],
    ['high', true, true],
    ['unknown', false, false],
  ]);
});

test('dots grow with the river, and gray ones lie beneath, then smaller ones', () => {
  const kinds = [{ latestCfs: 6050 }, { latestCfs: 40, medianCfsToday: 900 }, { latestCfs: 3 }, NO_FLOW];
  const { markers } = sceneOf(kinds.map((kind) => gaugeAt(CENTER, kind)));
  assert.deepEqual(
    markers.map(({ name, radius }) => `${name} ${radius.toFixed(1)}`),
    ['unknown 3.5', 'normal 5.0', 'normal 7.0', 'normal 9.1'],
  );
});

test('a flooding gauge has its own mark, with or without a flow, and an outline of it days later', () => {
  const marksOf = (changes, now = NOW) => {
    const { markers, floods } = sceneOf([gaugeAt(CENTER, changes)], { now });
    return [...markers, ...floods].map(({ name }) => name);
  };
  assert.deepEqual(marksOf(FLOODING), ['flooding']);
  assert.deepEqual(marksOf({ ...NO_FLOW, floodCategory: 'minor' }), ['flooding']);
  assert.deepEqual(marksOf({ ...NO_FLOW, status: 'flood' }), ['flooding']);
  assert.deepEqual(marksOf(FLOODING, NOW + 3 * DAY), ['flooding-stale']);
  assert.deepEqual(marksOf({ floodCategory: 'action' }), ['normal']);
});

const keptOf = (gauges, inputs) => idsOf(sceneOf(gauges, { view: FAR, ...inputs }).dots);

test('thinning keeps the larger river whatever its class, and a tap lists what it hid', () => {
  const flume = gaugeAt(CENTER, { latestCfs: 3, medianCfsToday: 24, flowClass: 'veryLow' });
  const creek = gaugeAt(CENTER, { latestCfs: 400, flowClass: 'veryHigh' });
  const river = gaugeAt(CENTER, { latestCfs: 6050, flowClass: 'unknown' });
  const stage = gaugeAt(CENTER, { ...NO_FLOW, drainageSqMi: 9000 });
  const gauges = [flume, stage, river, creek];
  assert.deepEqual(keptOf(gauges), idsOf([river]));
  assert.deepEqual(hitTest(sceneOf(gauges, { view: FAR }), CENTER).gauges, [river, creek, flume, stage]);
  assert.deepEqual(keptOf(gauges, { favoriteIds: new Set([flume.siteId]) }), idsOf([river, flume]));
  assert.deepEqual(keptOf(gauges, { foundId: stage.siteId }), idsOf([river, stage]));
});

test('no flooding gauge is thinned away, and every gauge is listed by a tap on some dot', () => {
  const property = fc.property(crowds(FAR), fc.constantFrom(NOW, NOW + 3 * DAY), (crowd, now) => {
    const gauges = crowd.map((gauge, at) =>
      at % 4 ? gauge : { ...gauge, ...NO_FLOW, floodCategory: 'minor' },
    );
    const scene = sceneOf(gauges, { view: FAR, now });
    const drawn = scene.dots.map((dot) => dot.gauge);
    assert.ok(gauges.every((gauge) => !gauge.floodCategory || drawn.includes(gauge)));
    assert.equal(new Set(drawn.flatMap((gauge) => hitTest(scene, gauge).gauges)).size, gauges.length);
  });
  fc.assert(property, options);
});

test('a filter leaves only its gauges on the map, under a tap and in the list', () => {
  const kinds = [
    {},
    {},
    { risingSlowly: true },
    { trend: 'rising', latestAt: NOW - 3 * HOUR },
    FLOODING,
    { floodAlert: 'warning' },
  ];
  const gauges = kinds.map((kind) => gaugeAt(CENTER, kind));
  const [favorite, inRange, rising, staleRise, flooding, warned] = gauges;
  const range = { param: 'flow', low: 800, high: 1300 };
  const mine = {
    favoriteIds: new Set([favorite.siteId]),
    ranges: {
      [inRange.siteId]: range,
      [staleRise.siteId]: range,
      [favorite.siteId]: { ...range, high: 900 },
    },
  };
  const wanted = {
    all: gauges,
    favorites: [favorite],
    inRange: [inRange],
    rising: [rising],
    flooding: [flooding, warned],
  };
  for (const [filter, shown] of Object.entries(wanted)) {
    assert.deepEqual(idsOf(sceneOf(gauges, { filter, ...mine }).dots), idsOf(shown));
    const far = sceneOf(gauges, { filter, view: FAR, ...mine });
    assert.deepEqual(idsOf(hitTest(far, CENTER).gauges), idsOf(shown));
    assert.deepEqual(idsOf(listInView(far, NOW).gauges), idsOf(shown));
  }
});

test('a view with no gauge says why', () => {
  const why = (gauges, inputs) =>
    whyNoGauge({ gauges, view: CLOSE, complete: true, units: US_UNITS, now: NOW, ...inputs });
  const outside = gaugeAt(under(400, 390));
  assert.equal(why([gaugeAt(CENTER)]), null);
  assert.match(why([gaugeAt(CENTER)], { filter: 'flooding' }).message, /known to be flooding/);
  assert.match(why([outside], { complete: false }).message, /haven’t downloaded/);
  assert.match(why([outside]).message, /The nearest is 26.5 mi away/);
  assert.equal(why([outside]).nearest, outside);
  assert.match(why([gaugeAt({ lat: 39, lon: -77 })]).message, /^No gauge within 50 mi/);
});

test('panning never changes which gauges survive thinning', () => {
  const pans = fc.tuple(fc.integer({ min: 100, max: 290 }), fc.integer({ min: 200, max: 580 }));
  const property = fc.property(crowds(FAR), pans, (gauges, [x, y]) => {
    const panned = viewOf({ ...under(x, y, FAR), zoom: FAR.zoom + 1e-7 }, SIZE);
    const { dots } = sceneOf(gauges, { view: FAR });
    assert.ok(dots.length < gauges.length);
    assert.deepEqual(idsOf(sceneOf(gauges, { view: panned }).dots), idsOf(dots));
  });
  fc.assert(property, options);
});

test('from zoom 9 every gauge is drawn, and a tap on it reaches it', () => {
  const property = fc.property(crowds(CLOSE), (gauges) => {
    const scene = sceneOf(gauges);
    assert.equal(scene.markers[0].path.split('M').length - 1, gauges.length);
    for (const gauge of gauges) assert.ok(hitTest(scene, gauge).gauges.includes(gauge));
  });
  fc.assert(property, options);
});

test('the list holds exactly the gauges in the box, thinned or not, across 180° too', () => {
  const view = viewOf({ lat: 52, lon: 179, zoom: 4 }, SIZE);
  const spots = fc.tuple(fc.integer({ min: -300, max: 700 }), fc.integer({ min: -100, max: 1100 }));
  const property = fc.property(fc.array(spots, { minLength: 50 }), (points) => {
    const gauges = points.map(([x, y]) => gaugeAt(under(x + 0.5, y + 0.5, view)));
    const listed = listInView(sceneOf(gauges, { view }), NOW).gauges;
    assert.deepEqual(idsOf(listed), idsOf(gauges.filter((gauge) => boxContains(view.box, gauge))));
  });
  fc.assert(property, options);
});

test('the user is drawn with the fix’s accuracy, and only when in sight', () => {
  const { position } = sceneOf([], { fix: { ...CENTER, accuracyM: 2083 } });
  assert.deepEqual([position.x, position.y, Math.round(position.accuracyRadius)], [195, 390, 10]);
  assert.equal(sceneOf([], { fix: { lat: 39, lon: -77, accuracyM: 5 } }).position, null);
});
