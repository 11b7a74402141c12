import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { IconButton } from '../ui/IconButton.js';
import { PinnedText } from '../ui/Text.js';
import { makeStyles, MARGIN, RADIUS } from '../ui/theme.js';
import { Legend } from './Legend.js';
import { LocateButton } from './LocateButton.js';

const GAP = 12;

const useStyles = makeStyles((theme) => ({
  controls: { justifyContent: 'flex-end', gap: GAP, paddingHorizontal: MARGIN, pointerEvents: 'box-none' },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  tools: { flexDirection: 'row', paddingHorizontal: 4, paddingVertical: 1, borderRadius: RADIUS.round },
  report: { minHeight: 48, boxShadow: theme.shadow },
  legend: { paddingHorizontal: 10, paddingVertical: 0 },
}));

/** The buttons and legend within reach of the thumb. Each tells `cover` where it lies. */
export const MapControls = memo(function MapControls({
  logoHeight,
  locate,
  cover,
  onList,
  onSaveArea,
  onReport,
}) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.controls, { paddingBottom: Math.max(GAP, logoHeight) }]}>
      <View onLayout={cover('buttons')} style={styles.buttons}>
        <Card floating style={styles.tools}>
          {onSaveArea && <IconButton icon="download-outline" label="Save this area" onPress={onSaveArea} />}
          <IconButton
            icon="list"
            label="List the gauges in view"
            accessibilityHint="Also lists creeks and reports"
            onPress={onList}
          />
          <LocateButton {...locate} />
        </Card>
        <PinnedText>
          <Button
            round
            title="Report"
            icon="chatbubble-ellipses"
            onPress={() => onReport()}
            style={styles.report}
          />
        </PinnedText>
      </View>
      <Card floating onLayout={cover('legend')} style={styles.legend}>
        <Legend topic="live" />
      </Card>
    </View>
  );
});
