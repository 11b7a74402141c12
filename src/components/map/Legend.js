import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CLASS_WORDS } from '../../../rules/gauges/condition.js';
import { FLOW_CLASSES } from '../../../rules/gauges/flowClass.js';
import { LARGEST_PINNED, Text } from '../ui/Text.js';
import { useTheme } from '../ui/theme.js';
import { Touchable } from '../ui/Touchable.js';
import { LegendSheet } from './LegendSheet.js';
import { MarkerSample } from './MarkerSample.js';

// Below this, the words need smaller type to stay on one line.
const ROOMY_FROM_WIDTH = 360;

// In that type they take this much, beside the margins. A second line would put the flood mark under a color.
const WORDS_WIDTH = 266;
const MARGINS = 54;

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', gap: 3, paddingVertical: 8 },
  entry: { flexGrow: 1, gap: 4 },
  flood: { height: 6, alignItems: 'center', justifyContent: 'center' },
  bar: { height: 6, borderRadius: 3 },
  narrow: { fontSize: 10 },
});

/** The six colors and the flood mark, with their words. A tap explains them, for the `topic` 'live' or 'week'. */
export const Legend = memo(function Legend({ topic }) {
  const { flow } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const [explaining, setExplaining] = useState(false);
  const largest = Math.max(1, Math.min(LARGEST_PINNED, (width - MARGINS) / WORDS_WIDTH));
  const entry = (word, sample) => (
    <View key={word} style={styles.entry}>
      {sample}
      <Text
        variant="tiny"
        color="muted"
        center
        maxFontSizeMultiplier={largest}
        style={width / fontScale < ROOMY_FROM_WIDTH && styles.narrow}
      >
        {word}
      </Text>
    </View>
  );
  return (
    <>
      <Touchable
        label="Legend: what the colors mean"
        onPress={() => setExplaining(true)}
        style={styles.legend}
      >
        {FLOW_CLASSES.map((flowClass) =>
          entry(CLASS_WORDS[flowClass], <View style={[styles.bar, { backgroundColor: flow[flowClass] }]} />),
        )}
        {topic === 'live' &&
          entry(
            'Flood',
            <View style={styles.flood}>
              <MarkerSample name="flooding" radius={5} />
            </View>,
          )}
      </Touchable>
      {explaining && <LegendSheet topic={topic} onClose={() => setExplaining(false)} />}
    </>
  );
});
