// Colorado's Division of Water Resources, for a world's `coloradoSites`.
import { dateOf, dayAt } from '../../../rules/history/days.js';
import { DAY, HOUR, toIso } from '../../../rules/time.js';
import { zoneNamed } from '../../../server/lib/zones.js';
import { json, notPlayed, Refusal, withHeaders } from './shared/replies.js';

export const COLORADO_PATH = '/Rest/GET/api/v2';

const DAILY_LIMITS = { requests: 1000, rows: 600_000 };
const PARAM_BY_CODE = { DISCHRG: 'flow', GAGE_HT: 'height' };
const FLAG_BY_QUALIFIER = { FLOOD: 'E', ICE: 'Ice', EQUIP: 'Eqp', ESTIMATED: 'e', RATINGDEV: 'M' };
// Twenty years of these have the world's median.
const YEAR_RATIOS = [1, 0.62, 1.6, 0.38, 2.7];
const PUBLISHED_AFTER = 120 * DAY;

const offsetAt = zoneNamed('America/Denver');
const clockTime = (time) => toIso(time + offsetAt(time)).slice(0, 19);
const withOffset = (time) => `${clockTime(time)}-0${-offsetAt(time) / HOUR}:00`;

const overQuota = json('Error: Your daily data limit has been exceeded.', 403);

/** Like those in the real list. A reader that follows the rules shows none of them. */
const decoysAt = (now) =>
  [
    { stationName: 'DECOY DITCH', stationType: 'Diversion Structure' },
    { stationName: 'DECOY LATERAL INFLOW' },
    { stationName: 'DECOY RESERVOIR OUTLET' },
    { stationName: 'DECOY CREEK AT THE POOL', parameter: 'STORAGE', units: 'ACFT' },
    { stationName: 'RELAYED CREEK AT DECOY, CO.', dataSourceAbbrev: 'USGS' },
    { stationName: 'DEAD CREEK NEAR DECOY', measDateTime: '2019-05-31T12:45:00-06:00' },
  ].map((fields, n) => ({
    ...stationRow({ siteId: `CODWR-DECOY${n}`, lat: 37.2 + n / 10, lon: -102.3 }, { t: now, value: 7.77 }),
    ...fields,
  }));

function measureOf({ value, qualifier }) {
  const flagB = FLAG_BY_QUALIFIER[qualifier] ?? null;
  return { measValue: value ?? (flagB === 'M' ? -888 : -999), flagA: 'O', flagB };
}

function stationRow(site, flow, height) {
  return {
    abbrev: site.siteId.replace('CODWR-', ''),
    stationName: site.name,
    dataSourceAbbrev: 'DWR',
    usgsStationId: site.usgsId ?? null,
    stationStatus: 'Active',
    stationType: 'Stream Gage',
    parameter: 'DISCHRG',
    measDateTime: withOffset(flow.t),
    stage: height?.t === flow.t ? height.value : null,
    units: 'CFS',
    ...measureOf(flow),
    drainArea: site.drainageSqMi ?? null,
    latitude: site.lat,
    longitude: site.lon,
  };
}

/** Midnight in Denver, for "03-14-2021". */
function readDate(query, name) {
  const [, month, day, year] = /^(\d\d)-(\d\d)-(\d{4})$/.exec(query.get(name)) ?? [];
  if (!year) throw new Refusal(json(`Error: "${name}" is not a valid date.`, 400));
  const clock = Date.UTC(year, month - 1, day);
  return clock - offsetAt(clock);
}

function pageOf(rows, query) {
  if (rows.length === 0)
    return json('This URL is properly formatted, but returns zero records from CDSS.', 404);
  const [size, number] = [Number(query.get('pageSize') ?? 50_000), Number(query.get('pageIndex') ?? 1)];
  return json({
    PageNumber: number,
    PageCount: Math.ceil(rows.length / size),
    ResultCount: rows.length,
    ResultList: rows.slice((number - 1) * size, number * size),
  });
}

/** Requests and rows are both counted, over a rolling day. Any key lifts the limits. */
function dailyQuota(now) {
  let answered = [];
  function quota({ query }, answer) {
    if (query.has('apiKey')) return answer();
    answered = answered.filter(({ at }) => now() - DAY < at && at <= now());
    const rows = answered.reduce((sum, one) => sum + one.rows, 0);
    if (answered.length >= DAILY_LIMITS.requests || rows >= DAILY_LIMITS.rows) return overQuota;
    const reply = answer();
    answered.push({ at: now(), rows: reply.body?.ResultList?.length ?? 0 });
    return withHeaders(reply, {
      'X-Rate-Request-Limit': DAILY_LIMITS.requests,
      'X-Rate-Row-Limit': DAILY_LIMITS.rows,
    });
  }
  return Object.assign(quota, { reset: () => (answered = []) });
}

