// The whole country in two answers: the catalog, which changes daily, and the latest values.
// Each is a set of equally long columns, in the order of its own site ids.
import { z } from 'zod';
import { noticeSchema, wireTime } from '../schemas.js';
import { toIso } from '../time.js';
import { fromSteps, packSiteIds, toLookup, toSteps, unpackSiteIds } from './packing.js';
import {
  FORECAST_FIELDS,
  GAUGE_DEFAULTS,
  gaugeSchema,
  listOf,
  maybeNumbers,
  toWireField,
} from './schemas.js';

/** Positions travel in whole hundred-thousandths of a degree, about a meter. */
const PER_DEGREE = 1e5;

const isText = (value) => typeof value === 'string';
const wholeNumbers = listOf(Number.isInteger);
const siteIds = listOf((entry) => typeof entry === 'string' || Number.isInteger(entry)).transform(
  unpackSiteIds,
);
const positions = wholeNumbers.transform(fromSteps);

const lookupOf = (valueSchema) =>
  z
    .object({ values: z.array(valueSchema), picks: z.custom(Array.isArray) })
    .refine(({ values, picks }) => picks.every((pick) => pick >= 0 && values[pick] !== undefined));

const ALWAYS_SENT = ['flowClass', 'trend', 'risingFast', 'status'];
const SENT_WHEN_SET = [
  'lead',
  'caveat',
  'otherCaveat',
  'risingSlowly',
  'floodCategory',
  'floodSeenAt',
  ...FORECAST_FIELDS,
  'floodAlert',
  'alertSeenAt',
];
const CONDITION_FIELDS = [...ALWAYS_SENT, ...SENT_WHEN_SET];

const fieldsSchema = (fields) => gaugeSchema.pick(Object.fromEntries(fields.map((field) => [field, true])));

const equallyLong = (...columns) => columns.every((column) => column.length === columns[0].length);

export const catalogSchema = z
  .object({
    fetchedAt: wireTime,
    siteIds,
    names: listOf(isText),
    lats: positions,
    lons: positions,
    regions: lookupOf(fieldsSchema(['stateCd', 'timeZone'])),
    drainages: maybeNumbers.optional(),
    belowDams: positions.default([]),
  })
  .refine((all) =>
    equallyLong(all.siteIds, all.names, all.lats, all.lons, all.regions.picks, all.drainages ?? all.names),
  );

export const latestSchema = z
  .object({
    fetchedAt: wireTime,
    notice: noticeSchema,
    siteIds,
    flows: maybeNumbers,
    heights: maybeNumbers,
    medians: maybeNumbers,
    ages: lookupOf(z.number()),
    heightLags: maybeNumbers,
    conditions: lookupOf(fieldsSchema(CONDITION_FIELDS)),
    fetches: z.array(z.tuple([z.number(), wireTime])).default([]),
  })
  .refine((all) =>
    equallyLong(
      all.siteIds,
      all.flows,
      all.heights,
      all.medians,
      all.ages.picks,
      all.heightLags,
      all.conditions.picks,
    ),
  );

// Site numbers run down each basin, so in their order neighbors have similar ids, names and positions.
const inIdOrder = (gauges) => [...gauges].sort((a, b) => (a.siteId < b.siteId ? -1 : 1));

const secondsBetween = (earlier, later) => (earlier === null ? null : (later - earlier) / 1000);

/** What the catalog says of a gauge. */
export const CATALOG_FIELDS = [
  'siteId',
  'name',
  'lat',
  'lon',
  'stateCd',
  'timeZone',
  'drainageSqMi',
  'belowDam',
];

const toTwoFigures = (value) => (value ? Number(value.toPrecision(2)) : null);

export function encodeCatalog({ gauges, fetchedAt }) {
  const rows = inIdOrder(gauges);
  return {
    fetchedAt: toIso(fetchedAt),
    siteIds: packSiteIds(rows.map((gauge) => gauge.siteId)),
    names: rows.map((gauge) => gauge.name),
    lats: toSteps(rows.map((gauge) => Math.round(gauge.lat * PER_DEGREE))),
    lons: toSteps(rows.map((gauge) => Math.round(gauge.lon * PER_DEGREE))),
    regions: toLookup(
      rows,
      ({ stateCd, timeZone }) => `${stateCd} ${timeZone}`,
      ({ stateCd, timeZone }) => ({ stateCd, timeZone }),
    ),
    drainages: rows.map((gauge) => toTwoFigures(gauge.drainageSqMi)),
    belowDams: toSteps(rows.flatMap((gauge, row) => (gauge.belowDam ? [row] : []))),
  };
}

