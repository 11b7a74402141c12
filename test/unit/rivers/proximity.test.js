import assert from 'node:assert/strict';
import { test } from 'node:test';
import { couldChange, judgeFix, locateWater } from '../../../rules/rivers/proximity.js';
import { tileAt, tileBox } from '../../../rules/rivers/tiles.js';
import { fineTilesOf, flowline, moved, outline, positionsFrom, tileOf } from './water.js';

// Everything is laid out in meters from the south-west corner of one tile, which is 15 km wide.
const HOME = '11/585/783';
const [west, south] = tileBox(HOME);
const CORNER = { lat: south, lon: west };

const at = (east, north) => moved(CORNER, east, north);
const path = (...offsets) => positionsFrom(CORNER, offsets);
const rectangle = (left, bottom, right, top) =>
  path([left, bottom], [right, bottom], [right, top], [left, top]);
const gaugeAt = (siteId, east, north, drainageSqMi = null, name = 'BIG R AT TOWN, MD') => ({
  siteId,
  name,
  ...at(east, north),
  drainageSqMi,
});

async function scene(features, gauges = []) {
  const tiles = await fineTilesOf(CORNER, 20000, features, gauges);
  const locate = (east, north, options) => locateWater({ point: at(east, north), gauges, tiles, ...options });
  return { tiles, locate };
}

function assertTooFar(place, meters) {
  assert.equal(place.kind, 'tooFar');
  assert.ok(Math.abs(place.meters - meters) < 0.5 + meters / 1000, `${place.meters} m, not ${meters} m`);
}

const BIG = { levelpathi: 1, gnis_name: 'Big River', streamorde: 6, totdasqkm: 26000 };
const bigRiver = flowline(path([-19000, 1000], [19000, 1000]), BIG);
const creek = flowline(path([3000, 6000], [3000, 1000]), {
  levelpathi: 2,
  gnis_name: 'Mill Creek',
  totdasqkm: 26,
});

test('a fix must be at most 30 s old, with a known accuracy of 50 m or better', () => {
  const judge = (accuracyM, ageMs = 0) => judgeFix({ accuracyM, at: 1e12 - ageMs }, 1e12);
  assert.equal(judge(50, 30000), 'good');
  for (const accuracy of [51, 0, -1, null, undefined, NaN]) assert.equal(judge(accuracy), 'rough');
  for (const age of [30001, -3600000, NaN]) assert.equal(judge(5, age), 'searching');
  assert.equal(judgeFix(null, 1e12), 'searching');
});

test('30 m from the middle of a long segment passes, and 31 m fails', async () => {
  const { locate } = await scene({ lines: [bigRiver] });
  assert.deepEqual(locate(7000, 1030), { kind: 'atWater', gauge: null, riverName: 'Big River' });
  assertTooFar(locate(7000, 1031), 31);
  assertTooFar(locate(7000, 800), 200);
});

test('a gauge needs no tile, and without one nobody is called too far', () => {
  const gauge = { siteId: '15266300', lat: 60.48, lon: -151.08 };
  const locate = (north) => locateWater({ point: moved(gauge, 0, north), gauges: [gauge], tiles: [] });
  assert.deepEqual(locate(30), { kind: 'atWater', gauge, riverName: null });
  assert.deepEqual(locate(31), { kind: 'noRiverMap' });
});

test('a missing, partial, coarse or empty map is no river map', async () => {
  const { tiles, locate } = await scene({ lines: [bigRiver] });
  const home = tiles.find((tile) => tile.key === HOME);
  assertTooFar(locate(40, 3000, { tiles: [home] }), 2000);
  assert.equal(locate(20, 3000, { tiles: [home] }).kind, 'noRiverMap', 'water may lie across the edge');
  assert.equal(locate(20, 1000, { tiles: [{ ...home, partial: true }] }).kind, 'atWater');

  const coarse = await tileOf(tileAt(at(40, 3000), 9), { lines: [bigRiver] });
  const others = tiles.filter((tile) => tile !== home);
  for (const held of [others, [{ ...home, partial: true }], [coarse], [await tileOf(HOME, {})]]) {
    assert.equal(locate(40, 3000, { tiles: held }).kind, 'noRiverMap');
  }
});