export function coloradoService({ world, now }) {
  const sites = () => world.coloradoSites ?? [];
  const asked = (query) =>
    sites().filter(({ siteId }) => query.get('abbrev').split(',').includes(siteId.slice(6)));

  function stations({ query }) {
    const rows = sites().flatMap((site) => {
      const flow = world.latest(site.siteId, 'flow', now());
      return flow ? stationRow(site, flow, world.latest(site.siteId, 'height', now())) : [];
    });
    return pageOf([...rows, ...decoysAt(now())], query);
  }

  function readings({ query }) {
    const parameter = query.get('parameter');
    const param = PARAM_BY_CODE[parameter];
    if (!param) throw notPlayed(`parameter=${parameter}`);
    const [from, to] = ['startDate', 'endDate'].map((name) => readDate(query, name));
    const rows = asked(query).flatMap(({ siteId }) => {
      const last = Math.min(to, world.latest(siteId, param, now())?.t ?? -Infinity);
      const found = last < from ? [] : world.readings(siteId, param, from, last);
      // The clock's repeated hour is listed once.
      return found
        .filter(({ t }) => offsetAt(t - HOUR) <= offsetAt(t))
        .map((reading) => ({
          abbrev: siteId.slice(6),
          parameter,
          measDateTime: clockTime(reading.t),
          measUnit: param === 'flow' ? 'cfs' : 'ft',
          ...measureOf(reading),
        }));
    });
    return pageOf(rows, query);
  }

  /** A site with no record of its own has one made of its medians. */
  function meansOf(siteId) {
    const record = world.record?.(siteId);
    if (record) return (day) => (day >= record.firstDay ? record.meanOn(day) : null);
    return (day) => {
      const date = new Date(day * DAY);
      const year = date.getUTCFullYear();
      const normals = world.normals(siteId, date.getUTCMonth() + 1, date.getUTCDate());
      if (!normals || new Date(now()).getUTCFullYear() - year > normals.years) return null;
      return normals.p50 * YEAR_RATIOS[year % YEAR_RATIOS.length];
    };
  }

  /** A page of the days between the query's two `dates`, up to `lastAt`. */
  function pageOfDays(query, dates, lastAt, fieldsOf) {
    const [from, to] = dates.map((name) => readDate(query, name));
    const [first, last] = [from, Math.min(to, lastAt)].map((time) => dayAt(time, offsetAt));
    const rows = [];
    for (const { siteId } of asked(query)) {
      const meanOn = meansOf(siteId);
      for (let day = first; day <= last; day++) {
        const value = meanOn(day) ?? null;
        if (value === null) continue;
        const measDate = `${dateOf(day)}T00:00:00`;
        rows.push({ abbrev: siteId.slice(6), measDate, measUnit: 'cfs', ...fieldsOf(value) });
      }
    }
    return pageOf(rows, query);
  }

  const publishedMeans = ({ query }) =>
    pageOfDays(query, ['min-measDate', 'max-measDate'], now() - PUBLISHED_AFTER, (value) => ({
      measType: 'Streamflow',
      value,
      flagA: 'A',
    }));

  function sensorMeans({ query }) {
    const parameter = query.get('parameter');
    if (parameter !== 'DISCHRG') throw notPlayed(`parameter=${parameter}`);
    return pageOfDays(query, ['startDate', 'endDate'], now(), (value) => ({
      parameter,
      measCount: 96,
      ...measureOf({ value }),
    }));
  }

  return {
    routes: {
      [`${COLORADO_PATH}/telemetrystations/telemetrystation`]: stations,
      [`${COLORADO_PATH}/telemetrystations/telemetrytimeseriesraw`]: readings,
      [`${COLORADO_PATH}/telemetrystations/telemetrytimeseriesday`]: sensorMeans,
      [`${COLORADO_PATH}/surfacewater/surfacewatertsday`]: publishedMeans,
    },
    quota: dailyQuota(now),
    rateLimited: overQuota,
  };
}
