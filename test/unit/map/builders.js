import { latOfMercator, lonOfMercator } from '../../../rules/geo.js';
import { viewOf } from '../../../rules/map/camera.js';
import { buildScene } from '../../../rules/map/scene.js';
import { US_UNITS } from '../../../rules/units.js';

export const NOW = new Date(2027, 0, 7, 12).getTime();
export const SIZE = { width: 390, height: 780 };
export const CENTER = { lat: 47, lon: -122 };
export const CLOSE = viewOf({ ...CENTER, zoom: 9 }, SIZE);

/** The `{lat, lon}` under a screen point. */
export const under = (x, y, view = CLOSE) => ({
  lat: latOfMercator(view.y + (y - view.height / 2) / view.scale),
  lon: lonOfMercator(view.x + (x - view.width / 2) / view.scale),
});

let count = 0;

/** A fresh gauge at normal flow. */
export const gaugeAt = (point, changes) => ({
  siteId: String(10_000_000 + count++),
  ...point,
  stateCd: 'WA',
  latestCfs: 1240,
  latestHeightFt: 3.2,
  latestAt: NOW,
  flowClass: 'normal',
  status: null,
  ...changes,
});

export const NO_FLOW = { latestCfs: null, flowClass: 'unknown' };

export const sceneOf = (gauges, inputs) =>
  buildScene({ gauges, view: CLOSE, now: NOW, units: US_UNITS, ...inputs });

export const idsOf = (items) => items.map((item) => (item.gauge ?? item).siteId).sort();
