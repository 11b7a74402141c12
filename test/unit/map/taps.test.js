import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { viewOf } from '../../../rules/map/camera.js';
import { hitTest } from '../../../rules/map/hitTest.js';
import { listInView, placeOfArea } from '../../../rules/map/listInView.js';
import { highlightOf } from '../../../rules/map/rivers.js';
import { tileAt } from '../../../rules/rivers/tiles.js';
import { US_UNITS } from '../../../rules/units.js';
import { CENTER, coordsOf, gaugeAt, NOW, sceneOf, SIZE, under } from './builders.js';

const only = (hit) => ({ gauges: [], areas: [], spots: [], ...hit });

const CREEK_VIEW = viewOf({ ...CENTER, zoom: 14 }, SIZE);
const lineAt = (y, levelPath) => ({
  order: 2,
  levelPath,
  coords: coordsOf(
    [
      [190, y],
      [300, y],
    ],
    CREEK_VIEW,
  ),
});
const tileOf = (lines, banks = []) => ({ key: tileAt(CENTER, 7), lines, banks, gauges: [] });

test('a tap takes the nearest gauge within 22 dp, a label’s own gauge, or a whole stack', () => {
  const [alone, lower, upper] = [under(100, 100), under(100, 300), under(102, 301)].map((at) => gaugeAt(at));
  const scene = sceneOf([alone, lower, upper]);
  assert.deepEqual(hitTest(scene, under(79, 100)), only({ gauges: [alone] }));
  assert.equal(hitTest(scene, under(77, 100)), null);
  assert.deepEqual(hitTest(scene, under(160, 100)), only({ gauges: [alone] }));
  assert.deepEqual(hitTest(scene, under(102, 303)), only({ gauges: [upper, lower] }));
});

test('a report area can be tapped even with a gauge at its center and another on its rim', () => {
  const area = { ...CENTER, count: 2 };
  const gauges = [gaugeAt(CENTER), gaugeAt(under(217, 368))];
  const scene = sceneOf(gauges, { areas: [area] });
  const [badge] = scene.badges;
  assert.deepEqual(hitTest(scene, under(badge.x, badge.y)), only({ areas: [area] }));
  assert.deepEqual(hitTest(scene, under(195, 418)), only({ areas: [area] }));
  assert.deepEqual(hitTest(scene, under(195, 392)), only({ gauges: [gauges[0]] }));
});

test('at every zoom from 7, a tap on some badge reaches a creek’s report beside busier areas and among gauges', () => {
  const near = (reach) =>
    fc.tuple(fc.integer({ min: -reach, max: reach }), fc.integer({ min: -reach, max: reach }));
  const zooms = fc.integer({ min: 14, max: 32 }).map((halves) => halves / 2);
  const others = fc.uniqueArray(near(2), { selector: String, minLength: 1, maxLength: 12 });
  const property = fc.property(
    zooms,
    near(24),
    others,
    fc.array(near(70), { maxLength: 25, size: 'max' }),
    (zoom, offset, cells, spots) => {
      const shifted = ([east, north], step) => ({
        lat: CENTER.lat + north * step,
        lon: CENTER.lon + east * step,
      });
      const view = viewOf({ ...shifted(offset, 0.001), zoom }, SIZE);
      const creek = { ...CENTER, count: 1 };
      const areas = [...cells.map((cell) => ({ ...shifted(cell, 0.05), count: 9 })), creek];
      const gauges = spots.map(([east, south]) => gaugeAt(under(195 + east, 390 + south, view)));
      const scene = sceneOf(gauges, { view, areas });
      assert.ok(scene.badges.some(({ x, y }) => hitTest(scene, under(x, y, view)).areas.includes(creek)));
      assert.ok(listInView(scene, NOW).areas.includes(creek));
    },
  );
  fc.assert(property, { seed: 5, numRuns: 400 });
});

