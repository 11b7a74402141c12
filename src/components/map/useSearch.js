import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { searchGauges } from '../../../rules/gauges/search.js';

/** The typed `query` and its `matches`, which are null while nothing is typed. */
export function useSearch(gauges, near) {
  const [query, setQuery] = useState('');
  const deferred = useDeferredValue(query.trim());
  // Results may lag behind typing, but go at once.
  const words = query === '' ? '' : deferred;
  const matches = useMemo(
    () => (words ? searchGauges(gauges, words, { near }) : null),
    [gauges, words, near],
  );

  function end() {
    setQuery('');
    Keyboard.dismiss();
  }

  return { query, setQuery, matches, end };
}
