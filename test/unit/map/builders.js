import { placeAt, viewOf } from '../../../rules/map/camera.js';
import { buildScene } from '../../../rules/map/scene.js';
import { US_UNITS } from '../../../rules/units.js';

export const NOW = new Date(2027, 0, 7, 12).getTime();
export const SIZE = { width: 390, height: 780 };
export const CENTER = { lat: 47, lon: -122 };
export const CLOSE = viewOf({ ...CENTER, zoom: 9 }, SIZE);

/** The `{lat, lon}` under a screen point. */
export const under = (x, y, view = CLOSE) => placeAt(view, x, y);

let count = 0;

/** A fresh gauge at normal flow. */
export const gaugeAt = (point, changes) => ({
  siteId: String(10_000_000 + count++),
  name: 'SAUK RIVER NEAR SAUK, WA',
  ...point,
  stateCd: 'WA',
  latestCfs: 1240,
  latestHeightFt: 3.2,
  latestAt: NOW,
  flowClass: 'normal',
  medianCfsToday: null,
  trend: 'steady',
  status: null,
  floodCategory: null,
  floodAlert: null,
  floodSeenAt: null,
  alertSeenAt: null,
  fetchedAt: NOW,
  ...changes,
});

export const NO_FLOW = { latestCfs: null, flowClass: 'unknown' };

export const sceneOf = (gauges, inputs) =>
  buildScene({ gauges, view: CLOSE, now: NOW, units: US_UNITS, ...inputs });

export const idsOf = (items) => items.map((item) => (item.gauge ?? item).siteId).sort();

export const FLOODING = { floodCategory: 'major', flowClass: 'veryHigh' };

export const coordsOf = (points, view = CLOSE) =>
  points.map(([x, y]) => under(x, y, view)).flatMap(({ lat, lon }) => [lon, lat]);
