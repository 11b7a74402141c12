// How much the app stores of the user's own. A backup of all that stays under what Restore takes.
export const MOST_ENTRIES = 50_000;
export const LOGBOOK_LIMIT_BYTES = 50_000_000;
// Some Android phones cannot read back a larger value.
export const RECORD_LIMIT_BYTES = 1_000_000;

// What a decoder leaves in place of broken bytes. A note's own is escaped, so a bare one proves damage.
export const REPLACEMENT_CHARACTER = '\uFFFD';

export const toBackupJson = (value) => JSON.stringify(value).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');

export const bytesInBackup = (value) => new TextEncoder().encode(toBackupJson(value)).length;

// Entries are never changed in place, so each is measured once.
const bytesByEntry = new WeakMap();

function bytesOfEntry(entry) {
  if (!bytesByEntry.has(entry)) bytesByEntry.set(entry, bytesInBackup(entry));
  return bytesByEntry.get(entry);
}

export const fitsLogbook = (entries) =>
  entries.length <= MOST_ENTRIES &&
  entries.reduce((bytes, entry) => bytes + bytesOfEntry(entry), 0) <= LOGBOOK_LIMIT_BYTES;
