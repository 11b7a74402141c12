// USGS's daily means and annual peaks. Rows come in no order, and their dates are the gauge's own.
import { z } from 'zod';
import { dateOf, dayAt, dayOf } from '../../../rules/history/days.js';
import { isSameFlood } from '../../../rules/history/floods.js';
import { isPossible } from '../../../rules/parameters.js';
import { zoneNamed } from '../../lib/zones.js';
import { toLocationId } from './ids.js';
import { readItems, readSplitting } from './requests.js';

const PEAK_PARAMS = { '00060': 'flow', '00065': 'height' };
const DAILY_MEAN_FLOW = { parameter_code: '00060', statistic_id: '00003', skipGeometry: true };
const CAVEATS = { GREATERTHAN: 'over', LESSTHAN: 'under', MAXDAILYMEAN: 'dailyMean', ESTIMATED: 'estimated' };
const OTHER_DATUM = ['DIFFDATUM', 'DATUMCHANGE'];
const BELOW_THE_SCALE = 'BLWMIN';

const propertiesOf = (shape) => z.object({ properties: z.object(shape) }).transform((row) => row.properties);
const text = z.string().nullable().catch(null);
const published = z.union([z.string(), z.number()]).nullable();

const SERIES = {
  id: z.string(),
  monitoring_location_id: z.string(),
  parent_time_series_id: text,
  sublocation_identifier: text,
  web_description: text,
  begin: z.iso.datetime({ offset: true }),
  end: z.string(),
};
const DAY = { time_series_id: z.string(), time: z.iso.date(), value: published, approval_status: text };
const PEAK = {
  monitoring_location_id: z.string(),
  parameter_code: z.enum(Object.keys(PEAK_PARAMS)),
  value: published,
  time: z.iso.date(),
  time_of_day: text,
  water_year: z.number(),
  month: z.number().nullable(),
  day: z.number().nullable(),
  qualifier: z.array(text).catch([]),
};

function readAll(connection, collection, { shape, query, idField, ids }) {
  const asked = { ...query, properties: Object.keys(shape).join(',') };
  const read = (some) =>
    readItems(connection, collection, { ...asked, [idField]: some.join(',') }, propertiesOf(shape));
  return ids.length === 0 ? [] : readSplitting(ids, read);
}

function valueOf(param, value) {
  const number = Number.parseFloat(value);
  return isPossible(param, number) ? number : null;
}

/** The daily series that comes from the live one, then the ended ones of the same place, which fill its gaps. */
function chooseSeries(series, liveId) {
  const newestFirst = series.toSorted((a, b) => b.end.localeCompare(a.end) || a.id.localeCompare(b.id));
  const isSamePlace = (a, b) =>
    a.sublocation_identifier === b.sublocation_identifier && a.web_description === b.web_description;
  const isOnePlace = newestFirst.every((other) => isSamePlace(other, newestFirst[0]));
  const main =
    newestFirst.find((one) => one.parent_time_series_id === liveId) ?? (isOnePlace && newestFirst[0]);
  return main
    ? [main, ...newestFirst.filter((other) => other.end < main.end && isSamePlace(other, main))]
    : [];
}

/** USGS writes 1 for a month or day that it does not know, and gives the UTC date where it knows the time. */
function dateOfPeak({ time, time_of_day: timeOfDay, month, day }, timeZone) {
  if (month === null) return time.slice(0, 4);
  if (day === null) return time.slice(0, 7);
  const moment = Date.parse(`${time}T${timeOfDay}`);
  return Number.isNaN(moment) || !timeZone ? time : dateOf(dayAt(moment, zoneNamed(timeZone)));
}

/** A year's flow and height are one Flood, unless the river stood highest in another, as behind an ice jam. */
function pairPeaks(rows, timeZone) {
  const peaks = [];
  for (const row of rows.toSorted((a, b) => a.parameter_code.localeCompare(b.parameter_code))) {
    const param = PEAK_PARAMS[row.parameter_code];
    const value = valueOf(param, row.value);
    if (value === null || row.qualifier.includes(BELOW_THE_SCALE)) continue;
    const own = {
      date: dateOfPeak(row, timeZone),
      flow: null,
      height: null,
      caveat: null,
      otherDatum: false,
    };
    const isItsPair = ({ year, flood }) =>
      year === row.water_year && flood[param] === null && isSameFlood(flood, own);
    const flood = peaks.find(isItsPair)?.flood ?? own;
    if (flood === own) peaks.push({ year: row.water_year, flood });
    flood[param] = value;
    if (param === 'height') flood.otherDatum = OTHER_DATUM.some((word) => row.qualifier.includes(word));
    else flood.caveat = CAVEATS[Object.keys(CAVEATS).find((word) => row.qualifier.includes(word))] ?? null;
  }
  return peaks.map(({ flood }) => flood).sort((a, b) => a.date.localeCompare(b.date));
}

/** For each of `sites`, `{siteId, timeZone, flowSeriesId}`, its `{siteId, seriesIds, startDay, peaks}`. */
export async function describeRecords(connection, sites) {
  const bySite = { idField: 'monitoring_location_id', ids: sites.map(({ siteId }) => toLocationId(siteId)) };
  const series = await readAll(connection, 'time-series-metadata', {
    ...bySite,
    shape: SERIES,
    query: DAILY_MEAN_FLOW,
  });
  const peaks = await readAll(connection, 'peaks', { ...bySite, shape: PEAK, query: { skipGeometry: true } });
  return sites.map(({ siteId, timeZone, flowSeriesId }) => {
    const isHere = (row) => row.monitoring_location_id === toLocationId(siteId);
    const chosen = flowSeriesId ? chooseSeries(series.filter(isHere), flowSeriesId) : [];
    // `begin` is in UTC, where it can be a day later than at the gauge.
    const firstDays = chosen.map(({ begin }) => dayOf(begin.slice(0, 10)) - 1);
    return {
      siteId,
      seriesIds: chosen.map(({ id }) => id),
      startDay: chosen.length > 0 ? Math.min(...firstDays) : null,
      peaks: pairPeaks(peaks.filter(isHere), timeZone),
    };
  });
}

/** A Map from each series id to its `[{day, value, approved}]`, from `fromDay` on. */
export async function fetchDailyMeans(connection, seriesIds, fromDay) {
  const query = { ...DAILY_MEAN_FLOW, time: `${dateOf(fromDay)}T00:00:00Z/..` };
  const rows = await readAll(connection, 'daily', {
    idField: 'time_series_id',
    ids: seriesIds,
    shape: DAY,
    query,
  });
  const bySeries = new Map(seriesIds.map((id) => [id, []]));
  for (const { time_series_id: id, time, value, approval_status: approval } of rows) {
    bySeries
      .get(id)
      ?.push({ day: dayOf(time), value: valueOf('flow', value), approved: approval === 'Approved' });
  }
  return bySeries;
}
