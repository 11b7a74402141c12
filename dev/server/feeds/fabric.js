// USGS's geospatial fabric: river lines and the outlines of wide water.
import { boxContains, distanceMeters } from '../../../rules/geo.js';
import { toIso } from '../../../rules/time.js';
import { METERS_PER_MILE } from '../../../rules/units.js';
import { parseFilter } from './shared/cql.js';
import { round } from './shared/format.js';
import { isOnRiverNetwork, squareAround } from './shared/geometry.js';
import * as ogc from './shared/ogc.js';
import { rollingQuota } from './shared/quota.js';
import { json, notPlayed, problem } from './shared/replies.js';

const SQ_KM_PER_SQ_MI = (METERS_PER_MILE / 1000) ** 2;
const BLANK = ' ';
const MISSING = -9998;

const toPoint = ([lon, lat]) => ({ lat, lon });

const drainageSqKm = ({ drainageSqMi }) =>
  drainageSqMi ? round(drainageSqMi * SQ_KM_PER_SQ_MI, 4) : MISSING;

function lengthKm({ coords }) {
  const points = coords.map(toPoint);
  const meters = points.slice(1).reduce((sum, point, index) => sum + distanceMeters(points[index], point), 0);
  return round(meters / 1000, 3);
}

/** Spares the world from drawing small streams that the filter would only throw away. */
function leastOrderIn(filter = '') {
  const [, orEqual, order] = /^streamorde *>(=?) *(\d+)$/.exec(filter) ?? [];
  return order ? Number(order) + (orEqual ? 0 : 1) : 1;
}

/** Farm ponds beside some gauges. They are off the river network, so they must not count as river. */
const pondsIn = (world, box) =>
  world.sites.flatMap((site, index) =>
    index % 10 === 0 && boxContains(box, site)
      ? { id: index + 1, rings: [squareAround({ lat: site.lat + 0.004, lon: site.lon }, 60)] }
      : [],
  );

const SHARED_FIELDS = {
  comid: (row) => Number(row.id),
  resolution: () => 'Medium',
  gnis_name: (row) => row.name || BLANK,
};

const polygons = ({ ftype, fcode, onoffnet }, find) => ({
  fields: { ...SHARED_FIELDS, ftype: () => ftype, fcode: () => fcode, onoffnet: () => onoffnet },
  find,
  firstVertex: (row) => row.rings[0][0],
  geometry: (row) => ({ type: 'MultiPolygon', coordinates: [row.rings] }),
});

const COLLECTIONS = {
  nhdflowline_network: {
    fields: {
      ...SHARED_FIELDS,
      ftype: () => 'StreamRiver',
      fcode: () => 46006,
      flowdir: () => 'With Digitized',
      lengthkm: lengthKm,
      streamorde: (reach) => reach.order,
      levelpathi: (reach) => reach.levelPath,
      hydroseq: (reach) => Number(reach.id),
      dnhydroseq: (reach) => reach.nextId ?? 0,
      totdasqkm: drainageSqKm,
      divdasqkm: drainageSqKm,
      wbareatype: () => BLANK,
    },
    find: (world, box, filter) => world.reaches(box, leastOrderIn(filter)),
    firstVertex: (reach) => reach.coords[0],
    geometry: (reach) => ({ type: 'MultiLineString', coordinates: [reach.coords] }),
  },
  nhdarea: polygons({ ftype: 'StreamRiver', fcode: 46006, onoffnet: 1 }, (world, box) => world.banks(box)),
  nhdwaterbody: polygons({ ftype: 'LakePond', fcode: 39004, onoffnet: 0 }, pondsIn),
};

/** By ascending comid, which is not the order of flow. */
function findRows(world, collection, { bbox, filter }) {
  if (!bbox) throw notPlayed('a fabric query without a bbox');
  const passes = filter ? parseFilter(filter, collection.fields) : () => true;
  return collection
    .find(world, ogc.readBox(bbox), filter)
    .filter((row) => isOnRiverNetwork(toPoint(collection.firstVertex(row))) && passes(row))
    .sort((a, b) => a.id - b.id);
}

export function fabricService({ world, now }) {
  function items({ url, query, params: path }) {
    const collection = ogc.findCollection(COLLECTIONS, path.collection);
    const params = Object.fromEntries(query);
    const fields = ogc.readFields(params, collection.fields);
    const offset = ogc.readCount(params, 'offset');
    const end = offset + ogc.readCount(params, 'limit');

    const rows = findRows(world, collection, params);
    const features = rows.slice(offset, end).map((row) => ({
      type: 'Feature',
      properties: ogc.propertiesOf(row, fields),
      id: SHARED_FIELDS.comid(row),
      geometry: params.skipGeometry === 'true' ? null : collection.geometry(row),
    }));
    return json({
      type: 'FeatureCollection',
      features,
      numberReturned: features.length,
      numberMatched: rows.length,
      links: ogc.pageLinks(url, end < rows.length ? { offset: end } : null),
      timeStamp: toIso(now()),
    });
  }

  return {
    routes: { '/fabric/pygeoapi/collections/:collection/items': items },
    // USGS publishes no quota for it. This is the one that it sets for lookups on the same host.
    quota: rollingQuota({
      now,
      allowanceOf: () => ({ limit: 3600 }),
      rateLimited: problem(429, 'Too Many Requests', 'The hourly limit is used up'),
    }),
    paging: {
      sizeParam: 'limit',
      pageParams: ['offset'],
      count: (body) => body.numberReturned,
      leadingTo: (body, url, serial) => ({ ...body, links: [ogc.nextLink(url, { offset: serial })] }),
    },
  };
}
