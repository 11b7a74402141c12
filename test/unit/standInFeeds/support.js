import { startFeeds } from '../../../dev/server/feeds/index.js';
import { createSampleWorld } from '../../../dev/server/world/sample.js';

export const NOW = Date.UTC(2027, 0, 7, 19, 5);
export const world = createSampleWorld({ gaugeCount: 120, now: NOW });
export const potomac = world.site('01646500');

export const BOX = [-77.6, 38.7, -76.9, 39.3];
export const NORMALS =
  '/statistics/v0/observationNormals?parameter_code=00060&normal_type=DOY&computation_type=percentile';
export const REPORT = '/resources/downloads/reports/nwps_all_gauges_report.csv';
export const UPSTREAM = '/nldi/linked-data/nwissite/USGS-01646500/navigation/UM/nwissite?f=json&distance=500';

export const usgsPath = (collection, query) => `/ogcapi/v1/collections/${collection}/items?f=json&${query}`;
export const fabricPath = (collection, query) =>
  `/fabric/pygeoapi/collections/${collection}/items?f=json&bbox=${BOX}&${query}`;
export const weatherPath = ({ lat, lon }, query) => `/v1/forecast?latitude=${lat}&longitude=${lon}&${query}`;
export const ALERTS = '/alerts/active?status=actual';

export const nextOf = (body) => body.links.find(({ rel }) => rel === 'next')?.href;

/** Feeds that close with the test, on a clock that it can set, and ways to call them. */
export async function openFeeds(t, options) {
  const clock = { time: NOW };
  const feeds = await startFeeds({ world, now: () => clock.time, ...options });
  t.after(feeds.close);

  const get = (path, init) =>
    fetch(new URL(path, feeds.url), { headers: { 'X-Api-Key': 'key', 'User-Agent': 'Creekword' }, ...init });
  const json = async (path) => (await get(path)).json();
  const rows = async (path) => (await json(path)).features.map((feature) => feature.properties);
  const status = async (path, init) => (await get(path, init)).status;
  return { feeds, clock, get, json, rows, status };
}
