import { Keyboard, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DataBanner } from '../gauges/DataBanner.js';
import { SearchResults } from '../search/SearchResults.js';
import { useSearch } from '../search/useSearch.js';
import { SearchBox } from '../ui/SearchBox.js';
import { makeStyles, MARGIN } from '../ui/theme.js';
import { useBackButton } from '../ui/useBackButton.js';
import { GaugesPending } from './GaugesPending.js';

const useStyles = makeStyles((theme) => ({
  screen: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  searching: { backgroundColor: theme.background, pointerEvents: 'auto' },
  header: { gap: 8, paddingHorizontal: MARGIN, pointerEvents: 'box-none' },
  results: { flex: 1, marginTop: 8 },
}));

/**
 * The search box, the banners and then `children`, at the top of the map. Search results take the map's place
 * beneath them, and stay while a gauge is open, so that Back returns to them.
 */
export function MapHeader({ gaugeData, banner, near, visible, onPick, onLayout, children, ...resultsProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const search = useSearch(gaugeData.gauges, near);
  const { isActive } = search;
  useBackButton(visible && isActive, search.end);

  function pick(gauge) {
    Keyboard.dismiss();
    onPick(gauge);
  }

  function pickLoneMatch() {
    const matches = search.found?.results.flatMap((result) => result.matches);
    if (matches?.length === 1 && !search.found.guess) pick(matches[0]);
  }

  return (
    // If this could collapse, a phone would move the search box as results appear, and close the keyboard.
    <View
      collapsable={false}
      accessibilityViewIsModal={isActive}
      style={[styles.screen, isActive && styles.searching]}
    >
      <View onLayout={onLayout} style={[styles.header, { paddingTop: insets.top + 12 }]}>
        <SearchBox
          floating={!isActive}
          value={search.query}
          onChangeText={search.setQuery}
          onFocus={search.prepare}
          onSubmitEditing={pickLoneMatch}
        />
        <DataBanner {...banner} />
        {!isActive && children}
      </View>
      <GaugesPending {...gaugeData} />
      {isActive && gaugeData.status === 'ready' && (
        <KeyboardAvoidingView behavior="padding" style={styles.results}>
          <SearchResults
            search={search}
            complete={gaugeData.complete}
            isCovered={!visible}
            onPick={pick}
            {...resultsProps}
          />
        </KeyboardAvoidingView>
      )}
    </View>
  );
}
