import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon.js';
import { Tag } from '../ui/Tag.js';
import { Text } from '../ui/Text.js';

const ICONS = { rising: 'trending-up', falling: 'trending-down', steady: 'arrow-forward' };

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  arrow: { width: 20 },
});

/** The arrow alone. It keeps its width when there is no trend, so that rows line up. */
export function TrendArrow({ condition: { trend, risingFast } }) {
  return (
    <View style={styles.arrow}>
      {ICONS[trend] && <Icon name={ICONS[trend]} color={risingFast ? 'notice' : 'ink'} />}
    </View>
  );
}

/** The arrow with its word. A fast rise stands out. */
export function TrendMark({ condition }) {
  const word = condition.trendWord;
  if (!word) return null;
  if (condition.risingFast) return <Tag title={word} icon={ICONS.rising} tone="notice" />;
  return (
    <View style={styles.mark}>
      <TrendArrow condition={condition} />
      <Text variant="strong">{word}</Text>
    </View>
  );
}
