import { mergeSpots, MOST_SPOTS, spotsSchema } from '../creeks/spots.js';
import { choicesSchema, restoreChoices } from '../notifications/choices.js';
import { favoritesSchema, rangesSchema } from '../preferences.js';
import { bytesInBackup, RECORD_LIMIT_BYTES } from './limits.js';
import { mergeFavorites, mergeRanges } from './merge.js';

/**
 * What a backup holds besides the logbook, each under the name of its store. A part is a list or a record of at
 * most `limit` members. `merge(onPhone, inBackup)` deletes nothing. Only a `required` part is in every version.
 */
export const BACKUP_PARTS = {
  favorites: {
    schema: favoritesSchema,
    noun: 'favorite',
    limit: 4000,
    merge: mergeFavorites,
    required: true,
  },
  ranges: { schema: rangesSchema, noun: 'range', limit: 4000, merge: mergeRanges, required: true },
  notifications: { schema: choicesSchema, noun: 'notification', limit: 4000, merge: restoreChoices },
  spots: { schema: spotsSchema, noun: 'saved spot', limit: MOST_SPOTS, merge: mergeSpots },
};

export const countMembers = (part) => Object.keys(part).length;

/** Whether the store `name` may hold `value`. The app and Restore ask alike. */
export const fitsPart = (name, value) =>
  countMembers(value) <= BACKUP_PARTS[name].limit && bytesInBackup(value) <= RECORD_LIMIT_BYTES;
