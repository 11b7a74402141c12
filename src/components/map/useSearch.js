import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { searchGauges } from '../../../rules/gauges/search.js';

/** The typed `query` and its `matches`, which are null while nothing is typed. */
export function useSearch(gauges, near) {
  const [query, setQuery] = useState('');
  const words = useDeferredValue(query.trim());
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
