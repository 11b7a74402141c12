// The API's answers on what is coming at a gauge. Parsing turns their ISO times into epoch milliseconds.
import { z } from 'zod';
import { ALERT_LEVELS, FLOOD_STAGES, gaugeSchema, maybeNumbers } from '../gauges/schemas.js';
import { wireTime, wordOr } from '../schemas.js';

export { ALERT_LEVELS, FLOOD_STAGES };

/** NOAA's own words, lowest first. */
export const FLOOD_CATEGORIES = ['no_flooding', ...FLOOD_STAGES];

export const OUTLOOK_PARTS = ['forecast', 'floodStages', 'floodCategory', 'rain', 'upstream'];

const maybeNumber = z.number().nullable();
const partNames = z.array(z.string()).default([]);

/** Flow is in cfs. Height is in feet, and null unless NOAA measures from the same zero as the gauge. */
const pointSchema = z.object({ t: wireTime, flow: maybeNumber, height: maybeNumber });

/** `observed` is NOAA's own latest reading, whose flow can differ from the gauge's at the same height. */
const forecastSchema = z.object({
  issuedAt: wireTime,
  observed: pointSchema.nullable().default(null),
  points: z.array(pointSchema),
});

const levelsSchema = z.object(Object.fromEntries(FLOOD_STAGES.map((stage) => [stage, maybeNumber])));

/** `county` is set for an alert that has no outline, and is known only to cover part of that county. */
const alertSchema = z.object({
  id: z.string(),
  event: z.string(),
  // A level that we do not know must not make an alert sound mild.
  level: wordOr(ALERT_LEVELS, 'warning'),
  headline: z.string().nullable(),
  description: z.string().nullable(),
  instruction: z.string().nullable(),
  county: z.string().nullable().default(null),
  onset: wireTime.nullable(),
  ends: wireTime.nullable(),
  expires: wireTime,
});

export const alertsSchema = z.object({ alerts: z.array(alertSchema), checkedAt: wireTime });

/** The totals are on either side of `at`. The lists have the hours from `start` on, with null for unknown. */
const rainSchema = z.object({
  last24hMm: z.number(),
  next48hMm: z.number(),
  at: wireTime,
  fetchedAt: wireTime.nullable().default(null),
  start: wireTime.nullable().default(null),
  hourlyMm: maybeNumbers.default([]),
  hourlyTempC: maybeNumbers.default([]),
  snowDepthM: maybeNumber.default(null),
});

/** Creekword's own band for each of the three days after `from`, if they stay dry. `at` is a day's middle. */
const estimateSchema = z.object({
  from: wireTime,
  days: z.array(z.object({ at: wireTime, low: z.number(), flow: z.number(), high: z.number() })).min(1),
});

/**
 * A null part that is named in `pending` is still being fetched, and one in `failed` could not be.
 * Any other null means that there is none. `floodCategoryAt` is the time of the reading that NOAA judged.
 * `floodStages` are in feet and `floodFlows` in cfs. `lastFlood` and `lastAlerts` keep danger that can no
 * longer be checked.
 */
export const outlookSchema = z.object({
  checkedAt: wireTime,
  forecast: forecastSchema.nullable(),
  floodStages: levelsSchema.nullable(),
  floodFlows: levelsSchema.nullable().default(null),
  floodCategory: wordOr(FLOOD_CATEGORIES, null),
  floodCategoryAt: wireTime.nullable(),
  lastFlood: z
    .object({ category: wordOr(FLOOD_STAGES, null), at: wireTime })
    .nullable()
    .default(null),
  lastAlerts: alertsSchema.nullable().default(null),
  rain: rainSchema.nullable(),
  estimate: estimateSchema.nullable().default(null),
  upstream: z.array(gaugeSchema.extend({ distanceM: z.number() })).nullable(),
  pending: partNames,
  failed: partNames,
});

/** The outlook of a 0.05° area. Its `alerts` are null, and named in `failed`, unless the check is current. */
export const areaOutlookSchema = outlookSchema
  .pick({ checkedAt: true, lastAlerts: true, rain: true, pending: true, failed: true })
  .extend({
    alerts: alertsSchema.nullable(),
    dailyLows: z.array(z.object({ siteId: z.string(), hourUtc: z.number() })).default([]),
  });
