// The shapes of what the user has chosen, as stored on the phone and in a backup.
import { z } from 'zod';
import { siteIdSchema } from './schemas.js';
import { US_UNITS } from './units.js';

export const settingsSchema = z.object({
  flowUnit: z.enum(['cfs', 'cms']),
  heightUnit: z.enum(['ft', 'm']),
  onboarded: z.boolean(),
  hideSmallCreeks: z.boolean().optional(),
});

export const DEFAULT_SETTINGS = { ...US_UNITS, onboarded: false };

export const LONGEST_NICKNAME = 40;

/** A favorite carries its gauge's name and position, so that it outlives the gauge. */
export const favoritesSchema = z.array(
  z.object({
    siteId: siteIdSchema,
    addedAt: z.iso.datetime(),
    name: z.string(),
    nickname: z.string().min(1).max(LONGEST_NICKNAME).optional(),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
  }),
);

/** "My range" by site id, in cfs or feet. One end may be open. */
export const rangesSchema = z.record(
  siteIdSchema,
  z.object({ param: z.enum(['flow', 'height']), low: z.number().nullable(), high: z.number().nullable() }),
);
