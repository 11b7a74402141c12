// What Settings says after a backup, a restore or an export, as `{title, message}`.
import { BACKUP_PARTS } from './backupParts.js';
import { countOf, countOfEntries, listed } from './text.js';

const NOT_MADE = 'The file couldn’t be made. Free up some space on this phone and try again.';

/** By task, for a failure that has no message of its own. */
export const FAILURE_WORDS = {
  backUp: { title: 'Couldn’t back up', message: NOT_MADE },
  restore: { title: 'Couldn’t restore', message: 'That file couldn’t be opened. Nothing was changed.' },
  exportCsv: { title: 'Couldn’t export', message: NOT_MADE },
};

/** For a file that lacks damaged entries, or parts that cannot be read. Null if it is whole. */
export function leftOutWords(damagedIds, unreadableNames = []) {
  const parts = unreadableNames.map((name) => `your ${BACKUP_PARTS[name].noun}s`);
  if (damagedIds.length > 0) parts.unshift(countOfEntries(damagedIds.length));
  if (parts.length === 0) return null;
  return {
    title: 'Something was left out',
    message: `The file has everything but ${listed(parts)}, which can’t be read.`,
  };
}

/** `gains` counts the `entries` that a restore added, and the members of each part. */
export function restoredWords(gains) {
  const counts = Object.entries(gains)
    .filter(([, count]) => count > 0)
    .map(([name, count]) =>
      name === 'entries' ? countOfEntries(count) : countOf(count, BACKUP_PARTS[name].noun),
    );
  return counts.length > 0
    ? { title: 'Backup restored', message: `Restored ${listed(counts)}.` }
    : { title: 'Nothing to restore', message: 'Everything in that backup is already on this phone.' };
}

export const unfinishedWords = (why) => ({
  title: 'Restore didn’t finish',
  message: `${why} Nothing was lost, and restoring again adds only what is still missing.`,
});
