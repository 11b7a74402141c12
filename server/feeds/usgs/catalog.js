import { z } from 'zod';
import { PARAMETERS, PARAMS, perParam } from '../../../rules/parameters.js';
import { siteIdSchema } from '../../../rules/schemas.js';
import { STATE_BY_FIPS } from '../../../rules/states.js';
import { DAY } from '../../../rules/time.js';
import { groupBy } from '../../lib/batches.js';
import { maybe } from '../rows.js';
import { parameterCodes, toSiteId, toUsgsNumber } from './ids.js';
import { readItems } from './requests.js';
import { timeZoneOf } from './timeZones.js';

// The catalog would fit one page, but parsing its 25 MB at once would hold up every other request.
const ROWS_PER_PAGE = 10_000;
const RIVER_SITE_TYPE = /^ST(-|$)/;
const TIDAL_SITE_TYPE = 'ST-TS';
const ELEVATION_CODE = '63160';
const PART_OF_RIVER =
  /\b(spillway|gates?|turbines?|power ?(house|plant)|canal|by-?pass|fish ?(way|ladder)|diversion|overflow|sluice\w*|lock|(left|right|side) channel)\b/i;
const WHOLE_RIVER = /\b(total|combined)\b/i;
// Heights under two codes are on two datums, so a gauge does not go over to the second for a passing fault.
const RETIRED_AFTER = 365 * DAY;

const maybeText = maybe(z.string());

const seriesSchema = z.object({
  id: z.string(),
  monitoring_location_id: z.string().transform(toSiteId).pipe(siteIdSchema),
  monitoring_location_name: z.string(),
  parameter_code: z.string(),
  primary: maybeText,
  sublocation_identifier: maybeText,
  web_description: maybeText,
  begin: maybeText,
  end: maybeText,
  state_code: maybeText,
  site_type_code: z.string().regex(RIVER_SITE_TYPE),
  drainage_area: z.coerce.number().positive().catch(null),
  time_zone_abbreviation: maybeText,
  uses_daylight_savings: maybeText,
});

const riverSeriesSchema = z.object({
  properties: seriesSchema,
  geometry: z.object({
    coordinates: z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)], z.number()),
  }),
});

const beginOf = (series) => Date.parse(series.begin) || Number.MAX_SAFE_INTEGER;

const endOf = (series) => Date.parse(series.end) || 0;

function isPartial({ sublocation_identifier: sublocation, web_description: description }) {
  if (WHOLE_RIVER.test(`${sublocation} ${description}`)) return false;
  return Boolean(sublocation) || PART_OF_RIVER.test(description);
}

const byPreference = (a, b) =>
  (b.primary === 'Primary') - (a.primary === 'Primary') ||
  isPartial(a) - isPartial(b) ||
  beginOf(a) - beginOf(b) ||
  (a.id < b.id ? -1 : 1);

/** The series under the first of the parameter's codes that the site still uses. */
function seriesInUse(ranked, param) {
  const byCode = PARAMETERS[param].usgs.codes.map((code) =>
    ranked.filter((one) => one.parameter_code === code),
  );
  const lastEnd = Math.max(...byCode.flat().map(endOf));
  const inUse = byCode.find((list) => list.some((series) => endOf(series) >= lastEnd - RETIRED_AFTER));
  return inUse ?? [];
}

function toSite(rows) {
  const [{ properties: site, geometry }] = rows;
  const ranked = rows.map((row) => row.properties).sort(byPreference);
  const inUse = perParam((param) => seriesInUse(ranked, param));
  return {
    siteId: site.monitoring_location_id,
    name: site.monitoring_location_name,
    lat: geometry.coordinates[1],
    lon: geometry.coordinates[0],
    stateCd: STATE_BY_FIPS.get(site.state_code)?.code ?? null,
    timeZone: timeZoneOf(site.time_zone_abbreviation, site.uses_daylight_savings === 'Y'),
    drainageSqMi: site.drainage_area,
    tidal: site.site_type_code === TIDAL_SITE_TYPE,
    usgsNumber: toUsgsNumber(site.monitoring_location_id),
    heightIsElevation: inUse.height[0]?.parameter_code === ELEVATION_CODE,
    seriesIds: perParam((param) => inUse[param].map(({ id }) => id)),
  };
}

/** Every river site with a position, live or not. */
export async function fetchCatalog(connection) {
  const query = {
    parameter_code: parameterCodes(PARAMS),
    statistic_id: '00011',
    properties: Object.keys(seriesSchema.shape).join(','),
    limit: ROWS_PER_PAGE,
  };
  const rows = await readItems(connection, 'combined-metadata', query, riverSeriesSchema);
  return [...groupBy(rows, (row) => row.properties.monitoring_location_id).values()].map(toSite);
}
