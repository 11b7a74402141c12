import { StyleSheet } from 'react-native';
import { distanceMeters } from '../../../rules/geo.js';
import { CardRow } from '../ui/CardRow.js';
import { List } from '../ui/List.js';
import { MARGIN } from '../ui/theme.js';
import { GaugeRow } from './GaugeRow.js';

const styles = StyleSheet.create({ content: { paddingHorizontal: MARGIN, paddingBottom: MARGIN } });

/**
 * Gauges as one card, with distances when there is a point to measure `from`. It needs a parent with a height.
 * `renderRow` takes a GaugeRow's props, to add to them. Other props go to the List.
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
    <List
      data={gauges}
      keyExtractor={(gauge) => gauge.siteId}
      renderItem={({ item: gauge, index }) => (
        <CardRow index={index} count={gauges.length}>
          {renderRow({ gauge, meters: from ? distanceMeters(from, gauge) : null, units, now, onPress })}
        </CardRow>
      )}
      extraData={[units, now]}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}