function conditionFields(gauge) {
  const fields = {};
  for (const field of ALWAYS_SENT) fields[field] = gauge[field];
  for (const field of SENT_WHEN_SET) {
    const value = toWireField(gauge, field);
    if (value !== GAUGE_DEFAULTS[field]) fields[field] = value;
  }
  return fields;
}

export function encodeLatest({ gauges, fetchedAt, notice = null }) {
  const rows = inIdOrder(gauges);
  return {
    fetchedAt: toIso(fetchedAt),
    notice,
    siteIds: packSiteIds(rows.map((gauge) => gauge.siteId)),
    flows: rows.map((gauge) => gauge.latestCfs),
    heights: rows.map((gauge) => gauge.latestHeightFt),
    medians: rows.map((gauge) => gauge.medianCfsToday),
    ages: toLookup(rows, (gauge) => secondsBetween(gauge.latestAt, fetchedAt)),
    heightLags: rows.map((gauge) => secondsBetween(gauge.heightAt, gauge.latestAt)),
    conditions: toLookup(
      rows,
      (gauge) => CONDITION_FIELDS.map((field) => gauge[field]).join(),
      conditionFields,
    ),
    // Each network has its own time, and its ids sort together.
    fetches: rows.flatMap((gauge, row) => {
      const [before, own] = [rows[row - 1], gauge].map((one) => one?.fetchedAt ?? fetchedAt);
      return own === before ? [] : [[row, toIso(own)]];
    }),
  };
}

/** The gauges that both parsed answers hold. They can be a day apart, so rows are matched by site id. */
export function joinColumns(catalog, latest) {
  const { siteIds: catalogIds, names, lats, lons, regions, drainages } = catalog;
  const belowDams = new Set(catalog.belowDams);
  const { siteIds: latestIds, fetchedAt, flows, heights, medians, ages, heightLags, conditions } = latest;
  const readTimes = ages.values.map((age) => Math.round(fetchedAt - age * 1000));
  const gauges = [];
  const fetches = new Map(latest.fetches);
  let ownFetchedAt = fetchedAt;
  let entry = 0;
  for (let row = 0; row < latestIds.length; row++) {
    ownFetchedAt = fetches.get(row) ?? ownFetchedAt;
    const siteId = latestIds[row];
    if (catalogIds[entry] !== siteId) {
      while (catalogIds[entry] < siteId) entry++;
      if (catalogIds[entry] !== siteId) continue;
    }

    const region = regions.values[regions.picks[entry]];
    const condition = conditions.values[conditions.picks[row]];
    const latestAt = readTimes[ages.picks[row]];
    gauges.push({
      siteId,
      name: names[entry],
      lat: lats[entry] / PER_DEGREE,
      lon: lons[entry] / PER_DEGREE,
      stateCd: region.stateCd,
      timeZone: region.timeZone,
      drainageSqMi: drainages ? drainages[entry] : null,
      belowDam: belowDams.has(entry),
      latestCfs: flows[row],
      latestHeightFt: heights[row],
      latestAt,
      heightAt: heightLags[row] === null ? null : latestAt - heightLags[row] * 1000,
      medianCfsToday: medians[row],
      lead: condition.lead,
      flowClass: condition.flowClass,
      trend: condition.trend,
      risingFast: condition.risingFast,
      risingSlowly: condition.risingSlowly,
      status: condition.status,
      caveat: condition.caveat,
      otherCaveat: condition.otherCaveat,
      floodCategory: condition.floodCategory,
      floodSeenAt: condition.floodSeenAt,
      forecastCategory: condition.forecastCategory,
      forecastPeakAt: condition.forecastPeakAt,
      forecastSeenAt: condition.forecastSeenAt,
      floodAlert: condition.floodAlert,
      alertSeenAt: condition.alertSeenAt,
      fetchedAt: ownFetchedAt,
    });
    entry++;
  }
  return gauges;
}
