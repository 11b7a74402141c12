import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GaugeList } from '../gauges/GaugeList.js';
import { Button } from '../ui/Button.js';
import { ModalSheet } from '../ui/Sheet.js';
import { StateView } from '../ui/StateView.js';
import { Text } from '../ui/Text.js';
import { MARGIN } from '../ui/theme.js';

// A list needs a height before it has rows. A guess that is too short only makes it scroll.
const ROW_HEIGHT = 92;

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  note: { marginHorizontal: MARGIN, marginBottom: 8 },
  areas: { gap: 8, paddingTop: MARGIN },
});

function ReportAreas({ areas, onOpen }) {
  return (
    <View style={styles.areas}>
      <Text variant="heading">Word from the water</Text>
      {areas.map((area) => (
        <Button
          key={`${area.lat} ${area.lon}`}
          variant="soft"
          title={`${area.count === 1 ? '1 report' : `${area.count} reports`} · ${area.label}`}
          onPress={() => onOpen(area)}
        />
      ))}
    </View>
  );
}

/** What is on the map, as a list: for screen readers, and for gauges that lie on top of each other. */
export function MapList({ title, note, gauges, areas, rows, onOpenGauge, onOpenArea, onClose }) {
  const { height, fontScale } = useWindowDimensions();
  const count = gauges.length + areas.length;
  const listHeight = Math.min(0.7 * height, count * ROW_HEIGHT * fontScale + MARGIN);
  return (
    <ModalSheet title={title} scroll={false} onClose={onClose}>
      {note && (
        <Text color="muted" style={styles.note}>
          {note}
        </Text>
      )}
      {count === 0 ? (
        <StateView icon="map-outline" message="Zoom out or move the map to find a gauge." />
      ) : (
        <View style={[styles.list, { height: listHeight }]}>
          <GaugeList
            {...rows}
            gauges={gauges}
            onPress={onOpenGauge}
            ListFooterComponent={areas.length > 0 ? <ReportAreas areas={areas} onOpen={onOpenArea} /> : null}
          />
        </View>
      )}
    </ModalSheet>
  );
}
