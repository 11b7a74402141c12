import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text.js';

const styles = StyleSheet.create({ name: { flex: 1 } });

/** A river over its place, taking the free width of a row. */
export function PlaceName({ river, place }) {
  return (
    <View style={styles.name}>
      <Text variant="strong">{river}</Text>
      {place !== '' && (
        <Text variant="caption" color="muted" numberOfLines={2}>
          {place}
        </Text>
      )}
    </View>
  );
}
