import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GaugesUnavailable } from '../gauges/GaugesUnavailable.js';
import { SearchBox } from '../ui/SearchBox.js';
import { ModalSheet } from '../ui/Sheet.js';
import { StateView } from '../ui/StateView.js';
import { MARGIN } from '../ui/theme.js';
import { SearchResults } from './SearchResults.js';
import { useSearch } from './useSearch.js';

const styles = StyleSheet.create({
  search: { marginHorizontal: MARGIN, marginBottom: 12 },
  body: { flexShrink: 1 },
});

function NothingYet({ gaugeData }) {
  if (gaugeData.status === 'loading') return <StateView message="Loading gauges" />;
  if (gaugeData.status === 'error') return <GaugesUnavailable onRetry={gaugeData.refresh} />;
  return <StateView icon="search" title="Find your river" message="Type its name, or a site number." />;
}

/** Search in a sheet. `children` show until something is typed, and other props go to SearchResults. */
export function SearchSheet({ title, gaugeData, rows, autoFocus, onClose, children, ...resultsProps }) {
  // As tall as the sheet may be, so that the search box stays put while the matches change.
  const { height } = useWindowDimensions();
  const search = useSearch(gaugeData.gauges, rows.from);
  return (
    <ModalSheet title={title} scroll={false} onClose={onClose}>
      <SearchBox
        value={search.query}
        onChangeText={search.setQuery}
        onFocus={search.prepare}
        autoFocus={autoFocus}
        style={styles.search}
      />
      <View style={[styles.body, { height }]}>
        {search.isActive && gaugeData.gauges.length > 0 ? (
          <SearchResults search={search} complete={gaugeData.complete} rows={rows} {...resultsProps} />
        ) : (
          children || <NothingYet gaugeData={gaugeData} />
        )}
      </View>
    </ModalSheet>
  );
}
