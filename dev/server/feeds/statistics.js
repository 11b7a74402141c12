// The USGS Statistics API: day-of-year normals of flow.
import { DAY, utcDate } from '../../../rules/time.js';
import { round } from './shared/format.js';
import { pointGeometry } from './shared/geometry.js';
import { decodeToken, encodeToken, withParams } from './shared/query.js';
import { htmlPage, json, notPlayed, Refusal } from './shared/replies.js';
import { asUuid, hexId, lazily } from './shared/stable.js';
import { fipsOf, PARAMETERS } from './usgs/collections.js';
import { gateway } from './usgs/gateway.js';
import { locationIdOf } from './usgs/series.js';

const MAX_QUERY_LENGTH = 2048;
const MAX_PAGE_SIZE = 10000;
const COMPUTATIONS = ['median', 'percentile'];
const PERCENTILES = ['5', '10', '25', '50', '75', '90', '95'];
const YEARS_FOR_OUTER_PERCENTILES = 20;
const PARAMS = `monitoring_location_id state_code site_type_code parameter_code computation_type normal_type
  start_date end_date page_size next_token api_key`.split(/\s+/);

const DAYS_OF_YEAR = Array.from({ length: 366 }, (_, index) => {
  const text = utcDate(Date.UTC(2000, 0, 1) + index * DAY).slice(5);
  return { text, month: Number(text.slice(0, 2)), day: Number(text.slice(3)) };
});

const DAILY_MEAN = { id: '00003', name: 'Mean', scale: 1, extraYears: 0 };
// Some sites also have daily extremes, with a longer record, and a second mean with a shorter one.
const WITH_DECOYS = [
  { id: '00001', name: 'Maximum', scale: 9, extraYears: 5 },
  { id: '00003', name: 'Mean', scale: 5, extraYears: -1 },
  DAILY_MEAN,
  { id: '00002', name: 'Minimum', scale: 0.1, extraYears: 5 },
];

const invalid = (detail) => new Refusal(json({ detail }, 422));

function numberText(value, scale) {
  if (value === null) return 'nan';
  const scaled = round(value * scale, 6);
  return Number.isInteger(scaled) ? `${scaled}.0` : String(scaled);
}

function percentileTexts({ p10, p25, p50, p75, p90, years }, scale) {
  const beyond = (inner, factor) =>
    years < YEARS_FOR_OUTER_PERCENTILES || inner === null ? null : inner * factor;
  return [beyond(p10, 0.75), p10, p25, p50, p75, p90, beyond(p90, 1.5)].map((value) =>
    numberText(value, scale),
  );
}

function readDays(query) {
  const [start, end] = [query.get('start_date') ?? '01-01', query.get('end_date') ?? '12-31'].map((text) =>
    DAYS_OF_YEAR.findIndex((day) => day.text === text),
  );
  if (start < 0 || end < 0) throw invalid('Dates must be MM-DD');
  // Nothing says that a range may wrap New Year, so here one that does is empty.
  return DAYS_OF_YEAR.slice(start, end + 1);
}

function readQuery(query) {
  const unknown = [...query.keys()].find((name) => !PARAMS.includes(name));
  if (unknown) throw invalid(`Unknown parameter: ${unknown}`);
  if (query.get('normal_type') !== 'DOY') throw notPlayed('monthly normals: send normal_type=DOY');
  const computations = query.getAll('computation_type');
  if (computations.length === 0 || !computations.every((name) => COMPUTATIONS.includes(name))) {
    throw notPlayed('a computation_type other than median and percentile');
  }

  const pageSize = Number(query.get('page_size') ?? 1000);
  if (!(pageSize >= 1 && pageSize <= MAX_PAGE_SIZE)) throw invalid(`page_size must be 1 to ${MAX_PAGE_SIZE}`);
  const [siteIndex, sent] = query.has('next_token')
    ? decodeToken(query.get('next_token')).map(Number)
    : [0, 0];
  if (!(siteIndex >= 0 && sent >= 0)) throw invalid('Invalid next_token');

  // Several values take a repeated key. A comma list is one value that matches nothing.
  const [isState, isType, isParameter] = ['state_code', 'site_type_code', 'parameter_code'].map((name) => {
    const wanted = new Set(query.getAll(name));
    return (value) => wanted.size === 0 || wanted.has(value);
  });
  const wants = (site) => isState(`US:${fipsOf(site)}`) && isType('ST') && isParameter(PARAMETERS.flow.code);
  const locationIds = new Set(query.getAll('monitoring_location_id'));

  return { days: readDays(query), computations, pageSize, start: { siteIndex, sent }, locationIds, wants };
}

