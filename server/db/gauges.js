import { MAIN_PARAMS } from '../../rules/parameters.js';
import { readInPages } from './batched.js';
import { rowsOfSite, WANTED_SITES } from './sql.js';

const PLACE = 'site_id AS "siteId", source, name, lat, lon, below_dam AS "belowDam"';
const ALIASES = 'usgs_number AS "usgsNumber", lid';
const TWIN = 'twin_of AS "twinOf", height_offset_ft AS "heightOffset"';
const SITE = `${PLACE}, ${ALIASES}, series_ids AS "seriesIds", ${TWIN}, was_shown AS "wasShown", comparison`;

export async function saveSites(db, source, sites, listedAt) {
  await db.query(
    `INSERT INTO gauges (
       site_id, name, lat, lon, state_cd, time_zone, drainage_sq_mi, series_ids, tidal, below_dam, usgs_number, lid,
       height_is_elevation, source, listed_at
     )
     SELECT "siteId", name, lat, lon, "stateCd", "timeZone", "drainageSqMi", "seriesIds", tidal IS TRUE,
       "belowDam" IS TRUE, "usgsNumber", lid, "heightIsElevation" IS TRUE, $2, $3
     FROM json_to_recordset($1) AS site (
       "siteId" text, name text, lat float8, lon float8, "stateCd" text, "timeZone" text, "drainageSqMi" float8,
       "seriesIds" json, tidal boolean, "belowDam" boolean, "usgsNumber" text, lid text, "heightIsElevation" boolean
     )
     ON CONFLICT (site_id) DO UPDATE SET
       name = excluded.name, lat = excluded.lat, lon = excluded.lon, state_cd = excluded.state_cd,
       time_zone = excluded.time_zone, drainage_sq_mi = excluded.drainage_sq_mi, series_ids = excluded.series_ids,
       tidal = excluded.tidal, below_dam = excluded.below_dam, usgs_number = excluded.usgs_number,
       lid = excluded.lid, height_is_elevation = excluded.height_is_elevation, listed_at = excluded.listed_at
     WHERE gauges.source = excluded.source`,
    [JSON.stringify(sites), source, new Date(listedAt)],
  );
}

export async function countSitesListedAt(db, source, listedAt) {
  const sql = 'SELECT count(*)::int FROM gauges WHERE source = $1 AND listed_at = $2';
  return (await db.query(sql, [source, new Date(listedAt)])).rows[0].count;
}

/** A site whose id phones may hold stays for as long as it leads to a twin. */
export async function deleteSitesListedBefore(db, source, before) {
  await db.query(
    'DELETE FROM gauges WHERE source = $1 AND listed_at < $2 AND NOT (was_shown AND twin_of IS NOT NULL)',
    [source, new Date(before)],
  );
}

/** The Site, with `source`, `twinOf` and `wasShown`, or null. */
export async function readSite(db, siteId) {
  return (await db.query(`SELECT ${SITE} FROM gauges WHERE site_id = $1`, [siteId])).rows[0] ?? null;
}

const bySiteId = (db, text, values) => readInPages(db, { text, values, field: 'siteId', first: '' });

export const readSites = (db, source) =>
  bySiteId(db, `SELECT ${SITE} FROM gauges WHERE source = $1 AND site_id > $2 ORDER BY site_id`, [source]);

/** The sites of these networks that are live gauges or twins of one, with that gauge's id, source, `hasFlow` and `hasHeight`. */
export function readShownSites(db, sources) {
  return bySiteId(
    db,
    `SELECT ${PLACE}, ${ALIASES}, ${TWIN}, gauge.id AS "gaugeId", gauge.network AS "gaugeSource",
       gauge.has_flow AS "hasFlow", gauge.has_height AS "hasHeight"
     FROM gauges, LATERAL (
       SELECT site_id AS id, min(source) AS network, bool_or(param = 'flow') AS has_flow,
         bool_or(param = 'height') AS has_height FROM series
       WHERE site_id = coalesce(twin_of, gauges.site_id) AND source = ANY($1) AND param = ANY($2) GROUP BY site_id
     ) AS gauge
     WHERE source = ANY($1) AND site_id > $3 ORDER BY site_id`,
    [sources, MAIN_PARAMS],
  );
}

/** Stores `[{siteId, twinOf, heightOffset, wasShown}]`. */
export async function saveTwins(db, sites) {
  await db.query(
    `UPDATE gauges SET twin_of = "twinOf", height_offset_ft = "heightOffset", was_shown = was_shown OR "wasShown"
     FROM json_to_recordset($1) AS site ("siteId" text, "twinOf" text, "heightOffset" float8, "wasShown" boolean)
     WHERE site_id = "siteId"`,
    [JSON.stringify(sites)],
  );
}

/** Stores `[{siteId, comparison}]`. */
export async function saveComparisons(db, sites) {
  await db.query(
    `UPDATE gauges SET comparison = site.comparison
     FROM json_to_recordset($1) AS site ("siteId" text, comparison json) WHERE site_id = "siteId"`,
    [JSON.stringify(sites)],
  );
}

/** The sites that have a series or stand behind another. */
export async function readIdsInUse(db) {
  const { rows } = await db.query(
    'SELECT site_id FROM series UNION SELECT site_id FROM gauges WHERE twin_of IS NOT NULL ORDER BY site_id',
  );
  return rows.map((row) => row.site_id);
}

/** Each site with its `medians` on `monthDays`, and its `series` as `{param: [key, seriesId]}`. */
export async function readSitesInUse(db, siteIds, monthDays) {
  const { rows } = await db.query(
    `SELECT ${PLACE}, state_cd AS "stateCd", time_zone AS "timeZone", drainage_sq_mi AS "drainageSqMi", tidal,
       height_is_elevation AS "heightIsElevation", ${TWIN},
       (SELECT coalesce(json_object_agg(param, json_build_array(key, series_id)), '{}')
        FROM series WHERE site_id = wanted) AS series,
       (SELECT coalesce(json_object_agg(day, days -> day -> 'p50'), '{}')
        FROM normals, unnest($2::text[]) AS day WHERE site_id = wanted) AS medians
     FROM ${WANTED_SITES}, ${rowsOfSite('gauges')} AS site`,
    [siteIds, monthDays],
  );
  return rows;
}
