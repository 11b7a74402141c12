import { useCallback } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';
import { chartChoicesSchema } from '../../../rules/chart/choices.js';
import { spotsSchema } from '../../../rules/creeks/spots.js';
import { BACKUP_PARTS, fitsPart } from '../../../rules/logbook/backupParts.js';
import { draftsSchema } from '../../../rules/logbook/draft.js';
import {
  choicesSchema,
  knownSubscriptionSchema,
  NO_SUBSCRIPTION,
} from '../../../rules/notifications/choices.js';
import {
  DEFAULT_SETTINGS,
  favoritesSchema,
  rangesSchema,
  settingsSchema,
} from '../../../rules/preferences.js';
import { EMPTY_OUTBOX, OUTBOX_UPGRADES, outboxSchema } from '../../../rules/reports/outbox.js';
import { savedAreasSchema } from '../../../rules/saved/areas.js';
import { useCore } from '../services/context.js';
import { createUserStore } from './userData.js';

const cameraSchema = z.object({ lat: z.number(), lon: z.number(), zoom: z.number() }).nullable();
const keySchema = z.uuid().nullable();

/** The user's small records, which are all read at launch. Settings names one by its `title` if it cannot be. */
export const RECORDS = [
  { name: 'favorites', title: 'favorites', version: 1, schema: favoritesSchema, initial: [] },
  { name: 'ranges', title: 'ranges', version: 1, schema: rangesSchema, initial: {} },
  { name: 'settings', title: 'settings', version: 1, schema: settingsSchema, initial: DEFAULT_SETTINGS },
  { name: 'spots', title: 'saved spots', version: 1, schema: spotsSchema, initial: [] },
  { name: 'areas', title: 'saved areas', version: 1, schema: savedAreasSchema, initial: [] },
  { name: 'drafts', title: 'unsaved entries', version: 1, schema: draftsSchema, initial: {} },
  { name: 'camera', title: 'last map view', version: 1, schema: cameraSchema, initial: null },
  { name: 'charts', title: 'choices of chart', version: 1, schema: chartChoicesSchema, initial: [] },
  { name: 'authorKey', title: 'key for posting reports', version: 1, schema: keySchema, initial: null },
  {
    name: 'outbox',
    title: 'reports waiting to be sent',
    version: 2,
    schema: outboxSchema,
    upgrades: OUTBOX_UPGRADES,
    initial: EMPTY_OUTBOX,
  },
  { name: 'notifications', title: 'notifications', version: 1, schema: choicesSchema, initial: {} },
  {
    name: 'subscription',
    title: 'key for notifications',
    version: 1,
    schema: knownSubscriptionSchema,
    initial: NO_SUBSCRIPTION,
  },
];

// What goes into a backup must stay small enough to be restored.
const withLimit = (record) =>
  record.name in BACKUP_PARTS ? { ...record, fits: (value) => fitsPart(record.name, value) } : record;

export const createUserStores = (userData) =>
  Object.fromEntries(RECORDS.map((record) => [record.name, createUserStore(userData, withLimit(record))]));

/** `{value, unreadable, update}`. A failed update tells the user and resolves with false. */
export function useUserStore(name) {
  const { stores, toasts } = useCore();
  const store = stores[name];
  const update = useCallback(
    async (change) => {
      try {
        await store.update(change);
        return true;
      } catch (error) {
        toasts.failure(error);
        return false;
      }
    },
    [store, toasts],
  );
  return { ...useStore(store), update };
}
