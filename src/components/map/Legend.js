import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CLASS_WORDS } from '../../../rules/gauges/condition.js';
import { FLOW_CLASSES } from '../../../rules/gauges/flowClass.js';
import { LARGEST_ON_MAP, Text } from '../ui/Text.js';
import { useTheme } from '../ui/theme.js';
import { Touchable } from '../ui/Touchable.js';
import { LegendSheet } from './LegendSheet.js';

// Below this, six equal columns cannot hold their words, so each takes what it needs and they may wrap.
const EVEN_FROM_WIDTH = 375;

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', gap: 3, paddingVertical: 8 },
  even: { flex: 1, gap: 4 },
  fitted: { flexGrow: 1, gap: 4 },
  bar: { height: 6, borderRadius: 3 },
  narrow: { fontSize: 10 },
});

/** The six colors and their words. A tap explains them, for the `topic` 'live' or 'week'. */
export const Legend = memo(function Legend({ topic }) {
  const { flow } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const [explaining, setExplaining] = useState(false);
  const even = width / fontScale >= EVEN_FROM_WIDTH;
  return (
    <>
      <Touchable
        label="Legend: what the colors mean"
        onPress={() => setExplaining(true)}
        style={styles.legend}
      >
        {FLOW_CLASSES.map((flowClass) => (
          <View key={flowClass} style={even ? styles.even : styles.fitted}>
            <View style={[styles.bar, { backgroundColor: flow[flowClass] }]} />
            <Text
              variant="tiny"
              color="muted"
              center
              maxFontSizeMultiplier={LARGEST_ON_MAP}
              style={!even && styles.narrow}
            >
              {CLASS_WORDS[flowClass]}
            </Text>
          </View>
        ))}
      </Touchable>
      {explaining && <LegendSheet topic={topic} onClose={() => setExplaining(false)} />}
    </>
  );
});
