// Each fetch gives a Map from a series id to its readings, `{t, value, status, provisional}`, in time order.
// A sensor is `{sensorId, siteId, param}`, where `sensorId` is USGS's series id.
import { z } from 'zod';
import { toIso } from '../../../rules/time.js';
import { isPossible } from '../possible.js';
import { parameterCodes, PARAMETERS, toLocationId } from './ids.js';
import { readItems, readSplitting } from './requests.js';

export const SITES_PER_REQUEST = 200;

// Of several qualifiers, the first one here is the one that matters most at the water.
const STATUS_BY_QUALIFIER = Object.entries({
  FLOOD: 'flood',
  ICE: 'ice',
  DRY: 'dry',
  ZEROFLOW: 'dry',
  EQUIP: 'equipment',
  MAINT: 'equipment',
  SEASONAL: 'seasonal',
});

const rowSchema = z.object({
  properties: z.object({
    time_series_id: z.string(),
    time: z.iso.datetime({ offset: true }),
    value: z.union([z.string(), z.number()]).nullable(),
    qualifier: z.array(z.string()).nullish(),
    approval_status: z.string().nullish(),
    unit_of_measure: z.string().nullish(),
  }),
});

const statusOf = (qualifiers) =>
  STATUS_BY_QUALIFIER.find(([word]) => qualifiers?.includes(word))?.[1] ?? 'unavailable';

/** Null for anything but a possible number in the expected unit. Number() alone reads null and '' as 0. */
function valueOf(row, param) {
  const { unit } = PARAMETERS[param];
  if (String(row.value ?? '').trim() === '' || (row.unit_of_measure ?? unit) !== unit) return null;
  const value = Number(row.value);
  return isPossible(param, value) ? value : null;
}

function toReading(row, param) {
  const value = valueOf(row, param);
  return {
    t: Date.parse(row.time),
    value,
    status: value === null ? statusOf(row.qualifier) : null,
    provisional: row.approval_status !== 'Approved',
  };
}

// Rows come in no promised order, and one can come twice.
function groupBySensor(rows, paramOf) {
  const bySensor = new Map();
  for (const { properties } of rows) {
    const sensorId = properties.time_series_id;
    const param = paramOf(sensorId);
    if (!param) continue;
    if (!bySensor.has(sensorId)) bySensor.set(sensorId, []);
    bySensor.get(sensorId).push(toReading(properties, param));
  }
  const isLastAtItsTime = (reading, index, all) => reading.t !== all[index + 1]?.t;
  for (const [sensorId, readings] of bySensor) {
    bySensor.set(sensorId, readings.sort((a, b) => a.t - b.t).filter(isLastAtItsTime));
  }
  return bySensor;
}

/** The newest reading of every series of `param` in the country, dead ones included. */
export async function fetchLatest(connection, param) {
  const query = {
    parameter_code: parameterCodes([param]),
    skipGeometry: true,
    properties: 'time_series_id,time,value,unit_of_measure,qualifier',
  };
  return groupBySensor(await readItems(connection, 'latest-continuous', query, rowSchema), () => param);
}

const toWholeSeconds = (time) => `${toIso(time).slice(0, 19)}Z`;

const distinct = (sensors, field) => [...new Set(sensors.map((sensor) => sensor[field]))];

async function fetchContinuous(connection, sensors, { from, to }, { ids, queryFor }) {
  const common = { time: `${toWholeSeconds(from)}/${toWholeSeconds(to)}`, skipGeometry: true };
  const read = (some) => readItems(connection, 'continuous', { ...queryFor(some), ...common }, rowSchema);
  // With no ids USGS would answer for the whole country.
  const rows = ids.length === 0 ? [] : await readSplitting(ids, read);
  const params = new Map(sensors.map(({ sensorId, param }) => [sensorId, param]));
  return groupBySensor(rows, (sensorId) => params.get(sensorId));
}

/** A few sensors over a long span, with their approval. */
export const fetchSeries = (connection, sensors, span) =>
  fetchContinuous(connection, sensors, span, {
    ids: distinct(sensors, 'sensorId'),
    queryFor: (sensorIds) => ({
      time_series_id: sensorIds.join(','),
      properties: 'time_series_id,time,value,qualifier,approval_status',
    }),
  });

/** The sensors of up to SITES_PER_REQUEST sites, over a day or less. Site ids make the shorter URL. */
export const fetchSites = (connection, sensors, span) =>
  fetchContinuous(connection, sensors, span, {
    ids: distinct(sensors, 'siteId'),
    queryFor: (siteIds) => ({
      monitoring_location_id: siteIds.map(toLocationId).join(','),
      parameter_code: parameterCodes(distinct(sensors, 'param')),
      properties: 'time_series_id,time,value,qualifier',
    }),
  });
