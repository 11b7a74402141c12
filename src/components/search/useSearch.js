import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { areaOf } from '../../../rules/geo.js';
import { prepareSearch, searchRivers } from '../../../rules/search/index.js';

/** The newest list that is ready to search, or null. It is indexed in short steps, so that typing never stalls. */
function usePrepared(gauges, isWanted) {
  const [prepared, setPrepared] = useState(null);
  useEffect(() => {
    if (!isWanted) return undefined;
    let timer = setTimeout(function step() {
      if (prepareSearch(gauges)) setPrepared(gauges);
      else timer = setTimeout(step);
    });
    return () => clearTimeout(timer);
  }, [gauges, isWanted]);
  return prepared;
}

/**
 * The typed `query`, and while the search `isActive` what it `found` (as `searchRivers` gives it), which is null
 * until the gauges are indexed. `prepare` starts on that early.
 */
export function useSearch(gauges, near) {
  const [query, setQuery] = useState('');
  const [wasFocused, setWasFocused] = useState(false);
  const isActive = query.trim() !== '';
  const prepared = usePrepared(gauges, wasFocused || isActive);
  const words = useDeferredValue(query.trim());
  // By area, so that a wandering fix does not search again every second.
  const { lat, lon } = near ? areaOf(near) : {};
  const found = useMemo(
    () =>
      prepared && words
        ? searchRivers(prepared, words, { near: lat === undefined ? null : { lat, lon } })
        : null,
    [prepared, words, lat, lon],
  );

  function end() {
    setQuery('');
    Keyboard.dismiss();
  }

  return { query, setQuery, isActive, words, found, prepare: () => setWasFocused(true), end };
}
