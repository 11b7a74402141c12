// The body of PUT /subscriptions: all that one install wants to be told. Values are cfs and feet.
import { z } from 'zod';
import { siteIdSchema } from '../schemas.js';

export const MAX_GAUGES = 50;
export const PUSH_KEY_HEADER = 'X-Push-Key';

/** Android's channels, which let a user silence ranges and still hear of floods. */
export const CHANNELS = { range: 'In my range', level: 'Above a level', floods: 'Floods' };

const param = z.enum(['flow', 'height']);
const end = z.number().nullable().default(null);

export const levelSchema = z.object({ param, value: z.number() });

/** A river has passed a level when it is above this range. */
export const levelAsRange = (level) => ({ param: level.param, low: null, high: level.value });

const rangeSchema = z
  .object({ param, low: end, high: end })
  .refine(({ low, high }) => low !== null || high !== null, 'needs a low, a high or both')
  .refine(({ low, high }) => (low ?? -Infinity) <= (high ?? Infinity), {
    path: ['high'],
    error: 'must not be below the low',
  });

// Strict, because a misspelled "floods" would otherwise be a warning that never comes.
export const watchSchema = z.strictObject(
  {
    siteId: siteIdSchema,
    range: rangeSchema.nullable().default(null),
    above: levelSchema.nullable().default(null),
    floods: z.boolean().default(false),
  },
  { error: ({ keys }) => keys && `has an unknown field, ${keys[0].slice(0, 40)}` },
);

/** A watch is what is wanted of one gauge: `{siteId, range, above, floods}`. */
export const asksForAnything = ({ range, above, floods }) => Boolean(range || above || floods);

export const subscriptionSchema = z.object({
  token: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/, 'must be an Expo push token'),
  timeZone: z.string(),
  units: z.object({ flowUnit: z.enum(['cfs', 'cms']), heightUnit: z.enum(['ft', 'm']) }),
  gauges: z
    .array(watchSchema)
    .max(MAX_GAUGES, `must list at most ${MAX_GAUGES} gauges`)
    .refine(
      (watches) => new Set(watches.map(({ siteId }) => siteId)).size === watches.length,
      'must list each siteId once',
    )
    .transform((watches) => watches.filter(asksForAnything)),
});
