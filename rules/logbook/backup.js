// The backup file. Every later release must open every version that was ever written.
import { z } from 'zod';
import { favoritesSchema, rangesSchema } from '../preferences.js';
import { toIso } from '../time.js';
import { entrySchema } from './entry.js';

const FORMAT = 'creekword-backup';
const VERSION = 1;

// What a decoder leaves in place of broken bytes. A note's own is escaped, so a bare one proves damage.
const REPLACEMENT_CHARACTER = '\uFFFD';

export const BACKUP_LIMIT_BYTES = 20_000_000;

const REFUSALS = {
  tooLarge: 'That file is over 20 MB, which is more than Creekword can restore.',
  wrong: 'That file isn’t a Creekword backup. Choose the .json file that “Back up” made.',
  newer: 'That backup is from a newer version of Creekword. Update the app and try again.',
  damaged: 'That backup is damaged or incomplete. Try another copy.',
};

/** `kind` is a key of REFUSALS. Its message is fit to show. */
export class BackupError extends Error {
  constructor(kind, reason = REFUSALS[kind]) {
    super(`${reason} Nothing was changed.`);
    this.kind = kind;
  }
}

const contentSchema = z.object({
  entries: z.array(z.unknown()),
  favorites: favoritesSchema,
  ranges: rangesSchema,
});

export function writeBackup({ entries, favorites, ranges }, now) {
  const backup = { format: FORMAT, version: VERSION, createdAt: toIso(now), entries, favorites, ranges };
  return JSON.stringify(backup).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

function parseJson(text) {
  try {
    // Trimming also drops the byte order mark that some editors add.
    return JSON.parse(text.trim());
  } catch {
    throw new BackupError(text.includes(`"${FORMAT}"`) ? 'damaged' : 'wrong');
  }
}

const damageIn = (part) =>
  new BackupError('damaged', `That backup is damaged: its ${part} can’t be read. Try another copy.`);

// One at a time, so that the first fault ends the reading: listing thousands of them takes seconds.
function parseEntry(entry, index) {
  const { data } = entrySchema.safeParse(entry);
  if (!data) throw damageIn(`entry ${index + 1}`);
  return data;
}

/** `{entries, favorites, ranges}`, all of it sound, or a BackupError. */
export function readBackup(text) {
  if (text.length > BACKUP_LIMIT_BYTES) throw new BackupError('tooLarge');
  const backup = parseJson(text);
  if (backup?.format !== FORMAT) throw new BackupError('wrong');
  if (Number.isInteger(backup.version) && backup.version > VERSION) throw new BackupError('newer');
  if (backup.version !== VERSION || text.includes(REPLACEMENT_CHARACTER)) throw new BackupError('damaged');
  const { data, error } = contentSchema.safeParse(backup);
  if (error) throw damageIn(error.issues[0].path[0]);
  return { ...data, entries: data.entries.map(parseEntry) };
}
