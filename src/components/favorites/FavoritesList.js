import { FlatList, StyleSheet, View } from 'react-native';
import { DataBanner } from '../gauges/DataBanner.js';
import { CardRow } from '../ui/CardRow.js';
import { Segmented } from '../ui/Segmented.js';
import { Text } from '../ui/Text.js';
import { MARGIN } from '../ui/theme.js';
import { usePullToRefresh } from '../ui/usePullToRefresh.js';
import { FavoriteRow } from './FavoriteRow.js';

const styles = StyleSheet.create({
  controls: { gap: 4, paddingHorizontal: MARGIN, paddingBottom: 6 },
  days: { alignSelf: 'stretch' },
  content: { paddingHorizontal: MARGIN, paddingBottom: MARGIN },
  footer: { gap: 12, paddingTop: 12 },
});

/**
 * The rows of a `useFavoriteRows`, under the choice of day. `children` follow them. The rows change places, and a
 * list that recycles them would leave a screen reader with the old order.
 */
export function FavoritesList({ list, banner, bells, children, ...rowProps }) {
  const { rows, days, date, chooseDate, whyNoGauge, refresh } = list;
  const day = days.find((each) => each.date === date);
  const options = [
    { value: null, title: 'Now' },
    ...days.map((each) => ({ value: each.date, title: each.weekday, label: each.name })),
  ];
  return (
    <>
      <View style={styles.controls}>
        {rows.length > 0 && (
          <Segmented label="Day" options={options} value={date} onChange={chooseDate} style={styles.days} />
        )}
        <DataBanner {...banner} />
      </View>
      <FlatList
        {...usePullToRefresh(refresh)}
        testID="favorites"
        data={rows}
        keyExtractor={({ favorite }) => favorite.siteId}
        renderItem={({ item, index }) => (
          <CardRow index={index} count={rows.length}>
            <FavoriteRow
              row={item}
              whyNoGauge={item.gauge ? null : whyNoGauge(item.favorite)}
              bell={bells?.stateOf(item.favorite.siteId) ?? 'off'}
              {...rowProps}
            />
          </CardRow>
        )}

        contentContainerStyle={styles.content}
        ListFooterComponent={
          <View style={styles.footer}>
            {day && (
              <Text variant="caption" color="muted">
                NOAA’s forecasts for {day.name}, sunrise to sunset. “If dry” is an estimate for no rain and no
                dam release. Check again before you go.
              </Text>
            )}
            {children}
          </View>
        }
      />
    </>
  );
}