test('a wide river is measured to its banks and its islands', async () => {
  const areas = [outline([rectangle(-9000, 600, 9000, 1400), rectangle(5000, 1100, 6000, 1300)])];
  const { locate } = await scene({ lines: [bigRiver], areas });
  for (const north of [1200, 1430, 570]) assert.equal(locate(1000, north).riverName, 'Big River');
  assert.equal(locate(0, 1200).kind, 'atWater', 'on the seam between two tiles');
  assertTooFar(locate(1000, 1431), 31);
  assert.equal(locate(5500, 1130).kind, 'atWater');
  assertTooFar(locate(5500, 1200), 100);
});

test('a dammed reach is river; a closed pond, a marsh, the sea and a pipeline are not', async () => {
  const pond = (properties) => [outline([rectangle(5000, 5000, 6000, 6000)], properties)];
  const across = (ftype) => [bigRiver, flowline(path([5000, 5500], [6000, 5500]), { ftype })];
  const cases = [
    ['atWater', { lakes: pond({ ftype: 'LakePond', onoffnet: 1 }) }],
    ['atWater', { lakes: pond({ ftype: 'Reservoir', onoffnet: 1 }) }],
    ['atWater', { lines: across('CanalDitch') }],
    ['tooFar', { lakes: pond({ ftype: 'LakePond', onoffnet: 0 }) }],
    ['tooFar', { lakes: pond({ ftype: 'SwampMarsh', onoffnet: 1 }) }],
    ['tooFar', { areas: pond({ ftype: 'SeaOcean' }) }],
    ['tooFar', { lines: across('Pipeline') }],
    ['tooFar', { lines: across('Coastline') }],
  ];
  for (const [kind, features] of cases) {
    const { locate } = await scene({ lines: [bigRiver], ...features });
    assert.equal(locate(5500, 5500).kind, kind, JSON.stringify(features));
  }
});

test('an edge made by clipping is not a bank', async () => {
  // A horseshoe whose two arms reach into the tile from the west, 1,800 m apart.
  const outer = [
    [900, 5000],
    [-900, 5000],
    [-900, 7000],
    [900, 7000],
  ];
  const inner = [
    [900, 6900],
    [-800, 6900],
    [-800, 5100],
    [900, 5100],
  ];
  const { locate } = await scene({ lines: [bigRiver], areas: [outline([path(...outer, ...inner)])] });
  for (const east of [-10, 0, 10]) assertTooFar(locate(east, 6000), 800 + east);
});

test('a report belongs to the nearest gauge on its river within 10 miles, or to the one it came from', async () => {
  const near = gaugeAt('00000001', 100, 1060, 10000);
  const far = gaugeAt('00000002', -9000, 1060, 9000);
  const onCreek = gaugeAt('00000003', 3090, 1070, 11);
  const { locate } = await scene({ lines: [bigRiver, creek] }, [far, onCreek, near]);
  assert.equal(locate(3200, 1000).gauge, near, 'not the closer gauge, which measures the creek');
  assert.equal(locate(3200, 1000, { preferredSiteId: far.siteId }).gauge, far);
  assert.equal(locate(3200, 1000, { preferredSiteId: onCreek.siteId }).gauge, near);
  assert.equal(locate(3020, 1005, { preferredSiteId: onCreek.siteId }).gauge, onCreek, 'at the mouth');
  assert.equal(locate(3000, 5000).gauge, onCreek);
  assert.deepEqual(locate(3090, 1080), { kind: 'atWater', gauge: onCreek, riverName: 'Mill Creek' });
  assert.equal(locate(16150, 1000).gauge, near);
  assert.equal(locate(16250, 1000, { preferredSiteId: near.siteId }).gauge, null);
  assertTooFar(locate(100, 1160), 100);
});

