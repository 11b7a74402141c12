import { z } from 'zod';
import { areaOf } from '../geo.js';
import { siteIdSchema, wireTime, wordOr } from '../schemas.js';
import { LONGEST_DELAY_SECONDS } from './delay.js';
import { weatherSchema } from './weather.js';
import { hasAnyWord, WORD_PAIRS, wordsSchema } from './words.js';

/** Report ids and author keys. Letter case makes no difference to a UUID. */
export const uuidSchema = z.guid('must be a UUID').toLowerCase();

const snapToGrid = (degrees) => areaOf({ lat: degrees, lon: 0 }).lat;

// The slack lets in 779 * 0.05, which is 38.950000000000003, and nothing that could be a real position.
const gridDegrees = (limit) =>
  z
    .number(`must be a number from -${limit} to ${limit}`)
    .min(-limit)
    .max(limit)
    .refine((degrees) => Math.abs(degrees - snapToGrid(degrees)) < 1e-9, 'must be rounded to 0.05 degrees')
    .transform(snapToGrid);

const contentSchema = z.object({
  siteId: siteIdSchema.nullable().default(null),
  areaLat: gridDegrees(90),
  areaLon: gridDegrees(180),
  ...wordsSchema.shape,
  weather: weatherSchema.nullable().default(null),
  delaySeconds: z
    .int(`must be a whole number from 0 to ${LONGEST_DELAY_SECONDS}`)
    .min(0)
    .max(LONGEST_DELAY_SECONDS)
    .optional(),
});

/** The body of `POST /reports`. Other fields are dropped. */
export const newReportSchema = contentSchema
  .extend({ id: uuidSchema.nullish() })
  .refine(hasAnyWord, 'needs at least one word: clarity, surface, level, debris, crowds or wadeable');

/** A shared report. `cfs` and `heightFt` are its gauge's readings when it was made, if they were fresh. */
export const reportSchema = contentSchema.extend({
  id: uuidSchema,
  areaLabel: z.string(),
  // A word that a later server adds must not cost an older phone the whole list.
  ...Object.fromEntries(WORD_PAIRS.map(({ field, words }) => [field, wordOr(words, null)])),
  weather: weatherSchema.nullable().catch(null),
  cfs: z.number().nullable(),
  heightFt: z.number().nullable(),
  createdAt: wireTime,
  expiresAt: wireTime,
  flagCount: z.int(),
});

/** `truncated` says that there were more, and that these are the newest. */
export const reportListSchema = z.object({
  reports: z.array(reportSchema),
  truncated: z.boolean().default(false),
});

/** Every area in a box that has reports. */
export const reportAreasSchema = z.object({
  areas: z.array(z.object({ areaLat: z.number(), areaLon: z.number(), count: z.int(), newestAt: wireTime })),
});
