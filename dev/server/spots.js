// Places to stand near a gauge, for trying the rule on posting. They come from the API, so any mode has them.
import { gaugeDetailSchema, gaugeListSchema } from '../../rules/gauges/schemas.js';
import { boxAround, distanceMeters } from '../../rules/geo.js';
import { GAUGE_REACH_M, locateWater } from '../../rules/rivers/proximity.js';
import { FINE_ZOOM, tileAt, tilesInBox } from '../../rules/rivers/tiles.js';
import { tileSchema } from '../../rules/rivers/wire.js';
import { Problem } from '../../server/lib/errors.js';

const SEARCH_RADII_M = [2000, 12_000];
const INLAND_M = 200;
const INLAND_SLACK_M = 5;

async function read(url, schema) {
  const response = await fetch(url);
  const body = await response.json();
  if (!response.ok) throw new Problem(body.error.code, body.error.message);
  return schema.parse(body);
}

/** The rivers within `meters`, with every gauge that could claim a report from there, and its tile. */
async function readSurroundings(apiUrl, center, meters) {
  const box = boxAround(center, meters + GAUGE_REACH_M);
  const { gauges } = await read(`${apiUrl}/gauges?bbox=${box}`, gaugeListSchema);
  const keys = new Set(tilesInBox(boxAround(center, meters), FINE_ZOOM));
  for (const gauge of gauges) keys.add(tileAt(gauge, FINE_ZOOM));
  const tiles = await Promise.all([...keys].map((key) => read(`${apiUrl}/flowlines/${key}`, tileSchema)));
  return { gauges, tiles };
}

function riverPointsNear(center, meters, tiles) {
  const points = [];
  for (const { coords } of tiles.flatMap((tile) => tile.lines)) {
    for (let i = 0; i < coords.length; i += 2) points.push({ lat: coords[i + 1], lon: coords[i] });
  }
  return points
    .filter((point) => distanceMeters(center, point) <= meters)
    .sort((a, b) => distanceMeters(center, a) - distanceMeters(center, b));
}

function pointsInlandOf({ lat, lon }) {
  const [west, south, east, north] = boxAround({ lat, lon }, INLAND_M);
  return [
    { lat: north, lon },
    { lat, lon: east },
    { lat: south, lon },
    { lat, lon: west },
  ];
}

const SEARCHES = {
  creek: {
    candidates: (riverPoint) => [riverPoint],
    fits: (place) => place.kind === 'atWater' && place.gauge === null,
  },
  inland: {
    candidates: pointsInlandOf,
    fits: (place) => place.kind === 'tooFar' && place.meters >= INLAND_M - INLAND_SLACK_M,
  },
};

/**
 * `{lat, lon, siteId, gaugeName}`, or null where there is no such spot. `kind` is 'gauge' (at it),
 * 'creek' (on ungauged water nearby) or 'inland' (200 m from any water).
 */
export async function findSpot(apiUrl, kind, siteId) {
  const { gauge } = await read(`${apiUrl}/gauges/${encodeURIComponent(siteId)}`, gaugeDetailSchema);
  const spotAt = ({ lat, lon }) => ({ lat, lon, siteId, gaugeName: gauge.name });
  if (kind === 'gauge') return spotAt(gauge);

  const { candidates, fits } = SEARCHES[kind];
  for (const meters of SEARCH_RADII_M) {
    const known = await readSurroundings(apiUrl, gauge, meters);
    const found = riverPointsNear(gauge, meters, known.tiles)
      .flatMap((riverPoint) => candidates(riverPoint))
      .find((point) => fits(locateWater({ point, preferredSiteId: siteId, ...known })));
    if (found) return spotAt(found);
  }
  return null;
}
