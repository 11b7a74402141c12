// What is on the map, as a list: for screen readers, and for marks that lie on top of each other.
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { distanceMeters } from '../../../rules/geo.js';
import { GaugeRow } from '../gauges/GaugeRow.js';
import { CardRow } from '../ui/CardRow.js';
import { List } from '../ui/List.js';
import { Segmented } from '../ui/Segmented.js';
import { ModalSheet } from '../ui/Sheet.js';
import { StateView } from '../ui/StateView.js';
import { Text } from '../ui/Text.js';
import { MARGIN } from '../ui/theme.js';
import { PlaceRow, WATER_HERE } from './PlaceRow.js';

// A recycling list needs its height before it has rows, so a short list does without one and fits its rows exactly.
const RECYCLED_FROM_ROWS = 12;
const LONG_LIST_SHARE = 0.65;

const KINDS = [
  { value: 'gauges', title: 'Gauges', none: 'Zoom out or move the map to find a gauge.' },
  { value: 'creeks', title: 'Creeks', heading: 'Creeks in view' },
  { value: 'reports', title: 'Reports', heading: 'Reports in view', none: 'No reports show in this view.' },
];

const styles = StyleSheet.create({
  long: { flexShrink: 1 },
  short: { flexGrow: 0 },
  rows: { paddingHorizontal: MARGIN },
  above: { marginHorizontal: MARGIN, marginBottom: 8 },
});

/** For each kind, its rows: `{key, gauge}`, or a key with the props of a PlaceRow. */
function rowsOf({
  gauges,
  areas,
  spots,
  isWholeView,
  findCreeks,
  placeOfArea,
  onOpenArea,
  onOpenCreek,
  onOpenWaterHere,
}) {
  const creekRow = (creek, row) => ({ ...row, onPress: () => onOpenCreek(creek) });
  return {
    gauges: () => gauges.map((gauge) => ({ key: gauge.siteId, gauge })),
    creeks: () => [
      ...(isWholeView ? [{ key: 'here', ...WATER_HERE, onPress: onOpenWaterHere }] : []),
      ...spots.map(({ id, label, creek }) =>
        creekRow(creek, { key: id, icon: 'bookmark', title: label, detail: 'Saved spot' }),
      ),
      ...(isWholeView ? findCreeks() : []).map((creek) =>
        creekRow(creek, {
          key: `${creek.levelPath} ${creek.name}`,
          icon: 'water-outline',
          title: creek.name,
          detail: creek.into && `Joins ${creek.into}`,
        }),
      ),
    ],
    reports: () =>
      areas.map((area) => ({
        key: `${area.lat} ${area.lon}`,
        icon: 'chatbubble-ellipses',
        title: area.count === 1 ? '1 report' : `${area.count} reports`,
        detail: placeOfArea(area),
        onPress: () => onOpenArea(area),
      })),
  };
}

/** A tap's list has every kind of row. A whole view's, which has its creeks too, shows one kind at a time. */
export function MapList({ title, note, rows: { from, units, now }, onOpenGauge, onClose, ...contents }) {
  const { height } = useWindowDimensions();
  const [kind, setKind] = useState(contents.isWholeView ? KINDS[0] : null);
  const items = (kind ? [kind] : KINDS).flatMap(({ value }) => rowsOf(contents)[value]());

  const renderItem = ({ item: { key, gauge, ...place }, index }) => (
    <CardRow index={index} count={items.length}>
      {gauge ? (
        <GaugeRow
          gauge={gauge}
          meters={from ? distanceMeters(from, gauge) : null}
          units={units}
          now={now}
          onPress={onOpenGauge}
        />
      ) : (
        <PlaceRow {...place} />
      )}
    </CardRow>
  );

  return (
    <ModalSheet title={kind?.heading ?? title} scroll={false} onClose={onClose}>
      {note && (
        <Text color="muted" style={styles.above}>
          {note}
        </Text>
      )}
      {kind && (
        <Segmented
          label="What to list"
          options={KINDS}
          value={kind.value}
          onChange={(value) => setKind(KINDS.find((each) => each.value === value))}
          style={styles.above}
        />
      )}
      {!kind && items.length < RECYCLED_FROM_ROWS ? (
        <ScrollView style={styles.short} contentContainerStyle={styles.rows}>
          {items.map((item, index) => (
            <View key={item.key}>{renderItem({ item, index })}</View>
          ))}
        </ScrollView>
      ) : (
        <View key={kind?.value} style={[styles.long, { height: LONG_LIST_SHARE * height }]}>
          {items.length === 0 ? (
            <StateView icon="map-outline" message={kind.none} />
          ) : (
            <List
              data={items}
              keyExtractor={(item) => item.key}
              renderItem={renderItem}
              contentContainerStyle={styles.rows}
            />
          )}
        </View>
      )}
    </ModalSheet>
  );
}
