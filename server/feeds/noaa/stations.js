// NOAA's CSV report of all its gauges. A station is `{lid, name, lat, lon, stateCd, timeZone, usgsNumber}`.
import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { z } from 'zod';
import { STATE_BY_CODE } from '../../../rules/states.js';
import { letRequestsIn } from '../../lib/letRequestsIn.js';
import { degrees, readableRows } from '../rows.js';
import { toUsgsNumber } from '../usgs/ids.js';

const PIECE_LENGTH = 100_000;

// The first two letters of a station's code: river stage, a dam's tailwater stage, or river flow.
const RIVER_CODE = /^(HG|HT|QR)/;
// Many gauges on lakes and the coast are coded as river stage too, and only their names give them away.
const TIDE_GAUGE = /\b(tide gau?ge|MLLW|MHHW)\b/i;
const STILL_WATER = /\b(lake|pond|reservoir|bay|sound|gulf|ocean|lagoon|harbor|coast|coastal)\b/i;
const RUNNING_WATER =
  /\b(river|rio|creek|crk|cr|fork|branch|run|brook|stream|bayou|wash|coulee|slough|canal|ditch|tributary|outlet)\b/i;
const PLACE = / (at|near|nr|above|below) .*/i;

// The report's other zones are slips, found in any state.
const TIME_ZONES = new Map([
  ['EST5EDT', 'America/New_York'],
  ['CST6CDT', 'America/Chicago'],
  ['MST7MDT', 'America/Denver'],
  ['MST7MST', 'America/Phoenix'],
  ['MST7', 'America/Phoenix'],
  ['PST8PDT', 'America/Los_Angeles'],
  ['AST9ADT', 'America/Anchorage'],
  ['HST10', 'Pacific/Honolulu'],
  ['AST4', 'America/Puerto_Rico'],
]);

function namesRiver(name) {
  const water = name.replace(PLACE, '');
  return !TIDE_GAUGE.test(name) && (!STILL_WATER.test(water) || RUNNING_WATER.test(water));
}

export const lidSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9]{3,8}$/);

const cell = z.string().trim();

const rowSchema = z
  .object({
    'nws shef id': lidSchema,
    'location name': cell.min(1).refine(namesRiver),
    'usgs id': cell,
    latitude: degrees(90),
    longitude: degrees(180),
    state: cell,
    timezone: cell.optional(),
    pedts: cell.regex(RIVER_CODE),
    'in service': cell.regex(/^true$/i),
  })
  .transform((row) => ({
    lid: row['nws shef id'],
    name: row['location name'],
    lat: row.latitude,
    lon: row.longitude,
    stateCd: STATE_BY_CODE.get(row.state.toUpperCase())?.code ?? null,
    timeZone: TIME_ZONES.get(row.timezone) ?? null,
    usgsNumber: toUsgsNumber(row['usgs id']),
  }));

const rowsSchema = readableRows(rowSchema);

/** In pieces, because the whole report at once would hold up every request for half a second. */
async function* inPieces(text) {
  for (let start = 0; start < text.length; start += PIECE_LENGTH) {
    await letRequestsIn();
    yield text.slice(start, start + PIECE_LENGTH);
  }
}

/** The river stations that are in service. The columns change from year to year, so they are found by name. */
export function parseStations(csv) {
  const byLid = new Map();
  return new Promise((resolve, reject) => {
    Papa.parse(Readable.from(inPieces(csv.trimStart())), {
      header: true,
      delimiter: ',',
      transformHeader: (header) => header.trim().toLowerCase(),
      chunk: ({ data }) => rowsSchema.parse(data).forEach((station) => byLid.set(station.lid, station)),
      complete: () => resolve([...byLid.values()]),
      error: reject,
    });
  });
}
