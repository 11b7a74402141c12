import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 10 },
  words: { flex: 1 },
});

/** The row that leads to the creek or river that the user stands at. */
export const WATER_HERE = { icon: 'walk', title: 'The water where you are' };

/** A row of a list that leads to a creek, a saved spot or an area's reports. */
export function PlaceRow({ icon, title, detail, onPress }) {
  return (
    <Touchable label={detail ? `${title}, ${detail}` : title} onPress={() => onPress()} style={styles.row}>
      <Icon name={icon} size={18} color="accent" />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {Boolean(detail) && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}
