// The backup file. Every later release must open every version that was ever written.
import { z } from 'zod';
import { wireTime } from '../schemas.js';
import { toIso } from '../time.js';
import { BACKUP_PARTS, countMembers, fitsPart } from './backupParts.js';
import { entrySchema } from './entry.js';
import { fitsLogbook, MOST_ENTRIES, REPLACEMENT_CHARACTER, toBackupJson } from './limits.js';
import { entriesToRestore } from './merge.js';
import { countOf, countOfEntries, listed } from './text.js';

const FORMAT = 'creekword-backup';
// Version 2 only adds parts and fields. Its number keeps an older app from dropping them without a word.
const VERSIONS = [1, 2];

export const BACKUP_LIMIT_BYTES = 60_000_000;
const DEEPEST_NESTING = 10;
const MOST_OBJECTS = 4 * MOST_ENTRIES;
const MOST_VALUES = 40 * MOST_ENTRIES;
const LONGEST_NAME = 500;

const countLimits = [
  countOfEntries(MOST_ENTRIES),
  ...Object.values(BACKUP_PARTS).map(({ limit, noun }) => countOf(limit, noun)),
];

const REFUSALS = {
  tooLarge: `That file is over ${BACKUP_LIMIT_BYTES / 1e6} MB, which is more than any Creekword backup.`,
  tooMany: `That backup holds more than Creekword can keep, which is ${listed(countLimits)}.`,
  noRoom: `That backup and this phone together hold more than Creekword can keep, which is ${listed(countLimits)}.`,
  wrong: 'That file isn’t a Creekword backup. Choose the .json file that “Back up” made, as it was saved.',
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

const damage = (fault) => new BackupError('damaged', `That backup is damaged: ${fault}. Try another copy.`);

/** `content` is `entries`, and the BACKUP_PARTS by name. */
export const writeBackup = (content, now) =>
  toBackupJson({ format: FORMAT, version: VERSIONS.at(-1), createdAt: toIso(now), ...content });

/** Counts brackets and commas, because parsing millions of them would use up a phone's memory. */
function checkOutline(text) {
  let [depth, objects, values, inString] = [0, 0, 0, false];
  for (let i = 0; i < text.length; i++) {
    const character = text[i];
    if (character === '"') inString = !inString;
    else if (character === '\\') i++;
    else if (inString) continue;
    else if (character === '}' || character === ']') depth--;
    else if (character === '{' || character === '[') {
      if (++depth > DEEPEST_NESTING) throw damage(`it is nested over ${DEEPEST_NESTING} levels deep`);
      if (++objects > MOST_OBJECTS) throw new BackupError('tooMany');
    } else if (character === ',' && ++values > MOST_VALUES) throw new BackupError('tooMany');
  }
}

function parseJson(text) {
  try {
    // Trimming also drops the byte order mark that some editors add.
    return JSON.parse(text.trim());
  } catch {
    throw new BackupError('damaged');
  }
}

const isObject = (value) => typeof value === 'object' && value !== null;

// Other programs write "2027-01-02 09:15:00-0500" for the same moment.
const timeInAnyZone = z
  .string()
  .transform((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(wireTime);

/** Rewrites a freshly parsed member's times as the app stores them: in UTC, to the millisecond. */
function putTimesInUtc(member) {
  for (const field of isObject(member) ? Object.keys(member) : []) {
    const time = field === 'at' || field.endsWith('At') ? timeInAnyZone.safeParse(member[field]) : null;
    if (time?.success) member[field] = toIso(time.data);
  }
}

function faultIn(what, { issues: [{ path }] }) {
  const field = path.findLast((step) => typeof step === 'string');
  return damage(`its ${what} can’t be read${field ? `, at “${field.slice(0, 30)}”` : ''}`);
}

// One at a time, so that the first fault ends the reading: listing thousands of them takes seconds.
function readEntry(entry, index) {
  putTimesInUtc(entry);
  const { data, error } = entrySchema.safeParse(entry);
  if (error) throw faultIn(`entry ${index + 1}`, error);
  return data;
}

const hasLongName = (value) =>
  isObject(value) ? Object.values(value).some(hasLongName) : String(value).length > LONGEST_NAME;

function readPart(name, part) {
  const { schema, noun } = BACKUP_PARTS[name];
  if (!isObject(part)) throw damage(`its ${noun}s can’t be read`);
  if (hasLongName(part)) throw damage(`one of its ${noun}s has a name of over ${LONGEST_NAME} characters`);
  if (!fitsPart(name, part)) throw new BackupError('tooMany');
  Object.values(part).forEach(putTimesInUtc);
  const { data, error } = schema.safeParse(part);
  if (error) throw faultIn(`${noun}s`, error);
  return data;
}

/** `entries` and those of the BACKUP_PARTS that the file has, all of it sound, or a BackupError. */
export function readBackup(text) {
  if (text.length > BACKUP_LIMIT_BYTES) throw new BackupError('tooLarge');
  if (!text.includes(`"${FORMAT}"`)) throw new BackupError('wrong');
  checkOutline(text);
  const backup = parseJson(text);
  if (backup.format !== FORMAT) throw new BackupError('wrong');
  if (Number.isInteger(backup.version) && backup.version > VERSIONS.at(-1)) throw new BackupError('newer');
  if (!VERSIONS.includes(backup.version)) throw damage('its version can’t be read');
  if (text.includes(REPLACEMENT_CHARACTER)) throw damage('some of its text isn’t UTF-8');
  if (!Array.isArray(backup.entries)) throw damage('its entries can’t be read');
  if (backup.entries.length > MOST_ENTRIES) throw new BackupError('tooMany');

  const parts = Object.entries(BACKUP_PARTS)
    .filter(([name, { required }]) => required || name in backup)
    .map(([name]) => [name, readPart(name, backup[name])]);
  return { entries: backup.entries.map(readEntry), ...Object.fromEntries(parts) };
}

/** The names of a backup's parts that hold anything. */
export const partsIn = (backup) =>
  Object.keys(BACKUP_PARTS).filter((name) => countMembers(backup[name] ?? []) > 0);

/** Two backups that each fit can be too much together, and the next backup could then not be restored. */
export function checkRoom(onPhone, backup) {
  const together = [...onPhone.entries, ...entriesToRestore(onPhone.entries, backup.entries)];
  const fits =
    fitsLogbook([...new Map(together.map((entry) => [entry.id, entry])).values()]) &&
    partsIn(backup).every((name) => fitsPart(name, BACKUP_PARTS[name].merge(onPhone[name], backup[name])));
  if (!fits) throw new BackupError('noRoom');
}
