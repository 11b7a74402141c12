import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { prepareSearch } from '../../../rules/gauges/search.js';
import { DataBanner } from '../gauges/DataBanner.js';
import { SearchBox } from '../ui/SearchBox.js';
import { makeStyles, MARGIN } from '../ui/theme.js';
import { useBackButton } from '../ui/useBackButton.js';
import { GaugesPending } from './GaugesPending.js';
import { SearchResults } from './SearchResults.js';
import { useSearch } from './useSearch.js';

const useStyles = makeStyles((theme) => ({
  screen: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  searching: { backgroundColor: theme.background, pointerEvents: 'auto' },
  header: { gap: 8, paddingHorizontal: MARGIN, pointerEvents: 'box-none' },
}));

/** The search box and banners at the top of the map. Search results take the map's place beneath them. */
export function MapHeader({ gaugeData, banner, near, rows, visible, onPick, onLayout }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { query, setQuery, matches, end } = useSearch(gaugeData.gauges, near);
  useBackButton(visible && matches !== null, end);

  function pick(gauge) {
    end();
    onPick(gauge);
  }

  return (
    // If this could collapse, a phone would move the search box as results appear, and close the keyboard.
    <View
      collapsable={false}
      accessibilityViewIsModal={matches !== null}
      style={[styles.screen, matches && styles.searching]}
    >
      <View onLayout={onLayout} style={[styles.header, { paddingTop: insets.top + 12 }]}>
        <SearchBox
          floating={!matches}
          value={query}
          onChangeText={setQuery}
          onFocus={() => prepareSearch(gaugeData.gauges)}
          onSubmitEditing={() => matches?.length === 1 && pick(matches[0])}
        />
        <DataBanner {...banner} />
      </View>
      <GaugesPending {...gaugeData} />
      {matches && gaugeData.status === 'ready' && (
        <SearchResults
          query={query}
          matches={matches}
          complete={gaugeData.complete}
          rows={rows}
          onPick={pick}
        />
      )}
    </View>
  );
}
