// One request of each kind that the server relies on, as large as the server makes it.
import { areaOf } from '../../rules/geo.js';
import { MAIN_PARAMS } from '../../rules/parameters.js';
import { FINE_ZOOM, LEVELS, TILE_ZOOMS, tileAt } from '../../rules/rivers/tiles.js';
import { DAY } from '../../rules/time.js';
import { createFabric } from '../feeds/fabric.js';
import { createNldi } from '../feeds/nldi.js';
import { createNws } from '../feeds/nws.js';
import { createOpenMeteo } from '../feeds/openMeteo.js';
import { createNetworks } from './networks/index.js';
import { RECENT, TAIL, toRequests } from './readings/spans.js';
import { fetchBox } from './rivers/buildTile.js';

// The Potomac at Little Falls, which has everything.
const GAUGE = { siteId: '01646500', lid: 'BRKM2', lat: 38.9498, lon: -77.1276 };
const NORMALS_REACH = 15 * DAY;

// These few requests need no database to count them.
const uncounted = async () => {};
const NO_BUDGET = { allowance: () => ({ take: uncounted, spend: uncounted, pause: uncounted }) };

/** Adapters skip the rows that they cannot read, so a changed format shows as nothing found. */
function found(value, what) {
  if (value === null || value === undefined) throw new Error(`No ${what} could be read from its answer.`);
  return value;
}

function counted(list, what) {
  found(list?.[0], what);
  return `${what}: ${list.length}`;
}

const valuesIn = (readingsById) =>
  [...readingsById.values()].flat().flatMap((reading) => reading?.value ?? []);

function networkChecks(network, now) {
  let sites = [];
  let live = [];

  const seriesAt = ({ siteId, seriesIds }) =>
    MAIN_PARAMS.flatMap((param) => (seriesIds[param] ?? []).map((seriesId) => ({ siteId, param, seriesId })));

  function requireLive() {
    if (live.length === 0) throw new Error('Not asked, because no live series is known.');
    return live;
  }

  const readingsOfLast = (ms, priority) => async () => {
    const span = { from: now() - ms, to: now() };
    const [{ series }] = toRequests(requireLive(), () => span, network.perRequest);
    return `${counted(valuesIn(await network.readings(series, span, priority)), 'readings')} of ${series.length} series`;
  };

  const checks = {
    async catalog() {
      sites = await network.catalog();
      return counted(sites, 'sites');
    },
    async 'latest values'() {
      const { latestById, failure } = await network.latest(async () => sites);
      if (failure) throw failure;
      const isLive = (reading) => Boolean(reading) && reading.value !== null && now() - reading.t < TAIL / 2;
      live = sites.flatMap(seriesAt).filter(({ seriesId }) => isLive(latestById.get(seriesId)));
      return counted(valuesIn(latestById), 'values');
    },
    'last hours': network.keptWhole && readingsOfLast(TAIL, 'sweep'),
    '14 days': readingsOfLast(RECENT, 'fill'),
    'daily records':
      network.records &&
      (async () => {
        const { perRequest, describe, dailyMeans } = network.records;
        const flows = requireLive()
          .filter(({ param }) => param === 'flow')
          .slice(0, perRequest.sites);
        const records = await describe(
          flows.map(({ siteId, seriesId }) => ({ siteId, flowSeriesId: seriesId })),
          'view',
        );
        const [longest] = records
          .filter(({ startDay }) => startDay !== null)
          .sort((a, b) => a.startDay - b.startDay);
        const means = await dailyMeans(found(longest, 'daily series').seriesIds, longest.startDay, 'view');
        return `${counted(valuesIn(means), 'daily means')}, peaks: ${records.flatMap(({ peaks }) => peaks).length}`;
      }),
    statistics:
      network.normals &&
      (async () => {
        const { sitesPerRequest, fetch } = network.normals;
        const siteIds = requireLive().flatMap(({ siteId, param }) => (param === 'flow' ? siteId : []));
        const span = { from: now() - NORMALS_REACH, to: now() + NORMALS_REACH };
        return counted([...(await fetch(siteIds.slice(0, sitesPerRequest), span))], 'sites');
      }),
  };
  return Object.entries(checks).flatMap(([name, check]) =>
    check ? [[`${network.name} ${name}`, check]] : [],
  );
}

function tileChecks({ settings, feedClient }) {
  const fabric = createFabric({ baseUrl: settings.fabricUrl, feedClient });
  const tileAtZoom = (z) => async () => {
    const withOutlines = z === FINE_ZOOM;
    const water = await fabric.readWater(fetchBox(tileAt(GAUGE, z)), { ...LEVELS[z], withOutlines });
    if (water.lostRows > 0) throw new Error(`${water.lostRows} of its rows could not be read.`);
    found(
      water.reaches.find(({ drainageSqMi, nextId }) => drainageSqMi && nextId),
      'drainage area or link downstream',
    );
    return (
      counted(water.reaches, 'reaches') + (withOutlines ? `, ${counted(water.outlines, 'outlines')}` : '')
    );
  };
  return TILE_ZOOMS.map((z) => [`USGS river tile ${z}`, tileAtZoom(z)]);
}

/** `[name, check]` pairs, to run in order. A check gives a few words on what was read, or throws why it does not fit. */
export function createChecks({ settings, feedClient, now }) {
  const networks = createNetworks({ settings, feedClient, budget: NO_BUDGET, now });
  const { nwps } = networks.noaa;
  const nldi = createNldi({ settings, feedClient });
  const nws = createNws({ settings, feedClient, now });
  const weather = createOpenMeteo({ settings, feedClient, now });

  const others = {
    'USGS river network': async () => counted(await nldi.sitesUpstream(GAUGE.siteId), 'sites upstream'),
    async 'NOAA gauge'() {
      const record = await nwps.floodRecord(GAUGE.lid);
      return `floods at ${found(record?.floodStages?.minor, 'flood stage')} ft`;
    },
    'NOAA forecast': async () => counted((await nwps.forecast(GAUGE.lid))?.points, 'points'),
    async 'NWS alerts'() {
      const { alerts, rowCount } = await nws.floodAlerts();
      return `flood alerts: ${alerts.length} of ${found(rowCount || null, 'alerts')}`;
    },
    'Open-Meteo weather': async () => (await weather.current(areaOf(GAUGE))).condition,
    async 'Open-Meteo rain'() {
      const { hourlyMm, hourlyTempC, snowDepthM } = await weather.rain(areaOf(GAUGE));
      found(hourlyTempC[0], 'temperature');
      found(snowDepthM, 'snow depth');
      return counted(
        hourlyMm.filter((mm) => mm !== null),
        'hours',
      );
    },
  };

  return [
    ...networks.all.flatMap((network) => networkChecks(network, now)),
    ...tileChecks({ settings, feedClient }),
    ...Object.entries(others),
  ];
}
