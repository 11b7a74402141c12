// The API's answers on what is coming at a gauge. Parsing turns their ISO times into epoch milliseconds.
import { z } from 'zod';
import { gaugeSchema } from '../gauges/schemas.js';
import { wireTime } from '../schemas.js';

/** NOAA's own words, lowest first. */
export const FLOOD_STAGES = ['action', 'minor', 'moderate', 'major'];
export const FLOOD_CATEGORIES = ['no_flooding', ...FLOOD_STAGES];

export const OUTLOOK_PARTS = ['forecast', 'floodStages', 'floodCategory', 'rain', 'upstream'];

/** Most serious first. */
export const ALERT_LEVELS = ['emergency', 'warning', 'advisory', 'watch'];

const maybeNumber = z.number().nullable();
const partNames = z.array(z.string()).default([]);

/** Flow is in cfs. Height is in feet, and null unless NOAA measures from the same zero as the gauge. */
const forecastSchema = z.object({
  issuedAt: wireTime,
  points: z.array(z.object({ t: wireTime, flow: maybeNumber, height: maybeNumber })),
});

/**
 * A null part that is named in `pending` is still being fetched, and one in `failed` could not be.
 * Any other null means that there is none. `floodCategoryAt` is the time of the reading that NOAA judged.
 */
export const outlookSchema = z.object({
  checkedAt: wireTime,
  forecast: forecastSchema.nullable(),
  floodStages: z.record(z.enum(FLOOD_STAGES), maybeNumber).nullable(),
  floodCategory: z.enum(FLOOD_CATEGORIES).nullable(),
  floodCategoryAt: wireTime.nullable(),
  rain: z.object({ last24hMm: z.number(), next48hMm: z.number(), at: wireTime }).nullable(),
  upstream: z.array(gaugeSchema.extend({ distanceM: z.number() })).nullable(),
  pending: partNames,
  failed: partNames,
});

const alertSchema = z.object({
  id: z.string(),
  event: z.string(),
  level: z.enum(ALERT_LEVELS),
  headline: z.string().nullable(),
  description: z.string().nullable(),
  instruction: z.string().nullable(),
  onset: wireTime.nullable(),
  ends: wireTime.nullable(),
  expires: wireTime,
});

export const alertsSchema = z.object({ alerts: z.array(alertSchema), checkedAt: wireTime });