test("a wide river's bank beside a creek's mouth is still the wide river", async () => {
  const gauges = [gaugeAt('00000001', 100, 1410, 10000), gaugeAt('00000003', 3010, 2500, 11)];
  const areas = [outline([rectangle(-9000, 600, 9000, 1400)])];
  const bentCreek = flowline(path([3000, 6000], [3000, 1400], [3000, 1000]), creek.properties);
  const { locate } = await scene({ lines: [bigRiver, bentCreek], areas }, gauges);
  assert.equal(locate(3060, 1410).gauge, gauges[0]);
  assert.equal(locate(3005, 1200).gauge, gauges[0]);
  assert.equal(locate(3005, 1500).gauge, gauges[1]);
});

test("a coarse tile does not give a creek's gauge to the big river beside it", async () => {
  const gauges = [gaugeAt('00000001', 100, 1060, 10000), gaugeAt('00000003', 3090, 1070, 11, 'MILL CR')];
  const noDrainage = gaugeAt('00000004', 3050, 1300, null, 'MILL CR NR TOWN, MD');
  const riversIn = async (key, lines) =>
    (await tileOf(key, { lines }, [...gauges, noDrainage])).gauges.map(({ levelPath }) => levelPath);
  assert.deepEqual(await riversIn(HOME, [bigRiver, creek]), [1, 2, 2]);
  for (const z of [7, 9]) assert.deepEqual(await riversIn(tileAt(gauges[0], z), [bigRiver]), [1]);
});

test("a gauge's river is found by drainage area, else by name, else as an unnamed line, and a flume has none", async () => {
  const unnamed = flowline(path([6000, 6000], [6000, 1000]), { levelpathi: 3 });
  async function riverOf(...gauge) {
    const tile = await tileOf(HOME, { lines: [bigRiver, creek, unnamed] }, [gaugeAt('00000001', ...gauge)]);
    return tile.gauges[0]?.levelPath ?? null;
  }
  assert.equal(await riverOf(3010, 1300, 10000, 'OLD NAME R AT TOWN'), 1);
  assert.equal(await riverOf(3010, 1300), 1);
  assert.equal(await riverOf(3010, 1510), null);
  assert.equal(await riverOf(6090, 1020, 2, 'SPRING BRANCH AT TOWN'), 3);
  assert.equal(await riverOf(6110, 1020, 2, 'SPRING BRANCH AT TOWN'), null);
  for (const sqMi of [null, 10000])
    assert.equal(await riverOf(100, 1020, sqMi, 'BIG RIVER FLUME AT TOWN'), null);
});

test('an answer waits only for tiles that could change it', async () => {
  const [near, acrossEdge] = [gaugeAt('00000001', 5000, 1060), gaugeAt('00000002', -900, 1060)];
  const gauges = [near, acrossEdge];
  const home = await tileOf(HOME, { lines: [bigRiver] }, gauges);
  function kindAt(east, north, { awaitedKeys = [tileAt(acrossEdge, 11)], ...options } = {}) {
    const known = { point: at(east, north), gauges, tiles: [home], ...options };
    const place = locateWater(known);
    return couldChange(place, known, awaitedKeys) ? 'loading' : place.kind;
  }
  assert.equal(kindAt(5000, 1060, { tiles: [], awaitedKeys: [HOME] }), 'atWater');
  assert.equal(kindAt(4000, 1000, { tiles: [], awaitedKeys: [HOME] }), 'loading');
  assert.equal(kindAt(4000, 1000), 'atWater');
  assert.equal(kindAt(4000, 1000, { preferredSiteId: acrossEdge.siteId }), 'loading');
  assert.equal(kindAt(500, 1000), 'loading');
  assert.equal(kindAt(500, 1000, { preferredSiteId: near.siteId }), 'atWater');
  assert.equal(kindAt(500, 1200), 'tooFar');
  assert.equal(kindAt(100, 1200), 'loading');
});
