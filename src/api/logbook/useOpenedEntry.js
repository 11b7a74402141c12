import { useState } from 'react';
import { BLANK_ENTRY } from '../../../rules/logbook/entry.js';
import { toIso } from '../../../rules/time.js';
import { useGauges } from '../gauges/useGauges.js';
import { useFavorites } from '../preferences/useFavorites.js';
import { useCore } from '../services/context.js';
import { useLogbook } from './useLogbook.js';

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
