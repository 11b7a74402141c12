import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { boxContains } from '../../../rules/geo.js';
import { viewOf } from '../../../rules/map/camera.js';
import { hitTest } from '../../../rules/map/hitTest.js';
import { listInView } from '../../../rules/map/listInView.js';
import { HOUR } from '../../../rules/time.js';
import { CENTER, CLOSE, gaugeAt, idsOf, NO_FLOW, NOW, sceneOf, SIZE, under } from './builders.js';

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

test('unknown gauges are small and lie beneath, except one that a flood has silenced', () => {
  const kinds = [{ ...NO_FLOW, status: 'flood' }, {}, NO_FLOW];
  const { markers } = sceneOf(kinds.map((kind) => gaugeAt(CENTER, kind)));
  assert.deepEqual(
    markers.map(({ name, radius }) => [name, radius]),
    [
      ['unknown', 4.2],
      ['normal', 7],
      ['flooded', 7],
    ],
  );
});

test('thinning keeps a searched gauge, a favorite, a flooded one, then a ranked one, whatever its class', () => {
  const kinds = [NO_FLOW, { flowClass: 'low' }, { flowClass: 'veryHigh' }, { ...NO_FLOW, status: 'flood' }];
  const [unknown, low, veryHigh, flooded] = kinds.map((kind) => gaugeAt(CENTER, kind));
  const kept = (gauges, inputs) => sceneOf(gauges, { view: FAR, ...inputs }).dots.map((dot) => dot.gauge);
  const favoriteIds = new Set([unknown.siteId]);
  assert.deepEqual(kept([unknown, low, veryHigh]), [low]);
  assert.deepEqual(kept([low, flooded]), [flooded]);
  assert.deepEqual(kept([flooded, unknown], { favoriteIds }), [unknown]);
  assert.deepEqual(kept([unknown, low], { favoriteIds, foundId: low.siteId }), [low]);
});

test('the same gauges are thinned anew when a favorite, the search or the time changes', () => {
  const gauges = [gaugeAt(CENTER, { latestAt: NOW - HOUR }), gaugeAt(CENTER)];
  const { siteId } = gauges[1];
  const changes = [
    {},
    { favoriteIds: new Set([siteId]) },
    {},
    { foundId: siteId },
    {},
    { now: NOW + 1.5 * HOUR },
  ];
  const kept = changes.map((inputs) =>
    gauges.indexOf(sceneOf(gauges, { view: FAR, ...inputs }).dots[0].gauge),
  );
  assert.deepEqual(kept, [0, 1, 0, 1, 0, 1]);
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
    const listed = listInView(sceneOf(gauges, { view }), gauges).gauges;
    assert.deepEqual(idsOf(listed), idsOf(gauges.filter((gauge) => boxContains(view.box, gauge))));
  });
  fc.assert(property, options);
});

test('a tap takes the nearest gauge within 22 dp, a label’s own gauge, or a whole stack', () => {
  const [alone, lower, upper] = [under(100, 100), under(100, 300), under(102, 301)].map((at) => gaugeAt(at));
  const scene = sceneOf([alone, lower, upper]);
  assert.deepEqual(hitTest(scene, under(79, 100)), { gauges: [alone] });
  assert.equal(hitTest(scene, under(77, 100)), null);
  assert.deepEqual(hitTest(scene, under(160, 100)), { gauges: [alone] });
  assert.deepEqual(hitTest(scene, under(102, 303)), { gauges: [upper, lower] });
});

test('a report area can be tapped even with a gauge at its center and another on its rim', () => {
  const area = { ...under(195, 390), label: 'near Puyallup River', count: 2 };
  const gauges = [gaugeAt(under(195, 390)), gaugeAt(under(217, 368))];
  const scene = sceneOf(gauges, { areas: [area] });
  const [badge] = scene.badges;
  assert.deepEqual(hitTest(scene, under(badge.x, badge.y)), { area });
  assert.deepEqual(hitTest(scene, under(195, 418)), { area });
  assert.deepEqual(hitTest(scene, under(195, 392)), { gauges: [gauges[0]] });
  assert.deepEqual(listInView(scene, gauges).areas, [area]);
});

test('a lone report area keeps its badge among gauges that leave it no room', () => {
  const around = [-28, 0, 28].flatMap((east) => [-28, 0, 28].map((south) => under(195 + east, 390 + south)));
  const scene = sceneOf(
    around.map((point) => gaugeAt(point)),
    { areas: [CENTER] },
  );
  assert.deepEqual(
    scene.badges.map((badge) => badge.area),
    [CENTER],
  );
});

test('far out, a crowd of report areas is thinned to the busiest, and the list still has them all', () => {
  const view = viewOf({ ...CENTER, zoom: 7 }, SIZE);
  const areas = Array.from({ length: 64 }, (_, n) => ({
    ...under(165 + 8 * (n % 8), 360 + 8 * Math.floor(n / 8), view),
    count: n === 20 ? 5 : 1,
  }));
  const scene = sceneOf([], { areas, view });
  const drawn = scene.circles.map((circle) => circle.area);
  assert.ok(drawn.length <= 4 && drawn.includes(areas[20]));
  assert.deepEqual(listInView(scene, []).areas, areas);
  assert.equal(sceneOf([], { areas }).circles.length, areas.length);
});

test('a report circle holds its whole 0.05° cell at any zoom', () => {
  const puertoRico = { lat: 18.2, lon: -66.5 };
  for (const zoom of [7, 10, 13]) {
    const scene = sceneOf([], { view: viewOf({ ...puertoRico, zoom }, SIZE), areas: [puertoRico] });
    assert.deepEqual(hitTest(scene, { lat: 18.225, lon: -66.475 }), { area: puertoRico });
  }
});

test('the user is drawn with the fix’s accuracy, and only when in sight', () => {
  const { position } = sceneOf([], { fix: { ...CENTER, accuracyM: 2083 } });
  assert.deepEqual([position.x, position.y, Math.round(position.accuracyRadius)], [195, 390, 10]);
  assert.equal(sceneOf([], { fix: { lat: 39, lon: -77, accuracyM: 5 } }).position, null);
});
