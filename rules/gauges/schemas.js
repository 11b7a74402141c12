// The API's gauge answers. Parsing turns their ISO times into epoch milliseconds.
import { z } from 'zod';
import { noticeSchema, siteIdSchema, wireTime, wordOr } from '../schemas.js';
import { toIso } from '../time.js';
import { CAVEAT_WORDS, STATUS_WORDS } from './condition.js';
import { FLOW_CLASSES } from './flowClass.js';
import { TRENDS } from './trend.js';
import { twinsSchema } from './twins.js';

const maybeNumber = z.number().nullable();

/** A long array, checked in one pass, which costs a fraction of a schema per element. */
export const listOf = (isValid) => z.custom((list) => Array.isArray(list) && list.every(isValid));

export const maybeNumbers = listOf((value) => value === null || typeof value === 'number');

/** NOAA's flood categories, lowest first. */
export const FLOOD_STAGES = ['action', 'minor', 'moderate', 'major'];

/** The levels of the Weather Service's flood alerts, most serious first. */
export const ALERT_LEVELS = ['emergency', 'warning', 'advisory', 'watch'];

/** What a Gauge has in each field that an answer may leave out. */
export const GAUGE_DEFAULTS = {
  drainageSqMi: null,
  belowDam: false,
  lead: 'flow',
  caveat: null,
  otherCaveat: null,
  risingSlowly: false,
  floodCategory: null,
  floodSeenAt: null,
  forecastCategory: null,
  forecastPeakAt: null,
  forecastSeenAt: null,
  floodAlert: null,
  alertSeenAt: null,
};

const caveat = wordOr(Object.keys(CAVEAT_WORDS), null);

/**
 * A Gauge. `lead` says which of flow and height is the big number; `caveat` is that number's, and `otherCaveat`
 * the other's. `forecastCategory` is the flood level of NOAA's forecast peak, which is due at `forecastPeakAt`.
 * `floodSeenAt`, `forecastSeenAt` and `alertSeenAt` are null while `floodCategory`, `forecastCategory` and `floodAlert`
 * are current, and otherwise the time of their last good check. `timeZone` is an IANA name, such as America/Denver.
 */
export const gaugeSchema = z.object({
  siteId: siteIdSchema,
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  stateCd: z.string().nullable(),
  timeZone: z.string().nullable(),
  drainageSqMi: maybeNumber.default(null),
  belowDam: z.boolean().default(false),
  latestCfs: maybeNumber,
  latestHeightFt: maybeNumber,
  latestAt: wireTime,
  heightAt: wireTime.nullable(),
  medianCfsToday: maybeNumber,
  lead: wordOr(['flow', 'height'], 'flow'),
  flowClass: wordOr(FLOW_CLASSES, 'unknown'),
  trend: wordOr(TRENDS, 'unknown'),
  risingFast: z.boolean(),
  risingSlowly: z.boolean().default(false),
  status: wordOr(Object.keys(STATUS_WORDS), null),
  caveat,
  otherCaveat: caveat,
  floodCategory: wordOr(FLOOD_STAGES, null),
  floodSeenAt: wireTime.nullable().default(null),
  forecastCategory: wordOr(FLOOD_STAGES, null),
  forecastPeakAt: wireTime.nullable().default(null),
  forecastSeenAt: wireTime.nullable().default(null),
  floodAlert: wordOr(ALERT_LEVELS, null),
  alertSeenAt: wireTime.nullable().default(null),
  fetchedAt: wireTime,
});

/** Few gauges have these, and the others are sent without them. */
export const FORECAST_FIELDS = ['forecastCategory', 'forecastPeakAt', 'forecastSeenAt'];

const WIRE_FIELDS = [...Object.keys(gaugeSchema.shape), 'source', 'distanceM'];
const TIME_FIELDS = new Set(WIRE_FIELDS.filter((field) => field.endsWith('At')));

// An object that grows field by field is slow to make and to write out.
const UNSENT = Object.fromEntries(WIRE_FIELDS.map((field) => [field, undefined]));

/** A field of a Gauge as it is sent. */
export function toWireField(gauge, field) {
  const value = gauge[field] === undefined ? GAUGE_DEFAULTS[field] : gauge[field];
  return TIME_FIELDS.has(field) ? toIso(value) : value;
}

/** A Gauge as it is sent, without whatever else the server keeps with it. */
export function toWireGauge(gauge) {
  const sent = { ...UNSENT };
  for (const field of WIRE_FIELDS) sent[field] = toWireField(gauge, field);
  for (const field of FORECAST_FIELDS) sent[field] ??= undefined;
  return sent;
}

export const gaugeListSchema = z.object({
  fetchedAt: wireTime,
  notice: noticeSchema,
  gauges: z.array(gaugeSchema),
});

/** `flowSiteId` can be a twin's. `normals` has the flow percentiles of each local day, which begins at `start`. */
export const gaugeDetailSchema = z.object({
  fetchedAt: wireTime,
  notice: noticeSchema,
  gauge: gaugeSchema,
  twins: twinsSchema,
  flowSiteId: siteIdSchema.nullable().default(null),
  normals: z.array(z.object({ start: wireTime, p25: maybeNumber, p50: maybeNumber, p75: maybeNumber })),
});

const changeSchema = z.object({ hours: z.number(), change: z.number(), t: wireTime });

/** `changes` come from the true readings, as `changesOf` gives them. `partial` marks a chart that is not yet whole. */
export const seriesSchema = z.object({
  siteId: siteIdSchema,
  start: wireTime,
  stepMinutes: z.number().positive(),
  flow: maybeNumbers,
  height: maybeNumbers,
  temperature: maybeNumbers.default([]),
  turbidity: maybeNumbers.default([]),
  changes: z.record(z.string(), z.array(changeSchema)).default({}),
  keptDays: maybeNumber.default(null),
  provisional: z.boolean(),
  partial: z.boolean().default(false),
  fetchedAt: wireTime,
});
