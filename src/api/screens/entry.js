import { useState } from 'react';
import { draftOf, editOf, isChanged, problemsOf } from '../../../rules/logbook/draft.js';
import { BLANK_ENTRY } from '../../../rules/logbook/entry.js';
import { toIso } from '../../../rules/time.js';
import { useNow } from '../device/hooks.js';
import { useFavorites } from '../favorites.js';
import { useGauges } from '../gauges.js';
import { useClosingAction } from '../hooks.js';
import { deleteEntry, useLogbook } from '../logbook.js';
import { useCore } from '../services/context.js';
import { useSnapshot } from '../snapshots.js';
import { SaveError } from '../storage/userData.js';
import { useLeaveGuard } from './navigation.js';

/** The first `value` that is not null, for good: what a form began with must not change under it. */
function useFirst(value) {
  const [first, setFirst] = useState(value);
  if (first === null && value !== null) setFirst(value);
  return first;
}

/** `{entry, status, retry}`, with the entry as it was when its form opened, or null. */
export function useSavedEntry(id) {
  const { entries, status, retry } = useLogbook();
  return { entry: useFirst(entries.find((entry) => entry.id === id) ?? null), status, retry };
}

/** An unsaved entry for now, at the gauge `siteId` if there is one. Null while its name is loading. */
export function useNewEntry(siteId) {
  const { clock, newId } = useCore();
  const [blank] = useState(() => ({ ...BLANK_ENTRY, id: newId(), at: toIso(clock.now()) }));
  const country = useGauges({ wholeCountry: true });
  const { favorites } = useFavorites();
  const gauge = country.find(siteId) ?? favorites.find((favorite) => favorite.siteId === siteId);
  const withoutGauge = siteId && country.status === 'loading' ? null : blank;
  return useFirst(gauge ? { ...blank, siteId, gaugeName: gauge.name } : withoutGauge);
}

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
