import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { boxContains } from '../../../rules/geo.js';
import {
  cameraOfRegion,
  cameraShowing,
  countryCamera,
  driftOf,
  hasOutrun,
  screenPoint,
  viewOf,
} from '../../../rules/map/camera.js';
import { CLOSE, SIZE, under } from './builders.js';

const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);
const cameras = fc.record({ lat: between(-15, 70), lon: between(-180, 180), zoom: between(4, 16) });
const options = { seed: 2, numRuns: 300 };

const assertNear = (actual, expected, within) =>
  assert.ok(Math.abs(actual - expected) <= within, `${actual} is not within ${within} of ${expected}`);

/** What react-native-maps reports for a camera on each platform. */
function regionsOf(camera) {
  const [west, south, east, north] = viewOf(camera, SIZE).box;
  const span = (east - west + 360) % 360;
  const latitudes = { latitude: (north + south) / 2, latitudeDelta: north - south };
  return [
    { ...latitudes, longitude: camera.lon, longitudeDelta: east - west },
    { ...latitudes, longitude: west + span / 2, longitudeDelta: span },
  ];
}

function assertRecovered(camera) {
  for (const region of regionsOf(camera)) {
    const recovered = cameraOfRegion(region, SIZE.width);
    const { x, y } = screenPoint(viewOf(camera, SIZE), recovered);
    assertNear(x, SIZE.width / 2, 0.01);
    assertNear(y, SIZE.height / 2, 0.01);
    assertNear(recovered.zoom, camera.zoom, 0.0051);
    assert.ok(Math.abs(recovered.lon) <= 180);
  }
}

test('a region gives back its camera on both platforms', () => {
  fc.assert(fc.property(cameras, assertRecovered), options);
});

test('a view across 180° keeps both sides next to each other', () => {
  const aleutians = { lat: 52, lon: -179.5, zoom: 6 };
  assertRecovered(aleutians);
  const view = viewOf(aleutians, SIZE);
  const amchitka = { lat: 51.5, lon: 179 };
  assert.ok(view.box[0] > view.box[2]);
  assert.ok(boxContains(view.box, amchitka));
  assertNear(screenPoint(view, amchitka).x, 195 - (1.5 / 360) * 256 * 64, 0.01);
});

test('a map that rounds to whole pixels is still at zoom 9', () => {
  const [region] = regionsOf(CLOSE);
  assert.equal(
    cameraOfRegion({ ...region, longitudeDelta: region.longitudeDelta * 1.001 }, SIZE.width).zoom,
    9,
  );
});

test('drift lays every point of an old scene exactly on the moved map', () => {
  const moves = fc.record({ x: between(0, 390), y: between(0, 780), zoom: between(-1, 1) });
  const property = fc.property(cameras, moves, moves, (camera, move, drawn) => {
    const view = viewOf(camera, SIZE);
    const moved = { ...under(move.x, move.y, view), zoom: camera.zoom + move.zoom };
    const drift = driftOf(view, viewOf(moved, SIZE));
    const truth = screenPoint(viewOf(moved, SIZE), under(drawn.x, drawn.y, view));
    assertNear(195 + drift.x + (drawn.x - 195) * drift.scale, truth.x, 0.01);
    assertNear(390 + drift.y + (drawn.y - 390) * drift.scale, truth.y, 0.01);
  });
  fc.assert(property, options);
});

test('only a long pan or a deep pinch outruns a scene', () => {
  assert.equal(hasOutrun(CLOSE, viewOf({ ...under(300, 500), zoom: 9.2 }, SIZE)), false);
  assert.equal(hasOutrun(CLOSE, viewOf({ ...under(400, 390), zoom: 9 }, SIZE)), true);
  assert.equal(hasOutrun(CLOSE, viewOf({ ...CLOSE, zoom: 8.3 }, SIZE)), true);
});

test('the whole country fits a narrow phone', () => {
  const { box } = viewOf(countryCamera(320), { width: 320, height: 500 });
  assert.ok(boxContains(box, { lat: 48.4, lon: -124.7 }));
  assert.ok(boxContains(box, { lat: 44.8, lon: -67 }));
});

test('a place can be put part of the way down the screen', () => {
  const place = under(20, 700);
  const { x, y } = screenPoint(viewOf(cameraShowing(CLOSE, place, 0.3), SIZE), place);
  assertNear(x, 20, 0.01);
  assertNear(y, 234, 0.01);
});
