import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { distanceMeters } from '../../../rules/geo.js';
import { CardRow } from '../ui/CardRow.js';
import { MARGIN } from '../ui/theme.js';
import { GaugeRow } from './GaugeRow.js';

// Left on, a re-sort would keep the old top row in place and hide the new one above it.
const FOLLOW_THE_TOP = { disabled: true };

const styles = StyleSheet.create({ content: { paddingHorizontal: MARGIN, paddingBottom: MARGIN } });

/**
 * Gauges as one card, with distances when there is a point to measure `from`. It needs a parent with a height.
 * `renderRow` takes a GaugeRow's props, to add to them. Other props go to the FlashList.
 */
export function GaugeList({
  gauges,
  from,
  units,
  now,
  onPress,
  renderRow = (row) => <GaugeRow {...row} />,
  ...listProps
}) {
  return (
    <FlashList
      data={gauges}
      keyExtractor={(gauge) => gauge.siteId}
      renderItem={({ item: gauge, index }) => (
        <CardRow index={index} count={gauges.length}>
          {renderRow({ gauge, meters: from ? distanceMeters(from, gauge) : null, units, now, onPress })}
        </CardRow>
      )}
      extraData={[units, now]}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}
