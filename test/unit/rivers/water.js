// Rivers drawn in meters, in the fabric's shapes, and taken down the real path: adapter, builder, wire.
import { boxAround, boxContains, METERS_PER_DEGREE } from '../../../rules/geo.js';
import { FINE_ZOOM, isFineTile, tileBox, tilesInBox } from '../../../rules/rivers/tiles.js';
import { tileSchema } from '../../../rules/rivers/wire.js';
import { buildTile, fetchBox } from '../../../server/domain/rivers/buildTile.js';
import { gaugeRivers } from '../../../server/domain/rivers/gaugeRivers.js';
import { createFabric } from '../../../server/feeds/fabric.js';

export const moved = ({ lat, lon }, eastM, northM) => ({
  lat: lat + northM / METERS_PER_DEGREE,
  lon: lon + eastM / METERS_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
});

/** Positions from `[east, north]` offsets in meters. */
export const positionsFrom = (origin, offsets) =>
  offsets.map(([east, north]) => moved(origin, east, north)).map(({ lat, lon }) => [lon, lat]);

export const flowline = (coordinates, properties) => ({
  geometry: { type: 'LineString', coordinates },
  properties: { ftype: 'StreamRiver', streamorde: 3, levelpathi: 1, gnis_name: ' ', ...properties },
});

export const outline = (rings, properties) => ({
  geometry: { type: 'MultiPolygon', coordinates: [rings.map((ring) => [...ring, ring[0]])] },
  properties: { ftype: 'StreamRiver', ...properties },
});

/** What the adapter makes of these features. */
export function readWater({ lines = [], areas = [], lakes = [] }, key = '11/585/783') {
  const collections = { nhdflowline_network: lines, nhdarea: areas, nhdwaterbody: lakes };
  async function getJson(url, { schema }) {
    const features = collections[url.split('/')[2]];
    return schema.parse({ features, numberMatched: features.length });
  }
  const fabric = createFabric({ baseUrl: '', feedClient: { getJson } });
  return fabric.readWater(fetchBox(key), { minOrder: 1, withOutlines: isFineTile(key) });
}

/** The tile as a phone holds it. */
export async function tileOf(key, features, gauges = []) {
  const { lines, banks, reaches } = buildTile(key, await readWater(features, key));
  const gaugesInside = gauges.filter((gauge) => boxContains(tileBox(key), gauge));
  const answer = { key, lines, banks, gauges: gaugeRivers(key, reaches, gaugesInside) };
  return tileSchema.parse({ ...answer, partial: false, fetchedAt: '2027-01-01T00:00:00Z' });
}

export const fineTilesOf = (center, meters, features, gauges) =>
  Promise.all(tilesInBox(boxAround(center, meters), FINE_ZOOM).map((key) => tileOf(key, features, gauges)));
