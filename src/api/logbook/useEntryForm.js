import { useState } from 'react';
import { draftOf, editOf, isChanged, problemsOf } from '../../../rules/logbook/draft.js';
import { useNow } from '../device/useNow.js';
import { useCore } from '../services/context.js';
import { SaveError } from '../storage/userData.js';
import { useClosingAction } from '../useClosingAction.js';
import { deleteEntry } from './deleteEntry.js';
import { useLeaveGuard } from './useLeaveGuard.js';
import { useSnapshot } from './useSnapshot.js';

const failureWords = (error) =>
  error instanceof SaveError ? error.message : 'That didn’t work. Please try again.';

/** The state and actions of an entry's form. The screen closes only once a save or delete is done. */
export function useEntryForm(entry) {
  const core = useCore();
  const { logbook, clock, toasts } = core;
  const [draft, setDraft] = useState(() => draftOf(entry));
  const { busyWith, run } = useClosingAction();
  const [failure, setFailure] = useState(null);
  const reading = useSnapshot(entry, draft);
  const guard = useLeaveGuard(isChanged(entry, draft), '/logbook');
  const problems = problemsOf(entry, draft, useNow());

  const finish = (write, doneMessage) =>
    run('write', async () => {
      setFailure(null);
      await write();
      toasts.success(doneMessage);
      guard.leave();
    }).catch((error) => setFailure(failureWords(error)));

  // The logbook lacks a new entry, and also one that was deleted while this form was open.
  async function store() {
    const edit = (current) => editOf(current, draft, reading.snapshot, clock.now());
    const edited = await logbook.update(entry.id, edit);
    if (!edited) await logbook.add({ id: entry.id, ...draft, ...reading.snapshot });
  }

  return {
    draft,
    reading,
    problems,
    busy: busyWith !== null,
    failure,
    guard,
    change(changes) {
      setDraft((current) => ({ ...current, ...changes }));
      setFailure(null);
    },
    save() {
      // The field at fault may be scrolled out of view.
      const problem = problems.at ?? problems.note;
      if (problem) setFailure(`Not saved yet. ${problem}`);
      else finish(store, 'Saved to your logbook');
    },
    remove: () => finish(() => deleteEntry(core, entry.id), 'Entry deleted'),
  };
}
