import { useMutation } from '@tanstack/react-query';
import { BackupError } from '../../../rules/logbook/backup.js';
import { useCore } from '../services/context.js';
import { SaveError } from '../storage/userData.js';
import { backUp, exportCsv, restore } from './backups.js';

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
