// The USGS Water Data API, OGC v1.
import { randomUUID } from 'node:crypto';
import { toIso } from '../../../../rules/time.js';
import { pointGeometry } from '../shared/geometry.js';
import { findCollection, nextLink, pageLinks, propertiesOf } from '../shared/ogc.js';
import { encodeToken } from '../shared/query.js';
import { htmlPage, json, withHeaders } from '../shared/replies.js';
import { lazily } from '../shared/stable.js';
import { COLLECTIONS } from './collections.js';
import { gateway } from './gateway.js';
import { readItemsQuery } from './itemsQuery.js';
import { listRecordSeries, RECORD_COLLECTIONS } from './records.js';
import { indexSeries, listSeries } from './series.js';

const MAX_URL_BYTES = 8200;

/** One page, by series id and then time. A cursor names the last row sent, so no earlier series is read again. */
function readPage(candidates, collection, { wants, range, after, offset, limit }, now) {
  const end = offset + limit;
  const rows = [];
  for (const series of candidates) {
    if (rows.length > end) break;
    if ((after && series.id < after.seriesId) || !wants(series)) continue;

    const resumed = series.id === after?.seriesId;
    if (resumed && collection !== COLLECTIONS.continuous && !collection.ofRecords) continue;
    const remaining = resumed ? { ...range, from: after.t + 1 } : range;
    for (const reading of collection.readingsOf(series, remaining, now)) rows.push({ series, reading });
  }
  return { rows: rows.slice(offset, end), more: rows.length > end };
}

function nextPageParams({ rows, more }, { offset, limit }) {
  const last = rows.at(-1);
  if (more) return { cursor: encodeToken(last.series.id, last.reading?.t ?? 0), offset: null };
  // As at USGS, a last page that is exactly full links on by offset, which leads back to page 2.
  return rows.length === limit ? { cursor: null, offset: offset + limit } : null;
}

export function usgsService({ world, now }) {
  const series = lazily(() => indexSeries(listSeries(world)));
  const recordSeries = lazily(() => indexSeries(listRecordSeries(world)));

  function items({ url, query, params }) {
    if (url.href.length > MAX_URL_BYTES) return htmlPage(414, 'Request-URI Too Large');
    const time = now();
    const collection = findCollection({ ...COLLECTIONS, ...RECORD_COLLECTIONS }, params.collection);
    const asked = readItemsQuery(collection, query, time);
    const listed = collection.ofRecords ? recordSeries() : series();
    const page = readPage(listed.among(asked.ids), collection, asked, time);

    // A reading's feature id changes between requests.
    const idPrefix = randomUUID().slice(0, -6);
    const features = page.rows.map((row, index) => ({
      type: 'Feature',
      properties: propertiesOf(row, asked.fields, time),
      id: collection.fields.id?.(row) ?? `${idPrefix}${100000 + index}`,
      geometry: asked.skipGeometry ? null : pointGeometry(row.series.site),
    }));
    const body = {
      type: 'FeatureCollection',
      features,
      numberReturned: features.length,
      links: pageLinks(url, nextPageParams(page, asked)),
      timeStamp: toIso(time),
    };
    return withHeaders(json(body), { 'Cache-Control': 'no-store' });
  }

  return {
    routes: { '/ogcapi/v1/collections/:collection/items': items },
    ...gateway({ now, hourlyWithKey: 1000, hourlyWithoutKey: 50 }),
    paging: {
      sizeParam: 'limit',
      pageParams: ['cursor', 'offset'],
      count: (body) => body.numberReturned,
      leadingTo: (body, url, serial) => ({
        ...body,
        links: [nextLink(url, { cursor: encodeToken('', serial) })],
      }),
    },
  };
}
