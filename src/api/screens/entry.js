import { useMemo, useState } from 'react';
import { editOf, isChanged, placeOf, problemsOf, withChanges } from '../../../rules/logbook/draft.js';
import { BLANK_ENTRY, entrySchema } from '../../../rules/logbook/entry.js';
import { withZone } from '../../../rules/logbook/zones.js';
import { toIso } from '../../../rules/time.js';
import { useNow } from '../device/hooks.js';
import { useFavorites } from '../favorites.js';
import { useGauges } from '../gauges.js';
import { useClosingAction } from '../hooks.js';
import { deleteEntry, useLogbook } from '../logbook.js';
import { useCore } from '../services/context.js';
import { useSnapshot } from '../snapshots.js';
import { useDrafts } from '../storage/drafts.js';
import { useLeaveGuard } from './navigation.js';

/** `useLogbook`, with each entry in its gauge's zone, and the `unfinished` forms as `{key, entry}`. */
export function useEntries() {
  const logbook = useLogbook();
  const { find } = useGauges({ enabled: false });
  const entries = useMemo(
    () => logbook.entries.map((entry) => withZone(entry, find)),
    [logbook.entries, find],
  );
  const unfinished = Object.entries(useDrafts()).flatMap(([key, { start, changes }]) => {
    const entry = start ?? entries.find(({ id }) => id === key);
    return entry ? { key, entry: { ...entry, ...changes } } : [];
  });
  return { ...logbook, entries, unfinished };
}

/** What a form edits: the entry as it is now, or null. One that this form deletes stays while it closes. */
export function useSavedEntry(id) {
  const { entries, status, retry } = useEntries();
  const [deleted, onDelete] = useState(null);
  const entry = entries.find((each) => each.id === id) ?? deleted;
  return { draftKey: id, isNew: false, entry, status, retry, onDelete };
}

/** The first `value` that is not null, for good. */
function useFirst(value) {
  const [first, setFirst] = useState(value);
  if (first === null && value !== null) setFirst(value);
  return first;
}

/** A new entry's place: the gauge `siteId`, even one that is off for the season, else the water's `name`. */
function usePlace({ siteId, name }) {
  const country = useGauges({ wholeCountry: true });
  const { favorites } = useFavorites();
  const logbook = useLogbook();
  if (!siteId) return { gaugeName: entrySchema.shape.gaugeName.safeParse(name).data ?? null };

  const gauge = country.find(siteId) ?? favorites.find((favorite) => favorite.siteId === siteId);
  if (gauge && country.status !== 'loading') return placeOf(gauge, country.gauges);
  const visit = logbook.entries.find((entry) => entry.siteId === siteId);
  const known = gauge?.timeZone ? gauge : visit && { ...visit, name: visit.gaugeName };
  if (known) return placeOf(known, country.gauges);
  return country.status === 'loading' || logbook.status === 'loading' ? null : {};
}

/** What a form edits: an unsaved entry for now, or the one left unfinished here. Null while its place loads. */
export function useNewEntry({ siteId, name }) {
  const { clock, newId } = useCore();
  const [blank] = useState(() => {
    const at = toIso(clock.now());
    return { ...BLANK_ENTRY, id: newId(), at, createdAt: at, updatedAt: at };
  });
  const key = siteId || name ? `new?${new URLSearchParams(siteId ? { siteId } : { name })}` : 'new';
  const place = usePlace({ siteId, name });
  const entry = useFirst(useDrafts()[key]?.start ?? (place && { ...blank, ...place }));
  return { draftKey: key, isNew: true, entry, status: 'loading' };
}

/**
 * The state and actions of an entry's form. Two forms of one entry share its draft, so neither can undo the other.
 * The screen closes only once a save or delete is done.
 */
export function useEntryForm({ draftKey: key, isNew, entry, onDelete }) {
  const core = useCore();
  const { logbook, drafts, clock, toasts } = core;
  const unsaved = useDrafts()[key]?.changes;
  const [lastShown, setLastShown] = useState({});
  const changes = unsaved ?? lastShown;
  const draft = { ...entry, ...changes };
  const { busyWith, failure, setFailure, run } = useClosingAction();
  const reading = useSnapshot(entry, draft);
  const guard = useLeaveGuard(Boolean(unsaved), '/logbook');
  const problems = problemsOf(entry, draft, useNow());

  // The form keeps its words while it slides away.
  function forgetDraft() {
    setLastShown(changes);
    return drafts.remove(key);
  }

  async function finish(writing, doneMessage) {
    await writing;
    await forgetDraft();
    toasts.success(doneMessage);
  }

  // A new entry can be there already, if the app closed between saving it and forgetting its draft.
  async function store() {
    const edited = await logbook.update(entry.id, (saved) =>
      editOf(saved, changes, reading.snapshot, clock.now()),
    );
    const { createdAt, updatedAt, ...fields } = draft;
    if (!edited && isNew) await logbook.add({ ...fields, ...reading.snapshot });
  }

  return {
    draft,
    reading,
    problems,
    busy: busyWith !== null,
    failure,
    guard: { ...guard, discard: () => forgetDraft().then(guard.discard) },
    change(more) {
      const next = withChanges(entry, changes, more, { isNew });
      if (isChanged(entry, { ...entry, ...next }))
        drafts.set(key, { start: isNew ? entry : null, changes: next });
      else drafts.remove(key);
      setFailure(null);
    },
    save() {
      // The field at fault may be scrolled out of view.
      const problem = Object.values(problems).find(Boolean);
      if (problem) setFailure(`Not saved yet. ${problem}`);
      else run('save', () => finish(store(), 'Saved to your logbook'), guard.leave);
    },
    remove() {
      onDelete(entry);
      run('remove', () => finish(deleteEntry(core, entry.id), 'Entry deleted'), guard.leave);
    },
  };
}