/** Every `{statistic, value}` that a site has for the query. */
function valuesOf(world, siteIndex, { days, computations }) {
  const { siteId } = world.sites[siteIndex];
  const computationId = asUuid(hexId(siteId, 'normals'));
  const values = [];
  for (const { text, month, day } of days) {
    const normals = world.normals(siteId, month, day);
    if (!normals) continue;
    for (const statistic of siteIndex % 20 === 0 ? WITH_DECOYS : [DAILY_MEAN]) {
      for (const computation of computations) {
        const isMedian = computation === 'median';
        const value = {
          time_of_year: text,
          time_of_year_type: 'day_of_year',
          sample_count: normals.years + statistic.extraYears,
          approval_status: 'approved',
          computation_id: computationId,
          computation,
          value: isMedian ? numberText(normals.p50, statistic.scale) : undefined,
          values: isMedian ? undefined : percentileTexts(normals, statistic.scale),
          percentiles: isMedian ? undefined : PERCENTILES,
        };
        values.push({ statistic, value });
      }
    }
  }
  return values;
}

function toFeature(site, values) {
  const data = WITH_DECOYS.map((statistic) => ({
    parameter_code: PARAMETERS.flow.code,
    unit_of_measure: PARAMETERS.flow.unit,
    parent_time_series_id: hexId(site.siteId, statistic.id, statistic.scale),
    parent_statistic_id: statistic.id,
    parent_statistic_name: statistic.name,
    values: values.filter((entry) => entry.statistic === statistic).map((entry) => entry.value),
  }));
  return {
    type: 'Feature',
    geometry: pointGeometry(site),
    properties: {
      monitoring_location_id: locationIdOf(site),
      monitoring_location_name: site.name,
      site_type: 'Stream',
      site_type_code: 'ST',
      country_code: 'US',
      state_code: fipsOf(site),
      county_code: '001',
      data: data.filter((series) => series.values.length > 0),
    },
  };
}

/** The page size counts values, the harsher of its two reported meanings, so a site can span pages. */
function readPage(world, siteIndexes, asked) {
  const features = [];
  let room = asked.pageSize;
  for (const index of siteIndexes) {
    if (index < asked.start.siteIndex || !asked.wants(world.sites[index])) continue;
    const sent = index === asked.start.siteIndex ? asked.start.sent : 0;
    const unsent = valuesOf(world, index, asked).slice(sent);
    const taken = unsent.slice(0, room);
    if (taken.length > 0) features.push(toFeature(world.sites[index], taken));
    if (unsent.length > room) return { features, next: encodeToken(index, sent + room) };
    room -= taken.length;
  }
  return { features, next: null };
}

export function statisticsService({ world, now }) {
  const indexById = lazily(() => new Map(world.sites.map((site, index) => [locationIdOf(site), index])));

  function siteIndexesOf({ locationIds }) {
    if (locationIds.size === 0) return world.sites.keys();
    return [...locationIds].flatMap((id) => indexById().get(id) ?? []).sort((a, b) => a - b);
  }

  function normals({ url, query }) {
    if (url.search.length > MAX_QUERY_LENGTH) return htmlPage(403, 'Forbidden');
    const asked = readQuery(query);
    return json({ type: 'FeatureCollection', ...readPage(world, siteIndexesOf(asked), asked) });
  }

  return {
    routes: { '/statistics/v0/observationNormals': normals },
    ...gateway({ now, hourlyWithKey: 4000, hourlyWithoutKey: 4000 }),
    paging: {
      sizeParam: 'page_size',
      pageParams: ['next_token'],
      count: (body) =>
        body.features.flatMap((site) => site.properties.data).flatMap((series) => series.values).length,
      leadingTo: (body, url, serial) => ({
        ...body,
        next: withParams(url.origin + url.pathname, { next_token: serial }).href,
      }),
    },
  };
}
