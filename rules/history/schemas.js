// A gauge's whole record, as the API gives it. Flows are in cfs and heights in feet.
import { z } from 'zod';
import { siteIdSchema, wireTime, wordOr } from '../schemas.js';

const maybeNumber = z.number().nullable();

/**
 * @typedef {object} Flood
 * @property {string} date The gauge's own date, cut to its month or year where no more is known.
 * @property {number | null} flow
 * @property {number | null} height
 * @property {string | null} caveat Of the flow.
 * @property {boolean} otherDatum The height counts from another zero than today's readings.
 */
const floodSchema = z.object({
  date: z.string().regex(/^\d{4}(-\d\d){0,2}$/),
  flow: maybeNumber,
  height: maybeNumber,
  caveat: wordOr(['estimated', 'over', 'under', 'dailyMean'], null),
  otherDatum: z.boolean(),
});

// One pass by hand, since a schema for each of 30,000 days would hold up the screen.
const isFlowList = (list) =>
  Array.isArray(list) && list.every((flow) => flow === null || Number.isFinite(flow));

/** `flow` has a daily mean for each day from `start`. `peaks` are USGS's, and `crests` and `impacts` NOAA's. */
export const historySchema = z.object({
  siteId: siteIdSchema,
  start: z.iso.date().nullable(),
  flow: z.custom(isFlowList),
  peaks: z.array(floodSchema),
  crests: z.array(floodSchema).default([]),
  impacts: z.array(z.object({ flow: maybeNumber, height: maybeNumber, statement: z.string() })).default([]),
  fetchedAt: wireTime,
});