test('far out, a crowd of report areas is drawn as its busiest few', () => {
  const view = viewOf({ ...CENTER, zoom: 7 }, SIZE);
  const areas = Array.from({ length: 64 }, (_, n) => ({
    ...under(165 + 8 * (n % 8), 360 + 8 * Math.floor(n / 8), view),
    count: n === 20 ? 5 : 1,
  }));
  const { circles, badges } = sceneOf([], { areas, view });
  assert.ok(circles.length <= 4 && circles.some((circle) => circle.areas[0] === areas[20]));
  assert.equal(badges.flatMap((badge) => badge.areas).length, areas.length);
  assert.equal(sceneOf([], { areas }).circles.length, areas.length);
});

test('an area on the screen keeps a badge when its busier neighbor is off it', () => {
  for (let west = 0; west < 96; west += 8) {
    const view = viewOf({ lat: 47, lon: -122 - west / 90, zoom: 7 }, SIZE);
    const creek = { ...under(15, 390, view), count: 1 };
    const { badges } = sceneOf([], { view, areas: [{ ...under(-60, 390, view), count: 9 }, creek] });
    assert.ok(badges.some((badge) => badge.areas.includes(creek)));
  }
});

test('a report circle holds its whole 0.05° cell at any zoom', () => {
  const puertoRico = { lat: 18.2, lon: -66.5 };
  for (const zoom of [7, 10, 13]) {
    const scene = sceneOf([], { view: viewOf({ ...puertoRico, zoom }, SIZE), areas: [puertoRico] });
    assert.deepEqual(hitTest(scene, { lat: 18.225, lon: -66.475 }).areas, [puertoRico]);
  }
});

test('areas in a list are told apart by the nearest gauge', () => {
  const placeOf = (lat, lon) => placeOfArea({ lat, lon }, [gaugeAt(CENTER)], US_UNITS);
  assert.equal(placeOf(47, -122), 'Near the Sauk River gauge');
  assert.equal(placeOf(47.05, -122), '3.5 mi north of the Sauk River gauge');
  assert.match(placeOf(46.9, -122.15), / southwest of /);
  assert.equal(placeOf(40, -100), null);
});

test('a tap on a river takes its line, inside a report circle too, and between a wide river’s banks', () => {
  const [creek, river] = [lineAt(300, 1), lineAt(500, 2)];
  const outline = [
    [190, 440],
    [300, 440],
    [300, 560],
    [190, 560],
    [190, 440],
  ];
  const tiles = [tileOf([creek, river], [{ levelPaths: [2], rings: [coordsOf(outline, CREEK_VIEW)] }])];
  const scene = sceneOf([], { view: CREEK_VIEW, areas: [CENTER] });
  const tapAt = (y) => hitTest(scene, under(200, y, CREEK_VIEW), tiles);
  assert.deepEqual(tapAt(311), { line: creek });
  assert.deepEqual(tapAt(314), only({ areas: [CENTER] }));
  assert.deepEqual(tapAt(450), { line: river });
});

test('a highlight has every line of the creek’s river, or just its own line where it has none', () => {
  const tiles = [tileOf([lineAt(100, 1), lineAt(200, 1), lineAt(300, null), lineAt(400, null)])];
  const pathFor = (y, levelPath) =>
    highlightOf({ ...under(200, y, CREEK_VIEW), levelPath }, tiles, CREEK_VIEW).path;
  assert.equal(pathFor(100, 1), 'M1900 1000l1100 0M1900 2000l1100 0');
  assert.equal(pathFor(300, null), 'M1900 3000l1100 0');
});

test('a saved spot has a pin, a label and a row, and the user’s own mark can be tapped', () => {
  const spot = { id: 'ford', label: 'Second ford', creek: under(100, 200) };
  const scene = sceneOf([], { spots: [spot], fix: CENTER });
  assert.deepEqual(scene.labels[0].text, { name: 'Second ford' });
  assert.deepEqual(hitTest(scene, spot.creek), only({ spots: [spot] }));
  assert.deepEqual(hitTest(scene, under(150, 200)), only({ spots: [spot] }));
  assert.deepEqual(listInView(scene, NOW).spots, [spot]);
  assert.deepEqual(hitTest(scene, CENTER), { isUser: true });
});
