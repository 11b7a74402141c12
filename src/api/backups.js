// Each task resolves with `{title, message}` when there is something to tell, and otherwise with null.
import { useMutation } from '@tanstack/react-query';
import { BACKUP_LIMIT_BYTES, BackupError, readBackup, writeBackup } from '../../rules/logbook/backup.js';
import { localDate, writeCsv } from '../../rules/logbook/csv.js';
import { mergeFavorites, mergeRanges } from '../../rules/logbook/merge.js';
import { countOf, countOfEntries, listed } from '../../rules/logbook/text.js';
import { useCore } from './services/context.js';
import { SaveError } from './storage/userData.js';

function leftOut(damagedIds, unreadableNames = []) {
  const parts = unreadableNames.map((name) => `your ${name}`);
  if (damagedIds.length > 0) parts.unshift(countOfEntries(damagedIds.length));
  if (parts.length === 0) return null;
  return {
    title: 'Something was left out',
    message: `The file has everything but ${listed(parts)}, which can’t be read.`,
  };
}

export async function backUp({ logbook, stores, clock, services }) {
  const { entries, damagedIds } = await logbook.read();
  const favorites = stores.favorites.getState().value;
  const ranges = stores.ranges.getState().value;
  const text = writeBackup({ entries, favorites, ranges }, clock.now());
  await services.files.share({
    name: `creekword-backup-${localDate(clock.now())}.json`,
    mimeType: 'application/json',
    text,
  });

  if (new TextEncoder().encode(text).length > BACKUP_LIMIT_BYTES) {
    return {
      title: 'Too large to restore',
      message:
        'The file has your whole logbook, but it is over 20 MB, which is more than Creekword can restore.',
    };
  }
  return leftOut(
    damagedIds,
    ['favorites', 'ranges'].filter((name) => stores[name].getState().unreadable),
  );
}

export async function exportCsv({ logbook, stores, clock, services }) {
  const { entries, damagedIds } = await logbook.read();
  const text = writeCsv(entries, stores.settings.getState().value);
  await services.files.share({
    name: `creekword-logbook-${localDate(clock.now())}.csv`,
    mimeType: 'text/csv',
    text,
  });
  return leftOut(damagedIds);
}

/** Merges a list or a record into its store, and gives how many members that gained. */
async function mergeInto(store, merge, inBackup) {
  const sizeOf = (members) => Object.keys(members).length;
  if (sizeOf(inBackup) === 0) return 0;
  const before = sizeOf(store.getState().value);
  return sizeOf(await store.update((onPhone) => merge(onPhone, inBackup))) - before;
}

async function mergeBackup({ logbook, stores }, backup) {
  const entries = await logbook.restore(backup.entries);
  const favorites = await mergeInto(stores.favorites, mergeFavorites, backup.favorites);
  const ranges = await mergeInto(stores.ranges, mergeRanges, backup.ranges);
  const gains = [
    entries > 0 && countOfEntries(entries),
    favorites > 0 && countOf(favorites, 'favorite'),
    ranges > 0 && countOf(ranges, 'range'),
  ].filter(Boolean);
  if (gains.length === 0)
    return { title: 'Nothing to restore', message: 'Everything in that backup is already on this phone.' };
  return { title: 'Backup restored', message: `Restored ${listed(gains)}.` };
}

export async function restore(core) {
  const file = await core.services.files.pick();
  if (!file) return null;
  if (file.sizeBytes > BACKUP_LIMIT_BYTES) throw new BackupError('tooLarge');
  const backup = readBackup(await file.text());
  try {
    return await mergeBackup(core, backup);
  } catch (error) {
    if (!(error instanceof SaveError)) throw error;
    return {
      title: 'Restore didn’t finish',
      message: `${error.message} Nothing was lost, and restoring again adds only what is still missing.`,
    };
  }
}

const NOT_MADE = 'The file couldn’t be made. Free up some space on this phone and try again.';
const NOT_OPENED = 'That file couldn’t be opened. Nothing was changed.';

const TASKS = {
  backUp: { perform: backUp, failure: { title: 'Couldn’t back up', message: NOT_MADE } },
  restore: { perform: restore, failure: { title: 'Couldn’t restore', message: NOT_OPENED } },
  exportCsv: { perform: exportCsv, failure: { title: 'Couldn’t export', message: NOT_MADE } },
};

async function outcomeOf({ perform, failure }, core) {
  try {
    return await perform(core);
  } catch (error) {
    const isFitToShow = error instanceof BackupError || error instanceof SaveError;
    return isFitToShow ? { ...failure, message: error.message } : failure;
  }
}

/** `run(task)` starts one of TASKS, which is `running` until it has an `outcome` to show, or none. */
export function useBackup() {
  const core = useCore();
  const { mutate, isPending, variables, data, reset } = useMutation({
    mutationFn: (task) => outcomeOf(TASKS[task], core),
  });
  return { run: mutate, running: isPending ? variables : null, outcome: data ?? null, dismiss: reset };
}
