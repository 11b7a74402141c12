import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { searchGauges } from '../../../rules/gauges/search.js';

/** The typed `query` and its `matches`, which are null while nothing is typed. */
export function useSearch(gauges, near) {
  const [query, setQuery] = useState('');
  const words = useDeferredValue(query.trim());
  const searching = words !== '';
  const matches = useMemo(
    () => (words ? searchGauges(gauges, words, { near }) : null),
    [gauges, words, near],
  );

  // Android's back button leaves the search before it leaves the app.
  useEffect(() => {
    if (!searching || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setQuery('');
      return true;
    });
    return () => subscription.remove();
  }, [searching]);

  function end() {
    setQuery('');
    Keyboard.dismiss();
  }

  return { query, setQuery, matches, end };
}
