// Each task resolves with `{title, message}` when there is something to tell, and otherwise with null.
import { useMutation } from '@tanstack/react-query';
import {
  BACKUP_LIMIT_BYTES,
  BackupError,
  checkRoom,
  partsIn,
  readBackup,
  writeBackup,
} from '../../rules/logbook/backup.js';
import { BACKUP_PARTS, countMembers } from '../../rules/logbook/backupParts.js';
import {
  FAILURE_WORDS,
  leftOutWords,
  restoredWords,
  unfinishedWords,
} from '../../rules/logbook/backupWords.js';
import { localDate, writeCsv } from '../../rules/logbook/csv.js';
import { withZone } from '../../rules/logbook/zones.js';
import { logFault, messageOf } from './failures.js';
import { useGauges } from './gauges.js';
import { useCore } from './services/context.js';
import { SaveError } from './storage/userData.js';

const PART_NAMES = Object.keys(BACKUP_PARTS);

const partsOf = (stores) =>
  Object.fromEntries(PART_NAMES.map((name) => [name, stores[name].getState().value]));

export async function backUp({ logbook, stores, clock, services }) {
  const { entries, damagedIds } = await logbook.read();
  await services.files.share({
    name: `creekword-backup-${localDate(clock.now())}.json`,
    mimeType: 'application/json',
    text: writeBackup({ entries, ...partsOf(stores) }, clock.now()),
  });
  const unreadableNames = PART_NAMES.filter((name) => stores[name].getState().unreadable);
  return leftOutWords(damagedIds, unreadableNames);
}

async function exportCsv({ logbook, stores, clock, services, findGauge }) {
  const { entries, damagedIds } = await logbook.read();
  const zoned = entries.map((entry) => withZone(entry, findGauge));
  await services.files.share({
    name: `creekword-logbook-${localDate(clock.now())}.csv`,
    mimeType: 'text/csv',
    text: writeCsv(zoned, stores.settings.getState().value),
  });
  return leftOutWords(damagedIds);
}

/** Gives how many entries it added, and how many members of each part. */
async function mergeBackup({ logbook, stores }, backup) {
  const gains = { entries: await logbook.restore(backup.entries) };
  for (const name of partsIn(backup)) {
    const before = stores[name].getState().value;
    const after = await stores[name].update((onPhone) => BACKUP_PARTS[name].merge(onPhone, backup[name]));
    gains[name] = countMembers(after) - countMembers(before);
  }
  return gains;
}

export async function restore({ logbook, stores, services }) {
  const file = await services.files.pick();
  if (!file) return null;
  if (file.sizeBytes > BACKUP_LIMIT_BYTES) throw new BackupError('tooLarge');
  const backup = readBackup(await file.text());
  const { entries } = await logbook.read();
  checkRoom({ entries, ...partsOf(stores) }, backup);
  return mergeBackup({ logbook, stores }, backup).then(restoredWords, (error) =>
    unfinishedWords(messageOf(error)),
  );
}

const TASKS = { backUp, restore, exportCsv };

function failureOf(task, error) {
  if (error instanceof BackupError || error instanceof SaveError)
    return { ...FAILURE_WORDS[task], message: error.message };
  logFault(error);
  return FAILURE_WORDS[task];
}

/** `run(task)` starts one of TASKS, which is `running` until it has an `outcome` to show, or none. */
export function useBackup() {
  const core = { ...useCore(), findGauge: useGauges({ enabled: false }).find };
  const { mutate, isPending, variables, data, reset } = useMutation({
    mutationFn: (task) => TASKS[task](core).catch((error) => failureOf(task, error)),
  });
  return { run: mutate, running: isPending ? variables : null, outcome: data ?? null, dismiss: reset };
}
