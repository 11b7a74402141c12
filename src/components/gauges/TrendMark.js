import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';

const ICONS = { rising: 'trending-up', falling: 'trending-down', steady: 'arrow-forward' };

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', gap: 6 },
  word: { flexShrink: 1 },
});

const colorOf = ({ risingFast }) => (risingFast ? 'notice' : 'ink');

export function TrendArrow({ condition, size }) {
  const icon = ICONS[condition.trend];
  return icon ? <Icon name={icon} size={size} color={colorOf(condition)} /> : null;
}

/** The arrow with its word. */
export function TrendMark({ condition }) {
  if (!condition.trendWord) return null;
  return (
    <View style={styles.mark}>
      <TrendArrow condition={condition} size={18} />
      <Text variant="strong" color={colorOf(condition)} style={styles.word}>
        {condition.trendWord}
      </Text>
    </View>
  );
}
