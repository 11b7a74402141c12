// Each task resolves with `{title, message}` when there is something to tell, and otherwise with null.
import { useMutation } from '@tanstack/react-query';
import { BACKUP_LIMIT_BYTES, BackupError, readBackup, writeBackup } from '../../rules/logbook/backup.js';
import { BACKUP_PARTS, countMembers, fitsPart } from '../../rules/logbook/backupParts.js';
import { localDate, writeCsv } from '../../rules/logbook/csv.js';
import { fitsLogbook } from '../../rules/logbook/limits.js';
import { entriesToRestore } from '../../rules/logbook/merge.js';
import { countOf, countOfEntries, listed } from '../../rules/logbook/text.js';
import { withZone } from '../../rules/logbook/zones.js';
import { logFault } from './failures.js';
import { useGauges } from './gauges.js';
import { useCore } from './services/context.js';
import { SaveError } from './storage/userData.js';

const PART_NAMES = Object.keys(BACKUP_PARTS);

function leftOut(damagedIds, unreadableNames = []) {
  const parts = unreadableNames.map((name) => `your ${BACKUP_PARTS[name].noun}s`);
  if (damagedIds.length > 0) parts.unshift(countOfEntries(damagedIds.length));
  if (parts.length === 0) return null;
  return {
    title: 'Something was left out',
    message: `The file has everything but ${listed(parts)}, which can’t be read.`,
  };
}

export async function backUp({ logbook, stores, clock, services }) {
  const { entries, damagedIds } = await logbook.read();
  const parts = Object.fromEntries(PART_NAMES.map((name) => [name, stores[name].getState().value]));
  const text = writeBackup({ entries, ...parts }, clock.now());
  await services.files.share({
    name: `creekword-backup-${localDate(clock.now())}.json`,
    mimeType: 'application/json',
    text,
  });
  const unreadableNames = PART_NAMES.filter((name) => stores[name].getState().unreadable);
  return leftOut(damagedIds, unreadableNames);
}

export async function exportCsv({ logbook, stores, clock, services, findGauge }) {
  const { entries, damagedIds } = await logbook.read();
  const text = writeCsv(
    entries.map((entry) => withZone(entry, findGauge)),
    stores.settings.getState().value,
  );
  await services.files.share({
    name: `creekword-logbook-${localDate(clock.now())}.csv`,
    mimeType: 'text/csv',
    text,
  });
  return leftOut(damagedIds);
}

const partsIn = (backup) => PART_NAMES.filter((name) => countMembers(backup[name] ?? []) > 0);

/** Two backups that each fit can be too much together, and the next backup could then not be restored. */
async function checkRoom({ logbook, stores }, backup) {
  const { entries } = await logbook.read();
  const together = [...entries, ...entriesToRestore(entries, backup.entries)];
  const merged = (name) => BACKUP_PARTS[name].merge(stores[name].getState().value, backup[name]);
  const fits =
    fitsLogbook([...new Map(together.map((entry) => [entry.id, entry])).values()]) &&
    partsIn(backup).every((name) => fitsPart(name, merged(name)));
  if (!fits) throw new BackupError('noRoom');
}

async function mergeBackup({ logbook, stores }, backup) {
  const entries = await logbook.restore(backup.entries);
  const gains = entries > 0 ? [countOfEntries(entries)] : [];
  for (const name of partsIn(backup)) {
    const { merge, noun } = BACKUP_PARTS[name];
    const before = countMembers(stores[name].getState().value);
    const after = countMembers(await stores[name].update((onPhone) => merge(onPhone, backup[name])));
    if (after > before) gains.push(countOf(after - before, noun));
  }
  if (gains.length === 0)
    return { title: 'Nothing to restore', message: 'Everything in that backup is already on this phone.' };
  return { title: 'Backup restored', message: `Restored ${listed(gains)}.` };
}

export async function restore(core) {
  const file = await core.services.files.pick();
  if (!file) return null;
  if (file.sizeBytes > BACKUP_LIMIT_BYTES) throw new BackupError('tooLarge');
  const backup = readBackup(await file.text());
  await checkRoom(core, backup);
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
    if (error instanceof BackupError || error instanceof SaveError)
      return { ...failure, message: error.message };
    logFault(error);
    return failure;
  }
}

/** `run(task)` starts one of TASKS, which is `running` until it has an `outcome` to show, or none. */
export function useBackup() {
  const core = { ...useCore(), findGauge: useGauges({ enabled: false }).find };
  const { mutate, isPending, variables, data, reset } = useMutation({
    mutationFn: (task) => outcomeOf(TASKS[task], core),
  });
  return { run: mutate, running: isPending ? variables : null, outcome: data ?? null, dismiss: reset };
}
