import { z } from 'zod';
import { siteIdSchema } from '../../../rules/schemas.js';
import { STATE_BY_FIPS } from '../../../rules/states.js';
import { parameterCodes, PARAMETERS, toSiteId } from './ids.js';
import { readItems } from './requests.js';
import { timeZoneOf } from './timeZones.js';

// The catalog would fit one page, but parsing its 25 MB at once would hold up every other request.
const ROWS_PER_PAGE = 10_000;
const RIVER_SITE_TYPE = /^ST(-|$)/;

const maybeText = z.string().nullish();

const seriesSchema = z.object({
  id: z.string(),
  monitoring_location_id: z.string().transform(toSiteId).pipe(siteIdSchema),
  monitoring_location_name: z.string(),
  parameter_code: z.string(),
  primary: maybeText,
  sublocation_identifier: maybeText,
  begin: maybeText,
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

const byPreference = (a, b) =>
  (b.primary === 'Primary') - (a.primary === 'Primary') ||
  Boolean(a.sublocation_identifier) - Boolean(b.sublocation_identifier) ||
  beginOf(a) - beginOf(b) ||
  (a.id < b.id ? -1 : 1);

function toSite(rows) {
  const [{ properties: site, geometry }] = rows;
  const ranked = rows.map((row) => row.properties).sort(byPreference);
  const idsOf = (code) => ranked.filter((series) => series.parameter_code === code).map(({ id }) => id);
  return {
    siteId: site.monitoring_location_id,
    name: site.monitoring_location_name,
    lat: geometry.coordinates[1],
    lon: geometry.coordinates[0],
    stateCd: STATE_BY_FIPS.get(site.state_code)?.code ?? null,
    timeZone: timeZoneOf(site.time_zone_abbreviation, site.uses_daylight_savings === 'Y'),
    drainageSqMi: site.drainage_area,
    sensorIds: Object.fromEntries(
      Object.entries(PARAMETERS).map(([param, { code }]) => [param, idsOf(code)]),
    ),
  };
}

/** Every river site with a position, live or not. `sensorIds[param]` lists its series, the preferred first. */
export async function fetchCatalog(connection) {
  const query = {
    parameter_code: parameterCodes(Object.keys(PARAMETERS)),
    statistic_id: '00011',
    properties: Object.keys(seriesSchema.shape).join(','),
    limit: ROWS_PER_PAGE,
  };
  const rowsBySite = new Map();
  for (const row of await readItems(connection, 'combined-metadata', query, riverSeriesSchema)) {
    const siteId = row.properties.monitoring_location_id;
    rowsBySite.set(siteId, [...(rowsBySite.get(siteId) ?? []), row]);
  }
  return [...rowsBySite.values()].map(toSite);
}
