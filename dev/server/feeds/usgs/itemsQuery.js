import { boxContains } from '../../../../rules/geo.js';
import { DAY } from '../../../../rules/time.js';
import { parseFilter } from '../shared/cql.js';
import { invalidParameter, readBox, readCount, readFields } from '../shared/ogc.js';
import { decodeToken } from '../shared/query.js';
import { notPlayed } from '../shared/replies.js';
import { parseTimeRange } from './timeRange.js';

const MAX_LIMIT = 50000;
const MAX_OFFSET = 40000;
const CONTROLS = new Set(
  'f limit offset cursor properties skipGeometry bbox time datetime filter filter-lang api_key'.split(' '),
);
const NOT_PLAYED = ['sortby', 'last_modified'];

function fieldTest(collection, name, text) {
  if (NOT_PLAYED.includes(name)) throw notPlayed(name);
  const read = collection.filters[name];
  if (!read) throw invalidParameter(`unknown query parameter: ${name}`);
  const wanted = new Set(collection.commaLists.includes(name) ? text.split(',') : [text]);
  return (row) => wanted.has(read(row));
}

function readTests(collection, params) {
  const tests = Object.entries(params)
    .filter(([name]) => !CONTROLS.has(name))
    .map(([name, text]) => fieldTest(collection, name, text));
  if (params.bbox) {
    const box = readBox(params.bbox);
    tests.push(({ series }) => series.site.lat !== null && boxContains(box, series.site));
  }
  if (params.filter) {
    tests.push(parseFilter(params.filter, collection.filters));
  }
  return tests;
}

function readRange({ defaultTime, maxDays }, params, now) {
  const text = params.time ?? params.datetime ?? defaultTime;
  if (text === undefined) return null;
  const range = params.datetime?.startsWith('P') ? null : parseTimeRange(text, now);
  if (!range) throw invalidParameter(`Invalid time: ${text}`);
  if (maxDays && Math.min(range.to, now) - range.from > maxDays * DAY) {
    throw invalidParameter(`The time range is over ${maxDays} days`);
  }
  return range;
}

function readCursor(token) {
  const [seriesId, time] = decodeToken(token);
  if (!/^\d+$/.test(time)) throw invalidParameter('Invalid cursor');
  return { seriesId, t: Number(time) };
}

/** Reads a query as USGS does, refusals included. */
export function readItemsQuery(collection, query, now) {
  // Of a repeated key, only the last counts.
  const params = Object.fromEntries(query);
  if ((params.f ?? 'json') !== 'json') throw notPlayed(`f=${params.f}`);

  const limit = readCount(params, 'limit');
  const offset = readCount(params, 'offset');
  if (limit > MAX_LIMIT) throw invalidParameter(`Limit of ${MAX_LIMIT} exceeded`);
  if (offset > MAX_OFFSET) throw invalidParameter(`Offset of ${MAX_OFFSET} exceeded`);

  const tests = readTests(collection, params);
  return {
    limit,
    offset,
    after: params.cursor ? readCursor(params.cursor) : null,
    range: readRange(collection, params, now),
    ids: (params.time_series_id ?? params.monitoring_location_id)?.split(','),
    wants: (series) => tests.every((test) => test({ series })),
    fields: readFields(params, collection.fields),
    skipGeometry: params.skipGeometry === 'true',
  };
}
