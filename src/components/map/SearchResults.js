import { useEffect, useRef } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GaugeList } from '../gauges/GaugeList.js';
import { StateView } from '../ui/StateView.js';

const styles = StyleSheet.create({ results: { flex: 1, marginTop: 12 } });

const ADVICE = 'Try the river’s name alone, a nearby town, or the site number.';
const NOT_ALL_HERE = 'Only the gauges near this view have downloaded so far.';

export function SearchResults({ query, matches, complete, rows, onPick }) {
  const list = useRef(null);
  useEffect(() => list.current?.scrollToTop(), [query]);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.results}>
      {matches.length === 0 ? (
        <StateView icon="search" title="No gauge matches" message={complete ? ADVICE : NOT_ALL_HERE} />
      ) : (
        <GaugeList {...rows} ref={list} gauges={matches} onPress={onPick} />
      )}
    </KeyboardAvoidingView>
  );
}
