// The API's gauge answers. Parsing turns their ISO times into epoch milliseconds.
import { z } from 'zod';
import { noticeSchema, siteIdSchema, wireTime } from '../schemas.js';
import { STATUS_WORDS } from './condition.js';
import { FLOW_CLASSES } from './flowClass.js';
import { TRENDS } from './trend.js';

const maybeNumber = z.number().nullable();

/** A long array, checked in one pass, which costs a fraction of a schema per element. */
export const listOf = (isValid) => z.custom((list) => Array.isArray(list) && list.every(isValid));

export const maybeNumbers = listOf((value) => value === null || typeof value === 'number');

/** `timeZone` is an IANA name, such as America/Denver. */
export const gaugeSchema = z.object({
  siteId: siteIdSchema,
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  stateCd: z.string().nullable(),
  timeZone: z.string().nullable(),
  latestCfs: maybeNumber,
  latestHeightFt: maybeNumber,
  latestAt: wireTime,
  heightAt: wireTime.nullable(),
  medianCfsToday: maybeNumber,
  flowClass: z.enum(FLOW_CLASSES),
  trend: z.enum(TRENDS),
  risingFast: z.boolean(),
  status: z.enum(Object.keys(STATUS_WORDS)).nullable(),
  fetchedAt: wireTime,
});

export const gaugeListSchema = z.object({
  fetchedAt: wireTime,
  notice: noticeSchema,
  gauges: z.array(gaugeSchema),
});

/** `normals` has the flow percentiles of each local day, which begins at `start`. */
export const gaugeDetailSchema = z.object({
  fetchedAt: wireTime,
  notice: noticeSchema,
  gauge: gaugeSchema,
  normals: z.array(z.object({ start: wireTime, p25: maybeNumber, p50: maybeNumber, p75: maybeNumber })),
});

/** `partial` marks hourly history that stands in for a chart that USGS could not give. */
export const seriesSchema = z.object({
  siteId: siteIdSchema,
  start: wireTime,
  stepMinutes: z.number().positive(),
  flow: maybeNumbers,
  height: maybeNumbers,
  temperature: maybeNumbers.default([]),
  provisional: z.boolean(),
  partial: z.boolean().default(false),
  fetchedAt: wireTime,
});
