import { StyleSheet, View } from 'react-native';
import { creekFacts } from '../../../rules/creeks/words.js';
import { JudgmentLine } from '../gauges/JudgmentLine.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: 10 },
  pin: { width: 22, marginLeft: -2, marginTop: 2 },
  words: { flex: 1, gap: 2 },
});

/** A saved spot in a list. `water` is from `useCreek`. */
export function SpotRow({ spot, water, units, onPress }) {
  const facts = creekFacts(water, units, { label: spot.label, brief: true });
  return (
    <Touchable
      testID="spot"
      label={[spot.label, facts, water.line.short].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name="location" size={16} color="accent" style={styles.pin} />
      <View style={styles.words}>
        <Text variant="strong">{spot.label}</Text>
        {facts !== '' && (
          <Text variant="caption" color="muted">
            {facts}
          </Text>
        )}
        <JudgmentLine judgment={water.line} />
      </View>
    </Touchable>
  );
}
