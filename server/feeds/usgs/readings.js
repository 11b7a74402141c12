// A series here is `{seriesId, siteId, param}`.
import { z } from 'zod';
import { toReading } from '../../../rules/gauges/qualifiers.js';
import { isPossible, PARAMETERS } from '../../../rules/parameters.js';
import { groupBy } from '../../lib/batches.js';
import { toWholeSeconds } from '../client.js';
import { inTimeOrder } from '../rows.js';
import { parameterCodes, toLocationId } from './ids.js';
import { readItems, readSplitting } from './requests.js';

/** As many ids, of sites or of series, as one URL holds. */
export const IDS_PER_REQUEST = 200;

const PROPERTIES = 'time_series_id,time,value,qualifier,approval_status';

const rowSchema = z.object({
  properties: z.object({
    time_series_id: z.string(),
    time: z.iso.datetime({ offset: true }),
    value: z.union([z.string(), z.number()]).nullable(),
    // Whatever is in these never costs the reading.
    qualifier: z.unknown().optional(),
    approval_status: z.unknown().optional(),
    parameter_code: z.unknown().optional(),
    unit_of_measure: z.unknown().optional(),
  }),
});

/** Null for anything but a possible number in the expected unit. Number() alone reads null and '' as 0. */
function valueOf({ value: text, unit_of_measure: unit }, param) {
  const isOtherUnit = typeof unit === 'string' && unit !== PARAMETERS[param].usgs.unit;
  if (isOtherUnit || String(text ?? '').trim() === '') return null;
  const value = Number(text);
  return isPossible(param, value) ? value : null;
}

const wordsIn = (qualifier) => [qualifier].flat().filter((word) => typeof word === 'string');

const readingOf = (row, param) =>
  toReading(
    Date.parse(row.time),
    valueOf(row, param),
    row.qualifier ? wordsIn(row.qualifier) : undefined,
    row.approval_status !== 'Approved',
  );

/** The schema of a row as `{seriesId, reading}`. It leaves out one to which `paramOf(row)` gives no parameter. */
const entrySchema = (paramOf) =>
  rowSchema.transform(({ properties: row }) => {
    const param = paramOf(row);
    return param && { seriesId: row.time_series_id, reading: readingOf(row, param) };
  });

/** A Map from the id of each of the country's series of `params`, dead ones included, to its newest Reading. */
export async function fetchLatest(connection, params) {
  const query = {
    parameter_code: parameterCodes(params),
    skipGeometry: true,
    properties: `${PROPERTIES},parameter_code,unit_of_measure`,
  };
  const paramOf = (row) =>
    params.find((param) => params.length === 1 || PARAMETERS[param].usgs.codes.includes(row.parameter_code));
  const entries = await readItems(connection, 'latest-continuous', query, entrySchema(paramOf));
  const latest = new Map();
  for (const { seriesId, reading } of entries)
    if (!(latest.get(seriesId)?.t > reading.t)) latest.set(seriesId, reading);
  return latest;
}

const distinct = (series, field) => [...new Set(series.map((one) => one[field]))];

/** Site ids make the shorter URL, but bring the sites' other series too. */
function naming(series) {
  if (series.length <= IDS_PER_REQUEST) return { time_series_id: distinct(series, 'seriesId').join(',') };
  return {
    monitoring_location_id: distinct(series, 'siteId').map(toLocationId).join(','),
    parameter_code: parameterCodes(distinct(series, 'param')),
  };
}

/** A Map from the id of each of `series` that has readings in the span to those Readings, in time order. */
export async function fetchReadings(connection, series, { from, to }) {
  const time = `${toWholeSeconds(from)}/${toWholeSeconds(to)}`;
  const params = new Map(series.map(({ seriesId, param }) => [seriesId, param]));
  const schema = entrySchema((row) => params.get(row.time_series_id));
  const read = (some) =>
    readItems(
      connection,
      'continuous',
      { ...naming(some), properties: PROPERTIES, time, skipGeometry: true },
      schema,
    );
  // With no ids USGS would answer for the whole country.
  const entries = series.length === 0 ? [] : await readSplitting(series, read);
  const bySeries = [...groupBy(entries, ({ seriesId }) => seriesId)];
  return new Map(
    bySeries.map(([seriesId, own]) => [seriesId, inTimeOrder(own.map(({ reading }) => reading))]),
  );
}
