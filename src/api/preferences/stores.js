import { z } from 'zod';
import {
  DEFAULT_SETTINGS,
  favoritesSchema,
  rangesSchema,
  settingsSchema,
} from '../../../rules/preferences.js';
import { EMPTY_OUTBOX, outboxSchema } from '../../../rules/reports/outbox.js';
import { createUserStore } from '../storage/userStore.js';

const cameraSchema = z.object({ lat: z.number(), lon: z.number(), zoom: z.number() });

const RECORDS = [
  { name: 'settings', version: 1, schema: settingsSchema, initial: DEFAULT_SETTINGS },
  { name: 'favorites', version: 1, schema: favoritesSchema, initial: [] },
  { name: 'ranges', version: 1, schema: rangesSchema, initial: {} },
  { name: 'camera', version: 1, schema: cameraSchema.nullable(), initial: null },
  { name: 'authorKey', version: 1, schema: z.uuid().nullable(), initial: null },
  { name: 'outbox', version: 1, schema: outboxSchema, initial: EMPTY_OUTBOX },
];

/** The small records that are read at launch, by name. */
export const createPreferenceStores = (userData) =>
  Object.fromEntries(RECORDS.map((record) => [record.name, createUserStore(userData, record)]));
