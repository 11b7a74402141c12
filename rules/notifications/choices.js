// What the user has chosen to be told of each gauge, by site id, as the phone and a backup hold it.
import { z } from 'zod';
import { siteIdSchema } from '../schemas.js';
import { asksForAnything, levelSchema, watchSchema } from './subscription.js';

/** `inRange` follows the gauge's "My range". A choice that is not `on` is only remembered. */
export const choicesSchema = z.record(
  siteIdSchema,
  z.object({
    name: z.string().max(500),
    inRange: z.boolean(),
    above: levelSchema.nullable(),
    floods: z.boolean(),
    on: z.boolean(),
  }),
);

/**
 * What the phone knows of the server's side, which no backup holds: whether it offers notifications, the push key
 * under which it may hold some, and the watches that it last confirmed.
 */
export const knownSubscriptionSchema = z.object({
  isOffered: z.boolean(),
  key: z.uuid().nullable(),
  gauges: z.array(watchSchema),
});

export const NO_SUBSCRIPTION = { isOffered: false, key: null, gauges: [] };

export const watchOf = (siteId, { inRange, above, floods }, ranges) => ({
  siteId,
  range: (inRange && ranges[siteId]) || null,
  above,
  floods,
});

/** What the server should hold. */
export const watchesOf = (choices, ranges) =>
  Object.entries(choices)
    .filter(([, { on }]) => on)
    .map(([siteId, choice]) => watchOf(siteId, choice, ranges))
    .filter(asksForAnything);

export const switchAll = (choices, on) =>
  Object.fromEntries(Object.entries(choices).map(([siteId, choice]) => [siteId, { ...choice, on }]));

/** A backup's choices come back switched off, since this phone has not agreed to them. */
export const restoreChoices = (onPhone, inBackup) => ({ ...switchAll(inBackup, false), ...onPhone });
