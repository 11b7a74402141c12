import { StyleSheet, View } from 'react-native';
import { SMALL_CREEK_BELOW_CFS } from '../../../rules/gauges/riverSize.js';
import { distanceMeters } from '../../../rules/geo.js';
import { formatMeasure } from '../../../rules/units.js';
import { PlaceRow, WATER_HERE } from '../map/PlaceRow.js';
import { Card } from '../ui/Card.js';
import { CardRow } from '../ui/CardRow.js';
import { List } from '../ui/List.js';
import { Text } from '../ui/Text.js';
import { MARGIN } from '../ui/theme.js';

const styles = StyleSheet.create({
  content: { paddingHorizontal: MARGIN, paddingBottom: MARGIN },
  here: { paddingVertical: 0 },
  hereFirst: { paddingBottom: 12 },
  hereAfterDanger: { paddingTop: 12 },
  heading: { paddingTop: 16, paddingBottom: 8 },
  firstHeading: { paddingTop: 0 },
  note: { paddingTop: 12 },
});

function leftOutNote({ leftOut }, units) {
  const limit = formatMeasure('flow', SMALL_CREEK_BELOW_CFS, units);
  return `${leftOut === 1 ? '1 small creek' : `${leftOut} small creeks`}, under ${limit}, left out.`;
}

const HERE = { type: 'here', key: 'here' };

/** Danger comes before all else, and only then do the flowing gauges have a heading. */
function itemsOf({ danger, flowing }) {
  const rows = (gauges) =>
    gauges.map((gauge, index) => ({ type: 'gauge', key: gauge.siteId, gauge, index, count: gauges.length }));
  const section = (heading, color, gauges) =>
    gauges.length > 0 ? [{ type: 'heading', key: heading, heading, color }, ...rows(gauges)] : [];
  if (danger.length === 0) return [HERE, ...rows(flowing)];
  return [
    ...section('Floods and warnings', 'danger', danger),
    HERE,
    ...section('Also flowing', 'ink', flowing),
  ];
}

/** What `nearbyLists` gives, as one scrolling list. `renderRow` takes a GaugeRow's props. Others go to the List. */
export function NearbyRows({ lists, from, units, now, onPress, onOpenWaterHere, renderRow, ...listProps }) {
  function renderItem({ item, index }) {
    if (item === HERE) {
      return (
        <View style={index === 0 ? styles.hereFirst : styles.hereAfterDanger}>
          <Card style={styles.here}>
            <PlaceRow {...WATER_HERE} onPress={onOpenWaterHere} />
          </Card>
        </View>
      );
    }
    const { heading, color, gauge } = item;
    return heading ? (
      <Text variant="heading" color={color} style={[styles.heading, index === 0 && styles.firstHeading]}>
        {heading}
      </Text>
    ) : (
      <CardRow index={item.index} count={item.count}>
        {renderRow({ gauge, meters: distanceMeters(from, gauge), units, now, onPress })}
      </CardRow>
    );
  }

  return (
    <List
      data={itemsOf(lists)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        lists.leftOut > 0 ? (
          <Text variant="caption" color="muted" center style={styles.note}>
            {leftOutNote(lists, units)}
          </Text>
        ) : null
      }
      {...listProps}
    />
  );
}
