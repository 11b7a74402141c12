// One small request for each kind of answer that the server relies on, all about one well-kept gauge.
import { areaOf, boxAround } from '../../rules/geo.js';
import { DAY } from '../../rules/time.js';
import { createFabric } from './fabric.js';
import { createNldi } from './nldi.js';
import { createNwps } from './noaa/nwps.js';
import { hasValue } from './noaa/points.js';
import { createNws } from './nws.js';
import { createOpenMeteo } from './openMeteo.js';
import { fetchCatalog } from './usgs/catalog.js';
import { toLocationId } from './usgs/ids.js';
import { fetchLatest, fetchReadings } from './usgs/readings.js';
import { fetchNormals } from './usgs/statistics.js';

const GAUGE = { siteId: '01646500', lid: 'BRKM2', lat: 38.9498, lon: -77.1276 };
const REPORT_OPENING = { Range: 'bytes=0-65535' };

/** Adapters skip the rows that they cannot read, so a changed format shows as nothing found. */
function found(value, what) {
  if (value === null || value === undefined) throw new Error(`No ${what} could be read from its answer.`);
  return value;
}

function counted(list, what) {
  found(list?.[0], what);
  return `${what}: ${list.length}`;
}

/** Narrows a request for the whole country to the one gauge. */
const aboutGaugeOnly = (feedClient) => ({
  getJson(address, options) {
    const url = new URL(address);
    url.searchParams.set('monitoring_location_id', toLocationId(GAUGE.siteId));
    return feedClient.getJson(url.href, options);
  },
});

const valuesIn = (readingsById) => [...readingsById.values()].flat().flatMap(({ value }) => value ?? []);

function usgsChecks({ settings, feedClient, now }) {
  const { siteId } = GAUGE;
  const connection = { service: 'USGS', feedClient, baseUrl: settings.usgsUrl, apiKey: settings.usgsApiKey };
  const narrowed = { ...connection, feedClient: aboutGaugeOnly(feedClient) };
  let seriesIds = [];

  // They read height, because ice can blank a working gauge's flow.
  return {
    async 'USGS catalog'() {
      const site = found((await fetchCatalog(narrowed))[0], 'site');
      seriesIds = site.seriesIds.height;
      return site.name;
    },
    async 'USGS latest values'() {
      return `${found(valuesIn(await fetchLatest(narrowed, ['height']))[0], 'height')} ft`;
    },
    async 'USGS readings'() {
      if (seriesIds.length === 0) throw new Error('Not asked, because the catalog named no series.');
      const series = seriesIds.map((seriesId) => ({ siteId, seriesId, param: 'height' }));
      const readings = await fetchReadings(connection, series, { from: now() - DAY, to: now() });
      return counted(valuesIn(readings), 'readings');
    },
    async 'USGS statistics'() {
      const normals = await fetchNormals(connection, [siteId], { from: now() - DAY, to: now() });
      return `median ${found(Object.values(normals.get(siteId) ?? {})[0]?.p50, 'median')} cfs`;
    },
  };
}

function riverChecks(context) {
  const fabric = createFabric({ baseUrl: context.settings.fabricUrl, feedClient: context.feedClient });
  return {
    async 'USGS river map'() {
      const water = await fabric.readWater(boxAround(GAUGE, 500), { minOrder: 3, withOutlines: true });
      if (water.lostRows > 0) throw new Error(`${water.lostRows} of its rows could not be read.`);
      return `${counted(water.reaches, 'reaches')}, ${counted(water.outlines, 'outlines')}`;
    },
    'USGS river network': async () =>
      counted(await createNldi(context).sitesUpstream(GAUGE.siteId), 'sites upstream'),
  };
}

function weatherChecks(context) {
  const weather = createOpenMeteo(context);
  return {
    'Open-Meteo weather': async () => (await weather.current(areaOf(GAUGE))).condition,
    'Open-Meteo rain': async () => counted((await weather.rain(areaOf(GAUGE))).hourlyMm, 'hours'),
    'NWS alerts': async () => `flood alerts: ${(await createNws(context).floodAlerts()).alerts.length}`,
  };
}

function noaaChecks(context) {
  const nwps = createNwps(context);
  return {
    'NOAA station report': async () => counted(await nwps.stations({ headers: REPORT_OPENING }), 'stations'),
    async 'NOAA latest values'() {
      const latest = await nwps.latestInBox(boxAround(GAUGE, 2000));
      return `${found(latest.get(GAUGE.lid)?.observed?.height, 'height')} ft`;
    },
    async 'NOAA gauge'() {
      const station = await nwps.floodRecord(GAUGE.lid);
      return `floods at ${found(station?.floodStages?.minor, 'flood stage')} ft`;
    },
    'NOAA forecast': async () => counted((await nwps.forecast(GAUGE.lid))?.points, 'points'),
    'NOAA readings': async () => counted((await nwps.observed(GAUGE.lid)).filter(hasValue), 'readings'),
  };
}

/** By name, functions that give a few words on what was read, or throw why the answer does not fit. */
export const createChecks = (context) => ({
  ...usgsChecks(context),
  ...riverChecks(context),
  ...noaaChecks(context),
  ...weatherChecks(context),
});
