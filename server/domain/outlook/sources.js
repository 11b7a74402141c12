// Where the parts of an outlook come from. Each source has `current` and `stored`, as a lookup has,
// and `usableMs`: up to what age its last answer is still given while the service is slow or failing.
import { boxAround, distanceMeters } from '../../../rules/geo.js';
import { DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { readStations } from '../../db/noaaStations.js';
import { createNldi, NLDI } from '../../feeds/nldi.js';
import { NOAA } from '../../feeds/noaa/nwps.js';
import { toUsgsNumber } from '../../feeds/noaa/stations.js';
import { lidOf } from '../noaa/sensors.js';
import { SAME_NUMBER_WITHIN_M, twinOf } from '../noaa/twins.js';
import { createLookup } from './lookup.js';

const NOAA_KEPT = 10 * MINUTE;
// In a flood, NOAA replaces a forecast about this often.
const NOAA_USABLE = 6 * HOUR;
const UPSTREAM_KEPT = 30 * DAY;
// How long a service's word that it does not know a gauge is taken.
const UNKNOWN_KEPT = 6 * HOUR;
const NLDI_QUOTA = [{ ms: HOUR, limit: 1000 }];

/** What NOAA says of the gauge today: its reading, flood category and flood stages. */
function stationSource(context) {
  const { nwps, allowances } = context.noaa;

  async function fetchAnswer(gauge) {
    if (gauge.source === NOAA) return nwps.detail(lidOf(gauge.siteId), allowances.outlooks);
    const [, south, , north] = boxAround(gauge, SAME_NUMBER_WITHIN_M);
    const twin = twinOf(gauge, await readStations(context.pool, { south, north }));
    if (!twin && !toUsgsNumber(gauge.siteId)) return null;
    // NOAA also knows its stations by USGS number, which finds those that its report lacks or garbles.
    const station = await nwps.detail(twin?.lid ?? gauge.siteId, allowances.outlooks);
    return station?.isRiver && distanceMeters(station, gauge) <= SAME_NUMBER_WITHIN_M ? station : null;
  }

  const keepMs = (station) => (station ? NOAA_KEPT : UNKNOWN_KEPT);
  return { ...createLookup(context, { kind: 'station', keepMs, fetchAnswer }), usableMs: NOAA_USABLE };
}

/** Most stations have no forecast, and say so, which saves asking for it. */
function forecastSource(context, station) {
  const { nwps, allowances } = context.noaa;
  const forecast = createLookup(context, {
    kind: 'forecast',
    keepMs: () => NOAA_KEPT,
    fetchAnswer: async (gauge) =>
      nwps.forecast((await station.stored(gauge)).answer.lid, allowances.outlooks),
  });

  const ifForecast = (read) => async (gauge, beforeFetch) => {
    const found = await station[read](gauge, beforeFetch);
    return found?.answer?.hasForecast ? forecast[read](gauge, beforeFetch) : null;
  };
  return { current: ifForecast('current'), stored: ifForecast('stored'), usableMs: NOAA_USABLE };
}

const rainSource = ({ weather, now }) => ({
  async current(gauge, beforeFetch) {
    const fetchedAt = now();
    return { answer: await weather.rainAt(gauge, beforeFetch), fetchedAt };
  },
  // Its totals are counted from the hour, so an earlier hour's would be wrong.
  stored: async () => null,
  usableMs: 0,
});

function upstreamSource(context) {
  const nldi = createNldi(context);
  const allowance = context.budget.allowance({ service: NLDI, windows: NLDI_QUOTA });
  const lookup = createLookup(context, {
    kind: 'upstream sites',
    keepMs: (siteIds) => (siteIds ? UPSTREAM_KEPT : UNKNOWN_KEPT),
    fetchAnswer: ({ siteId, source }) => (source === NOAA ? null : nldi.sitesUpstream(siteId, allowance)),
  });
  return { ...lookup, usableMs: Infinity };
}

export function createSources(context) {
  const station = stationSource(context);
  return {
    station,
    forecast: forecastSource(context, station),
    rain: rainSource(context),
    upstream: upstreamSource(context),
  };
}
